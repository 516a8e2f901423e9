import type { Organizer } from '@event-companion/contract';
import { links } from '@event-companion/contract/shared/links';
import { and, eq, isNotNull, ne, sql } from 'drizzle-orm';
import type { Context } from '../../core/context';
import type { Request, Result } from '../../core/domain';
import { wholeList } from '../../core/paging';
import { conflict, notFound } from '../../core/refusal';
import { Repeated } from '../../core/replies';
import { userRoom } from '../../core/sockets';
import { notify } from '../notifications/public';
import { isNamedInSettings } from './first-organizers';
import { ensurePerson } from './public';
import { type UserRow, users } from './tables';

/** Whatever can take an organizer away takes turns, so that two cannot each count on the other staying. */
export async function lockOrganizers({ db }: Context): Promise<void> {
  await db.execute(sql`select pg_advisory_xact_lock(hashtext('organizers'))`);
}

/** Someone appointed who has never signed in does not count: their address may be a typo. */
export async function requireAnotherOrganizer({ db }: Context, leaving: UserRow): Promise<void> {
  const others = await db.$count(
    users,
    and(eq(users.role, 'organizer'), isNotNull(users.authSubject), ne(users.id, leaving.id)),
  );
  if (others === 0)
    throw conflict('LAST_ORGANIZER', 'The chapter needs an organizer. Appoint another, and have them sign in, first.');
}

function presentOrganizer(context: Context, user: UserRow): Organizer {
  return { ...user, hasSignedIn: user.authSubject !== null, fromSettings: isNamedInSettings(context, user) };
}

export async function listOrganizers(request: Request<'GET /organizers'>): Promise<Result<'GET /organizers'>> {
  const rows = await request.db.select().from(users).where(eq(users.role, 'organizer')).orderBy(users.publicSearch);
  return wholeList(rows.map((row) => presentOrganizer(request, row)));
}

export async function appointOrganizer(request: Request<'POST /organizers'>): Promise<Result<'POST /organizers'>> {
  await lockOrganizers(request);
  const person = await ensurePerson(request, request.body);
  if (person.role === 'organizer') return new Repeated(presentOrganizer(request, person));
  await request.db.update(users).set({ role: 'organizer' }).where(eq(users.id, person.id));
  await notify(request, [person.id], {
    title: 'You are now an organizer',
    body: "The console lets you run the chapter's events.",
    target: links.console,
  });
  request.markStale([person.id], '/me', '/events');
  return presentOrganizer(request, person);
}

export async function removeOrganizer(
  request: Request<'DELETE /organizers/:id'>,
): Promise<Result<'DELETE /organizers/:id'>> {
  const { db, params, services } = request;
  await lockOrganizers(request);
  const [person] = await db.select().from(users).where(eq(users.id, params.id));
  if (person?.role !== 'organizer') throw notFound();
  await requireAnotherOrganizer(request, person);
  if (isNamedInSettings(request, person)) {
    throw conflict(
      'NAMED_IN_SETTINGS',
      "This address is in the server's ORGANIZER_EMAILS setting. Take it out there first.",
    );
  }
  await db.update(users).set({ role: 'attendee' }).where(eq(users.id, person.id));
  // A socket keeps the role that it connected with. The app reconnects, and reads everything again.
  request.afterCommit(() => services.sockets.drop(userRoom(person.id)));
  return {};
}
