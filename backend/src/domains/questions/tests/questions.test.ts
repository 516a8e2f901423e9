import { expect, test } from 'vitest';
import { serverForFile } from '../../../../testing';
import { inbox } from '../../sessions/tests/scene';
import { stage } from '../../speakers/tests/stage';

const server = serverForFile();

test('a question is asked, answered with one notification, and hidden', async () => {
  const { ana, asker, profile, session } = await stage(server, 'ana2@example.org');
  const ask = (text: string, as = asker as typeof ana) =>
    as.call('POST /sessions/:id/questions', { ...session, body: { text } });
  expect((await ask('x'.repeat(301))).body.fields).toHaveProperty('text');
  expect((await ask('Why?', await server.signIn())).body.code).toBe('NOT_REGISTERED');
  const params = { id: (await ask('x'.repeat(300))).body.id };
  expect(await inbox(ana)).toMatchObject([{ target: `/speakers/${profile.params.id}` }]);

  expect((await asker.call('PUT /questions/:id/answer', { params, body: { answer: 'Me' } })).status).toBe(403);
  for (const answer of ['Becuase.', 'Because.'])
    await ana.ok('PUT /questions/:id/answer', { params, body: { answer } });
  expect(await inbox(asker)).toMatchObject([{ target: `/sessions/${session.params.id}` }]);
  expect((await asker.ok('GET /speakers/:id/questions', profile)).items).toMatchObject([
    { answer: 'Because.', askerName: 'Bo Berg', canAnswer: false },
  ]);

  await server.organizer.ok('PATCH /questions/:id', { params, body: { hidden: true } });
  expect((await ana.ok('GET /sessions/:id/questions', session)).items).toEqual([]);
  expect((await server.organizer.ok('GET /sessions/:id/questions', session)).items).toMatchObject([{ hidden: true }]);
});

test('a flood of questions is refused', async () => {
  const { asker, session } = await stage(server, 'ana3@example.org');
  const ask = () => asker.call('POST /sessions/:id/questions', { ...session, body: { text: 'Why?' } });
  const answers = await Promise.all(Array.from({ length: 31 }, ask));
  expect(answers.filter(({ status }) => status === 429)).toHaveLength(1);
});

test('deleted accounts leave the question anonymous, and the session without its speaker', async () => {
  const { ana, asker, profile, session } = await stage(server, 'ana4@example.org');
  await asker.ok('POST /sessions/:id/questions', { ...session, body: { text: 'Why?' } });
  for (const person of [ana, asker]) await person.ok('DELETE /me');
  expect((await server.organizer.ok('GET /sessions/:id/questions', session)).items).toMatchObject([
    { text: 'Why?', askerName: null },
  ]);
  expect((await server.organizer.call('GET /speakers/:id', profile)).status).toBe(404);
  expect(await server.organizer.ok('GET /sessions/:id', session)).toMatchObject({ title: 'Keynote', speakers: [] });
});
