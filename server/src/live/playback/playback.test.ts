import { describe, expect, it } from 'vitest';

import {
  fetchPlaylist,
  fetchStream,
  finishStream,
  generateSegment,
  listSegmentUrls,
  sendSegment,
  startLiveStream,
  startStream,
  uploadSegments,
} from '../../../test/factories/live.js';
import { getResponseStatus } from '../../../test/factories/media.js';
import { createTestUser, insertFollow } from '../../../test/factories/users.js';
import { startTestServer } from '../../../test/test-server.js';

const server = await startTestServer();

/** Returns the playlist URL and the segment URL of a follower of a followers-only stream. */
async function startFollowersStream() {
  const stream = await startLiveStream(server, { visibility: 'followers' });
  const follower = await createTestUser(server);
  await insertFollow(server, follower, stream.host);
  const view = await fetchStream(stream, follower);
  const urls = [view.playlistUrl, ...(await listSegmentUrls(view))];
  return { stream, follower, urls };
}

function listStatuses(urls: string[]): Promise<number[]> {
  return Promise.all(urls.map(getResponseStatus));
}

describe('the playlist', () => {
  it('is an open EVENT playlist while the stream runs', async () => {
    const playlist = await fetchPlaylist(await startLiveStream(server));
    expect(playlist).toMatch(
      /TYPE:EVENT\n.*TARGETDURATION:2\n.*#EXTINF:2.000,\nsegments\/0.ts\?token=\S+\n$/s,
    );
  });

  it('is complete once the replay exists', async () => {
    const stream = await startLiveStream(server);
    await finishStream(stream);
    expect(await fetchPlaylist(stream)).toMatch(/#EXT-X-ENDLIST\n$/);
  });

  it('is compressed once it is long', async () => {
    const stream = await startStream(server);
    for (let sequenceNumber = 0; sequenceNumber < 10; sequenceNumber++) {
      await sendSegment(stream, sequenceNumber, await generateSegment());
    }
    const response = await fetch(stream.playlistUrl);
    expect(response.headers.get('Content-Encoding')).toBe('gzip');
  });

  it('is never cached', async () => {
    const response = await fetch((await startLiveStream(server)).playlistUrl);
    expect(response.headers.get('Cache-Control')).toBe('private, no-store');
  });
});

describe("a followers stream's playlist and segments", () => {
  it('are served to a follower', async () => {
    const { urls } = await startFollowersStream();
    expect(await listStatuses(urls)).toEqual([200, 200]);
  });

  it('answer 404 without a signature', async () => {
    const { urls } = await startFollowersStream();
    const unsignedUrls = urls.map(url => url.replace(/\?.*/, ''));
    expect(await listStatuses(unsignedUrls)).toEqual([404, 404]);
  });

  it("answer 404 to a former follower's signature", async () => {
    const { stream, follower, urls } = await startFollowersStream();
    await follower.api.delete(`/users/${stream.host.id}/follow`);
    expect(await listStatuses(urls)).toEqual([404, 404]);
  });

  it("answer 404 to another stream's signature", async () => {
    const { urls } = await startFollowersStream();
    const { search } = new URL((await startLiveStream(server)).playlistUrl);
    const otherUrls = urls.map(url => url.replace(/\?.*/, search));
    expect(await listStatuses(otherUrls)).toEqual([404, 404]);
  });

  it('answer 404 once the post is deleted', async () => {
    const { stream, urls } = await startFollowersStream();
    await stream.host.api.delete(`/posts/${stream.id}`).expect(204);
    expect(await listStatuses(urls)).toEqual([404, 404]);
  });
});

describe('a held segment, which still has its metadata', () => {
  it('is not served', async () => {
    const stream = await startLiveStream(server);
    await uploadSegments(stream, [2]);
    const url = stream.playlistUrl.replace('playlist.m3u8', 'segments/2.ts');
    expect(await getResponseStatus(url)).toBe(404);
  });
});
