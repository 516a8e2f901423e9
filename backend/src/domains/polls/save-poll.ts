import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { PollQuestion } from '@event-companion/contract';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../core/context';
import type { Request, Result } from '../../core/domain';
import { conflict, invalid } from '../../core/refusal';
import { toInstant } from '../../core/zones';
import type { EventRow } from '../events/tables';
import { sessions } from '../sessions/tables';
import { lockPoll, type PresentedPoll, readPoll } from './read-polls';
import { type PollRow, polls } from './tables';
import { acceptsFrom } from './window';

type Asked = Request<'POST /events/:id/polls'>['body']['questions'][number];

function wordingOf({ text, type, options = [] }: Asked): Omit<PollQuestion, 'id'> {
  return { text, type, options: type === 'single' ? options : [] };
}

const withIds = (asked: Asked[]): PollQuestion[] => asked.map((each) => ({ id: randomUUID(), ...wordingOf(each) }));

function questionProblems({ kind, questions }: PollRow): Record<string, string> {
  const problems: Record<string, string> = {};
  const types = questions.map((question) => question.type).join();
  if (kind === 'vote' && types !== 'single')
    problems.questions = 'A vote has one single-choice question. Use a survey for more.';
  if (kind === 'rating' && types !== 'scale')
    problems.questions = 'A rating has one 1–5 question. Use a survey for more.';
  for (const [index, { type, options }] of questions.entries()) {
    const field = `questions.${index}.options`;
    if (type === 'single' && options.length < 2) problems[field] = 'Offer at least two options.';
    else if (new Set(options).size < options.length) problems[field] = 'Two options are the same.';
  }
  return problems;
}

async function check({ db }: Context, poll: PollRow): Promise<void> {
  const problems = questionProblems(poll);
  const [session] = poll.sessionId
    ? await db
        .select()
        .from(sessions)
        .where(and(eq(sessions.id, poll.sessionId), eq(sessions.eventId, poll.eventId)))
    : [];
  if (poll.sessionId && !session) problems.sessionId = 'Choose a session of this event.';
  if (poll.closesAt <= poll.opensAt) problems.closesAt = 'It must close after it opens.';
  else if (poll.closesAt <= acceptsFrom(poll, session?.endsAt ?? null))
    problems.closesAt = 'A rating opens when its session ends, so it must close after that.';
  if (Object.keys(problems).length > 0) throw invalid(problems);
}

function announce(context: Context, event: EventRow, pollId: string): void {
  context.markStale(`event:${event.id}`, `/events/${event.id}/polls`, `/polls/${pollId}*`);
}

export async function createPoll(request: Request<'POST /events/:id/polls'>): Promise<PresentedPoll> {
  const { db, body, event } = request;
  const poll: PollRow = {
    id: randomUUID(),
    eventId: event.id,
    title: null,
    sessionId: null,
    showResults: false,
    ...body,
    questions: withIds(body.questions),
    opensAt: toInstant(body.opensAt, event.timezone, 'opensAt'),
    closesAt: toInstant(body.closesAt, event.timezone, 'closesAt'),
  };
  await check(request, poll);
  await db.insert(polls).values(poll);
  announce(request, event, poll.id);
  return readPoll(request, poll.id);
}

export async function changePoll(request: Request<'PATCH /polls/:id'>): Promise<PresentedPoll> {
  const { db, body, event, params } = request;
  await lockPoll(request, params.id, 'update');
  const before = await readPoll(request, params.id);
  const asked = body.questions ?? before.questions;
  const sameQuestions = isDeepStrictEqual(asked.map(wordingOf), before.questions.map(wordingOf));
  if (!sameQuestions && before.responseCount)
    throw conflict('HAS_RESPONSES', 'People have answered, so the questions can no longer change.');

  const timeOf = (field: 'opensAt' | 'closesAt'): Date =>
    body[field] ? toInstant(body[field], event.timezone, field) : before[field];
  const changes = {
    ...body,
    questions: sameQuestions ? before.questions : withIds(asked),
    opensAt: timeOf('opensAt'),
    closesAt: timeOf('closesAt'),
  };
  await check(request, { ...before, ...changes });
  await db.update(polls).set(changes).where(eq(polls.id, params.id));
  announce(request, event, params.id);
  return readPoll(request, params.id);
}

export async function deletePoll(request: Request<'DELETE /polls/:id'>): Promise<Result<'DELETE /polls/:id'>> {
  await request.db.delete(polls).where(eq(polls.id, request.params.id));
  announce(request, request.event, request.params.id);
  return {};
}
