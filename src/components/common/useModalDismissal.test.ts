import { renderHook } from '@testing-library/react-native';

import { setOperatingSystem } from '../../../test/setOperatingSystem';
import { useModalDismissal } from './useModalDismissal';

function renderDismissal(system: 'ios' | 'android') {
  setOperatingSystem(system);
  const onDismissed = jest.fn();
  const { result } = renderHook(() => useModalDismissal(onDismissed));
  return { ...result.current, onDismissed };
}

test('iOS reports a modal only after its view controller is dismissed', () => {
  const modal = renderDismissal('ios');
  modal.onShow();
  modal.onModalHide();
  expect(modal.onDismissed).not.toHaveBeenCalled();
  modal.onDismiss();
  expect(modal.onDismissed).toHaveBeenCalledTimes(1);
});

test('iOS does not wait for a modal that it never presented', () => {
  const modal = renderDismissal('ios');
  modal.onModalHide();
  expect(modal.onDismissed).toHaveBeenCalledTimes(1);
});

test('Android reports a modal at the end of its exit animation', () => {
  const modal = renderDismissal('android');
  modal.onShow();
  modal.onModalHide();
  expect(modal.onDismissed).toHaveBeenCalledTimes(1);
});
