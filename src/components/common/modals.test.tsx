import { act, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { Modal, Text } from 'react-native';

import { renderComponent } from '../../../test/render';
import { ActionMenu } from './ActionMenu';
import { confirmAction } from './confirmAction';
import { Sheet } from './Sheet';
import { showToast } from './toast';
import { VisibilitySheet } from './VisibilitySheet';

function requestConfirmation() {
  const onAnswer = jest.fn();
  act(() => {
    confirmAction({ title: 'Delete this post?', confirmLabel: 'Delete' }).then(
      onAnswer,
    );
  });
  return onAnswer;
}

function renderSheet(onClose = jest.fn()) {
  return renderComponent(
    <Sheet isVisible title="Report" onClose={onClose}>
      <Text>Reasons</Text>
    </Sheet>,
  );
}

function Menu({ onShare }: { onShare: () => void }) {
  const [isVisible, setIsVisible] = useState(true);
  return (
    <ActionMenu
      title="Post"
      isVisible={isVisible}
      onClose={() => setIsVisible(false)}
      actions={[{ label: 'Share', icon: 'share-outline', onPress: onShare }]}
    />
  );
}

test.each([
  ['Delete', true],
  ['Cancel', false],
])(
  'resolves a confirmation answered with %s to %s',
  async (name, expectedAnswer) => {
    const { user } = await renderComponent(<Text />);
    const onAnswer = requestConfirmation();
    await user.press(await screen.findByRole('button', { name }));
    await waitFor(() => expect(onAnswer).toHaveBeenCalledWith(expectedAnswer));
  },
);

test('opens a dialog only after the open sheet has left', async () => {
  await renderSheet();
  requestConfirmation();
  await screen.findByText('Delete this post?');
  expect(
    screen.queryByText('Reasons', { includeHiddenElements: true }),
  ).toBeNull();
});

test('brings the sheet back after the dialog', async () => {
  const { user } = await renderSheet();
  requestConfirmation();
  await user.press(await screen.findByRole('button', { name: 'Cancel' }));
  expect(await screen.findByText('Reasons')).toBeOnTheScreen();
});

test('closes a sheet on the Android back button', async () => {
  const onClose = jest.fn();
  await renderSheet(onClose);
  screen.UNSAFE_getByType(Modal).props.onRequestClose();
  expect(onClose).toHaveBeenCalled();
});

test('closes a sheet on a press of its backdrop', async () => {
  const onClose = jest.fn();
  const { user } = await renderSheet(onClose);
  await user.press(screen.getByTestId('backdrop'));
  expect(onClose).toHaveBeenCalled();
});

test('shows a toast once while a sheet is open', async () => {
  await renderSheet();
  act(() => showToast('Saved'));
  expect(screen.getAllByText('Saved')).toHaveLength(1);
});

test('runs a menu action after the menu has left', async () => {
  const onShare = jest.fn(() => screen.queryByText('Post'));
  const { user } = await renderComponent(<Menu onShare={onShare} />);
  await user.press(screen.getByRole('button', { name: 'Share' }));
  await waitFor(() => expect(onShare).toHaveReturnedWith(null));
});

test('reports the chosen visibility', async () => {
  const onChange = jest.fn();
  const descriptions = {
    public: 'Anyone',
    followers: 'Your followers',
    private: 'Only you',
  };
  const { user } = await renderComponent(
    <VisibilitySheet
      isVisible
      value="public"
      descriptions={descriptions}
      onChange={onChange}
      onClose={jest.fn()}
    />,
  );
  await user.press(screen.getByRole('radio', { name: 'Private, Only you' }));
  expect(onChange).toHaveBeenCalledWith('private');
});
