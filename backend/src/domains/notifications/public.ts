import { and, eq, ne, sql } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { events } from '../events/tables';
import { registrations } from '../registrations/tables';
import { notifications } from './tables';

export interface Notice {
  title: string;
  body: string;
  /** A path from `links`. */
  target: string;
  /** Set it whenever the text names or quotes a person. */
  aboutUserId?: string;
}

/** Writes each notice for its people in one statement of the change's transaction, and wakes their apps after commit. */
export async function notifyEach(
  context: Context,
  notices: (Notice & { userIds: readonly string[] })[],
): Promise<void> {
  const everybody = notices.flatMap((notice) => notice.userIds);
  if (everybody.length === 0) return;
  await context.db.execute(sql`
    insert into ${notifications} (user_id, about_user_id, title, body, target, created_at)
    select unnest("userIds"), "aboutUserId", title, body, target, ${context.now.toISOString()}
    from json_to_recordset(${JSON.stringify(notices)}::text::json)
      as notice("userIds" uuid[], "aboutUserId" uuid, title text, body text, target text)`);
  context.markStale(everybody, '/notifications');
}

export function notify(context: Context, userIds: readonly string[], notice: Notice): Promise<void> {
  return notifyEach(context, [{ ...notice, userIds: [...new Set(userIds)] }]);
}

/** Everyone whose registration for the event is not cancelled. People imported into a draft hear nothing of it. */
export async function registrantIds({ db }: Context, eventId: string): Promise<string[]> {
  const rows = await db
    .select({ userId: registrations.userId })
    .from(registrations)
    .innerJoin(events, eq(events.id, registrations.eventId))
    .where(and(ne(events.status, 'draft'), eq(registrations.eventId, eventId), ne(registrations.status, 'cancelled')));
  return rows.flatMap((row) => row.userId ?? []);
}
