import * as SecureStore from 'expo-secure-store';

const TOKENS_KEY = 'hoistbook.tokens';
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStorage = {
  /** Resolves to `{ accessToken, refreshToken }` or null. Rejects while the keychain is locked. */
  async readTokens() {
    return JSON.parse(await SecureStore.getItemAsync(TOKENS_KEY, OPTIONS));
  },

  saveTokens(tokens) {
    return SecureStore.setItemAsync(TOKENS_KEY, JSON.stringify(tokens), OPTIONS);
  },

  deleteTokens() {
    return SecureStore.deleteItemAsync(TOKENS_KEY, OPTIONS);
  },
};
