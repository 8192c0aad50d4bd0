import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { mockApi, mockApiError, mockPendingApi } from '../../../test/mockApi';
import { renderComponent } from '../../../test/render';
import { ReportSheet } from './ReportSheet';

function OpenSheet() {
  const [isVisible, setIsVisible] = useState(true);
  return (
    <ReportSheet
      targetType="message"
      targetId="message-1"
      isVisible={isVisible}
      onClose={() => setIsVisible(false)}
    />
  );
}

const getSendButton = () => screen.getByRole('button', { name: 'Send report' });
const getNoteField = () => screen.getByLabelText('Add a note (optional)');

async function fillReport(note: string) {
  const { user } = await renderComponent(<OpenSheet />);
  await user.press(screen.getByRole('radio', { name: /^Harassment/ }));
  fireEvent.changeText(getNoteField(), note);
  return user;
}

test('a report needs a reason', async () => {
  await renderComponent(<OpenSheet />);
  expect(getSendButton()).toBeDisabled();
});

test('a report carries its target, reason and note', async () => {
  const requests = mockApi('post', '/reports');
  const user = await fillReport(' Keeps naming my street ');

  await user.press(getSendButton());

  await screen.findByText(/Our editors will take a look/);
  expect(requests.map(({ body }) => body)).toEqual([
    {
      targetType: 'message',
      targetId: 'message-1',
      reason: 'harassment',
      note: 'Keeps naming my street',
    },
  ]);
});

test('a note past the limit cannot be sent', async () => {
  await fillReport('x'.repeat(501));
  expect(getSendButton()).toBeDisabled();
});

test('a failed report keeps its note', async () => {
  mockApiError('post', '/reports', 'network');
  const user = await fillReport('Keeps naming my street');

  await user.press(getSendButton());

  await screen.findByRole('alert');
  expect(getNoteField()).toHaveDisplayValue('Keeps naming my street');
});

test('the sheet stays open until the server has answered', async () => {
  mockPendingApi('post', '/reports');
  const user = await fillReport('');
  await user.press(getSendButton());
  await screen.findByRole('button', { name: 'Send report', busy: true });

  await user.press(screen.getByRole('button', { name: 'Close' }));

  expect(getSendButton()).toBeOnTheScreen();
});
