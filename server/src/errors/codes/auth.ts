export const AUTH_ERROR_STATUSES = {
  unauthenticated: 401,
  code_invalid: 422,
  code_expired: 422,
  code_attempts_exceeded: 422,
  google_token_invalid: 422,
  email_delivery_failed: 503,
  account_suspended: 403,
  handle_required: 403,
  handle_taken: 409,
} as const;
