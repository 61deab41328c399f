import { createMemoryDatabaseFile } from '../../test/memoryDatabaseFile';
import { LocalDatabase } from './LocalDatabase';
import { readLocalValue, writeLocalValue } from './localValues';

const COUNTER = { key: 'counter', defaultValue: 0 };

it('serializes concurrent transactions', async () => {
  const database = new LocalDatabase(createMemoryDatabaseFile());
  const incrementCounter = () =>
    database.write(async (queries) =>
      writeLocalValue(queries, COUNTER, (await readLocalValue(queries, COUNTER)) + 1),
    );

  await Promise.all(Array.from({ length: 20 }, incrementCounter));

  expect(await database.read((queries) => readLocalValue(queries, COUNTER))).toBe(20);
});

it('rolls back a failed transaction', async () => {
  const database = new LocalDatabase(createMemoryDatabaseFile());

  const transaction = database.write(async (queries) => {
    await writeLocalValue(queries, COUNTER, 1);
    throw new Error('operation failed');
  });

  await expect(transaction).rejects.toThrow('operation failed');
  expect(await database.read((queries) => readLocalValue(queries, COUNTER))).toBe(0);
});

it('rejects a file from a newer release', async () => {
  const file = createMemoryDatabaseFile();
  await (await file.open()).queryRows('PRAGMA user_version = 999', []);

  await expect(
    new LocalDatabase(file).read((queries) => readLocalValue(queries, COUNTER)),
  ).rejects.toThrow('user_version 999');
});
