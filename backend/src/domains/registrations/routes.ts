import { links } from '@event-companion/contract/shared/links';
import { eq } from 'drizzle-orm';
import { calendarFile } from '../../core/calendar';
import { type Domain, handle } from '../../core/domain';
import { wholeList } from '../../core/paging';
import { cancelRegistration, giveUpPlaces } from './cancel-registration';
import { credentialPdf, replaceCode } from './credential';
import { ownRegistrations } from './own-registrations';
import { chooseTypes, waitlist } from './places';
import { register } from './register';
import { eventWaitlist, registrations } from './tables';
import { joinWaitlist, leaveWaitlist } from './waiting';

export const registrationsDomain: Domain = {
  records: { registrations },
  beforeAccountDeleted: giveUpPlaces,
  handlers: [
    handle('POST /events/:id/registrations', register, { inTransaction: false }),
    handle('GET /me/registrations', async (request) => wholeList(await ownRegistrations(request, request.user.id))),
    handle('DELETE /registrations/:id', async (request) => {
      await cancelRegistration(request, request.event.id, request.params.id, request.user.id);
      return {};
    }),
    handle('PATCH /registrations/:id', async (request) => {
      await chooseTypes(request, request.event.id, [{ id: request.params.id, type: request.body.type }]);
      return {};
    }),
    handle('POST /registrations/:id/code', replaceCode, { inTransaction: false }),
    handle('GET /registrations/:id/credential.pdf', credentialPdf),
    handle('GET /events/:id/event.ics', async (request) => {
      const { event } = request;
      const entry = { location: event.venue, cancelled: event.status === 'cancelled', path: links.event(event.id) };
      return calendarFile(request, event.title, [{ ...event, ...entry }]);
    }),
    handle('POST /events/:id/waitlist', joinWaitlist),
    handle('DELETE /events/:id/waitlist/mine', async (request) => {
      await leaveWaitlist(request, request.event.id, request.user.id, request.user.id);
      return {};
    }),
    handle('DELETE /events/:id/waitlist/:userId', async (request) => {
      await leaveWaitlist(request, request.event.id, request.params.userId, request.user.id);
      return {};
    }),
    handle('GET /me/waitlist', async (request) => {
      const places = await waitlist.places(request, eq(eventWaitlist.userId, request.user.id));
      return wholeList(places.map(({ subjectId, position }) => ({ eventId: subjectId, position })));
    }),
  ],
};
