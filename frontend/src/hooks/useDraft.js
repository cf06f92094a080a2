import { useEffect } from 'react';
import { refreshDraft, useDraftEntry } from '../stores/draftStore.js';

/** The live draft as `{data, error, refresh}`. A null `rallyId` fetches nothing. */
export function useDraft(rallyId) {
  const { data, error } = useDraftEntry(rallyId);
  useEffect(() => {
    // Any version will do here: once fetched, the socket keeps it current.
    if (rallyId) refreshDraft(rallyId, 0);
  }, [rallyId]);
  return { data, error, refresh: () => refreshDraft(rallyId) };
}
