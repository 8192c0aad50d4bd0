import type { ErrorMessages } from '../ErrorMessages';

export const profile = {} as const;

export const profileErrors = {
  follow_unavailable: 'You can’t follow this account.',
} as const satisfies ErrorMessages;
