import Fastify from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import * as z from 'zod';
import { VERSION } from '../core/version.js';

const successShape = z.unknown().describe('Success');

const refusalShape = z
  .object({ code: z.string(), message: z.string(), details: z.unknown().optional() })
  .describe('A refusal');

async function buildDocsApp(routes) {
  const docs = Fastify()
    .setValidatorCompiler(validatorCompiler)
    .setSerializerCompiler(serializerCompiler);
  await docs.register(import('@fastify/swagger'), {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Rally Roadbook', version: VERSION },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  await docs.register(import('@fastify/swagger-ui'), { routePrefix: '/docs', staticCSP: true });

  for (const { method, url, schema, config } of routes) {
    const described = {
      tags: [url.split('/')[3]],
      security: config?.open ? [] : [{ session: [] }],
      ...schema,
      response: { ...(schema.response ?? { '2xx': successShape }), default: refusalShape },
    };
    docs.route({ method, url, schema: described, handler() {} });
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
