import { and, eq } from 'drizzle-orm';
import { type Domain, handle, type Request, type Result } from '../../core/domain';
import { paging } from '../../core/paging';
import { notifications } from './tables';

async function listInbox({ db, query, user }: Request<'GET /notifications'>): Promise<Result<'GET /notifications'>> {
  const { after, orderBy, limit, toPage } = paging(
    [notifications.createdAt, notifications.id],
    'desc',
    query.cursor,
    50,
  );
  const rows = await db
    .select()
    .from(notifications)
    .where(and(eq(notifications.userId, user.id), after))
    .orderBy(...orderBy)
    .limit(limit);
  return toPage(rows, (row) => [row.createdAt, row.id]);
}

export const notificationsDomain: Domain = { handlers: [handle('GET /notifications', listInbox)] };
