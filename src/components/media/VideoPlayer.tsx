import { useState, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { usePlatform } from '../../platform/PlatformContext';
import { createThemedStyles } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import { RemoteImage } from '../common/RemoteImage';
import { Spinner } from '../common/Spinner';
import { PlaybackError } from './PlaybackError';
import { usePlayback, type PlaybackOptions } from './usePlayback';
import { VideoControls } from './VideoControls';

interface VideoPlayerProps extends PlaybackOptions {
  posterUrl?: string | null;
  thumbhash?: string | null;
  resizeMode?: 'contain' | 'cover';
  /** The distance from the bottom edge to the controls. */
  controlsInset?: number;
  /** Must give the player its size. */
  style?: StyleProp<ViewStyle>;
  /** Drawn over the picture, under the controls. */
  children?: ReactNode;
}

/** Give it a `key` that changes with the video. */
export function VideoPlayer({
  posterUrl,
  thumbhash,
  resizeMode = 'contain',
  controlsInset = spacing.md,
  style,
  children,
  ...options
}: VideoPlayerProps) {
  const styles = useStyles();
  const { MediaPlayer } = usePlatform();
  const playback = usePlayback(options);
  const [isMuted, setIsMuted] = useState(false);
  const [hasFirstFrame, setHasFirstFrame] = useState(false);

  return (
    <View style={[styles.player, style]}>
      <MediaPlayer
        key={playback.playerKey}
        {...playback.playerProps}
        format="video"
        isMuted={isMuted}
        resizeMode={resizeMode}
        onFirstFrame={() => setHasFirstFrame(true)}
        style={StyleSheet.absoluteFill}
      />
      {!hasFirstFrame && Boolean(posterUrl) && (
        <RemoteImage
          uri={posterUrl ?? null}
          thumbhash={thumbhash}
          resizeMode={resizeMode}
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
      {playback.hasFailed ? (
        <PlaybackError
          isLocalFile={playback.isLocalFile}
          onRetry={playback.retryPlayback}
        />
      ) : (
        <>
          {/* A shortcut for touch. Screen readers use the play button. */}
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={playback.togglePlaying}
            style={[StyleSheet.absoluteFill, styles.surface]}
          >
            {playback.isStalled && (
              <View style={styles.spinner}>
                <Spinner color="onFill" />
              </View>
            )}
          </Pressable>
          <VideoControls
            playback={playback}
            isMuted={isMuted}
            onToggleMuted={() => setIsMuted(!isMuted)}
            style={[styles.controls, { bottom: controlsInset }]}
          />
        </>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius }) => ({
  player: { overflow: 'hidden', backgroundColor: colors.mediaBackground },
  surface: { alignItems: 'center', justifyContent: 'center' },
  spinner: {
    padding: spacing.lg,
    borderRadius: radius.round,
    backgroundColor: colors.scrim,
  },
  controls: { position: 'absolute', left: spacing.md, right: spacing.md },
}));
