import { Presets, SingleBar } from 'cli-progress';
import { extractSource } from '../app/geo/region/extractSource.js';
import { RegionError } from '../app/geo/region/RegionError.js';
import { readManifest } from '../app/geo/region/store.js';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM'];

/** Runs `work(onProgress)` with one progress bar for each step that it reports. */
async function withProgressBars(work) {
  const options = {
    format: '{step} {bar} {percentage}% {duration_formatted}',
    noTTYOutput: true,
    notTTYSchedule: 10_000,
  };
  let bar;
  let shownStep;
  function onProgress(step, fraction) {
    if (step !== shownStep) {
      bar?.update(1);
      bar?.stop();
      bar = new SingleBar(options, Presets.shades_classic);
      bar.start(1, 0, { step: (shownStep = step).padEnd(24) });
    }
    bar.update(fraction);
  }
  try {
    return await work(onProgress);
  } finally {
    bar?.stop();
  }
}

/** The `region` command. An error's message says why it failed and what is still in use. */
export async function loadRegion({ dataDir, source, name }) {
  const { importRegion } = await import('../app/geo/region/importRegion.js');
  const interruption = new AbortController();
  const interrupt = () => interruption.abort();
  for (const signal of STOP_SIGNALS) process.once(signal, interrupt);
  try {
    const job = { dataDir, ...extractSource(source), ...(name && { name }) };
    const region = await withProgressBars((onProgress) =>
      importRegion({ ...job, signal: interruption.signal, onProgress }),
    );
    console.log(
      `The region is now ${region.name}. A running server uses it from its next request.`,
    );
  } catch (cause) {
    const reason = interruption.signal.aborted ? 'The import was interrupted.' : cause.message;
    const kept = readManifest(dataDir);
    throw new RegionError(kept ? `${reason}\n${kept.name} stays in use.` : reason, { cause });
  } finally {
    for (const signal of STOP_SIGNALS) process.off(signal, interrupt);
  }
}

/** Builds the demo region in a data folder that has no region yet. */
export async function ensureRegion(dataDir) {
  if (readManifest(dataDir)) return;
  console.log('Building the demo region, Montevideo. "rally-roadbook region" loads your own.');
  const { buildDemoRegion } = await import('../app/geo/region/demoRegion.js');
  await withProgressBars((onProgress) => buildDemoRegion({ dataDir, onProgress }));
}
