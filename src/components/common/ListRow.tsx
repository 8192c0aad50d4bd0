import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '../../styles/tokens';
import { Icon } from './Icon';
import { getRowLabel, RowContent, type RowContentProps } from './RowContent';
import { Touchable } from './Touchable';

export interface ListRowProps extends RowContentProps {
  onPress?: () => void;
  /** Sits outside the pressable area, so it may hold buttons. Replaces the chevron. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Has no horizontal padding: the list or screen supplies the margin. */
export function ListRow({
  onPress,
  trailing,
  hasChevron = !trailing,
  isDisabled = false,
  style,
  ...content
}: ListRowProps) {
  return (
    <View style={[styles.row, style]}>
      {onPress ? (
        <Touchable
          aria-label={getRowLabel(content)}
          disabled={isDisabled}
          onPress={() => onPress()}
          style={[styles.row, styles.pressable, isDisabled && styles.disabled]}
        >
          <RowContent {...content} />
          {hasChevron && (
            <Icon name="chevron-forward" size={18} color="textMuted" />
          )}
        </Touchable>
      ) : (
        <RowContent {...content} />
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  pressable: { flex: 1 },
  disabled: { opacity: 0.55 },
});
