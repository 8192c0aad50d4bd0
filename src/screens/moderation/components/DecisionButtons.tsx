import { useTranslation } from 'react-i18next';

import {
  useDecideReports,
  type ReportTarget,
} from '../../../api/moderationApi';
import { Button } from '../../../components/common/Button';
import { ButtonPair } from '../../../components/common/ButtonPair';
import { confirmAction } from '../../../components/common/confirmAction';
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

  async function confirmRemoval() {
    const isConfirmed = await confirmAction({
      title: t(`moderation.removal.title.${target.targetType}`),
      message: t(`moderation.removal.${removalKind}.message`),
      confirmLabel: t(`moderation.removal.${removalKind}.confirm`),
      isDestructive: true,
    });
    if (isConfirmed) {
      await decide({ ...target, decision: 'remove' });
      showToast(t(`moderation.removal.${removalKind}.done`));
    }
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
        onPress={() => void confirmRemoval().catch(showErrorToast)}
      />
    </ButtonPair>
  );
}
