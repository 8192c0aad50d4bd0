import { z } from 'zod';

import { idParamsSchema, idSchema } from '../../common/common.schemas.js';
import { handleSchema, userSummarySchema } from '../../users/users.schemas.js';
import { moderatorRoleSchema } from '../layers.schemas.js';

export const moderatorParamsSchema = idParamsSchema.extend({
  userId: idSchema,
});
export type ModeratorParams = z.infer<typeof moderatorParamsSchema>;

export const invitationSchema = z.object({ handle: handleSchema });
export type Invitation = z.infer<typeof invitationSchema>;

export const transferSchema = z.object({ userId: idSchema });
export type Transfer = z.infer<typeof transferSchema>;

const moderatorSchema = z
  .object({
    user: userSummarySchema,
    role: moderatorRoleSchema,
    state: z.enum(['invited', 'active']),
  })
  .meta({ id: 'LayerModerator' });

export const moderatorListSchema = z.object({
  items: z.array(moderatorSchema),
});
export type ModeratorList = z.infer<typeof moderatorListSchema>;
