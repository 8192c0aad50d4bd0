import { useQuery } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';

import { buildPost } from '../../test/builders';
import { renderComponent } from '../../test/render';
import { Button } from '../components/common/Button';
import { ApiError } from './ApiError';
import { useOptimisticToggle } from './useOptimisticToggle';

const initialPost = buildPost();

function SaveButton({ sendRequest }: { sendRequest: () => Promise<void> }) {
  const { data: post } = useQuery({
    queryKey: ['post'],
    queryFn: () => new Promise<never>(() => {}),
    initialData: initialPost,
  });
  const toggleSaved = useOptimisticToggle({
    entity: post,
    isOn: post.isSaved,
    getPatch: isSaved => ({ isSaved }),
    sendRequest,
  });
  return (
    <Button label={post.isSaved ? 'Saved' : 'Save'} onPress={toggleSaved} />
  );
}

test('shows the new state before the server answers', async () => {
  const { user } = await renderComponent(
    <SaveButton sendRequest={() => new Promise(() => {})} />,
  );
  await user.press(screen.getByRole('button', { name: 'Save' }));
  expect(
    await screen.findByRole('button', { name: 'Saved' }),
  ).toBeOnTheScreen();
});

test('restores the state when the request fails', async () => {
  const { user } = await renderComponent(
    <SaveButton
      sendRequest={() => Promise.reject(new ApiError('network', ''))}
    />,
  );
  await user.press(screen.getByRole('button', { name: 'Save' }));
  await screen.findByRole('alert');
  expect(await screen.findByRole('button', { name: 'Save' })).toBeOnTheScreen();
});
