import * as SecureStore from 'expo-secure-store';

type SecretName = 'sessionToken' | 'rejectedToken' | 'databaseKey';

export interface SecureStorage {
  /** Resolves to `null` for a missing value and rejects when the read fails. */
  getItem(name: SecretName): Promise<string | null>;
  setItem(name: SecretName, value: string): Promise<void>;
  removeItem(name: SecretName): Promise<void>;
}

export function createSecureStorage(): SecureStorage {
  // Audio playback reads the token while the device is locked.
  const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
  return {
    getItem: (name) => SecureStore.getItemAsync(name, options),
    setItem: (name, value) => SecureStore.setItemAsync(name, value, options),
    removeItem: (name) => SecureStore.deleteItemAsync(name, options),
  };
}
