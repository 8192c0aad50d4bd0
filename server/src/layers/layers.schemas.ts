import { z } from 'zod';

import {
  coordinateQuerySchema,
  idSchema,
  timestampSchema,
} from '../common/common.schemas.js';
import {
  createPageQuerySchema,
  createPageSchema,
} from '../common/pagination.js';
import { createLineSchema, createTextSchema } from '../common/text.schemas.js';
import { LIMITS } from '../config/limits.js';
import { userSummarySchema } from '../users/users.schemas.js';
import {
  boundaryInputSchema,
  boundarySchema,
} from './boundaries/boundary.schemas.js';

const layerTypeSchema = z
  .enum(['thematic', 'regional'])
  .meta({ id: 'LayerType' });

const approvalModeSchema = z
  .enum(['auto', 'manual'])
  .meta({ id: 'ApprovalMode' });

export const moderatorRoleSchema = z
  .enum(['owner', 'co'])
  .meta({ id: 'ModeratorRole' });

/** People type a tag with or without its `#`. */
const themeSchema = createLineSchema(LIMITS.maxLayerThemeLength)
  .overwrite(theme => theme.replace(/^[#\s]+/, ''))
  .min(1);

const layerFieldsSchema = z.object({
  name: createLineSchema(LIMITS.maxLayerNameLength).min(1),
  theme: themeSchema,
  rules: createTextSchema(LIMITS.maxRulesLength),
  approvalMode: approvalModeSchema,
});

export const layerCreationSchema = layerFieldsSchema
  .partial({ rules: true })
  .extend({ type: layerTypeSchema, boundary: boundaryInputSchema.nullish() })
  .refine(({ type, boundary }) => (type === 'regional') === Boolean(boundary), {
    path: ['boundary'],
    error: 'is required for a regional Layer, and only for one',
  });
export type LayerCreation = z.infer<typeof layerCreationSchema>;

export const layerUpdateSchema = layerFieldsSchema
  .extend({
    boundary: boundaryInputSchema
      .nullable()
      .describe('A boundary makes the Layer regional; null makes it thematic.'),
  })
  .partial();
export type LayerUpdate = z.infer<typeof layerUpdateSchema>;

export const layerListQuerySchema = createPageQuerySchema(
  z.tuple([z.int32(), idSchema]),
)
  .extend(coordinateQuerySchema.partial().shape)
  .extend({
    list: z
      .enum(['all', 'nearby', 'followed', 'mine', 'suggested'])
      .default('all')
      .describe('`suggested` joins `nearby`, `followed` and `mine`.'),
    theme: themeSchema.optional(),
    query: createLineSchema(LIMITS.maxSearchQueryLength).optional(),
  })
  .refine(({ lat, lng }) => (lat === undefined) === (lng === undefined), {
    error: 'lat and lng must be given together',
  })
  .refine(({ list, lat }) => list !== 'nearby' || lat !== undefined, {
    error: 'The nearby list requires lat and lng',
  });
export type LayerListQuery = z.infer<typeof layerListQuerySchema>;

export const layerSummarySchema = z
  .object({
    id: idSchema,
    name: z.string(),
    type: layerTypeSchema,
    theme: z.string(),
    rules: z.string(),
    approvalMode: approvalModeSchema,
    owner: userSummarySchema,
    covers: z
      .array(z.object({ thumbUrl: z.string(), thumbhash: z.string() }))
      .describe('The newest three posts that have a picture.'),
    postCount: z.int().describe('Approved posts that the viewer may see.'),
    followerCount: z.int(),
    isFollowed: z.boolean(),
    viewerRole: moderatorRoleSchema.nullable(),
    pendingCount: z.int().describe('0 unless the viewer is a moderator.'),
    distanceM: z
      .number()
      .nullable()
      .describe(
        'From `lat` and `lng` to the boundary: exactly 0 inside it. Null without either.',
      ),
    createdAt: timestampSchema,
  })
  .meta({ id: 'LayerSummary' });
export type LayerSummary = z.infer<typeof layerSummarySchema>;

export const layerPageSchema = createPageSchema(layerSummarySchema).meta({
  id: 'LayerPage',
});

export const layerSchema = layerSummarySchema
  .extend({
    boundary: boundarySchema.nullable(),
    bbox: z
      .array(z.number())
      .nullable()
      .describe('West, south, east, north of the boundary.'),
    isViewerInvited: z.boolean(),
  })
  .meta({ id: 'Layer' });
export type Layer = z.infer<typeof layerSchema>;
