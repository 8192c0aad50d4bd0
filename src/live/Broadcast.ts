import { createStore } from 'zustand';

import type { Stream } from '../api/liveApi';
import type { FileSystem, LocalFile } from '../platform/types/files';
import { SegmentRecorder, type CameraFacing } from './SegmentRecorder';
import { SegmentUploader } from './SegmentUploader';

interface BroadcastState {
  /** `finishing`: the host has ended the stream, and the last segments are on their way. */
  phase: 'recording' | 'finishing' | 'stopped';
  facing: CameraFacing;
  pendingCount: number;
  hasCameraFailed: boolean;
}

interface BroadcastOptions {
  stream: Pick<Stream, 'id' | 'segmentCount'>;
  fileSystem: FileSystem;
  recordFile: () => Promise<LocalFile>;
}

/** The record-and-upload loop of one stream. */
export class Broadcast {
  readonly store = createStore<BroadcastState>(() => ({
    phase: 'recording',
    facing: 'back',
    pendingCount: 0,
    hasCameraFailed: false,
  }));
  readonly recorder: SegmentRecorder;
  private readonly uploader: SegmentUploader;

  constructor({ stream, fileSystem, recordFile }: BroadcastOptions) {
    const { setState } = this.store;
    this.uploader = new SegmentUploader({
      streamId: stream.id,
      firstSequenceNumber: stream.segmentCount,
      fileSystem,
      onPendingCountChange: pendingCount => setState({ pendingCount }),
      onStreamStopped: () => this.abort(),
    });
    this.recorder = new SegmentRecorder({
      recordFile,
      onSegment: segment => this.uploader.enqueueSegment(segment),
      onFlip: () =>
        setState(({ facing }) => ({
          facing: facing === 'back' ? 'front' : 'back',
        })),
      onFailureChange: hasCameraFailed => setState({ hasCameraFailed }),
    });
  }

  /** Stops after the recording in progress and every buffered segment have been uploaded. */
  async finish(): Promise<void> {
    if (this.store.getState().phase === 'recording') {
      this.store.setState({ phase: 'finishing' });
      await this.recorder.stop();
      await this.uploader.waitUntilIdle();
      this.store.setState({ phase: 'stopped' });
    }
  }

  /** Stops at once, and deletes the segments that were not uploaded. */
  abort(): void {
    void this.recorder.stop();
    this.uploader.cancel();
    this.store.setState({ phase: 'stopped' });
  }
}
