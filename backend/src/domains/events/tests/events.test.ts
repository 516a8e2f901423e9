import { clockTime } from '@event-companion/contract/shared/local-time';
import { expect, test } from 'vitest';
import { serverForFile } from '../../../../testing';

const server = serverForFile();
const fields = {
  title: 'Evening',
  venue: 'Chapter House',
  timezone: 'Europe/Vienna',
  startsAt: '2027-04-06T09:00',
  endsAt: '2027-04-06T11:00',
};

test('an attendee cannot create or change an event, or see a draft', async () => {
  const ana = await server.signIn();
  const draft = await server.organizer.ok('POST /events', { body: fields });
  const params = { id: draft.id };
  expect(draft).toMatchObject({ status: 'draft', certificateMinSessions: 0, capacityLeft: null });
  expect((await ana.call('POST /events', { body: fields })).status).toBe(403);
  expect((await ana.call('PATCH /events/:id', { params, body: { status: 'published' } })).status).toBe(403);
  expect((await ana.call('GET /events/:id', { params })).status).toBe(404);
  expect((await ana.ok('GET /events')).items.map((event) => event.id)).not.toContain(draft.id);
  expect((await server.stranger.call('GET /events')).body.code).toBe('SIGNED_OUT');
});

test("wall-clock times are read in the event's zone and shown in it again", async () => {
  const event = await server.createEvent(fields);
  expect(event.startsAt).toBe('2027-04-06T07:00:00.000Z');
  expect(clockTime(event.startsAt, event)).toBe('09:00');
  expect(clockTime('2027-03-01T07:00:00Z', event)).toBe('08:00');
});

test.each([
  [
    { startsAt: '2027-03-28T02:30' },
    { startsAt: '02:30 does not exist on 2027-03-28 in Europe/Vienna, because the clocks go forward.' },
  ],
  [{ startsAt: '2027-02-30T10:00' }, { startsAt: '2027-02-30 10:00 is not a real date and time.' }],
  [{ endsAt: '2027-04-06T08:00' }, { endsAt: 'The end must come after the start.' }],
  [{ timezone: 'Mars/Olympus' }, { timezone: 'Choose a time zone from the list, such as Europe/Lisbon.' }],
  [{ title: '  ' }, { title: 'Give the event a title.' }],
  [{ capacity: 'many' }, { capacity: 'Enter a whole number from 0 to 1,000,000.' }],
])('refuses %j beside its field', async (change, expected) => {
  const { status, body } = await server.organizer.call('POST /events', { body: { ...fields, ...change } });
  expect([status, body.fields]).toEqual([422, expected]);
});

test('a change leaves the fields it does not name, and a blank clears', async () => {
  const { id } = await server.createEvent({ capacity: 5, description: 'Two days.' });
  const renamed = await server.organizer.ok('PATCH /events/:id', { params: { id }, body: { title: ' Renamed ' } });
  expect(renamed).toMatchObject({ title: 'Renamed', capacity: 5, description: 'Two days.', status: 'published' });
  expect(
    (await server.organizer.ok('PATCH /events/:id', { params: { id }, body: { capacity: '' } })).capacity,
  ).toBeNull();
});

test('live and ended follow the clock', async () => {
  const { id } = await server.createEvent();
  server.setTime('2027-03-18T08:00:00Z');
  expect((await server.organizer.ok('GET /events/:id', { params: { id } })).status).toBe('live');
  server.setTime('2027-03-19T16:00:00Z');
  expect((await server.organizer.ok('GET /events/:id', { params: { id } })).status).toBe('ended');
});

test('a new time, a new venue or a cancellation reaches registrants and nobody else', async () => {
  const event = await server.createEvent();
  const [ana, ben, left] = [
    await server.attendee(event),
    await server.attendee(await server.createEvent()),
    await server.attendee(event),
  ];
  await left.ok('DELETE /registrations/:id', { params: { id: left.registration.id } });
  const change = (body: object) => server.organizer.ok('PATCH /events/:id', { params: { id: event.id }, body });
  await change({ description: 'Nothing that moves anyone.' });
  await change({ venue: 'Harbour Hall' });
  expect((await ana.ok('GET /notifications')).items).toMatchObject([
    { body: 'New venue: Harbour Hall.', target: `/events/${event.id}` },
  ]);
  server.setTime('2027-02-02T08:00:00Z');
  await change({ startsAt: '2027-03-18T10:30' });
  expect((await ana.ok('GET /notifications')).items[0]?.body).toBe(
    'New time: Thu 18 March 10:30 – Fri 19 March 2027 17:00.',
  );
  server.setTime('2027-02-02T08:30:00Z');
  await change({ timezone: 'America/New_York', startsAt: '2027-03-18T10:30', endsAt: '2027-03-19T17:00' });
  expect((await ana.ok('GET /notifications')).items[0]?.body).toMatch(/10:30 .* 17:00 \(America\/New York\)\.$/);
  server.setTime('2027-02-02T09:00:00Z');
  await change({ status: 'cancelled' });
  expect((await ana.ok('GET /notifications')).items[0]?.title).toBe('National Congress 2027 is cancelled');
  for (const other of [ben, left, server.organizer]) expect((await other.ok('GET /notifications')).items).toEqual([]);
});

test('the list pages without gaps or repeats, and refuses a made-up cursor', async () => {
  await Promise.all(Array.from({ length: 105 }, () => server.createEvent()));
  const first = await server.organizer.ok('GET /events');
  const second = await server.organizer.ok('GET /events', { query: { cursor: first.nextCursor! } });
  expect([first.items.length, second.nextCursor]).toEqual([100, null]);
  expect(new Set([...first.items, ...second.items].map((event) => event.id)).size).toBe(100 + second.items.length);
  expect(second.items.length).toBeGreaterThanOrEqual(5);
  expect((await server.organizer.call('GET /events', { query: { cursor: 'nonsense' } })).status).toBe(422);
});

test('credentials are read again after a change that they show, and after no other', async () => {
  const event = await server.createEvent();
  const ana = await server.attendee(event);
  const socket = await ana.connect();
  const stale: string[] = [];
  socket.on('stale', ({ paths }) => stale.push(...paths));
  const change = (body: object) => server.organizer.ok('PATCH /events/:id', { params: { id: event.id }, body });

  await change({ description: 'Now with lunch.', capacity: 900 });
  await ana.ok('POST /notifications/read');
  await change({ title: 'Renamed' });
  await expect.poll(() => stale).toEqual(['/notifications', '/me/registrations']);
  socket.close();
});
