import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';

import type {KeepAwakeService} from '../platform';

export function createKeepAwakeService(): KeepAwakeService {
  // The library has one flag, and a remounted screen can acquire it before the old one releases it.
  const locks = new Set<symbol>();
  return {
    acquire() {
      const lock = Symbol();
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
}
