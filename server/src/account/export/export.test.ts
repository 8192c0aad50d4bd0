import { buffer } from 'node:stream/consumers';

import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import yauzl from 'yauzl';

import { createPopulatedAccount } from '../../../test/factories/accounts.js';
import { finishStream, startLiveStream } from '../../../test/factories/live.js';
import {
  downloadFile,
  generateVideo,
  uploadFile,
} from '../../../test/factories/media.js';
import {
  createTestUser,
  type TestUser,
} from '../../../test/factories/users.js';
import { startTestServer } from '../../../test/test-server.js';
import { SessionsService } from '../../auth/sessions.service.js';
import { MediaService } from '../../media/media.service.js';
import { EXPORT_BATCH_SIZE } from './export.repository.js';
import { EXPORT_LINK_LIFETIME_MS } from './export.service.js';

const server = await startTestServer();

async function createLink(user: TestUser): Promise<URL> {
  const response = await user.api.post('/me/export-links').expect(201);
  return new URL(response.body.url);
}

async function downloadFiles(user: TestUser): Promise<Map<string, Buffer>> {
  const response = await fetch(await createLink(user));
  const zipFile = await yauzl.fromBufferPromise(
    Buffer.from(await response.arrayBuffer()),
  );
  const contents = new Map<string, Buffer>();
  for await (const entry of zipFile.eachEntry()) {
    contents.set(
      entry.fileName,
      await buffer(await zipFile.openReadStreamPromise(entry)),
    );
  }
  return contents;
}

function parseRows(
  contents: Map<string, Buffer>,
  name: string,
): { id: string }[] {
  return JSON.parse(String(contents.get(`${name}.json`)));
}

const account = await createPopulatedAccount(server);
const files = await downloadFiles(account.user);

describe('an export', () => {
  it.each([
    ['account', { email: account.user.email }],
    ['posts', { caption: 'First figs', mediaId: account.mediaIds[0] }],
    ['following', { handle: account.peer.handle }],
    ['followers', { handle: account.peer.handle }],
    ['blocks', { handle: expect.any(String) }],
    ['followed-places', { name: 'Corner stall' }],
    ['saved-spots', { id: account.peerPost.id, caption: 'A test post' }],
    ['privacy-zones', { name: 'Home', radiusM: 200 }],
    ['reports', { targetId: account.peerPost.id }],
    ['layers', { id: account.sharedLayer.id }],
    ['moderated-layers', { role: 'owner' }],
    ['followed-layers', { name: 'A test Layer' }],
    ['layer-submissions', { postId: account.post.id }],
    ['events', { id: account.event.id }],
    ['attendance', { title: 'A test event' }],
    ['messages', { text: 'A test message' }],
    ['notifications', { type: 'post_picked' }],
  ])('has %s.json', (name, expectedRow) => {
    expect(parseRows(files, name)).toContainEqual(
      expect.objectContaining(expectedRow),
    );
  });

  it('has the photo and the avatar', async () => {
    for (const mediaId of account.mediaIds) {
      const { format } = await sharp(
        files.get(`media/${mediaId}.jpg`),
      ).metadata();
      expect(format).toBe('jpeg');
    }
  });

  it('has a stream that is still running', async () => {
    const { id, host } = await startLiveStream(server);
    expect(parseRows(await downloadFiles(host), 'streams')).toMatchObject([
      { id, state: 'live', endedAt: null },
    ]);
  });

  it('has the video of a replay', async () => {
    const stream = await startLiveStream(server);
    await finishStream(stream);
    const fileNames = [...(await downloadFiles(stream.host)).keys()];
    expect(fileNames).toContainEqual(expect.stringMatching(/^media\/.+\.mp4$/));
  });

  it('opens the rendition that replaced a video after its row was read', async () => {
    const user = await createTestUser(server);
    const { id, url } = await uploadFile(user, await generateVideo());
    const content = await server.app
      .get(MediaService)
      .openFile({ id, kind: 'video', needsRendition: true });
    expect(await buffer(content)).toEqual(await downloadFile(url));
  });

  it("has no other user's address", () => {
    expect([...files.values()].join()).not.toContain(account.peer.email);
  });

  it('does not reveal who reported the user', () => {
    expect(parseRows(files, 'reports')).toHaveLength(1);
  });

  it('has no content of a saved post that became private', async () => {
    const { user, peer, peerPost } = await createPopulatedAccount(server);
    await peer.api
      .patch(`/posts/${peerPost.id}`)
      .send({ visibility: 'private' })
      .expect(200);
    const rows = parseRows(await downloadFiles(user), 'saved-spots');
    expect(rows).toMatchObject([
      { caption: null, placeName: null, lat: null, lng: null },
    ]);
  });

  it('has each row once when a section spans batches', async () => {
    const user = await createTestUser(server);
    const zone = {
      userId: user.id,
      name: 'Home',
      lat: 1,
      lng: 1,
      radiusM: 100,
      createdAt: server.clock.now(),
    };
    const zones = await server.database.query
      .insertInto('privacyZones')
      .values(Array.from({ length: EXPORT_BATCH_SIZE + 1 }, () => zone))
      .returning('id')
      .execute();
    const rows = parseRows(await downloadFiles(user), 'privacy-zones');
    expect(rows.map(row => row.id)).toEqual(zones.map(row => row.id).sort());
  });
});

describe('an export link', () => {
  it('expires', async () => {
    const link = await createLink(account.user);
    server.clock.advanceBy(EXPORT_LINK_LIFETIME_MS);
    expect((await fetch(link)).status).toBe(410);
  });

  it('is refused with a changed expiry', async () => {
    const link = await createLink(account.user);
    link.searchParams.set('expiresAtMs', String(Number.MAX_SAFE_INTEGER));
    expect((await fetch(link)).status).toBe(404);
  });

  it('ends with its session', async () => {
    const link = await createLink(await createTestUser(server));
    await server.app
      .get(SessionsService)
      .revokeSession(String(link.searchParams.get('sessionId')));
    expect((await fetch(link)).status).toBe(410);
  });
});
