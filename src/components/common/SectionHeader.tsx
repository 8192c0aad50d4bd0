import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { sizes, spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';

interface SectionHeaderProps {
  title: string;
  /** Muted text at the trailing edge, such as a count. */
  detail?: string;
  action?: ButtonAction;
  style?: StyleProp<ViewStyle>;
}

export function SectionHeader({
  title,
  detail,
  action,
  style,
}: SectionHeaderProps) {
  return (
    <View style={[styles.header, style]}>
      <AppText role="heading" variant="heading" style={styles.title}>
        {title}
      </AppText>
      {Boolean(detail) && <AppText variant="metadata">{detail}</AppText>}
      {action && (
        <Button
          {...action}
          variant="plain"
          size="small"
          style={styles.action}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.chip,
  },
  title: { flex: 1 },
  action: { paddingHorizontal: spacing.xs },
});
