import { sql } from 'drizzle-orm';
import { inBatches, isAnyOf } from '../../core/columns';
import type { Context } from '../../core/context';
import { only } from '../../core/database';
import { searchColumns } from './search-columns';
import { type UserRow, users } from './tables';

export { authenticate } from './auth-tokens';

export interface NamedPerson {
  /** Lower case, as the contract's `email` field gives it. */
  email: string;
  name?: string;
  company?: string | null;
  title?: string | null;
  phone?: string | null;
}

/**
 * The people behind these addresses, by address. An unknown one gets a row that its owner claims by signing in, and
 * every link made to that row is theirs from then on. A known person's profile is left as it is.
 */
export async function ensurePeople({ db, now }: Context, people: NamedPerson[]): Promise<Map<string, UserRow>> {
  // A fixed order keeps two imports of the same people from deadlocking.
  const rows = people
    .toSorted((a, b) => (a.email < b.email ? -1 : 1))
    .map(({ email, name, company, title, phone }) => {
      const person = { email, name: name || email.slice(0, email.indexOf('@')), company, title, phone };
      return { ...person, ...searchColumns(person), heldEmail: email, createdAt: now };
    });
  for (const batch of inBatches(rows))
    await db.insert(users).values(batch).onConflictDoNothing({ target: users.heldEmail });
  const found = await db
    .select()
    .from(users)
    .where(
      isAnyOf(
        users.heldEmail,
        people.map((person) => person.email),
      ),
    );
  return new Map(found.map((user) => [user.heldEmail ?? user.email, user]));
}

export async function ensurePerson(context: Context, person: NamedPerson): Promise<UserRow> {
  return only([...(await ensurePeople(context, [person])).values()]);
}

/** Corrects what an organizer wrote about people who have not signed in. Anyone who has keeps their own profile. */
export async function correctPeople({ db }: Context, people: (NamedPerson & { name: string })[]): Promise<void> {
  if (people.length === 0) return;
  const rows = people.map((person) => ({ ...person, ...searchColumns(person) }));
  await db.execute(sql`
    update ${users} set name = given.name, company = given.company, title = given.title, phone = given.phone,
      public_search = given."publicSearch", staff_search = given."staffSearch"
    from json_to_recordset(${JSON.stringify(rows)}::text::json)
      as given(email text, name text, company text, title text, phone text, "publicSearch" text, "staffSearch" text)
    where held_email = given.email and auth_subject is null`);
}
