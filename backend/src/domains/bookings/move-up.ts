import { links } from '@event-companion/contract/shared/links';
import { dayAndTime } from '@event-companion/contract/shared/local-time';
import { and, eq, gt, ne, type SQL, sql } from 'drizzle-orm';
import { isAnyOf } from '../../core/columns';
import { Context } from '../../core/context';
import { zoneOf } from '../../core/zones';
import type { EventRow } from '../events/tables';
import { notify } from '../notifications/public';
import { lockSessions, seatsLeft } from '../sessions/public';
import { sessions } from '../sessions/tables';
import { commitmentsDuring } from './clashes';
import { lockProgramme, type Seating, sessionRows, waitingAt } from './locks';
import { giveSeat, markAgendasStale, waitingList, whyNotBookable } from './seats';
import { sessionWaitlist } from './tables';

/** Gives free seats to the people who wait for them. Someone with a clash is passed over and keeps their place. */
async function moveUp(context: Context, event: EventRow, sessionIds: string[]): Promise<void> {
  for (const session of await sessionRows(context, sessionIds)) {
    if (whyNotBookable(event, session) || context.now >= session.endsAt) continue;
    const { admitted, affectedIds } = await waitingList.moveUp(
      context,
      session.id,
      seatsLeft(session),
      async ({ userId }) => {
        const { own, clashes } = await commitmentsDuring(context, userId, session);
        if (own) return 'dropped';
        if (clashes.length > 0) return 'skipped';
        return (await giveSeat(context, session, userId)) ? 'admitted' : 'skipped';
      },
    );
    markAgendasStale(context, event.id, affectedIds);
    await notify(
      context,
      admitted.map((place) => place.userId),
      {
        title: 'You have a seat',
        body: `A seat came free in ${session.title} (${dayAndTime(session.startsAt, zoneOf(event))}), and it is yours.`,
        target: links.session(session.id),
      },
    );
  }
}

/** Closes the waiting lists of an event's cancelled sessions, and moves the others up. */
export async function settleLines(context: Context, eventId: string): Promise<void> {
  const event = await lockProgramme(context, eventId);
  const awaitedIds = [...new Set((await waitingAt(context, eventId)).map((place) => place.sessionId))];
  if (awaitedIds.length === 0) return;
  const awaited = await lockSessions(context, awaitedIds);
  const closedIds = awaited.filter((session) => session.cancelled || session.isBreak).map((session) => session.id);
  await waitingList.remove(context, isAnyOf(sessionWaitlist.subjectId, closedIds));
  await moveUp(context, event, awaitedIds);
}

/**
 * Call after a change that may end a clash for people who were passed over, at any event. Each such event is settled
 * after the commit, in a transaction of its own, since locking a second event here would break the lock order.
 */
export async function reconsiderPassedOver(context: Context, which?: SQL): Promise<void> {
  const hasFreeSeat = sql`(${sessions.seats} is null or ${sessions.seatsTaken} < ${sessions.seats})`;
  const concerned = await context.db
    .selectDistinct({ eventId: sessions.eventId })
    .from(sessionWaitlist)
    .innerJoin(sessions, eq(sessions.id, sessionWaitlist.subjectId))
    .where(and(hasFreeSeat, gt(sessions.endsAt, context.now), which));
  for (const { eventId } of concerned) {
    context.afterCommit(() => {
      const later = new Context(context.services);
      return later.transaction(() => settleLines(later, eventId));
    });
  }
}

/** Passes on the seats that a person gave up, and gives them any that they were passed over for. */
export async function afterSeatsFreed(context: Context, { event, userId, sessionIds }: Seating): Promise<void> {
  await moveUp(context, event, sessionIds);
  await reconsiderPassedOver(context, and(eq(sessionWaitlist.userId, userId), ne(sessions.eventId, event.id)));
}
