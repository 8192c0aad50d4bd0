import type { ErrorMessages } from '../ErrorMessages';

export const live = {} as const;

export const liveErrors = {
  stream_ended: 'This stream has ended.',
  segment_corrupt: 'Part of your stream couldn’t be processed.',
} as const satisfies ErrorMessages;
