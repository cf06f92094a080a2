import { readdir, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { syncToDisk } from '../../core/files.js';
import { mediaDir } from '../../core/paths.js';

const URL_PREFIX = '/api/v1/media/';
const SUFFIXES = { full: '.jpg', thumb: '.thumb.jpg' };

export const photoUrlOf = (id) => URL_PREFIX + id;

export const photoFile = ({ settings }, url, size) =>
  join(mediaDir(settings.dataDir), url.slice(URL_PREFIX.length) + SUFFIXES[size]);

/** Resolves once the files would survive a power cut. `images` holds the bytes of each size. */
export async function writePhotoFiles(ctx, url, images) {
  for (const [size, bytes] of Object.entries(images)) {
    await writeFile(photoFile(ctx, url, size), bytes, { flush: true });
  }
  await syncToDisk(mediaDir(ctx.settings.dataDir));
}

export async function removePhotoFiles(ctx, url) {
  for (const size of Object.keys(SUFFIXES)) await rm(photoFile(ctx, url, size), { force: true });
}

/** The photos on disk that are not among `knownUrls` and were written before `instant`. */
export async function strayPhotoUrls({ settings }, knownUrls, instant) {
  const dir = mediaDir(settings.dataDir);
  const strays = new Set();
  for (const name of await readdir(dir)) {
    const url = photoUrlOf(name.split('.')[0]);
    if (!name.endsWith('.jpg') || knownUrls.has(url)) continue;
    if ((await stat(join(dir, name))).mtime < instant) strays.add(url);
  }
  return strays;
}
