import { ApiError, hasErrorCode } from '../api/ApiError';
import { api } from '../api/client';
import { LIMITS } from '../config/limits';
import type { FileSystem } from '../platform/types/files';
import { createTaskQueue } from '../utils/createTaskQueue';
import { logError } from '../utils/logError';
import type { RecordedSegment } from './SegmentRecorder';
import { waitForDelay } from './waitForDelay';

export const UPLOAD_RETRY_DELAY_MS = 1000;
/** Leaves time for a second attempt before the stream times out. */
const UPLOAD_TIMEOUT_MS = 12_000;
const STREAM_TIMEOUT_MS = LIMITS.streamTimeoutSec * 1000;

interface SegmentUploaderOptions {
  streamId: string;
  firstSequenceNumber: number;
  fileSystem: FileSystem;
  onPendingCountChange: (pendingCount: number) => void;
  /** The server has ended the stream, or has been unreachable for longer than its timeout. */
  onStreamStopped: () => void;
}

/** Buffers segments on disk and uploads them one at a time, in order. */
export class SegmentUploader {
  private readonly runInOrder = createTaskQueue();
  private readonly cancellation = new AbortController();
  private readonly rootDirectory: string;
  private readonly bufferReady: Promise<void>;
  private nextSequenceNumber: number;
  private bufferedCount = 0;
  private pendingCount = 0;

  constructor(private readonly options: SegmentUploaderOptions) {
    const { fileSystem, firstSequenceNumber } = options;
    this.nextSequenceNumber = firstSequenceNumber;
    this.rootDirectory = `${fileSystem.cacheDirectory}/live`;
    // Deletes what a crash left behind.
    this.bufferReady = fileSystem
      .deletePath(this.rootDirectory)
      .catch(logError);
  }

  enqueueSegment({ file, intervalMs }: RecordedSegment): void {
    const { fileSystem, streamId } = this.options;
    const fileIndex = this.bufferedCount++;
    const path = `${this.rootDirectory}/${streamId}-${fileIndex}.mp4`;
    const isBuffered = this.bufferFile(file.path, path);
    this.changePendingCount(1);
    this.runInOrder(async () => {
      if (await isBuffered) {
        await this.uploadSegment({ file: { ...file, path }, intervalMs });
        await fileSystem.deletePath(path);
      }
    })
      .catch(logError)
      .finally(() => this.changePendingCount(-1));
  }

  /** Resolves when every segment so far has been uploaded or discarded, and deleted. */
  waitUntilIdle(): Promise<void> {
    return this.runInOrder(() => Promise.resolve());
  }

  /** Discards the buffered segments, and every later one. */
  cancel(): void {
    this.cancellation.abort();
  }

  private async bufferFile(
    sourcePath: string,
    destinationPath: string,
  ): Promise<boolean> {
    try {
      await this.bufferReady;
      await this.options.fileSystem.moveFile(sourcePath, destinationPath);
      return true;
    } catch (error) {
      logError(error);
      return false;
    }
  }

  /** A segment that the server refuses is dropped, and the next one takes its number. */
  private async uploadSegment(segment: RecordedSegment): Promise<void> {
    const deadlineMs = Date.now() + STREAM_TIMEOUT_MS;
    while (!this.cancellation.signal.aborted) {
      try {
        await this.sendSegment(segment);
        this.nextSequenceNumber += 1;
        return;
      } catch (error) {
        const isTransient = error instanceof ApiError && error.isTransient;
        if (isTransient && Date.now() < deadlineMs) {
          await waitForDelay(UPLOAD_RETRY_DELAY_MS);
        } else if (isTransient || isStreamRefusal(error)) {
          this.cancel();
          this.options.onStreamStopped();
        } else {
          return;
        }
      }
    }
  }

  private async sendSegment({
    file,
    intervalMs,
  }: RecordedSegment): Promise<void> {
    const { fileSystem, streamId } = this.options;
    const formData = new FormData();
    formData.append('sequenceNumber', String(this.nextSequenceNumber));
    formData.append('segmentIntervalMs', String(intervalMs));
    await fileSystem.appendFilePart(formData, 'file', file);
    await api.upload('/live/{id}/segments', {
      path: { id: streamId },
      formData,
      signal: this.cancellation.signal,
      timeoutMs: UPLOAD_TIMEOUT_MS,
    });
  }

  private changePendingCount(change: number): void {
    this.pendingCount += change;
    this.options.onPendingCountChange(this.pendingCount);
  }
}

function isStreamRefusal(error: unknown): boolean {
  return hasErrorCode(error, 'stream_ended', 'not_found', 'unauthenticated');
}
