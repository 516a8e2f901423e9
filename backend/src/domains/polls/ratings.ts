import { and, count, eq } from 'drizzle-orm';
import type { Request, Result } from '../../core/domain';
import { DAY_MS } from '../../core/durations';
import { wholeList } from '../../core/paging';
import { conflict, notFound } from '../../core/refusal';
import { findRegistration, notRegistered } from '../registrations/public';
import { sessions } from '../sessions/tables';
import { refreshOrganizers, tallyOf } from './results';
import { sessionRatings } from './tables';
import { checkOpen } from './window';

const OPEN_FOR_MS = 14 * DAY_MS;

export async function ownRating({
  db,
  event,
  params,
  user,
}: Request<'GET /sessions/:id/rating'> | Request<'PUT /sessions/:id/rating'>): Promise<{
  value: number | null;
  ratable: boolean;
  opensAt: Date;
  closesAt: Date;
}> {
  const [found] = await db
    .select({ session: sessions, value: sessionRatings.value })
    .from(sessions)
    .leftJoin(sessionRatings, and(eq(sessionRatings.sessionId, sessions.id), eq(sessionRatings.userId, user.id)))
    .where(eq(sessions.id, params.id));
  if (!found) throw notFound();
  const { isBreak, cancelled, endsAt } = found.session;
  return {
    value: found.value,
    ratable: !isBreak && !cancelled && event.status !== 'cancelled',
    opensAt: endsAt,
    closesAt: new Date(endsAt.getTime() + OPEN_FOR_MS),
  };
}

export async function rateSession(
  request: Request<'PUT /sessions/:id/rating'>,
): Promise<Result<'PUT /sessions/:id/rating'>> {
  const { db, body, event, now, params, user } = request;
  if (!(await findRegistration(request, event.id, user.id))) throw notRegistered();
  const rating = await ownRating(request);
  if (!rating.ratable) throw conflict('NOT_RATABLE', 'Breaks and cancelled sessions cannot be rated.');
  checkOpen('Rating', rating.opensAt, rating.closesAt, event, now);
  await db
    .insert(sessionRatings)
    .values({ sessionId: params.id, userId: user.id, value: body.value })
    .onConflictDoUpdate({ target: [sessionRatings.sessionId, sessionRatings.userId], set: body });
  refreshOrganizers(request, `/events/${event.id}/ratings`);
  return { ...rating, ...body };
}

export async function ratedSessions({
  db,
  event,
}: Request<'GET /events/:id/ratings'>): Promise<Result<'GET /events/:id/ratings'>> {
  const rows = await db
    .select({ sessionId: sessions.id, title: sessions.title, value: sessionRatings.value, count: count() })
    .from(sessionRatings)
    .innerJoin(sessions, eq(sessions.id, sessionRatings.sessionId))
    .where(eq(sessions.eventId, event.id))
    .groupBy(sessions.id, sessionRatings.value)
    .orderBy(sessions.startsAt, sessions.id);
  const titles = new Map(rows.map((row) => [row.sessionId, row.title]));
  const rated = [...titles].map(([sessionId, title]) => ({
    sessionId,
    title,
    ...tallyOf(
      { type: 'scale', options: [] },
      rows.filter((row) => row.sessionId === sessionId),
    ),
  }));
  return wholeList(rated.sort((a, b) => (b.average ?? 0) - (a.average ?? 0) || b.count - a.count));
}
