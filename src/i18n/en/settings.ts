import type { ErrorMessages } from '../ErrorMessages';

export const settings = {} as const;

export const settingsErrors = {
  export_link_expired: 'That download link has expired. Start a new export.',
  privacy_zone_limit_reached:
    'You have the most privacy zones allowed. Remove one to add another.',
} as const satisfies ErrorMessages;
