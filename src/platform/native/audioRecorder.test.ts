import Sound from 'react-native-nitro-sound';

import { audioRecorder } from './audioRecorder';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
}));
jest.mock('react-native-nitro-sound', () => ({
  setSubscriptionDuration: jest.fn(),
  addRecordBackListener: jest.fn(),
  removeRecordBackListener: jest.fn(),
  startRecorder: jest.fn(),
  stopRecorder: jest.fn(),
}));

const sound = jest.mocked(Sound);

beforeEach(() => jest.clearAllMocks());

test('progress carries the elapsed time and the level', async () => {
  const onProgress = jest.fn();
  await audioRecorder.startRecording(onProgress);
  sound.addRecordBackListener.mock.lastCall?.[0]({
    currentPosition: 1500,
    currentMetering: -20,
  });
  expect(onProgress).toHaveBeenCalledWith({ elapsedMs: 1500, levelDb: -20 });
});

test('recording starts with metering enabled', async () => {
  await audioRecorder.startRecording(jest.fn());
  expect(sound.startRecorder.mock.lastCall?.[2]).toBe(true);
});

test('the recording is written to the cache directory', async () => {
  await audioRecorder.startRecording(jest.fn());
  expect(sound.startRecorder.mock.lastCall?.[0]).toBe('/cache/voice-note.m4a');
});

test('a failed start removes the listener', async () => {
  sound.startRecorder.mockRejectedValueOnce(new Error('busy'));
  await expect(audioRecorder.startRecording(jest.fn())).rejects.toThrow('busy');
  expect(sound.removeRecordBackListener).toHaveBeenCalled();
});

test('stopping resolves to the recorded file', async () => {
  sound.stopRecorder.mockResolvedValue('file:///files/sound.m4a');
  expect(await audioRecorder.stopRecording()).toEqual({
    path: '/files/sound.m4a',
    mimeType: 'audio/mp4',
  });
});

test('stopping without a recording rejects', async () => {
  sound.stopRecorder.mockResolvedValue('recorder already stopped');
  await expect(audioRecorder.stopRecording()).rejects.toThrow(
    'expected a file URI',
  );
});
