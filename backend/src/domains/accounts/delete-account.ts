import { eq } from 'drizzle-orm';
import type { Context } from '../../core/context';
import type { Request, Result } from '../../core/domain';
import { signedOut } from '../../core/refusal';
import { userRoom } from '../../core/sockets';
import { findMedia, removeMedia } from '../media/public';
import { lockOrganizers, requireAnotherOrganizer } from './organizers';
import { type UserRow, users } from './tables';

/** A profile may point at any upload, so only one that this person made is theirs to take away. */
export async function removeOwnPhoto(context: Context, { id, photoUrl }: UserRow): Promise<void> {
  if (photoUrl && (await findMedia(context, photoUrl))?.uploaderId === id) await removeMedia(context, photoUrl);
}

/** The caller holds the row's lock, which keeps new rows from referring to the person after a domain has cleaned up. */
export async function erasePerson(context: Context, user: UserRow): Promise<void> {
  for (const cleanUp of context.services.deletionHooks) await cleanUp(context, user);
  await removeOwnPhoto(context, user);
  await context.db.delete(users).where(eq(users.id, user.id));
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
