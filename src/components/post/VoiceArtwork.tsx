import { StyleSheet, View } from 'react-native';

import { createThemedStyles } from '../../styles/theme';
import { getBarPercents } from '../media/waveform';

const BAR_COUNT = 13;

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
        {getBarPercents(waveform ?? [], BAR_COUNT).map((percent, index) => (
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
