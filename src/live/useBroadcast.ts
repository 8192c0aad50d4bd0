import { useEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';

import { isStreamRunning, type Stream } from '../api/liveApi';
import { useIsScreenActive } from '../navigation/useIsScreenActive';
import { usePlatform } from '../platform/PlatformContext';
import type {
  LiveCameraHandle,
  LiveCameraProps,
} from '../platform/types/media';
import { Broadcast } from './Broadcast';

/** Broadcasts while the component is mounted and in view. Give `cameraProps` to a `LiveCamera`. */
export function useBroadcast(stream: Stream) {
  const { fileSystem, keepAwake } = usePlatform();
  const cameraRef = useRef<LiveCameraHandle>(null);
  const [broadcast] = useState(
    () =>
      new Broadcast({
        stream,
        fileSystem,
        recordFile: () =>
          cameraRef.current?.recordSegment(stream.segmentDurationMs) ??
          Promise.reject(new Error('The camera is not mounted')),
      }),
  );
  const state = useStore(broadcast.store);
  const isActive = useIsScreenActive();
  const isRunning = isStreamRunning(stream);
  const isStopped = state.phase === 'stopped';

  useEffect(() => () => broadcast.abort(), [broadcast]);
  useEffect(() => {
    if (!isRunning) {
      broadcast.abort();
    }
  }, [broadcast, isRunning]);
  useEffect(() => {
    if (!isActive) {
      broadcast.recorder.pause();
    }
  }, [broadcast, isActive]);
  useEffect(
    () => (isStopped ? undefined : keepAwake.keepScreenAwake()),
    [isStopped, keepAwake],
  );

  const cameraProps: LiveCameraProps = {
    ref: cameraRef,
    facing: state.facing,
    isActive,
    onReady: () => broadcast.recorder.resume(),
    onError: () => broadcast.store.setState({ hasCameraFailed: true }),
  };
  return {
    ...state,
    cameraProps,
    flipCamera: () => broadcast.recorder.requestFlip(),
    finish: () => broadcast.finish(),
    abort: () => broadcast.abort(),
  };
}
