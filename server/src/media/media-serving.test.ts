import { afterEach, describe, expect, it, vi } from 'vitest';

import {
  downloadFile,
  generateVideo,
  uploadFile,
} from '../../test/factories/media.js';
import { createTestUser } from '../../test/factories/users.js';
import { startTestServer } from '../../test/test-server.js';
import { RenditionsService } from './renditions.service.js';

const server = await startTestServer();
const user = await createTestUser(server);
const { url } = await uploadFile(user, await generateVideo());
const file = await downloadFile(url);

afterEach(() => vi.restoreAllMocks());

describe('serving a file', () => {
  it('allows private caches only', async () => {
    const { headers } = await fetch(url);
    expect(headers.get('Cache-Control')).toBe('private, max-age=86400');
  });

  it.each([
    ['bytes=10-19', 10, 19],
    ['bytes=100-', 100, file.length - 1],
    ['bytes=-5', file.length - 5, file.length - 1],
  ])('answers the range %s', async (range, start, end) => {
    const response = await fetch(url, { headers: { Range: range } });
    expect(response.status).toBe(206);
    expect(response.headers.get('Content-Range')).toBe(
      `bytes ${start}-${end}/${file.length}`,
    );
    expect(Buffer.from(await response.arrayBuffer())).toEqual(
      file.subarray(start, end + 1),
    );
  });

  it('answers 416 to a range past the end', async () => {
    const response = await fetch(url, {
      headers: { Range: `bytes=${file.length}-` },
    });
    expect(response.status).toBe(416);
  });

  it('ignores a malformed range', async () => {
    expect((await fetch(url, { headers: { Range: 'all' } })).status).toBe(200);
  });

  it('answers 304 to its own ETag', async () => {
    const { headers } = await fetch(url);
    const response = await fetch(url, {
      headers: { 'If-None-Match': headers.get('ETag') },
    });
    expect(response.status).toBe(304);
  });
});

describe('a video that awaits its rendition', () => {
  /** Uploads an HEVC video and holds back its job. */
  async function uploadSource() {
    const renditions = server.app.get(RenditionsService);
    vi.spyOn(renditions, 'enqueueRendition').mockResolvedValueOnce();
    const media = await uploadFile(
      user,
      await generateVideo({ encoderArguments: ['-c:v', 'libx265'] }),
    );
    const { headers } = await fetch(media.url);
    return {
      media,
      headers,
      startJob: () => renditions.enqueueRendition({ mediaId: media.id }),
    };
  }

  it('is not cacheable', async () => {
    const { headers } = await uploadSource();
    expect(headers.get('Cache-Control')).toBe('private, no-store');
  });

  it('is sent whole to a range request that began on the source', async () => {
    const { media, headers, startJob } = await uploadSource();
    const rangeHeaders = {
      Range: 'bytes=100-',
      'If-Range': headers.get('ETag'),
    };
    const getRangeStatus = async () =>
      (await fetch(media.url, { headers: rangeHeaders })).status;
    expect(await getRangeStatus()).toBe(206);
    await startJob();
    await expect.poll(getRangeStatus).toBe(200);
  });
});
