import { approvedByName, requestsAmong } from '@rally-roadbook/domain/memberList.js';
import { can } from '@rally-roadbook/domain/permissions.js';
import { useEffect, useMemo } from 'react';
import { refreshMembers, useMembersStore, watchMembers } from '../stores/membersStore.js';

function useMemberships(rallyId) {
  useEffect(() => (rallyId ? watchMembers(rallyId) : undefined), [rallyId]);
  return useMembersStore((entries) => entries[rallyId]) ?? {};
}

/** A rally's approved members by name, as `{data, error, refresh}`. Live, and kept for offline. */
export function useMembers(rallyId) {
  const { memberships, error } = useMemberships(rallyId);
  const data = useMemo(() => memberships && approvedByName(memberships), [memberships]);
  return { data, error, refresh: () => refreshMembers(rallyId) };
}

/** The requests that this person may decide, oldest first. */
export function useRequests(rally) {
  const { memberships } = useMemberships(can(rally.membership, 'decideRequests') && rally.id);
  return useMemo(() => requestsAmong(memberships ?? []), [memberships]);
}
