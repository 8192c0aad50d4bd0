import type { ErrorMessages } from '../ErrorMessages';

export const events = {} as const;

export const eventsErrors = {
  event_not_found: 'This event is no longer available.',
  event_not_ongoing: 'You can post to an event only while it’s happening.',
  event_not_joined: 'Join the event first.',
  event_too_far: 'You need to be within 500 m of the event.',
  attendee_banned: 'The organizer has banned you from this event.',
} as const satisfies ErrorMessages;
