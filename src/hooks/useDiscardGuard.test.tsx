import { screen, waitFor } from '@testing-library/react-native';

import { renderComponent } from '../../test/render';
import { Header } from '../components/layout/Header';
import { useDiscardGuard } from './useDiscardGuard';

function ChangedForm() {
  useDiscardGuard(true);
  return <Header title="Edit" />;
}

async function answerGuard(name: string) {
  const { user, hasGoneBack } = await renderComponent(<ChangedForm />);
  await user.press(screen.getByRole('button', { name: 'Back' }));
  await user.press(await screen.findByRole('button', { name }));
  await waitFor(() =>
    expect(screen.queryByText('Discard your changes?')).toBeNull(),
  );
  return hasGoneBack;
}

test('stays when the user keeps editing', async () => {
  const hasGoneBack = await answerGuard('Keep editing');
  expect(hasGoneBack()).toBe(false);
});

test('leaves when the user discards the changes', async () => {
  const hasGoneBack = await answerGuard('Discard');
  await waitFor(() => expect(hasGoneBack()).toBe(true));
});
