import { and, count, eq, gte, isNotNull, or, type SQL, sql } from 'drizzle-orm';
import { countWhere } from '../../core/columns';
import { only } from '../../core/database';
import type { Request, Result } from '../../core/domain';
import { matchesSearch, paging } from '../../core/paging';
import { users } from '../accounts/tables';
import { bookings } from '../bookings/tables';
import type { EventRow } from '../events/tables';
import { isActive } from '../registrations/public';
import { registrations } from '../registrations/tables';
import { certificates } from './tables';

/** To select beside `registrations`, like the two below. */
export const sessionsAttended = sql<number>`(select count(*)::int from ${bookings} b
  where b.user_id = ${registrations}.user_id and b.event_id = ${registrations}.event_id and b.status = 'attended')`;

const checkedIn = eq(registrations.status, 'checked_in');

export function qualifies(event: EventRow): SQL<boolean> {
  const least = event.certificateMinSessions;
  return sql<boolean>`(${and(checkedIn, least > 0 ? gte(sessionsAttended, least) : undefined)})`;
}

export const itsCertificate = and(
  eq(certificates.eventId, registrations.eventId),
  eq(certificates.userId, registrations.userId),
);

/** Someone whose check-in was undone stays listed while they hold a certificate, so that it can be withdrawn. */
function listedFor(event: EventRow): SQL | undefined {
  return and(
    eq(registrations.eventId, event.id),
    isActive,
    isNotNull(registrations.userId),
    or(checkedIn, isNotNull(certificates.id)),
  );
}

export async function listCandidates({
  db,
  event,
  query,
}: Request<'GET /events/:id/certificates'>): Promise<Result<'GET /events/:id/certificates'>> {
  const { after, orderBy, limit, toPage } = paging([users.publicSearch, users.id], 'asc', query.cursor);
  const rows = await db
    .select({
      userId: users.id,
      name: users.name,
      sortKey: users.publicSearch,
      sessionsAttended,
      qualifies: qualifies(event),
      certificate: { id: certificates.id, serial: certificates.serial },
    })
    .from(registrations)
    .innerJoin(users, eq(users.id, registrations.userId))
    .leftJoin(certificates, itsCertificate)
    .where(and(listedFor(event), matchesSearch(users.publicSearch, query.q), after))
    .orderBy(...orderBy)
    .limit(limit);
  return toPage(rows, (row) => [row.sortKey, row.userId]);
}

export async function summarise({
  db,
  event,
}: Request<'GET /events/:id/certificates/summary'>): Promise<Result<'GET /events/:id/certificates/summary'>> {
  const { listed, issued, due } = only(
    await db
      .select({
        listed: count(),
        issued: countWhere(isNotNull(certificates.id)),
        due: countWhere(sql`${certificates.id} is null and ${qualifies(event)}`),
      })
      .from(registrations)
      .leftJoin(certificates, itsCertificate)
      .where(listedFor(event)),
  );
  return { issued, due, tooFewSessions: listed - issued - due };
}
