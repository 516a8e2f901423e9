import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../../core/context';
import type { Caller, Request, Result } from '../../core/domain';
import { paging } from '../../core/paging';
import { notFound } from '../../core/refusal';
import { users } from '../accounts/tables';
import { registrations } from '../registrations/tables';
import { announceTies, between, eitherBlocks, endConnection, lockPair } from './pairs';
import { blocks, connections } from './tables';

/** People block and report those whom they could have met, which stays true after the other hides or removes them. */
export async function requireMet({ db }: Context, user: Caller, personId: string): Promise<void> {
  const sharedEvent = sql`exists (select from ${registrations} mine join ${registrations} theirs using (event_id)
    where mine.user_id = ${user.id} and theirs.user_id = ${personId})`;
  const connected = sql`exists (select from ${connections} where ${between(user.id, personId)})`;
  const met =
    user.role === 'organizer' ? undefined : sql`(${sharedEvent} or ${connected} or ${eitherBlocks(user.id, personId)})`;
  if (personId === user.id || (await db.$count(users, and(eq(users.id, personId), met))) === 0) throw notFound();
}

export async function block(request: Request<'PUT /me/blocks/:personId'>): Promise<Result<'PUT /me/blocks/:personId'>> {
  const { db, params, user } = request;
  await requireMet(request, user, params.personId);
  const connection = await lockPair(request, user.id, params.personId);
  await db.insert(blocks).values({ blockerId: user.id, blockedId: params.personId }).onConflictDoNothing();
  if (connection) await endConnection(request, connection);
  announceTies(request, [user.id]);
  return {};
}

export async function unblock(
  request: Request<'DELETE /me/blocks/:personId'>,
): Promise<Result<'DELETE /me/blocks/:personId'>> {
  const { db, params, user } = request;
  await db.delete(blocks).where(and(eq(blocks.blockerId, user.id), eq(blocks.blockedId, params.personId)));
  announceTies(request, [user.id]);
  return {};
}

export async function listBlocked({ db, query, user }: Request<'GET /me/blocks'>): Promise<Result<'GET /me/blocks'>> {
  const { after, orderBy, limit, toPage } = paging([users.name, users.id], 'asc', query.cursor);
  const rows = await db
    .select({ id: users.id, name: users.name })
    .from(blocks)
    .innerJoin(users, eq(users.id, blocks.blockedId))
    .where(and(eq(blocks.blockerId, user.id), after))
    .orderBy(...orderBy)
    .limit(limit);
  return toPage(rows, (row) => [row.name, row.id]);
}
