import { act, fireEvent, screen } from '@testing-library/react-native';

import { getButton } from '../../../test/buttonQueries';
import { renderComponent } from '../../../test/render';
import { VideoPlayer } from './VideoPlayer';
import { VoicePlayer } from './VoicePlayer';

const uri = 'https://example.com/media';

async function renderVideo() {
  const { user, platform } = await renderComponent(
    <VideoPlayer uri={uri} autoPlays />,
  );
  act(() => platform.player.props.onLoad({ durationSec: 50 }));
  return { user, player: platform.player };
}

describe('VideoPlayer', () => {
  it('pauses', async () => {
    const { user, player } = await renderVideo();
    await user.press(getButton('Pause'));
    expect(player.props.isPaused).toBe(true);
  });

  it('mutes', async () => {
    const { user, player } = await renderVideo();
    await user.press(getButton('Mute'));
    expect(player.props.isMuted).toBe(true);
  });

  it('reports its position to screen readers', async () => {
    const { player } = await renderVideo();
    act(() => player.props.onProgress(12));
    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({
      text: '0:12 of 0:50',
    });
  });

  it('seeks by a screen reader action', async () => {
    const { player } = await renderVideo();
    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });
    expect(player.seekPositionsSec).toEqual([5]);
  });

  it('plays from the start after the end', async () => {
    const { user, player } = await renderVideo();
    act(() => player.props.onEnd());
    await user.press(getButton('Play'));
    expect(player.seekPositionsSec).toEqual([0]);
  });

  it('continues where it failed after a retry', async () => {
    const { user, player } = await renderVideo();
    act(() => player.props.onProgress(20));
    act(() => player.props.onError(new Error('Network lost')));
    await user.press(getButton('Try again'));
    act(() => player.props.onLoad({ durationSec: 50 }));
    expect(player.seekPositionsSec).toEqual([20]);
  });

  it.each([
    [uri, 'We couldn’t play this. Check your connection.'],
    [
      'file:///drafts/clip.mp4',
      'This recording is damaged and can’t be played.',
    ],
  ])('names the cause when %s fails', async (failingUri, expectedMessage) => {
    const { platform } = await renderComponent(
      <VideoPlayer uri={failingUri} />,
    );
    act(() => platform.player.props.onError(new Error('Playback failed')));
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe('VoicePlayer', () => {
  it('stays silent until Play is pressed', async () => {
    const { user, platform } = await renderComponent(
      <VoicePlayer uri={uri} durationSec={8} waveform={[10, 90]} />,
    );
    expect(platform.player.props.isPaused).toBe(true);
    await user.press(getButton('Play'));
    expect(platform.player.props.isPaused).toBe(false);
  });
});
