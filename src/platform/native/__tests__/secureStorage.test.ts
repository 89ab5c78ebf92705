import './nativeModules';

import { nativeSecureStorage } from '../secureStorage';
import { createNativeError, encryptedStorageModule } from './nativeModules';

it.each([null, undefined])('reads a missing key, natively %s, as null', async nativeValue => {
  encryptedStorageModule.getItem.mockResolvedValue(nativeValue);

  expect(await nativeSecureStorage.getItem('token')).toBeNull();
});

it('removes a missing key without an error on iOS', async () => {
  encryptedStorageModule.removeItem.mockRejectedValue(createNativeError('-25300'));

  await expect(nativeSecureStorage.removeItem('token')).resolves.toBeUndefined();
});

it('rejects for any other Keychain failure', async () => {
  encryptedStorageModule.removeItem.mockRejectedValue(createNativeError('-25308'));

  await expect(nativeSecureStorage.removeItem('token')).rejects.toMatchObject({ code: '-25308' });
});
