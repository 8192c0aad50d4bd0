import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { EventDetails } from '../../../../api/eventsApi';
import { Button } from '../../../../components/common/Button';
import { ErrorBanner } from '../../../../components/common/ErrorBanner';
import { FormScrollView } from '../../../../components/common/FormScrollView';
import { ListRow } from '../../../../components/common/ListRow';
import { spacing } from '../../../../styles/tokens';
import { useOrganizerActions } from '../../hooks/useOrganizerActions';
import type { RulesDraft } from '../../hooks/useRulesDraft';
import { RulesField } from '../form/RulesField';
import { SlowModeField } from './SlowModeField';

interface ModerationSettingsProps {
  event: EventDetails;
  rulesDraft: RulesDraft;
}

export function ModerationSettings({
  event,
  rulesDraft,
}: ModerationSettingsProps) {
  const { t } = useTranslation();
  const organizerActions = useOrganizerActions(event);
  return (
    <FormScrollView contentContainerStyle={styles.content}>
      <SlowModeField event={event} />
      <View style={styles.rules}>
        <RulesField value={rulesDraft.rules} onChange={rulesDraft.setRules} />
        <ErrorBanner error={rulesDraft.saveError} />
        <Button
          label={t('events.moderation.saveRules')}
          isDisabled={!rulesDraft.canSave}
          isLoading={rulesDraft.isSaving}
          onPress={rulesDraft.saveRules}
        />
      </View>
      <View>
        {organizerActions.map(({ label, ...action }) => (
          <ListRow key={label} title={label} hasChevron={false} {...action} />
        ))}
      </View>
    </FormScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, padding: spacing.screen, paddingTop: spacing.xs },
  rules: { gap: spacing.md },
});
