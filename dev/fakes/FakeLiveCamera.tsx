import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { View } from 'react-native';

import type { LocalFile } from '../../src/platform/types/files';
import type {
  LiveCameraHandle,
  LiveCameraProps,
} from '../../src/platform/types/media';
import type { FakeFileSystem } from './FakeFileSystem';

interface PendingRecording {
  resolve: (file: LocalFile) => void;
  reject: (error: Error) => void;
}

/** A recording lasts until a test calls `finishSegment` or `failSegment`. */
export class FakeSegmentRecorder implements LiveCameraHandle {
  readonly requestedDurationsMs: number[] = [];
  private pendingRecording: PendingRecording | null = null;

  constructor(private readonly fileSystem: FakeFileSystem) {}

  get isRecording(): boolean {
    return this.pendingRecording !== null;
  }

  recordSegment(durationMs: number): Promise<LocalFile> {
    if (this.isRecording) {
      return Promise.reject(new Error('A recording is already in progress'));
    }
    this.requestedDurationsMs.push(durationMs);
    return new Promise((resolve, reject) => {
      this.pendingRecording = { resolve, reject };
    });
  }

  finishSegment(): LocalFile {
    const recording = this.takePendingRecording();
    const file = this.fileSystem.createTemporaryFile('mp4', 'video/mp4');
    recording.resolve(file);
    return file;
  }

  failSegment(error: Error): void {
    this.takePendingRecording().reject(error);
  }

  private takePendingRecording(): PendingRecording {
    const recording = this.pendingRecording;
    if (!recording) {
      throw new Error('No recording is in progress');
    }
    this.pendingRecording = null;
    return recording;
  }
}

/** Calls `onReady` whenever a fake camera becomes active or changes its `facing`. */
export function useCameraReadiness({
  facing,
  isActive,
  onReady,
}: LiveCameraProps): void {
  const reportReady = useEffectEvent(onReady);
  useEffect(() => {
    if (isActive) {
      reportReady();
    }
  }, [facing, isActive]);
}

export function createFakeLiveCamera(recorder: FakeSegmentRecorder) {
  return function FakeLiveCamera(props: LiveCameraProps) {
    useImperativeHandle(props.ref, () => recorder);
    useCameraReadiness(props);
    return <View testID={`live-camera-${props.facing}`} style={props.style} />;
  };
}
