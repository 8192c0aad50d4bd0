import type { LocalFile } from '../../src/platform/types/files';
import type {
  AudioRecorder,
  RecordingProgress,
} from '../../src/platform/types/media';
import type { FakeFileSystem } from './FakeFileSystem';

/** Reports progress only when a test calls `emitProgress`. */
export class FakeAudioRecorder implements AudioRecorder {
  private onProgress: ((progress: RecordingProgress) => void) | null = null;

  constructor(private readonly fileSystem: FakeFileSystem) {}

  get isRecording(): boolean {
    return this.onProgress !== null;
  }

  startRecording(
    onProgress: (progress: RecordingProgress) => void,
  ): Promise<void> {
    this.onProgress = onProgress;
    return Promise.resolve();
  }

  stopRecording(): Promise<LocalFile> {
    if (!this.isRecording) {
      return Promise.reject(new Error('No recording is in progress'));
    }
    this.onProgress = null;
    return Promise.resolve(
      this.fileSystem.createTemporaryFile('m4a', 'audio/mp4'),
    );
  }

  emitProgress(elapsedMs: number, levelDb = -20): void {
    this.onProgress?.({ elapsedMs, levelDb });
  }
}
