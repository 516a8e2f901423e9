import type { Unparsed } from '@event-companion/contract';
import { and, eq, type SQL, sql } from 'drizzle-orm';
import type { Context } from '../../core/context';
import type { Caller } from '../../core/domain';
import { notFound } from '../../core/refusal';
import { sessions } from '../sessions/tables';
import { pollResponses, polls } from './tables';
import { acceptsFrom } from './window';

export type PresentedPoll = Unparsed<'GET /polls/:id', 'output'>;

/** Polls as this caller may see them. */
export async function readPolls(
  { db, now, user }: Context & { user: Caller },
  condition: SQL,
): Promise<PresentedPoll[]> {
  const isOrganizer = user.role === 'organizer';
  const rows = await db
    .select({
      poll: polls,
      sessionTitle: sessions.title,
      sessionEndsAt: sessions.endsAt,
      myAnswers: pollResponses.answers,
      responseCount: isOrganizer
        ? sql<number>`(select count(*)::int from ${pollResponses} r where r.poll_id = ${polls.id})`
        : sql<null>`null`,
    })
    .from(polls)
    .leftJoin(sessions, eq(sessions.id, polls.sessionId))
    .leftJoin(pollResponses, and(eq(pollResponses.pollId, polls.id), eq(pollResponses.userId, user.id)))
    .where(condition)
    .orderBy(polls.opensAt, polls.id);
  return rows.map(({ poll, sessionEndsAt, ...rest }) => ({
    ...poll,
    ...rest,
    acceptsFrom: acceptsFrom(poll, sessionEndsAt),
    canSeeResults: isOrganizer || (poll.showResults && (rest.myAnswers !== null || now >= poll.closesAt)),
  }));
}

export async function readPoll(context: Context & { user: Caller }, id: string): Promise<PresentedPoll> {
  const [poll] = await readPolls(context, eq(polls.id, id));
  if (!poll) throw notFound();
  return poll;
}

/** Responses share the lock and an edit takes it alone, so no answer is stored against questions that are changing. */
export async function lockPoll({ db }: Context, id: string, strength: 'share' | 'update'): Promise<void> {
  await db.select({ id: polls.id }).from(polls).where(eq(polls.id, id)).for(strength);
}
