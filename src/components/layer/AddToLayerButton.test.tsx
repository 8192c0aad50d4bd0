import { screen, waitFor } from '@testing-library/react-native';

import { buildPage, buildPost } from '../../../test/builders';
import {
  buildLayer,
  buildRegionalLayer,
  buildSubmission,
} from '../../../test/layerBuilders';
import { mockApi, mockApiError } from '../../../test/mockApi';
import { renderComponent } from '../../../test/render';
import type { Layer, LayerSubmission } from '../../api/layersApi';
import { AddToLayerButton } from './AddToLayerButton';

async function openPicker(layer: Layer, submissions: LayerSubmission[] = []) {
  mockApi('get', '/posts/{id}/layers', { items: submissions });
  mockApi('get', '/layers', buildPage([layer]));
  const { user } = await renderComponent(
    <AddToLayerButton post={buildPost()} />,
  );
  await user.press(screen.getByRole('button', { name: 'Add to Layer' }));
  const option = await screen.findByRole('radio', { name: /^Golden hour/ });
  return { user, option };
}

test('shows the rules of a Layer and that it covers the post', async () => {
  const { option } = await openPicker(buildRegionalLayer({ distanceM: 0 }));
  expect(option).toHaveAccessibleName(/Covers this spot/);
  expect(screen.getByText('The last hour of light only.')).toBeOnTheScreen();
});

test('says that a submission went to the moderators', async () => {
  mockApi(
    'post',
    '/layers/{id}/submissions',
    buildSubmission({ state: 'pending' }),
  );
  const { user, option } = await openPicker(
    buildLayer({ approvalMode: 'manual' }),
  );
  await user.press(option);
  await user.press(screen.getByRole('button', { name: 'Submit for approval' }));
  await waitFor(() => expect(option).not.toBeOnTheScreen());
  expect(
    screen.getByText('Sent to the moderators of Golden hour.'),
  ).toBeOnTheScreen();
});

test('shows the refusal of a post outside the area', async () => {
  mockApiError('post', '/layers/{id}/submissions', 'post_outside_layer');
  const { user, option } = await openPicker(
    buildRegionalLayer({ distanceM: 300 }),
  );
  await user.press(option);
  await user.press(screen.getByRole('button', { name: 'Add post' }));
  expect(await screen.findByRole('alert')).toHaveTextContent(
    "This post was made outside the Layer's area.",
  );
});

test('does not offer a Layer that rejected the post', async () => {
  const { option } = await openPicker(buildLayer(), [
    buildSubmission({ state: 'rejected' }),
  ]);
  expect(option).toBeDisabled();
});

test('is absent from another person’s restricted post', async () => {
  await renderComponent(
    <AddToLayerButton post={buildPost({ visibility: 'followers' })} />,
  );
  expect(screen.queryByRole('button')).toBeNull();
});
