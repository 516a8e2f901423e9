import { and, eq, gt, inArray, ne, or, type SQL, sql } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { lockEvent } from '../events/public';
import { registrantIds } from '../notifications/public';
import { sessions, sessionSpeakers } from '../sessions/tables';
import { speakers } from '../speakers/tables';
import { holdsSeat } from './clashes';
import { lockPeople, lockSeating } from './locks';
import { afterSeatsFreed, reconsiderPassedOver, settleLines } from './move-up';
import { freeSeats, leaveLines, markAgendasStale, markRostersStale } from './seats';
import { bookings, sessionWaitlist } from './tables';

export { lockProgramme } from './locks';
export { reconsiderPassedOver };

async function release(context: Context, eventId: string, userId: string, which?: SQL): Promise<void> {
  await lockEvent(context, eventId);
  await lockPeople(context, eventId, [userId]);
  const held = await context.db
    .select({ id: bookings.id, sessionId: bookings.sessionId })
    .from(bookings)
    .innerJoin(sessions, eq(sessions.id, bookings.sessionId))
    .where(and(eq(bookings.eventId, eventId), eq(bookings.userId, userId), eq(bookings.status, 'reserved'), which));
  const seating = await lockSeating(
    context,
    eventId,
    userId,
    held.map((booking) => booking.sessionId),
  );
  await leaveLines(context, eventId, userId, seating.sessionIds);
  await freeSeats(
    context,
    eventId,
    userId,
    held.map((booking) => booking.id),
  );
  await afterSeatsFreed(context, seating);
}

/** Gives up a person's reserved seats and waiting places at an event, and moves the waiting lists up. */
export function giveUpSeats(context: Context, eventId: string, userId: string): Promise<void> {
  return release(context, eventId, userId);
}

/** For an account that is being deleted. Its other bookings lose their person and stay in the totals. */
export async function giveUpFutureSeats(context: Context, userId: string): Promise<void> {
  const { db, now } = context;
  const isFuture = gt(sessions.startsAt, now);
  const reserved = db
    .select({ id: bookings.sessionId })
    .from(bookings)
    .where(and(eq(bookings.userId, userId), eq(bookings.status, 'reserved')));
  const awaited = db
    .select({ id: sessionWaitlist.subjectId })
    .from(sessionWaitlist)
    .where(eq(sessionWaitlist.userId, userId));
  const concerned = await db
    .selectDistinct({ eventId: sessions.eventId })
    .from(sessions)
    .where(or(and(inArray(sessions.id, reserved), isFuture), inArray(sessions.id, awaited)))
    .orderBy(sessions.eventId);
  for (const { eventId } of concerned) await release(context, eventId, userId, isFuture);
}

/** Everyone who has this session on their personal agenda: with a seat, on its waiting list or as a speaker. */
export async function peopleAt({ db }: Context, sessionId: string): Promise<string[]> {
  const { rows } = await db.execute<{ userId: string | null }>(sql`
    select user_id as "userId" from ${bookings} where session_id = ${sessionId} and ${holdsSeat}
    union select user_id from ${sessionWaitlist} where subject_id = ${sessionId}
    union select s.user_id from ${sessionSpeakers} link join ${speakers} s on s.id = link.speaker_id
      where link.session_id = ${sessionId}`);
  return rows.flatMap(({ userId }) => userId ?? []);
}

/**
 * Call once after changing an event's sessions in any way. The waiting lists of cancelled sessions are closed, the
 * others move up where seats grew or a clash ended, and personal agendas are read again: those of `concerned`, or
 * else of every registrant.
 */
export async function afterSessionsChanged(context: Context, eventId: string, concerned?: string[]): Promise<void> {
  await settleLines(context, eventId);
  await reconsiderPassedOver(context, ne(sessions.eventId, eventId));
  markRostersStale(context, eventId, []);
  markAgendasStale(context, eventId, concerned ?? (await registrantIds(context, eventId)));
}
