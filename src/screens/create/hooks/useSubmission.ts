import { StackActions, useNavigation } from '@react-navigation/native';
import { onlineManager } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { v4 as createUuid } from 'uuid';

import { useStartStream } from '../../../api/liveApi';
import { showErrorToast } from '../../../components/common/toast';
import { buildPostFields, type DestinationType } from '../../../drafts/draft';
import { useDraftServices } from '../../../drafts/useDrafts';
import { useDraftVerification } from '../../../drafts/useDraftVerification';
import { enqueueDraft } from '../../../drafts/verifyDraft';
import { showSavedToast } from '../showSavedToast';

export type Submission = ReturnType<typeof useSubmission>;

/** The main button's work: verifies the location, then queues the draft or starts its stream. */
export function useSubmission(
  draftId: string,
  requestPermissions: () => Promise<boolean>,
) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { store } = useDraftServices();
  const verification = useDraftVerification(draftId);
  const startStream = useStartStream();

  async function queuePost(): Promise<void> {
    const fix = await verification.verifyLocation();
    if (!fix) {
      return;
    }
    await enqueueDraft(store, draftId, fix);
    if (!onlineManager.isOnline() && navigation.isFocused()) {
      showSavedToast(store, t('create.submit.queuedOffline'));
      navigation.goBack();
    }
  }

  function openBroadcaster(postId: string): void {
    if (navigation.isFocused()) {
      void store.updateDraft(draftId, { status: 'posted' });
      navigation.dispatch(StackActions.replace('LiveBroadcast', { postId }));
    }
  }

  async function goLive(): Promise<void> {
    const fix =
      (await requestPermissions()) && (await verification.verifyLocation());
    // A link can cover Create during verification, and the broadcaster would replace the link's screen.
    if (!fix || !navigation.isFocused()) {
      return;
    }
    // A repeat would keep the first attempt's visibility. An abandoned stream fails by itself and leaves no post.
    const postId = createUuid();
    startStream.mutate(
      { ...buildPostFields(store.getDraft(draftId), fix), id: postId },
      { onSuccess: () => openBroadcaster(postId) },
    );
  }

  function submitDraft(): void {
    Keyboard.dismiss();
    startStream.reset();
    const isLive = store.getDraft(draftId).kind === 'live';
    (isLive ? goLive() : queuePost()).catch(showErrorToast);
  }

  function submitWithout(type: DestinationType): void {
    void store.setDestination(draftId, type, null);
    submitDraft();
  }

  /** A stream that the server has already started gets no video, and so leaves no post. */
  function cancelSubmission(): void {
    verification.cancelVerification();
    startStream.reset();
  }

  function clearErrors(): void {
    verification.clearFailure();
    startStream.reset();
  }

  return {
    failure: verification.failure,
    isVerifying: verification.isVerifying,
    cancelSubmission,
    isStartingStream: startStream.isPending,
    streamError: startStream.error,
    clearErrors,
    submitDraft,
    submitWithout,
  };
}
