import { useWindowDimensions } from 'react-native';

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
  const { fontScale } = useWindowDimensions();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.tile,
        fontScale > 1 && styles.wideTile,
        isDisabled && styles.disabled,
      ]}
    >
      <Icon name={icon} size={21} />
      <AppText variant="tag" align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  tile: {
    flexGrow: 1,
    flexBasis: 0,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: 11,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  // Two to a row: four enlarged labels do not fit a narrow phone.
  wideTile: { flexBasis: '40%' },
  disabled: { opacity: 0.45 },
}));
