// Runs a command with TEST_DATABASE_URL set to a PostgreSQL server that lasts as long as it does.
import { spawnSync } from 'node:child_process';
import { startPostgres } from '../backend/tests/support/postgres.js';

// Ctrl-C ends the command, and must leave this process to stop the server.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => {});

const [program, ...args] = process.argv.slice(2);
const postgres = await startPostgres();
const { status } = spawnSync(program, args, {
  stdio: 'inherit',
  env: { ...process.env, TEST_DATABASE_URL: postgres.url },
});
await postgres.remove();
process.exitCode = status ?? 1;
