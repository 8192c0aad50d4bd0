import type { ErrorMessages } from '../ErrorMessages';

export const events = {} as const;

export const eventsErrors = {
  event_not_found: 'This event is no longer available.',
  event_not_ongoing: 'You can post to an event only while it’s happening.',
  event_not_upcoming: 'This event has already started.',
  event_closed: 'This event has ended or was cancelled.',
  event_end_invalid: 'The end must be after the start, and in the future.',
  event_not_joined: 'Join the event first.',
  event_too_far: 'You need to be within 500 m of the event.',
  attendee_banned: 'The organizer has banned you from this event.',
} as const satisfies ErrorMessages;
