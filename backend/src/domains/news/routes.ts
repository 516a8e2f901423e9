import { and, eq, isNull } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { only } from '../../core/database';
import { type Domain, handle, type Request, type Result } from '../../core/domain';
import { type Page, paging } from '../../core/paging';
import { notFound } from '../../core/refusal';
import { removeUnusedMedia, uploadedPicture } from '../media/public';
import { type NewsPostRow, newsPosts } from './tables';

async function listPosts({ db }: Context, eventId: string | null, cursor?: string): Promise<Page<NewsPostRow>> {
  const { after, orderBy, limit, toPage } = paging([newsPosts.publishedAt, newsPosts.id], 'desc', cursor, 20);
  const rows = await db
    .select()
    .from(newsPosts)
    .where(and(eventId ? eq(newsPosts.eventId, eventId) : isNull(newsPosts.eventId), after))
    .orderBy(...orderBy)
    .limit(limit);
  return toPage(rows, (post) => [post.publishedAt, post.id]);
}

/** A chapter post has no event, so the table cannot be among the domain's `records`. */
async function findPost({ db }: Context, id: string): Promise<NewsPostRow> {
  const [post] = await db.select().from(newsPosts).where(eq(newsPosts.id, id)).for('update');
  if (!post) throw notFound();
  return post;
}

function announce(context: Context, { eventId }: NewsPostRow): void {
  if (eventId) context.markStale(`event:${eventId}`, `/events/${eventId}/news`);
}

async function publish(
  context: Context,
  eventId: string | null,
  fields: Request<'POST /news'>['body'],
): Promise<NewsPostRow> {
  if (fields.imageUrl) await uploadedPicture(context, fields.imageUrl, 'imageUrl');
  const post = only(
    await context.db
      .insert(newsPosts)
      .values({ ...fields, eventId, publishedAt: context.now })
      .returning(),
  );
  announce(context, post);
  return post;
}

async function changePost(request: Request<'PATCH /news/:id'>): Promise<Result<'PATCH /news/:id'>> {
  const { db, body, params } = request;
  const before = await findPost(request, params.id);
  if (body.imageUrl) await uploadedPicture(request, body.imageUrl, 'imageUrl');
  const after = { ...before, ...body };
  await db.update(newsPosts).set(after).where(eq(newsPosts.id, before.id));
  if (before.imageUrl) await removeUnusedMedia(request, before.imageUrl);
  announce(request, after);
  return after;
}

async function deletePost(request: Request<'DELETE /news/:id'>): Promise<Result<'DELETE /news/:id'>> {
  const post = await findPost(request, request.params.id);
  await request.db.delete(newsPosts).where(eq(newsPosts.id, post.id));
  if (post.imageUrl) await removeUnusedMedia(request, post.imageUrl);
  announce(request, post);
  return {};
}

export const newsDomain: Domain = {
  handlers: [
    handle('GET /news', (request) => listPosts(request, null, request.query.cursor)),
    handle('POST /news', (request) => publish(request, null, request.body)),
    handle('GET /events/:id/news', (request) => listPosts(request, request.event.id, request.query.cursor)),
    handle('POST /events/:id/news', (request) => publish(request, request.event.id, request.body)),
    handle('GET /news/:id', (request) => findPost(request, request.params.id)),
    handle('PATCH /news/:id', changePost),
    handle('DELETE /news/:id', deletePost),
  ],
};
