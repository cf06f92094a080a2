import { existsSync } from 'node:fs';
import { join } from 'node:path';
import fastifyStatic from '@fastify/static';
import { Refusal } from '#domain/refusal.js';

const NAMED_BY_CONTENT = /[.-][0-9a-f]{32}[.@]/;

const isPageVisit = ({ method, url, headers }) =>
  ['GET', 'HEAD'].includes(method) &&
  !url.startsWith('/api/') &&
  (headers.accept?.includes('text/html') || !url.split('?')[0].includes('.'));

/** Serves the built web app. Any page address gets index.html, so that a reload works. */
export async function serveWebApp(app) {
  const { webDir } = app.ctx.settings;
  const indexFile = join(webDir, 'index.html');

  await app.register(fastifyStatic, {
    root: webDir,
    preCompressed: true,
    cacheControl: false,
    suppressWarning: true,
    allowedPath: (path) => !path.startsWith('/api/'),
    setHeaders: (reply, path) =>
      reply.header(
        'cache-control',
        NAMED_BY_CONTENT.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
      ),
  });

  app.setNotFoundHandler((request, reply) => {
    if (!isPageVisit(request) || !existsSync(indexFile)) throw new Refusal('not_found');
    return reply.sendFile('index.html');
  });
}
