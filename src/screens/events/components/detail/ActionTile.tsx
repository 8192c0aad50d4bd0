import { AppText } from '../../../../components/common/AppText';
import type { ButtonAction } from '../../../../components/common/Button';
import { Icon } from '../../../../components/common/Icon';
import { Touchable } from '../../../../components/common/Touchable';
import { createThemedStyles } from '../../../../styles/theme';
import { COMPACT_MAX_FONT_SCALE } from '../../../../styles/tokens';

interface ActionTileProps extends Required<ButtonAction> {
  isDisabled?: boolean;
}

export function ActionTile({
  icon,
  label,
  isDisabled = false,
  onPress,
}: ActionTileProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.tile, isDisabled && styles.disabled]}
    >
      <Icon name={icon} size={21} />
      <AppText
        variant="tag"
        align="center"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  tile: {
    flexGrow: 1,
    minWidth: 62,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: 11,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
    flexBasis: 0,
  },
  disabled: { opacity: 0.45 },
}));
