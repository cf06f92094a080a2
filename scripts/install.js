import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT, fail, npmStep } from './steps.js';

const readJson = (file) => JSON.parse(readFileSync(join(ROOT, file), 'utf8'));

function requireNode() {
  const oldest = readJson('package.json').engines.node.replace('>=', '');
  if (process.versions.node.localeCompare(oldest, 'en', { numeric: true }) < 0) {
    fail(`Rally Roadbook needs Node.js ${oldest} or newer. This is ${process.version}.`);
  }
}

/** npm writes its record of node_modules last, so an interrupted install has none. */
function isInstalled() {
  const record = 'node_modules/.package-lock.json';
  if (!existsSync(join(ROOT, record))) return false;
  const installed = readJson(record).packages;
  return Object.entries(readJson('package-lock.json').packages).every(
    ([path, { version, optional }]) =>
      !path.includes('node_modules') || optional || installed[path]?.version === version,
  );
}

requireNode();
if (!isInstalled()) {
  npmStep('Installing packages. This takes a few minutes if SQLite has to be compiled.', [
    'ci',
    '--include=dev',
    '--no-audit',
    '--no-fund',
    // `npm pack --dry-run` would pass its flag on.
    '--no-dry-run',
  ]);
}
