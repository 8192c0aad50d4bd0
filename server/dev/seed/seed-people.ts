import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/common/clock.js';
import { FollowsService } from '../../src/people/follows/follows.service.js';
import { PrivacyZonesService } from '../../src/people/privacy-zones/privacy-zones.service.js';
import { SavedSpotsService } from '../../src/people/saved-spots/saved-spots.service.js';
import { UsersService } from '../../src/users/users.service.js';
import { TEST_LOGINS, type TestHandle } from '../test-logins.js';
import { listPostsByPhoto } from './posts/seeded-posts.js';
import type { SeedContext } from './seed-context.js';

const FOLLOWEES: Record<TestHandle, TestHandle[]> = {
  tidewalker: ['earlybird', 'figtree', 'highflyer', 'farafield'],
  highflyer: ['tidewalker', 'earlybird', 'wallflower', 'fogline'],
  wallflower: ['tidewalker', 'figtree', 'farafield', 'newsdesk'],
  figtree: ['tidewalker', 'wallflower', 'highflyer', 'earlybird'],
  earlybird: ['tidewalker', 'highflyer', 'farafield'],
  fogline: ['highflyer', 'wallflower', 'figtree', 'newsdesk'],
  farafield: ['tidewalker', 'wallflower'],
  newsdesk: ['highflyer', 'farafield'],
};

/** Each account saves the other accounts' posts that show these photographs. */
const SAVED_PHOTOS: Record<TestHandle, string[]> = {
  tidewalker: ['summit-sunset', 'lake-at-dusk', 'fig', 'nuthatch'],
  highflyer: ['rowing-boats', 'summit-sunset', 'mountain-trail'],
  wallflower: ['autumn-painting', 'facade', 'rowing-boats'],
  figtree: ['wine-bar', 'rowing-boats', 'dogs-at-window'],
  earlybird: ['forest-stream', 'dragonfly', 'summit-sunset'],
  fogline: ['rowing-boats', 'painted-stripes', 'kite', 'fig'],
  farafield: ['night-sky', 'forest-path'],
  newsdesk: ['lake-at-dusk'],
};

async function seedFollows({
  app,
  clock,
  userIds,
}: SeedContext): Promise<void> {
  clock.advanceBy(-7 * DAY_MS);
  for (const { handle } of TEST_LOGINS) {
    for (const followee of FOLLOWEES[handle]) {
      clock.advanceBy(5 * HOUR_MS);
      await app.get(FollowsService).followUser({
        followerId: userIds[handle],
        followeeId: userIds[followee],
      });
    }
  }
  clock.resumeSystemTime();
}

async function seedSaves({ app, userIds }: SeedContext): Promise<void> {
  for (const { handle } of TEST_LOGINS) {
    const posts = listPostsByPhoto(...SAVED_PHOTOS[handle]);
    for (const post of posts.filter(({ author }) => author !== handle)) {
      await app.get(SavedSpotsService).savePost(post.id, userIds[handle]);
    }
  }
}

async function seedPrivacySettings({
  app,
  clock,
  userIds,
}: SeedContext): Promise<void> {
  clock.advanceBy(-40 * MINUTE_MS);
  await app
    .get(UsersService)
    .updateUser(userIds.tidewalker, { approvesFollowers: true });
  await app.get(FollowsService).followUser({
    followerId: userIds.fogline,
    followeeId: userIds.tidewalker,
  });
  await app.get(PrivacyZonesService).createZone(userIds.tidewalker, {
    name: 'Home',
    lat: 37.7608,
    lng: -122.4402,
    radiusM: 200,
  });
}

export async function seedPeople(context: SeedContext): Promise<void> {
  await seedFollows(context);
  await seedSaves(context);
  await seedPrivacySettings(context);
}
