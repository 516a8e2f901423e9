import { links } from '@event-companion/contract/shared/links';
import { and, count, eq, gt, isNull, ne, type Placeholder, type SQL, sql } from 'drizzle-orm';
import { isAnyOf } from '../../core/columns';
import type { Context } from '../../core/context';
import { type Db, only, prepared } from '../../core/database';
import { type Domain, handle, type Request, type Result } from '../../core/domain';
import { paging } from '../../core/paging';
import { conflict } from '../../core/refusal';
import { notify, registrantIds } from './public';
import { deviceTokens, notifications } from './tables';

/** An announcement sent again this soon, as after a lost reply, reaches nobody twice. */
const REPEAT_WINDOW_MS = 5 * 60_000;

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

async function listInbox({ db, query, user }: Request<'GET /notifications'>): Promise<Result<'GET /notifications'>> {
  const userId = user.id;
  const rows = await (query.cursor ? inboxPage(db, userId, query.cursor) : firstPage(db).execute({ userId }));
  const page = inboxPaging().toPage(rows, (row) => [row.createdAt, row.id]);
  const isWholeInbox = !query.cursor && !page.nextCursor;
  if (isWholeInbox) return { ...page, unread: rows.filter((row) => !row.readAt).length };
  return { ...page, ...only(await unreadCount(db).execute({ userId })) };
}

async function markRead(context: Context, userId: string, which?: SQL): Promise<Record<string, never>> {
  await context.db
    .update(notifications)
    .set({ readAt: context.now })
    .where(and(unreadOf(userId), which));
  context.markStale([userId], '/notifications');
  return {};
}

/** A token belongs to whoever last signed in on its device, and a device has one token. */
async function registerDevice({ db, body, user }: Request<'POST /devices'>): Promise<Result<'POST /devices'>> {
  const device = { ...body, userId: user.id, authTokenHash: user.tokenHash };
  await db
    .delete(deviceTokens)
    .where(and(eq(deviceTokens.authTokenHash, user.tokenHash), ne(deviceTokens.token, body.token)));
  return only(
    await db
      .insert(deviceTokens)
      .values(device)
      .onConflictDoUpdate({ target: deviceTokens.token, set: device })
      .returning(),
  );
}

async function announce(
  request: Request<'POST /events/:id/announcements'>,
): Promise<Result<'POST /events/:id/announcements'>> {
  const { db, event, body, now } = request;
  if (event.status === 'draft') throw conflict('NOT_PUBLISHED', 'Publish the event first.');
  const notice = { title: `${event.title}: ${body.title}`, body: body.body, target: links.event(event.id) };
  const registrants = await registrantIds(request, event.id);
  const { userId, title, target, createdAt } = notifications;
  const sameNotice = and(eq(title, notice.title), eq(notifications.body, notice.body), eq(target, notice.target));
  const lately = gt(createdAt, new Date(now.getTime() - REPEAT_WINDOW_MS));
  const repeats = await db
    .select({ userId })
    .from(notifications)
    .where(and(isAnyOf(userId, registrants), lately, sameNotice));
  const told = new Set(repeats.map((row) => row.userId));
  await notify(
    request,
    registrants.filter((id) => !told.has(id)),
    notice,
  );
  return { recipients: registrants.length };
}

export const notificationsDomain: Domain = {
  handlers: [
    handle('GET /notifications', listInbox),
    handle('POST /notifications/read', (request) => markRead(request, request.user.id)),
    handle('POST /notifications/:id/read', (request) =>
      markRead(request, request.user.id, eq(notifications.id, request.params.id)),
    ),
    handle('POST /devices', registerDevice),
    handle('DELETE /devices', async ({ db, user }) => {
      await db.delete(deviceTokens).where(eq(deviceTokens.authTokenHash, user.tokenHash));
      return {};
    }),
    handle('POST /events/:id/announcements', announce),
  ],
  async beforeAccountDeleted(context, user) {
    const told = await context.db
      .selectDistinct({ userId: notifications.userId })
      .from(notifications)
      .where(eq(notifications.aboutUserId, user.id));
    context.markStale(
      told.map(({ userId }) => userId),
      '/notifications',
    );
  },
};
