import { screen } from '@testing-library/react-native';

import { answerDialog } from '../../../test/answerDialog';
import { buildPage } from '../../../test/builders';
import { mockApi, mockPendingApi } from '../../../test/mockApi';
import { buildPerson } from '../../../test/peopleBuilders';
import { renderScreen } from '../../../test/render';
import { BlockedAccountsScreen } from './BlockedAccountsScreen';

test('an unblocked user leaves the list at once', async () => {
  mockApi('get', '/me/blocks', buildPage([buildPerson({ handle: 'ana' })]));
  mockApi('delete', '/users/{id}/block');
  const { user } = await renderScreen(BlockedAccountsScreen, {
    name: 'BlockedAccounts',
  });
  await user.press(await screen.findByRole('button', { name: 'Unblock @ana' }));
  mockPendingApi('get', '/me/blocks');

  await answerDialog('Unblock @ana?', 'Unblock');

  expect(
    await screen.findByText('You haven’t blocked anyone'),
  ).toBeOnTheScreen();
});
