import type { SeatCount } from '@event-companion/contract';
import { and, eq, isNotNull, type SQL, sql } from 'drizzle-orm';
import { isAnyOf } from '../../core/columns';
import type { Context } from '../../core/context';
import type { Services } from '../../core/services';
import { sessionWaitlist } from '../bookings/tables';
import { type SessionRow, sessions } from './tables';

export function seatsLeft({ seats, seatsTaken }: Pick<SessionRow, 'seats' | 'seatsTaken'>): number | null {
  return seats === null ? null : Math.max(0, seats - seatsTaken);
}

/** The counts of an event's sessions that have a seat limit. */
export async function readSeatCounts({ db }: Context, eventId: string, among?: SQL): Promise<SeatCount[]> {
  const waiting = sql<number>`(select count(*)::int from ${sessionWaitlist} w where w.subject_id = ${sessions}.id)`;
  const rows = await db
    .select({ sessionId: sessions.id, seats: sessions.seats, seatsTaken: sessions.seatsTaken, waiting })
    .from(sessions)
    .where(and(eq(sessions.eventId, eventId), isNotNull(sessions.seats), among));
  return rows.map((row) => ({ sessionId: row.sessionId, seatsLeft: seatsLeft(row), waiting: row.waiting }));
}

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
    const counts = await readSeatCounts(later, eventId, isAnyOf(sessions.id, changed));
    if (counts.length > 0) later.signal(`event:${eventId}`, 'session:seats', { eventId, counts });
  });
}
