import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createTestLayer } from '../../test/factories/layers.js';
import { generateVoice, uploadFile } from '../../test/factories/media.js';
import {
  buildFix,
  buildPostCreation,
  publishPost,
  SAN_FRANCISCO,
} from '../../test/factories/posts.js';
import { createTestUser } from '../../test/factories/users.js';
import { startTestServer } from '../../test/test-server.js';
import { MINUTE_MS } from '../common/clock.js';

const server = await startTestServer();
const author = await createTestUser(server);
const stranger = await createTestUser(server);

const FAMILY_EMOJI = '👩‍👩‍👧‍👦';

const buildBody = (overrides = {}) =>
  buildPostCreation(server, author, overrides);
const sendBody = (body: object) => author.api.post('/posts').send(body);

describe('POST /posts', () => {
  it('shows the post to another user at its fix', async () => {
    const { id } = await publishPost(server, author);
    const response = await stranger.api.get(`/posts/${id}`);
    expect(response.body).toMatchObject({ ...SAN_FRANCISCO, kind: 'photo' });
  });

  it('normalizes the white space of the place name', async () => {
    const post = await publishPost(server, author, {
      placeName: ' The  Panhandle ',
    });
    expect(post.placeName).toBe('The Panhandle');
  });

  it('stores a second post at its own fix', async () => {
    await publishPost(server, author);
    const lat = SAN_FRANCISCO.lat + 0.0036;
    const post = await publishPost(server, author, {
      fix: buildFix(server, { lat }),
    });
    expect(post.lat).toBe(lat);
  });

  it('takes the kind from the media', async () => {
    const { id: mediaId } = await uploadFile(author, await generateVoice());
    expect((await publishPost(server, author, { mediaId })).kind).toBe('voice');
  });

  it('stores a blank place name as null', async () => {
    expect(
      (await publishPost(server, author, { placeName: ' ' })).placeName,
    ).toBeNull();
  });

  it('accepts a caption of 500 multi-code-point emoji', async () => {
    const caption = FAMILY_EMOJI.repeat(500);
    expect((await publishPost(server, author, { caption })).caption).toBe(
      caption,
    );
  });

  it.each([
    ['501 emoji', FAMILY_EMOJI.repeat(501)],
    ['a NUL', 'a\0b'],
    ['a lone surrogate', 'a\ud800'],
  ])('refuses a caption with %s', async (_description, caption) => {
    const response = await sendBody(await buildBody({ caption }));
    expect(response.body.code).toBe('invalid_request');
  });

  it('names the accuracy of an inaccurate fix', async () => {
    const response = await sendBody(
      await buildBody({ fix: buildFix(server, { accuracyM: 300 }) }),
    );
    expect(response.body).toEqual({
      code: 'fix_inaccurate',
      message: 'fix.accuracyM is 300; the maximum is 100',
    });
  });

  it('refuses a stale fix', async () => {
    const body = await buildBody();
    server.clock.advanceBy(6 * MINUTE_MS);
    expect((await sendBody(body)).body.code).toBe('fix_stale');
  });

  it.each([
    ['its fix', { fix: { lat: 0, lng: 0, accuracyM: 5, fixAt: new Date() } }],
    ['its Layer', { layerId: randomUUID() }],
    ['its event', { eventId: randomUUID() }],
  ])(
    'lets a draft that was refused for %s be sent again',
    async (_description, overrides) => {
      const body = await buildBody();
      expect((await sendBody({ ...body, ...overrides })).clientError).toBe(
        true,
      );
      expect((await sendBody(body)).status).toBe(201);
    },
  );

  it('submits the post to its Layer', async () => {
    const layer = await createTestLayer(author);
    const { id } = await publishPost(server, author, { layerId: layer.id });
    const response = await stranger.api.get(`/layers/${layer.id}/posts`);
    expect(response.body.items).toMatchObject([{ id }]);
  });

  it('refuses the upload of another user', async () => {
    const { id: mediaId } = await uploadFile(stranger);
    expect((await sendBody(await buildBody({ mediaId }))).body.code).toBe(
      'media_not_found',
    );
  });

  it('gives one upload to only one of two concurrent posts', async () => {
    const body = await buildBody();
    const responses = await Promise.all([
      sendBody(body),
      sendBody({ ...body, id: randomUUID() }),
    ]);
    expect(responses.map(response => response.status).sort()).toEqual([
      201, 422,
    ]);
  });
});

describe('a repeated POST /posts', () => {
  it('returns the first result after the fix has expired', async () => {
    const body = await buildBody();
    const first = await sendBody(body);
    server.clock.advanceBy(10 * MINUTE_MS);
    const second = await sendBody(body);
    expect(second.status).toBe(201);
    expect(second.body).toMatchObject({
      id: body.id,
      createdAt: first.body.createdAt,
    });
  });

  it('returns the first result when the media was uploaded again', async () => {
    const { id, mediaId } = await publishPost(server, author);
    const response = await sendBody(await buildBody({ id }));
    expect(response.body.mediaUrl).toContain(mediaId);
  });

  it('succeeds for each of several concurrent requests', async () => {
    const body = await buildBody();
    const responses = await Promise.all(
      Array.from({ length: 5 }, () => sendBody(body)),
    );
    expect(responses.map(response => response.body.id)).toEqual(
      Array(5).fill(body.id),
    );
  });

  it('answers 409 to another author', async () => {
    const { id } = await publishPost(server, stranger);
    expect((await sendBody(await buildBody({ id }))).status).toBe(409);
  });

  it('does not restore a deleted post', async () => {
    const { id } = await publishPost(server, author);
    await author.api.delete(`/posts/${id}`).expect(204);
    expect((await sendBody(await buildBody({ id }))).body.code).toBe(
      'post_deleted',
    );
  });
});
