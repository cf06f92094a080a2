import { VERSION } from '../core/version.js';

const canQuery = (db) =>
  db
    .selectFrom('users')
    .select('id')
    .limit(1)
    .execute()
    .then(
      () => true,
      () => false,
    );

export async function checkHealth({ db, events, geo, settings }) {
  const reachable = events.isListening() && (await canQuery(db));
  const region = geo.region();
  const statusWhenReachable = region ? 'ok' : 'degraded';
  return {
    status: reachable ? statusWhenReachable : 'down',
    version: VERSION,
    database: { kind: settings.databaseUrl ? 'postgresql' : 'sqlite', reachable },
    region: region && { name: region.name, builtAt: region.builtAt },
  };
}
