export const keychain = new Map();

export const ExpoSecureStore = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getValueWithKeyAsync: async (key) => keychain.get(key)?.value ?? null,
  setValueWithKeyAsync: async (value, key, options) => void keychain.set(key, { value, ...options }),
  deleteValueWithKeyAsync: async (key) => void keychain.delete(key),
};
