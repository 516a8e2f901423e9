import type { Body } from '@event-companion/contract';
import { expect, test } from 'vitest';
import { serverForFile } from '../../../../testing';
import { cancel, credentialOf, inbox, join, leave, register, standing } from './scene';

const server = serverForFile();

/** Ana has the only place. Ben, Cho and Dev wait, in that order. */
async function fullEvent() {
  const event = await server.createEvent({ capacity: 1 });
  const ana = await server.attendee(event);
  const [ben, cho, dev] = [await server.signIn(), await server.signIn(), await server.signIn()];
  for (const person of [ben, cho, dev]) await join(person, event);
  const change = (body: Body<'PATCH /events/:id'>) =>
    server.organizer.ok('PATCH /events/:id', { params: { id: event.id }, body });
  return { event, ana, ben, cho, dev, change };
}

test('the first in line gets a freed place and is told; when they cancel, the next does and they are off the list', async () => {
  const { event, ana, ben, cho, dev } = await fullEvent();
  server.setTime('2027-02-10T09:00:00Z');
  await cancel(ana, ana.registration);
  expect(await standing(event, ana, ben, cho, dev)).toEqual(['cancelled', 'registered', 1, 2]);
  expect(await inbox(ben)).toMatchObject([
    { title: 'You have a place at National Congress 2027', target: `/credential?event=${event.id}` },
  ]);
  expect(await inbox(cho)).toEqual([]);
  expect((await register(ana, event)).body.code).toBe('EVENT_FULL');

  const bens = await credentialOf(ben, event);
  expect(bens?.consentAt).toBe('2027-02-01T09:00:00.000Z');
  await cancel(ben, { id: bens?.id ?? '' });
  expect(await standing(event, ben, cho, dev)).toEqual(['cancelled', 'registered', 1]);
});

test('joining again keeps the position, and leaving and joining again goes to the back', async () => {
  const { event, ben, cho, dev } = await fullEvent();
  expect(await join(cho, event)).toMatchObject({ status: 200, body: { position: 2 } });
  await leave(ben, event);
  expect((await leave(ben, event)).status).toBe(200);
  expect(await standing(event, ben, cho, dev)).toEqual([undefined, 1, 2]);
  expect(await join(ben, event)).toMatchObject({ status: 201, body: { position: 3 } });
});

test('the list takes only those who consent and have no place, at an open event that is full', async () => {
  const { event, ana } = await fullEvent();
  const eve = await server.signIn();
  expect((await eve.call('POST /events/:id/waitlist', { params: { id: event.id } })).body.fields).toHaveProperty(
    'consent',
  );
  expect((await join(ana, event)).body.code).toBe('ALREADY_REGISTERED');
  expect((await join(eve, await server.createEvent({ capacity: 1 }))).body.code).toBe('NOT_FULL');
  server.setTime('2027-03-20T00:00:00Z');
  expect((await join(eve, event)).body.code).toBe('REGISTRATION_CLOSED');
});

test('more capacity moves the line up; less evicts nobody, and no one moves up until there is room', async () => {
  const { event, ana, ben, cho, dev, change } = await fullEvent();
  expect((await change({ capacity: 2 })).capacityLeft).toBe(0);
  await change({ capacity: 1 });
  expect(await standing(event, ana, ben, cho, dev)).toEqual(['registered', 'registered', 1, 2]);
  await cancel(ana, ana.registration);
  expect(await standing(event, ben, cho, dev)).toEqual(['registered', 1, 2]);
  await change({ capacity: null });
  expect(await standing(event, cho, dev)).toEqual(['registered', 'registered']);
});

test('a cancelled event tells its line and admits nobody, until it is put back on', async () => {
  const { event, ana, ben, cho, change } = await fullEvent();
  await change({ venue: 'Harbour Hall' });
  await change({ status: 'cancelled' });
  expect(await inbox(ben)).toMatchObject([{ title: 'National Congress 2027 is cancelled' }]);
  await cancel(ana, ana.registration);
  expect(await standing(event, ben, cho)).toEqual([1, 2]);
  await change({ status: 'published' });
  expect(await standing(event, ben, cho)).toEqual(['registered', 1]);
});

test('only an organizer takes someone else off the list, and that person is told', async () => {
  const { event, ben, cho } = await fullEvent();
  const params = { id: event.id, userId: ben.id };
  expect((await cho.call('DELETE /events/:id/waitlist/:userId', { params })).status).toBe(403);
  await server.organizer.ok('DELETE /events/:id/waitlist/:userId', { params });
  expect(await standing(event, ben, cho)).toEqual([undefined, 1]);
  expect(await inbox(ben)).toMatchObject([{ body: 'An organizer took you off the list.' }]);
});

test('deleted accounts pass on their place and their turn', async () => {
  const { event, ana, ben, cho, dev } = await fullEvent();
  await ben.ok('DELETE /me');
  await ana.ok('DELETE /me');
  expect(await standing(event, cho, dev)).toEqual(['registered', 1]);
});
