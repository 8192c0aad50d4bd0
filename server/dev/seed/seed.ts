import type { INestApplicationContext } from '@nestjs/common';

import { Database } from '../../src/database/database.js';
import type { AdjustableClock } from '../adjustable-clock.js';
import { seedChat } from './seed-chat.js';
import { seedEvents } from './seed-events.js';
import { seedLayers } from './seed-layers.js';
import { seedLive } from './seed-live.js';
import { seedModeration } from './seed-moderation.js';
import { seedPeople } from './seed-people.js';
import { seedPlaces } from './seed-places.js';
import { seedPosts } from './seed-posts.js';
import { seedUsers } from './seed-users.js';

const SEED_STEPS = [
  seedPlaces,
  seedPosts,
  seedPeople,
  seedLayers,
  seedEvents,
  seedChat,
  seedLive,
  seedModeration,
];

/** Fills a database that has no user yet with demo content, through the real services. */
export async function seedEmptyDatabase(
  app: INestApplicationContext,
  clock: AdjustableClock,
): Promise<void> {
  const existingUser = await app
    .get(Database)
    .query.selectFrom('users')
    .select('id')
    .limit(1)
    .executeTakeFirst();
  if (existingUser) {
    return;
  }
  console.log('Seeding the demo content…');
  const context = { app, clock, userIds: await seedUsers(app) };
  for (const seedStep of SEED_STEPS) {
    await seedStep(context);
    clock.resumeSystemTime();
  }
}
