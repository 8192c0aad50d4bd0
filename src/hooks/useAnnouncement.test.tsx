import { StackActions } from '@react-navigation/native';
import { act } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { renderComponent, setOnline } from '../../test/render';
import { OfflineBar } from '../components/common/OfflineBar';
import { showToast } from '../components/common/toast';

const announce = jest.mocked(
  AccessibilityInfo.announceForAccessibilityWithOptions,
);

beforeEach(() => announce.mockClear());

test('announces a status of the focused screen', async () => {
  await renderComponent(<OfflineBar />);
  setOnline(false);
  expect(announce).toHaveBeenCalledWith('You’re offline.', { queue: true });
});

test('announces nothing from a covered screen', async () => {
  const { navigationRef } = await renderComponent(<OfflineBar />);
  act(() => navigationRef.dispatch(StackActions.push('LocationPrompt')));
  setOnline(false);
  expect(announce).not.toHaveBeenCalled();
});

test('announces a repeated toast again', async () => {
  await renderComponent(<OfflineBar />);
  act(() => showToast('Saved'));
  act(() => showToast('Saved'));
  expect(announce).toHaveBeenCalledTimes(2);
});
