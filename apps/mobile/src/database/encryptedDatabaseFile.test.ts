import { createMemorySecureStorage } from '../../test/memorySecureStorage';
import { createEncryptedDatabaseFile } from './encryptedDatabaseFile';

const mockSqlite = {
  statements: [] as string[],
  cipherVersionRows: [['4.7.0']],
  deleteDatabaseAsync: jest.fn(),
};

jest.mock('expo-sqlite', () => ({
  deleteDatabaseAsync: async () => void mockSqlite.deleteDatabaseAsync(),
  openDatabaseAsync: async () => ({
    closeAsync: jest.fn(),
    async prepareAsync(statement: string) {
      mockSqlite.statements.push(statement);
      return {
        finalizeAsync: jest.fn(),
        executeForRawResultAsync: async () => ({
          getAllAsync: async () => mockSqlite.cipherVersionRows,
        }),
      };
    },
  }),
}));

beforeEach(() => {
  mockSqlite.statements = [];
  mockSqlite.cipherVersionRows = [['4.7.0']];
  mockSqlite.deleteDatabaseAsync.mockClear();
});

it('sets a 256-bit key before any other statement', async () => {
  await createEncryptedDatabaseFile(createMemorySecureStorage()).open();

  expect(mockSqlite.statements[0]).toMatch(/^PRAGMA key = "x'[0-9a-f]{64}'"$/);
});

it('recreates the file only when the key is absent', async () => {
  const file = createEncryptedDatabaseFile(createMemorySecureStorage());

  await file.open();
  await file.open();

  expect(mockSqlite.deleteDatabaseAsync).toHaveBeenCalledTimes(1);
});

it('keeps the file when the key cannot be read', async () => {
  const secureStorage = {
    ...createMemorySecureStorage(),
    getItem: () => Promise.reject(new Error('keychain is locked')),
  };

  await expect(createEncryptedDatabaseFile(secureStorage).open()).rejects.toThrow(
    'keychain is locked',
  );

  expect(mockSqlite.deleteDatabaseAsync).not.toHaveBeenCalled();
});

it('rejects a build without SQLCipher', async () => {
  mockSqlite.cipherVersionRows = [];

  await expect(createEncryptedDatabaseFile(createMemorySecureStorage()).open()).rejects.toThrow(
    'SQLCipher',
  );
});
