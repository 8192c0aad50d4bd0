import { screen } from '@testing-library/react-native';

import { buildSubmission } from '../../../test/layerBuilders';
import { mockApi } from '../../../test/mockApi';
import { renderComponent } from '../../../test/render';
import type { LayerSubmission } from '../../api/layersApi';
import { PostLayerChips } from './PostLayerChips';

async function renderChips(...items: LayerSubmission[]) {
  mockApi('get', '/posts/{id}/layers', { items });
  const result = await renderComponent(<PostLayerChips postId="post-1" />);
  const pressButton = async (name: string | RegExp) =>
    result.user.press(await screen.findByRole('button', { name }));
  return { ...result, pressButton };
}

test('opens a Layer that holds the post', async () => {
  const { pressButton, navigations } = await renderChips(buildSubmission());
  await pressButton('Golden hour');
  expect(navigations).toMatchObject([
    { name: 'Layer', params: { layerId: 'layer-1' } },
  ]);
});

test('has no chip for a Layer that rejected the post', async () => {
  await renderChips(
    buildSubmission(),
    buildSubmission({ layerId: 'layer-2', state: 'rejected' }),
  );
  expect(await screen.findAllByRole('button')).toHaveLength(1);
});

test('withdraws a pending submission', async () => {
  const requests = mockApi('delete', '/layers/{id}/submissions/{postId}');
  const { pressButton } = await renderChips(
    buildSubmission({ state: 'pending', canWithdraw: true }),
  );
  await pressButton('Pending · Golden hour');
  await pressButton(/^Withdraw from Layer/);
  await pressButton('Withdraw');
  await screen.findByText('Withdrawn from Golden hour.');
  expect(requests[0]?.path).toEqual({ id: 'layer-1', postId: 'post-1' });
});
