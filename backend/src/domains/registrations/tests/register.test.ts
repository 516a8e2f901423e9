import { expect, test } from 'vitest';
import { hasPostgres, serverForFile } from '../../../../testing';
import type { Person } from '../../../../testing/person';

const server = serverForFile();
const register = (person: Person, event: { id: string }) =>
  person.call('POST /events/:id/registrations', { params: { id: event.id }, body: { consent: true } });

test('registering again answers 200 with the same record, and the last place fills the event', async () => {
  const event = await server.createEvent({ capacity: 1 });
  const [ana, ben] = [await server.signIn(), await server.signIn()];
  const [first, again] = [await register(ana, event), await register(ana, event)];
  expect([first.status, again.status]).toEqual([201, 200]);
  expect(again.body).toMatchObject({ id: first.body.id, qrToken: first.body.qrToken, type: 'general' });
  expect(first.body.qrToken).toMatch(/^[A-Z2-7]{83}$/);
  expect(await register(ben, event)).toMatchObject({
    status: 409,
    body: { code: 'EVENT_FULL', message: 'Event is full.' },
  });
});

test('registration needs consent and an event that is published or live', async () => {
  const [event, ana] = [await server.createEvent(), await server.signIn()];
  expect((await ana.call('POST /events/:id/registrations', { params: { id: event.id } })).body.fields).toHaveProperty(
    'consent',
  );
  server.setTime('2027-03-20T00:00:00Z');
  expect((await register(ana, event)).body.code).toBe('REGISTRATION_CLOSED');
});

test("cancelling frees the place, and only one's own can be cancelled", async () => {
  const event = await server.createEvent({ capacity: 1 });
  const [ana, ben] = [await server.attendee(event), await server.signIn()];
  const params = { id: ana.registration.id };
  expect((await ben.call('DELETE /registrations/:id', { params })).status).toBe(403);
  await ana.ok('DELETE /registrations/:id', { params });
  expect((await register(ben, event)).status).toBe(201);
});

test.runIf(hasPostgres)('200 people racing for 50 places give exactly 50 registrations', async () => {
  const event = await server.createEvent({ capacity: 50 });
  const people = await Promise.all(Array.from({ length: 200 }, () => server.signIn()));
  const answers = await Promise.all(people.map((person) => register(person, event)));
  expect(answers.filter((answer) => answer.status === 201)).toHaveLength(50);
  expect(answers.filter((answer) => answer.body.code === 'EVENT_FULL')).toHaveLength(150);
});
