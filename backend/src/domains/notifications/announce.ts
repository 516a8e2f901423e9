import { links } from '@event-companion/contract/shared/links';
import { and, eq, gt } from 'drizzle-orm';
import { isAnyOf } from '../../core/columns';
import type { Request, Result } from '../../core/domain';
import { conflict } from '../../core/refusal';
import { notify, registrantIds } from './public';
import { notifications } from './tables';

/** An announcement sent again this soon, as after a lost reply, reaches nobody twice. */
const REPEAT_WINDOW_MS = 5 * 60_000;

export async function announce(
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
