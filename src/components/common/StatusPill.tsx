import { View, type StyleProp, type ViewStyle } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createThemedStyles } from '../../styles/theme';
import { COMPACT_MAX_FONT_SCALE } from '../../styles/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

interface StatusPillProps {
  label: string;
  icon?: IconName;
  isLoading?: boolean;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A short status that floats over a map or list: loading, retry, offline. */
export function StatusPill({
  label,
  icon,
  isLoading = false,
  onPress,
  style,
}: StatusPillProps) {
  const styles = useStyles();
  // Announced instead of marked as a live region, which iOS lacks. Loading recurs too often to announce.
  useAnnouncement(isLoading ? null : label);
  const children = (
    <>
      {isLoading ? (
        <Spinner color="onInverse" />
      ) : (
        icon && <Icon name={icon} size={16} color="onInverse" />
      )}
      <AppText
        variant="chip"
        color="onInverse"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </>
  );

  return onPress ? (
    <Touchable
      aria-label={label}
      hitSlop={5}
      onPress={() => onPress()}
      style={[styles.pill, style]}
    >
      {children}
    </Touchable>
  ) : (
    <View
      accessible
      role="status"
      aria-label={label}
      style={[styles.pill, style]}
    >
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius, shadow, spacing }) => ({
  pill: {
    ...shadow,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: 6,
    maxWidth: '92%',
    minHeight: 34,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
    backgroundColor: colors.inverse,
  },
  label: { flexShrink: 1 },
}));
