import { StyleSheet, View } from 'react-native';

import { createThemedStyles } from '../../styles/theme';

const BAR_COUNT = 13;
const MIN_BAR_PERCENT = 14;

/** Reduces the peaks to `BAR_COUNT` heights in percent, with the loudest at 100. */
function getBarPercents(waveform: readonly number[]): number[] {
  const bucketSize = waveform.length / BAR_COUNT;
  const peaks = Array.from({ length: BAR_COUNT }, (_, index) =>
    Math.max(
      0,
      ...waveform.slice(
        Math.floor(index * bucketSize),
        Math.ceil((index + 1) * bucketSize),
      ),
    ),
  );
  const loudestPeak = Math.max(1, ...peaks);
  return peaks.map(peak =>
    Math.max(MIN_BAR_PERCENT, (peak / loudestPeak) * 100),
  );
}

/** Stands where other posts have a thumbnail. It fills its parent. */
export function VoiceArtwork({
  waveform,
}: {
  waveform: readonly number[] | null;
}) {
  const styles = useStyles();
  return (
    <View style={[StyleSheet.absoluteFill, styles.artwork]}>
      <View style={styles.bars}>
        {getBarPercents(waveform ?? []).map((percent, index) => (
          <View key={index} style={[styles.bar, { height: `${percent}%` }]} />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius }) => ({
  artwork: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.countBadge,
  },
  bars: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    width: '68%',
    height: '36%',
  },
  bar: {
    width: '4.4%',
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
}));
