import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { ButtonAction } from '../../../components/common/Button';
import { confirmAction } from '../../../components/common/confirmAction';
import { showToast } from '../../../components/common/toast';
import {
  findDraftProblem,
  findRefusingDestination,
  isMediaRefused,
} from '../../../drafts/draft';
import type { Draft } from '../../../drafts/draftSchema';
import { useDraftServices, useTransferPhase } from '../../../drafts/useDrafts';
import { useDraftVerification } from '../../../drafts/useDraftVerification';
import { enqueueDraft } from '../../../drafts/verifyDraft';

export function useDraftActions(draft: Draft) {
  const { id, status, mayBePosted } = draft;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { store, queue } = useDraftServices();
  const phase = useTransferPhase(id);
  const { verifyLocation, isVerifying, failure } = useDraftVerification(id);

  async function reverifyDraft() {
    const fix = await verifyLocation();
    if (fix) {
      await enqueueDraft(store, id, fix);
    }
  }

  /** Keeps the draft's fix. The queue asks for a new one if it has expired. */
  function requeueDraft() {
    void store.updateDraft(id, { status: 'queued', refusalCode: null });
  }

  function editDraft() {
    if (status === 'queued') {
      void store.updateDraft(id, { status: 'editing' });
      showToast(t('create.drafts.uploadStopped'), { tone: 'info' });
    }
    navigation.navigate('Create', { draftId: id });
  }

  async function discardDraft() {
    const isConfirmed = await confirmAction({
      title: t('create.drafts.discardTitle'),
      message: t(
        `create.drafts.${mayBePosted ? 'discardSentMessage' : 'discardMessage'}`,
      ),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    // The upload can finish while the dialog is open.
    if (isConfirmed && store.getDraft(id).status !== 'posted') {
      showToast(t('create.drafts.discarded'));
      await store.discardDraft(id);
    }
  }

  function getMainAction(): ButtonAction | null {
    const label = t('create.drafts.retry');
    const destination = findRefusingDestination(draft.refusalCode);
    if (status === 'queued') {
      return phase === 'retrying'
        ? { label, onPress: () => queue.retryNow() }
        : null;
    }
    if (
      status === 'editing' ||
      isMediaRefused(draft) ||
      findDraftProblem(draft)
    ) {
      return null;
    }
    if (status === 'expired') {
      return {
        label: t('create.drafts.reverify'),
        onPress: () => void reverifyDraft(),
      };
    }
    if (!destination) {
      return { label, onPress: requeueDraft };
    }
    return {
      label: t(`create.destination.postWithout.${destination}`),
      onPress: () => {
        void store.setDestination(id, destination, null);
        requeueDraft();
      },
    };
  }

  return {
    mainAction: getMainAction(),
    // A repeated request returns the first one's post, so an edit would be lost.
    editDraft: mayBePosted || isVerifying ? null : editDraft,
    discardDraft,
    isVerifying,
    failure,
  };
}
