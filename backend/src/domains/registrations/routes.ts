import { type Domain, handle } from '../../core/domain';
import { wholeList } from '../../core/paging';
import { cancelRegistration } from './cancel-registration';
import { ownRegistrations } from './own-registrations';
import { register } from './register';
import { registrations } from './tables';

export const registrationsDomain: Domain = {
  records: { registrations },
  handlers: [
    handle('POST /events/:id/registrations', register),
    handle('GET /me/registrations', async (request) => wholeList(await ownRegistrations(request, request.user.id))),
    handle('DELETE /registrations/:id', async (request) => {
      await cancelRegistration(request, request.event.id, request.params.id);
      return {};
    }),
  ],
};
