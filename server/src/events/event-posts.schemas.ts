import { z } from 'zod';

import { idSchema, timestampSchema } from '../common/common.schemas.js';
import { createPageSchema } from '../common/pagination.js';
import { postSchema } from '../posts/posts.schemas.js';
import { userSummarySchema } from '../users/users.schemas.js';

const moderatedEventPostSchema = z
  .object({
    id: idSchema,
    author: userSummarySchema,
    createdAt: timestampSchema,
    post: postSchema
      .nullable()
      .describe('Null when the organizer may not see the post.'),
  })
  .meta({ id: 'ModeratedEventPost' });
export type ModeratedEventPost = z.infer<typeof moderatedEventPostSchema>;

export const moderatedEventPostPageSchema = createPageSchema(
  moderatedEventPostSchema,
).meta({ id: 'ModeratedEventPostPage' });

export const eventPostParamsSchema = z.object({
  id: idSchema,
  postId: idSchema,
});
export type EventPostParams = z.infer<typeof eventPostParamsSchema>;
