import { API_PREFIX } from '@event-companion/contract/shared/paths';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { notFound } from './refusal';

const HASHED_NAME = /[.-][0-9a-f]{16,32}\./;

/** Serves the web build. Any other address outside the API gets the app's page, which routes it. */
export async function serveWebApp(app: FastifyInstance, root: string | undefined): Promise<void> {
  if (root) {
    await app.register(fastifyStatic, {
      root,
      preCompressed: true,
      cacheControl: false,
      setHeaders: (reply, path) => {
        reply.header('cache-control', HASHED_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache');
      },
    });
  }
  app.setNotFoundHandler((request, reply) => {
    const isPage =
      request.method === 'GET' && !request.url.startsWith(API_PREFIX) && !/^[^?]*\.\w+(\?|$)/.test(request.url);
    if (!root || !isPage) throw notFound();
    return reply.sendFile('index.html');
  });
}
