import type { Unparsed } from '@event-companion/contract';
import { and, count, eq, isNotNull, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { countWhere } from '../../core/columns';
import type { Context } from '../../core/context';
import { only } from '../../core/database';
import type { Request, Result } from '../../core/domain';
import { paging } from '../../core/paging';
import { users } from '../accounts/tables';
import { isActive, registrationType } from '../registrations/public';
import { registrations } from '../registrations/tables';
import { scans } from './tables';

const LATEST_SCANS = 6;
const scanners = alias(users, 'scanners');

async function countPeople({ db }: Context, eventId: string): Promise<{ registered: number; checkedIn: number }> {
  return only(
    await db
      .select({ registered: count(), checkedIn: count(registrations.checkedInAt) })
      .from(registrations)
      .where(and(eq(registrations.eventId, eventId), isActive)),
  );
}

export async function scanLog(
  { db }: Context,
  eventId: string,
  cursor?: string,
  size?: number,
): Promise<Unparsed<'GET /events/:id/scans', 'output'>> {
  const { after, orderBy, limit, toPage } = paging([scans.id], 'desc', cursor, size);
  const { id, at, outcome, method, checkedInAt } = scans;
  const person = { name: users.name, type: registrationType };
  const rows = await db
    .select({ id, at, outcome, method, checkedInAt, ...person, scannerName: scanners.name })
    .from(scans)
    .leftJoin(registrations, eq(registrations.id, scans.registrationId))
    .leftJoin(users, eq(users.id, registrations.userId))
    .leftJoin(scanners, eq(scanners.id, scans.scannerId))
    .where(and(eq(scans.eventId, eventId), after))
    .orderBy(...orderBy)
    .limit(limit);
  return toPage(
    rows.map((row) => ({ ...row, type: row.name === null ? null : row.type })),
    (row) => [row.id],
  );
}

export async function doorStatus(request: Request<'GET /events/:id/door'>): Promise<Result<'GET /events/:id/door'>> {
  const { items: latest } = await scanLog(request, request.event.id, undefined, LATEST_SCANS);
  return { ...(await countPeople(request, request.event.id)), latest };
}

export async function arrivals(
  request: Request<'GET /events/:id/arrivals'>,
): Promise<Result<'GET /events/:id/arrivals'>> {
  const { db, event } = request;
  const from = sql`date_bin('5 minutes', ${registrations.checkedInAt}, 'epoch')`.mapWith(registrations.checkedInAt);
  const periods = await db
    .select({ from, count: count() })
    .from(registrations)
    .where(and(eq(registrations.eventId, event.id), isNotNull(registrations.checkedInAt)))
    .groupBy(from)
    .orderBy(from);
  const walkedIn = await db
    .select({
      walkIns: countWhere(sql`${scans.method} in ('walk_in', 'over_capacity')`),
      overCapacity: countWhere(sql`${scans.method} = 'over_capacity'`),
    })
    .from(scans)
    .innerJoin(registrations, eq(registrations.id, scans.registrationId))
    .where(and(eq(scans.eventId, event.id), eq(scans.outcome, 'checked_in'), eq(registrations.status, 'checked_in')));
  return { ...(await countPeople(request, event.id)), ...only(walkedIn), periods };
}
