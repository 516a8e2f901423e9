import { and, eq, gt, or, sql } from 'drizzle-orm';
import { isAnyOf } from '../../core/columns';
import type { Context } from '../../core/context';
import { prepared } from '../../core/database';
import { lockEvent } from '../events/public';
import { type EventRow, events } from '../events/tables';
import { isActive } from '../registrations/public';
import { type RegistrationRow, registrations } from '../registrations/tables';
import { lockSessions } from '../sessions/public';
import { type SessionRow, sessions } from '../sessions/tables';
import { sessionWaitlist } from './tables';

/*
 * Taking one free seat locks the person, then the session. Whatever frees a seat or joins a waiting list locks the
 * event first. That keeps the lists still, so everyone who might move up can be locked before any session is.
 */

const lockRegistrations = prepared('lock_people_for_booking', (db) =>
  db
    .select({ registration: registrations })
    .from(registrations)
    .where(
      and(
        sql`${registrations.userId} = any(${sql.placeholder('userIds')})`,
        isActive,
        or(
          eq(registrations.eventId, sql.placeholder('eventId')),
          sql`exists (select from ${events} where ${events}.id = ${registrations}.event_id and ${gt(events.endsAt, sql`${sql.placeholder('now')}`)})`,
        ),
      ),
    )
    .orderBy(registrations.id)
    .for('no key update'),
);

/**
 * Locks people against gaining another seat, and returns their registrations for this event. Sessions of two events
 * can clash too, so their registrations for other events still to end are locked as well.
 */
export async function lockPeople({ db, now }: Context, eventId: string, userIds: string[]): Promise<RegistrationRow[]> {
  const rows = await lockRegistrations(db).execute({ userIds, eventId, now: now.toISOString() });
  return rows.map((row) => row.registration).filter((registration) => registration.eventId === eventId);
}

export interface Seating {
  event: EventRow;
  userId: string;
  registration: RegistrationRow | undefined;
  sessionIds: string[];
}

/** Every place on the event's waiting lists. */
export function waitingAt({ db }: Context, eventId: string): Promise<{ sessionId: string; userId: string }[]> {
  return db
    .select({ sessionId: sessionWaitlist.subjectId, userId: sessionWaitlist.userId })
    .from(sessionWaitlist)
    .innerJoin(sessions, eq(sessions.id, sessionWaitlist.subjectId))
    .where(eq(sessions.eventId, eventId));
}

/**
 * Takes every lock that changing a person's seats in these sessions can need. The sessions that the person waits for
 * are among those returned, since giving up a seat may end the clash for which they were passed over.
 */
export async function lockSeating(
  context: Context,
  eventId: string,
  userId: string,
  changing: string[],
): Promise<Seating> {
  const event = await lockEvent(context, eventId);
  const places = await waitingAt(context, eventId);
  const awaited = places.filter((place) => place.userId === userId).map((place) => place.sessionId);
  const ids = new Set([...changing, ...awaited]);
  const waiters = places.filter((place) => ids.has(place.sessionId)).map((place) => place.userId);
  const locked = await lockPeople(context, eventId, [userId, ...waiters]);
  await lockSessions(context, [...ids]);
  return { event, userId, registration: locked.find((row) => row.userId === userId), sessionIds: [...ids] };
}

/** Call in place of `lockEvent` before locking sessions in order to change them: it also locks everyone who waits. */
export async function lockProgramme(context: Context, eventId: string): Promise<EventRow> {
  const event = await lockEvent(context, eventId);
  const waiters = (await waitingAt(context, eventId)).map((place) => place.userId);
  if (waiters.length > 0) await lockPeople(context, eventId, waiters);
  return event;
}

const namedSessions = prepared('named_sessions', (db) =>
  db
    .select()
    .from(sessions)
    .where(isAnyOf(sessions.id, sql.placeholder('ids')))
    .orderBy(sessions.startsAt, sessions.id),
);

export function sessionRows({ db }: Context, ids: string[]): Promise<SessionRow[]> {
  return namedSessions(db).execute({ ids });
}
