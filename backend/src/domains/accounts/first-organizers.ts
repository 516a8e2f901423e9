import { eq } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { type UserRow, users } from './tables';

export function isNamedInSettings({ services }: Context, { heldEmail }: UserRow): boolean {
  return heldEmail !== null && services.settings.organizerEmails.includes(heldEmail);
}

/** Makes an organizer of someone in ORGANIZER_EMAILS, also if they were signed in before they were listed. */
export async function withRoleFromSettings(context: Context, user: UserRow): Promise<UserRow> {
  if (user.role === 'organizer' || !isNamedInSettings(context, user)) return user;
  await context.db.update(users).set({ role: 'organizer' }).where(eq(users.id, user.id));
  return { ...user, role: 'organizer' };
}
