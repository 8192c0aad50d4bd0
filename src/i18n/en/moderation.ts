import type { ErrorMessages } from '../ErrorMessages';

export const moderation = {} as const;

export const moderationErrors = {
  pick_not_public: 'Only a public post can be an editor’s pick.',
} as const satisfies ErrorMessages;
