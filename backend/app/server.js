import { buildApp } from './api/app.js';
import { openContext } from './context.js';
import { SetupError } from './core/errors.js';
import { startHousekeeping } from './services/housekeeping.js';

const STOP_GRACE_MS = 8000;

/** Opens the data and listens. `close` lets running requests finish first. */
export async function startServer(settings, log, now) {
  const ctx = await openContext(settings, log, now);
  const app = await buildApp(ctx);
  const stopHousekeeping = startHousekeeping(ctx);

  async function close() {
    const cutOff = setTimeout(() => app.server.closeAllConnections(), STOP_GRACE_MS);
    // A connection that was busy at first would be kept alive after its answer.
    const closeIdle = setInterval(() => app.server.closeIdleConnections(), 50);
    await app.close();
    clearInterval(closeIdle);
    clearTimeout(cutOff);
    await stopHousekeeping();
    await ctx.close();
  }

  const { host, port } = settings;
  try {
    await app.listen({ host, port });
  } catch (error) {
    await close();
    if (!['listen', 'getaddrinfo'].includes(error.syscall)) throw error;
    const reason = error.code === 'EADDRINUSE' ? 'another program uses it' : error.message;
    throw new SetupError(`Cannot listen on HOST ${host}, PORT ${port}: ${reason}.`);
  }
  return { url: app.listeningOrigin, ctx, routes: app.routeList, close };
}
