import { roadTile } from '../atlas/roadTiles.js';
import { openEngine } from '../routing/engine.js';
import { findRoute } from '../routing/findRoute.js';

/** Everything that reads one built region. */
export function openRegion({ folder, bounds }, log) {
  const engine = openEngine(folder, log);
  return {
    folder,
    route: (points, roadOptions) => findRoute(engine, bounds, points, roadOptions),
    roadTile: (tile) => roadTile(engine, tile),
    close() {},
  };
}
