import { act, fireEvent, screen } from '@testing-library/react-native';

import { listAnnouncements } from '../../../test/announcements';
import { buildPage, buildUserSummary } from '../../../test/builders';
import { buildLayer, buildQueueItem } from '../../../test/layerBuilders';
import { mockApi, mockApiError, mockPendingApi } from '../../../test/mockApi';
import { renderScreen } from '../../../test/render';
import { findTab } from '../../../test/tabQueries';
import type { QueueItem } from '../../api/layerQueueApi';
import type { Layer } from '../../api/layersApi';
import { LayerModerationScreen } from './LayerModerationScreen';

const PAGE_SIZE = 100;
const coModerator = buildUserSummary({ handle: 'fogline' });

const buildItems = (count: number) =>
  Array.from({ length: count }, (_, index) =>
    buildQueueItem(`Wall ${index + 1}`),
  );

function mockDecisions() {
  return mockApi('post', '/layers/{id}/decisions', ({ body }) => ({
    decidedPostIds: body.postIds,
    skippedPostIds: [],
  }));
}

async function renderModeration(
  items: QueueItem[],
  viewerRole: Layer['viewerRole'] = 'owner',
) {
  mockApi(
    'get',
    '/layers/{id}',
    buildLayer({ viewerRole, pendingCount: items.length }),
  );
  mockApi('get', '/layers/{id}/moderators', {
    items: [{ user: coModerator, role: 'co', state: 'active' }],
  });
  const queueRequests = mockApi(
    'get',
    '/layers/{id}/submissions',
    ({ query }) => {
      const start = Number(query.cursor ?? 0);
      const end = start + PAGE_SIZE;
      return buildPage(
        items.slice(start, end),
        end < items.length ? String(end) : null,
      );
    },
  );
  const result = await renderScreen(LayerModerationScreen, {
    name: 'LayerModeration',
    params: { layerId: 'layer-1' },
  });
  const pressButton = async (name: string | RegExp) =>
    result.user.press(await screen.findByRole('button', { name }));
  const openTab = async (name: string) =>
    result.user.press(await findTab(name));
  return { ...result, queueRequests, pressButton, openTab };
}

describe('the pending queue', () => {
  afterEach(() => jest.spyOn(Date, 'now').mockRestore());

  it('hides an item while its decision is in flight', async () => {
    mockPendingApi('post', '/layers/{id}/decisions');
    const { pressButton } = await renderModeration(buildItems(2));
    await pressButton('Approve: Wall 1');
    expect(screen.queryByText('Wall 1')).toBeNull();
  });

  it('counts down after a decision', async () => {
    mockDecisions();
    const { pressButton } = await renderModeration(buildItems(3));
    await pressButton('Reject: Wall 1');
    expect(
      await screen.findByText('2 waiting, oldest first'),
    ).toBeOnTheScreen();
  });

  it('does not refetch after a decision', async () => {
    mockDecisions();
    const { pressButton, queueRequests } = await renderModeration(
      buildItems(3),
    );
    await pressButton('Reject: Wall 1');
    await screen.findByText('Post rejected.');
    expect(queueRequests).toHaveLength(1);
  });

  it('decides one row on a double tap', async () => {
    jest.spyOn(Date, 'now').mockReturnValue(Date.now());
    const requests = mockDecisions();
    const { pressButton } = await renderModeration(buildItems(3));
    await pressButton('Reject: Wall 1');
    await pressButton('Reject: Wall 2');
    await screen.findByText('Post rejected.');
    expect(requests).toHaveLength(1);
  });

  it('decides one previewed item on a double tap', async () => {
    jest.spyOn(Date, 'now').mockReturnValue(Date.now());
    const requests = mockDecisions();
    const { pressButton } = await renderModeration(buildItems(3));
    await pressButton(/^Wall 1, /);
    await pressButton('Approve');
    await pressButton('Approve');
    await screen.findByText('Post approved.');
    expect(requests).toHaveLength(1);
  });

  it('announces the item that replaces a decided one in the preview', async () => {
    mockDecisions();
    const { pressButton } = await renderModeration(buildItems(2));
    await pressButton(/^Wall 1, /);
    await pressButton('Approve');
    await screen.findByText('Post approved.');
    expect(listAnnouncements()).toContainEqual(
      expect.stringMatching(/^Wall 2, /),
    );
  });

  it('announces the size of the selection', async () => {
    const { pressButton } = await renderModeration(buildItems(2));
    await pressButton('Select');
    await pressButton('Select all');
    expect(listAnnouncements()).toEqual(['0 selected', '2 selected']);
  });

  it('empties a complete selection', async () => {
    const { pressButton } = await renderModeration(buildItems(2));
    await pressButton('Select');
    await pressButton('Select all');
    await pressButton('Select none');
    expect(screen.getByText('0 selected')).toBeOnTheScreen();
  });

  it('brings an item back when its decision fails', async () => {
    mockApiError('post', '/layers/{id}/decisions', 'network');
    const { pressButton } = await renderModeration(buildItems(2));
    await pressButton('Approve: Wall 1');
    await screen.findByText(/can’t reach Hereabouts/);
    expect(await screen.findByText('Wall 1')).toBeOnTheScreen();
  });

  it('says when another moderator decided first', async () => {
    mockApiError(
      'post',
      '/layers/{id}/decisions',
      'submission_already_decided',
      409,
    );
    const { pressButton } = await renderModeration(buildItems(2));
    await pressButton('Approve: Wall 1');
    expect(
      await screen.findByText(/already decided by another moderator/),
    ).toBeOnTheScreen();
  });

  it('approves 200 items from two pages in one request', async () => {
    const requests = mockDecisions();
    const { pressButton } = await renderModeration(buildItems(200));
    await pressButton('Select');
    await pressButton('Select all');
    await pressButton('Approve 200');
    await screen.findByText('200 posts approved.');
    expect(requests.map(({ body }) => body.postIds.length)).toEqual([200]);
  });

  it('asks before rejecting a selection', async () => {
    const { user, pressButton } = await renderModeration(buildItems(2));
    await pressButton('Select');
    await user.press(screen.getByRole('checkbox', { name: /^Wall 2/ }));
    await pressButton('Reject 1');
    expect(await screen.findByText('Reject 1 post?')).toBeOnTheScreen();
  });

  it('previews the next item after a decision', async () => {
    mockDecisions();
    const { pressButton } = await renderModeration(buildItems(2));
    await pressButton(/^Wall 1, /);
    await pressButton('Approve');
    await screen.findByText('Post approved.');
    expect(screen.getByRole('img', { name: /Wall 2$/ })).toBeOnTheScreen();
  });

  it('lets a redacted item be decided', async () => {
    const requests = mockDecisions();
    const item = { ...buildQueueItem('Hidden'), post: null };
    const { pressButton } = await renderModeration([item]);
    await pressButton('Reject: Not shared with you');
    await screen.findByText('Post rejected.');
    expect(requests[0]?.body.postIds).toEqual([item.postId]);
  });
});

test('removes an approved post after a confirmation', async () => {
  const requests = mockDecisions();
  const { pressButton, openTab } = await renderModeration(buildItems(2));
  await openTab('Approved');
  await pressButton('Remove: Wall 1');
  await pressButton('Remove');
  await screen.findByText('Post removed from the Layer.');
  expect(requests[0]?.body.state).toBe('removed');
});

test('shows no queue to someone who is not a moderator', async () => {
  await renderModeration([], null);
  expect(await screen.findByText('For moderators only')).toBeOnTheScreen();
});

describe('the team', () => {
  async function inviteHandle(text: string) {
    const { user, pressButton, openTab } = await renderModeration([]);
    await openTab('Team');
    await user.paste(screen.getByLabelText('Invite a co-moderator'), text);
    await pressButton('Invite');
  }

  it('invites a handle as people type it', async () => {
    const requests = mockApi('post', '/layers/{id}/moderators');
    await inviteHandle(' @EarlyBird ');
    await screen.findByText('Invitation sent to @earlybird.');
    expect(requests[0]?.body).toEqual({ handle: 'earlybird' });
  });

  it('says when nobody has the handle', async () => {
    mockApiError('post', '/layers/{id}/moderators', 'invitee_not_found');
    await inviteHandle('nobody');
    expect(await screen.findByText(/couldn’t find anyone/)).toBeOnTheScreen();
  });

  it('sends one invitation when the Send key is pressed again', async () => {
    const requests = mockPendingApi('post', '/layers/{id}/moderators');
    await inviteHandle('earlybird');
    fireEvent(screen.getByLabelText('Invite a co-moderator'), 'submitEditing');
    await act(async () => undefined);
    expect(requests).toHaveLength(1);
  });

  it('reloads the moderators when its tab reopens', async () => {
    const { openTab } = await renderModeration([]);
    await openTab('Team');
    await screen.findByText('@fogline · Co-moderator');
    mockApi('get', '/layers/{id}/moderators', {
      items: [{ user: coModerator, role: 'owner', state: 'active' }],
    });
    await openTab('Pending');
    await openTab('Team');
    expect(await screen.findByText('@fogline · Owner')).toBeOnTheScreen();
  });

  it('transfers the Layer to a co-moderator', async () => {
    const requests = mockApi('put', '/layers/{id}/owner');
    const { pressButton, openTab } = await renderModeration([]);
    await openTab('Team');
    await pressButton('Actions for @fogline');
    await pressButton('Make owner');
    await pressButton('Transfer');
    await screen.findByText('@fogline now owns this Layer.');
    expect(requests[0]?.body).toEqual({ userId: coModerator.id });
  });

  it('lets a co-moderator leave', async () => {
    mockApi('delete', '/layers/{id}/moderators/{userId}');
    const { pressButton, openTab } = await renderModeration([], 'co');
    await openTab('Team');
    await pressButton('Stop moderating');
    await pressButton('Leave');
    expect(
      await screen.findByText('You no longer moderate Golden hour.'),
    ).toBeOnTheScreen();
  });
});
