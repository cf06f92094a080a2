import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PACKAGE_DIR } from '../../app/core/paths.js';
import { createClient, signUp } from './client.js';
import { linkDemoRegion } from './demoRegion.js';
import { createStorage } from './storage.js';

export const CLI = [process.execPath, join(PACKAGE_DIR, 'backend/scripts/cli.js')];

/** Runs away from the checkout, where a developer's own `.env` may lie. */
function start([program, ...args], env, cwd = tmpdir()) {
  const child = spawn(program, args, { cwd, env: { ...process.env, ...env } });
  const run = { child, output: '' };
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (data) => (run.output += data));
  }
  run.ended = once(child, 'close').then(([code]) => ({ code, output: run.output }));
  return run;
}

/** Runs `rally-roadbook ARGS` to its end, and gives `{code, output}`. */
export const runCommand = (args, env, cwd) => start([...CLI, ...args], env, cwd).ended;

/** `rally-roadbook serve` as a process of its own. `stop(signal)` gives `{code, output}`. */
export async function spawnServer(env, { command = CLI, cwd } = {}) {
  const run = start([...command, 'serve'], env, cwd);
  const url = await new Promise((resolve, reject) => {
    run.child.stdout.on('data', function lookForAddress() {
      const found = /is at (http\S+)\n/.exec(run.output);
      if (!found) return;
      run.child.stdout.off('data', lookForAddress);
      resolve(found[1]);
    });
    run.ended.then(
      ({ output }) => reject(new Error(`The server did not start:\n${output}`)),
      reject,
    );
  });

  const server = {
    url,
    pid: run.child.pid,
    output: () => run.output,
    signUp: (displayName) => signUp(server, displayName),
    /** The same person, talking to this server. */
    as: (person) => ({ ...person, ...createClient(server, person.token) }),
    stop(signal = 'SIGTERM') {
      run.child.kill(signal);
      return run.ended;
    },
  };
  server.anonymous = createClient(server);
  return server;
}

/** Storage whose `serve(env, options)` spawns a server on it. All of it goes when the test ends. */
export async function storageForTest(t, { region = true, ...options } = {}) {
  const storage = await createStorage(options);
  if (region) await linkDemoRegion(storage.dataDir);
  const starts = [];
  t.after(async () => {
    for (const { value: server } of await Promise.allSettled(starts)) await server?.stop('SIGKILL');
    await storage.remove();
  });
  return {
    ...storage,
    serve(env, spawnOptions) {
      starts.push(spawnServer({ ...storage.env, ...env }, spawnOptions));
      return starts.at(-1);
    },
  };
}
