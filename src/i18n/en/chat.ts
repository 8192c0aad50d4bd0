import type { ErrorMessages } from '../ErrorMessages';

export const chat = {} as const;

export const chatErrors = {
  chat_read_only: 'This chat is read-only for you.',
  chat_slow_mode: 'Slow mode is on. Wait a moment before sending again.',
} as const satisfies ErrorMessages;
