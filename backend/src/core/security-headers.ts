import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';

const SELF = "'self'";
const NONE = "'none'";

/** Nothing here upgrades requests to HTTPS, so the same policy serves `local --lan` over plain HTTP. */
export function addSecurityHeaders(app: FastifyInstance, publicUrl: string): void {
  const isHttps = publicUrl.startsWith('https:');
  // Built once: Fastify's plugin for Helmet works the policy out again for every request.
  const setHeaders = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: [SELF],
        // The QR reader is WebAssembly.
        scriptSrc: [SELF, "'wasm-unsafe-eval'"],
        // React Native for Web writes its style sheet at run time.
        styleSrc: [SELF, "'unsafe-inline'"],
        imgSrc: [SELF, 'blob:', 'data:'],
        mediaSrc: [SELF, 'blob:', 'data:'],
        // Older Safari does not count a WebSocket as 'self'.
        connectSrc: [SELF, 'blob:', 'data:', publicUrl.replace(/^http/, 'ws')],
        objectSrc: [NONE],
        baseUri: [NONE],
        formAction: [SELF],
        frameAncestors: [NONE],
      },
    },
    // The chapter's other subdomains are not ours to decide for.
    strictTransportSecurity: isHttps && { includeSubDomains: false },
    crossOriginOpenerPolicy: isHttps,
    originAgentCluster: isHttps,
    xFrameOptions: { action: 'deny' },
  });
  app.addHook('onRequest', (request, reply, next) => setHeaders(request.raw, reply.raw, () => next()));
}
