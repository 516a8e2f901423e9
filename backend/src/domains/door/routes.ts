import { eq } from 'drizzle-orm';
import { type Domain, handle } from '../../core/domain';
import { registrations } from '../registrations/tables';
import { checkIn } from './check-in';
import { doorList } from './door-list';
import { printDoorList } from './print-door-list';
import { announceScan } from './record-scan';
import { arrivals, doorStatus, scanLog } from './reports';
import { undoCheckIn, withdrawScan } from './undo';
import { admitWalkIn } from './walk-in';

export const doorDomain: Domain = {
  handlers: [
    handle('POST /checkins', checkIn, { inTransaction: false, urgent: true }),
    handle('DELETE /registrations/:id/checkin', (request) => undoCheckIn(request, request.params.id, request.user.id)),
    handle('DELETE /events/:id/scans/:scanId', withdrawScan),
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
