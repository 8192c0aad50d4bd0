import { View } from 'react-native';

import type { ColorName } from '../../styles/colors';
import { createThemedStyles, useTheme } from '../../styles/theme';

export const LOCATION_DOT_SIZE = 46;

export function LocationDot({ color = 'userDot' }: { color?: ColorName }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.halo}>
      <View style={[styles.dot, { backgroundColor: colors[color] }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius }) => ({
  halo: {
    width: LOCATION_DOT_SIZE,
    height: LOCATION_DOT_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.userHalo,
  },
  dot: {
    width: 18,
    height: 18,
    borderWidth: 3,
    borderColor: colors.pinRim,
    borderRadius: radius.round,
  },
}));
