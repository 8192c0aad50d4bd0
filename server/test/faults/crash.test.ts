import { beforeEach, describe, expect, it, vi } from 'vitest';

import {
  decodeMarkers,
  finishStream,
  generateSegment,
  sendSegment,
  startLiveStream,
  startStream,
  uploadSegments,
  waitForReplay,
} from '../factories/live.js';
import { generatePhoto, getResponseStatus } from '../factories/media.js';
import { listItemIds } from '../factories/people.js';
import { buildPostCreation, publishPost } from '../factories/posts.js';
import { createTestUser } from '../factories/users.js';
import { createTestDeployment } from '../test-deployment.js';
import { expireJobLeases, interruptWrite } from './inject-faults.js';
import { listUploadDirectories, startPartialUpload } from './partial-upload.js';

vi.setConfig({ testTimeout: 120_000 });

const { server, primary, secondary, environment } =
  await createTestDeployment();

beforeEach(() => primary.start());

describe('a server that is killed', () => {
  it('keeps an acknowledged post and its file', async () => {
    const author = await createTestUser(server);
    const { id } = await publishPost(server, author);
    await primary.kill();
    await primary.start();
    const { body: post } = await author.api.get(`/posts/${id}`).expect(200);
    expect(await getResponseStatus(post.mediaUrl)).toBe(200);
  });

  it('leaves nothing of a partial upload', async () => {
    const user = await createTestUser(server);
    await startPartialUpload(environment, user, await generatePhoto());
    await primary.kill();
    await primary.start();
    const mediaRows = await server.database.query
      .selectFrom('media')
      .select('id')
      .where('ownerId', '=', user.id)
      .execute();
    expect(mediaRows).toEqual([]);
    expect(await listUploadDirectories(environment.TMPDIR)).toEqual([]);
  });

  it('creates an interrupted post once when the client retries', async () => {
    const author = await createTestUser(server);
    const creation = await buildPostCreation(server, author);
    const sendPost = () => author.api.post('/posts').send(creation);
    await interruptWrite(server, 'posts', sendPost(), () => primary.kill());
    await primary.start();
    await sendPost().expect(201);
    expect(await listItemIds(author, `/users/${author.id}/posts`)).toEqual([
      creation.id,
    ]);
  });

  it('has its interrupted job run again when the lease expires', async () => {
    const stream = await startLiveStream(server);
    const request = stream.host.api.post(`/live/${stream.id}/end`);
    await interruptWrite(server, 'media', request, () => primary.kill());
    await expireJobLeases(server);
    await primary.start();
    const { mediaUrl } = await waitForReplay(stream);
    expect(await decodeMarkers(mediaUrl)).toEqual([0]);
  });

  it('loses and repeats no segment of a stream', async () => {
    // A standby takes over, because a slow restart could exceed the stream's timeout.
    await secondary.start();
    const file = await generateSegment(2);
    const stream = await startStream(server);
    await uploadSegments(stream, [0, 1]);
    const request = sendSegment(stream, 2, file);
    await interruptWrite(server, 'live_segments', request, () =>
      primary.kill(),
    );
    const resumedStream = { ...stream, host: secondary.routeUser(stream.host) };
    await uploadSegments(resumedStream, [1, 2, 3]);
    const { mediaUrl } = await finishStream(resumedStream);
    expect(await decodeMarkers(secondary.routeUrl(mediaUrl))).toEqual([
      0, 1, 2, 3,
    ]);
  });
});
