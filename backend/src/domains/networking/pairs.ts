import { and, type Column, eq, or, type SQL, sql } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { bothPeople } from './public';
import { blocks, type ConnectionRow, connections } from './tables';

export function between(userId: string, other: string | Column): SQL | undefined {
  return or(
    and(eq(connections.requesterId, userId), eq(connections.addresseeId, other)),
    and(eq(connections.addresseeId, userId), eq(connections.requesterId, other)),
  );
}

/** Whether either has blocked the other. */
export function eitherBlocks(userId: string, other: string | Column): SQL {
  return sql`exists (select from ${blocks} b where (b.blocker_id = ${userId} and b.blocked_id = ${other})
    or (b.blocked_id = ${userId} and b.blocker_id = ${other}))`;
}

/** Two people may have no row to lock yet, so connecting and blocking take turns on the pair itself. */
export async function lockPair({ db }: Context, a: string, b: string): Promise<ConnectionRow | undefined> {
  await db.execute(sql`select pg_advisory_xact_lock(hashtext(${[a, b].sort().join()}))`);
  const [connection] = await db.select().from(connections).where(between(a, b)).for('no key update');
  return connection;
}

/** Tells people's apps that who they are connected with, or may see, has changed. */
export function announceTies(context: Context, userIds: string[], eventId?: string): void {
  const lists = eventId ? [`/events/${eventId}/attendees`] : [];
  context.markStale(userIds, '/connections*', '/people/*', '/me/blocks', ...lists);
}

export async function endConnection(context: Context, connection: ConnectionRow): Promise<void> {
  await context.db.delete(connections).where(eq(connections.id, connection.id));
  announceTies(context, bothPeople(connection), connection.eventId);
}
