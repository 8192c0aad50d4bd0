export const EVENT_ERROR_STATUSES = {
  event_not_found: 422,
  event_not_ongoing: 422,
  event_not_upcoming: 422,
  event_closed: 422,
  event_end_invalid: 422,
  event_not_joined: 403,
  event_too_far: 422,
  attendee_banned: 403,
} as const;
