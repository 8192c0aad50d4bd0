import type { ErrorMessages } from '../ErrorMessages';

export const posts = {} as const;

export const postsErrors = {
  post_deleted: 'This post has been deleted.',
} as const satisfies ErrorMessages;
