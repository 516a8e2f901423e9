import type { AttendeeFilter } from '@event-companion/contract';
import { wallClock } from '@event-companion/contract/shared/local-time';
import { TYPE_LABELS } from '@event-companion/contract/shared/registration-types';
import type { TableFormat } from '@event-companion/contract/shared/tables';
import { and, eq, getTableColumns, isNotNull, type SQL, sql } from 'drizzle-orm';
import { only } from '../../core/database';
import type { Request, Result } from '../../core/domain';
import { matchesSearch, paging } from '../../core/paging';
import type { FileReply } from '../../core/replies';
import { exportTable } from '../../core/table-export';
import { zoneOf } from '../../core/zones';
import { users } from '../accounts/tables';
import { isActive, registrationType } from '../registrations/public';
import { eventWaitlist, registrations } from '../registrations/tables';

export const personColumns = { name: users.name, email: users.email, company: users.company };
export const hasSignedIn = isNotNull(users.authSubject).mapWith(Boolean);

const STATUS_LABELS = { registered: 'Registered', checked_in: 'Checked in', cancelled: 'Cancelled' };

/** Someone who cancelled and came back is not among the cancelled, and someone who cancelled twice is there once. */
const stayedCancelled = sql`${registrations}.status = 'cancelled' and ${registrations}.user_id is not null and not exists (
  select from ${registrations} later
  where later.event_id = ${registrations}.event_id and later.user_id = ${registrations}.user_id
    and (later.status <> 'cancelled' or (later.created_at, later.id) > (${registrations}.created_at, ${registrations}.id)))`;

function matching(eventId: string, { q, status, type }: AttendeeFilter): SQL | undefined {
  return and(
    eq(registrations.eventId, eventId),
    status === 'cancelled' ? stayedCancelled : status ? eq(registrations.status, status) : isActive,
    type && sql`${registrationType} = ${type}`,
    matchesSearch(users.staffSearch, q),
  );
}

export async function listAttendees({
  db,
  event,
  query,
}: Request<'GET /events/:id/registrations'>): Promise<Result<'GET /events/:id/registrations'>> {
  const { after, orderBy, limit, toPage } = paging([users.publicSearch, registrations.id], 'asc', query.cursor, 50);
  const rows = await db
    .select({
      ...getTableColumns(registrations),
      ...personColumns,
      title: users.title,
      type: registrationType,
      hasSignedIn,
      sortName: users.publicSearch,
    })
    .from(registrations)
    .innerJoin(users, eq(users.id, registrations.userId))
    .where(and(matching(event.id, query), after))
    .orderBy(...orderBy)
    .limit(limit);
  return toPage(rows, (row) => [row.sortName, row.id]);
}

export async function countAttendees({
  db,
  event,
}: Request<'GET /events/:id/registrations/counts'>): Promise<Result<'GET /events/:id/registrations/counts'>> {
  const countOf = (condition: SQL): SQL<number> => sql<number>`(count(*) filter (where ${condition}))::int`;
  return only(
    await db
      .select({
        expected: countOf(sql`status = 'registered'`),
        checkedIn: countOf(sql`status = 'checked_in'`),
        cancelled: countOf(stayedCancelled),
        anonymous: countOf(sql`status <> 'cancelled' and user_id is null`),
        waiting: sql<number>`(select count(*)::int from ${eventWaitlist} where subject_id = ${event.id})`,
      })
      .from(registrations)
      .where(eq(registrations.eventId, event.id)),
  );
}

export async function exportAttendees(
  { db, event, query }: Request<`GET /events/:id/registrations.${TableFormat}`>,
  format: TableFormat,
): Promise<FileReply> {
  const rows = await db
    .select({
      ...personColumns,
      title: users.title,
      phone: users.phone,
      type: registrationType,
      status: registrations.status,
      createdAt: registrations.createdAt,
      checkedInAt: registrations.checkedInAt,
      consentAt: registrations.consentAt,
    })
    .from(registrations)
    .leftJoin(users, eq(users.id, registrations.userId))
    .where(matching(event.id, query))
    .orderBy(users.publicSearch, registrations.id);
  const zone = zoneOf(event);
  const local = (time: Date | null): string | null => time && wallClock(time, zone).replace('T', ' ');
  return exportTable({
    name: `Attendees ${event.title}`,
    format,
    rows,
    columns: [
      { header: 'Name', value: (row) => row.name ?? 'Deleted account' },
      { header: 'E-mail', value: (row) => row.email },
      { header: 'Company', value: (row) => row.company },
      { header: 'Job title', value: (row) => row.title },
      { header: 'Phone', value: (row) => row.phone },
      { header: 'Type', value: (row) => TYPE_LABELS[row.type] },
      { header: 'Status', value: (row) => STATUS_LABELS[row.status] },
      { header: `Registration time (${event.timezone})`, value: (row) => local(row.createdAt) },
      { header: `Check-in time (${event.timezone})`, value: (row) => local(row.checkedInAt) },
      { header: `Consent time (${event.timezone})`, value: (row) => local(row.consentAt) },
    ],
  });
}

export async function listWaiting({
  db,
  event,
  query,
}: Request<'GET /events/:id/waitlist'>): Promise<Result<'GET /events/:id/waitlist'>> {
  const { after, orderBy, limit, toPage } = paging([eventWaitlist.ticket], 'asc', query.cursor, 50);
  const rows = await db
    .select({
      ...getTableColumns(eventWaitlist),
      ...personColumns,
      position: sql<number>`(select count(*)::int from ${eventWaitlist} ahead
        where ahead.subject_id = ${event.id} and ahead.ticket <= ${eventWaitlist}.ticket)`,
    })
    .from(eventWaitlist)
    .innerJoin(users, eq(users.id, eventWaitlist.userId))
    .where(and(eq(eventWaitlist.subjectId, event.id), matchesSearch(users.staffSearch, query.q), after))
    .orderBy(...orderBy)
    .limit(limit);
  return toPage(rows, (row) => [row.ticket]);
}
