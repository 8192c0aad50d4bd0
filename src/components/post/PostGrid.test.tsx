import { onlineManager } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { buildPage, buildPost } from '../../../test/builders';
import { renderComponent } from '../../../test/render';
import { ApiError } from '../../api/ApiError';
import type { Post } from '../../api/types';
import { usePagedQuery, type Page } from '../../api/usePagedQuery';
import { PostGrid } from './PostGrid';

function Grid({ fetchPage }: { fetchPage: () => Promise<Page<Post>> }) {
  const query = usePagedQuery({ queryKey: ['posts'], fetchPage });
  return <PostGrid query={query} emptyState={<Text>No posts yet</Text>} />;
}

const renderPosts = (...posts: Post[]) =>
  renderComponent(<Grid fetchPage={async () => buildPage(posts)} />);
const networkError = new ApiError('network', 'Network Error');

test.each([
  ['Post', buildPost()],
  ['LiveViewer', buildPost({ kind: 'live', isLive: true })],
])('opens the %s route from its tile', async (name, post) => {
  const { user, navigations } = await renderPosts(post);
  await user.press(
    await screen.findByRole('button', { name: /by @tidewalker/ }),
  );
  expect(navigations).toMatchObject([{ name, params: { postId: post.id } }]);
});

test('names the kind and the marks of a tile', async () => {
  await renderPosts(
    buildPost({
      kind: 'voice',
      caption: '',
      visibility: 'private',
      isUnderReview: true,
    }),
  );
  expect(
    await screen.findByRole('button', {
      name: 'Voice note by @tidewalker, Private, Under review',
    }),
  ).toBeOnTheScreen();
});

test('shows the empty state', async () => {
  await renderPosts();
  expect(await screen.findByText('No posts yet')).toBeOnTheScreen();
});

test('shows the offline state when nothing is cached', async () => {
  onlineManager.setOnline(false);
  await renderPosts();
  expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
});

test('loads again after a failure', async () => {
  const fetchPage = jest
    .fn()
    .mockRejectedValueOnce(networkError)
    .mockResolvedValue(buildPage([]));
  const { user } = await renderComponent(<Grid fetchPage={fetchPage} />);
  await user.press(await screen.findByRole('button', { name: 'Try again' }));
  expect(await screen.findByText('No posts yet')).toBeOnTheScreen();
});

test('loads the next page when the end is in view', async () => {
  const fetchPage = jest
    .fn()
    .mockResolvedValueOnce(buildPage([buildPost()], 'cursor'))
    .mockResolvedValueOnce(buildPage([buildPost({ caption: 'Second page' })]));
  await renderComponent(<Grid fetchPage={fetchPage} />);
  expect(
    await screen.findByRole('button', { name: /Second page/ }),
  ).toBeOnTheScreen();
});

test('reports a failed next page', async () => {
  const fetchPage = jest
    .fn()
    .mockResolvedValueOnce(buildPage([buildPost()], 'cursor'))
    .mockRejectedValue(networkError);
  await renderComponent(<Grid fetchPage={fetchPage} />);
  expect(await screen.findByText('We couldn’t load more.')).toBeOnTheScreen();
});
