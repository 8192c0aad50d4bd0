import { AppText } from '../../../../components/common/AppText';
import type { ButtonAction } from '../../../../components/common/Button';
import { Icon } from '../../../../components/common/Icon';
import { Touchable } from '../../../../components/common/Touchable';
import { createThemedStyles } from '../../../../styles/theme';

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
      <AppText variant="tag" align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: 11,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  // Makes the tiles equal, four to the narrowest row, until large text widens and wraps them.
  label: { minWidth: 65 },
  disabled: { opacity: 0.45 },
}));
