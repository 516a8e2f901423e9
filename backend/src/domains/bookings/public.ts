import { and, eq, sql } from 'drizzle-orm';
import { isAnyOf } from '../../core/columns';
import type { Context } from '../../core/context';
import { sessions } from '../sessions/tables';
import { bookings } from './tables';

/** Gives up the seats that a person has reserved at an event. The caller holds their registration's lock. */
export async function releaseSeats({ db }: Context, eventId: string, userId: string): Promise<void> {
  const released = await db
    .update(bookings)
    .set({ status: 'cancelled' })
    .where(and(eq(bookings.eventId, eventId), eq(bookings.userId, userId), eq(bookings.status, 'reserved')))
    .returning();
  const sessionIds = released.map((booking) => booking.sessionId);
  await db
    .update(sessions)
    .set({ seatsTaken: sql`${sessions.seatsTaken} - 1` })
    .where(isAnyOf(sessions.id, sessionIds));
}
