import { and, eq, ne } from 'drizzle-orm';
import { only } from '../../core/database';
import { type Domain, handle, type Request, type Result } from '../../core/domain';
import { announce } from './announce';
import { listInbox, markRead } from './inbox';
import { deviceTokens, notifications } from './tables';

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
