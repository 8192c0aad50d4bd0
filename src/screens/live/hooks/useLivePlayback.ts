import { useEffect, useState } from 'react';

import type { Stream } from '../../../api/liveApi';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useIsScreenActive } from '../../../navigation/useIsScreenActive';

export const RELOAD_DELAY_MS = 2000;
/** A shorter stall shows no notice. */
const STALL_NOTICE_DELAY_MS = 1000;

type LivePlaybackStatus =
  'starting' | 'loading' | 'playing' | 'reconnecting' | 'ended';

type PlayerState = 'loading' | 'playing' | 'failed' | 'ended';

/** The state of the HLS player. A player that is mounted again starts at the live edge. */
export function useLivePlayback({ state, isPlayable }: Stream) {
  const [player, setPlayer] = useState<PlayerState>('loading');
  const [isBuffering, setIsBuffering] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const isStalled =
    useDebouncedValue(isBuffering, STALL_NOTICE_DELAY_MS) && isBuffering;

  const isScreenActive = useIsScreenActive();
  if (!isScreenActive && player === 'playing') {
    setPlayer('loading');
  }

  // ExoPlayer fails when the playlist stops growing, as it does while the host is offline.
  useEffect(() => {
    if (player !== 'failed') {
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
    if (state === 'ended' || player === 'ended') {
      return 'ended';
    }
    if (!isPlayable) {
      return 'starting';
    }
    return hasFailed ? 'reconnecting' : 'loading';
  }

  function handleFirstFrame() {
    setPlayer('playing');
    setIsBuffering(false);
    setHasFailed(false);
  }

  function handleError() {
    setPlayer('failed');
    setHasFailed(true);
  }

  const status = getStatus();
  return {
    status,
    hasPicture: player === 'playing',
    isPlayerMounted:
      isPlayable && isScreenActive && player !== 'failed' && status !== 'ended',
    playerCallbacks: {
      onFirstFrame: handleFirstFrame,
      onBufferingChange: setIsBuffering,
      onEnd: () => setPlayer('ended'),
      onError: handleError,
    },
  };
}

export type LivePlayback = ReturnType<typeof useLivePlayback>;
