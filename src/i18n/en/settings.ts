import type { ErrorMessages } from '../ErrorMessages';

export const settings = {} as const;

export const settingsErrors = {} as const satisfies ErrorMessages;
