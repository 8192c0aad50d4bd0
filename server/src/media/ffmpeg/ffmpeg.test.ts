import { Readable } from 'node:stream';

import { afterEach, describe, expect, it, vi } from 'vitest';

import { StartupError } from '../../errors/startup-error.js';
import { Ffmpeg } from './ffmpeg.js';

const COPY_PCM = ['-f', 'u8', '-i', 'pipe:0', '-f', 'u8', 'pipe:1'];
const ENDLESS_SILENCE = [
  '-re',
  '-f',
  'lavfi',
  '-i',
  'anullsrc',
  '-f',
  'null',
  '-',
];

afterEach(() => vi.unstubAllEnvs());

describe('Ffmpeg', () => {
  it('stops start-up when FFmpeg is not installed', async () => {
    vi.stubEnv('PATH', '/nonexistent');
    await expect(new Ffmpeg().onModuleInit()).rejects.toThrow(StartupError);
  });

  it('kills a process at its timeout', async () => {
    await expect(
      new Ffmpeg().run(ENDLESS_SILENCE, { timeoutMs: 50 }),
    ).rejects.toMatchObject({ code: 'service_unavailable' });
  });

  it('pipes an input stream through the process', async () => {
    const pcm = Buffer.from([1, 2, 3]);
    const input = Readable.from([pcm]);
    expect(await new Ffmpeg().run(COPY_PCM, { input })).toEqual(pcm);
  });

  it('fails with the error of its input stream', async () => {
    const error = new Error('Read failed');
    const input = new Readable({ read: () => input.destroy(error) });
    await expect(new Ffmpeg().run(COPY_PCM, { input })).rejects.toBe(error);
  });
});
