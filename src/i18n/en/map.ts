import type { ErrorMessages } from '../ErrorMessages';

export const map = {} as const;

export const mapErrors = {} as const satisfies ErrorMessages;
