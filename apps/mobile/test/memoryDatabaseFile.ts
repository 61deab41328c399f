import { DatabaseSync } from 'node:sqlite';

import type { DatabaseFile } from '../src/database/LocalDatabase';

/** Real SQLite in memory. Its contents survive `close`, like those of a file. */
export function createMemoryDatabaseFile(): DatabaseFile {
  let database = new DatabaseSync(':memory:');
  return {
    open: async () => ({
      async queryRows(statement, parameters) {
        const preparedStatement = database.prepare(statement);
        preparedStatement.setReturnArrays(true);
        // Array.from creates the arrays in the test's realm, where strict equality checks run.
        return Array.from(preparedStatement.all(...parameters) as unknown as unknown[][]);
      },
      close: async () => undefined,
    }),
    async delete() {
      database = new DatabaseSync(':memory:');
    },
  };
}
