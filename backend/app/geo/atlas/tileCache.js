import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { LRUCache } from 'lru-cache';
import { boxesMeet } from '../boxes.js';
import { tileBox } from '../mercator.js';

const CACHE_BYTES = 24 * 1024 * 1024;
const ENTRY_OVERHEAD_BYTES = 200;
const EMPTY = Buffer.alloc(0);

/** Wraps `draw(tile)` to give gzipped bytes, none for an empty tile, and to draw each tile once. */
export function cachedTiles(bounds, draw) {
  const cache = new LRUCache({
    maxSize: CACHE_BYTES,
    sizeCalculation: (bytes) => bytes.length + ENTRY_OVERHEAD_BYTES,
    ignoreFetchAbort: true,
    async fetchMethod(key, stale, { context: tile }) {
      const bytes = await draw(tile);
      return bytes.length > 0 ? promisify(gzip)(bytes) : EMPTY;
    },
  });
  return async (tile) =>
    boxesMeet(bounds, tileBox(tile, 0))
      ? cache.fetch(`${tile.z}/${tile.x}/${tile.y}`, { context: tile })
      : EMPTY;
}
