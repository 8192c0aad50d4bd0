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
import {
  clearSeedMarker,
  eraseContent,
  hasUsers,
  isSeedIncomplete,
  markSeedIncomplete,
} from './seed-state.js';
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

/** Erases what a failed or interrupted seed left. The API never listened, so no other data is lost. */
export async function discardIncompleteSeed(
  app: INestApplicationContext,
): Promise<void> {
  if (await isSeedIncomplete(app.get(Database))) {
    console.log('Discarding an incomplete seed…');
    await eraseContent(app);
  }
}

/** Fills a database that has no user yet with demo content, through the real services. */
export async function seedEmptyDatabase(
  app: INestApplicationContext,
  clock: AdjustableClock,
  seedSteps = SEED_STEPS,
): Promise<void> {
  const database = app.get(Database);
  if (await hasUsers(database)) {
    console.log(
      'To replace all content with a current demo: npm run dev -- --reset',
    );
    return;
  }
  console.log('Seeding the demo content…');
  await markSeedIncomplete(database);
  const context = { app, clock, userIds: await seedUsers(app) };
  for (const seedStep of seedSteps) {
    await seedStep(context);
    clock.resumeSystemTime();
  }
  await clearSeedMarker(database);
}
