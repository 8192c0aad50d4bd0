import { CachesDirectoryPath } from '@dr.pogodin/react-native-fs';
import Sound, { type AudioSet } from 'react-native-nitro-sound';

import type { AudioRecorder } from '../types/media';
import { convertUriToPath } from './fileUris';

const PROGRESS_INTERVAL_SEC = 0.1;
const SILENCE_DB = -160;

/** The library's default is a new file in the document directory, which a crash would leave there permanently. */
const RECORDING_PATH = `${CachesDirectoryPath}/voice-note.m4a`;

const VOICE_SETTINGS: AudioSet = {
  AudioChannels: 1,
  AudioSamplingRate: 44_100,
  AudioEncodingBitRate: 96_000,
};

export const audioRecorder: AudioRecorder = {
  async startRecording(onProgress) {
    Sound.setSubscriptionDuration(PROGRESS_INTERVAL_SEC);
    Sound.addRecordBackListener(({ currentPosition, currentMetering }) =>
      onProgress({
        elapsedMs: currentPosition,
        levelDb: currentMetering ?? SILENCE_DB,
      }),
    );
    try {
      const isMeteringEnabled = true;
      await Sound.startRecorder(
        RECORDING_PATH,
        VOICE_SETTINGS,
        isMeteringEnabled,
      );
    } catch (error) {
      Sound.removeRecordBackListener();
      throw error;
    }
  },

  async stopRecording() {
    Sound.removeRecordBackListener();
    const result = await Sound.stopRecorder();
    // Without a recording, the library resolves to a status message instead of a URI.
    if (!result.startsWith('file://')) {
      throw new Error(`stopRecorder returned "${result}"; expected a file URI`);
    }
    return { path: convertUriToPath(result), mimeType: 'audio/mp4' };
  },
};
