import { z } from 'zod';

import { idSchema, timestampSchema } from '../common/common.schemas.js';
import { createPageSchema, pageQuerySchema } from '../common/pagination.js';
import { createLineSchema } from '../common/text.schemas.js';
import { LIMITS } from '../config/limits.js';
import { userSummarySchema } from '../users/users.schemas.js';

const attendeeSchema = z
  .object({ user: userSummarySchema, joinedAt: timestampSchema })
  .meta({ id: 'Attendee' });
export type Attendee = z.infer<typeof attendeeSchema>;

export const attendeePageSchema = createPageSchema(attendeeSchema).meta({
  id: 'AttendeePage',
});

export const moderatedAttendeesQuerySchema = pageQuerySchema.extend({
  state: z.enum(['joined', 'banned']).default('joined'),
  query: createLineSchema(LIMITS.maxSearchQueryLength)
    .optional()
    .describe('Part of a handle or display name.'),
});
export type ModeratedAttendeesQuery = z.infer<
  typeof moderatedAttendeesQuerySchema
>;

export const attendeeParamsSchema = z.object({
  id: idSchema,
  userId: idSchema,
});
export type AttendeeParams = z.infer<typeof attendeeParamsSchema>;
