import { randomBytes } from 'node:crypto';
import { links } from '@event-companion/contract/shared/links';
import { API_PREFIX, pathOf } from '@event-companion/contract/shared/paths';
import { eq } from 'drizzle-orm';
import { calendarFile } from '../../core/calendar';
import type { Context } from '../../core/context';
import { only } from '../../core/database';
import { handle } from '../../core/domain';
import { notFound } from '../../core/refusal';
import type { FileReply } from '../../core/replies';
import { personalAgendas } from './personal-agenda';
import { calendarFeeds } from './tables';

const FEED_ROUTE = 'GET /calendars/:secret/agenda.ics';

/** Seats and talks, not waiting places. A cancelled session stays in, so that calendars strike it out. */
async function agendaFile(context: Context, userId: string): Promise<FileReply> {
  const entries = (await personalAgendas(context, userId)).flatMap(({ event, entries }) =>
    entries
      .filter(({ booking, speaking }) => booking || speaking)
      .map(({ session }) => ({
        ...session,
        // The event's venue and status are part of the entry, so its changes raise the SEQUENCE too.
        revision: session.revision + event.revision,
        description: [event.title, session.description].filter(Boolean).join('\n\n'),
        location: [session.room, event.venue].filter(Boolean).join(', '),
        cancelled: session.cancelled || event.status === 'cancelled',
        path: links.session(session.id),
      })),
  );
  return calendarFile(context, `${context.services.settings.chapterName} agenda`, entries);
}

export const calendarHandlers = [
  handle('GET /me/agenda.ics', (request) => agendaFile(request, request.user.id)),

  handle('GET /me/calendar-feed', async ({ db, user, services }) => {
    const feed = only(
      await db
        .insert(calendarFeeds)
        .values({ userId: user.id, secret: randomBytes(24).toString('base64url') })
        .onConflictDoUpdate({ target: calendarFeeds.userId, set: { userId: user.id } })
        .returning(),
    );
    return { url: services.settings.publicUrl + API_PREFIX + pathOf(FEED_ROUTE, feed) };
  }),

  handle('DELETE /me/calendar-feed', async ({ db, user }) => {
    await db.delete(calendarFeeds).where(eq(calendarFeeds.userId, user.id));
    return {};
  }),

  handle(FEED_ROUTE, async (request) => {
    const { secret } = request.params;
    const [feed] = /^[\w-]+$/.test(secret)
      ? await request.db.select().from(calendarFeeds).where(eq(calendarFeeds.secret, secret))
      : [];
    if (!feed) throw notFound();
    return agendaFile(request, feed.userId);
  }),
];
