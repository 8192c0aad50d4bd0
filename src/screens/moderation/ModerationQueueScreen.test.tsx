import { screen } from '@testing-library/react-native';

import { listAnnouncements } from '../../../test/announcements';
import { answerDialog } from '../../../test/answerDialog';
import {
  buildCurrentUser,
  buildPage,
  buildPost,
  buildUserSummary,
} from '../../../test/builders';
import { findButton } from '../../../test/buttonQueries';
import { buildMapContent, buildPostPin } from '../../../test/mapBuilders';
import { mockApi, mockApiError, mockPendingApi } from '../../../test/mockApi';
import { renderScreen } from '../../../test/render';
import { getTab } from '../../../test/tabQueries';
import { mapKeys } from '../../api/mapApi';
import type { QueueItem } from '../../api/moderationApi';
import { ModerationQueueScreen } from './ModerationQueueScreen';

type Content = QueueItem['content'];

const TARGET_ID = 'target-1';
const owner = buildUserSummary({ handle: 'ana' });
const postContent: Content = { type: 'post', post: buildPost() };
const layerContent = {
  type: 'layer',
  name: 'Roofs',
  theme: 'Views',
  rules: 'None',
} as const;
const privateEventContent = {
  type: 'event',
  title: 'Climb',
  description: 'Bring ropes',
  placeName: 'The mast',
  rules: '',
  visibility: 'private',
} as const;

function mockQueue(...contents: Content[]) {
  const items = contents.map((content, index): QueueItem => ({
    targetType: content.type,
    targetId: `target-${index + 1}`,
    owner,
    content,
    firstReportedAt: new Date().toISOString(),
    reportCount: 2,
    reasons: [{ reason: 'unsafe', reportCount: 2 }],
    notes: [
      {
        id: 'note-1',
        reporterHandle: 'sam',
        reason: 'unsafe',
        note: 'No fence',
      },
    ],
  }));
  mockApi('get', '/moderation/queue', {
    ...buildPage(items),
    totalCount: items.length,
  });
}

/** Shows the contents once; later loads find the queue empty. */
async function renderQueue(content = postContent, ...otherContents: Content[]) {
  mockQueue(content, ...otherContents);
  const result = await renderScreen(ModerationQueueScreen, {
    name: 'ModerationQueue',
    currentUser: buildCurrentUser({ isEditor: true }),
  });
  await screen.findAllByRole('heading', { name: /2 reports/ });
  mockQueue();
  return result;
}

afterEach(() => jest.spyOn(Date, 'now').mockRestore());

test('a card counts the reports for each reason', async () => {
  await renderQueue();
  expect(screen.getByLabelText('Unsafe, 2 reports')).toBeOnTheScreen();
});

test('a card shows the notes of its reports', async () => {
  await renderQueue();
  expect(screen.getByText('No fence')).toBeOnTheScreen();
});

test.each<[string, Content]>([
  ['Last light', postContent],
  ['Buy figs', { type: 'user', bio: 'Buy figs' }],
  [
    'Go away',
    { type: 'message', text: 'Go away', roomType: 'stream', eventTitle: null },
  ],
  ['Rules: None', layerContent],
  ['Bring ropes', privateEventContent],
])('the reported text "%s" is in view', async (text, content) => {
  await renderQueue(content);
  expect(screen.getByText(text)).toBeOnTheScreen();
});

test.each(['voice', 'video'] as const)(
  'a hidden %s plays in its card',
  async kind => {
    const post = buildPost({ kind, durationSec: 8, isUnderReview: true });
    await renderQueue({ type: 'post', post });

    expect(await findButton(/^Play/)).toBeOnTheScreen();
  },
);

test('Dismiss clears the target from the queue', async () => {
  const requests = mockApi('post', '/moderation/dismissals');
  const { user } = await renderQueue();

  await user.press(await findButton('Dismiss: Post by @ana'));

  await screen.findByText('All clear');
  expect(requests[0]?.body).toEqual({
    targetType: 'post',
    targetId: TARGET_ID,
  });
});

test('a decision is announced', async () => {
  mockApi('post', '/moderation/dismissals');
  const { user } = await renderQueue();

  await user.press(await findButton('Dismiss: Post by @ana'));

  await screen.findByText('All clear');
  expect(listAnnouncements()).toEqual(['Reports dismissed']);
});

test('the loss of the editor flag is announced', async () => {
  mockApiError('post', '/moderation/dismissals', 'forbidden', 403);
  const { user } = await renderQueue();
  mockApi('get', '/me', buildCurrentUser({ isEditor: false }));

  await user.press(await findButton('Dismiss: Post by @ana'));

  await screen.findByText('For editors only');
  expect(listAnnouncements()).toContain('For editors only');
});

test('a double tap on Dismiss decides one target', async () => {
  jest.spyOn(Date, 'now').mockReturnValue(Date.now());
  const requests = mockPendingApi('post', '/moderation/dismissals');
  const { user } = await renderQueue(postContent, layerContent);

  await user.press(await findButton('Dismiss: Post by @ana'));
  await user.press(await findButton('Dismiss: Layer by @ana'));

  expect(requests).toHaveLength(1);
});

test.each<[string, Content]>([
  ['Layer', layerContent],
  ['Event', { ...privateEventContent, visibility: 'public' }],
])('a reported %s opens from its card', async (screenName, content) => {
  const { user, navigations } = await renderQueue(content);
  await user.press(await findButton(/^Open /));
  expect(navigations).toMatchObject([{ name: screenName }]);
});

test('a private event cannot be opened from its card', async () => {
  await renderQueue(privateEventContent);
  expect(screen.queryByText('Open event')).toBeNull();
});

test('the queue closes when a decision shows that the editor flag was revoked', async () => {
  mockApiError('post', '/moderation/dismissals', 'forbidden', 403);
  const { user } = await renderQueue();
  mockApi('get', '/me', buildCurrentUser({ isEditor: false }));

  await user.press(await findButton('Dismiss: Post by @ana'));

  expect(await screen.findByText('For editors only')).toBeOnTheScreen();
});

test('a removed post’s pin leaves the offline cache', async () => {
  mockApi('post', '/moderation/removals');
  const { user, queryClient } = await renderQueue();
  const otherPin = buildPostPin();
  queryClient.setQueryData(
    mapKeys.offlineCache,
    buildMapContent([buildPostPin({ postId: TARGET_ID }), otherPin]),
  );

  await user.press(await findButton('Remove: Post by @ana'));
  await answerDialog('Remove this post?', 'Remove');

  await screen.findByText('All clear');
  expect(queryClient.getQueryData(mapKeys.offlineCache).pins).toEqual([
    otherPin,
  ]);
});

test('Remove on an account says that it suspends', async () => {
  const requests = mockApi('post', '/moderation/removals');
  const { user } = await renderQueue({ type: 'user', bio: '' });

  await user.press(await findButton('Remove: @ana'));
  await answerDialog('Suspend @ana?', 'Suspend');

  await screen.findByText('Account suspended');
  expect(requests[0]?.body).toEqual({
    targetType: 'user',
    targetId: TARGET_ID,
  });
});

test('a target that another editor decided leaves the queue', async () => {
  mockApiError(
    'post',
    '/moderation/dismissals',
    'reports_already_resolved',
    409,
  );
  const { user } = await renderQueue();

  await user.press(await findButton('Dismiss: Post by @ana'));

  await screen.findByText(/Another editor/);
  expect(await screen.findByText('All clear')).toBeOnTheScreen();
});

test('a public post can be picked from its card', async () => {
  mockApi('put', '/posts/{id}/pick');
  const { user } = await renderQueue();

  await user.press(await findButton(/^Make an editor’s pick: /));

  await screen.findByText('Added to editor’s picks');
  expect(await findButton(/^Remove from editor’s picks: /)).toBeOnTheScreen();
});

test('a followers post has no pick toggle', async () => {
  const post = buildPost({ visibility: 'followers' });
  await renderQueue({ type: 'post', post });

  expect(screen.queryByRole('button', { name: /pick/ })).toBeNull();
});

test('a removed pick stays in the list, so that it can be undone', async () => {
  mockApi('get', '/picks', buildPage([buildPost({ editorPick: true })]));
  mockApi('delete', '/posts/{id}/pick');
  const { user } = await renderQueue();
  await user.press(getTab('Picks'));

  await user.press(await findButton(/^Remove from editor’s picks: /));

  await screen.findByText('Removed from editor’s picks');
  expect(await findButton(/^Make an editor’s pick: /)).toBeOnTheScreen();
});

test('the log says who did what', async () => {
  mockApi(
    'get',
    '/moderation/actions',
    buildPage([
      {
        id: 'action-1',
        type: 'remove',
        targetType: 'user',
        targetId: owner.id,
        targetOwner: owner,
        editor: null,
        reportCount: 1,
        createdAt: new Date().toISOString(),
      },
    ]),
  );
  const { user } = await renderQueue();

  await user.press(getTab('Log'));

  expect(await screen.findByText('Suspended · @ana')).toBeOnTheScreen();
  expect(screen.getByText(/^A former editor · 1 report/)).toBeOnTheScreen();
});
