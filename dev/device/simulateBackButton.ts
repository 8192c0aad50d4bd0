import { BackHandler } from 'react-native';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

/**
 * Gives the phone Android's back button, which react-native-web lacks: it logs an error for each
 * subscription. Returns the function that presses the button.
 */
export function simulateBackButton(): () => void {
  const listeners = new Set<BackListener>();
  BackHandler.addEventListener = (_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
  return () => {
    const event = { type: 'hardwareBackPress', timeStamp: Date.now() };
    // The newest listener goes first, and consumes the press by returning true.
    [...listeners].reverse().some(listener => listener(event));
  };
}
