import type { LocalFile } from '../platform/types/files';
import type { LiveCameraProps } from '../platform/types/media';
import { waitForDelay } from './waitForDelay';

export const RECORDING_RETRY_DELAY_MS = 1000;

export type CameraFacing = LiveCameraProps['facing'];

export interface RecordedSegment {
  file: LocalFile;
  /** The time since the previous segment finished, including any pause. */
  intervalMs: number;
}

interface SegmentRecorderOptions {
  recordFile: () => Promise<LocalFile>;
  onSegment: (segment: RecordedSegment) => void;
  /** Called between recordings. Recording continues at the next `resume`. */
  onFlip: () => void;
  /** Reports whether the latest recording failed, as it does during a phone call. */
  onFailureChange: (hasFailed: boolean) => void;
}

/** Records one file after another while the camera is ready. */
export class SegmentRecorder {
  private isCameraReady = false;
  private isStopped = false;
  private isFlipRequested = false;
  private recording: Promise<void> | null = null;
  private previousEndMs = Date.now();

  constructor(private readonly options: SegmentRecorderOptions) {}

  resume(): void {
    this.isCameraReady = true;
    this.startNextStep();
  }

  /** Keeps the recording in progress, but starts no other. */
  pause(): void {
    this.isCameraReady = false;
  }

  requestFlip(): void {
    this.isFlipRequested = !this.isFlipRequested;
    this.startNextStep();
  }

  /** Resolves after the recording in progress has been delivered. */
  async stop(): Promise<void> {
    this.isStopped = true;
    await this.recording;
  }

  private startNextStep(): void {
    if (this.recording || this.isStopped) {
      return;
    }
    if (this.isFlipRequested) {
      this.isFlipRequested = false;
      this.isCameraReady = false;
      this.options.onFlip();
    } else if (this.isCameraReady) {
      this.recording = this.recordSegment().finally(() => {
        this.recording = null;
        this.startNextStep();
      });
    }
  }

  private async recordSegment(): Promise<void> {
    try {
      const file = await this.options.recordFile();
      const endMs = Date.now();
      // The device's clock can be set back.
      const intervalMs = Math.max(0, endMs - this.previousEndMs);
      this.previousEndMs = endMs;
      this.options.onFailureChange(false);
      this.options.onSegment({ file, intervalMs });
    } catch {
      this.options.onFailureChange(true);
      await waitForDelay(RECORDING_RETRY_DELAY_MS);
    }
  }
}
