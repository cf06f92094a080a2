import { execFile, execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chown, mkdtemp, readdir, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

async function programsDir() {
  if (process.env.POSTGRES_BIN) return process.env.POSTGRES_BIN;
  const versions = await readdir(DEBIAN_VERSIONS);
  return join(DEBIAN_VERSIONS, `${Math.max(...versions)}`, 'bin');
}

// PostgreSQL refuses to run as root.
function unprivilegedUser() {
  if (process.getuid() !== 0) return { uid: process.getuid(), gid: process.getgid() };
  const idOf = (flag) => Number(execFileSync('id', [flag, 'postgres']));
  return { uid: idOf('-u'), gid: idOf('-g') };
}

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/** A PostgreSQL server of the caller's own, in a temporary folder. */
export async function startPostgres() {
  const [bin, port, user] = [await programsDir(), await freePort(), unprivilegedUser()];
  const dir = await mkdtemp(join(tmpdir(), 'roadbook-postgres-'));
  await chown(dir, user.uid, user.gid);
  const run = (program, ...args) =>
    promisify(execFile)(join(bin, program), ['-D', 'data', ...args], { ...user, cwd: dir });

  const options = `-h 127.0.0.1 -p ${port} -k ${dir} -c max_connections=300`;
  const start = () => run('pg_ctl', '--log=log', '-o', options, 'start');
  const stop = (mode) => run('pg_ctl', `--mode=${mode}`, 'stop');

  await run('initdb', '--auth=trust', '--username=postgres', '--encoding=UTF8', '--no-sync');
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    stop,
    async remove() {
      await stop('immediate');
      await rm(dir, { recursive: true });
    },
  };
}
