import type { Body, Poll } from '@event-companion/contract';
import { eq } from 'drizzle-orm';
import { beforeEach, expect, test } from 'vitest';
import { hasPostgres, serverForFile } from '../../../../testing';
import type { Person } from '../../../../testing/person';
import { users } from '../../accounts/tables';

const server = serverForFile();
beforeEach(() => server.setTime('2027-03-18T09:30:00Z'));

type Fields = Partial<Body<'POST /events/:id/polls'>>;
const CITY = { text: 'Where next?', type: 'single' as const, options: ['Porto', 'Vigo'] };
const SCORE = { text: 'How was it?', type: 'scale' as const };
const SURVEY: Fields = { kind: 'survey', questions: [CITY, SCORE, { text: 'Anything else?', type: 'text' }] };

function create({ id }: { id: string }, fields: Fields = {}) {
  const defaults = {
    kind: 'vote' as const,
    questions: [CITY],
    opensAt: '2027-03-18T10:00',
    closesAt: '2027-03-18T12:00',
  };
  return server.organizer.call('POST /events/:id/polls', { params: { id }, body: { ...defaults, ...fields } });
}

function answer(person: Person, poll: Poll, ...values: (string | number)[]) {
  const answers = values.map((value, index) => ({ questionId: poll.questions[index]!.id, value }));
  return person.call('POST /polls/:id/responses', { params: { id: poll.id }, body: { answers } });
}

const results = (person: Person, { id }: Poll) => person.call('GET /polls/:id/results', { params: { id } });

async function scene(fields?: Fields) {
  const event = await server.createEvent();
  return {
    event,
    poll: (await create(event, fields)).body,
    ana: await server.attendee(event),
    ben: await server.attendee(event),
  };
}

function addSession({ id }: { id: string }, isBreak = false) {
  const body = { title: 'Keynote', room: 'A', startsAt: '2027-03-18T10:00', endsAt: '2027-03-18T11:00', isBreak };
  return server.organizer.ok('POST /events/:id/sessions', { params: { id }, body });
}

test('each registrant has one response, editable inside the window alone', async () => {
  const { poll, ana } = await scene();
  expect((await answer(await server.signIn(), poll, 'Porto')).body.code).toBe('NOT_REGISTERED');
  server.setTime('2027-03-18T08:59:59Z');
  expect((await answer(ana, poll, 'Porto')).body).toEqual({
    code: 'POLL_NOT_OPEN',
    message: 'This poll opens on Thu 18 March, 10:00.',
  });
  server.setTime('2027-03-18T09:00:00Z');
  expect([(await answer(ana, poll, 'Porto')).status, (await answer(ana, poll, 'Vigo')).status]).toEqual([201, 200]);
  server.setTime('2027-03-18T11:00:00Z');
  expect((await answer(ana, poll, 'Porto')).body.code).toBe('POLL_CLOSED');
  expect((await results(server.organizer, poll)).body).toMatchObject({
    responseCount: 1,
    questions: [
      {
        bars: [
          { label: 'Porto', count: 0 },
          { label: 'Vigo', count: 1 },
        ],
      },
    ],
  });
});

test('results come after answering, only if allowed, with no names and free text for organizers alone', async () => {
  const { poll, ana, ben } = await scene({ ...SURVEY, showResults: true });
  const params = { id: poll.id };
  expect((await results(ana, poll)).status).toBe(403);
  await answer(ana, poll, 'Porto', 5, 'More coffee');
  await answer(ben, poll, 'Porto', 2, ' ');
  const seen = await results(ben, poll);
  expect(seen.body.questions).toMatchObject([
    { count: 2, average: null },
    { count: 2, average: 3.5 },
    { count: 1, bars: [] },
  ]);
  expect(seen.bytes.toString()).not.toMatch(new RegExp(`coffee|${ana.id}`));
  expect((await ben.call('GET /polls/:id/written-answers', { params })).status).toBe(403);
  expect((await server.organizer.ok('GET /polls/:id/written-answers', { params })).items).toEqual([
    { answers: [{ question: 'Anything else?', text: 'More coffee' }] },
  ]);
  await server.organizer.ok('PATCH /polls/:id', { params, body: { showResults: false } });
  expect((await results(ana, poll)).status).toBe(403);
  expect(await ana.ok('GET /polls/:id', { params })).toMatchObject({ canSeeResults: false, responseCount: null });
});

test('wrong answers and wrong polls are refused field by field', async () => {
  const { event, poll, ana } = await scene(SURVEY);
  expect(Object.values((await answer(ana, poll, 'Rome', 6, 3)).body.fields!)).toEqual([
    'Choose one of the options.',
    'Choose from 1 to 5.',
    'Answer in words.',
  ]);
  const elsewhere = await addSession(await server.createEvent());
  const questions = [{ ...CITY, options: ['A', 'A'] }, SCORE];
  const refused = await create(event, { questions, sessionId: elsewhere.id, closesAt: '2027-03-18T09:00' });
  expect(Object.keys(refused.body.fields!)).toEqual(['questions', 'questions.0.options', 'sessionId', 'closesAt']);
});

test('questions change until someone answers, and an answer to old ones is not counted', async () => {
  const { poll, ana } = await scene();
  const change = (options: string[]) =>
    server.organizer.call('PATCH /polls/:id', { params: { id: poll.id }, body: { questions: [{ ...CITY, options }] } });
  const changed = (await change(['Porto', 'Faro'])).body;
  expect((await answer(ana, poll, 'Porto')).body.code).toBe('POLL_CHANGED');
  await answer(ana, changed, 'Faro');
  expect((await change(['Porto', 'Rome'])).body.code).toBe('HAS_RESPONSES');
  expect((await change(['Porto', 'Faro'])).body.questions).toEqual(changed.questions);
});

test('a rating poll waits for the end of its session', async () => {
  const { event, ana } = await scene();
  const poll = (await create(event, { kind: 'rating', questions: [SCORE], sessionId: (await addSession(event)).id }))
    .body;
  expect((await answer(ana, poll, 4)).body.message).toBe('This poll opens on Thu 18 March, 11:00.');
  server.setTime('2027-03-18T10:00:00Z');
  expect((await answer(ana, poll, 4)).status).toBe(201);
});

test('a session is rated once per person, from its end for 14 days, and stays counted after an account goes', async () => {
  const { event, ana, ben } = await scene();
  const [{ id }, coffee] = [await addSession(event), await addSession(event, true)];
  const rate = async (person: Person, value: number, sessionId = id) =>
    (await person.call('PUT /sessions/:id/rating', { params: { id: sessionId }, body: { value } })).body;
  expect((await rate(ana, 3)).code).toBe('POLL_NOT_OPEN');
  server.setTime('2027-03-18T10:01:00Z');
  expect([await rate(ana, 3), await rate(ana, 5), await rate(ben, 4)]).toMatchObject([
    { value: 3 },
    { value: 5 },
    { value: 4 },
  ]);
  expect([await rate(ana, 6), await rate(ana, 5, coffee.id), await rate(await server.signIn(), 1)]).toMatchObject([
    { code: 'INVALID' },
    { code: 'NOT_RATABLE' },
    { code: 'NOT_REGISTERED' },
  ]);
  server.setTime('2027-04-01T10:00:00Z');
  expect((await rate(ana, 1)).code).toBe('POLL_CLOSED');
  await server.database.db.delete(users).where(eq(users.id, ben.id));
  expect((await server.organizer.ok('GET /events/:id/ratings', { params: { id: event.id } })).items).toMatchObject([
    { title: 'Keynote', count: 2, average: 4.5 },
  ]);
});

test.runIf(hasPostgres)('an edit racing a first answer never leaves an answer to a question that is gone', async () => {
  const { event, ana } = await scene();
  for (let round = 0; round < 10; round++) {
    const poll = (await create(event)).body;
    const body = { questions: [{ ...CITY, text: 'Which city?' }] };
    const outcomes = await Promise.all([
      answer(ana, poll, 'Vigo'),
      server.organizer.call('PATCH /polls/:id', { params: { id: poll.id }, body }),
    ]);
    expect(outcomes.filter(({ status }) => status === 409)).toHaveLength(1);
  }
});
