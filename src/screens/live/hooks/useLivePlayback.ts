import { useEffect, useState } from 'react';

import type { Stream } from '../../../api/liveApi';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useIsScreenActive } from '../../../navigation/useIsScreenActive';

export const RELOAD_DELAY_MS = 2000;
/** A shorter stall shows no notice. */
export const STALL_NOTICE_DELAY_MS = 1000;

export type LivePlaybackStatus =
  'starting' | 'loading' | 'playing' | 'reconnecting' | 'ended';

/** The state of the HLS player. A player that is mounted again starts at the live edge. */
export function useLivePlayback({ state, isPlayable }: Stream) {
  const [player, setPlayer] = useState<'loading' | 'playing' | 'stopped'>(
    'loading',
  );
  const [isBuffering, setIsBuffering] = useState(false);
  const [hasStopped, setHasStopped] = useState(false);
  const isStalled =
    useDebouncedValue(isBuffering, STALL_NOTICE_DELAY_MS) && isBuffering;

  const isScreenActive = useIsScreenActive();
  if (!isScreenActive && player === 'playing') {
    setPlayer('loading');
  }

  // ExoPlayer fails when the playlist stops growing, as it does while the host is offline.
  useEffect(() => {
    if (player !== 'stopped') {
      return undefined;
    }
    const timer = setTimeout(() => setPlayer('loading'), RELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [player]);

  function getStatus(): LivePlaybackStatus {
    // A viewer is a few seconds behind, and sees those to the end.
    if (player === 'playing') {
      return isStalled && state === 'live' ? 'reconnecting' : 'playing';
    }
    if (state === 'ended') {
      return 'ended';
    }
    if (!isPlayable) {
      return 'starting';
    }
    return hasStopped ? 'reconnecting' : 'loading';
  }

  function handleFirstFrame() {
    setPlayer('playing');
    setIsBuffering(false);
    setHasStopped(false);
  }

  function handleStop() {
    setPlayer('stopped');
    setHasStopped(true);
  }

  const status = getStatus();
  return {
    status,
    hasPicture: player === 'playing',
    isPlayerMounted:
      isPlayable &&
      isScreenActive &&
      player !== 'stopped' &&
      status !== 'ended',
    playerCallbacks: {
      onFirstFrame: handleFirstFrame,
      onBufferingChange: setIsBuffering,
      onEnd: handleStop,
      onError: handleStop,
    },
  };
}

export type LivePlayback = ReturnType<typeof useLivePlayback>;
