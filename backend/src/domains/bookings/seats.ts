import { and, eq, sql } from 'drizzle-orm';
import { isAnyOf } from '../../core/columns';
import type { Context } from '../../core/context';
import { prepared } from '../../core/database';
import { WaitingList } from '../../core/waiting-list';
import type { EventRow } from '../events/tables';
import { announceSeats, releaseSeats, takingSeat } from '../sessions/public';
import type { SessionRow } from '../sessions/tables';
import { type BookingRow, bookings, sessionWaitlist } from './tables';

export const waitingList = new WaitingList(sessionWaitlist);

/** Only the people concerned read their own agenda again. Everyone else just gets the new seat count. */
export function markAgendasStale(context: Context, eventId: string, userIds: string[]): void {
  context.markStale(userIds, '/me/agenda', `/events/${eventId}/bookings/mine`);
}

/** Keeps the staff's rosters and their overview of demand in step. */
export function markRostersStale(context: Context, eventId: string, sessionIds: string[]): void {
  const staff = `door:${eventId}` as const;
  context.signalSoon(`demand:${eventId}`, (later) => later.markStale(staff, `/events/${eventId}/attendance`));
  for (const id of sessionIds)
    context.signalSoon(`roster:${id}`, (later) =>
      later.markStale(staff, `/sessions/${id}/attendance`, `/sessions/${id}/roster`),
    );
}

/** Why nobody can get a seat in this session, if there is a reason other than its size or the time. */
export function whyNotBookable(event: EventRow, session: SessionRow): string | undefined {
  if (event.status !== 'published') return 'This event is not taking reservations.';
  if (session.cancelled) return 'This session is cancelled.';
  return session.isBreak ? 'A break needs no reservation.' : undefined;
}

/** One statement counts the seat and books it, so in a rush the session's row is locked only from here to the commit. */
const bookSeat = prepared('book_seat', (db) => {
  const seat = db.$with('seat', {}).as(takingSeat(sql.placeholder('sessionId'), sql.placeholder('revision')));
  const booking = {
    id: sql`gen_random_uuid()`.as('id'),
    eventId: sql`seat.event_id`.as('event_id'),
    sessionId: sql`seat.id`.as('session_id'),
    userId: sql`${sql.placeholder('userId')}::uuid`.as('user_id'),
    status: sql`'reserved'`.as('status'),
    createdAt: sql`${sql.placeholder('now')}::timestamptz`.as('created_at'),
  };
  return db
    .with(seat)
    .insert(bookings)
    .select(db.select(booking).from(sql`seat`))
    .returning();
});

/**
 * The caller holds the person's lock and has checked this copy of the session for clashes. Resolves to undefined if
 * the session has filled or changed since, which it cannot have if the caller holds its lock too.
 */
export async function giveSeat(context: Context, session: SessionRow, userId: string): Promise<BookingRow | undefined> {
  const { id: sessionId, eventId, revision } = session;
  const [booking] = await bookSeat(context.db).execute({ sessionId, revision, userId, now: context.now.toISOString() });
  if (!booking) return undefined;
  announceSeats(context, eventId, [sessionId]);
  markAgendasStale(context, eventId, [userId]);
  markRostersStale(context, eventId, [sessionId]);
  return booking;
}

/** Cancels those of one person's bookings that are still reserved. The caller holds `lockSeating` and then moves up. */
export async function freeSeats(context: Context, eventId: string, userId: string, ids: string[]): Promise<void> {
  const freed = await context.db
    .update(bookings)
    .set({ status: 'cancelled' })
    .where(and(isAnyOf(bookings.id, ids), eq(bookings.status, 'reserved')))
    .returning();
  const sessionIds = freed.map((booking) => booking.sessionId);
  await releaseSeats(context, eventId, sessionIds);
  markRostersStale(context, eventId, sessionIds);
  markAgendasStale(context, eventId, [userId]);
}

/** Tells everyone how long these sessions' lists now are, and the people on them that their position may have changed. */
export async function announceLines(context: Context, eventId: string, sessionIds: string[]): Promise<void> {
  announceSeats(context, eventId, sessionIds);
  markRostersStale(context, eventId, sessionIds);
  const waiters = await context.db
    .select({ userId: sessionWaitlist.userId })
    .from(sessionWaitlist)
    .where(isAnyOf(sessionWaitlist.subjectId, sessionIds));
  markAgendasStale(
    context,
    eventId,
    waiters.map((waiter) => waiter.userId),
  );
}

const removeFromLines = prepared('leave_session_lines', (db) =>
  db
    .delete(sessionWaitlist)
    .where(
      and(
        eq(sessionWaitlist.userId, sql.placeholder('userId')),
        isAnyOf(sessionWaitlist.subjectId, sql.placeholder('sessionIds')),
      ),
    )
    .returning(),
);

export async function leaveLines(
  context: Context,
  eventId: string,
  userId: string,
  sessionIds: string[],
): Promise<void> {
  const left = await removeFromLines(context.db).execute({ userId, sessionIds });
  if (left.length === 0) return;
  markAgendasStale(context, eventId, [userId]);
  await announceLines(
    context,
    eventId,
    left.map((place) => place.subjectId),
  );
}
