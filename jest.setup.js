import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanupAsync } from '@testing-library/react-native/pure';
import failOnConsole from 'jest-fail-on-console';
import { setUpTests } from 'react-native-reanimated';

// The app imports these libraries directly, so each is replaced by the mock that it ships.
// Every other native module reaches the app through PlatformServices: see dev/fakes.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock.js'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

setUpTests();

beforeEach(() => AsyncStorage.clear());

// Testing Library's own cleanup yields to the event loop first, where a pending query notification
// or animation frame would update the tree outside `act`. This hook runs earlier and unmounts first.
// Wrapping those timers in `act` is no remedy: one that fires while an asynchronous `act` is
// finishing clears React's act queue, and the updates that follow warn.
afterEach(cleanupAsync);

failOnConsole();
