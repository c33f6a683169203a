import { AFTER_FIRST_UNLOCK, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import type { SecureStorage } from '../types';

export const deviceSecureStorage: SecureStorage = {
  getItem: (key) => getItemAsync(key),
  // A refresh can still be running when the user locks the phone.
  setItem: (key, value) => setItemAsync(key, value, { keychainAccessible: AFTER_FIRST_UNLOCK }),
  removeItem: (key) => deleteItemAsync(key),
};
