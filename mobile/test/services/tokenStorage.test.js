import * as SecureStore from 'expo-secure-store';

import { tokenStorage } from '../../src/services/tokenStorage';

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getItemAsync: jest.fn(async (key) => items.get(key) ?? null),
    setItemAsync: jest.fn(async (key, text) => items.set(key, text)),
    deleteItemAsync: jest.fn(async (key) => items.delete(key)),
  };
});

const TOKENS = { accessToken: 'access', refreshToken: 'refresh' };

test('saved tokens are read back', async () => {
  await tokenStorage.saveTokens(TOKENS);

  expect(await tokenStorage.readTokens()).toEqual(TOKENS);
});

test('deleted tokens read as null', async () => {
  await tokenStorage.saveTokens(TOKENS);

  await tokenStorage.deleteTokens();

  expect(await tokenStorage.readTokens()).toBeNull();
});

test('tokens have a valid key, stay on this device, and are readable after the first unlock', async () => {
  await tokenStorage.saveTokens(TOKENS);

  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith(expect.stringMatching(/^[\w.-]+$/), expect.any(String), {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

test('a locked keychain rejects, and does not read as signed out', async () => {
  SecureStore.getItemAsync.mockRejectedValueOnce(new Error('User interaction is not allowed.'));

  await expect(tokenStorage.readTokens()).rejects.toThrow('User interaction is not allowed.');
});
