/** Every error code, with its HTTP status. The app has a message for each. */
export const ERROR_STATUSES = {
  // General
  invalid_request: 400,
  forbidden: 403,
  not_found: 404,
  id_conflict: 409,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,

  // Accounts
  unauthenticated: 401,
  code_invalid: 422,
  code_expired: 422,
  code_attempts_exceeded: 422,
  google_token_invalid: 422,
  email_delivery_failed: 503,
  account_suspended: 403,
  handle_required: 403,
  handle_taken: 409,

  // Media and posts
  media_unsupported: 415,
  media_corrupt: 422,
  media_too_large: 413,
  media_too_long: 422,
  media_not_found: 422,
  storage_unavailable: 503,
  fix_inaccurate: 422,
  fix_stale: 422,
  fix_invalid: 422,
  post_deleted: 410,

  // People and moderation
  follow_unavailable: 422,
  block_self: 422,
  privacy_zone_limit_reached: 422,
  report_own_content: 422,
  reports_already_resolved: 409,
  editor_not_suspendable: 422,
  pick_not_public: 422,
  export_link_expired: 410,

  // Layers
  boundary_open: 422,
  boundary_self_intersecting: 422,
  boundary_too_large: 422,
  boundary_invalid: 422,
  post_outside_layer: 422,
  layer_not_found: 422,
  post_already_submitted: 409,
  submission_already_decided: 409,
  invitee_not_found: 422,
  moderator_exists: 409,
  moderator_limit_reached: 422,

  // Events
  event_not_found: 422,
  event_not_ongoing: 422,
  event_not_upcoming: 422,
  event_closed: 422,
  event_end_invalid: 422,
  event_not_joined: 403,
  event_too_far: 422,
  attendee_banned: 403,

  // Chat
  chat_read_only: 403,
  chat_slow_mode: 429,

  // Live streams
  stream_ended: 409,
  segment_corrupt: 422,
} as const;
