import { describe, expect, it } from 'vitest';

import {
  decodeMarkers,
  finishStream,
  generateSegment,
  sendSegment,
  startLiveStream,
  uploadSegments,
  waitForReplay,
} from '../factories/live.js';
import {
  generatePhoto,
  getResponseStatus,
  listStoredFiles,
  sendFile,
  uploadFile,
} from '../factories/media.js';
import { publishPost } from '../factories/posts.js';
import { createTestUser } from '../factories/users.js';
import { createTestDeployment } from '../test-deployment.js';
import { runStorageOutage, waitForJobRetry } from './inject-faults.js';

const UNAVAILABLE = { status: 503, body: { code: 'storage_unavailable' } };

const { server, primary } = await createTestDeployment();
await primary.start();

describe('during a storage outage', () => {
  it('an upload gets storage_unavailable', async () => {
    const user = await createTestUser(server);
    const photo = await generatePhoto();
    const response = await runStorageOutage(server, () =>
      sendFile(user, photo),
    );
    expect(response).toMatchObject(UNAVAILABLE);
  });

  it('a download gets 503', async () => {
    const { url } = await uploadFile(await createTestUser(server));
    expect(await runStorageOutage(server, () => getResponseStatus(url))).toBe(
      503,
    );
  });

  it.each([
    ['the next', 1],
    ['an early', 2],
  ])('%s segment gets storage_unavailable', async (_name, sequenceNumber) => {
    const stream = await startLiveStream(server);
    const file = await generateSegment();
    const response = await runStorageOutage(server, () =>
      sendSegment(stream, sequenceNumber, file),
    );
    expect(response).toMatchObject(UNAVAILABLE);
  });
});

describe('after a storage outage', () => {
  it('a refused upload succeeds', async () => {
    const user = await createTestUser(server);
    const photo = await generatePhoto();
    await runStorageOutage(server, () => sendFile(user, photo).expect(503));
    const { url } = await uploadFile(user, photo);
    expect(await getResponseStatus(url)).toBe(200);
  });

  it('a refused segment is appended once', async () => {
    const stream = await startLiveStream(server);
    const file = await generateSegment(1);
    await runStorageOutage(server, () => sendSegment(stream, 1, file));
    await uploadSegments(stream, [1, 2]);
    const { mediaUrl } = await finishStream(stream);
    expect(await decodeMarkers(mediaUrl)).toEqual([0, 1, 2]);
  });

  it('a stream that ended meanwhile gets its replay, with its held segment', async () => {
    const stream = await startLiveStream(server);
    await uploadSegments(stream, [2]);
    await runStorageOutage(server, async () => {
      await stream.host.api.post(`/live/${stream.id}/end`).expect(200);
      await waitForJobRetry(server, 'finalize-stream', stream.id);
    });
    const { mediaUrl } = await waitForReplay(stream);
    expect(await decodeMarkers(mediaUrl)).toEqual([0, 2]);
  });

  it('the files of a post that was deleted meanwhile are deleted', async () => {
    const author = await createTestUser(server);
    const { id, mediaId } = await publishPost(server, author);
    await runStorageOutage(server, async () => {
      await author.api.delete(`/posts/${id}`).expect(204);
      await waitForJobRetry(server, 'delete-media-files', mediaId);
    });
    await expect.poll(() => listStoredFiles(server, mediaId)).toEqual([]);
  });
});
