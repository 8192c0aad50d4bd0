import type { ErrorMessages } from '../ErrorMessages';

export const create = {} as const;

export const createErrors = {} as const satisfies ErrorMessages;
