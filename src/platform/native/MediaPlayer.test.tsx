import { render, screen } from '@testing-library/react-native';
import Video, { type ReactVideoProps } from 'react-native-video';

import type { MediaPlayerProps } from '../types/media';
import { MediaPlayer } from './MediaPlayer';

jest.mock('react-native-video', () => ({
  __esModule: true,
  default: 'Video',
}));

const uri = 'https://example.com/live?signature=1';

function renderPlayer(props: Partial<MediaPlayerProps>): ReactVideoProps {
  render(<MediaPlayer uri={uri} format="video" isPaused={false} {...props} />);
  return screen.UNSAFE_getByType(Video).props;
}

test('an HLS source declares its type', () => {
  expect(renderPlayer({ format: 'hls' }).source).toEqual({ uri, type: 'm3u8' });
});

test('a stream hides the badge that Android draws on it', () => {
  expect(renderPlayer({ format: 'hls' }).controlsStyles).toEqual({
    hideLiveBadge: true,
  });
});

test('a buffering event is reported as a boolean', () => {
  const onBufferingChange = jest.fn();
  renderPlayer({ onBufferingChange }).onBuffer?.({ isBuffering: true });
  expect(onBufferingChange).toHaveBeenCalledWith(true);
});

test.each([
  ['Android', { errorCode: '22004', errorString: 'Bad status' }],
  ['iOS', { code: 22004, localizedDescription: 'Bad status' }],
])('a playback error from %s becomes an Error', (_system, error) => {
  const onError = jest.fn();
  renderPlayer({ onError }).onError?.({ error });
  expect(onError).toHaveBeenCalledWith(
    new Error('Playback failed with code 22004: Bad status'),
  );
});
