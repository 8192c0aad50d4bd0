import * as ImagePicker from 'react-native-image-picker';

import { mediaPicker } from './mediaPicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

const { launchCamera, launchImageLibrary } = jest.mocked(ImagePicker);

test('an iOS photo becomes a path with the standard JPEG type', async () => {
  launchCamera.mockResolvedValue({
    assets: [{ uri: 'file:///tmp/a.jpg', type: 'image/jpg' }],
  });
  expect(await mediaPicker.capturePhoto()).toEqual({
    path: '/tmp/a.jpg',
    mimeType: 'image/jpeg',
  });
});

test('a cancelled capture resolves to null', async () => {
  launchCamera.mockResolvedValue({ didCancel: true });
  expect(await mediaPicker.capturePhoto()).toBeNull();
});

test('an error code rejects', async () => {
  launchCamera.mockResolvedValue({ errorCode: 'camera_unavailable' });
  await expect(mediaPicker.capturePhoto()).rejects.toThrow(
    'camera_unavailable',
  );
});

test('the video duration limit reaches the camera', async () => {
  launchCamera.mockResolvedValue({ didCancel: true });
  await mediaPicker.captureVideo({ maxDurationSec: 60 });
  expect(launchCamera.mock.lastCall?.[0].durationLimit).toBe(60);
});

test('a video without metadata has a default type and an unknown duration', async () => {
  launchCamera.mockResolvedValue({
    assets: [{ uri: 'file:///tmp/a.mp4', duration: 0 }],
  });
  expect(await mediaPicker.captureVideo({ maxDurationSec: 60 })).toEqual({
    path: '/tmp/a.mp4',
    mimeType: 'video/mp4',
    durationSec: null,
  });
});

test('a library photo keeps its type', async () => {
  launchImageLibrary.mockResolvedValue({
    assets: [{ uri: 'file:///tmp/a.png', type: 'image/png' }],
  });
  expect((await mediaPicker.pickLibraryPhoto())?.mimeType).toBe('image/png');
});
