import { getRandomValues } from 'expo-crypto';

import type { SecureStorage } from '../services/storage/secureStorage';
import { createExpoDatabaseFile } from './expoDatabaseFile';
import type { DatabaseFile } from './LocalDatabase';

const KEY_BYTE_COUNT = 32;

function generateKey(): string {
  const bytes = getRandomValues(new Uint8Array(KEY_BYTE_COUNT));
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** A SQLCipher database whose key never leaves this device. */
export function createEncryptedDatabaseFile(secureStorage: SecureStorage): DatabaseFile {
  const file = createExpoDatabaseFile('tidelle.db');

  async function createKey(): Promise<string> {
    // A file restored from a backup is unreadable without its key. Deleting a missing file
    // rejects, so opening it first guarantees that it exists.
    await (await file.open()).close();
    await file.delete();
    const key = generateKey();
    await secureStorage.setItem('databaseKey', key);
    return key;
  }

  return {
    async open() {
      const key = (await secureStorage.getItem('databaseKey')) ?? (await createKey());
      const connection = await file.open();
      await connection.queryRows(`PRAGMA key = "x'${key}'"`, []);
      const cipherVersionRows = await connection.queryRows('PRAGMA cipher_version', []);
      if (cipherVersionRows.length === 0) {
        await connection.close();
        throw new Error('PRAGMA cipher_version is empty: this build does not include SQLCipher');
      }
      return connection;
    },
    async delete() {
      await secureStorage.removeItem('databaseKey');
      await file.delete();
    },
  };
}
