import { Mutex } from 'async-mutex';
import { sql } from 'drizzle-orm';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import migrations from './generated/migrations.json';

// With one connection, an exclusive lock avoids a file check before each statement.
// temp_store keeps the statement journal of a bulk write out of temporary files.
const CONNECTION_PRAGMAS = [
  'PRAGMA locking_mode = EXCLUSIVE',
  'PRAGMA journal_mode = WAL',
  'PRAGMA temp_store = MEMORY',
  'PRAGMA cache_size = -16000',
];

type SqlValue = string | number | null;

interface DatabaseConnection {
  /** Each row is an array of column values. */
  queryRows(statement: string, parameters: SqlValue[]): Promise<unknown[][]>;
  close(): Promise<void>;
}

export interface DatabaseFile {
  open(): Promise<DatabaseConnection>;
  delete(): Promise<void>;
}

export type Queries = Pick<
  SqliteRemoteDatabase,
  'select' | 'insert' | 'update' | 'delete' | 'values'
>;

async function applyMigrations(orm: SqliteRemoteDatabase): Promise<void> {
  const [schemaVersion] = await orm.get<[number]>(sql`PRAGMA user_version`);
  if (schemaVersion > migrations.length) {
    throw new Error(`user_version ${schemaVersion} exceeds the supported ${migrations.length}`);
  }
  if (schemaVersion === migrations.length) return;
  await orm.transaction(async (transaction) => {
    for (const statement of migrations.slice(schemaVersion).flat()) {
      await transaction.run(sql.raw(statement));
    }
    await transaction.run(sql.raw(`PRAGMA user_version = ${migrations.length}`));
  });
}

async function openDatabase(file: DatabaseFile) {
  const connection = await file.open();
  const orm = drizzle(async (statement, parameters: SqlValue[], method) => {
    const rows = await connection.queryRows(statement, parameters);
    return { rows: (method === 'get' ? rows[0] : rows) as unknown[] };
  });
  try {
    for (const pragma of CONNECTION_PRAGMAS) await connection.queryRows(pragma, []);
    await applyMigrations(orm);
  } catch (error) {
    await connection.close();
    throw error;
  }
  return { connection, orm };
}

/** Serializes access to the single SQLite connection, which opens on first use. */
export class LocalDatabase {
  private readonly mutex = new Mutex();
  private handle: Awaited<ReturnType<typeof openDatabase>> | null = null;

  constructor(private readonly file: DatabaseFile) {}

  read<Result>(operation: (queries: Queries) => Promise<Result>): Promise<Result> {
    return this.runExclusive(operation);
  }

  /** Runs `operation` in a transaction. Synced tables are written through `RecordStore`. */
  write<Result>(operation: (queries: Queries) => Promise<Result>): Promise<Result> {
    return this.runExclusive((orm) => orm.transaction(operation));
  }

  close(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await this.handle?.connection.close();
      this.handle = null;
    });
  }

  erase(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      // Deleting a missing file fails, so a closed database is opened first.
      const connection = this.handle?.connection ?? (await this.file.open());
      this.handle = null;
      await connection.close();
      await this.file.delete();
    });
  }

  private runExclusive<Result>(operation: (orm: SqliteRemoteDatabase) => Promise<Result>) {
    return this.mutex.runExclusive(async () => {
      this.handle ??= await openDatabase(this.file);
      return operation(this.handle.orm);
    });
  }
}
