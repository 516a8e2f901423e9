import type { SeatCount } from '@event-companion/contract';
import { and, eq, isNotNull, type SQL, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { isAnyOf } from '../../core/columns';
import type { Context } from '../../core/context';
import { type Db, only, prepared } from '../../core/database';
import { wholeList } from '../../core/paging';
import { Serialised } from '../../core/replies';
import type { Services } from '../../core/services';
import { sharedRead } from '../../core/shared-read';
import { sessionWaitlist } from '../bookings/tables';
import { type SessionRow, sessions } from './tables';

export function seatsLeft({ seats, seatsTaken }: Pick<SessionRow, 'seats' | 'seatsTaken'>): number | null {
  return seats === null ? null : Math.max(0, seats - seatsTaken);
}

type CountRow = [sessionId: string, seats: number, seatsTaken: number, waiting: number];

/** The counts of sessions that have a seat limit, as one JSON text, which is cheap to receive and to compare. */
function countsQuery(name: string, which: SQL): (db: Db, values: Record<string, unknown>) => Promise<string> {
  const waiting = sql`(select count(*) from ${sessionWaitlist} w where w.subject_id = ${sessions}.id)`;
  const json = sql<string>`coalesce(json_agg(json_build_array(id, seats, seats_taken, ${waiting}) order by id), '[]')::text`;
  const query = prepared(name, (db) =>
    db
      .select({ json })
      .from(sessions)
      .where(and(which, isNotNull(sessions.seats))),
  );
  return async (db, values) => only(await query(db).execute(values)).json;
}

const countsOfEvent = countsQuery('seat_counts_of_event', eq(sessions.eventId, sql.placeholder('eventId')));
const countsOfSessions = countsQuery('seat_counts_of_sessions', isAnyOf(sessions.id, sql.placeholder('ids')));

function parseCounts(json: string): SeatCount[] {
  return (JSON.parse(json) as CountRow[]).map(([sessionId, seats, seatsTaken, waiting]) => ({
    sessionId,
    seatsLeft: seatsLeft({ seats, seatsTaken }),
    waiting,
  }));
}

const latest = new LRUCache<string, { json: string; reply: Serialised<'GET /events/:id/seats'> }>({ max: 20 });

export const readSeatCounts = sharedRead(async (db, eventId) => {
  const json = await countsOfEvent(db, { eventId });
  const known = latest.get(eventId);
  if (known?.json === json) return known.reply;
  const reply = new Serialised('GET /events/:id/seats', wholeList(parseCounts(json)));
  latest.set(eventId, { json, reply });
  return reply;
});

const unannounced = new WeakMap<Services, Map<string, Set<string>>>();

/** Tells the apps that show this event the seats left and the people waiting. A rush becomes one signal per period. */
export function announceSeats(context: Context, eventId: string, sessionIds: readonly string[]): void {
  const byEvent = unannounced.get(context.services) ?? new Map<string, Set<string>>();
  unannounced.set(context.services, byEvent);
  context.afterCommit(() => {
    const pending = byEvent.get(eventId) ?? new Set<string>();
    for (const sessionId of sessionIds) pending.add(sessionId);
    byEvent.set(eventId, pending);
  });
  context.signalSoon(`seats:${eventId}`, async (later) => {
    const changed = [...(byEvent.get(eventId) ?? [])];
    byEvent.delete(eventId);
    const counts = parseCounts(await countsOfSessions(later.db, { ids: changed }));
    if (counts.length > 0) later.signal(`event:${eventId}`, 'session:seats', { eventId, counts });
  });
}
