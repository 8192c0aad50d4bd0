import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../../components/common/AppText';
import { Badge } from '../../../components/common/Badge';
import { Touchable } from '../../../components/common/Touchable';
import { LIMITS } from '../../../config/limits';
import { createThemedStyles } from '../../../styles/theme';
import { formatDuration } from '../../../utils/formatTime';
import { METER_LEVEL_COUNT, type VoiceRecorder } from '../VoiceRecorder';

export function RecordingMeter({ recorder }: { recorder: VoiceRecorder }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { elapsedSec, recentLevels } = useStore(recorder.state);
  const levels = Array.from(
    { length: METER_LEVEL_COUNT },
    (_, index) => recentLevels.at(index - METER_LEVEL_COUNT) ?? 0,
  );

  return (
    <View style={styles.panel}>
      <View style={styles.header}>
        <Badge tone="live" icon="mic" label={t('create.capture.recording')} />
        <AppText
          role="timer"
          variant="label"
          color="onFill"
          style={styles.time}
        >
          {t('create.capture.elapsed', {
            elapsed: formatDuration(elapsedSec),
            limit: formatDuration(LIMITS.maxVoiceDurationSec),
          })}
        </AppText>
      </View>
      <View aria-hidden style={styles.bars}>
        {levels.map((level, index) => (
          <View key={index} style={[styles.bar, { height: `${level}%` }]} />
        ))}
      </View>
      <Touchable
        aria-label={t('create.capture.stop')}
        onPress={() => void recorder.stopRecording()}
        style={styles.stopButton}
      >
        <View style={styles.stopSquare} />
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  panel: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.md,
    padding: spacing.lg,
    backgroundColor: colors.countBadge,
  },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  time: { fontVariant: ['tabular-nums'] },
  bars: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    height: 72,
    marginHorizontal: spacing.sm,
  },
  bar: {
    width: 4,
    minHeight: 4,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
  stopButton: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: 62,
    height: 62,
    borderRadius: radius.round,
    borderWidth: 3,
    borderColor: colors.onFill,
  },
  stopSquare: {
    width: 24,
    height: 24,
    borderRadius: 6,
    backgroundColor: colors.live,
  },
}));
