import { eq } from 'drizzle-orm';
import { only } from '../../core/database';
import { type Domain, handle, type Request, type Result } from '../../core/domain';
import { toE164 } from '../../core/phones';
import { findMedia, removeUnusedMedia } from '../media/public';
import { endAuthToken } from './auth-tokens';
import { deleteAccount } from './delete-account';
import { appointOrganizer, listOrganizers, removeOrganizer } from './organizers';
import { presentUser } from './present-user';
import { searchColumns } from './search-columns';
import { signIn } from './sign-in';
import { users } from './tables';

async function saveProfile(request: Request<'PATCH /me'>): Promise<Result<'PATCH /me'>> {
  const { db, body, user, services } = request;
  const phone = toE164(body.phone, services.settings.phoneRegion);
  const current = only(await db.select().from(users).where(eq(users.id, user.id)).for('no key update'));
  const changes = { ...body, phone, ...searchColumns({ ...current, ...body }), profileComplete: true };
  const saved = only(await db.update(users).set(changes).where(eq(users.id, user.id)).returning());
  const replaced = current.photoUrl === saved.photoUrl ? null : current.photoUrl;
  if (replaced && (await findMedia(request, replaced))?.uploaderId === user.id)
    await removeUnusedMedia(request, replaced);
  request.markStale([user.id], '/me');
  return presentUser(request, saved);
}

export const accountsDomain: Domain = {
  handlers: [
    handle('POST /auth/google', signIn, { inTransaction: false }),
    handle('POST /auth/sign-out', async (request) => {
      await endAuthToken(request, request.user.tokenHash);
      return {};
    }),
    handle('GET /me', (request) => presentUser(request, request.user)),
    handle('PATCH /me', saveProfile),
    handle('DELETE /me', deleteAccount),
    handle('GET /organizers', listOrganizers),
    handle('POST /organizers', appointOrganizer),
    handle('DELETE /organizers/:id', removeOrganizer),
  ],
};
