/** The part of AsyncStorage's interface that the app uses, over the Map `values`. */
export function createMemoryStorage(values = new Map()) {
  return {
    getItem: async (key) => values.get(key) ?? null,
    getAllKeys: async () => [...values.keys()],
    async setItem(key, value) {
      values.set(key, value);
    },
    async removeItem(key) {
      values.delete(key);
    },
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
  };
}

/** Wraps `storage` with switches that make it full or unreadable. */
export function createFakeStorage(storage = createMemoryStorage()) {
  let isFull = false;
  let isUnreadable = false;

  return {
    getAllKeys: () => storage.getAllKeys(),
    removeItem: (key) => storage.removeItem(key),
    multiRemove: (keys) => storage.multiRemove(keys),
    async getItem(key) {
      if (isUnreadable) throw new Error(`Cannot read key "${key}": storage is unreadable`);
      return storage.getItem(key);
    },
    async setItem(key, value) {
      if (isFull) throw new Error(`Cannot write key "${key}": storage is full`);
      return storage.setItem(key, value);
    },

    setFull(nextIsFull) {
      isFull = nextIsFull;
    },
    setUnreadable(nextIsUnreadable) {
      isUnreadable = nextIsUnreadable;
    },
  };
}
