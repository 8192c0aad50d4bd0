import { useMemo } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { usePlatform } from '../../platform/PlatformContext';
import { createThemedStyles } from '../../styles/theme';
import { formatDuration } from '../../utils/formatTime';
import { AppText } from '../common/AppText';
import { Spinner } from '../common/Spinner';
import { PlaybackError } from './PlaybackError';
import { PlayButton } from './PlayButton';
import { SeekArea } from './SeekArea';
import { usePlayback, type PlaybackOptions } from './usePlayback';
import { getBarPercents } from './waveform';

const BAR_COUNT = 44;

interface VoicePlayerProps extends PlaybackOptions {
  /** Peaks on any scale. */
  waveform: readonly number[] | null;
  style?: StyleProp<ViewStyle>;
}

/** Give it a `key` that changes with the recording. */
export function VoicePlayer({ waveform, style, ...options }: VoicePlayerProps) {
  const styles = useStyles();
  const { MediaPlayer } = usePlatform();
  const playback = usePlayback(options);
  const barPercents = useMemo(
    () => getBarPercents(waveform ?? [], BAR_COUNT),
    [waveform],
  );

  return (
    <View style={[styles.player, style]}>
      <MediaPlayer
        key={playback.playerKey}
        {...playback.playerProps}
        format="audio"
        style={styles.hiddenPlayer}
      />
      {playback.hasFailed ? (
        <PlaybackError
          isLocalFile={playback.isLocalFile}
          onRetry={playback.retryPlayback}
        />
      ) : (
        <>
          <SeekArea playback={playback}>
            {fraction => (
              <View style={styles.bars}>
                {barPercents.map((percent, index) => (
                  <View
                    key={index}
                    style={[
                      styles.bar,
                      index < fraction * BAR_COUNT && styles.playedBar,
                      { height: `${percent}%` },
                    ]}
                  />
                ))}
              </View>
            )}
          </SeekArea>
          <View style={styles.controls}>
            <AppText variant="label" color="onFill" style={styles.time}>
              {formatDuration(playback.positionSec)}
            </AppText>
            <PlayButton playback={playback} variant="filled" size={56} />
            <View style={[styles.time, styles.trailing]}>
              {playback.isStalled && <Spinner color="onFill" />}
              <AppText variant="label" color="onFillMuted">
                {formatDuration(Math.round(playback.durationSec))}
              </AppText>
            </View>
          </View>
        </>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  player: {
    minHeight: 190,
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
    overflow: 'hidden',
    backgroundColor: colors.countBadge,
  },
  hiddenPlayer: { position: 'absolute', width: 0, height: 0 },
  bars: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    height: 72,
  },
  bar: {
    width: '1.3%',
    borderRadius: radius.round,
    backgroundColor: colors.onFillMuted,
  },
  playedBar: { backgroundColor: colors.accent },
  controls: { flexDirection: 'row', alignItems: 'center' },
  time: { flex: 1 },
  trailing: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
}));
