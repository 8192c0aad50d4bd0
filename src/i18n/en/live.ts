import type { ErrorMessages } from '../ErrorMessages';

export const live = {} as const;

export const liveErrors = {} as const satisfies ErrorMessages;
