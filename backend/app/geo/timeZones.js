import { LRUCache } from 'lru-cache';

let loading;

async function loadFinder() {
  const { find, setCache } = await import('geo-tz');
  // Its own cache keeps every boundary that it has ever read.
  setCache({ store: new LRUCache({ max: 200 }) });
  return find;
}

/** The IANA name of the time zone at a point, anywhere on Earth. */
export async function timeZoneAt({ lat, lon }) {
  const find = await (loading ??= loadFinder());
  return find(lat, lon)[0];
}
