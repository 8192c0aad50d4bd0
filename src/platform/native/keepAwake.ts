import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';

import type { KeepAwake } from '../types/system';

// The native flag is global, so it is cleared only when the last lock is released.
const locks = new Set<symbol>();

export const keepAwake: KeepAwake = {
  keepScreenAwake() {
    const lock = Symbol('keepAwake');
    locks.add(lock);
    activateKeepAwake();
    return () => {
      locks.delete(lock);
      if (locks.size === 0) {
        deactivateKeepAwake();
      }
    };
  },
};
