import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../../components/common/AppText';
import { Card } from '../../../../components/common/Card';
import { EmptyState } from '../../../../components/common/EmptyState';
import { spacing } from '../../../../styles/tokens';

export function EventRules({ rules }: { rules: string }) {
  const { t } = useTranslation();
  if (rules === '') {
    return (
      <Card>
        <EmptyState
          isCompact
          icon="heart-outline"
          tone="event"
          title={t('events.detail.noRulesTitle')}
          message={t('events.detail.noRulesMessage')}
        />
      </Card>
    );
  }
  return (
    <Card style={styles.card}>
      {rules.split(/\s*\n\s*/).map((rule, index) => (
        <AppText key={index} selectable>
          {rule}
        </AppText>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
