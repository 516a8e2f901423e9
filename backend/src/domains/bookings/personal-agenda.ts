import type { AgendaEntry } from '@event-companion/contract';
import { and, eq, ne, sql } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { prepared } from '../../core/database';
import { type EventRow, events } from '../events/tables';
import { registrations } from '../registrations/tables';
import { type SessionRow, sessions } from '../sessions/tables';
import { speakers } from '../speakers/tables';
import { holdsSeat, seatsOf, talksOf } from './clashes';
import { waitingList } from './seats';
import { bookings, sessionWaitlist } from './tables';

const userId = sql.placeholder('userId');

const ownEvents = prepared('agenda_events', (db) =>
  db
    .select()
    .from(events)
    .where(
      and(
        ne(events.status, 'draft'),
        sql`${events.id} in (select r.event_id from ${registrations} r where r.user_id = ${userId} and r.status <> 'cancelled'
          union select s.event_id from ${speakers} s where s.user_id = ${userId})`,
      ),
    )
    .orderBy(events.startsAt),
);

const ownSessions = prepared('agenda_sessions', (db) =>
  db
    .select({ session: sessions, booking: bookings, speaking: sql<boolean>`${sessions.id} in (${talksOf(userId)})` })
    .from(sessions)
    .leftJoin(bookings, and(eq(bookings.sessionId, sessions.id), eq(bookings.userId, userId), holdsSeat))
    .where(
      sql`${sessions.id} in (${seatsOf(userId)} union ${talksOf(userId)}
        union select w.subject_id from ${sessionWaitlist} w where w.user_id = ${userId})`,
    )
    .orderBy(sessions.startsAt, sessions.endsAt, sessions.id),
);

export interface OwnAgenda {
  event: EventRow;
  entries: (Omit<AgendaEntry, 'session'> & { session: SessionRow })[];
}

export async function personalAgendas(context: Context, personId: string): Promise<OwnAgenda[]> {
  const { db, now } = context;
  const [eventRows, rows] = await Promise.all([
    ownEvents(db).execute({ userId: personId }),
    ownSessions(db).execute({ userId: personId }),
  ]);
  const waits = rows.some(({ booking }) => !booking);
  const places = waits ? await waitingList.places(context, eq(sessionWaitlist.userId, personId)) : [];
  const positions = new Map(places.map((place) => [place.subjectId, place.position]));
  const entries = rows
    .filter(({ session, booking, speaking }) => booking || speaking || now < session.endsAt)
    .map(({ session, booking, speaking }) => ({
      session,
      booking,
      speaking,
      position: positions.get(session.id) ?? null,
      moved: Boolean(booking && session.movedAt && session.movedAt > booking.createdAt),
    }));
  return eventRows.map((event) => ({ event, entries: entries.filter(({ session }) => session.eventId === event.id) }));
}
