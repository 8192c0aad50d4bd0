import type { ErrorMessages } from '../ErrorMessages';

export const settings = {} as const;

export const settingsErrors = {
  privacy_zone_limit_reached:
    'You have the most privacy zones allowed. Remove one to add another.',
} as const satisfies ErrorMessages;
