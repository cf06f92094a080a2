import { useEffect } from 'react';
import { openProgram, refreshProgram, useProgramEntry } from '../stores/programStore.js';

/**
 * The published program, also offline, as `{data, error, refresh}` with the rest of its entry in
 * the store. `data` is null before the first publish.
 */
export function usePublishedProgram(rallyId) {
  useEffect(() => {
    openProgram(rallyId);
  }, [rallyId]);
  return { ...useProgramEntry(rallyId), refresh: () => refreshProgram(rallyId) };
}
