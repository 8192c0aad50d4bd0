import { z } from 'zod';

import {
  createQueryNumberSchema,
  idSchema,
  timestampSchema,
} from '../../common/common.schemas.js';

export const exportLinkSchema = z
  .object({
    url: z.string().describe('Downloads a ZIP file without a session header.'),
    expiresAt: timestampSchema,
  })
  .meta({ id: 'ExportLink' });
export type ExportLink = z.infer<typeof exportLinkSchema>;

export const exportQuerySchema = z.object({
  sessionId: idSchema,
  expiresAtMs: createQueryNumberSchema(z.int()),
  signature: z.string(),
});
export type ExportQuery = z.infer<typeof exportQuerySchema>;
