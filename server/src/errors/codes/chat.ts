export const CHAT_ERROR_STATUSES = {
  chat_read_only: 403,
  chat_slow_mode: 429,
} as const;
