import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../../components/common/AppText';
import { Card } from '../../../../components/common/Card';
import { SectionHeader } from '../../../../components/common/SectionHeader';
import { spacing } from '../../../../styles/tokens';

const COLLAPSED_LINE_COUNT = 4;
/** About as much text as fits in the collapsed lines. */
const COLLAPSED_LENGTH = 180;

export function LayerRules({ rules }: { rules: string }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsible =
    rules.length > COLLAPSED_LENGTH ||
    rules.split('\n').length > COLLAPSED_LINE_COUNT;
  const toggleAction = {
    label: t(isExpanded ? 'layers.rules.collapse' : 'layers.rules.expand'),
    onPress: () => setIsExpanded(!isExpanded),
  };

  return (
    <Card style={styles.card}>
      <SectionHeader
        title={t('layers.rules.title')}
        action={isCollapsible ? toggleAction : undefined}
      />
      <AppText
        color={rules ? 'text' : 'textMuted'}
        numberOfLines={
          isCollapsible && !isExpanded ? COLLAPSED_LINE_COUNT : undefined
        }
      >
        {rules || t('layers.rules.none')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: spacing.sm } });
