import type { StyleProp, ViewStyle } from 'react-native';

import type { ColorName } from '../../styles/colors';
import { createThemedStyles, useTheme } from '../../styles/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

const variants = {
  filled: { fill: 'action', content: 'onAction' },
  soft: { fill: 'surface', content: 'text' },
  outline: { fill: null, content: 'text' },
  plain: { fill: null, content: 'actionText' },
  danger: { fill: 'danger', content: 'onFill' },
  dangerSoft: { fill: 'dangerSurface', content: 'dangerText' },
  translucent: { fill: 'scrim', content: 'onFill' },
} as const satisfies Record<
  string,
  { fill: ColorName | null; content: ColorName }
>;

/** A labelled action that a component draws as a button. */
export interface ButtonAction {
  label: string;
  icon?: IconName;
  onPress: () => void;
}

interface ButtonProps extends ButtonAction {
  variant?: keyof typeof variants;
  size?: 'large' | 'medium' | 'small';
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers, when several buttons share one label. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  icon,
  onPress,
  variant = 'filled',
  size = 'large',
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { fill, content } = variants[variant];
  const contentColor = isDisabled ? 'textMuted' : content;

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      hitSlop={size === 'small' ? 4 : undefined}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[size],
        fill && { backgroundColor: colors[isDisabled ? 'surface' : fill] },
        variant === 'outline' && styles.outline,
        style,
      ]}
    >
      {isLoading ? (
        <Spinner color={contentColor} />
      ) : (
        icon && <Icon name={icon} size={18} color={contentColor} />
      )}
      <AppText
        variant={size === 'large' ? 'button' : 'label'}
        color={contentColor}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radius, sizes, spacing }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  large: { minHeight: sizes.button },
  medium: { minHeight: sizes.touchTarget },
  small: { minHeight: sizes.chip, paddingHorizontal: 14 },
  outline: { borderWidth: 1, borderColor: colors.borderStrong },
  label: { flexShrink: 1 },
}));
