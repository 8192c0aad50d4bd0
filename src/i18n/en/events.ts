import type { ErrorMessages } from '../ErrorMessages';

export const events = {} as const;

export const eventsErrors = {} as const satisfies ErrorMessages;
