import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';

import type { MediaPlayerProps } from '../../src/platform/types/media';

/** Returns the function that detaches the stream. */
async function attachHlsStream(
  video: HTMLVideoElement,
  uri: string,
  onError: (error: Error) => void,
): Promise<() => void> {
  const { default: Hls } = await import('hls.js');
  const hls = new Hls();
  hls.on(Hls.Events.ERROR, (_eventName, { fatal, error }) => {
    if (fatal) {
      onError(error);
    }
  });
  hls.loadSource(uri);
  hls.attachMedia(video);
  return () => hls.destroy();
}

export function BrowserMediaPlayer({
  ref,
  uri,
  format,
  isPaused,
  isMuted,
  resizeMode = 'contain',
  style,
  onLoad,
  onFirstFrame,
  onProgress,
  onBufferingChange,
  onEnd,
  onError,
}: MediaPlayerProps) {
  const videoRef = useRef<HTMLVideoElement>(null);
  const reportError = useEffectEvent((error: Error) => onError?.(error));

  useImperativeHandle(ref, () => ({
    seekTo(positionSec) {
      if (videoRef.current) {
        videoRef.current.currentTime = positionSec;
      }
    },
  }));

  useEffect(() => {
    if (format !== 'hls' || !videoRef.current) {
      return;
    }
    const attachment = attachHlsStream(videoRef.current, uri, error =>
      reportError(error),
    );
    return () => void attachment.then(detach => detach());
  }, [format, uri]);

  useEffect(() => {
    if (isPaused) {
      videoRef.current?.pause();
    } else {
      // A pause or a new source rejects the promise. Real failures arrive as `error` events.
      videoRef.current?.play().catch(() => undefined);
    }
  }, [isPaused, uri]);

  return (
    <View style={style} testID="media-player">
      <video
        ref={videoRef}
        className="media-player"
        style={{ objectFit: resizeMode }}
        src={format === 'hls' ? undefined : uri}
        autoPlay={!isPaused}
        muted={isMuted}
        preload="auto"
        playsInline
        onLoadedMetadata={({ currentTarget: { duration } }) =>
          onLoad?.({ durationSec: Number.isFinite(duration) ? duration : 0 })
        }
        onLoadedData={() => onFirstFrame?.()}
        onTimeUpdate={event => onProgress?.(event.currentTarget.currentTime)}
        onWaiting={() => onBufferingChange?.(true)}
        onCanPlay={() => onBufferingChange?.(false)}
        onEnded={() => onEnd?.()}
        onError={({ currentTarget: { error } }) =>
          onError?.(new Error(`Playback failed: ${error?.message ?? uri}`))
        }
      />
    </View>
  );
}
