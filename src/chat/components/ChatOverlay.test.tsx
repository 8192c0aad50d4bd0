import { act, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';

import { listAnnouncements } from '../../../test/announcements';
import { buildCurrentUser, createId } from '../../../test/builders';
import { buildChatMessage, mockChat } from '../../../test/chatBuilders';
import { mockApi } from '../../../test/mockApi';
import { renderComponent } from '../../../test/render';
import { Button } from '../../components/common/Button';
import { useChatRoom } from '../useChatRoom';
import { ChatOverlay } from './ChatOverlay';
import { ReplayChatOverlay } from './ReplayChatOverlay';

const room = { roomType: 'stream', roomId: createId() } as const;

function LiveChat() {
  return <ChatOverlay chat={useChatRoom('stream', room.roomId)} />;
}

describe('the live overlay', () => {
  const currentUser = buildCurrentUser();

  async function renderLiveChat({
    element = <LiveChat />,
    hostId = createId(),
  } = {}) {
    const messages = [
      buildChatMessage(room, { text: 'Which corner is this?' }),
    ];
    const result = await renderComponent(element, {
      currentUser,
      realtime: mockChat({ messages, status: { moderatorId: hostId } }),
    });
    await screen.findAllByText('Which corner is this?');
    await waitFor(() => expect(result.queryClient.isFetching()).toBe(0));
    return result;
  }

  it('sends with the return key', async () => {
    const { user, realtime } = await renderLiveChat();
    await user.type(screen.getByLabelText('Message'), 'Hi', {
      submitEditing: true,
    });
    expect(realtime.emittedEvents).toContainEqual({
      event: 'chat:send',
      payload: expect.objectContaining({ ...room, text: 'Hi' }),
    });
  });

  it('ignores a message of another room', async () => {
    const { realtime } = await renderLiveChat();
    const otherRoom = { roomType: 'event', roomId: room.roomId } as const;
    act(() => {
      realtime.receive(
        'chat:message',
        buildChatMessage(otherRoom, { sequence: 2, text: 'Elsewhere' }),
      );
      realtime.receive(
        'chat:message',
        buildChatMessage(room, { sequence: 2, text: 'Here' }),
      );
    });
    await screen.findByText('Here');
    expect(screen.queryByText('Elsewhere')).toBeNull();
  });

  it.each([
    ['a viewer', createId(), 1],
    ['the host', currentUser.id, 0],
  ])(
    'decides whether to announce a new message to %s',
    async (_role, hostId, expectedCount) => {
      const { realtime } = await renderLiveChat({ hostId });
      jest.useFakeTimers();
      realtime.receive('chat:message', buildChatMessage(room, { sequence: 2 }));
      await screen.findByText('Hello');
      act(() => jest.runOnlyPendingTimers());
      jest.useRealTimers();
      expect(listAnnouncements()).toHaveLength(expectedCount);
    },
  );

  it('stays in the room while another screen shows it', async () => {
    function TwoChats() {
      const [hasSecond, setHasSecond] = useState(true);
      return (
        <>
          <LiveChat />
          {hasSecond && <LiveChat />}
          <Button label="Close second" onPress={() => setHasSecond(false)} />
        </>
      );
    }
    const { user, realtime } = await renderLiveChat({ element: <TwoChats /> });
    await user.press(screen.getByRole('button', { name: 'Close second' }));
    expect(realtime.emittedEvents.map(({ event }) => event)).not.toContain(
      'chat:leave',
    );
  });
});

describe('the replay overlay', () => {
  it('loads pages up to the playhead and shows nothing later', async () => {
    const [early, middle, late] = ['Early', 'Middle', 'Late'].map(
      (text, index) =>
        buildChatMessage(room, {
          text,
          sentAt: new Date(index * 10_000).toISOString(),
        }),
    );
    mockApi('get', '/chats/{roomType}/{roomId}/messages', ({ query }) => ({
      items: query.cursor ? [middle, late] : [early],
      nextCursor: query.cursor ? null : 'next',
      lastSequence: 3,
    }));
    await renderComponent(
      <ReplayChatOverlay
        streamId={room.roomId}
        untilTimeMs={15_000}
        isHost={false}
      />,
    );
    await screen.findByText('Middle');
    expect(screen.queryByText('Late')).toBeNull();
  });
});
