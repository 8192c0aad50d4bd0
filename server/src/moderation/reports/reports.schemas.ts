import { z } from 'zod';

import { createTextSchema } from '../../common/text.schemas.js';
import { LIMITS } from '../../config/limits.js';
import { reportTargetSchema } from '../report-target.js';

export const reportReasonSchema = z
  .enum(['spam', 'harassment', 'unsafe', 'other'])
  .meta({ id: 'ReportReason' });
export type ReportReason = z.infer<typeof reportReasonSchema>;

export const reportInputSchema = reportTargetSchema
  .extend({
    reason: reportReasonSchema,
    note: createTextSchema(LIMITS.maxReportNoteLength).optional(),
  })
  .meta({ id: 'ReportInput' });
export type ReportInput = z.infer<typeof reportInputSchema>;
