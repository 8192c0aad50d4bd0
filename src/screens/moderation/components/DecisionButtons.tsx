import { useTranslation } from 'react-i18next';

import { useDecideReports, type QueueItem } from '../../../api/moderationApi';
import { Button } from '../../../components/common/Button';
import { ButtonPair } from '../../../components/common/ButtonPair';
import { runConfirmedRequest } from '../../../components/common/runConfirmedRequest';
import { showErrorToast, showToast } from '../../../components/common/toast';
import type { DoubleTapGuard } from '../../../hooks/useDoubleTapGuard';
import { formatTarget } from '../targetText';

interface DecisionButtonsProps {
  item: QueueItem;
  /** Shared by every card of the list. */
  runSingleTap: DoubleTapGuard;
}

export function DecisionButtons({
  item: { targetType, targetId, owner },
  runSingleTap,
}: DecisionButtonsProps) {
  const { t } = useTranslation();
  const {
    mutateAsync: decideReports,
    isPending,
    variables,
  } = useDecideReports();
  const pendingDecision = isPending ? variables.decision : null;
  const removalKind = targetType === 'user' ? 'user' : 'content';
  const target = formatTarget(targetType, owner);
  const dismissLabel = t('moderation.queue.dismiss');
  const removeLabel = t('common.remove');

  async function dismissReports() {
    await decideReports({ targetType, targetId, decision: 'dismiss' });
    showToast(t('moderation.queue.dismissed'));
  }

  function confirmRemoval() {
    return runConfirmedRequest({
      title: t(`moderation.removal.title.${targetType}`, { target }),
      message: t(`moderation.removal.${removalKind}.message`),
      confirmLabel: t(`moderation.removal.${removalKind}.confirm`),
      isDestructive: true,
      sendRequest: () =>
        decideReports({ targetType, targetId, decision: 'remove' }),
      successMessage: t(`moderation.removal.${removalKind}.done`),
    });
  }

  return (
    <ButtonPair>
      <Button
        variant="soft"
        size="medium"
        label={dismissLabel}
        accessibilityLabel={t('moderation.actionLabel', {
          action: dismissLabel,
          target,
        })}
        isLoading={pendingDecision === 'dismiss'}
        isDisabled={pendingDecision === 'remove'}
        onPress={() =>
          runSingleTap(() => void dismissReports().catch(showErrorToast))
        }
      />
      <Button
        variant="dangerSoft"
        size="medium"
        label={removeLabel}
        accessibilityLabel={t('moderation.actionLabel', {
          action: removeLabel,
          target,
        })}
        isLoading={pendingDecision === 'remove'}
        isDisabled={pendingDecision === 'dismiss'}
        onPress={() => void confirmRemoval()}
      />
    </ButtonPair>
  );
}
