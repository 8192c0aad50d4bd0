import type { ErrorMessages } from '../ErrorMessages';

export const posts = {} as const;

export const postsErrors = {} as const satisfies ErrorMessages;
