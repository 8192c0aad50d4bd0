import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { answerDialog } from '../../../test/answerDialog';
import { buildCurrentUser } from '../../../test/builders';
import { mockApi, mockApiError } from '../../../test/mockApi';
import { renderScreen } from '../../../test/render';
import { EditProfileScreen } from './EditProfileScreen';

const currentUser = buildCurrentUser();
const userWithAvatar = { ...currentUser, avatarUrl: 'http://api.test/avatar' };

async function renderEditor(account = currentUser) {
  mockApi('get', '/handles/{handle}/availability', { isAvailable: true });
  const rendered = await renderScreen(EditProfileScreen, {
    name: 'EditProfile',
    currentUser: account,
  });
  const pressButton = async (name: string) =>
    rendered.user.press(await screen.findByRole('button', { name }));
  return { ...rendered, pressButton };
}

function fillField(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

test('Save sends only the changed fields, with the handle normalized', async () => {
  const requests = mockApi('patch', '/me', currentUser);
  const { pressButton, hasGoneBack } = await renderEditor();
  fillField('Handle', '@Ana_B ');
  fillField('Bio', 'Figs');

  await pressButton('Save');

  await waitFor(() => expect(hasGoneBack()).toBe(true));
  expect(requests[0]?.body).toEqual({ handle: 'ana_b', bio: 'Figs' });
});

test.each([
  ['Handle', 'ab'],
  ['Name', 'x'.repeat(51)],
  ['Bio', 'x'.repeat(161)],
])('an invalid %s is explained and not sent', async (label, text) => {
  const requests = mockApi('patch', '/me', currentUser);
  const { pressButton } = await renderEditor();
  fillField(label, text);

  await pressButton('Save');

  expect(screen.getByRole('alert')).toBeOnTheScreen();
  expect(requests).toHaveLength(0);
});

test('a failed save keeps the text', async () => {
  mockApiError('patch', '/me', 'network');
  const { pressButton } = await renderEditor();
  fillField('Bio', 'Figs');

  await pressButton('Save');

  await screen.findByRole('alert');
  expect(screen.getByLabelText('Bio')).toHaveDisplayValue('Figs');
});

test('leaving with changes asks first', async () => {
  const { pressButton, hasGoneBack } = await renderEditor();
  fillField('Bio', 'Figs');

  await pressButton('Close');
  await answerDialog('Discard your changes?', 'Keep editing');

  expect(hasGoneBack()).toBe(false);
});

test('a photo from the library becomes the avatar', async () => {
  mockApi('post', '/media', { id: 'media-1' } as never);
  const requests = mockApi('put', '/me/avatar', userWithAvatar);
  const { pressButton } = await renderEditor();

  await pressButton('Add a photo');
  await pressButton('Choose from library');

  await screen.findByText('Photo updated');
  expect(requests[0]?.body).toEqual({ mediaId: 'media-1' });
});

test('a failed upload leaves no file on the phone', async () => {
  mockApiError('post', '/media', 'network');
  const { pressButton, platform } = await renderEditor();

  await pressButton('Add a photo');
  await pressButton('Take a photo');

  await screen.findByText(/can’t reach Hereabouts/);
  expect(platform.fileSystem.filePaths).toEqual([]);
});

test('a denied camera leads to Settings', async () => {
  const { pressButton, platform } = await renderEditor();
  platform.permissions.setStatus('camera', 'blocked');

  await pressButton('Add a photo');
  await pressButton('Take a photo');
  await answerDialog('Camera access is off', 'Open Settings');

  await waitFor(() => expect(platform.permissions.openSettingsCount).toBe(1));
});

test('the avatar can be removed', async () => {
  mockApi('delete', '/me/avatar', currentUser);
  const { pressButton } = await renderEditor(userWithAvatar);

  await pressButton('Change photo');
  await pressButton('Remove photo');

  expect(
    await screen.findByRole('button', { name: 'Add a photo' }),
  ).toBeOnTheScreen();
});
