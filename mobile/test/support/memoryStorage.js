/** An AsyncStorage of its own for each test phone. `values` is the underlying Map. */
export function createMemoryStorage() {
  const values = new Map();
  const storage = {
    values,
    getAllKeys: async () => [...values.keys()],
    getItem: async (key) => values.get(key) ?? null,
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    setItem: (key, value) => storage.multiSet([[key, value]]),
    multiSet: async (pairs) => pairs.forEach(([key, value]) => values.set(key, value)),
    removeItem: (key) => storage.multiRemove([key]),
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
  };
  return storage;
}

export function createMemoryTokenStorage() {
  let storedTokens = null;
  return {
    readTokens: async () => storedTokens,
    async saveTokens(tokens) {
      storedTokens = tokens;
    },
    async deleteTokens() {
      storedTokens = null;
    },
  };
}
