import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Camera, type Recorder } from 'react-native-vision-camera';

import type { LiveCameraHandle } from '../types/media';
import { LiveCamera } from './LiveCamera';

const mockStartRecording = jest.fn<
  Promise<void>,
  Parameters<Recorder['startRecording']>
>();
const mockVideoOutput = {
  setOutputSettings: jest.fn(async () => {}),
  createRecorder: jest.fn(async () => ({ startRecording: mockStartRecording })),
};

jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  CommonResolutions: { HD_16_9: { width: 720, height: 1280 } },
  useVideoOutput: () => mockVideoOutput,
}));

const ref = createRef<LiveCameraHandle>();
const onReady = jest.fn();
const onError = jest.fn();

function createCamera(facing: 'back' | 'front') {
  return (
    <LiveCamera
      ref={ref}
      facing={facing}
      isActive
      onReady={onReady}
      onError={onError}
    />
  );
}

async function emitEvent(name: string) {
  await act(async () => screen.UNSAFE_getByType(Camera).props[name]());
}

async function startCamera() {
  await emitEvent('onConfigured');
  await emitEvent('onStarted');
}

beforeEach(() => {
  jest.clearAllMocks();
  render(createCamera('back'));
});

test('the configured output records H.264', async () => {
  await emitEvent('onConfigured');
  expect(mockVideoOutput.setOutputSettings).toHaveBeenCalledWith({
    codec: 'h264',
  });
});

test('the camera is ready only once its session runs', async () => {
  await emitEvent('onConfigured');
  expect(onReady).not.toHaveBeenCalled();
  await emitEvent('onStarted');
  expect(onReady).toHaveBeenCalledTimes(1);
});

test('a flipped camera is ready again once it is configured', async () => {
  await startCamera();
  screen.rerender(createCamera('front'));
  expect(onReady).toHaveBeenCalledTimes(1);
  await emitEvent('onConfigured');
  expect(onReady).toHaveBeenCalledTimes(2);
});

test('the camera is ready again after an interruption', async () => {
  await startCamera();
  await emitEvent('onInterruptionStarted');
  await emitEvent('onInterruptionEnded');
  expect(onReady).toHaveBeenCalledTimes(2);
});

test('a refused codec is reported as an error', async () => {
  const error = new Error('Unsupported codec');
  mockVideoOutput.setOutputSettings.mockRejectedValueOnce(error);
  await emitEvent('onConfigured');
  expect(onError).toHaveBeenCalledWith(error);
});

test('a segment is the file of a recorder limited to its duration', async () => {
  mockStartRecording.mockImplementation(async onFinished =>
    onFinished('/tmp/1.mp4', 'max-duration-reached'),
  );
  expect(await ref.current?.recordSegment(2000)).toEqual({
    path: '/tmp/1.mp4',
    mimeType: 'video/mp4',
  });
  expect(mockVideoOutput.createRecorder).toHaveBeenCalledWith({
    maxDuration: 2,
  });
});

test('a recording that fails to start rejects', async () => {
  mockStartRecording.mockRejectedValue(new Error('Not connected'));
  await expect(ref.current?.recordSegment(2000)).rejects.toThrow(
    'Not connected',
  );
});
