import { useRef, useState } from 'react';

import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useIsScreenActive } from '../../navigation/useIsScreenActive';
import type { MediaPlayerHandle } from '../../platform/types/media';

/** A stall shorter than this shows no spinner. */
const SPINNER_DELAY_MS = 400;

export interface PlaybackOptions {
  uri: string;
  /** Shown until the player has read the file. */
  durationSec?: number | null;
  autoPlays?: boolean;
  /** Called as playback advances and after each seek. */
  onPositionChange?: (positionSec: number) => void;
}

/** The state of one platform `MediaPlayer`. Give the player `playerKey` and `playerProps`. */
export function usePlayback({
  uri,
  durationSec: expectedDurationSec,
  autoPlays = false,
  onPositionChange,
}: PlaybackOptions) {
  const playerRef = useRef<MediaPlayerHandle>(null);
  const [status, setStatus] = useState<
    'playing' | 'paused' | 'ended' | 'failed'
  >(autoPlays ? 'playing' : 'paused');
  const [attemptCount, setAttemptCount] = useState(0);
  const [loadedDurationSec, setLoadedDurationSec] = useState<number | null>(
    null,
  );
  const [positionSec, setPositionSec] = useState(0);
  const [isBuffering, setIsBuffering] = useState(false);

  // Returning to the screen does not resume the sound by itself.
  const isScreenActive = useIsScreenActive();
  if (!isScreenActive && status === 'playing') {
    setStatus('paused');
  }

  const isPlaying = status === 'playing';
  const isWaiting = isPlaying && (isBuffering || loadedDurationSec === null);
  const hasWaitedLong = useDebouncedValue(isWaiting, SPINNER_DELAY_MS);
  const durationSec = loadedDurationSec ?? expectedDurationSec ?? 0;

  function updatePosition(nextPositionSec: number) {
    setPositionSec(nextPositionSec);
    onPositionChange?.(nextPositionSec);
  }

  function seekTo(targetSec: number) {
    playerRef.current?.seekTo(targetSec);
    updatePosition(targetSec);
    if (status === 'ended') {
      setStatus('paused');
    }
  }

  function togglePlaying() {
    if (status === 'ended') {
      seekTo(0);
    }
    setStatus(isPlaying ? 'paused' : 'playing');
  }

  function retryPlayback() {
    setLoadedDurationSec(null);
    setIsBuffering(false);
    setAttemptCount(attemptCount + 1);
    setStatus('playing');
  }

  function handleLoad(details: { durationSec: number }) {
    setLoadedDurationSec(details.durationSec || durationSec);
    // Continues after a retry, and applies a seek made while loading.
    if (positionSec > 0) {
      playerRef.current?.seekTo(positionSec);
    }
  }

  function handleEnd() {
    setStatus('ended');
    updatePosition(durationSec);
  }

  return {
    isPlaying,
    isStalled: isWaiting && hasWaitedLong,
    hasFailed: status === 'failed',
    isLocalFile: !uri.startsWith('http'),
    positionSec,
    durationSec,
    seekTo,
    togglePlaying,
    retryPlayback,
    playerKey: attemptCount,
    playerProps: {
      ref: playerRef,
      uri,
      isPaused: !isPlaying,
      onLoad: handleLoad,
      onProgress: updatePosition,
      onBufferingChange: setIsBuffering,
      onEnd: handleEnd,
      onError: () => setStatus('failed'),
    },
  };
}

export type Playback = ReturnType<typeof usePlayback>;
