import { approvedByName } from '@rally-roadbook/domain/memberList.js';
import { changeFor, MEMBER_ACTIONS } from '@rally-roadbook/domain/membership.js';
import { ROLES } from '@rally-roadbook/domain/permissions.js';
import * as z from 'zod';
import { rallyKey, writeCache } from '../database/cache.js';
import { api } from '../services/http.js';
import { onForget } from './forgetting.js';
import { createLiveList } from './liveList.js';
import { putRally, refreshRallies, removeRally } from './ralliesStore.js';

const membershipSchema = z.looseObject({
  id: z.string(),
  displayName: z.string(),
  role: z.enum(ROLES),
});

/** An editor's list holds the requests too. The device keeps only the members. */
export const memberships = createLiveList('members', {
  schema: z.array(membershipSchema).transform(approvedByName),
  refreshOn: ['members'],
});

/** Shows the outcome at once, then fetches whatever else has changed with it. */
function showAction(rallyId, action, ids) {
  const { sets } = MEMBER_ACTIONS[action];
  const after = (one) => {
    if (ids.includes(one.id)) return { ...one, ...sets };
    return action === 'handOver' && one.role === 'owner' ? { ...one, role: 'admin' } : one;
  };
  memberships.apply(rallyId, (list) => list.map(after));
  if (memberships.get(rallyId).data) memberships.refresh(rallyId);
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
  refreshRallies();
}

export const joinRally = async (code) => putRally(await api.post('/rallies/join', { code }));

/** Leaves a rally, withdraws a request, or clears a declined one off the list. */
export async function leaveRally({ id, membership }) {
  await api.patch(`/memberships/${membership.id}`, changeFor('leave'));
  removeRally(id);
}

onForget({
  editing(rallyId) {
    // What the device keeps has phone numbers, even if the list has not been opened since the start.
    writeCache(rallyKey(rallyId, 'members'), null);
    memberships.apply(rallyId, (list) =>
      approvedByName(list).map(({ phone, ...member }) => member),
    );
  },
});
