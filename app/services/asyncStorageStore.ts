import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Store } from '../types/services';

export const asyncStorageStore: Store = {
  get: (key) => AsyncStorage.getItem(key),
  set: (key, value) => AsyncStorage.setItem(key, value),
  remove: (key) => AsyncStorage.removeItem(key),
  listKeys: () => AsyncStorage.getAllKeys(),
  // AsyncStorage.clear() rejects on iOS when nothing has been stored yet.
  clearAll: async () => {
    const keys = await AsyncStorage.getAllKeys();
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },
};
