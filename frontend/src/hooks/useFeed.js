import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { createFeedStore } from '../stores/feedStore.js';

/** A rally's posts, newest first and live, as `{data, error, refresh}` with the rest of the store. */
export function useFeed(rallyId) {
  const store = useMemo(() => createFeedStore(rallyId), [rallyId]);
  useEffect(() => store.getState().follow(), [store]);
  return useStore(store);
}
