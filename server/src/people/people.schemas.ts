import { z } from 'zod';

import { createPageSchema } from '../common/pagination.js';
import { userSummarySchema } from '../users/users.schemas.js';

export const followStateSchema = z
  .enum(['none', 'pending', 'active'])
  .meta({ id: 'FollowState' });
export type FollowState = z.infer<typeof followStateSchema>;

/** A row of a people list: enough to draw it with its Follow button. */
export const personSchema = userSummarySchema
  .extend({
    followState: followStateSchema,
    followsViewer: z.boolean(),
  })
  .meta({ id: 'Person' });
export type Person = z.infer<typeof personSchema>;

export const personPageSchema = createPageSchema(personSchema).meta({
  id: 'PersonPage',
});
