import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import { listAnnouncements } from '../../../test/announcements';
import { buildChatMessage, mockChat } from '../../../test/chatBuilders';
import { mockStream } from '../../../test/liveBuilders';
import { mockApi, mockApiError, mockPendingApi } from '../../../test/mockApi';
import { renderScreen, setOnline } from '../../../test/render';
import type { Stream } from '../../api/liveApi';
import { LiveBroadcastScreen } from './LiveBroadcastScreen';

async function renderBroadcaster(overrides: Partial<Stream> = {}) {
  const stream = mockStream(overrides);
  mockApi('post', '/live/{id}/segments');
  const endRequests = mockApi('post', '/live/{id}/end', () =>
    Object.assign(stream, {
      state: stream.state === 'failed' ? 'failed' : 'ended',
      endReason: stream.endReason ?? 'host',
      hasReplay: stream.state !== 'failed',
    }),
  );
  const view = await renderScreen(LiveBroadcastScreen, {
    name: 'LiveBroadcast',
    params: { postId: stream.id },
    realtime: mockChat(),
  });
  await screen.findByRole('button', { name: 'End' });

  const finishSegment = () =>
    act(async () => view.platform.segmentRecorder.finishSegment());
  async function confirmEnd() {
    await view.user.press(screen.getByRole('button', { name: 'End' }));
    await view.user.press(
      await screen.findByRole('button', { name: 'End stream' }),
    );
    await screen.findByText('Sending the last seconds');
  }
  function stopOnServer(update: Partial<Stream>) {
    const { id, state } = Object.assign(stream, update);
    act(() => view.realtime.receive('live:state', { id, state }));
  }
  return {
    ...view,
    stream,
    endRequests,
    confirmEnd,
    finishSegment,
    stopOnServer,
  };
}

afterEach(() => act(() => focusManager.setFocused(undefined)));

test('records for the length that the server names', async () => {
  const { platform } = await renderBroadcaster({ segmentDurationMs: 1500 });
  expect(platform.segmentRecorder.requestedDurationsMs).toEqual([1500]);
});

test('shows the elapsed time', async () => {
  const startedAt = new Date(Date.now() - 125_000).toISOString();
  await renderBroadcaster({ startedAt });
  expect(screen.getByText(/^2:\d\d$/)).toBeOnTheScreen();
});

test('keeps the screen awake until the stream stops', async () => {
  const { platform, stopOnServer } = await renderBroadcaster();
  expect(platform.keepAwake.isScreenKeptAwake).toBe(true);
  stopOnServer({ state: 'ended', endReason: 'timeout' });
  await screen.findByText('Your stream was interrupted');
  expect(platform.keepAwake.isScreenKeptAwake).toBe(false);
});

test('flips the camera and continues recording', async () => {
  const { user, platform, finishSegment } = await renderBroadcaster();
  await user.press(screen.getByRole('button', { name: 'Flip camera' }));
  await finishSegment();
  expect(screen.getByTestId('live-camera-front')).toBeOnTheScreen();
  expect(platform.segmentRecorder.isRecording).toBe(true);
});

test('records only in the foreground', async () => {
  const { platform, finishSegment } = await renderBroadcaster();
  act(() => focusManager.setFocused(false));
  await finishSegment();
  expect(platform.segmentRecorder.isRecording).toBe(false);
  await act(async () => focusManager.setFocused(true));
  expect(platform.segmentRecorder.isRecording).toBe(true);
});

test('offers no profile in the chat menu, since that screen would stop the camera', async () => {
  const { user, realtime, stream } = await renderBroadcaster();
  const room = { roomType: 'stream', roomId: stream.id } as const;
  const message = buildChatMessage(room, { sequence: 1, text: 'Nice kite' });
  await act(async () => realtime.receive('chat:message', message));
  await user.longPress(await screen.findByText('Nice kite'));
  await screen.findByRole('button', { name: /^Report/ });
  expect(screen.queryByRole('button', { name: 'View profile' })).toBeNull();
});

describe('a warning', () => {
  it('appears when segments pile up', async () => {
    const { finishSegment } = await renderBroadcaster();
    mockPendingApi('post', '/live/{id}/segments');
    await finishSegment();
    await finishSegment();
    await finishSegment();
    expect(screen.getByText('Weak connection')).toBeOnTheScreen();
  });

  it('says that an outage loses nothing yet', async () => {
    await renderBroadcaster();
    setOnline(false);
    expect(screen.getByText(/Reconnect within 30 seconds/)).toBeOnTheScreen();
  });

  it('appears when a recording fails', async () => {
    const { platform } = await renderBroadcaster();
    await act(async () => platform.segmentRecorder.failSegment(new Error()));
    expect(screen.getByText('Camera interrupted')).toBeOnTheScreen();
  });

  it('is announced', async () => {
    const { platform } = await renderBroadcaster();
    await act(async () => platform.segmentRecorder.failSegment(new Error()));
    expect(listAnnouncements()).toEqual(['Camera interrupted']);
  });

  it('appears before the time limit', async () => {
    const startedAt = new Date(Date.now() - 56.5 * 60_000).toISOString();
    await renderBroadcaster({ startedAt });
    expect(screen.getByText('4 min left')).toBeOnTheScreen();
  });
});

describe('End', () => {
  it("opens the replay's post after the last segment", async () => {
    const { stream, navigations, endRequests, confirmEnd, finishSegment } =
      await renderBroadcaster();
    await confirmEnd();
    expect(endRequests).toEqual([]);
    await finishSegment();
    await waitFor(() =>
      expect(navigations).toEqual([
        { name: 'Post', params: { postId: stream.id } },
      ]),
    );
  });

  it('can skip the segments that are still waiting', async () => {
    const { user, endRequests, confirmEnd } = await renderBroadcaster();
    await confirmEnd();
    await user.press(screen.getByRole('button', { name: 'End without them' }));
    await screen.findByText('Your replay is saved.');
    expect(endRequests).toHaveLength(1);
  });

  it('says what happens when the server is unreachable', async () => {
    const { confirmEnd, finishSegment } = await renderBroadcaster();
    mockApiError('post', '/live/{id}/end', 'network');
    await confirmEnd();
    await finishSegment();
    expect(await screen.findByText(/already sent/)).toBeOnTheScreen();
  });

  it('is confirmed when the host goes back', async () => {
    const { navigationRef, hasGoneBack } = await renderBroadcaster();
    act(() => navigationRef.goBack());
    expect(await screen.findByText('End your stream?')).toBeOnTheScreen();
    expect(hasGoneBack()).toBe(false);
  });
});

test('announces that the server has stopped the stream', async () => {
  const { stopOnServer } = await renderBroadcaster();
  stopOnServer({ state: 'ended', endReason: 'organizer' });
  await screen.findByText('The organizer ended your stream');
  expect(listAnnouncements().at(-1)).toBe('The organizer ended your stream');
});

test.each([
  ['ended', 'organizer', 'The organizer ended your stream'],
  ['ended', 'editor', 'Your stream was removed'],
  ['ended', 'duration_limit', 'That was a full hour'],
  ['failed', 'timeout', 'Your stream didn’t start'],
] as const)(
  'closes the camera and explains a stream that has %s by %s',
  async (state, endReason, expectedTitle) => {
    const { stopOnServer } = await renderBroadcaster();
    stopOnServer({ state, endReason });
    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.queryByTestId('live-camera-back')).toBeNull();
  },
);
