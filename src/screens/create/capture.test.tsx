import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakePlatform } from '../../../dev/fakes/createFakePlatform';
import { findButton } from '../../../test/buttonQueries';
import { mockPublishing, renderComposer } from '../../../test/renderComposer';

beforeEach(() => {
  mockPublishing();
});

async function startRecording() {
  const composer = await renderComposer({ kind: 'voice' });
  await composer.press('Record a voice note');
  await findButton('Stop recording');
  act(() => composer.platform.audioRecorder.emitProgress(12_000));
  return composer;
}

test('shows the elapsed time of a recording', async () => {
  await startRecording();
  expect(screen.getByText('0:12 / 3:00')).toBeOnTheScreen();
});

test('keeps the screen awake while recording', async () => {
  const { platform } = await startRecording();
  expect(platform.keepAwake.isScreenKeptAwake).toBe(true);
});

test('stops and keeps a recording at three minutes', async () => {
  const { platform } = await startRecording();
  await act(async () => platform.audioRecorder.emitProgress(180_000));
  expect(await findButton('Record again')).toBeOnTheScreen();
  expect(platform.audioRecorder.isRecording).toBe(false);
});

test('stops and keeps a recording when the app is backgrounded', async () => {
  const { platform } = await startRecording();
  await act(async () => focusManager.setFocused(false));
  expect(await findButton('Record again')).toBeOnTheScreen();
  expect(platform.audioRecorder.isRecording).toBe(false);
});

test('keeps a running recording when a switch of kind is declined', async () => {
  const { press } = await startRecording();
  await press('Photo', 'radio');
  await press('Keep it');
  expect(await findButton('Record again')).toBeOnTheScreen();
});

test('deletes the recording when a switch of kind is confirmed', async () => {
  const { press, platform } = await startRecording();
  await press('Photo', 'radio');
  await press('Delete and switch');
  await findButton('Take a photo');
  expect(platform.fileSystem.filePaths).toEqual([]);
});

test('asks whether to keep a running recording on close', async () => {
  const { press } = await startRecording();
  await press('Close');
  expect(await screen.findByText('Keep this draft?')).toBeOnTheScreen();
});

test('keeps the photo when a retake is cancelled', async () => {
  const { press, takePhoto, platform } = await renderComposer();
  await takePhoto();
  platform.mediaPicker.isCancelling = true;
  await press('Retake');
  expect(screen.getByLabelText('Your photo')).toBeOnTheScreen();
});

test.each([
  [{ videoDurationSec: 75 }, /over 60 seconds/],
  [{ fileSizeBytes: 120_000_000 }, /over 100 MB/],
])('refuses a video with %j and names the cause', async (video, message) => {
  const { press, platform } = await renderComposer({ kind: 'video' });
  Object.assign(platform.mediaPicker, video);
  await press('Record a video');
  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(await findButton('Drop pin here')).toBeDisabled();
});

test.each([
  ['photo', 'camera', 'Take a photo'],
  ['voice', 'microphone', 'Record a voice note'],
  ['video', 'microphone', 'Record a video'],
  ['live', 'camera', 'Go live'],
] as const)(
  'links to Settings for a %s without the %s',
  async (kind, permission, buttonName) => {
    const { press, platform } = await renderComposer({ kind });
    platform.permissions.setStatus(permission, 'blocked');
    await press(buttonName);
    await press('Open Settings');
    expect(platform.permissions.openSettingsCount).toBe(1);
  },
);

test('offers the camera again after it is allowed in Settings', async () => {
  const { press, platform } = await renderComposer();
  platform.permissions.setStatus('camera', 'blocked');
  await press('Take a photo');
  await screen.findByText('Camera access is off');
  act(() => focusManager.setFocused(false));
  platform.permissions.setStatus('camera', 'granted');
  await act(async () => focusManager.setFocused(true));
  expect(await findButton('Take a photo')).toBeOnTheScreen();
});

test('does not render the video again while the caption is typed', async () => {
  const platform = createFakePlatform();
  const MediaPlayer = jest.fn(() => null);
  const { press } = await renderComposer(
    { kind: 'video' },
    { ...platform, MediaPlayer },
  );
  await press('Record a video');
  await screen.findByText('Cole Valley');
  await waitFor(() => expect(MediaPlayer).toHaveBeenCalled());
  MediaPlayer.mockClear();
  await act(async () => {
    fireEvent.changeText(screen.getByLabelText('Caption'), 'Boats');
  });
  expect(MediaPlayer).not.toHaveBeenCalled();
});
