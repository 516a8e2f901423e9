import type { PollAnswer, PollQuestion } from '@event-companion/contract';
import { only } from '../../core/database';
import type { Request, Result } from '../../core/domain';
import { conflict, invalid } from '../../core/refusal';
import { Repeated } from '../../core/replies';
import { findRegistration, notRegistered } from '../registrations/public';
import { lockPoll, readPoll } from './read-polls';
import { refreshOrganizers, SCALE } from './results';
import { pollResponses } from './tables';
import { checkOpen } from './window';

function problemWith({ type, options }: PollQuestion, value: PollAnswer['value']): string | undefined {
  if (type === 'text') return typeof value === 'string' ? undefined : 'Answer in words.';
  if (type === 'scale') return SCALE.some((step) => step === value) ? undefined : 'Choose from 1 to 5.';
  return options.some((option) => option === value) ? undefined : 'Choose one of the options.';
}

/** The answers in the questions' order. Only free text may be left out. A problem is named by its question's id. */
function checkedAnswers(questions: PollQuestion[], given: PollAnswer[]): PollAnswer[] {
  const values = new Map(given.map(({ questionId, value }) => [questionId.toLowerCase(), value]));
  if (values.size < given.length) throw invalid({ answers: 'Answer each question once.' });
  if ([...values.keys()].some((id) => !questions.some((question) => question.id === id)))
    throw conflict('POLL_CHANGED', 'The questions have changed. Please answer them again.');

  const problems = questions.flatMap((question) => {
    const problem = problemWith(question, values.get(question.id) ?? '');
    return problem ? [[question.id, problem] as const] : [];
  });
  if (problems.length > 0) throw invalid(Object.fromEntries(problems));
  const answers = questions
    .map(({ id }) => ({ questionId: id, value: values.get(id) ?? '' }))
    .filter(({ value }) => value !== '');
  if (answers.length === 0) throw invalid({ answers: 'Answer at least one question.' });
  return answers;
}

export async function respond(
  request: Request<'POST /polls/:id/responses'>,
): Promise<Result<'POST /polls/:id/responses'>> {
  const { db, body, event, now, params, user } = request;
  if (!(await findRegistration(request, event.id, user.id))) throw notRegistered();
  if (event.status === 'cancelled') throw conflict('POLL_CLOSED', 'The event is cancelled, so its polls are closed.');
  await lockPoll(request, params.id, 'share');
  const poll = await readPoll(request, params.id);
  checkOpen('This poll', poll.acceptsFrom, poll.closesAt, event, now);
  const answers = checkedAnswers(poll.questions, body.answers);
  const response = only(
    await db
      .insert(pollResponses)
      .values({ pollId: poll.id, userId: user.id, answers, createdAt: now })
      .onConflictDoUpdate({ target: [pollResponses.pollId, pollResponses.userId], set: { answers } })
      .returning(),
  );
  refreshOrganizers(request, `/polls/${poll.id}/*`, `/events/${event.id}/polls`);
  return poll.myAnswers ? new Repeated(response) : response;
}
