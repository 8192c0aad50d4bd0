import { readdir } from 'node:fs/promises';

import { sql } from 'kysely';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { createPopulatedAccount } from '../../../test/factories/accounts.js';
import {
  createTestAttendee,
  insertEvent,
} from '../../../test/factories/events.js';
import {
  addCoModerator,
  createTestLayer,
} from '../../../test/factories/layers.js';
import { finishStream, startLiveStream } from '../../../test/factories/live.js';
import { insertPostsAt } from '../../../test/factories/map.js';
import { getSaveCount } from '../../../test/factories/people.js';
import { insertPost, SAN_FRANCISCO } from '../../../test/factories/posts.js';
import {
  createTestUser,
  type TestUser,
} from '../../../test/factories/users.js';
import { startTestServer } from '../../../test/test-server.js';
import { StreamsRepository } from '../../live/streams.repository.js';
import { PostsService } from '../../posts/posts.service.js';
import { UsersService } from '../../users/users.service.js';
import { DeactivationService } from '../deactivation.service.js';
import { DeletionRepository } from './deletion.repository.js';
import { DeletionService, ERASURE_BATCH_SIZE } from './deletion.service.js';

const server = await startTestServer();

/** Searches the text of every row of every table, the job queue's included. */
async function listTablesMentioning({
  id,
  email,
  handle,
}: TestUser): Promise<string[]> {
  const { rows: tables } = await sql<{ name: string }>`
    SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
    WHERE schemaname NOT IN ('pg_catalog', 'information_schema') AND tablename <> 'spatial_ref_sys'
  `.execute(server.database.query);
  const searches = tables.map(
    ({ name }) => sql`
      SELECT ${name}::text AS name FROM ${sql.raw(name)} AS scanned
      WHERE scanned::text LIKE ANY(${[id, email, handle].map(text => `%${text}%`)})`,
  );
  const { rows } = await sql<{
    name: string;
  }>`${sql.join(searches, sql` UNION `)}`.execute(server.database.query);
  return rows.map(row => row.name);
}

async function listStoredFiles(mediaIds: string[]): Promise<string[]> {
  const paths = await readdir(server.config.MEDIA_DIRECTORY, {
    recursive: true,
  });
  return paths.filter(path => mediaIds.some(id => path.includes(id)));
}

async function deleteAccount(user: TestUser): Promise<void> {
  await user.api.delete('/me').expect(204);
  await expect
    .poll(() =>
      server.database.query
        .selectFrom('users')
        .select('id')
        .where('id', '=', user.id)
        .execute(),
    )
    .toEqual([]);
}

function pauseErasure(): void {
  const spy = vi
    .spyOn(server.app.get(DeletionService), 'eraseMarkedAccounts')
    .mockResolvedValue();
  onTestFinished(() => {
    spy.mockRestore();
  });
}

/** Erases an account with two batches of posts. The second fails on its first attempt. */
async function eraseWithInterruption() {
  const deletion = server.app.get(DeletionService);
  await deletion.eraseMarkedAccounts();
  const user = await createTestUser(server);
  await insertPostsAt(
    server,
    user,
    Array(ERASURE_BATCH_SIZE + 1).fill(SAN_FRANCISCO),
  );
  await server.app
    .get(DeletionRepository)
    .markForDeletion(user.id, server.clock.now());
  const posts = server.app.get(PostsService);
  const deletePosts = posts.deletePosts.bind(posts);
  const spy = vi
    .spyOn(posts, 'deletePosts')
    .mockImplementationOnce(deletePosts)
    .mockRejectedValueOnce(new Error('Interrupted'));
  onTestFinished(() => {
    spy.mockRestore();
  });

  await expect(deletion.eraseMarkedAccounts()).rejects.toThrow('Interrupted');
  await deletion.eraseMarkedAccounts();
  return { user, batchSizes: spy.mock.calls.map(([ids]) => ids.length) };
}

describe('account deletion', () => {
  it('is summarized beforehand', async () => {
    const { user } = await createPopulatedAccount(server);
    expect((await user.api.get('/me/deletion-summary')).body).toEqual({
      postCount: 1,
      messageCount: 1,
      followerCount: 1,
      followingCount: 1,
      savedSpotCount: 1,
      deletedLayerCount: 1,
      transferredLayerCount: 1,
      openEventCount: 1,
    });
  });

  it("leaves no row with the account's id, address or handle", async () => {
    const { user } = await createPopulatedAccount(server);
    expect(await listTablesMentioning(user)).toContain('public.email_codes');
    await deleteAccount(user);
    expect(await listTablesMentioning(user)).toEqual([]);
  });

  it('is summarized without a suspended co-moderator as successor', async () => {
    const owner = await createTestUser(server);
    const coModerator = await createTestUser(server);
    await addCoModerator(owner, await createTestLayer(owner), coModerator);
    await server.app.get(DeactivationService).suspendAccount(coModerator.id);
    expect((await owner.api.get('/me/deletion-summary')).body).toMatchObject({
      deletedLayerCount: 1,
      transferredLayerCount: 0,
    });
  });

  it('leaves no row with the id of an organizer who banned someone', async () => {
    const organizer = await createTestUser(server);
    const event = await insertEvent(server, organizer);
    const attendee = await createTestAttendee(server, event);
    await organizer.api
      .put(`/events/${event.id}/bans/${attendee.id}`)
      .expect(204);
    await deleteAccount(organizer);
    expect(await listTablesMentioning(organizer)).toEqual([]);
  });

  it('leaves no row of a host who is live', async () => {
    const { host } = await startLiveStream(server);
    await deleteAccount(host);
    expect(await listTablesMentioning(host)).toEqual([]);
  });

  it.each([
    ['running stream', () => Promise.resolve()],
    ['replay', finishStream],
  ])('leaves no file of a %s', async (_name, advanceStream) => {
    const stream = await startLiveStream(server);
    await advanceStream(stream);
    const row = await server.app.get(StreamsRepository).findStream(stream.id);
    const mediaIds = [String(row?.mediaId)];
    expect(await listStoredFiles(mediaIds)).not.toEqual([]);
    await deleteAccount(stream.host);
    await expect.poll(() => listStoredFiles(mediaIds)).toEqual([]);
  });

  it("leaves none of the account's files", async () => {
    const { user, mediaIds } = await createPopulatedAccount(server);
    expect(await listStoredFiles(mediaIds)).not.toEqual([]);
    await deleteAccount(user);
    await expect.poll(() => listStoredFiles(mediaIds)).toEqual([]);
  });

  it('lowers the save counts of the posts that it saved', async () => {
    const { user, peerPost } = await createPopulatedAccount(server);
    await deleteAccount(user);
    expect(await getSaveCount(server, peerPost)).toBe(0);
  });

  it('passes a Layer to its co-moderator', async () => {
    const { user, peer, sharedLayer } = await createPopulatedAccount(server);
    await deleteAccount(user);
    const response = await peer.api.get(`/layers/${sharedLayer.id}`);
    expect(response.body).toMatchObject({ owner: { id: peer.id } });
  });

  it("keeps other people's posts in its events", async () => {
    const { user, peer, peerPost, event } =
      await createPopulatedAccount(server);
    await deleteAccount(user);
    const response = await peer.api.get(`/posts/${peerPost.id}`);
    expect(response.body).toMatchObject({ eventId: event.id });
  });

  it('hides the posts before the erasure runs', async () => {
    pauseErasure();
    const user = await createTestUser(server);
    const viewer = await createTestUser(server);
    const post = await insertPost(server, user);
    await user.api.delete('/me').expect(204);
    expect((await viewer.api.get(`/posts/${post.id}`)).status).toBe(404);
  });

  it('frees the address before the erasure runs', async () => {
    pauseErasure();
    const user = await createTestUser(server);
    await user.api.delete('/me').expect(204);
    const newUser = await server.app
      .get(UsersService)
      .findOrCreateUser(user.email);
    expect(newUser.id).not.toBe(user.id);
  });

  it('finishes after a failed batch', async () => {
    const { user } = await eraseWithInterruption();
    expect(await listTablesMentioning(user)).toEqual([]);
  });

  it('keeps the batches that preceded a failed one', async () => {
    const { batchSizes } = await eraseWithInterruption();
    expect(batchSizes.slice(0, 3)).toEqual([ERASURE_BATCH_SIZE, 1, 1]);
  });
});

describe('the deletion status', () => {
  async function getStatus({ id }: { id: string }): Promise<unknown> {
    const path = `/users/${id}/deletion-status`;
    return (await server.anonymous.get(path).expect(200)).body;
  }

  it('is negative for an account without a session', async () => {
    const user = await createTestUser(server);
    await user.api.delete('/auth/sessions/current').expect(204);
    expect(await getStatus(user)).toEqual({ isDeleted: false });
  });

  it('is negative for an unknown id', async () => {
    const id = crypto.randomUUID();
    expect(await getStatus({ id })).toEqual({ isDeleted: false });
  });

  it('is negative for a suspended account', async () => {
    const user = await createTestUser(server);
    await server.app.get(DeactivationService).suspendAccount(user.id);
    expect(await getStatus(user)).toEqual({ isDeleted: false });
  });

  it('is positive after the erasure', async () => {
    const user = await createTestUser(server);
    await deleteAccount(user);
    expect(await getStatus(user)).toEqual({ isDeleted: true });
  });

  it('is positive before the erasure', async () => {
    pauseErasure();
    const user = await createTestUser(server);
    await user.api.delete('/me').expect(204);
    expect(await getStatus(user)).toEqual({ isDeleted: true });
  });
});
