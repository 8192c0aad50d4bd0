import { screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';

import { buildPage, buildPost } from '../../test/builders';
import { mockApi } from '../../test/mockApi';
import { buildProfile } from '../../test/peopleBuilders';
import { renderComponent } from '../../test/render';
import { Button } from '../components/common/Button';
import { useLayerPosts } from './layersApi';
import { usePlacePosts } from './placesApi';
import { useFollowToggle } from './usersApi';

const author = buildProfile({ followState: 'active' });
const post = buildPost({ caption: 'Figs', visibility: 'followers' });

function UnfollowButton() {
  return <Button label="Unfollow" onPress={useFollowToggle(author)} />;
}

function Captions({ usePosts }) {
  return usePosts('id').data?.map(({ id, caption }) => (
    <Text key={id}>{caption}</Text>
  ));
}

test.each([
  ['/layers/{id}/posts', useLayerPosts],
  ['/places/{id}/posts', usePlacePosts],
])(
  'unfollowing removes a followers post from an open list of %s',
  async (route, usePosts) => {
    mockApi('get', route, buildPage([post]));
    mockApi('delete', '/users/{id}/follow');
    const { user } = await renderComponent(
      <>
        <Captions usePosts={usePosts} />
        <UnfollowButton />
      </>,
    );
    await screen.findByText('Figs');
    mockApi('get', route, buildPage([]));

    await user.press(screen.getByRole('button', { name: 'Unfollow' }));

    await waitFor(() => expect(screen.queryByText('Figs')).toBeNull());
  },
);
