import { createTestUser, type TestUser } from '../factories/users.js';
import type { TestServer } from '../test-server.js';

/** The columns of the visibility tables. Each name is a relation to the content's author. */
export const VIEWER_NAMES = [
  'author',
  'follower',
  'pendingFollower',
  'formerFollower',
  'stranger',
  'blockedByAuthor',
  'blockingAuthor',
  'editor',
] as const;

export type ViewerName = (typeof VIEWER_NAMES)[number];
export type Viewers = Record<ViewerName, TestUser>;

/** Creates the accounts, as yet unrelated, so that each can first save or be told of the content. */
export async function createViewers(server: TestServer): Promise<Viewers> {
  const entries = await Promise.all(
    VIEWER_NAMES.map(async name => [
      name,
      await createTestUser(server, { isEditor: name === 'editor' }),
    ]),
  );
  return Object.fromEntries(entries) as Viewers;
}

export async function relateViewers(viewers: Viewers): Promise<void> {
  const {
    author,
    follower,
    pendingFollower,
    formerFollower,
    blockedByAuthor,
    blockingAuthor,
  } = viewers;
  const followPath = `/users/${author.id}/follow`;
  for (const user of [
    follower,
    formerFollower,
    blockedByAuthor,
    blockingAuthor,
  ]) {
    await user.api.put(followPath).expect(200);
  }
  await author.api.patch('/me').send({ approvesFollowers: true }).expect(200);
  await pendingFollower.api.put(followPath).expect(200);
  await author.api.delete(`/me/followers/${formerFollower.id}`).expect(204);
  await author.api.put(`/users/${blockedByAuthor.id}/block`).expect(204);
  await blockingAuthor.api.put(`/users/${author.id}/block`).expect(204);
}

/** Returns the names of the viewers for whom `canRead` resolves to true. */
export async function listReaders(
  viewers: Viewers,
  canRead: (viewer: TestUser) => Promise<boolean>,
): Promise<ViewerName[]> {
  const results = await Promise.all(
    VIEWER_NAMES.map(name => canRead(viewers[name])),
  );
  return VIEWER_NAMES.filter((_name, index) => results[index]);
}
