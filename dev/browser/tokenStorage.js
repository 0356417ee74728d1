const TOKENS_KEY = 'dev/tokens';

export const tokenStorage = {
  readTokens: async () => JSON.parse(localStorage.getItem(TOKENS_KEY)),
  saveTokens: async (tokens) => localStorage.setItem(TOKENS_KEY, JSON.stringify(tokens)),
  deleteTokens: async () => localStorage.removeItem(TOKENS_KEY),
};
