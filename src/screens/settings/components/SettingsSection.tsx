import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/common/Card';
import { SectionHeader } from '../../../components/common/SectionHeader';
import { spacing } from '../../../styles/tokens';

interface SettingsSectionProps {
  title?: string;
  children: ReactNode;
}

export function SettingsSection({ title, children }: SettingsSectionProps) {
  return (
    <View>
      {title !== undefined && <SectionHeader title={title} />}
      <Card variant="outline" style={styles.card}>
        {children}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingHorizontal: spacing.md, paddingVertical: 6 },
});
