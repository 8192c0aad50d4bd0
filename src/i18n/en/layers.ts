import type { ErrorMessages } from '../ErrorMessages';

export const layers = {} as const;

export const layersErrors = {} as const satisfies ErrorMessages;
