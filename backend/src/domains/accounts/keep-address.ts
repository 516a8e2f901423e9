import { eq, sql } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { errorCode, only, UNIQUE_VIOLATION } from '../../core/database';
import { erasePerson } from './delete-account';
import { searchColumns } from './search-columns';
import { type UserRow, users } from './tables';

/**
 * Points every row that refers to one person at another. The columns come from the catalogue, so no table can be
 * forgotten. A row that the other person already has, such as a registration for the same event, stays behind.
 */
async function moveLinks({ db }: Context, fromId: string, toId: string): Promise<void> {
  const columns = await db.execute<{ relation: string; name: string }>(sql`
    select t.relname as relation, a.attname as name
    from pg_constraint c
    join pg_class t on t.oid = c.conrelid
    join pg_attribute a on a.attrelid = c.conrelid and a.attnum = c.conkey[1]
    where c.contype = 'f' and c.confrelid = 'users'::regclass`);
  for (const { relation, name } of columns.rows) {
    const [table, column] = [sql.identifier(relation), sql.identifier(name)];
    const linked = await db.execute<{ place: string }>(
      sql`select ctid::text as place from ${table} where ${column} = ${fromId} for update`,
    );
    for (const { place } of linked.rows) {
      await db.execute(sql`savepoint link`);
      try {
        await db.execute(sql`update ${table} set ${column} = ${toId} where ctid = ${place}::text::tid`);
      } catch (error) {
        if (errorCode(error) !== UNIQUE_VIOLATION) throw error;
        await db.execute(sql`rollback to savepoint link`);
      }
      await db.execute(sql`release savepoint link`);
    }
  }
}

/** Follows a known person to the address that their provider now verifies, and gives them what was waiting under it. */
export async function keepAddress(context: Context, user: UserRow, email: string): Promise<UserRow> {
  if (user.heldEmail === email) return user;
  const { db } = context;
  const [holder] = await db.select().from(users).where(eq(users.heldEmail, email)).for('update');
  const waiting = holder?.authSubject === null ? holder : undefined;
  if (waiting) {
    await moveLinks(context, waiting.id, user.id);
    // The address lives on with this person, so what is kept under it must stay.
    await erasePerson(context, { ...waiting, heldEmail: null });
  } else if (holder) {
    await db.update(users).set({ heldEmail: null }).where(eq(users.id, holder.id));
  }
  const role = waiting?.role === 'organizer' ? waiting.role : undefined;
  const changes = { email, heldEmail: email, role, ...searchColumns({ ...user, email }) };
  context.markStale([user.id], '/*');
  return only(await db.update(users).set(changes).where(eq(users.id, user.id)).returning());
}
