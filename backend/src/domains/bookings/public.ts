import { and, eq, gt, inArray, or, type SQL } from 'drizzle-orm';
import { isAnyOf } from '../../core/columns';
import type { Context } from '../../core/context';
import { lockEvent } from '../events/public';
import type { EventRow } from '../events/tables';
import { registrantIds } from '../notifications/public';
import { lockSessions } from '../sessions/public';
import { sessions } from '../sessions/tables';
import { lockPeople, lockSeating, waitingAt } from './locks';
import { freeSeats, leaveLines, markAgendasStale, markRostersStale, moveUp, waitingList } from './seats';
import { bookings, sessionWaitlist } from './tables';

async function release(context: Context, eventId: string, userId: string, which?: SQL): Promise<void> {
  await lockEvent(context, eventId);
  await lockPeople(context, eventId, [userId]);
  const held = await context.db
    .select({ id: bookings.id, sessionId: bookings.sessionId })
    .from(bookings)
    .innerJoin(sessions, eq(sessions.id, bookings.sessionId))
    .where(and(eq(bookings.eventId, eventId), eq(bookings.userId, userId), eq(bookings.status, 'reserved'), which));
  const { event, sessionIds } = await lockSeating(
    context,
    eventId,
    userId,
    held.map((booking) => booking.sessionId),
  );
  await leaveLines(context, eventId, userId, sessionIds);
  await freeSeats(
    context,
    eventId,
    userId,
    held.map((booking) => booking.id),
  );
  await moveUp(context, event, sessionIds);
}

/** Gives up a person's reserved seats and waiting places at an event, and moves the waiting lists up. */
export function releaseSeats(context: Context, eventId: string, userId: string): Promise<void> {
  return release(context, eventId, userId);
}

/** For an account that is being deleted. Its other bookings lose their person and stay in the totals. */
export async function releaseFutureSeats(context: Context, userId: string): Promise<void> {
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

/** Call in place of `lockEvent` before locking sessions in order to change them: it also locks everyone who waits. */
export async function lockProgramme(context: Context, eventId: string): Promise<EventRow> {
  const event = await lockEvent(context, eventId);
  const waiters = (await waitingAt(context, eventId)).map((place) => place.userId);
  if (waiters.length > 0) await lockPeople(context, eventId, waiters);
  return event;
}

/**
 * Call once after changing an event's sessions in any way. The waiting lists of cancelled sessions are closed, the
 * others move up where seats grew or a clash ended, and personal agendas are read again.
 */
export async function afterSessionsChanged(context: Context, eventId: string): Promise<void> {
  const event = await lockProgramme(context, eventId);
  const awaitedIds = [...new Set((await waitingAt(context, eventId)).map((place) => place.sessionId))];
  if (awaitedIds.length > 0) {
    const closed = (await lockSessions(context, awaitedIds)).filter((session) => session.cancelled || session.isBreak);
    await waitingList.remove(
      context,
      isAnyOf(
        sessionWaitlist.subjectId,
        closed.map((session) => session.id),
      ),
    );
    await moveUp(context, event, awaitedIds);
  }
  markRostersStale(context, eventId, []);
  markAgendasStale(context, eventId, await registrantIds(context, eventId));
}
