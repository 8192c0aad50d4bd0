import type { LocalFile } from '../../src/platform/types/files';
import type {
  AudioRecorder,
  CapturedVideo,
  MediaPicker,
  RecordingProgress,
} from '../../src/platform/types/media';
import type { BrowserFileSystem } from './BrowserFileSystem';
import type { NextCapture } from './DeviceControls';
import { useDeviceStore } from './deviceStore';
import { fetchPhoto, fetchVideo, fetchVoiceNote } from './previewClient';

const VIDEO_DURATION_SEC = 6;
const PROGRESS_INTERVAL_MS = 100;

/** The camera, photo library and microphone. Each capture is a real file from the preview's server. */
export class BrowserCapture implements MediaPicker, AudioRecorder {
  nextCapture: NextCapture | null = null;
  private recording: { startedAtMs: number; intervalId: number } | null = null;

  constructor(private readonly fileSystem: BrowserFileSystem) {}

  async capturePhoto(): Promise<LocalFile> {
    const photo =
      this.takeChosenFile() ??
      (await fetchPhoto(useDeviceStore.getState().photoName));
    return this.fileSystem.createTemporaryFile(photo, 'jpg');
  }

  pickLibraryPhoto(): Promise<LocalFile> {
    return this.capturePhoto();
  }

  async captureVideo(): Promise<CapturedVideo> {
    const chosenFile = this.takeChosenFile();
    const video =
      chosenFile ??
      (await fetchVideo(useDeviceStore.getState().photoName, {
        startSec: 0,
        durationSec: VIDEO_DURATION_SEC,
      }));
    const file = await this.fileSystem.createTemporaryFile(video, 'mp4');
    return { ...file, durationSec: chosenFile ? null : VIDEO_DURATION_SEC };
  }

  startRecording(
    onProgress: (progress: RecordingProgress) => void,
  ): Promise<void> {
    window.clearInterval(this.recording?.intervalId);
    const startedAtMs = Date.now();
    const intervalId = window.setInterval(() => {
      const elapsedMs = Date.now() - startedAtMs;
      const loudness = Math.abs(
        Math.sin(elapsedMs / 140) * Math.sin(elapsedMs / 430),
      );
      onProgress({ elapsedMs, levelDb: -50 + 44 * loudness });
    }, PROGRESS_INTERVAL_MS);
    this.recording = { startedAtMs, intervalId };
    return Promise.resolve();
  }

  async stopRecording(): Promise<LocalFile> {
    if (!this.recording) {
      throw new Error('No recording is in progress');
    }
    window.clearInterval(this.recording.intervalId);
    const elapsedSec = (Date.now() - this.recording.startedAtMs) / 1000;
    this.recording = null;
    const audio =
      this.takeChosenFile() ??
      (await fetchVoiceNote(Math.max(1, Math.round(elapsedSec))));
    return this.fileSystem.createTemporaryFile(audio, 'm4a');
  }

  private takeChosenFile(): Blob | null {
    const capture = this.nextCapture;
    this.nextCapture = null;
    return capture && new Blob([capture.bytes], { type: capture.mimeType });
  }
}
