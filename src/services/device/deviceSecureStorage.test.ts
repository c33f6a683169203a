import { AFTER_FIRST_UNLOCK, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import { deviceSecureStorage } from './deviceSecureStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK: 0,
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

it('stores a value that stays readable while the phone is locked', async () => {
  await deviceSecureStorage.setItem('key', 'value');

  expect(setItemAsync).toHaveBeenCalledWith('key', 'value', {
    keychainAccessible: AFTER_FIRST_UNLOCK,
  });
});

it('returns the value of a key', async () => {
  jest.mocked(getItemAsync).mockImplementationOnce(async (key) => `value of ${key}`);

  expect(await deviceSecureStorage.getItem('key')).toBe('value of key');
});

it('rejects on a read error instead of reporting a missing value', async () => {
  jest.mocked(getItemAsync).mockRejectedValueOnce(new Error('ERR_KEY_CHAIN'));

  await expect(deviceSecureStorage.getItem('key')).rejects.toThrow('ERR_KEY_CHAIN');
});

it('removes a key', async () => {
  await deviceSecureStorage.removeItem('key');

  expect(deleteItemAsync).toHaveBeenCalledWith('key');
});
