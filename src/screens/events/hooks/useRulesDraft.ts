import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  updateEvent,
  useEventMutation,
  type EventDetails,
} from '../../../api/eventsApi';
import { showToast } from '../../../components/common/toast';
import { LIMITS } from '../../../config/limits';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { countGraphemes } from '../../../utils/text';

/** Edits an event's rules. Leaving the screen with an unsaved edit asks first. */
export function useRulesDraft(event: EventDetails) {
  const { t } = useTranslation();
  const [rules, setRules] = useState(event.rules);
  const saving = useEventMutation(() => updateEvent(event.id, { rules }));
  const hasChanges = rules.trim() !== event.rules;
  useDiscardGuard(hasChanges);

  return {
    rules,
    setRules,
    canSave: hasChanges && countGraphemes(rules) <= LIMITS.maxRulesLength,
    isSaving: saving.isPending,
    saveError: saving.error,
    saveRules: () =>
      saving.mutate(undefined, {
        onSuccess: () => showToast(t('events.moderation.rulesSaved')),
      }),
  };
}

export type RulesDraft = ReturnType<typeof useRulesDraft>;
