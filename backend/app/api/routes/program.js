import { negotiate } from '@fastify/accept-negotiator';
import { idParams } from '../../schemas/params.js';
import { publishBody } from '../../schemas/program.js';
import { publish } from '../../services/program/publish.js';
import { openPublished } from '../../services/program/published.js';

export default async function programRoutes(app) {
  const { ctx } = app;

  app.post(
    '/rallies/:id/publish',
    { schema: { summary: 'Publish the draft', params: idParams, body: publishBody } },
    ({ userId, params, body }) => publish(ctx, userId, params.id, body?.draftVersion),
  );

  app.get(
    '/rallies/:id/program',
    { schema: { summary: 'Read the published program', params: idParams } },
    async ({ userId, params, headers }, reply) => {
      const { etag, json, gzipped } = await openPublished(ctx, userId, params.id);
      // The app keeps its own copy, which it can erase when access ends; a browser's cache it cannot.
      reply.headers({ etag, 'cache-control': 'no-store', vary: 'accept-encoding' });
      if (headers['if-none-match']?.includes(etag)) return reply.code(304).send();
      reply.type('application/json; charset=utf-8');
      return negotiate(headers['accept-encoding'], ['gzip'])
        ? reply.header('content-encoding', 'gzip').send(gzipped)
        : reply.send(json);
    },
  );
}
