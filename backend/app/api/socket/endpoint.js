import websocket from '@fastify/websocket';
import { LIMITS } from '#domain/limits.js';
import { Refusal } from '#domain/refusal.js';
import { createHub } from './hub.js';
import { loadFrameHandlers, receiveFrames } from './incoming.js';

/** Comes before any hook that can refuse: the plugin only closes the upgrades that it has seen. */
export async function acceptSockets(app) {
  const hub = createHub(app.ctx);
  app.decorate('hub', hub);
  await app.ctx.events.listen(hub);

  await app.register(websocket, {
    options: {
      maxPayload: LIMITS.socketFrameBytes,
      handleProtocols: (offered) => offered.has('bearer') && 'bearer',
    },
    // The ws package is already closing the socket, with a code that says why.
    errorHandler: (err, _socket, request) => request.log.debug({ err }, 'Dropped a socket'),
    preClose: hub.close,
  });
}

export async function serveSocket(api) {
  const { ctx, hub } = api;
  const handlers = await loadFrameHandlers();

  async function requireEvents() {
    if (!ctx.events.isListening()) throw new Refusal('database_unavailable');
  }

  api.get('/ws', { websocket: true, preHandler: requireEvents }, (socket, request) => {
    const { userId, sessionKey } = request;
    const connection = hub.add({ socket, stream: request.raw.socket, userId, sessionKey });
    receiveFrames(ctx, connection, handlers);
  });
}
