import { View, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '../../styles/colors';
import { createThemedStyles } from '../../styles/theme';
import { sizes } from '../../styles/tokens';
import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const iconColors = {
  plain: 'text',
  soft: 'text',
  filled: 'onAction',
  floating: 'text',
  translucent: 'onFill',
} as const satisfies Record<string, ColorName>;

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  /** `floating` sits on the map; `translucent` sits on a photo or video. */
  variant?: keyof typeof iconColors;
  size?: number;
  color?: ColorName;
  /** Shown when above 0. Include it in `label` too. */
  badgeCount?: number;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  size = sizes.touchTarget,
  color = iconColors[variant],
  badgeCount = 0,
  isDisabled = false,
  style,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      hitSlop={Math.max(0, (sizes.touchTarget - size) / 2)}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[variant],
        { width: size, height: size },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      <Icon name={icon} size={Math.round(size / 2)} color={color} />
      {badgeCount > 0 && (
        <View aria-hidden style={styles.badge}>
          <CountBadge count={badgeCount} />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radius, shadow }) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  plain: {},
  soft: { backgroundColor: colors.surface },
  filled: { backgroundColor: colors.action },
  floating: { ...shadow, backgroundColor: colors.background },
  translucent: { backgroundColor: colors.scrim },
  disabled: { opacity: 0.4 },
  badge: { position: 'absolute', top: -2, right: -2 },
}));
