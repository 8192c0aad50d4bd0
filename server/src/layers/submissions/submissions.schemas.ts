import { z } from 'zod';

import {
  idParamsSchema,
  idSchema,
  timestampSchema,
} from '../../common/common.schemas.js';
import { createPageSchema, pageQuerySchema } from '../../common/pagination.js';
import { LIMITS } from '../../config/limits.js';
import { postSchema } from '../../posts/posts.schemas.js';
import { userSummarySchema } from '../../users/users.schemas.js';

export const submissionParamsSchema = idParamsSchema.extend({
  postId: idSchema,
});
export type SubmissionParams = z.infer<typeof submissionParamsSchema>;

export const submissionCreationSchema = z.object({ postId: idSchema });
export type SubmissionCreation = z.infer<typeof submissionCreationSchema>;

export const submissionSchema = z
  .object({
    layerId: idSchema,
    layerName: z.string(),
    postId: idSchema,
    state: z.enum(['pending', 'approved', 'rejected', 'removed']),
    canWithdraw: z.boolean(),
  })
  .meta({ id: 'LayerSubmission' });
export type Submission = z.infer<typeof submissionSchema>;

export const submissionListSchema = z.object({
  items: z.array(submissionSchema),
});
export type SubmissionList = z.infer<typeof submissionListSchema>;

export const queueQuerySchema = pageQuerySchema.extend({
  state: z
    .enum(['pending', 'approved'])
    .default('pending')
    .describe('Pending items come oldest first; approved ones newest first.'),
});
export type QueueQuery = z.infer<typeof queueQuerySchema>;

const queueItemSchema = z
  .object({
    postId: idSchema,
    post: postSchema
      .nullable()
      .describe('Null when the moderator may not see the post.'),
    submitter: userSummarySchema.nullable(),
    submittedAt: timestampSchema,
  })
  .meta({ id: 'LayerQueueItem' });
export type QueueItem = z.infer<typeof queueItemSchema>;

export const queuePageSchema = createPageSchema(queueItemSchema);

export const decisionSchema = z.object({
  postIds: z.array(idSchema).min(1).max(LIMITS.maxBulkDecisionCount),
  state: z
    .enum(['approved', 'rejected', 'removed'])
    .describe('`removed` applies to approved posts; the others to pending.'),
});
export type Decision = z.infer<typeof decisionSchema>;

export const decisionResultSchema = z.object({
  decidedPostIds: z.array(idSchema),
  skippedPostIds: z
    .array(idSchema)
    .describe('Already decided by someone else, or withdrawn.'),
});
export type DecisionResult = z.infer<typeof decisionResultSchema>;
