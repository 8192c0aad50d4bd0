import { useRef } from 'react';
import { Platform } from 'react-native';

/**
 * Returns the props with which react-native-modal calls `onDismissed` once the modal has left.
 * On iOS `onModalHide` precedes the dismissal of the view controller, and a picker, share sheet or
 * modal that is presented in between is dropped. A modal that was never presented has no `onDismiss`.
 */
export function useModalDismissal(onDismissed: () => void) {
  const isPresented = useRef(false);

  return {
    onShow: () => {
      isPresented.current = Platform.OS === 'ios';
    },
    onModalHide: () => {
      if (!isPresented.current) {
        onDismissed();
      }
    },
    onDismiss: () => {
      if (isPresented.current) {
        isPresented.current = false;
        onDismissed();
      }
    },
  };
}
