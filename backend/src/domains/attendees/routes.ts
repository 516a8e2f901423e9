import { type Domain, handle } from '../../core/domain';
import { exportAttendees } from './export-attendees';
import { importAttendees } from './import-attendees';
import { countAttendees, listAttendees, listWaiting } from './list';
import { appointStaff, listStaff, removeStaff } from './staff';

export const attendeesDomain: Domain = {
  handlers: [
    handle('GET /events/:id/registrations', listAttendees),
    handle('GET /events/:id/registrations/counts', countAttendees),
    handle('GET /events/:id/registrations.csv', (request) => exportAttendees(request, 'csv')),
    handle('GET /events/:id/registrations.xlsx', (request) => exportAttendees(request, 'xlsx')),
    handle('POST /events/:id/registrations/import', importAttendees, { inTransaction: false }),
    handle('GET /events/:id/waitlist', listWaiting),
    handle('GET /events/:id/staff', listStaff),
    handle('POST /events/:id/staff', appointStaff),
    handle('DELETE /events/:id/staff/:userId', removeStaff),
  ],
};
