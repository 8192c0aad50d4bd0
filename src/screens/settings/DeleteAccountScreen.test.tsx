import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { answerDialog } from '../../../test/answerDialog';
import { buildCurrentUser } from '../../../test/builders';
import { mockApi, mockApiError } from '../../../test/mockApi';
import { renderScreen } from '../../../test/render';
import { DeleteAccountScreen } from './DeleteAccountScreen';

const currentUser = buildCurrentUser();
const DRAFT_KEY = `drafts/${currentUser.id}/draft-1`;

const renderDeletion = () =>
  renderScreen(DeleteAccountScreen, { name: 'DeleteAccount', currentUser });
const getDeleteButton = () =>
  screen.getByRole('button', { name: 'Delete my account' });

async function confirmDeletion() {
  await AsyncStorage.setItem(DRAFT_KEY, '{}');
  const { user, session } = await renderDeletion();
  await screen.findByText('8 posts');
  await user.press(getDeleteButton());
  await answerDialog('Delete @figtree for good?', 'Delete for good');
  return session;
}

beforeEach(() => {
  mockApi('get', '/me/deletion-summary', {
    postCount: 8,
    messageCount: 0,
    followerCount: 0,
    followingCount: 0,
    savedSpotCount: 0,
    deletedLayerCount: 0,
    transferredLayerCount: 1,
    openEventCount: 0,
  });
});

test('the summary lists only what the account has', async () => {
  await renderDeletion();

  expect(await screen.findByText('1 Layer changes hands')).toBeOnTheScreen();
  expect(screen.queryByText(/^0 /)).toBeNull();
});

test('nothing can be deleted until the summary is shown', async () => {
  mockApiError('get', '/me/deletion-summary', 'network');
  await renderDeletion();

  await screen.findByRole('button', { name: 'Try again' });

  expect(getDeleteButton()).toBeDisabled();
});

test('deletion erases this phone’s drafts', async () => {
  mockApi('delete', '/me');

  await confirmDeletion();

  await screen.findByText('Your account has been deleted');
  expect(await AsyncStorage.getItem(DRAFT_KEY)).toBeNull();
});

test('deletion signs out', async () => {
  mockApi('delete', '/me');

  const session = await confirmDeletion();

  await screen.findByText('Your account has been deleted');
  expect(session.signOut).toHaveBeenCalledTimes(1);
});

test('a failed deletion keeps the drafts and the session', async () => {
  mockApiError('delete', '/me', 'network');

  const session = await confirmDeletion();

  await screen.findByRole('alert');
  expect(await AsyncStorage.getItem(DRAFT_KEY)).not.toBeNull();
  expect(session.signOut).not.toHaveBeenCalled();
});
