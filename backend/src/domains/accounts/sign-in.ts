import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { only } from '../../core/database';
import type { Request, Result } from '../../core/domain';
import type { Identity } from '../../core/services';
import { spendNonce } from '../sign-in/public';
import { issueAuthToken } from './auth-tokens';
import { withRoleFromSettings } from './first-organizers';
import { keepAddress } from './keep-address';
import { presentUser } from './present-user';
import { ensurePerson } from './public';
import { type UserRow, users } from './tables';

/** Gives a new identity the row waiting under its address, or a fresh one. */
async function claimPerson(context: Context, identity: Identity): Promise<UserRow> {
  const { db } = context;
  const named = { email: identity.email, name: identity.name };
  let person = await ensurePerson(context, named);
  if (person.authSubject !== null) {
    // The address has passed to someone else. The earlier account keeps its data and stops answering to it.
    await db.update(users).set({ heldEmail: null }).where(eq(users.id, person.id));
    person = await ensurePerson(context, named);
  }
  return only(
    await db
      .update(users)
      .set({ authProvider: identity.provider, authSubject: identity.subject })
      .where(eq(users.id, person.id))
      .returning(),
  );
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
    const person = known ? await keepAddress(request, known, identity.email) : await claimPerson(request, identity);
    const user = await withRoleFromSettings(request, person);
    return {
      token: await issueAuthToken(request, user.id),
      firstSignIn: !known,
      user: await presentUser(request, user),
    };
  });
}
