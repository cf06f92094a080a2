import helmet from '@fastify/helmet';

export async function sendSecurityHeaders(app) {
  const { publicUrl, mapStyleUrl, webOrigins } = app.ctx.settings;
  const otherOrigins = [mapStyleUrl, ...webOrigins]
    .filter(Boolean)
    .map((url) => new URL(url).origin);

  await app.register(helmet, {
    global: false,
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // React Native Web and MapLibre write their styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:', 'blob:', ...otherOrigins],
        // A picked photo is read back from a blob: or data: address.
        connectSrc: ["'self'", 'data:', 'blob:', ...otherOrigins],
        workerSrc: ["'self'", 'blob:'],
        objectSrc: ["'none'"],
        baseUri: ["'self'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
    strictTransportSecurity: publicUrl?.startsWith('https:') ? { includeSubDomains: false } : false,
    // Browsers complain of these two on the plain HTTP of a local network.
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
  });

  // Helmet builds its headers anew for each request, and the API's answers are never pages.
  app.addHook('onRequest', async (request, reply) => {
    if (request.url.startsWith('/api/')) reply.header('x-content-type-options', 'nosniff');
    else await reply.helmet();
  });
}
