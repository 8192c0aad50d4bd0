import { View } from 'react-native';

import { createThemedStyles } from '../../styles/theme';
import { COMPACT_MAX_FONT_SCALE } from '../../styles/tokens';
import { formatCount } from '../../utils/formatCount';
import { AppText } from './AppText';

/** The number of items that wait for the user. */
export function CountBadge({ count }: { count: number }) {
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      <AppText
        variant="micro"
        color="onAction"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {formatCount(count)}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius }) => ({
  badge: {
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 5,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.action,
  },
}));
