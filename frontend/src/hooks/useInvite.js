import { joinLink } from '@rally-roadbook/domain/inviteCodes.js';
import { can } from '@rally-roadbook/domain/permissions.js';
import { api } from '../services/http.js';
import { SERVER_URL } from '../services/serverUrl';
import { useResource } from './useResource.js';

/**
 * The invite code and its link for an editor, and null for anyone else. It lives in the calling
 * component alone, never in a store or a cache.
 */
export function useInvite(rally) {
  const allowed = can(rally.membership, 'manageInviteCode');
  const path = allowed ? `/rallies/${rally.id}/invite-code` : null;
  const { data, error, refresh, setData } = useResource(path, {
    refreshOn: ['invite'],
    rallyId: rally.id,
  });
  const config = useResource(allowed ? '/config' : null);
  if (!allowed) return null;

  const code = data?.inviteCode;
  return {
    code,
    link: code && joinLink(config.data?.publicUrl ?? SERVER_URL, code),
    revoked: data?.codeActive === false,
    error,
    refresh,
    regenerate: async () => setData(await api.post(path)),
    revoke: async () => setData(await api.delete(path)),
  };
}
