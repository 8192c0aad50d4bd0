import { z } from 'zod';

import {
  idSchema,
  latitudeSchema,
  longitudeSchema,
} from '../../common/common.schemas.js';
import { createLineSchema } from '../../common/text.schemas.js';
import { LIMITS } from '../../config/limits.js';

export const privacyZoneInputSchema = z
  .object({
    name: createLineSchema(LIMITS.maxPrivacyZoneNameLength).min(1),
    lat: latitudeSchema,
    lng: longitudeSchema,
    radiusM: z
      .int()
      .min(LIMITS.minPrivacyZoneRadiusM)
      .max(LIMITS.maxPrivacyZoneRadiusM),
  })
  .meta({ id: 'PrivacyZoneInput' });
export type PrivacyZoneInput = z.infer<typeof privacyZoneInputSchema>;

export const privacyZoneSchema = privacyZoneInputSchema
  .extend({ id: idSchema })
  .meta({ id: 'PrivacyZone' });
export type PrivacyZone = z.infer<typeof privacyZoneSchema>;

export const privacyZoneListSchema = z
  .object({ items: z.array(privacyZoneSchema) })
  .meta({ id: 'PrivacyZoneList' });
export type PrivacyZoneList = z.infer<typeof privacyZoneListSchema>;
