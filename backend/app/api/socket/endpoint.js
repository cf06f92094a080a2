import websocket from '@fastify/websocket';
import { LIMITS } from '#domain/limits.js';
import { Refusal } from '#domain/refusal.js';
import { createHub } from './hub.js';
import { loadFrameHandlers, receiveFrames } from './incoming.js';

export async function serveSocket(api) {
  const { ctx } = api;
  const handlers = await loadFrameHandlers();
  const hub = createHub(ctx);
  await ctx.events.listen(hub);

  await api.register(websocket, {
    options: {
      maxPayload: LIMITS.socketFrameBytes,
      handleProtocols: (offered) => offered.has('bearer') && 'bearer',
    },
    // The ws package is already closing the socket, with a code that says why.
    errorHandler: (err, _socket, request) => request.log.debug({ err }, 'Dropped a socket'),
    preClose: hub.close,
  });

  async function requireEvents() {
    if (!ctx.events.isListening()) throw new Refusal('database_unavailable');
  }

  api.get('/ws', { websocket: true, preHandler: requireEvents }, (socket, request) => {
    const { userId, sessionKey } = request;
    const connection = hub.add({ socket, stream: request.raw.socket, userId, sessionKey });
    receiveFrames(ctx, connection, handlers);
  });
}
