import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { showToast } from '../../../components/common/toast';
import type { Capture } from '../../../drafts/DraftStore';
import { i18n } from '../../../i18n';
import { useIsScreenActive } from '../../../navigation/useIsScreenActive';
import { usePlatform } from '../../../platform/PlatformContext';
import { logError } from '../../../utils/logError';
import { VoiceRecorder } from '../VoiceRecorder';

function reportRecordingError(error: unknown): void {
  logError(error);
  showToast(i18n.t('create.capture.recordingFailed'), { tone: 'error' });
}

/** Ends and keeps the recording when the screen is covered, backgrounded or closed. `onRecorded` is read once. */
export function useVoiceRecorder(
  onRecorded: (capture: Capture) => Promise<void>,
) {
  const { audioRecorder, keepAwake } = usePlatform();
  const [recorder] = useState(
    () =>
      new VoiceRecorder(audioRecorder, {
        onRecorded,
        onError: reportRecordingError,
      }),
  );
  const isRecording = useStore(recorder.state, state => state.isRecording);
  const isScreenActive = useIsScreenActive();

  useEffect(
    () => (isScreenActive ? () => void recorder.stopRecording() : undefined),
    [isScreenActive, recorder],
  );

  // The automatic screen lock would end a long recording.
  useEffect(
    () => (isRecording ? keepAwake.keepScreenAwake() : undefined),
    [isRecording, keepAwake],
  );

  return { recorder, isRecording };
}
