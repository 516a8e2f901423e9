import { eq, type SQL, sql } from 'drizzle-orm';
import { inBatches, isAnyOf } from '../../core/columns';
import type { Context } from '../../core/context';
import { only } from '../../core/database';
import { searchColumns } from './search-columns';
import { type UserRow, users } from './tables';

export { authenticate } from './auth-tokens';
export { phoneText, withPhoneText } from './phone-text';

export interface NamedPerson {
  /** Lower case, as the contract's `email` field gives it. */
  email: string;
  name?: string;
  company?: string | null;
  title?: string | null;
  phone?: string | null;
}

const standInName = (email: string): string => email.replace(/@.*/, '');

/** People as a table named `given`, through one parameter. */
function givenPeople(people: (NamedPerson & { name: string })[]): SQL {
  const rows = people.map((person) => ({ ...person, ...searchColumns(person) }));
  return sql`json_to_recordset(${JSON.stringify(rows)}::text::json)
    as given(email text, name text, company text, title text, phone text, "publicSearch" text, "staffSearch" text)`;
}

/**
 * The people behind these addresses, by address. An unknown one gets a row that its owner claims by signing in, and
 * every link made to that row is theirs from then on. A known person's profile is left as it is, except that
 * someone who was named by their address alone takes a name once one is given.
 */
export async function ensurePeople(context: Context, people: NamedPerson[]): Promise<Map<string, UserRow>> {
  const { db, now } = context;
  // A fixed order keeps two imports of the same people from deadlocking.
  const inOrder = people.toSorted((a, b) => (a.email < b.email ? -1 : 1));
  const found = new Map<string, UserRow>();
  // Small batches, so that a long list does not hold up other requests.
  for (const batch of inBatches(inOrder, 200)) {
    const named = batch.map((person) => ({ ...person, name: person.name || standInName(person.email) }));
    await db.execute(sql`
      insert into ${users} (email, name, company, title, phone, public_search, staff_search, held_email, created_at)
      select *, email, ${now.toISOString()} from ${givenPeople(named)}
      on conflict (held_email) do nothing`);
    const emails = batch.map((person) => person.email);
    for (const user of await db.select().from(users).where(isAnyOf(users.heldEmail, emails)))
      found.set(user.heldEmail ?? user.email, user);
  }

  const renamed = inOrder.flatMap(({ email, name }) => {
    const user = found.get(email);
    const isNameless = user?.authSubject === null && user.name === standInName(email);
    return isNameless && name && name !== user.name ? { ...user, name } : [];
  });
  await correctPeople(context, renamed);
  for (const user of renamed) found.set(user.email, user);
  return found;
}

export async function ensurePerson(context: Context, person: NamedPerson): Promise<UserRow> {
  return only([...(await ensurePeople(context, [person])).values()]);
}

/** Corrects what an organizer wrote about people who have not signed in. Anyone who has keeps their own profile. */
export async function correctPeople({ db }: Context, people: (NamedPerson & { name: string })[]): Promise<void> {
  if (people.length === 0) return;
  await db.execute(sql`
    update ${users} set name = given.name, company = given.company, title = given.title, phone = given.phone,
      public_search = given."publicSearch", staff_search = given."staffSearch"
    from ${givenPeople(people)}
    where held_email = given.email and auth_subject is null`);
}

export async function organizerIds({ db }: Context): Promise<string[]> {
  return (await db.select({ id: users.id }).from(users).where(eq(users.role, 'organizer'))).map(({ id }) => id);
}
