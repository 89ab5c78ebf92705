import EncryptedStorage from 'react-native-encrypted-storage';

import type { SecureStorage } from '../platform';
import { getErrorCode } from './nativeErrors';

const KEYCHAIN_ITEM_NOT_FOUND = '-25300';

export const nativeSecureStorage: SecureStorage = {
  // A missing key is null on Android and undefined on iOS.
  getItem: async key => (await EncryptedStorage.getItem(key)) ?? null,
  setItem: (key, value) => EncryptedStorage.setItem(key, value),

  async removeItem(key) {
    try {
      await EncryptedStorage.removeItem(key);
    } catch (error) {
      if (getErrorCode(error) !== KEYCHAIN_ITEM_NOT_FOUND) {
        throw error;
      }
    }
  },

  clearItems: () => EncryptedStorage.clear(),
};
