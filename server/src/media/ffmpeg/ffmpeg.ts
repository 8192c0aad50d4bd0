import { execFile, type ExecFileException } from 'node:child_process';
import { setMaxListeners } from 'node:events';
import { availableParallelism } from 'node:os';
import { finished, type Readable } from 'node:stream';
import { promisify } from 'node:util';

import {
  Injectable,
  type OnApplicationShutdown,
  type OnModuleInit,
} from '@nestjs/common';
import pLimit from 'p-limit';

import { MINUTE_MS } from '../../common/clock.js';
import { ApiError } from '../../errors/api-error.js';
import { StartupError } from '../../errors/startup-error.js';

const execFileAsync = promisify(execFile);

/** At least two, so that one long rendition never blocks uploads and live segments. */
const MAX_PROCESS_COUNT = Math.max(2, availableParallelism());
const DEFAULT_TIMEOUT_MS = MINUTE_MS;
const MAX_OUTPUT_BYTES = 32 * 1024 * 1024;
const UNSUPPORTED_INPUT_PATTERN =
  /not on whitelist|exceeds specified max pixel/;

type Program = 'ffmpeg' | 'ffprobe';

interface RunOptions {
  timeoutMs?: number;
  /** The bytes of the input `pipe:0`. */
  input?: Readable;
}

function toProcessError(program: Program, error: unknown): ApiError {
  const { code, stderr = '' } = error as ExecFileException;
  const options = { cause: error };
  // Without an exit code, the process timed out, was killed or never started.
  if (typeof code !== 'number' || stderr.includes('No space left on device')) {
    const message = `${program} did not finish`;
    return new ApiError('service_unavailable', message, options);
  }
  if (UNSUPPORTED_INPUT_PATTERN.test(stderr)) {
    const message =
      'file is not an MP4 or MOV with H.264, HEVC or AAC up to 4K';
    return new ApiError('media_unsupported', message, options);
  }
  return new ApiError('media_corrupt', 'file is truncated or corrupt', options);
}

/** Runs FFmpeg's programs with bounded concurrency and run time. */
@Injectable()
export class Ffmpeg implements OnModuleInit, OnApplicationShutdown {
  private readonly limitConcurrency = pLimit(MAX_PROCESS_COUNT);
  private readonly shutdown = new AbortController();
  private filterList = '';

  constructor() {
    setMaxListeners(MAX_PROCESS_COUNT * 2, this.shutdown.signal);
  }

  /** False for a build without libzimg, which cannot convert HDR colours. */
  get supportsToneMapping(): boolean {
    return this.filterList.includes(' zscale ');
  }

  async onModuleInit(): Promise<void> {
    try {
      const [filterList] = await Promise.all([
        this.run(['-filters']),
        this.runProbe(['-version']),
      ]);
      this.filterList = filterList.toString();
    } catch (error) {
      throw new StartupError(
        'Cannot run ffmpeg and ffprobe. Install FFmpeg 5.1 or later and add it to PATH.',
        { cause: error },
      );
    }
  }

  /** This hook runs after the requests in flight have finished. `onModuleDestroy` runs before. */
  onApplicationShutdown(): void {
    this.shutdown.abort();
  }

  /** Runs `ffmpeg` and returns its standard output. */
  run(args: string[], options: RunOptions = {}): Promise<Buffer> {
    // The input can fail while it waits for a slot. `execute` reports that error.
    options.input?.on('error', () => undefined);
    return this.limitConcurrency(() =>
      this.execute('ffmpeg', ['-nostdin', '-y', ...args], options),
    );
  }

  /** Runs `ffprobe` and returns its standard output. */
  runProbe(args: string[]): Promise<Buffer> {
    return this.limitConcurrency(() => this.execute('ffprobe', args, {}));
  }

  private async execute(
    program: Program,
    args: string[],
    { timeoutMs = DEFAULT_TIMEOUT_MS, input }: RunOptions,
  ): Promise<Buffer> {
    const execution = execFileAsync(program, ['-v', 'error', ...args], {
      encoding: 'buffer',
      maxBuffer: MAX_OUTPUT_BYTES,
      timeout: timeoutMs,
      killSignal: 'SIGKILL',
      signal: this.shutdown.signal,
    });
    const { child } = execution;
    if (input && child.stdin) {
      // The exit code reports a process that stopped reading.
      child.stdin.on('error', () => undefined);
      // FFmpeg would treat a failed input as a complete one, and exit with 0.
      finished(input, error => error && child.kill('SIGKILL'));
      input.pipe(child.stdin);
    }
    try {
      return (await execution).stdout;
    } catch (error) {
      throw input?.errored ?? toProcessError(program, error);
    } finally {
      input?.destroy();
    }
  }
}
