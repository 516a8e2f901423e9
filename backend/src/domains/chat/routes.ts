import { and, eq, lte, ne, not } from 'drizzle-orm';
import { type Domain, handle, type Request, type Result } from '../../core/domain';
import { paging } from '../../core/paging';
import { ownConnection } from '../networking/public';
import { listenForMessages, requireAccepted, sendMessage } from './send-message';
import { messages } from './tables';

async function listMessages(
  request: Request<'GET /connections/:id/messages'>,
): Promise<Result<'GET /connections/:id/messages'>> {
  const { db, params, query, user } = request;
  requireAccepted(await ownConnection(request, params.id, user.id));
  const { after, orderBy, limit, toPage } = paging([messages.position], 'desc', query.cursor, 50);
  const rows = await db
    .select()
    .from(messages)
    .where(and(eq(messages.connectionId, params.id), after))
    .orderBy(...orderBy)
    .limit(limit);
  return toPage(rows, (row) => [row.position]);
}

async function markRead(request: Request<'POST /connections/:id/read'>): Promise<Result<'POST /connections/:id/read'>> {
  const { db, body, params, user } = request;
  await ownConnection(request, params.id, user.id);
  await db
    .update(messages)
    .set({ isRead: true })
    .where(
      and(
        eq(messages.connectionId, params.id),
        not(messages.isRead),
        ne(messages.senderId, user.id),
        lte(messages.position, body.position),
      ),
    );
  request.markStale([user.id], '/connections', '/connections/unread');
  return {};
}

export const chatDomain: Domain = {
  handlers: [
    handle('GET /connections/:id/messages', listMessages),
    handle('POST /connections/:id/messages', async (request) => {
      const { body, params, services, user } = request;
      await services.limits.spend('chat', user.id);
      return sendMessage(request, user.id, { ...body, connectionId: params.id });
    }),
    handle('POST /connections/:id/read', markRead),
  ],
  onSocket: listenForMessages,
};
