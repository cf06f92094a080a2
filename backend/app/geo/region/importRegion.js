import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { buildGraph } from '../routing/buildGraph.js';
import { loadValhalla } from '../routing/engine.js';
import { buildIndex } from './buildIndex.js';
import { replaceRegion } from './store.js';

/**
 * Builds a region and puts it in use. `obtainExtract({scratch, signal, onProgress})` answers with
 * the path of an .osm.pbf, and `onProgress(step, fraction)` hears how far each step is.
 */
export function importRegion(options) {
  const { dataDir, name, obtainExtract, onlyIfNone, signal, onProgress = () => {} } = options;

  async function build(folder) {
    // A machine that cannot run the engine should hear so before a long download.
    await loadValhalla();
    const scratch = path.join(folder, 'scratch');
    await mkdir(scratch);
    const extract = await obtainExtract({ scratch, signal, onProgress });
    const job = { name, extract, folder, scratch, signal, onProgress };
    const { bounds, center } = await buildIndex(job);
    await buildGraph(job);
    await rm(scratch, { recursive: true });
    return { name, bounds, center };
  }

  return replaceRegion(dataDir, build, { onlyIfNone });
}
