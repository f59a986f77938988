import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';
import type { SecureStorage } from '../adapters';

/** A token refresh can end after the screen locks, and a backup must not copy the session. */
const KEYCHAIN_OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const expoSecureStorage: SecureStorage = {
  getItem: getItemAsync,
  setItem: (key, value) => setItemAsync(key, value, KEYCHAIN_OPTIONS),
  deleteItem: deleteItemAsync,
};
