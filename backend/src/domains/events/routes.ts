import { and, ne } from 'drizzle-orm';
import { type Domain, handle, type Request, type Result } from '../../core/domain';
import { paging } from '../../core/paging';
import { presentEvent } from './public';
import { changeEvent, createEvent } from './save-event';
import { events } from './tables';

async function listEvents({ db, query, user, now }: Request<'GET /events'>): Promise<Result<'GET /events'>> {
  const { after, orderBy, limit, toPage } = paging([events.startsAt, events.id], 'desc', query.cursor);
  const visible = user.role === 'organizer' ? undefined : ne(events.status, 'draft');
  const rows = await db
    .select()
    .from(events)
    .where(and(visible, after))
    .orderBy(...orderBy)
    .limit(limit);
  return toPage(
    rows.map((row) => presentEvent(row, now)),
    (event) => [event.startsAt, event.id],
  );
}

export const eventsDomain: Domain = {
  handlers: [
    handle('GET /events', listEvents),
    handle('POST /events', createEvent),
    handle('GET /events/:id', async ({ event, now }) => presentEvent(event, now)),
    handle('PATCH /events/:id', changeEvent),
  ],
};
