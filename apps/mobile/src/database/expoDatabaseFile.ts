import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseFile } from './LocalDatabase';

export function createExpoDatabaseFile(fileName: string): DatabaseFile {
  return {
    async open() {
      const database = await openDatabaseAsync(fileName);
      return {
        async queryRows(statement, parameters) {
          const preparedStatement = await database.prepareAsync(statement);
          try {
            const result =
              await preparedStatement.executeForRawResultAsync<Record<string, unknown>>(parameters);
            return await result.getAllAsync();
          } finally {
            await preparedStatement.finalizeAsync();
          }
        },
        close: () => database.closeAsync(),
      };
    },
    delete: () => deleteDatabaseAsync(fileName),
  };
}
