import { PostgresDialect } from 'kysely';
import pg from 'pg';
import { createPostgresEvents } from './postgresEvents.js';

// Counts and sums would come as strings, unlike SQLite's.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);

export function connect({ databaseUrl }, log) {
  const config = {
    connectionString: databaseUrl,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    types,
  };
  const pool = new pg.Pool(config);
  // A lost connection fails its own query. Unheard, its error event would also end the process.
  pool.on('connect', (client) => client.on('error', () => {}));
  pool.on('error', (err) => log.warn({ err }, 'Lost an idle database connection'));

  return { dialect: new PostgresDialect({ pool }), events: createPostgresEvents(config, log) };
}
