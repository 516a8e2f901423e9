import type { Unparsed } from '@event-companion/contract';
import { links } from '@event-companion/contract/shared/links';
import { and, eq, type SQL, sql } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { only } from '../../core/database';
import { type Caller, type Domain, handle, type Request, type Result } from '../../core/domain';
import { type Page, paging } from '../../core/paging';
import { conflict, forbidden, notFound } from '../../core/refusal';
import { users } from '../accounts/tables';
import type { EventRow } from '../events/tables';
import { notify, notifyEach } from '../notifications/public';
import { findRegistration, notRegistered } from '../registrations/public';
import { sessions, sessionSpeakers } from '../sessions/tables';
import { speakers } from '../speakers/tables';
import { questions } from './tables';

type Viewer = Context & { user: Caller; event: EventRow };
type Shown = Unparsed<'PATCH /questions/:id', 'output'>;

async function listQuestions({ db, user }: Viewer, condition: SQL, cursor?: string): Promise<Page<Shown>> {
  const { after, orderBy, limit, toPage } = paging([questions.createdAt, questions.id], 'desc', cursor, 30);
  const isOrganizer = user.role === 'organizer';
  const speaks = sql<boolean>`exists (select from ${sessionSpeakers} link join ${speakers} s on s.id = link.speaker_id
    where link.session_id = ${questions.sessionId} and s.user_id = ${user.id})`;
  const rows = await db
    .select({ question: questions, sessionTitle: sessions.title, askerName: users.name, speaks })
    .from(questions)
    .innerJoin(sessions, eq(sessions.id, questions.sessionId))
    .leftJoin(users, eq(users.id, questions.userId))
    .where(and(condition, isOrganizer ? undefined : eq(questions.hidden, false), after))
    .orderBy(...orderBy)
    .limit(limit);
  return toPage(
    rows.map((row) => ({ ...row, ...row.question, canAnswer: isOrganizer || row.speaks, canHide: isOrganizer })),
    (question) => [question.createdAt, question.id],
  );
}

async function findQuestion(viewer: Viewer, id: string): Promise<Shown> {
  const [question] = (await listQuestions(viewer, eq(questions.id, id))).items;
  if (!question) throw notFound();
  return question;
}

/** Refreshes the lists that show this session's questions, and returns its speakers. */
async function announceQuestions(viewer: Viewer, sessionId: string): Promise<{ id: string; userId: string | null }[]> {
  const onStage = await viewer.db
    .select({ id: speakers.id, userId: speakers.userId })
    .from(sessionSpeakers)
    .innerJoin(speakers, eq(speakers.id, sessionSpeakers.speakerId))
    .where(eq(sessionSpeakers.sessionId, sessionId));
  const paths = [`/sessions/${sessionId}/questions`, ...onStage.map(({ id }) => `/speakers/${id}/questions`)];
  viewer.signalSoon(`questions:${sessionId}`, (later) => later.markStale(`event:${viewer.event.id}`, ...paths));
  return onStage;
}

async function askQuestion(
  request: Request<'POST /sessions/:id/questions'>,
): Promise<Result<'POST /sessions/:id/questions'>> {
  const { db, body, event, params, user, now, services } = request;
  const session = only(await db.select().from(sessions).where(eq(sessions.id, params.id)));
  if (session.isBreak) throw conflict('NO_QUESTIONS', 'A break takes no questions.');
  if (session.cancelled || event.status === 'cancelled') throw conflict('NO_QUESTIONS', 'This session is cancelled.');
  if (user.role !== 'organizer' && !(await findRegistration(request, event.id, user.id))) throw notRegistered();
  await services.limits.spend('outreach', user.id);

  const values = { eventId: event.id, sessionId: session.id, userId: user.id, text: body.text, createdAt: now };
  const { id } = only(await db.insert(questions).values(values).returning());
  // The text stays out of the notice, so that hiding a question hides it everywhere.
  const notice = { title: 'You have a new question', body: `Someone asked about “${session.title}”.` };
  await notifyEach(
    request,
    (await announceQuestions(request, session.id)).flatMap(({ id: speakerId, userId }) =>
      userId && userId !== user.id && event.status !== 'draft'
        ? { ...notice, userIds: [userId], target: links.speaker(speakerId) }
        : [],
    ),
  );
  return findQuestion(request, id);
}

async function answerQuestion(
  request: Request<'PUT /questions/:id/answer'>,
): Promise<Result<'PUT /questions/:id/answer'>> {
  const { db, body, params, user } = request;
  await db.select({ id: questions.id }).from(questions).where(eq(questions.id, params.id)).for('no key update');
  const question = await findQuestion(request, params.id);
  if (!question.canAnswer) throw forbidden("Only this session's speakers can answer.");
  await db.update(questions).set(body).where(eq(questions.id, params.id));
  if (question.answer === null && !question.hidden && question.userId && question.userId !== user.id) {
    await notify(request, [question.userId], {
      title: 'Your question was answered',
      body: `Read the answer in “${question.sessionTitle}”.`,
      target: links.session(question.sessionId),
    });
  }
  await announceQuestions(request, question.sessionId);
  return { ...question, ...body };
}

async function hideQuestion(request: Request<'PATCH /questions/:id'>): Promise<Result<'PATCH /questions/:id'>> {
  await request.db.update(questions).set(request.body).where(eq(questions.id, request.params.id));
  const question = await findQuestion(request, request.params.id);
  await announceQuestions(request, question.sessionId);
  return question;
}

export const questionsDomain: Domain = {
  records: { questions },
  handlers: [
    handle('GET /sessions/:id/questions', (request) =>
      listQuestions(request, eq(questions.sessionId, request.params.id), request.query.cursor),
    ),
    handle('GET /speakers/:id/questions', (request) => {
      const theirs = sql`(select session_id from ${sessionSpeakers} where speaker_id = ${request.params.id})`;
      return listQuestions(request, sql`${questions.sessionId} in ${theirs}`, request.query.cursor);
    }),
    handle('POST /sessions/:id/questions', askQuestion),
    handle('PUT /questions/:id/answer', answerQuestion),
    handle('PATCH /questions/:id', hideQuestion),
  ],
};
