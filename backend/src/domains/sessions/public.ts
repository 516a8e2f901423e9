import { asc, type Placeholder, type SQL, sql } from 'drizzle-orm';
import { isAnyOf } from '../../core/columns';
import type { Context } from '../../core/context';
import { prepared } from '../../core/database';
import { announceSeats } from './seat-counts';
import { programmeVersions, type SessionRow, sessions } from './tables';

export { readSessions } from './programme';
export { announceSeats, seatsLeft } from './seat-counts';

const isNamed = isAnyOf(sessions.id, sql.placeholder('sessionIds'));

const lockedSessions = prepared('lock_sessions', (db) =>
  db.select().from(sessions).where(isNamed).orderBy(asc(sessions.id)).for('no key update'),
);

const oneSeatFewer = prepared('release_seats', (db) =>
  db
    .update(sessions)
    .set({ seatsTaken: sql`${sessions.seatsTaken} - 1` })
    .where(isNamed),
);

/** The last lock in the order event, registration, session. Take all that a change needs in one call. */
export function lockSessions({ db }: Context, sessionIds: readonly string[]): Promise<SessionRow[]> {
  return lockedSessions(db).execute({ sessionIds });
}

/**
 * The counting of a seat, as a step of the statement that books it. It returns the session's `id` and `event_id`, or no
 * row if the session is full or no longer as it was at that revision. One that waited for the lock judges that again.
 */
export function takingSeat(sessionId: Placeholder, revision: Placeholder): SQL {
  return sql`update ${sessions} set seats_taken = seats_taken + 1
    where id = ${sessionId} and revision = ${revision} and not cancelled and not is_break
      and (seats is null or seats_taken < seats)
    returning id, event_id`;
}

/** Counts one seat given back in each of these sessions. The caller holds their locks. */
export async function releaseSeats(context: Context, eventId: string, sessionIds: readonly string[]): Promise<void> {
  if (sessionIds.length === 0) return;
  await oneSeatFewer(context.db).execute({ sessionIds });
  announceSeats(context, eventId, sessionIds);
}

/**
 * Call before changing an event's sessions or speakers, and before any session lock. It outdates every cached copy.
 * With `sparing`, the caller sees to seat counts and personal agendas, so that a full hall does not read them for nothing.
 */
export async function reviseProgramme(context: Context, eventId: string, { sparing = false } = {}): Promise<void> {
  await context.db
    .insert(programmeVersions)
    .values({ eventId, version: 1 })
    .onConflictDoUpdate({ target: programmeVersions.eventId, set: { version: sql`${programmeVersions.version} + 1` } });
  const ofEvent = (path: string): string => `/events/${eventId}/${path}`;
  const seating = sparing ? [] : [ofEvent('seats'), ofEvent('bookings/mine'), '/me/agenda'];
  context.markStale(
    `event:${eventId}`,
    ofEvent('programme'),
    ofEvent('speakers'),
    '/sessions/*',
    '/speakers/*',
    ...seating,
  );
}
