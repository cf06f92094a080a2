import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

async function administer(serverUrl, statement) {
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

async function createDatabase(serverUrl) {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(serverUrl, `create database ${name}`);
  return {
    url: Object.assign(new URL(serverUrl), { pathname: name }).href,
    drop: () => administer(serverUrl, `drop database ${name} with (force)`),
  };
}

/**
 * An empty data folder, and the settings that lead to it. With TEST_DATABASE_URL it comes with a
 * new database on that PostgreSQL server.
 */
export async function createStorage({ postgresUrl = process.env.TEST_DATABASE_URL } = {}) {
  const dataDir = await mkdtemp(join(tmpdir(), 'roadbook-test-'));
  const database = postgresUrl ? await createDatabase(postgresUrl) : undefined;
  return {
    dataDir,
    env: { DATA_DIR: dataDir, DATABASE_URL: database?.url ?? '', PORT: '0', LOG_LEVEL: 'debug' },
    async remove() {
      await database?.drop();
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}

/** The steps that docs/hosting.md gives. */
export async function restoreBackup(backupDir, { dataDir, env }) {
  await cp(backupDir, dataDir, { recursive: true });
  if (!env.DATABASE_URL) return;
  const dump = join(backupDir, 'roadbook.pgdump');
  execFileSync('pg_restore', ['--no-owner', '--dbname', env.DATABASE_URL, dump]);
}
