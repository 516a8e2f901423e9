import { and, eq } from 'drizzle-orm';
import { only } from '../../core/database';
import { type Domain, handle, type Request, type Result } from '../../core/domain';
import { paging } from '../../core/paging';
import { Repeated } from '../../core/replies';
import { removeUnusedMedia, uploadedPicture } from '../media/public';
import { photos } from './tables';

async function listPhotos({
  db,
  event,
  query,
}: Request<'GET /events/:id/photos'>): Promise<Result<'GET /events/:id/photos'>> {
  const { after, orderBy, limit, toPage } = paging([photos.uploadedAt, photos.id], 'desc', query.cursor);
  const rows = await db
    .select()
    .from(photos)
    .where(and(eq(photos.eventId, event.id), after))
    .orderBy(...orderBy)
    .limit(limit);
  return toPage(rows, (photo) => [photo.uploadedAt, photo.id]);
}

async function addPhoto(request: Request<'POST /events/:id/photos'>): Promise<Result<'POST /events/:id/photos'>> {
  const { db, body, event, now } = request;
  const size = await uploadedPicture(request, body.url, 'url');
  const [added] = await db
    .insert(photos)
    .values({ ...size, url: body.url, eventId: event.id, uploadedAt: now })
    .onConflictDoNothing()
    .returning();
  request.signalSoon(`photos:${event.id}`, (later) =>
    later.markStale(`event:${event.id}`, `/events/${event.id}/photos`),
  );
  if (added) return added;
  return new Repeated(
    only(
      await db
        .select()
        .from(photos)
        .where(and(eq(photos.eventId, event.id), eq(photos.url, body.url))),
    ),
  );
}

async function deletePhoto(request: Request<'DELETE /photos/:id'>): Promise<Result<'DELETE /photos/:id'>> {
  const { db, event, params } = request;
  const [gone] = await db.delete(photos).where(eq(photos.id, params.id)).returning();
  if (gone) await removeUnusedMedia(request, gone.url);
  request.markStale(`event:${event.id}`, `/events/${event.id}/photos`);
  return {};
}

export const galleryDomain: Domain = {
  records: { photos },
  handlers: [
    handle('GET /events/:id/photos', listPhotos),
    handle('POST /events/:id/photos', addPhoto),
    handle('DELETE /photos/:id', deletePhoto),
  ],
};
