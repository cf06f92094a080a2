import { once } from 'node:events';
import { createLog } from '../../app/core/logging.js';
import { startServer } from '../../app/server.js';

export async function run(settings) {
  const stopAsked = Promise.race(['SIGTERM', 'SIGINT'].map((signal) => once(process, signal)));
  const log = createLog(settings);
  const server = await startServer(settings, log);
  console.log(`Rally Roadbook is at ${server.url}`);

  await stopAsked;
  await server.close();
  log.info('Stopped');
}
