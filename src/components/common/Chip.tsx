import { createThemedStyles } from '../../styles/theme';
import { COMPACT_MAX_FONT_SCALE, sizes } from '../../styles/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  icon?: IconName;
  isSelected: boolean;
  onPress: () => void;
  /** `checkbox` for chips that combine, `radio` for one choice of several, `button` for one that opens a sheet. */
  role?: 'checkbox' | 'radio' | 'button';
  isFloating?: boolean;
}

export function Chip({
  label,
  icon,
  isSelected,
  onPress,
  role = 'checkbox',
  isFloating = false,
}: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'onInverse' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={label}
      {...(role === 'button'
        ? { 'aria-selected': isSelected }
        : { 'aria-checked': isSelected })}
      hitSlop={(sizes.touchTarget - sizes.chip) / 2}
      onPress={() => onPress()}
      style={[
        styles.chip,
        isFloating && styles.floating,
        isSelected && styles.selected,
      ]}
    >
      {icon && <Icon name={icon} size={15} color={color} />}
      <AppText
        variant="chip"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={isFloating ? COMPACT_MAX_FONT_SCALE : undefined}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radius, shadow }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: sizes.chip,
    paddingHorizontal: 13,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  floating: shadow,
  selected: { borderColor: colors.inverse, backgroundColor: colors.inverse },
}));
