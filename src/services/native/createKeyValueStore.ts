import {createMMKV} from 'react-native-mmkv';

import type {KeyValueStore} from '../persistence';

export function createKeyValueStore(): KeyValueStore {
  const storage = createMMKV();
  return {
    getString: key => storage.getString(key),
    setString: (key, value) => storage.set(key, value),
    remove: key => storage.remove(key),
  };
}
