import { open } from 'node:fs/promises';

/** Resolves once a file's content, or a folder's list of names, would survive a power cut. */
export async function syncToDisk(path) {
  const handle = await open(path);
  await handle.sync().finally(() => handle.close());
}
