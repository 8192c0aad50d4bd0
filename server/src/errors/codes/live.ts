export const LIVE_ERROR_STATUSES = {
  stream_ended: 409,
  segment_corrupt: 422,
} as const;
