import type { ErrorMessages } from '../ErrorMessages';

export const profile = {} as const;

export const profileErrors = {} as const satisfies ErrorMessages;
