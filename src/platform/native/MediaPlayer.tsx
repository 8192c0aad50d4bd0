import { useImperativeHandle, useMemo, useRef } from 'react';
import Video, {
  type OnVideoErrorData,
  type VideoRef,
} from 'react-native-video';

import type { MediaPlayerProps } from '../types/media';

// Android draws its own LIVE badge on a stream, even without controls.
const CONTROLS_STYLES = { hideLiveBadge: true };

function convertToError({ error }: OnVideoErrorData): Error {
  const code = error.errorCode ?? error.code ?? 'unknown';
  const message =
    error.errorString ??
    error.localizedDescription ??
    error.error ??
    'no message';
  return new Error(`Playback failed with code ${code}: ${message}`);
}

export function MediaPlayer({
  ref,
  uri,
  format,
  isPaused,
  isMuted = false,
  resizeMode = 'contain',
  style,
  onLoad,
  onFirstFrame,
  onProgress,
  onBufferingChange,
  onEnd,
  onError,
}: MediaPlayerProps) {
  const videoRef = useRef<VideoRef>(null);
  // ExoPlayer infers the container from the URL, and a signed URL need not end in .m3u8.
  const source = useMemo(
    () => (format === 'hls' ? { uri, type: 'm3u8' } : { uri }),
    [format, uri],
  );

  useImperativeHandle(
    ref,
    () => ({ seekTo: positionSec => videoRef.current?.seek(positionSec) }),
    [],
  );

  return (
    <Video
      ref={videoRef}
      source={source}
      paused={isPaused}
      muted={isMuted}
      resizeMode={resizeMode}
      controlsStyles={CONTROLS_STYLES}
      ignoreSilentSwitch="ignore"
      shutterColor="transparent"
      style={style}
      // A live stream reports a negative or undefined duration.
      onLoad={({ duration }) =>
        onLoad?.({ durationSec: duration > 0 ? duration : 0 })
      }
      onReadyForDisplay={onFirstFrame}
      onProgress={({ currentTime }) => onProgress?.(currentTime)}
      onBuffer={({ isBuffering }) => onBufferingChange?.(isBuffering)}
      onEnd={onEnd}
      onError={event => onError?.(convertToError(event))}
    />
  );
}
