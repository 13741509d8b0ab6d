// Copies drizzle-kit's SQL files into one JSON module, which both Metro and Node can import.
import { writeFileSync } from 'node:fs';
import { readMigrationFiles } from 'drizzle-orm/migrator';

const migrationsFolder = 'src/database/migrations';
const statements = readMigrationFiles({ migrationsFolder }).map((migration) => migration.sql);
writeFileSync(`${migrationsFolder}/statements.json`, JSON.stringify(statements, null, 2) + '\n');
