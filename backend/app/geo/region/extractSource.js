import { createWriteStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { RegionError } from './RegionError.js';

const isUrl = (source) => /^https?:\/\//i.test(source);

/** "baden-wuerttemberg-latest.osm.pbf" gives "Baden Wuerttemberg". */
function nameFromFile(source) {
  const stem = path.basename(source.split('?')[0]).replace(/(-latest|-\d{6})?(\.osm)?\.pbf$/i, '');
  return stem.replace(/[-_]+/g, ' ').replace(/(^| )\p{L}/gu, (start) => start.toUpperCase());
}

async function requireFile(file) {
  const stats = await stat(file).catch((error) => {
    throw new RegionError(`Cannot read ${file} (${error.code}).`);
  });
  if (!stats.isFile()) throw new RegionError(`${file} is not a file.`);
  return file;
}

async function download(url, { scratch, signal, onProgress }) {
  const file = path.join(scratch, 'download.osm.pbf');
  try {
    const response = await fetch(url, { signal });
    if (!response.ok) throw new Error(`the server answered ${response.status}`);
    const size = Number(response.headers.get('content-length')) || Infinity;
    async function* counted(chunks) {
      let received = 0;
      for await (const chunk of chunks) {
        onProgress('Downloading', Math.min(1, (received += chunk.length) / size));
        yield chunk;
      }
    }
    await pipeline(response.body, counted, createWriteStream(file));
  } catch (error) {
    signal?.throwIfAborted();
    throw new RegionError(`The download failed: ${error.cause?.message || error.message}.`);
  }
  return file;
}

/** The `name` and `obtainExtract` of `importRegion`, for the path or address of an .osm.pbf. */
export const extractSource = (source) => ({
  name: nameFromFile(source),
  obtainExtract: (job) => (isUrl(source) ? download(source, job) : requireFile(source)),
});
