#!/usr/bin/env node
import { program } from 'commander';
import { SetupError } from '../app/core/errors.js';
import { parseSettings, readEnvironment } from '../app/core/settings.js';
import { VERSION } from '../app/core/version.js';

/** Each command loads only its own code, and gets the settings ahead of its arguments. */
const lazily =
  (load) =>
  async (...args) => {
    const settings = parseSettings(readEnvironment());
    const { run } = await load();
    await run(settings, ...args);
  };

program
  .name('rally-roadbook')
  .description('Settings come from the environment or from .env: see docs/hosting.md.')
  .version(VERSION);

program
  .command('serve')
  .description('serve the app and its API')
  .action(lazily(() => import('./commands/serve.js')));

program
  .command('region')
  .description('build roads, search and map from an OpenStreetMap extract (.osm.pbf)')
  .argument('<file-or-url>')
  .option('--name <name>', 'what the app calls the region')
  .action(lazily(() => import('./commands/region.js')));

program
  .command('backup')
  .description('copy the database and the photos to a new folder, also while serving')
  .argument('<dir>')
  .action(lazily(() => import('./commands/backup.js')));

program
  .command('reset-password')
  .description('give an account a new password and sign it out everywhere')
  .argument('<email>')
  .action(lazily(() => import('./commands/resetPassword.js')));

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof SetupError) && !['Refusal', 'RegionError'].includes(error.name))
    throw error;
  program.error(error.message);
}
