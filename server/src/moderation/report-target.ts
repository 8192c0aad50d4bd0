import { z } from 'zod';

import { idSchema } from '../common/common.schemas.js';

export const targetTypeSchema = z
  .enum(['post', 'user', 'message', 'layer', 'event'])
  .meta({ id: 'ReportTargetType' });
export type TargetType = z.infer<typeof targetTypeSchema>;

export const reportTargetSchema = z.object({
  targetType: targetTypeSchema,
  targetId: idSchema,
});
export type ReportTarget = z.infer<typeof reportTargetSchema>;
