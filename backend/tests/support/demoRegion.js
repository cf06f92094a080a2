import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { buildDemoRegion } from '../../app/geo/region/demoRegion.js';
import { readManifest } from '../../app/geo/region/store.js';

const GEO_SOURCE = fileURLToPath(new URL('../../app/geo', import.meta.url));
const CACHE = fileURLToPath(new URL('../../../.cache/demo-region', import.meta.url));

/** Places in Montevideo, west to east. Every pair has a route. */
export const PLACES = {
  cerro: { name: 'Fortaleza del Cerro', lat: -34.8888, lon: -56.2593 },
  port: { name: 'Mercado del Puerto', lat: -34.9056, lon: -56.2116 },
  prado: { name: 'Rosedal del Prado', lat: -34.8597, lon: -56.2056 },
  plaza: { name: 'Plaza Independencia', lat: -34.9068, lon: -56.1997 },
  palace: { name: 'Palacio Legislativo', lat: -34.8921, lon: -56.1874 },
  rodo: { name: 'Parque Rodó', lat: -34.9136, lon: -56.1656 },
  lighthouse: { name: 'Punta Carretas', lat: -34.9288, lon: -56.1603 },
  stadium: { name: 'Estadio Centenario', lat: -34.8935, lon: -56.1553 },
  pocitos: { name: 'Playa Pocitos', lat: -34.9114, lon: -56.1465 },
  buceo: { name: 'Puerto del Buceo', lat: -34.9069, lon: -56.1331 },
  malvin: { name: 'Playa Malvín', lat: -34.8962, lon: -56.1046 },
  carrasco: { name: 'Hotel Carrasco', lat: -34.8908, lon: -56.0553 },
};

/** Refused with the cause `outside_region`. */
export const PARIS = { name: 'Paris', lat: 48.8566, lon: 2.3522 };

/** Inside the region, but refused with the cause `no_road_near`. */
export const OPEN_WATER = { name: 'Río de la Plata', lat: -34.936, lon: -55.988 };

function geoSourceHash() {
  const hash = createHash('sha256');
  for (const file of readdirSync(GEO_SOURCE, { recursive: true }).sort()) {
    if (file.endsWith('.js')) hash.update(readFileSync(path.join(GEO_SOURCE, file)));
  }
  return hash.digest('hex').slice(0, 12);
}

async function buildOnce() {
  const dataDir = path.join(CACHE, geoSourceHash());
  // Test files run as parallel processes: one builds, and the others wait for it.
  if (!readManifest(dataDir)) await buildDemoRegion({ dataDir });
  return dataDir;
}

let building;

/** A data folder with the demo region, shared by all tests and only to be read. */
export const demoRegionDataDir = () => (building ??= buildOnce());

/** Gives a test's own data folder the shared demo region. */
export async function linkDemoRegion(dataDir) {
  symlinkSync(path.join(await demoRegionDataDir(), 'regions'), path.join(dataDir, 'regions'));
}
