import { eq } from 'drizzle-orm';
import { type Domain, handle } from '../../core/domain';
import { registrations } from '../registrations/tables';
import { block, listBlocked, unblock } from './blocks';
import { answerRequest, connect, removeConnection } from './connect';
import { listAttendees, showPerson } from './directory';
import { announceTies } from './pairs';
import { bothPeople, involves, ownConnection } from './public';
import { countUnread, listConnections, presentConnection } from './read-connections';
import { listReports, report, settleReport } from './reports';
import { connections } from './tables';

export const networkingDomain: Domain = {
  handlers: [
    handle('GET /events/:id/attendees', listAttendees),
    handle('GET /people/:id', showPerson),
    handle('POST /connections', connect),
    handle('GET /connections', listConnections),
    handle('GET /connections/unread', countUnread),
    handle('GET /connections/:id', async (request) => {
      const { id } = await ownConnection(request, request.params.id, request.user.id);
      return presentConnection(request, request.user.id, id);
    }),
    handle('PATCH /connections/:id', answerRequest),
    handle('DELETE /connections/:id', removeConnection),
    handle('GET /me/blocks', listBlocked),
    handle('PUT /me/blocks/:personId', block),
    handle('DELETE /me/blocks/:personId', unblock),
    handle('POST /reports', report),
    handle('GET /reports', listReports),
    handle('PATCH /reports/:id', settleReport),
  ],
  async beforeAccountDeleted(context, user) {
    const own = await context.db.select().from(connections).where(involves(user.id));
    announceTies(context, own.flatMap(bothPeople));
    if (!user.networkingVisible) return;
    const attended = await context.db.select().from(registrations).where(eq(registrations.userId, user.id));
    for (const { eventId } of attended) context.markStale(`event:${eventId}`, `/events/${eventId}/attendees`);
  },
};
