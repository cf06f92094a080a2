import './install.js';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT, npmStep } from './steps.js';

const STAMP = join(ROOT, 'frontend/dist/.built-from');
const NOT_SOURCE = /^(frontend|domain)\/(node_modules|dist|tests|android|ios|\.expo|\.cache)$/;

function sourceFiles(folder) {
  return readdirSync(join(ROOT, folder), { withFileTypes: true }).flatMap((entry) => {
    const path = `${folder}/${entry.name}`;
    if (NOT_SOURCE.test(path)) return [];
    return entry.isDirectory() ? sourceFiles(path) : [path];
  });
}

function sourceHash() {
  const hash = createHash('sha256');
  for (const file of ['package-lock.json', ...['domain', 'frontend'].flatMap(sourceFiles)].sort()) {
    hash.update(file).update(readFileSync(join(ROOT, file)));
  }
  const builtIn = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  return hash.update(JSON.stringify(builtIn.sort())).digest('hex');
}

const wanted = sourceHash();
if (!existsSync(STAMP) || readFileSync(STAMP, 'utf8') !== wanted) {
  npmStep(
    'Building the web app. This takes about a minute.',
    ['run', 'build:web', '-w', 'frontend'],
    {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
  );
  writeFileSync(STAMP, wanted);
}
