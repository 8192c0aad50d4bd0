import { describe, expect, it } from 'vitest';

import {
  decodeFrames,
  decodeMarkers,
  fetchStream,
  finishStream,
  generateSegment,
  listSegmentUrls,
  sendSegment,
  startStream,
  type TestStream,
} from '../../../test/factories/live.js';
import {
  CAMERA_MAKE,
  describeMp4,
  downloadFile,
  generateVideo,
  LOCATION_TAG,
} from '../../../test/factories/media.js';
import { startTestServer } from '../../../test/test-server.js';
import { Ffmpeg } from '../../media/ffmpeg/ffmpeg.js';

const GAPPED_INTERVAL_MS = 2307;
const TS_PACKET_BYTE_COUNT = 188;

const server = await startTestServer();

async function streamFiles(files: Buffer[]): Promise<TestStream> {
  const stream = await startStream(server);
  for (const [index, file] of files.entries()) {
    await sendSegment(stream, index, file, GAPPED_INTERVAL_MS).expect(204);
  }
  return stream;
}

/** Describes each frame by its four quadrants, in reading order: W for white, B for black. */
async function listFramePatterns(url: string): Promise<string[]> {
  const shades = [...(await decodeFrames(url))].map(luma =>
    luma > 128 ? 'W' : 'B',
  );
  return shades.join('').match(/.{4}/g) ?? [];
}

async function listAudioTimestamps(url: string): Promise<number[]> {
  const output = await server.app
    .get(Ffmpeg)
    .runProbe([
      ...['-select_streams', 'a', '-show_entries', 'packet=pts'],
      ...['-of', 'default=nokey=1:noprint_wrappers=1', url],
    ]);
  return output.toString().trim().split('\n').map(Number);
}

describe('a stream with gaps between its recordings', async () => {
  const stream = await streamFiles(
    await Promise.all([0, 1, 2].map(generateSegment)),
  );
  const replay = await finishStream(stream);

  it('has a playlist that FFmpeg decodes without errors', async () => {
    expect(await decodeMarkers(stream.playlistUrl)).toEqual([0, 1, 2]);
  });

  it('has a replay that FFmpeg decodes without errors', async () => {
    expect(await decodeMarkers(replay.mediaUrl)).toEqual([0, 1, 2]);
  });

  it('lasts as long as its intervals', () => {
    expect(replay.durationSec).toBe(6.921);
  });

  it('has audio without a gap or an overlap', async () => {
    const timestamps = await listAudioTimestamps(stream.playlistUrl);
    const steps = timestamps
      .slice(1)
      .map((timestamp, index) => timestamp - Number(timestamps[index]));
    // One AAC frame at 48 kHz, in units of the 90 kHz clock.
    expect(new Set(steps)).toEqual(new Set([1920]));
  });

  it('continues the continuity counters across segments', async () => {
    const urls = await listSegmentUrls(stream);
    const bytes = Buffer.concat(await Promise.all(urls.map(downloadFile)));
    const counters: number[] = [];
    for (let start = 0; start < bytes.length; start += TS_PACKET_BYTE_COUNT) {
      if ((bytes.readUInt16BE(start + 1) & 0x1fff) === 0x100) {
        counters.push(bytes.readUInt8(start + 3) & 0x0f);
      }
    }
    expect(counters).toEqual(counters.map((_counter, index) => index % 16));
  });

  it('has a replay that can play while it downloads', async () => {
    const file = await downloadFile(replay.mediaUrl);
    expect(file.indexOf('moov')).toBeLessThan(file.indexOf('mdat'));
  });

  it('serves no location or device tag', async () => {
    const urls = [replay.mediaUrl, ...(await listSegmentUrls(stream))];
    const bytes = Buffer.concat(await Promise.all(urls.map(downloadFile)));
    expect(bytes.includes(LOCATION_TAG)).toBe(false);
    expect(bytes.includes(CAMERA_MAKE)).toBe(false);
  });
});

describe('a portrait stream that is stored sideways', async () => {
  const stream = await streamFiles([
    await generateVideo({ isRotated: true }),
    await generateVideo({ isRotated: true, size: '256x128' }),
  ]);
  const replay = await finishStream(stream);

  it('reports the rotation that its HLS video needs', async () => {
    expect((await fetchStream(stream)).rotationDeg).toBe(90);
  });

  it('has an upright replay, in copied and in transcoded segments', async () => {
    const patterns = await listFramePatterns(replay.mediaUrl);
    expect(patterns).toEqual(Array<string>(10).fill('WWBB'));
  });

  it('has an upright poster', () => {
    expect(replay).toMatchObject({ width: 64, height: 128 });
  });
});

describe('a segment that differs from the first', () => {
  it.each([
    ['rotation', { isRotated: true }],
    ['codec', { encoderArguments: ['-c:v', 'libx265'] }],
    ['lack of audio', { hasAudio: false }],
  ])('in its %s keeps every frame of the replay', async (_name, options) => {
    const usualFile = await generateVideo();
    const files = [usualFile, await generateVideo(options), usualFile];
    const { mediaUrl } = await finishStream(await streamFiles(files));
    expect(await listFramePatterns(mediaUrl)).toHaveLength(15);
  });
});

describe('a stream that starts with HEVC', () => {
  it('has an H.264 replay', async () => {
    const file = await generateVideo({ encoderArguments: ['-c:v', 'libx265'] });
    const { mediaUrl } = await finishStream(await streamFiles([file]));
    const description = await describeMp4(await downloadFile(mediaUrl));
    expect(description).toContain('codec_name=h264');
  });
});
