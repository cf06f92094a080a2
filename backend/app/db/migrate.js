import fs from 'node:fs/promises';
import path from 'node:path';
import { FileMigrationProvider, Migrator } from 'kysely';
import { SetupError } from '../core/errors.js';

const provider = new FileMigrationProvider({
  fs,
  path,
  migrationFolder: path.join(import.meta.dirname, 'migrations'),
});

async function appliedMigrations(db) {
  const tables = await db.introspection.getTables({ withInternalKyselyTables: true });
  if (!tables.some(({ name }) => name === 'kysely_migration')) return [];
  const rows = await db.selectFrom('kyselyMigration').select('name').execute();
  return rows.map(({ name }) => name);
}

export async function migrate(db) {
  const known = Object.keys(await provider.getMigrations());
  const applied = await appliedMigrations(db);

  const unknown = applied.filter((name) => !known.includes(name));
  if (unknown.length > 0) {
    throw new SetupError(
      `The database was written by a newer release (migration ${unknown.join(', ')}). ` +
        'It has not been changed. Run that release, or restore a backup from before the upgrade.',
    );
  }
  if (applied.length === known.length) return;

  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error;
}
