import type { TokenVault } from '@friends/client/ports';
import * as SecureStore from 'expo-secure-store';

const KEY = 'token';

// Readable while the phone is locked, for syncing in the background; never restored to another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureVault: TokenVault = {
  read: () => SecureStore.getItemAsync(KEY, OPTIONS),
  write: (token) =>
    token === null
      ? SecureStore.deleteItemAsync(KEY, OPTIONS)
      : SecureStore.setItemAsync(KEY, token, OPTIONS),
};
