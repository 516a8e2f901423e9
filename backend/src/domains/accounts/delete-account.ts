import { eq } from 'drizzle-orm';
import type { Context } from '../../core/context';
import type { Request, Result } from '../../core/domain';
import { signedOut } from '../../core/refusal';
import { userRoom } from '../../core/sockets';
import { removeUnusedMedia, uploadsBy } from '../media/public';
import { lockOrganizers, requireAnotherOrganizer } from './organizers';
import { type UserRow, users } from './tables';

/** The caller holds the row's lock, which keeps new rows from referring to the person after a domain has cleaned up. */
export async function erasePerson(context: Context, user: UserRow): Promise<void> {
  for (const cleanUp of context.services.deletionHooks) await cleanUp(context, user);
  const uploads = await uploadsBy(context, user.id);
  // Anyone can point their profile at a picture that they have seen, and that must not keep this person's face here.
  if (user.photoUrl && uploads.includes(user.photoUrl))
    await context.db.update(users).set({ photoUrl: null }).where(eq(users.photoUrl, user.photoUrl));
  await context.db.delete(users).where(eq(users.id, user.id));
  await removeUnusedMedia(context, uploads);
  context.afterCommit(() => context.services.sockets.drop(userRoom(user.id)));
}

export async function deleteAccount(request: Request<'DELETE /me'>): Promise<Result<'DELETE /me'>> {
  await lockOrganizers(request);
  const [user] = await request.db.select().from(users).where(eq(users.id, request.user.id)).for('update');
  if (!user) throw signedOut();
  if (user.role === 'organizer') await requireAnotherOrganizer(request, user);
  await erasePerson(request, user);
  return {};
}
