import { useTranslation } from 'react-i18next';

import {
  useDecideReports,
  type ReportTarget,
} from '../../../api/moderationApi';
import { Button } from '../../../components/common/Button';
import { ButtonPair } from '../../../components/common/ButtonPair';
import { runConfirmedRequest } from '../../../components/common/runConfirmedRequest';
import { showErrorToast, showToast } from '../../../components/common/toast';

export function DecisionButtons(target: ReportTarget) {
  const { t } = useTranslation();
  const { mutateAsync: decide, isPending, variables } = useDecideReports();
  const pendingDecision = isPending ? variables.decision : null;
  const removalKind = target.targetType === 'user' ? 'user' : 'content';

  async function dismissReports() {
    await decide({ ...target, decision: 'dismiss' });
    showToast(t('moderation.queue.dismissed'));
  }

  function confirmRemoval() {
    return runConfirmedRequest({
      title: t(`moderation.removal.title.${target.targetType}`),
      message: t(`moderation.removal.${removalKind}.message`),
      confirmLabel: t(`moderation.removal.${removalKind}.confirm`),
      isDestructive: true,
      sendRequest: () => decide({ ...target, decision: 'remove' }),
      successMessage: t(`moderation.removal.${removalKind}.done`),
    });
  }

  return (
    <ButtonPair>
      <Button
        variant="soft"
        size="medium"
        label={t('moderation.queue.dismiss')}
        isLoading={pendingDecision === 'dismiss'}
        isDisabled={pendingDecision === 'remove'}
        onPress={() => void dismissReports().catch(showErrorToast)}
      />
      <Button
        variant="dangerSoft"
        size="medium"
        label={t('common.remove')}
        isLoading={pendingDecision === 'remove'}
        isDisabled={pendingDecision === 'dismiss'}
        onPress={() => void confirmRemoval()}
      />
    </ButtonPair>
  );
}
