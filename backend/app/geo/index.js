import { Refusal } from '#domain/refusal.js';
import { openRegion } from './region/openRegion.js';
import { readManifest } from './region/store.js';
import { timeZoneAt } from './timeZones.js';

/**
 * Routing, place search and map tiles for the region in `dataDir`. Nothing loads before its first
 * use, and a region that is imported meanwhile takes over at the next call.
 */
export function openGeo({ dataDir, log }) {
  let open = null;

  function current() {
    const manifest = readManifest(dataDir);
    if (!manifest) throw new Refusal('no_region');
    if (open?.folder !== manifest.folder) {
      open?.close();
      open = openRegion(manifest, log);
    }
    return open;
  }

  return {
    region() {
      const manifest = readManifest(dataDir);
      if (!manifest) return null;
      const { name, bounds, center, builtAt } = manifest;
      return { name, bounds, center, builtAt };
    },
    route: async (points, roadOptions) => current().route(points, roadOptions),
    roadTile: async (tile) => current().roadTile(tile),
    timeZoneAt,
    close() {
      open?.close();
      open = null;
    },
  };
}
