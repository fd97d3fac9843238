/** storage has the Web Storage methods. Like AsyncStorage, this takes strings only. */
export function createSettingsStorage(storage) {
  return {
    getItem: async key => storage.getItem(key),
    removeItem: async key => storage.removeItem(key),
    async setItem(key, value) {
      if (typeof value !== 'string') {
        throw new TypeError(
          `value for key "${key}" must be a string, got ${typeof value}`,
        );
      }
      storage.setItem(key, value);
    },
  };
}
