import { Refusal } from '#domain/refusal.js';
import { findSession } from '../services/accounts/sessions.js';

/** A browser's socket cannot set a header, so it offers the subprotocols "bearer" and the token. */
function tokenOf({ headers }) {
  const found =
    /^Bearer +(\S+)$/i.exec(headers.authorization ?? '') ??
    /^bearer, *(\S+)$/.exec(headers['sec-websocket-protocol'] ?? '');
  return found?.[1];
}

/** Every route of `api` needs a session, unless it has `config: { open: true }`. */
export function requireSessions(api) {
  api.decorateRequest('userId', null);
  api.decorateRequest('sessionKey', null);

  api.addHook('onRequest', async (request) => {
    if (request.routeOptions.config.open) return;
    const token = tokenOf(request);
    const session = token && (await findSession(api.ctx, token));
    if (!session) throw new Refusal('not_signed_in');
    request.userId = session.userId;
    request.sessionKey = session.tokenHash;
  });
}
