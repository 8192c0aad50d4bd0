import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { buildPost } from '../../test/builders';
import { buildStream } from '../../test/liveBuilders';
import { mockApi, mockApiError } from '../../test/mockApi';
import { renderComponent } from '../../test/render';
import { Button } from '../components/common/Button';
import { QueryState } from '../components/common/QueryState';
import { useStream } from './liveApi';
import { useDeletePost, usePost } from './postsApi';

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

it.each([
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
