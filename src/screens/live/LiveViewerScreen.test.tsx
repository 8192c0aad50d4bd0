import { act, fireEvent, screen } from '@testing-library/react-native';

import { listAnnouncements } from '../../../test/announcements';
import { buildPost } from '../../../test/builders';
import { buildChatMessage, mockChat } from '../../../test/chatBuilders';
import { mockStream } from '../../../test/liveBuilders';
import { mockApi, mockApiError } from '../../../test/mockApi';
import { renderScreen } from '../../../test/render';
import type { ChatMessage } from '../../api/chatApi';
import type { Stream } from '../../api/liveApi';
import { RELOAD_DELAY_MS } from './hooks/useLivePlayback';
import { LiveViewerScreen } from './LiveViewerScreen';

const STARTED_AT = '2027-01-10T12:00:00.000Z';

jest.useFakeTimers();

async function renderViewer(
  overrides: Partial<Stream> = {},
  messageFields: Partial<ChatMessage>[] = [],
) {
  const stream = mockStream({
    startedAt: STARTED_AT,
    segmentCount: 30,
    ...overrides,
  });
  const room = { roomType: 'stream', roomId: stream.id } as const;
  const post = buildPost({ id: stream.id, kind: 'live', durationSec: 60 });
  mockApi('get', '/posts/{id}', post);
  const messages = messageFields.map((fields, index) =>
    buildChatMessage(room, { sequence: index + 1, ...fields }),
  );
  const view = await renderScreen(LiveViewerScreen, {
    name: 'LiveViewer',
    params: { postId: stream.id },
    realtime: mockChat({ messages }),
  });
  await screen.findByRole('button', { name: 'Show on map' });
  await advanceTime(0);

  async function changeStream(event: string, update: Partial<Stream>) {
    Object.assign(stream, update);
    act(() => view.realtime.receive(event, { id: stream.id, ...update }));
    await advanceTime(0);
  }
  return { ...view, player: view.platform.player, stream, post, changeStream };
}

function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

describe('a running stream', () => {
  it('waits until there is enough video, then plays the playlist', async () => {
    const { player, stream, changeStream } = await renderViewer({
      isPlayable: false,
    });
    expect(screen.getByText('Starting soon')).toBeOnTheScreen();
    expect(player.props).toBeNull();
    await changeStream('live:state', { isPlayable: true });
    expect(player.props).toMatchObject({
      uri: stream.playlistUrl,
      format: 'hls',
    });
  });

  it('follows the viewer count', async () => {
    const { changeStream } = await renderViewer();
    await changeStream('live:viewers', { viewerCount: 42 });
    expect(screen.getByLabelText('42 viewers')).toBeOnTheScreen();
  });

  it('turns a sideways video upright', async () => {
    await renderViewer({ rotationDeg: 90 });
    fireEvent(screen.getByTestId('live-video'), 'layout', {
      nativeEvent: { layout: { width: 390, height: 844 } },
    });
    expect(screen.getByTestId('media-player')).toHaveStyle({
      width: 844,
      height: 390,
      transform: [{ rotate: '90deg' }],
    });
  });

  it('reloads a player that has failed', async () => {
    const { player } = await renderViewer();
    act(() => player.props?.onError?.(new Error('The playlist is stuck')));
    expect(screen.getByText('Reconnecting')).toBeOnTheScreen();
    await advanceTime(RELOAD_DELAY_MS);
    act(() => player.props?.onFirstFrame?.());
    expect(screen.queryByText('Reconnecting')).toBeNull();
  });

  it('announces that it is reconnecting', async () => {
    const { player } = await renderViewer();
    act(() => player.props?.onError?.(new Error('The playlist is stuck')));
    expect(listAnnouncements().at(-1)).toBe('Reconnecting');
  });

  it('reports a long stall', async () => {
    const { player } = await renderViewer();
    act(() => player.props?.onFirstFrame?.());
    act(() => player.props?.onBufferingChange?.(true));
    await advanceTime(2000);
    expect(screen.getByText('Reconnecting')).toBeOnTheScreen();
  });

  it("shares the post's link", async () => {
    const { user, platform, post } = await renderViewer();
    await user.press(screen.getByRole('button', { name: 'Share' }));
    expect(platform.sharing.sharedLinks[0]?.url).toMatch(`/p/${post.id}`);
  });

  it('can be reported', async () => {
    const { user } = await renderViewer();
    await user.press(screen.getByRole('button', { name: 'More options' }));
    await user.press(await screen.findByRole('button', { name: 'Report' }));
    expect(await screen.findByText('Send report')).toBeOnTheScreen();
  });

  it('stops playing when the viewer loses access', async () => {
    const { player, realtime, stream } = await renderViewer();
    mockApiError('get', '/live/{id}', 'not_found', 404);
    act(() =>
      realtime.receive('chat:status', {
        roomType: 'stream',
        roomId: stream.id,
        access: 'unavailable',
      }),
    );
    expect(await screen.findByText('This isn’t available')).toBeOnTheScreen();
    expect(player.props).toBeNull();
  });
});

describe('a stream that stops', () => {
  it('plays its last seconds before it says so', async () => {
    const { player, changeStream } = await renderViewer();
    act(() => player.props?.onFirstFrame?.());
    await changeStream('live:state', { state: 'ended' });
    expect(screen.queryByText('This stream has ended')).toBeNull();
    act(() => player.props?.onEnd?.());
    expect(screen.getByText('This stream has ended')).toBeOnTheScreen();
  });

  it('is announced', async () => {
    const { changeStream } = await renderViewer();
    await changeStream('live:state', { state: 'ended' });
    expect(listAnnouncements().at(-1)).toBe('This stream has ended');
  });

  it('leads to its replay', async () => {
    const { user, player, post, changeStream } = await renderViewer();
    await changeStream('live:state', { state: 'ended', hasReplay: true });
    await user.press(screen.getByRole('button', { name: 'Watch replay' }));
    expect(player.props).toMatchObject({ uri: post.mediaUrl, format: 'video' });
  });

  it('says that it failed when no video arrived', async () => {
    const { changeStream } = await renderViewer({
      state: 'starting',
      segmentCount: 0,
      isPlayable: false,
    });
    mockApiError('get', '/live/{id}', 'not_found', 404);
    await changeStream('live:state', { state: 'ended' });
    expect(screen.getByText('This stream didn’t start')).toBeOnTheScreen();
  });
});

describe('a replay', () => {
  const REPLAY = { state: 'ended', hasReplay: true } as const;
  const MESSAGE = { text: 'Nice kite', sentAt: '2027-01-10T12:00:30.000Z' };

  it('shows a message when the video reaches it', async () => {
    const { player } = await renderViewer(REPLAY, [MESSAGE]);
    act(() => player.props?.onProgress?.(29));
    expect(screen.queryByText('Nice kite')).toBeNull();
    act(() => player.props?.onProgress?.(30));
    expect(await screen.findByText('Nice kite')).toBeOnTheScreen();
  });

  it('keeps its chat in time across a pause that the video omits', async () => {
    const pauses = [{ positionMs: 4000, durationMs: 20_000 }];
    const { player } = await renderViewer({ ...REPLAY, pauses }, [MESSAGE]);
    act(() => player.props?.onProgress?.(10));
    expect(await screen.findByText('Nice kite')).toBeOnTheScreen();
  });
});
