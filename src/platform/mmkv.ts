import { createMMKV } from 'react-native-mmkv';

import type { KeyValueStorage } from '@/state/storage';

export const STORAGE_ID = 'sight-marks';

export function openMmkv(): Pick<KeyValueStorage, 'keys' | 'get' | 'set' | 'remove'> {
  // By default MMKV discards the whole file when its checksum fails.
  const mmkv = createMMKV({ id: STORAGE_ID, recoveryStrategy: 'recover-on-error' });
  return {
    keys: () => mmkv.getAllKeys(),
    get: (key) => mmkv.getString(key),
    set: (key, value) => mmkv.set(key, value),
    remove(key) {
      mmkv.remove(key);
      if (mmkv.contains(key)) throw new Error('The record could not be removed');
    },
  };
}
