import { VectorTile } from '@mapbox/vector-tile';
import Pbf from 'pbf';

export function tileAt({ lat, lon }, z) {
  const y = (1 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / Math.PI) / 2;
  return { z, x: Math.floor(((lon + 180) / 360) * 2 ** z), y: Math.floor(y * 2 ** z) };
}

/** A vector tile's features, by layer. */
export const readTile = (bytes) =>
  Object.fromEntries(
    Object.entries(new VectorTile(new Pbf(bytes)).layers).map(([name, layer]) => [
      name,
      Array.from({ length: layer.length }, (_, index) => layer.feature(index)),
    ]),
  );
