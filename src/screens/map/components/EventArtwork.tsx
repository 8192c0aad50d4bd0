import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '../../../components/common/Icon';
import { createThemedStyles } from '../../../styles/theme';

/** Stands in for a thumbnail, which an event does not have. `style` must give it its size. */
export function EventArtwork({ style }: { style: StyleProp<ViewStyle> }) {
  const styles = useStyles();
  return (
    <View style={[styles.artwork, style]}>
      <View style={styles.disc}>
        <Icon name="calendar" size={22} color="onFill" />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius }) => ({
  artwork: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.eventSurface,
  },
  disc: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.event,
  },
}));
