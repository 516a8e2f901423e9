import { asc, sql } from 'drizzle-orm';
import { isAnyOf } from '../../core/columns';
import type { Context } from '../../core/context';
import { prepared } from '../../core/database';
import { announceSeats } from './seat-counts';
import { programmeVersions, type SessionRow, sessions } from './tables';

export { readProgramme, readSessions } from './programme';
export { announceSeats, seatsLeft } from './seat-counts';

const isNamed = isAnyOf(sessions.id, sql.placeholder('sessionIds'));

const lockedSessions = prepared('lock_sessions', (db) =>
  db.select().from(sessions).where(isNamed).orderBy(asc(sessions.id)).for('no key update'),
);

const seatsChange = prepared('count_seats', (db) =>
  db
    .update(sessions)
    .set({ seatsTaken: sql`${sessions.seatsTaken} + ${sql.placeholder('change')}` })
    .where(isNamed),
);

/** The last lock in the order event, registration, session. Take all that a change needs in one call. */
export function lockSessions({ db }: Context, sessionIds: readonly string[]): Promise<SessionRow[]> {
  return lockedSessions(db).execute({ sessionIds });
}

/** Counts seats taken or given back in each of these sessions. The caller holds their locks and has checked their limits. */
export async function countSeats(
  context: Context,
  eventId: string,
  sessionIds: readonly string[],
  change: number,
): Promise<void> {
  if (sessionIds.length === 0) return;
  await seatsChange(context.db).execute({ sessionIds, change });
  announceSeats(context, eventId, sessionIds);
}

/** Call before changing an event's sessions or speakers, and before any session lock. It outdates every cached copy. */
export async function reviseProgramme(context: Context, eventId: string): Promise<void> {
  await context.db
    .insert(programmeVersions)
    .values({ eventId, version: 1 })
    .onConflictDoUpdate({ target: programmeVersions.eventId, set: { version: sql`${programmeVersions.version} + 1` } });
  const paths = ['programme', 'seats', 'speakers', 'bookings/mine'].map((path) => `/events/${eventId}/${path}`);
  context.markStale(`event:${eventId}`, ...paths, '/me/agenda', '/sessions/*', '/speakers/*');
}
