import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { ColorSchemeContext, createThemedStyles } from '../../styles/theme';
import { COMPACT_MAX_FONT_SCALE } from '../../styles/tokens';
import { formatDuration } from '../../utils/formatTime';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { PlayButton } from './PlayButton';
import { SeekArea } from './SeekArea';
import type { Playback } from './usePlayback';

const THUMB_SIZE = 12;

interface VideoControlsProps {
  playback: Playback;
  isMuted: boolean;
  onToggleMuted: () => void;
  style?: StyleProp<ViewStyle>;
}

export function VideoControls({
  playback,
  isMuted,
  onToggleMuted,
  style,
}: VideoControlsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const position = formatDuration(playback.positionSec);
  const duration = formatDuration(Math.round(playback.durationSec));
  return (
    <ColorSchemeContext value="dark">
      <View style={[styles.bar, style]}>
        <PlayButton playback={playback} variant="plain" />
        <View style={styles.scrubber}>
          <SeekArea playback={playback}>
            {fraction => (
              <View style={styles.track}>
                <View
                  style={[styles.played, { width: `${fraction * 100}%` }]}
                />
                <View style={styles.thumb} />
              </View>
            )}
          </SeekArea>
        </View>
        <AppText
          aria-hidden
          variant="tag"
          color="onFill"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          style={styles.time}
        >
          {t('posts.player.time', { position, duration })}
        </AppText>
        <IconButton
          icon={isMuted ? 'volume-mute' : 'volume-high'}
          label={t(isMuted ? 'posts.player.unmute' : 'posts.player.mute')}
          onPress={onToggleMuted}
        />
      </View>
    </ColorSchemeContext>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.round,
    backgroundColor: colors.scrim,
  },
  scrubber: { flex: 1, marginLeft: spacing.xs, marginRight: spacing.md },
  track: {
    flexDirection: 'row',
    alignItems: 'center',
    height: 3,
    borderRadius: radius.round,
    backgroundColor: colors.onFillMuted,
  },
  played: {
    height: '100%',
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: radius.round,
    backgroundColor: colors.onFill,
  },
  time: { fontVariant: ['tabular-nums'] },
}));
