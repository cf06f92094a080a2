import { useState } from 'react';
import { api } from '../services/http.js';
import { useResource } from './useResource.js';

/** A rally's history, newest first, as `{data, error, refresh}` and `loadOlder` if there is more. */
export function useMemberHistory(rallyId) {
  const path = `/rallies/${rallyId}/history`;
  const newest = useResource(path, { refreshOn: ['members', 'invite'], rallyId });
  const [loaded, setLoaded] = useState([]);

  // Entries are numbered from 1 without a gap, so the older ones fit on where the next is found.
  const seam = loaded.findIndex(({ seq }) => seq === newest.data?.at(-1)?.seq - 1);
  const data = newest.data && [...newest.data, ...(seam < 0 ? [] : loaded.slice(seam))];
  const before = data?.at(-1)?.seq;
  const loadOlder = async () =>
    setLoaded([...data, ...(await api.get(path, { params: { before } }))]);

  return { ...newest, data, loadOlder: before > 1 ? loadOlder : null };
}
