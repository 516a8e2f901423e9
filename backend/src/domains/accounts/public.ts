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
