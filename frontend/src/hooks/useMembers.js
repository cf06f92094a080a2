import { approvedByName, requestsAmong } from '@rally-roadbook/domain/memberList.js';
import { can } from '@rally-roadbook/domain/permissions.js';
import { useEffect, useMemo } from 'react';
import { memberships } from '../stores/membersStore.js';

function useMemberships(rallyId) {
  useEffect(() => {
    if (rallyId) memberships.open(rallyId);
  }, [rallyId]);
  return memberships.useEntry(rallyId);
}

/** A rally's approved members by name, as `{data, error, refresh}`. Live, and kept for offline. */
export function useMembers(rallyId) {
  const { data: all, error } = useMemberships(rallyId);
  const data = useMemo(() => all && approvedByName(all), [all]);
  return { data, error, refresh: () => memberships.refresh(rallyId) };
}

/** The requests that this person may decide, oldest first. */
export function useRequests(rally) {
  const { data = [] } = useMemberships(can(rally.membership, 'decideRequests') ? rally.id : null);
  return requestsAmong(data);
}
