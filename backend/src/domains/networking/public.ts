import { and, eq, or, type SQL } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { notFound } from '../../core/refusal';
import { type ConnectionRow, connections } from './tables';

export const involves = (userId: string): SQL | undefined =>
  or(eq(connections.requesterId, userId), eq(connections.addresseeId, userId));

export const bothPeople = ({ requesterId, addresseeId }: ConnectionRow): string[] => [requesterId, addresseeId];

/** A connection does not exist for anyone but its two people, organizers included. */
export async function ownConnection(
  { db }: Context,
  id: string,
  userId: string,
  lock?: 'no key update',
): Promise<ConnectionRow> {
  const query = db
    .select()
    .from(connections)
    .where(and(eq(connections.id, id), involves(userId)));
  const [row] = await (lock ? query.for(lock) : query);
  if (!row) throw notFound('This connection no longer exists.');
  return row;
}

/** Moves a connection to the top of both people's lists. */
export async function noteActivity(context: Context, connection: ConnectionRow): Promise<void> {
  await context.db.update(connections).set({ activeAt: context.now }).where(eq(connections.id, connection.id));
  context.markStale(bothPeople(connection), '/connections', '/connections/unread');
}
