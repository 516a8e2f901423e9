import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { only } from '../../core/database';
import type { Request, Result } from '../../core/domain';
import type { Identity } from '../../core/services';
import { spendNonce } from '../sign-in/public';
import { issueAuthToken } from './auth-tokens';
import { presentUser } from './present-user';
import { ensurePerson } from './public';
import { type UserRow, users } from './tables';

/** Gives a new identity the row waiting under its address, or a fresh one. */
async function claimPerson(context: Context, identity: Identity): Promise<UserRow> {
  const { db, services } = context;
  const named = { email: identity.email, name: identity.name };
  let person = await ensurePerson(context, named);
  if (person.authSubject !== null) {
    // The address has passed to someone else. The earlier account keeps its data and stops answering to it.
    await db.update(users).set({ heldEmail: null }).where(eq(users.id, person.id));
    person = await ensurePerson(context, named);
  }
  const role = services.settings.organizerEmails.includes(identity.email) ? 'organizer' : person.role;
  return only(
    await db
      .update(users)
      .set({ authProvider: identity.provider, authSubject: identity.subject, role })
      .where(eq(users.id, person.id))
      .returning(),
  );
}

/** Someone may sign in before the settings name them. Once a chapter has an organizer, the console decides. */
async function appointIfFirst({ db, services }: Context, user: UserRow, identity: Identity): Promise<UserRow> {
  if (user.role === 'organizer' || !services.settings.organizerEmails.includes(identity.email)) return user;
  if ((await db.$count(users, eq(users.role, 'organizer'))) > 0) return user;
  return only(await db.update(users).set({ role: 'organizer' }).where(eq(users.id, user.id)).returning());
}

export async function signIn(request: Request<'POST /auth/google'>): Promise<Result<'POST /auth/google'>> {
  const identity = await request.services.verifyIdentity(request.body.idToken);
  return request.transaction(async () => {
    const { db } = request;
    if (request.services.signInProvider) await spendNonce(request, 'id-token', identity.nonce);
    await db.execute(sql`select pg_advisory_xact_lock(hashtext(${identity.email}))`);
    const [known] = await db
      .select()
      .from(users)
      .where(and(eq(users.authProvider, identity.provider), eq(users.authSubject, identity.subject)));
    const user = known ? await appointIfFirst(request, known, identity) : await claimPerson(request, identity);
    return {
      token: await issueAuthToken(request, user.id),
      firstSignIn: !known,
      user: await presentUser(request, user),
    };
  });
}
