import { Platform } from 'react-native';

/** Sets `Platform.OS` until the next call, or the end of the test file. */
export function setOperatingSystem(name: 'ios' | 'android') {
  jest.replaceProperty(Platform, 'OS', name);
}
