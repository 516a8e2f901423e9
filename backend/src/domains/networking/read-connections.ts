import type { Connection, Unparsed } from '@event-companion/contract';
import { and, count, eq, ne, or, type SQL, sql } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { only } from '../../core/database';
import type { Request, Result } from '../../core/domain';
import { paging } from '../../core/paging';
import { phoneText } from '../accounts/public';
import { users } from '../accounts/tables';
import { messages } from '../chat/tables';
import { involves } from './public';
import { connections } from './tables';

export type PresentedConnection = Unparsed<'GET /connections/:id', 'output'> & { activeAt: Date };

const unreadBy = (userId: string): SQL =>
  sql`from ${messages} m where m.connection_id = ${connections}.id and not m.is_read and m.sender_id <> ${userId}`;

export const awaitsAnswerFrom = (userId: string): SQL | undefined =>
  and(eq(connections.addresseeId, userId), eq(connections.status, 'pending'));

/** Connections as one of their two people sees them. This is the one place where contact details are let out. */
export async function readConnections(
  { db }: Context,
  userId: string,
  condition: SQL | undefined,
  { orderBy, limit }: { orderBy: SQL[]; limit: number } = { orderBy: [], limit: 1 },
): Promise<PresentedConnection[]> {
  const otherId = sql`case ${connections.requesterId} when ${userId} then ${connections.addresseeId} else ${connections.requesterId} end`;
  const rows = await db
    .select({
      connection: connections,
      other: users,
      unread: sql<number>`(select count(*)::int ${unreadBy(userId)})`,
      lastMessage: sql<
        Connection['lastMessage']
      >`(select json_build_object('senderId', m.sender_id, 'text', left(m.text, 120))
        from ${messages} m where m.connection_id = ${connections}.id order by m.position desc limit 1)`,
    })
    .from(connections)
    .innerJoin(users, eq(users.id, otherId))
    .where(and(involves(userId), condition))
    .orderBy(...orderBy)
    .limit(limit);
  return rows.map(({ connection, other, ...chat }) => {
    const { id, name, title, company, photoUrl, email, phone, socials } = other;
    const contact = connection.status === 'accepted' ? { email, phone, phoneText: phoneText(phone), socials } : {};
    return { ...connection, ...chat, person: { id, name, title, company, photoUrl, ...contact } };
  });
}

export async function presentConnection(context: Context, userId: string, id: string): Promise<PresentedConnection> {
  return only(await readConnections(context, userId, eq(connections.id, id)));
}

export async function listConnections(request: Request<'GET /connections'>): Promise<Result<'GET /connections'>> {
  const { user, query } = request;
  const page = paging([connections.activeAt, connections.id], 'desc', query.cursor);
  const rows = await readConnections(request, user.id, and(ne(connections.status, 'declined'), page.after), page);
  return page.toPage(rows, (row) => [row.activeAt, row.id]);
}

export async function countUnread({
  db,
  user,
}: Request<'GET /connections/unread'>): Promise<Result<'GET /connections/unread'>> {
  const wantsAttention = or(awaitsAnswerFrom(user.id), sql`exists (select ${unreadBy(user.id)})`);
  return only(
    await db
      .select({ count: count() })
      .from(connections)
      .where(and(involves(user.id), wantsAttention)),
  );
}
