import { changeFor, MEMBER_ACTIONS } from '@rally-roadbook/domain/membership.js';
import { approvedByName } from '@rally-roadbook/domain/memberList.js';
import { ROLES } from '@rally-roadbook/domain/permissions.js';
import * as z from 'zod';
import { create } from 'zustand';
import { rallyKey, readCache, writeCache } from '../database/cache.js';
import { api } from '../services/http.js';
import { onChange } from '../services/socket.js';
import { onForget } from './forgetting.js';
import { putRally, refreshRallies, removeRally } from './ralliesStore.js';

const cachedSchema = z.array(
  z.looseObject({ id: z.string(), displayName: z.string(), role: z.enum(ROLES) }),
);

/** By rally id, `{memberships, error}`. An editor's list holds the requests too. */
export const useMembersStore = create(() => ({}));

// The fetch under way for each rally. Taking one out of here drops its answer.
const fetches = new Map();
const watchers = new Set();

const cacheKey = (rallyId) => rallyKey(rallyId, 'members');
const listOf = (rallyId) => useMembersStore.getState()[rallyId]?.memberships;
const setEntry = (rallyId, entry) => useMembersStore.setState({ [rallyId]: entry });
const isWatched = (rallyId) => [...watchers].some((watcher) => watcher.rallyId === rallyId);

function setList(rallyId, memberships) {
  setEntry(rallyId, { memberships });
  writeCache(cacheKey(rallyId), approvedByName(memberships));
}

/** A burst of changes, as when a whole club joins, costs one more fetch and not one each. */
export async function refreshMembers(rallyId) {
  if (fetches.has(rallyId)) {
    fetches.get(rallyId).outdated = true;
    return;
  }
  const fetching = { outdated: false };
  fetches.set(rallyId, fetching);
  const { memberships, error } = await api.get(`/rallies/${rallyId}/members`).then(
    (answer) => ({ memberships: answer }),
    (failure) => ({ error: failure }),
  );
  if (fetches.get(rallyId) !== fetching) return;
  fetches.delete(rallyId);

  if (memberships) setList(rallyId, memberships);
  else setEntry(rallyId, { error, memberships: error.passing ? listOf(rallyId) : undefined });
  if (fetching.outdated) await refreshMembers(rallyId);
}

async function showCached(rallyId) {
  const cached = await readCache(cacheKey(rallyId), cachedSchema);
  if (cached && isWatched(rallyId) && !listOf(rallyId)) setEntry(rallyId, { memberships: cached });
}

/** Keeps a rally's list current until the returned function is called. */
export function watchMembers(rallyId) {
  if (!isWatched(rallyId)) {
    showCached(rallyId);
    refreshMembers(rallyId);
  }
  const watcher = { rallyId };
  watchers.add(watcher);
  return () => watchers.delete(watcher);
}

onChange(['members'], (frame) => {
  const watched = new Set([...watchers].map(({ rallyId }) => rallyId));
  for (const rallyId of watched) if (!frame || frame.rallyId === rallyId) refreshMembers(rallyId);
});

/** Shows a change at once. An answer under way may be older, so it is dropped and asked for again. */
function changeList(rallyId, change) {
  fetches.delete(rallyId);
  if (listOf(rallyId)) setList(rallyId, change(listOf(rallyId)));
  if (isWatched(rallyId)) refreshMembers(rallyId);
}

function showAction(rallyId, action, ids) {
  const { sets } = MEMBER_ACTIONS[action];
  changeList(rallyId, (list) =>
    list.map((membership) =>
      ids.includes(membership.id) ? { ...membership, ...sets } : membership,
    ),
  );
}

/** `action` is approve or decline. Answers with the ids `decided`, and those `skipped` and why. */
export async function decideRequests(rallyId, action, membershipIds) {
  const outcome = await api.post(`/rallies/${rallyId}/decisions`, {
    ...changeFor(action),
    membershipIds,
  });
  showAction(rallyId, action, outcome.decided);
  return outcome;
}

export async function changeMember(rallyId, action, { id }, options) {
  await api.patch(`/memberships/${id}`, { ...changeFor(action), ...options });
  showAction(rallyId, action, [id]);
  // Stepping down and handing over change one's own role.
  await refreshRallies();
}

export const joinRally = async (code) => putRally(await api.post('/rallies/join', { code }));

/** Leaves a rally, withdraws a request, or clears a declined one off the list. */
export async function leaveRally({ id, membership }) {
  await api.patch(`/memberships/${membership.id}`, changeFor('leave'));
  removeRally(id);
}

onForget({
  everything() {
    fetches.clear();
    useMembersStore.setState({}, true);
  },
  rally(rallyId) {
    fetches.delete(rallyId);
    setEntry(rallyId, undefined);
  },
  editing(rallyId) {
    writeCache(cacheKey(rallyId), null);
    changeList(rallyId, (list) => approvedByName(list).map((one) => ({ ...one, phone: null })));
  },
});
