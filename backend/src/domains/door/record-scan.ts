import type { RegistrationType, ScanMethod, ScanOutcome } from '@event-companion/contract';
import { and, eq, type SQL, sql } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { type Db, prepared } from '../../core/database';
import { users } from '../accounts/tables';
import { admitting, registrationType } from '../registrations/public';
import { registrations } from '../registrations/tables';
import { scans } from './tables';

export interface Scan {
  eventId: string;
  scannerId: string;
  scanId: string | undefined;
  method: ScanMethod;
  at: Date;
  /** Whom it names. `version` is that of a signed code. */
  holder: { id: string; version?: number } | { shortCode: string } | undefined;
  /** The outcome if it names nobody at this event. */
  miss?: ScanOutcome;
}

/** The person's fields are null where the scan named nobody. */
export interface Answer {
  outcome: ScanOutcome;
  checkedInAt: Date | null;
  registrationId: string | null;
  userId: string | null;
  name: string | null;
  type: RegistrationType | null;
}

const given = (name: string, type: string): SQL => sql`${sql.placeholder(name)}::${sql.raw(type)}`;

/**
 * One statement locks the registration, logs the scan and checks the person in. The lock makes doors that scan one
 * code together take turns. The check-in follows from the log's new row, so a repeated `scanId` changes nothing.
 */
function scanStatement(
  name: string,
  isHolder: SQL,
): (db: Db) => { execute(values: Record<string, unknown>): Promise<Answer[]> } {
  return prepared(name, (db) => {
    const holder = db.$with('holder', {}).as(sql`
      select ${registrations}.*, ${users}.name, ${registrationType} as type
      from ${registrations} join ${users} on ${users}.id = ${registrations}.user_id
      where ${registrations}.event_id = ${given('eventId', 'uuid')} and ${isHolder}
      for no key update of ${registrations}`);
    const logged = db.$with('logged', {}).as(sql`
      insert into ${scans} (event_id, scan_id, scanner_id, method, at, registration_id, checked_in_at, outcome)
      select ${given('eventId', 'uuid')}, ${given('scanId', 'uuid')}, ${given('scannerId', 'uuid')},
        ${given('method', 'text')}, scan.at, holder.id, coalesce(holder.checked_in_at, greatest(scan.at, holder.created_at)),
        case
          when holder.id is null then ${given('miss', 'text')}
          when holder.status = 'cancelled' then 'cancelled'
          when holder.code_version <> ${given('version', 'int')} then 'replaced'
          when holder.status = 'checked_in' then 'already_in'
          else 'checked_in'
        end
      from (select ${given('at', 'timestamptz')} as at) scan left join holder on true
      on conflict (event_id, scan_id) do nothing
      returning *`);
    const admitted = db
      .$with('admission', {})
      .as(admitting(sql`select registration_id as id, checked_in_at as at from logged where outcome = 'checked_in'`));
    return db
      .with(holder, logged, admitted)
      .select({
        outcome: sql<ScanOutcome>`logged.outcome`,
        checkedInAt: sql<Date | null>`logged.checked_in_at`.mapWith(scans.checkedInAt),
        registrationId: sql<string | null>`holder.id`,
        userId: sql<string | null>`holder.user_id`,
        name: sql<string | null>`holder.name`,
        type: sql<RegistrationType | null>`holder.type`,
      })
      .from(sql`logged left join holder on true`);
  });
}

const scanById = scanStatement('scan_by_id', sql`${registrations}.id = ${given('holder', 'uuid')}`);
const scanByShortCode = scanStatement(
  'scan_by_short_code',
  sql`${registrations}.short_code = ${given('holder', 'text')}`,
);

/** The answer that a `scanId` was given before, if it was. */
export async function firstAnswer(
  { db }: Context,
  eventId: string,
  scanId: string | undefined,
): Promise<Answer | undefined> {
  if (!scanId) return undefined;
  const { outcome, checkedInAt, registrationId } = scans;
  const [answer] = await db
    .select({ outcome, checkedInAt, registrationId, userId: users.id, name: users.name, type: registrationType })
    .from(scans)
    .leftJoin(registrations, eq(registrations.id, scans.registrationId))
    .leftJoin(users, eq(users.id, registrations.userId))
    .where(and(eq(scans.eventId, eventId), eq(scans.scanId, scanId)));
  return answer;
}

/** Tells an event's doors and its console that the counts and the log have moved. */
export function announceScan(context: Context, eventId: string): void {
  const paths = ['door', 'scans', 'arrivals', 'registrations'].map((list) => `/events/${eventId}/${list}`);
  context.signalSoon(`door:${eventId}`, (later) => later.markStale(`door:${eventId}`, ...paths));
}

export async function recordScan(context: Context, { holder, miss = 'unknown', ...scan }: Scan): Promise<Answer> {
  const [statement, key, version] =
    holder && 'shortCode' in holder ? [scanByShortCode, holder.shortCode] : [scanById, holder?.id, holder?.version];
  const [answer] = await statement(context.db).execute({
    ...scan,
    miss,
    at: scan.at.toISOString(),
    scanId: scan.scanId ?? null,
    holder: key ?? null,
    version: version ?? null,
  });
  if (answer) {
    announceScan(context, scan.eventId);
    if (answer.outcome === 'checked_in' && answer.userId) context.markStale([answer.userId], '/me/registrations');
    return answer;
  }
  const first = await firstAnswer(context, scan.eventId, scan.scanId);
  if (!first) throw new Error('A scan was neither logged nor found.');
  return first;
}
