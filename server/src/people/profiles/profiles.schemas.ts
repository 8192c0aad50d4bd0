import { z } from 'zod';

import { createLineSchema } from '../../common/text.schemas.js';
import { LIMITS } from '../../config/limits.js';
import { personSchema } from '../people.schemas.js';

export const profileSchema = personSchema
  .extend({
    access: z
      .enum(['open', 'blocked', 'unavailable'])
      .describe(
        '`blocked`: the viewer blocks this user. Unless `open`, the profile has no content and cannot be followed.',
      ),
    bio: z.string(),
    postCount: z.int(),
    followerCount: z.int(),
    followingCount: z.int(),
    approvesFollowers: z.boolean(),
    hasRequestedToFollowViewer: z.boolean(),
    followRequestCount: z.int().describe("0 except on the viewer's profile."),
  })
  .meta({ id: 'Profile' });
export type Profile = z.infer<typeof profileSchema>;

export const peopleSearchQuerySchema = z.object({
  query: createLineSchema(LIMITS.maxSearchQueryLength),
});
export type PeopleSearchQuery = z.infer<typeof peopleSearchQuerySchema>;

export const personListSchema = z
  .object({ items: z.array(personSchema) })
  .meta({ id: 'PersonList' });
export type PersonList = z.infer<typeof personListSchema>;
