import { basename } from 'node:path';
import { mediaUrl, webLink } from '@event-companion/contract';
import { and, eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../core/context';
import { only } from '../../core/database';
import { type Domain, handle, type Request, type Result } from '../../core/domain';
import { paging } from '../../core/paging';
import { invalid, notFound, parseInput } from '../../core/refusal';
import { findMedia, removeUnusedMedia } from '../media/public';
import { type ResourceRow, resources } from './tables';

/** Checks the address by the rule of its kind, and reads a file's name and size from its upload. */
async function locate(
  context: Context,
  { kind, url }: Pick<ResourceRow, 'kind' | 'url'>,
): Promise<Pick<ResourceRow, 'url' | 'sizeBytes' | 'fileName'>> {
  if (kind === 'link') return { ...parseInput(z.object({ url: webLink }), { url }), sizeBytes: null, fileName: null };
  const upload = mediaUrl.safeParse(url).success ? await findMedia(context, url) : undefined;
  if (!upload) throw invalid({ url: 'Upload the file first.' });
  return { url, sizeBytes: upload.sizeBytes, fileName: upload.downloadName ?? basename(url) };
}

async function findResource({ db }: Context, id: string): Promise<ResourceRow> {
  const [resource] = await db.select().from(resources).where(eq(resources.id, id));
  if (!resource) throw notFound();
  return resource;
}

function announce(context: Context, eventId: string): void {
  context.markStale(`event:${eventId}`, `/events/${eventId}/resources`);
}

async function listResources({
  db,
  event,
  query,
}: Request<'GET /events/:id/resources'>): Promise<Result<'GET /events/:id/resources'>> {
  const { after, orderBy, limit, toPage } = paging([resources.createdAt, resources.id], 'asc', query.cursor);
  const rows = await db
    .select()
    .from(resources)
    .where(and(eq(resources.eventId, event.id), after))
    .orderBy(...orderBy)
    .limit(limit);
  return toPage(rows, (resource) => [resource.createdAt, resource.id]);
}

async function addResource(request: Request<'POST /events/:id/resources'>): Promise<ResourceRow> {
  const { db, body, event, now } = request;
  const row = { ...body, ...(await locate(request, body)), eventId: event.id, createdAt: now };
  announce(request, event.id);
  return only(await db.insert(resources).values(row).returning());
}

async function changeResource(request: Request<'PATCH /resources/:id'>): Promise<ResourceRow> {
  const { db, body, params } = request;
  const before = await findResource(request, params.id);
  const after = { ...before, ...body, ...(await locate(request, { ...before, ...body })) };
  await db.update(resources).set(after).where(eq(resources.id, before.id));
  if (before.kind === 'file') await removeUnusedMedia(request, before.url);
  announce(request, before.eventId);
  return after;
}

async function deleteResource(request: Request<'DELETE /resources/:id'>): Promise<Result<'DELETE /resources/:id'>> {
  const [gone] = await request.db.delete(resources).where(eq(resources.id, request.params.id)).returning();
  if (gone?.kind === 'file') await removeUnusedMedia(request, gone.url);
  announce(request, request.event.id);
  return {};
}

export const resourcesDomain: Domain = {
  records: { resources },
  handlers: [
    handle('GET /events/:id/resources', listResources),
    handle('POST /events/:id/resources', addResource),
    handle('GET /resources/:id', (request) => findResource(request, request.params.id)),
    handle('PATCH /resources/:id', changeResource),
    handle('DELETE /resources/:id', deleteResource),
  ],
};
