import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { serverForFile } from '../../../../testing';
import type { Person } from '../../../../testing/person';
import { deviceTokens, notifications } from '../tables';

const server = serverForFile();
const announce = ({ id }: { id: string }, title = 'Lunch', as = server.organizer) =>
  as.call('POST /events/:id/announcements', { params: { id }, body: { title, body: 'On the terrace.' } });
const inbox = (person: Person) => person.ok('GET /notifications');
const titles = async (person: Person) => (await inbox(person)).items.map(({ title }) => title);

async function tokensOf({ id }: Person) {
  const rows = await server.database.db.select().from(deviceTokens).where(eq(deviceTokens.userId, id));
  return rows.map(({ token }) => token).sort();
}

test('an announcement reaches the registrants, wakes their apps, and reaches nobody else', async () => {
  const event = await server.createEvent({ title: 'Congress' });
  const [ana, left] = [await server.attendee(event), await server.attendee(event)];
  const elsewhere = await server.attendee(await server.createEvent());
  await left.ok('DELETE /registrations/:id', { params: { id: left.registration.id } });
  const socket = await ana.connect();
  const woken = new Promise((resolve) => socket.once('stale', resolve));

  expect((await announce(event)).body).toEqual({ recipients: 1 });
  expect(await woken).toEqual({ paths: ['/notifications'] });
  socket.close();
  expect(await inbox(ana)).toMatchObject({
    unread: 1,
    items: [{ title: 'Congress: Lunch', body: 'On the terrace.', target: `/events/${event.id}`, readAt: null }],
  });
  expect([await titles(left), await titles(elsewhere), await titles(server.organizer)]).toEqual([[], [], []]);
});

test('only an organizer announces, with a title, and not for a draft', async () => {
  const event = await server.createEvent();
  expect((await announce(event, 'Lunch', await server.attendee(event))).status).toBe(403);
  expect((await announce(event, '  ')).body.fields).toEqual({ title: 'Give the announcement a title.' });
  expect((await announce(await server.createEvent({ status: 'draft' }))).body.code).toBe('NOT_PUBLISHED');
});

test('an announcement sent again after a lost reply arrives once, and can be repeated later', async () => {
  const event = await server.createEvent();
  const ana = await server.attendee(event);
  await announce(event);
  const late = await server.attendee(event);
  expect((await announce(event)).body).toEqual({ recipients: 2 });
  expect([(await inbox(ana)).unread, (await inbox(late)).unread]).toEqual([1, 1]);
  server.setTime('2027-02-01T09:06:00Z');
  await announce(event);
  expect((await inbox(ana)).unread).toBe(2);
});

test("a change of time or venue and a cancellation reach an event's registrants; a new description does not", async () => {
  const event = await server.createEvent();
  const [ana, outsider] = [await server.attendee(event), await server.signIn()];
  const changes = [{ description: 'More.' }, { venue: 'Old Mill' }, { startsAt: '2027-03-18T10:00' }];
  for (const [minute, body] of [...changes, { status: 'cancelled' as const }].entries()) {
    server.setTime(`2027-02-01T09:0${minute}:00Z`);
    await server.organizer.ok('PATCH /events/:id', { params: { id: event.id }, body });
  }
  expect((await inbox(ana)).items.map(({ body }) => body)).toEqual([
    'The event will not take place.',
    expect.stringMatching(/^New time: .*10:00/),
    'New venue: Old Mill.',
  ]);
  expect(await titles(outsider)).toEqual([]);
});

test('the inbox pages without loss, and each person reads only their own', async () => {
  const [ana, ben] = [await server.signIn(), await server.signIn()];
  const entry = { title: 'Note', body: '', target: '/', createdAt: new Date('2027-01-01T00:00:00Z') };
  const owners = [...Array<Person>(70).fill(ana), ben];
  await server.database.db.insert(notifications).values(owners.map(({ id }) => ({ ...entry, userId: id })));
  const first = await inbox(ana);
  const second = await ana.ok('GET /notifications', { query: { cursor: first.nextCursor! } });
  expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(70);
  expect([first.items.length, first.unread, second.nextCursor]).toEqual([50, 70, null]);

  const params = { id: first.items[0]!.id };
  await ben.call('POST /notifications/:id/read', { params });
  expect((await inbox(ana)).unread).toBe(70);
  await ana.ok('POST /notifications/:id/read', { params });
  expect((await inbox(ana)).unread).toBe(69);
  await ana.ok('POST /notifications/read');
  expect([(await inbox(ana)).unread, (await inbox(ben)).unread]).toEqual([0, 1]);
});

test('a device has one token, which follows whoever signs in on it and ends with the sign-in', async () => {
  const [phone, ben] = [await server.signIn(), await server.signIn()];
  const tablet = await server.signIn(phone.name, phone.email);
  const register = (device: Person, token: string) => device.ok('POST /devices', { body: { token, platform: 'ios' } });
  for (const token of ['old', 'phone', 'phone']) await register(phone, token);
  await register(tablet, 'tablet');
  expect(await tokensOf(phone)).toEqual(['phone', 'tablet']);

  await register(ben, 'tablet');
  expect([await tokensOf(phone), await tokensOf(ben)]).toEqual([['phone'], ['tablet']]);
  await ben.ok('DELETE /devices');
  await phone.ok('POST /auth/sign-out');
  expect([await tokensOf(phone), await tokensOf(ben)]).toEqual([[], []]);
});
