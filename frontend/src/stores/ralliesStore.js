import { can, MEMBERSHIP_STATUSES, ROLES } from '@rally-roadbook/domain/permissions.js';
import * as z from 'zod';
import { create } from 'zustand';
import { keepOnlyRallies, readCache, writeCache } from '../database/cache.js';
import { api } from '../services/http.js';
import { onChange, onFrame } from '../services/socket.js';
import { forgetEditing, forgetRally, onForget } from './forgetting.js';

const membershipWith = (status) => z.looseObject({ id: z.string(), role: z.enum(ROLES), status });

const named = z.looseObject({ id: z.string(), name: z.string() });

const cachedSchema = z.object({
  rallies: z.array(
    z.union([
      named.extend({
        membership: membershipWith(z.enum(MEMBERSHIP_STATUSES).exclude(['approved'])),
      }),
      named.extend({
        membership: membershipWith(z.literal('approved')),
        startDate: z.iso.date(),
        endDate: z.iso.date(),
        memberCount: z.int(),
        faces: z.array(z.looseObject({ userId: z.string() })),
      }),
    ]),
  ),
  checkedAt: z.iso.datetime(),
});

// `fresh` tells a list that the server has confirmed from the one that the device had kept.
const NOTHING = { rallies: undefined, checkedAt: null, fresh: false, error: null };

export const useRalliesStore = create(() => NOTHING);

let latestTurn = 0;

const listed = () => useRalliesStore.getState().rallies ?? [];
const find = (rallies, rallyId) => rallies?.find(({ id }) => id === rallyId);

/** The rally as the server lists it, with the person's `membership`. */
export const useRally = (rallyId) => useRalliesStore(({ rallies }) => find(rallies, rallyId));

export const useCan = (rallyId, right) => can(useRally(rallyId)?.membership, right);

function setRallies(rallies, checked) {
  latestTurn += 1;
  const before = listed();
  useRalliesStore.setState({ rallies, ...checked });

  for (const { id, membership } of before) {
    const lost = (right) => can(membership, right) && !can(find(rallies, id)?.membership, right);
    if (lost('editDraft')) forgetEditing(id);
    if (lost('readProgram')) forgetRally(id);
  }
  const readable = rallies.filter(({ membership }) => can(membership, 'readProgram'));
  keepOnlyRallies(readable.map(({ id }) => id));
  const checkedAt = useRalliesStore.getState().checkedAt ?? new Date().toISOString();
  writeCache('rallies', { rallies, checkedAt });
}

export async function refreshRallies() {
  const turn = ++latestTurn;
  try {
    const rallies = await api.get('/rallies');
    if (turn !== latestTurn) return;
    setRallies(rallies, { checkedAt: new Date().toISOString(), fresh: true, error: null });
  } catch (error) {
    if (turn === latestTurn) useRalliesStore.setState({ error });
  }
}

/** Shows the list that the device has kept, then asks the server. */
export async function loadRallies() {
  const cached = await readCache('rallies', cachedSchema);
  if (cached && !useRalliesStore.getState().rallies) useRalliesStore.setState(cached);
  await refreshRallies();
}

// An answer under way may be older than this change, so it is dropped and asked for again.
function changeList(rallies) {
  setRallies(rallies);
  refreshRallies();
}

/** Takes a rally that the server has just answered with into the list. */
export function putRally(rally) {
  const others = listed().map((other) => (other.id === rally.id ? rally : other));
  changeList(find(others, rally.id) ? others : [rally, ...others]);
  return rally;
}

export function removeRally(rallyId) {
  changeList(listed().filter(({ id }) => id !== rallyId));
}

export const createRally = async (fields) => putRally(await api.post('/rallies', fields));

export const changeRally = async (rallyId, fields) =>
  putRally(await api.patch(`/rallies/${rallyId}`, fields));

export async function deleteRally(rallyId) {
  await api.delete(`/rallies/${rallyId}`);
  removeRally(rallyId);
}

onChange(['rally', 'published', 'members'], refreshRallies);

// Lost rights take effect at once, even if no further request gets through.
onFrame('membership', ({ rallyId, membership }) => {
  const rally = find(listed(), rallyId);
  if (!rally || !can(rally.membership, 'readProgram')) return refreshRallies();
  const kept = can(membership, 'readProgram') ? rally : { id: rally.id, name: rally.name };
  return putRally({ ...kept, membership });
});

onForget({
  everything() {
    latestTurn += 1;
    useRalliesStore.setState(NOTHING);
  },
});
