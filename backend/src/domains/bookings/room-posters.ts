import { formatShortCode } from '@event-companion/contract/shared/codes';
import { dayAndRange, dayLabel, type EventZone, localDay } from '@event-companion/contract/shared/local-time';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { only } from '../../core/database';
import { handle } from '../../core/domain';
import { drawPoster, makePdf, type Poster, posterPdf } from '../../core/pdf';
import { conflict } from '../../core/refusal';
import { zoneOf } from '../../core/zones';
import type { EventRow } from '../events/tables';
import { type SessionRow, sessions } from '../sessions/tables';
import { sessionRows } from './locks';
import { roomCodeOf } from './room-code';

function posterOf(context: Context, event: EventRow, zone: EventZone, session: SessionRow): Poster {
  const { link, shortCode } = roomCodeOf(context, session);
  return {
    heading: event.title,
    subheading: event.venue,
    title: session.title,
    subtitle: `${dayAndRange(session, zone)} · ${session.room}`,
    qr: link,
    shortCode: formatShortCode(shortCode),
    note: 'Scan or type this code in the app to record that you attended.',
  };
}

export const posterHandlers = [
  handle('GET /sessions/:id/room-code.pdf', async (request) => {
    const { event, params } = request;
    const session = only(await sessionRows(request, [params.id]));
    return posterPdf(`Room code ${session.title}`, posterOf(request, event, zoneOf(event), session));
  }),

  // Room by room, so that the printed pile splits into one stack for each door.
  handle('GET /events/:id/room-codes.pdf', async (request) => {
    const { db, event, query } = request;
    const zone = zoneOf(event);
    const held = await db
      .select()
      .from(sessions)
      .where(and(eq(sessions.eventId, event.id), eq(sessions.cancelled, false), eq(sessions.isBreak, false)))
      .orderBy(sessions.room, sessions.startsAt);
    const ofDay = held.filter(({ startsAt }) => localDay(startsAt, zone) === query.day);
    if (ofDay.length === 0) throw conflict('NO_SESSIONS', 'There are no sessions on that day.');
    return makePdf({ name: `Room codes ${dayLabel(query.day)}` }, async (pdf) => {
      for (const [index, session] of ofDay.entries()) {
        if (index > 0) await pdf.addPage();
        drawPoster(pdf, posterOf(request, event, zone, session));
      }
    });
  }),
];
