import Fastify from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { VERSION } from '../core/version.js';

async function buildDocsApp(routes) {
  const docs = Fastify();
  await docs.register(import('@fastify/swagger'), {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Rally Roadbook', version: VERSION },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform: ({ route, ...rest }) =>
      jsonSchemaTransform({ ...rest, schema: route.config.described }),
  });
  await docs.register(import('@fastify/swagger-ui'), { routePrefix: '/docs', staticCSP: false });

  for (const { method, url, schema, config } of routes) {
    const described = {
      tags: [url.split('/')[3]],
      security: config?.open ? [] : [{ session: [] }],
      ...schema,
    };
    docs.route({ method, url, config: { described }, handler() {} });
  }
  return docs.ready();
}

/** Swagger is slow to load and seldom read, so it is an app of its own, built at the first visit. */
export function serveDocs(app) {
  let docsApp;

  async function handOver(request, reply) {
    docsApp ??= buildDocsApp(app.routeList);
    const docs = await docsApp;
    reply.hijack();
    docs.routing(request.raw, reply.raw);
  }

  app.get('/docs', handOver);
  app.get('/docs/*', handOver);
}
