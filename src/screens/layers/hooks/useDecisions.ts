import { useTranslation } from 'react-i18next';

import {
  useDecideSubmissions,
  type Decision,
  type QueueName,
} from '../../../api/layerQueueApi';
import { showErrorToast, showToast } from '../../../components/common/toast';

/**
 * Returns a function that sends a decision and shows its result, including what another moderator
 * decided first. It resolves to false when the request failed.
 */
export function useDecisions(layerId: string, queueName: QueueName) {
  const { t } = useTranslation();
  const { mutateAsync } = useDecideSubmissions(layerId, queueName);

  return async function sendDecision(decision: Decision): Promise<boolean> {
    try {
      const { decidedPostIds, skippedPostIds } = await mutateAsync(decision);
      const decidedCount = decidedPostIds.length;
      const skippedCount = skippedPostIds.length;
      const sentences = [
        decidedCount > 0 &&
          t(`layers.decision.${decision.state}`, { count: decidedCount }),
        skippedCount > 0 &&
          t('layers.decision.skipped', { count: skippedCount }),
      ];
      showToast(sentences.filter(Boolean).join(' '), {
        tone: skippedCount > 0 ? 'info' : 'success',
      });
      return true;
    } catch (error) {
      showErrorToast(error);
      return false;
    }
  };
}
