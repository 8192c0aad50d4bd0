import { z } from 'zod';

export const deletionSummarySchema = z
  .object({
    postCount: z.int(),
    messageCount: z.int(),
    followerCount: z.int(),
    followingCount: z.int(),
    savedSpotCount: z.int(),
    deletedLayerCount: z.int().describe('Owned Layers with no co-moderator.'),
    transferredLayerCount: z
      .int()
      .describe('Owned Layers that pass to a co-moderator.'),
    openEventCount: z
      .int()
      .describe('Organized events that will be cancelled or ended.'),
  })
  .meta({ id: 'AccountDeletionSummary' });
export type DeletionSummary = z.infer<typeof deletionSummarySchema>;

export const deletionStatusSchema = z
  .object({
    isDeleted: z.boolean().describe('False for an unknown id.'),
  })
  .meta({ id: 'AccountDeletionStatus' });
export type DeletionStatus = z.infer<typeof deletionStatusSchema>;
