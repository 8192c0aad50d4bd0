import { z } from 'zod';

import { idSchema, timestampSchema } from '../../common/common.schemas.js';
import { createPageSchema } from '../../common/pagination.js';
import { userSummarySchema } from '../../users/users.schemas.js';
import { reportTargetSchema } from '../report-target.js';

const moderationActionSchema = reportTargetSchema
  .extend({
    id: idSchema,
    type: z.enum(['dismiss', 'remove', 'pick', 'unpick']),
    editor: userSummarySchema
      .nullable()
      .describe('Null after the editor deleted their account.'),
    targetOwner: userSummarySchema.nullable(),
    reportCount: z.int().describe('The reports that the action closed.'),
    createdAt: timestampSchema,
  })
  .meta({ id: 'ModerationAction' });
export type ModerationAction = z.infer<typeof moderationActionSchema>;

export const moderationActionPageSchema = createPageSchema(
  moderationActionSchema,
).meta({
  id: 'ModerationActionPage',
});
