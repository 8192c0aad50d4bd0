import type { LocalFile } from '../../src/platform/types/files';
import type {
  CapturedVideo,
  MediaPicker,
} from '../../src/platform/types/media';
import type { FakeFileSystem } from './FakeFileSystem';

export class FakeMediaPicker implements MediaPicker {
  /** True makes the user cancel every capture. */
  isCancelling = false;
  fileSizeBytes = 200_000;
  videoDurationSec: number | null = 8;

  constructor(private readonly fileSystem: FakeFileSystem) {}

  capturePhoto(): Promise<LocalFile | null> {
    return Promise.resolve(this.createFile('jpg', 'image/jpeg'));
  }

  captureVideo(): Promise<CapturedVideo | null> {
    const file = this.createFile('mp4', 'video/mp4');
    return Promise.resolve(
      file && { ...file, durationSec: this.videoDurationSec },
    );
  }

  pickLibraryPhoto(): Promise<LocalFile | null> {
    return this.capturePhoto();
  }

  private createFile(extension: string, mimeType: string): LocalFile | null {
    return this.isCancelling
      ? null
      : this.fileSystem.createTemporaryFile(
          extension,
          mimeType,
          this.fileSizeBytes,
        );
  }
}
