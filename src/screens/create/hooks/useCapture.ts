import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PostKind } from '../../../api/types';
import { confirmAction } from '../../../components/common/confirmAction';
import { showToast } from '../../../components/common/toast';
import { LIMITS } from '../../../config/limits';
import type { Capture } from '../../../drafts/DraftStore';
import { useDraftServices, useDraftValue } from '../../../drafts/useDrafts';
import { attachCapture } from '../../../drafts/verifyDraft';
import { usePlatform } from '../../../platform/PlatformContext';
import { logError } from '../../../utils/logError';
import { useCapturePermissions } from './useCapturePermissions';
import { useVoiceRecorder } from './useVoiceRecorder';

export type CaptureControls = ReturnType<typeof useCapture>;

/** Captures the draft's media. Existing media is replaced only by a finished capture. */
export function useCapture(draftId: string) {
  const { t } = useTranslation();
  const platform = usePlatform();
  const { store } = useDraftServices();
  const kind = useDraftValue(draftId, draft => draft.kind);
  const permissions = useCapturePermissions(kind);
  const { recorder, isRecording } = useVoiceRecorder(saveCapture);
  const [isCapturing, setIsCapturing] = useState(false);

  async function saveCapture(capture: Capture): Promise<void> {
    try {
      await attachCapture(store, platform, draftId, capture);
    } catch (error) {
      logError(error);
      showToast(t('create.capture.saveFailed'), { tone: 'error' });
    }
  }

  async function recordVoice(): Promise<void> {
    const mayRecord =
      !store.getDraft(draftId).media ||
      (await confirmAction({
        title: t('create.replaceMedia.recordTitle'),
        message: t('create.replaceMedia.recordMessage'),
        confirmLabel: t('create.capture.recordAgain'),
        cancelLabel: t('create.replaceMedia.keep'),
      }));
    if (mayRecord) {
      recorder.startRecording();
    }
  }

  async function openCamera(): Promise<void> {
    const capture = await (kind === 'video'
      ? platform.mediaPicker.captureVideo({
          maxDurationSec: LIMITS.maxVideoDurationSec,
        })
      : platform.mediaPicker.capturePhoto());
    if (capture) {
      await saveCapture(capture);
    }
  }

  async function captureMedia(): Promise<void> {
    setIsCapturing(true);
    try {
      if (await permissions.requestPermissions()) {
        await (kind === 'voice' ? recordVoice() : openCamera());
      }
    } catch (error) {
      logError(error);
      showToast(t('create.capture.cameraFailed'), { tone: 'error' });
    }
    setIsCapturing(false);
  }

  async function changeKind(nextKind: PostKind): Promise<void> {
    if (nextKind === kind) {
      return;
    }
    await recorder.stopRecording();
    const mayChange =
      kind === 'live' ||
      !store.getDraft(draftId).media ||
      (await confirmAction({
        title: t('create.replaceMedia.switchTitle', {
          kind: t(`create.kind.${nextKind}`),
        }),
        message: t(`create.replaceMedia.${kind}`),
        confirmLabel: t('create.replaceMedia.switchConfirm'),
        cancelLabel: t('create.replaceMedia.keep'),
        isDestructive: true,
      }));
    if (mayChange) {
      await store.changeKind(draftId, nextKind);
    }
  }

  return {
    ...permissions,
    kind,
    recorder,
    isRecording,
    isCapturing,
    captureMedia,
    changeKind,
  };
}
