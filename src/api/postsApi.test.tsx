import { act, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';

import { buildPost } from '../../test/builders';
import { buildStream } from '../../test/liveBuilders';
import { buildMapContent, buildPostPin } from '../../test/mapBuilders';
import { mockApi, mockApiError } from '../../test/mockApi';
import { renderComponent } from '../../test/render';
import { Button } from '../components/common/Button';
import { QueryState } from '../components/common/QueryState';
import { useStream } from './liveApi';
import { mapKeys } from './mapApi';
import { postKeys, useDeletePost, usePost } from './postsApi';

const post = buildPost({ kind: 'live' });

function DeleteButton() {
  const { mutate } = useDeletePost(post.id);
  return <Button label="Delete" onPress={() => mutate()} />;
}

function Detail({ useDetail }) {
  return (
    <QueryState query={useDetail(post.id)}>
      {() => <Text>Loaded</Text>}
    </QueryState>
  );
}

test.each([
  ['/posts/{id}', usePost, post],
  [
    '/live/{id}',
    useStream,
    buildStream({ id: post.id, state: 'ended', hasReplay: true }),
  ],
])(
  'deleting a post updates another open screen that shows %s',
  async (route, useDetail, response) => {
    mockApi('get', route, response);
    mockApi('delete', '/posts/{id}');
    const { user } = await renderComponent(
      <>
        <Detail useDetail={useDetail} />
        <DeleteButton />
      </>,
    );
    await screen.findByText('Loaded');
    mockApiError('get', route, 'not_found', 404);

    await user.press(screen.getByRole('button', { name: 'Delete' }));

    expect(await screen.findByText('This isn’t available')).toBeOnTheScreen();
  },
);

describe('the pin of a post', () => {
  const otherPin = buildPostPin();
  const content = buildMapContent([
    buildPostPin({ postId: post.id }),
    otherPin,
  ]);

  it.each([
    ['the offline cache', mapKeys.offlineCache],
    ['a loaded view', mapKeys.content(null)],
  ])('leaves %s when the post is deleted', async (_, queryKey) => {
    mockApi('delete', '/posts/{id}');
    const { user, queryClient } = await renderComponent(<DeleteButton />);
    queryClient.setQueryData(queryKey, content);

    await user.press(screen.getByRole('button', { name: 'Delete' }));

    await waitFor(() =>
      expect(queryClient.getQueryData(queryKey).pins).toEqual([otherPin]),
    );
  });

  it.each([
    { code: 'not_found', status: 404, expectedPins: [otherPin] },
    { code: 'service_unavailable', status: 503, expectedPins: content.pins },
  ])(
    'leaves the offline cache only if the post is gone: $code',
    async ({ code, status, expectedPins }) => {
      mockApi('get', '/posts/{id}', post);
      const { queryClient } = await renderComponent(
        <Detail useDetail={usePost} />,
      );
      await screen.findByText('Loaded');
      queryClient.setQueryData(mapKeys.offlineCache, content);
      mockApiError('get', '/posts/{id}', code, status);

      await act(() =>
        queryClient.refetchQueries({ queryKey: postKeys.detail(post.id) }),
      );

      expect(queryClient.getQueryData(mapKeys.offlineCache).pins).toEqual(
        expectedPins,
      );
    },
  );
});
