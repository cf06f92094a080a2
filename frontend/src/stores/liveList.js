import { rallyKey, readCache, writeCache } from '../database/cache.js';
import { api } from '../services/http.js';
import { onChange } from '../services/socket.js';
import { createByRally } from './byRally.js';

/**
 * For each rally that was opened, the answer to `GET /rallies/:id/NAME` as `{data, error}`. It is
 * kept for offline use as `schema` parses it, and fetched again on each reconnection and on the
 * frames in `refreshOn`. `onFetched(rallyId, list)` hears of each answer.
 */
export function createLiveList(name, { schema, refreshOn, onFetched }) {
  const lists = createByRally({ data: undefined, error: null, fetching: null }, 'rally');

  function show(rallyId, data) {
    lists.set(rallyId, { data });
    writeCache(rallyKey(rallyId, name), schema.safeParse(data).data ?? null);
  }

  async function refresh(rallyId) {
    const underWay = lists.get(rallyId).fetching;
    // A burst of frames costs one more fetch, not one each.
    if (underWay) return void (underWay.outdated = true);
    const fetching = { outdated: false, changes: [] };
    lists.set(rallyId, { fetching });
    const { list, error = null } = await api.get(`/rallies/${rallyId}/${name}`).then(
      (answer) => ({ list: answer }),
      (failure) => ({ error: failure }),
    );
    if (lists.get(rallyId).fetching !== fetching) return;
    lists.set(rallyId, { error, fetching: null });
    if (list) {
      show(
        rallyId,
        fetching.changes.reduce((changed, change) => change(changed), list),
      );
      onFetched?.(rallyId, list);
    }
    if (fetching.outdated) await refresh(rallyId);
  }

  async function open(rallyId) {
    if (lists.has(rallyId)) return;
    refresh(rallyId);
    const data = await readCache(rallyKey(rallyId, name), schema);
    if (data && lists.has(rallyId) && !lists.get(rallyId).data) lists.set(rallyId, { data });
  }

  /** `change(list)` is applied again to an answer under way, so it must do no harm a second time. */
  function apply(rallyId, change) {
    const { data, fetching } = lists.get(rallyId);
    fetching?.changes.push(change);
    if (data) show(rallyId, change(data));
  }

  onChange(refreshOn, (frame) => {
    for (const rallyId of lists.rallyIds()) {
      if (!frame || frame.rallyId === rallyId) refresh(rallyId);
    }
  });

  return { open, refresh, apply, get: lists.get, useEntry: lists.useEntry };
}
