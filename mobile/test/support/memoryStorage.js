/** An AsyncStorage of its own for each test phone. `values` is the underlying Map. Writes fail while `isFull`. */
export function createMemoryStorage() {
  const values = new Map();
  const storage = {
    values,
    isFull: false,
    getAllKeys: async () => [...values.keys()],
    getItem: async (key) => values.get(key) ?? null,
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    setItem: (key, value) => storage.multiSet([[key, value]]),
    async multiSet(pairs) {
      if (storage.isFull) {
        throw new Error('database or disk is full');
      }
      pairs.forEach(([key, value]) => values.set(key, value));
    },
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
