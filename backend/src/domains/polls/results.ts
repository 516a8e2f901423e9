import type { PollQuestion, Tally } from '@event-companion/contract';
import { and, eq, or, sql } from 'drizzle-orm';
import type { Context } from '../../core/context';
import type { Request, Result } from '../../core/domain';
import { paging } from '../../core/paging';
import { forbidden } from '../../core/refusal';
import { organizerIds } from '../accounts/public';
import { readPoll } from './read-polls';
import { pollResponses } from './tables';

export const SCALE = [1, 2, 3, 4, 5];

/** How many gave each answer. */
type Counted = { value: string | number; count: number }[];

export function tallyOf({ type, options }: Pick<PollQuestion, 'type' | 'options'>, counted: Counted): Tally {
  const count = counted.reduce((sum, each) => sum + each.count, 0);
  const bars = (type === 'scale' ? SCALE.map(String) : options).map((label) => ({
    label,
    count: counted.find((each) => String(each.value) === label)?.count ?? 0,
  }));
  const points = counted.reduce((sum, each) => sum + Number(each.value) * each.count, 0);
  return { count, bars, average: type === 'scale' && count > 0 ? points / count : null };
}

/** Results move live for organizers alone: a hall of voters reading them again after each vote would swamp the server. */
export function refreshOrganizers(context: Context, ...paths: string[]): void {
  context.signalSoon(`results:${paths.join()}`, async (later) => later.markStale(await organizerIds(later), ...paths));
}

const freeTextOf = (questions: PollQuestion[]): PollQuestion[] => questions.filter(({ type }) => type === 'text');

export async function pollResults(
  request: Request<'GET /polls/:id/results'>,
): Promise<Result<'GET /polls/:id/results'>> {
  const { db } = request;
  const poll = await readPoll(request, request.params.id);
  if (!poll.canSeeResults)
    throw forbidden(poll.showResults ? 'Answer first to see the results.' : 'Only the organizers see these results.');
  const freeText = freeTextOf(poll.questions).map(({ id }) => id);
  const { rows } = await db.execute<{ questionId: string; value: string; count: number }>(sql`
    select answer->>'questionId' as "questionId",
      case when answer->>'questionId' = any(${sql.param(freeText)}) then '' else answer->>'value' end as value,
      count(*)::int as count
    from ${pollResponses}, jsonb_array_elements(answers) answer
    where poll_id = ${poll.id}
    group by 1, 2`);
  return {
    responseCount: await db.$count(pollResponses, eq(pollResponses.pollId, poll.id)),
    questions: poll.questions.map((question) => ({
      questionId: question.id,
      text: question.text,
      ...tallyOf(
        question,
        rows.filter((row) => row.questionId === question.id),
      ),
    })),
  };
}

/** In the order of their random ids, which says nothing of who answered when. */
export async function writtenAnswers(
  request: Request<'GET /polls/:id/written-answers'>,
): Promise<Result<'GET /polls/:id/written-answers'>> {
  const poll = await readPoll(request, request.params.id);
  const questions = freeTextOf(poll.questions);
  const { after, orderBy, limit, toPage } = paging([pollResponses.id], 'asc', request.query.cursor, 50);
  const written = or(
    sql`false`,
    ...questions.map(({ id }) => sql`${pollResponses.answers} @> ${JSON.stringify([{ questionId: id }])}::text::jsonb`),
  );
  const rows = await request.db
    .select()
    .from(pollResponses)
    .where(and(eq(pollResponses.pollId, poll.id), written, after))
    .orderBy(...orderBy)
    .limit(limit);
  const responses = rows.map(({ id, answers }) => ({
    id,
    answers: answers.flatMap(({ questionId, value }) =>
      questions
        .filter((question) => question.id === questionId)
        .map(({ text }) => ({ question: text, text: String(value) })),
    ),
  }));
  return toPage(responses, ({ id }) => [id]);
}
