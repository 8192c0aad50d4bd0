import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { spacing } from '../../styles/tokens';
import { Icon } from './Icon';
import { getRowLabel, RowContent, type RowContentProps } from './RowContent';
import { Touchable } from './Touchable';

export interface ListRowProps extends RowContentProps {
  onPress?: () => void;
  /** Sits outside the pressable area, so it may hold buttons. Replaces the chevron. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  /** The row opens a web page: it has the link role, and an arrow replaces the chevron. */
  isExternalLink?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Has no horizontal padding: the list or screen supplies the margin. */
export function ListRow({
  onPress,
  trailing,
  hasChevron = !trailing,
  isExternalLink = false,
  isDisabled = false,
  style,
  ...content
}: ListRowProps) {
  const canWrap = useIsLargeText() && Boolean(trailing);
  const mainStyle = [styles.row, styles.main, canWrap && styles.wideMain];
  return (
    <View style={[styles.row, canWrap && styles.wrappingRow, style]}>
      {onPress ? (
        <Touchable
          role={isExternalLink ? 'link' : 'button'}
          aria-label={getRowLabel(content)}
          disabled={isDisabled}
          onPress={() => onPress()}
          style={[mainStyle, isDisabled && styles.disabled]}
        >
          <RowContent {...content} />
          {hasChevron && (
            <Icon
              name={isExternalLink ? 'open-outline' : 'chevron-forward'}
              size={18}
              color="textMuted"
            />
          )}
        </Touchable>
      ) : (
        <View style={mainStyle}>
          <RowContent {...content} />
        </View>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  main: { flex: 1 },
  // With large text, a labelled button moves beneath the text and an icon button stays beside it.
  wrappingRow: {
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    rowGap: 0,
    paddingBottom: spacing.sm,
  },
  wideMain: { minWidth: '72%' },
  disabled: { opacity: 0.55 },
});
