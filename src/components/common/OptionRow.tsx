import { StyleSheet } from 'react-native';

import { spacing } from '../../styles/tokens';
import { Icon } from './Icon';
import { getRowLabel, RowContent, type RowContentProps } from './RowContent';
import { Touchable } from './Touchable';

const indicatorIcons = {
  radio: { selected: 'checkmark-circle', unselected: 'ellipse-outline' },
  checkbox: { selected: 'checkbox', unselected: 'square-outline' },
} as const;

interface OptionRowProps extends RowContentProps {
  isSelected: boolean;
  onPress: () => void;
  role?: keyof typeof indicatorIcons;
  isDisabled?: boolean;
}

export function OptionRow({
  isSelected,
  onPress,
  role = 'radio',
  isDisabled = false,
  ...content
}: OptionRowProps) {
  return (
    <Touchable
      role={role}
      aria-label={getRowLabel(content)}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.row, isDisabled && styles.disabled]}
    >
      <RowContent {...content} />
      <Icon
        name={indicatorIcons[role][isSelected ? 'selected' : 'unselected']}
        size={24}
        color={isSelected ? 'action' : 'textMuted'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  disabled: { opacity: 0.55 },
});
