// Copies the statements of drizzle/*.sql into a JSON module, which needs no bundler configuration.
import { mkdirSync, writeFileSync } from 'node:fs';
import { readMigrationFiles } from 'drizzle-orm/migrator';

const migrations = readMigrationFiles({ migrationsFolder: 'drizzle' }).map(({ sql }) => sql);
mkdirSync('src/database/generated', { recursive: true });
writeFileSync('src/database/generated/migrations.json', `${JSON.stringify(migrations, null, 2)}\n`);
