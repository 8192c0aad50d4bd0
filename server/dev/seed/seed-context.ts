import type { INestApplicationContext } from '@nestjs/common';

import type { AdjustableClock } from '../adjustable-clock.js';
import type { TestHandle } from '../test-logins.js';

export interface SeedContext {
  /** Provides the real services: the seed writes no rows itself. */
  app: INestApplicationContext;
  /** Set it to create content in the past. */
  clock: AdjustableClock;
  userIds: Record<TestHandle, string>;
}
