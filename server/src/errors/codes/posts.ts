export const POST_ERROR_STATUSES = {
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
} as const;
