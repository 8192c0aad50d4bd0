import { z } from 'zod';

import { followStateSchema } from '../people.schemas.js';

export const followResultSchema = z
  .object({ followState: followStateSchema })
  .meta({ id: 'FollowResult' });
export type FollowResult = z.infer<typeof followResultSchema>;
