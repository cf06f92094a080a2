import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { buildGraph } from '../routing/buildGraph.js';
import { replaceRegion } from './store.js';

/**
 * Builds a region and puts it in use. `obtainExtract(scratch)` answers with the path of an
 * .osm.pbf, and `onProgress(step, fraction)` hears how far each step is.
 */
export function importRegion({ dataDir, name, obtainExtract, signal, onProgress = () => {} }) {
  return replaceRegion(dataDir, async (folder) => {
    const scratch = path.join(folder, 'scratch');
    await mkdir(scratch);
    const extract = await obtainExtract(scratch);
    const job = { extract, folder, scratch, signal, onProgress };
    const { createOSMStream } = await import('osm-pbf-parser-node');
    const { bbox } = (await createOSMStream(extract).next()).value;
    const bounds = [bbox.left, bbox.bottom, bbox.right, bbox.top].map((value) => value / 1e9);
    const center = { lat: (bounds[1] + bounds[3]) / 2, lon: (bounds[0] + bounds[2]) / 2 };
    await buildGraph(job);
    await rm(scratch, { recursive: true });
    return { name, bounds, center };
  });
}
