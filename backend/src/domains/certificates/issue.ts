import { links } from '@event-companion/contract/shared/links';
import { localDay } from '@event-companion/contract/shared/local-time';
import { and, count, eq, sql } from 'drizzle-orm';
import { only } from '../../core/database';
import type { Request, Result } from '../../core/domain';
import { zoneOf } from '../../core/zones';
import { users } from '../accounts/tables';
import { notify } from '../notifications/public';
import { registrations } from '../registrations/tables';
import { itsCertificate, qualifies, sessionsAttended } from './candidates';
import { certificateCounter, certificates } from './tables';

export async function issueCertificates(
  request: Request<'POST /events/:id/certificates/issue'>,
): Promise<Result<'POST /events/:id/certificates/issue'>> {
  const { db, event, now } = request;
  const { last } = only(
    await db
      .insert(certificateCounter)
      .values({})
      .onConflictDoUpdate({ target: certificateCounter.single, set: { single: true } })
      .returning(),
  );
  const qualified = and(eq(registrations.eventId, event.id), qualifies(event));
  const { skipped } = only(
    await db.select({ skipped: count() }).from(registrations).innerJoin(certificates, itsCertificate).where(qualified),
  );

  const prefix = `EVT-${localDay(event.startsAt, zoneOf(event)).slice(0, 4)}-`;
  // The lock on the people passes over an account that is being deleted, which would otherwise fail the whole run.
  const { rows } = await db.execute<{ userId: string }>(sql`
    insert into ${certificates} (event_id, user_id, serial, name, sessions_attended, issued_at)
    select ${event.id}, id, ${prefix} || to_char(${last} + row_number() over (order by name, id), 'FM9999000000'),
      name, attended, ${now.toISOString()}
    from (
      select ${users.id}, ${users.name}, ${sessionsAttended} as attended
      from ${registrations} join ${users} on ${users.id} = ${registrations.userId}
      where ${qualified} and not exists (select from ${certificates} where ${itsCertificate})
      for key share of ${users}
    ) due
    returning user_id as "userId"`);
  await db.update(certificateCounter).set({ last: last + rows.length });

  const holders = rows.map((row) => row.userId);
  await notify(request, holders, {
    title: 'Your certificate is ready',
    body: `Thank you for taking part in ${event.title}.`,
    target: links.certificates,
  });
  request.markStale(holders, '/me/certificates');
  return { issued: holders.length, skipped };
}
