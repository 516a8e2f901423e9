import { and, count, eq, isNull, type Placeholder, type SQL, sql } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { type Db, only, prepared } from '../../core/database';
import type { Request, Result } from '../../core/domain';
import { paging } from '../../core/paging';
import { notifications } from './tables';

type UserId = string | Placeholder;

const unreadOf = (userId: UserId): SQL | undefined =>
  and(eq(notifications.userId, userId), isNull(notifications.readAt));

const inboxPaging = (cursor?: string): ReturnType<typeof paging> =>
  paging([notifications.createdAt, notifications.id], 'desc', cursor, 50);

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle infers row types from the builder
function inboxPage(db: Db, userId: UserId, cursor?: string) {
  const { after, orderBy, limit } = inboxPaging(cursor);
  return db
    .select()
    .from(notifications)
    .where(and(eq(notifications.userId, userId), after))
    .orderBy(...orderBy)
    .limit(limit);
}

// A notice to everybody makes every phone ask for its inbox.
const firstPage = prepared('inbox_first_page', (db) => inboxPage(db, sql.placeholder('userId')));
const unreadCount = prepared('inbox_unread', (db) =>
  db
    .select({ unread: count() })
    .from(notifications)
    .where(unreadOf(sql.placeholder('userId'))),
);

export async function listInbox({
  db,
  query,
  user,
}: Request<'GET /notifications'>): Promise<Result<'GET /notifications'>> {
  const userId = user.id;
  const rows = await (query.cursor ? inboxPage(db, userId, query.cursor) : firstPage(db).execute({ userId }));
  const page = inboxPaging().toPage(rows, (row) => [row.createdAt, row.id]);
  const isWholeInbox = !query.cursor && !page.nextCursor;
  if (isWholeInbox) return { ...page, unread: rows.filter((row) => !row.readAt).length };
  return { ...page, ...only(await unreadCount(db).execute({ userId })) };
}

export async function markRead(context: Context, userId: string, which?: SQL): Promise<Record<string, never>> {
  await context.db
    .update(notifications)
    .set({ readAt: context.now })
    .where(and(unreadOf(userId), which));
  context.markStale([userId], '/notifications');
  return {};
}
