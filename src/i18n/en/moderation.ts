import type { ErrorMessages } from '../ErrorMessages';

export const moderation = {} as const;

export const moderationErrors = {} as const satisfies ErrorMessages;
