import type { ErrorMessages } from '../ErrorMessages';

export const chat = {} as const;

export const chatErrors = {} as const satisfies ErrorMessages;
