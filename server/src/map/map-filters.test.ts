import { beforeEach, describe, expect, it } from 'vitest';

import { insertEvent } from '../../test/factories/events.js';
import {
  createTestLayer,
  postSubmission,
} from '../../test/factories/layers.js';
import {
  deleteMapContent,
  getMapContent,
  listMapPostIds,
} from '../../test/factories/map.js';
import { insertLinkedPost } from '../../test/factories/places.js';
import { insertPost } from '../../test/factories/posts.js';
import { createTestUser, insertFollow } from '../../test/factories/users.js';
import { startTestServer } from '../../test/test-server.js';
import { DAY_MS, HOUR_MS } from '../common/clock.js';

const server = await startTestServer();
const viewer = await createTestUser(server);
const followee = await createTestUser(server);
const stranger = await createTestUser(server);
await insertFollow(server, viewer, followee);

const since = server.clock.getOffsetTime(-HOUR_MS).toISOString();
const yesterday = server.clock.getOffsetTime(-DAY_MS);

/** Returns what the pins and the list hold, for comparison with `describeSinglePost`. */
async function readFilteredMap(filters: Record<string, string | boolean>) {
  const { pins } = await getMapContent(viewer, filters);
  return { pins, listedIds: await listMapPostIds(viewer, filters) };
}

function describeSinglePost({ id }: { id: string }) {
  return { pins: [{ postId: id, postCount: 1 }], listedIds: [id] };
}

beforeEach(async () => {
  await deleteMapContent(server);
  await insertPost(server, stranger, { createdAt: yesterday, saveCount: 1000 });
});

describe('map filters', () => {
  it('keeps the posts of followed people for Following', async () => {
    const post = await insertPost(server, followee, {
      visibility: 'followers',
    });
    expect(await readFilteredMap({ following: true })).toMatchObject(
      describeSinglePost(post),
    );
  });

  it('counts a post in a followed place once, whoever its author is', async () => {
    const placeName = 'The Corner Bench';
    await insertLinkedPost(server, followee, { placeName });
    const { placeId } = await insertLinkedPost(server, stranger, { placeName });
    await viewer.api.put(`/places/${placeId}/follow`).expect(204);
    expect((await getMapContent(viewer, { following: true })).postCount).toBe(
      2,
    );
  });

  it('keeps the streams of followed people and places for Following', async () => {
    const stream = { kind: 'live', isLive: true };
    const { placeId } = await insertLinkedPost(server, stranger, {
      ...stream,
      placeName: 'The Bandstand',
    });
    await viewer.api.put(`/places/${placeId}/follow`).expect(204);
    await insertPost(server, followee, stream);
    await insertPost(server, stranger, stream);
    expect((await getMapContent(viewer, { following: true })).liveCount).toBe(
      2,
    );
  });

  it('keeps a post of a followed place for Following with another filter', async () => {
    const post = await insertLinkedPost(server, stranger, {
      placeName: 'The Fountain',
    });
    await viewer.api.put(`/places/${post.placeId}/follow`).expect(204);
    await insertPost(server, stranger);
    expect(await readFilteredMap({ since, following: true })).toMatchObject(
      describeSinglePost(post),
    );
  });

  it("keeps editor's picks for Picks", async () => {
    const post = await insertPost(server, stranger, { editorPick: true });
    expect(await readFilteredMap({ picks: true })).toMatchObject(
      describeSinglePost(post),
    );
  });

  it('keeps the posts since the start of the day for Today', async () => {
    const post = await insertPost(server, stranger);
    expect(await readFilteredMap({ since })).toMatchObject(
      describeSinglePost(post),
    );
  });

  it('keeps the posts that pass every filter', async () => {
    await insertPost(server, followee, { createdAt: yesterday });
    await insertPost(server, stranger);
    const post = await insertPost(server, followee);
    expect(await readFilteredMap({ since, following: true })).toMatchObject(
      describeSinglePost(post),
    );
  });

  it('keeps the posts of followed Layers', async () => {
    const layer = await createTestLayer(stranger);
    const post = await insertPost(server, stranger);
    await postSubmission(stranger, layer, post);
    await viewer.api.put(`/layers/${layer.id}/follow`).expect(204);
    expect(await readFilteredMap({ followedLayers: true })).toMatchObject(
      describeSinglePost(post),
    );
  });

  it('leaves out the pending submissions of chosen Layers', async () => {
    const openLayer = await createTestLayer(stranger);
    const manualLayer = await createTestLayer(stranger, {
      approvalMode: 'manual',
    });
    const post = await insertPost(server, followee);
    await postSubmission(followee, openLayer, post);
    await postSubmission(
      followee,
      manualLayer,
      await insertPost(server, followee),
    );
    const layerIds = `${openLayer.id},${manualLayer.id}`;
    expect(await readFilteredMap({ layerIds })).toMatchObject(
      describeSinglePost(post),
    );
  });

  it("keeps no post of a suspended owner's Layer", async () => {
    const owner = await createTestUser(server);
    const layer = await createTestLayer(owner);
    await postSubmission(stranger, layer, await insertPost(server, stranger));
    await server.database.query
      .updateTable('users')
      .set({ suspendedAt: server.clock.now() })
      .where('id', '=', owner.id)
      .execute();
    expect(await readFilteredMap({ layerIds: layer.id })).toEqual({
      pins: [],
      listedIds: [],
    });
  });

  it('keeps the posts of one author', async () => {
    const post = await insertPost(server, followee);
    expect(await readFilteredMap({ authorId: followee.id })).toMatchObject(
      describeSinglePost(post),
    );
  });

  it('keeps the posts of one place', async () => {
    const post = await insertLinkedPost(server, stranger, {
      placeName: 'The Steps',
    });
    expect(await readFilteredMap({ placeId: post.placeId })).toMatchObject(
      describeSinglePost(post),
    );
  });

  it('keeps the streams of one place', async () => {
    const stream = { kind: 'live', isLive: true };
    const post = await insertLinkedPost(server, stranger, {
      ...stream,
      placeName: 'The Stage',
    });
    await insertPost(server, stranger, stream);
    expect(await readFilteredMap({ placeId: post.placeId })).toMatchObject(
      describeSinglePost(post),
    );
  });

  it('keeps the posts of one event', async () => {
    const { id: eventId } = await insertEvent(server, stranger);
    const post = await insertPost(server, stranger, { eventId });
    expect(await readFilteredMap({ eventId })).toMatchObject(
      describeSinglePost(post),
    );
  });

  it('does not reveal that a public post belongs to a private event', async () => {
    const { id: eventId } = await insertEvent(server, stranger, {
      visibility: 'private',
    });
    await insertPost(server, stranger, { eventId });
    expect(await readFilteredMap({ eventId })).toEqual({
      pins: [],
      listedIds: [],
    });
  });

  it('keeps the events of followed organizers for Following', async () => {
    await insertEvent(server, stranger);
    const { id } = await insertEvent(server, followee);
    const { pins } = await getMapContent(viewer, { following: true });
    expect(pins).toMatchObject([{ eventId: id, eventCount: 1 }]);
  });

  it("leaves out tomorrow's events for Today", async () => {
    const startAt = server.clock.getOffsetTime(DAY_MS);
    await insertEvent(server, stranger, { startAt, endAt: null });
    expect((await getMapContent(viewer, { since })).eventCount).toBe(0);
  });
});
