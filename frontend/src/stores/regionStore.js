import { useEffect } from 'react';
import * as z from 'zod';
import { create } from 'zustand';
import { readCache, writeCache } from '../database/cache.js';
import { api } from '../services/http.js';
import { useOnline } from './connectionStore.js';

const CACHE_KEY = 'region';

const regionSchema = z.looseObject({
  name: z.string(),
  bounds: z.array(z.number()).length(4),
  builtAt: z.string(),
});

const useRegionStore = create(() => ({ region: null }));

let request = null;

async function loadRegion() {
  try {
    const region = await api.get('/region');
    useRegionStore.setState({ region });
    writeCache(CACHE_KEY, region);
  } catch {
    // The last known region still finds the tiles seen before. The next map asks again.
    request = null;
    const kept = await readCache(CACHE_KEY, regionSchema);
    useRegionStore.setState(({ region }) => ({ region: region ?? kept }));
  }
}

/** The area that the server has roads for, or null while that is not known. */
export function useRegion() {
  const online = useOnline();
  useEffect(() => {
    request ??= loadRegion();
  }, [online]);
  return useRegionStore(({ region }) => region);
}
