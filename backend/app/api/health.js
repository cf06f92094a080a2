import { checkHealth } from '../services/health.js';

export function serveHealth(app) {
  app.get('/health', async (_request, reply) => {
    const health = await checkHealth(app.ctx);
    return reply
      .code(health.database.reachable ? 200 : 503)
      .header('cache-control', 'no-store')
      .send(health);
  });
}
