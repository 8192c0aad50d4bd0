import { z } from 'zod';

import { idSchema, timestampSchema } from '../common/common.schemas.js';
import { createLineSchema, createTextSchema } from '../common/text.schemas.js';
import { LIMITS } from '../config/limits.js';

/** A handle as people type it: any case, with or without a leading `@`. */
export const handleSchema = z
  .string()
  .trim()
  .toLowerCase()
  .overwrite(handle => handle.replace(/^@/, ''))
  .regex(
    new RegExp(
      `^[a-z0-9_]{${LIMITS.minHandleLength},${LIMITS.maxHandleLength}}$`,
    ),
  );

export const handleParamsSchema = z.object({ handle: handleSchema });
export type HandleParams = z.infer<typeof handleParamsSchema>;

export const handleAvailabilitySchema = z.object({ isAvailable: z.boolean() });
export type HandleAvailability = z.infer<typeof handleAvailabilitySchema>;

export const userSummarySchema = z
  .object({
    id: idSchema,
    handle: z.string(),
    displayName: z.string().describe('The handle, when the user has set none.'),
    avatarUrl: z.string().nullable(),
  })
  .meta({ id: 'UserSummary' });
export type UserSummary = z.infer<typeof userSummarySchema>;

export const currentUserSchema = userSummarySchema
  .extend({
    handle: z.string().nullable().describe('Null until sign-up is complete.'),
    email: z.string(),
    bio: z.string(),
    isEditor: z.boolean(),
    approvesFollowers: z.boolean(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'CurrentUser' });
export type CurrentUser = z.infer<typeof currentUserSchema>;

export const userUpdateSchema = z
  .object({
    handle: handleSchema,
    displayName: createLineSchema(LIMITS.maxDisplayNameLength),
    bio: createTextSchema(LIMITS.maxBioLength),
    approvesFollowers: z.boolean(),
  })
  .partial();
export type UserUpdate = z.infer<typeof userUpdateSchema>;
