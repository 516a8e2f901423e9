import fastifyCompress from '@fastify/compress';
import fastifyMultipart from '@fastify/multipart';
import Fastify, { type FastifyInstance, LogController } from 'fastify';
import { Server } from 'socket.io';
import { acceptSockets } from './core/accept-sockets';
import { handleError } from './core/error-handler';
import { Limits } from './core/limits';
import { describeFault, logRequests } from './core/logging';
import { mountDomains } from './core/mount';
import { forbidden } from './core/refusal';
import { addSecurityHeaders } from './core/security-headers';
import type { Dependencies, Services } from './core/services';
import { Signer } from './core/signing';
import { type ShareSignals, Sockets } from './core/sockets';
import { serveWebApp } from './core/web-app';
import { domains } from './domains';
import { authenticate } from './domains/accounts/public';
import { openChapter } from './domains/chapter/public';

export interface AppOptions {
  /** The web build. Without it only the API is served. */
  webRoot?: string;
  acceptsHost?: (host: string | undefined) => boolean;
  logLevel?: 'info' | 'warn' | 'error' | 'silent';
  /** For several processes on one database. */
  shareSignals?: ShareSignals;
}

const MAX_JSON_BYTES = 512 * 1024;
/** For a whole request to arrive: the largest upload on a slow link. */
const REQUEST_TIMEOUT_MS = 10 * 60_000;

export async function buildApp(dependencies: Dependencies, options: AppOptions = {}): Promise<FastifyInstance> {
  const { webRoot, acceptsHost = () => true, logLevel = 'info' } = options;
  const { signingKey } = await openChapter(dependencies.database.db, dependencies.settings.mode);
  const app = Fastify({
    logger: { level: logLevel },
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_JSON_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // Only a proxy on this machine or a private network may say whose request it passes on.
    trustProxy: ['loopback', 'uniquelocal'],
    return503OnClosing: false,
    frameworkErrors: handleError,
  });

  const report = (error: unknown): void => app.log.error(describeFault(error), 'background work failed');
  const io = new Server(app.server, {
    serveClient: false,
    maxHttpBufferSize: 16 * 1024,
    allowRequest: (request, answer) => answer(null, acceptsHost(request.headers.host)),
  });
  const stopSharing = await options.shareSignals?.(io, report);
  const services: Services = {
    ...dependencies,
    signer: new Signer(signingKey),
    deletionHooks: domains.flatMap((domain) => domain.beforeAccountDeleted ?? []),
    limits: new Limits(options.shareSignals && io),
    sockets: new Sockets(io, report, { shared: stopSharing !== undefined }),
    report,
  };

  app.setErrorHandler(handleError);
  if (logLevel === 'info') logRequests(app);
  addSecurityHeaders(app, dependencies.settings.publicUrl);
  app.addHook('onRequest', (request, _reply, next) => {
    next(acceptsHost(request.headers.host) ? undefined : forbidden('This server does not answer to that name.'));
  });
  app.addHook('preClose', () => services.sockets.close());
  if (stopSharing) app.addHook('onClose', stopSharing);
  await app.register(fastifyCompress, { encodings: ['gzip'], threshold: 4096, globalDecompression: false });
  await app.register(fastifyMultipart);

  mountDomains(app, services, authenticate, domains);
  acceptSockets(services, authenticate, domains);
  await serveWebApp(app, webRoot);
  return app;
}
