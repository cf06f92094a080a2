// These scripts run before anything is installed, so they import only Node's own modules.
import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

export function fail(message) {
  console.error(message);
  process.exit(1);
}

/** Runs npm with its progress on standard error, which keeps `npm pack --json` readable. */
export function npmStep(title, args, env) {
  console.error(`\n${title}\n`);
  const { status } = spawnSync('npm', args, {
    cwd: ROOT,
    stdio: ['ignore', process.stderr, process.stderr],
    env: { ...process.env, ...env },
  });
  if (status !== 0) fail(`\n"npm ${args.join(' ')}" failed. Its messages above say why.`);
}
