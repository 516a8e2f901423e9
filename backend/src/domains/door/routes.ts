import { eq } from 'drizzle-orm';
import { type Domain, handle, type Request } from '../../core/domain';
import { revertCheckIn } from '../registrations/public';
import { registrations } from '../registrations/tables';
import { checkIn } from './check-in';
import { doorList } from './door-list';
import { printDoorList } from './print-door-list';
import { announceScan } from './record-scan';
import { arrivals, doorStatus, scanLog } from './reports';
import { scans } from './tables';
import { admitWalkIn } from './walk-in';

async function undoCheckIn(request: Request<'DELETE /registrations/:id/checkin'>): Promise<Record<string, never>> {
  const reverted = await revertCheckIn(request, request.params.id);
  if (!reverted) return {};
  const { id: registrationId, eventId, userId } = reverted;
  await request.db
    .insert(scans)
    .values({ eventId, registrationId, scannerId: request.user.id, outcome: 'undone', at: request.now });
  announceScan(request, eventId);
  if (userId) request.markStale([userId], '/me/registrations');
  return {};
}

export const doorDomain: Domain = {
  handlers: [
    handle('POST /checkins', checkIn, { inTransaction: false, urgent: true }),
    handle('DELETE /registrations/:id/checkin', undoCheckIn),
    handle('POST /events/:id/walk-ins', admitWalkIn, { inTransaction: false }),
    handle('GET /events/:id/door', doorStatus),
    handle('GET /events/:id/door-list', doorList),
    handle('GET /events/:id/door-list.pdf', printDoorList),
    handle('GET /events/:id/scans', (request) => scanLog(request, request.event.id, request.query.cursor)),
    handle('GET /events/:id/arrivals', arrivals),
  ],
  /** Open doors drop the name from their saved lists at once. */
  async beforeAccountDeleted(context, user) {
    const attended = await context.db
      .selectDistinct({ eventId: registrations.eventId })
      .from(registrations)
      .where(eq(registrations.userId, user.id));
    for (const { eventId } of attended) {
      announceScan(context, eventId);
      context.markStale(`door:${eventId}`, `/events/${eventId}/door-list`);
    }
  },
};
