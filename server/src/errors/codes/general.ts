export const GENERAL_ERROR_STATUSES = {
  invalid_request: 400,
  forbidden: 403,
  not_found: 404,
  id_conflict: 409,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
} as const;
