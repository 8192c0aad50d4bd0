import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles } from '../../styles/theme';
import { COMPACT_MAX_FONT_SCALE } from '../../styles/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
  /** Sizes the control like a chip, for use over the map. */
  isFloating?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  isFloating = false,
  style,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, isFloating && styles.floatingTrack, style]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? 'onInverse' : 'text';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            // Neither platform reads the name of a group that is not itself focusable.
            accessibilityHint={label}
            hitSlop={{ top: 6, bottom: 6 }}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              isFloating ? styles.floatingSegment : styles.fullWidthSegment,
              isSelected && styles.selectedSegment,
            ]}
          >
            {option.icon && <Icon name={option.icon} size={15} color={color} />}
            <AppText
              variant="chip"
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              style={styles.label}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(
  ({ colors, radius, shadow, sizes, spacing }) => ({
    track: {
      flexDirection: 'row',
      padding: 3,
      borderRadius: radius.round,
      backgroundColor: colors.surface,
    },
    floatingTrack: { ...shadow, backgroundColor: colors.background },
    segment: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 5,
      borderRadius: radius.round,
    },
    fullWidthSegment: {
      flex: 1,
      minHeight: sizes.chip,
      paddingHorizontal: spacing.xs,
    },
    floatingSegment: { minHeight: 32, paddingHorizontal: spacing.md },
    selectedSegment: { backgroundColor: colors.inverse },
    label: { flexShrink: 1 },
  }),
);
