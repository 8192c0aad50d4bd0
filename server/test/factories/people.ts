import type { Page } from '../../src/common/pagination.js';
import type { Profile } from '../../src/people/profiles/profiles.schemas.js';
import type { TestServer } from '../test-server.js';
import type { TestUser } from './users.js';

export async function getProfile(
  viewer: TestUser,
  user: { id: string },
): Promise<Profile> {
  const response = await viewer.api.get(`/users/${user.id}`).expect(200);
  return response.body as Profile;
}

/** Returns the first page of the list at `path`. */
export async function listItems<Item = { id: string }>(
  viewer: TestUser,
  path: string,
): Promise<Item[]> {
  const response = await viewer.api.get(path).expect(200);
  return (response.body as Page<Item>).items;
}

export async function listItemIds(
  viewer: TestUser,
  path: string,
): Promise<string[]> {
  const items = await listItems(viewer, path);
  return items.map(item => item.id);
}

export async function listNotificationTypes(
  server: TestServer,
  recipient: TestUser,
): Promise<string[]> {
  const rows = await server.database.query
    .selectFrom('notifications')
    .select('type')
    .where('recipientId', '=', recipient.id)
    .execute();
  return rows.map(row => row.type);
}

export async function getSaveCount(
  server: TestServer,
  post: { id: string },
): Promise<number> {
  const { saveCount } = await server.database.query
    .selectFrom('posts')
    .select('saveCount')
    .where('id', '=', post.id)
    .executeTakeFirstOrThrow();
  return saveCount;
}
