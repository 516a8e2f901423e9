import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../../core/context';
import type { Request } from '../../core/domain';
import { revertCheckIn } from '../registrations/public';
import { announceScan } from './record-scan';
import { scans } from './tables';

type Done = Record<string, never>;

export async function undoCheckIn(context: Context, registrationId: string, scannerId: string): Promise<Done> {
  const reverted = await revertCheckIn(context, registrationId);
  if (!reverted) return {};
  const { eventId, userId } = reverted;
  await context.db.insert(scans).values({ eventId, registrationId, scannerId, outcome: 'undone', at: context.now });
  announceScan(context, eventId);
  if (userId) context.markStale([userId], '/me/registrations');
  return {};
}

/** Someone who was scanned again since has come back, and stays checked in. */
export async function withdrawScan(request: Request<'DELETE /events/:id/scans/:scanId'>): Promise<Done> {
  const { db, event, params, user } = request;
  const isTheirLast = sql`not exists (
    select from ${scans} later where later.registration_id = ${scans}.registration_id and later.id > ${scans}.id)`;
  const [scan] = await db
    .select({ registrationId: scans.registrationId })
    .from(scans)
    .where(
      and(eq(scans.eventId, event.id), eq(scans.scanId, params.scanId), eq(scans.outcome, 'checked_in'), isTheirLast),
    );
  return scan?.registrationId ? undoCheckIn(request, scan.registrationId, user.id) : {};
}
