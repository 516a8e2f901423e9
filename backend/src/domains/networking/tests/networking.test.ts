import { expect, test } from 'vitest';
import { hasPostgres, serverForFile } from '../../../../testing';
import { type Attendee, connectByScan, networker } from '../../../../testing/networking';
import type { Person } from '../../../../testing/person';

const server = serverForFile();

async function scene() {
  const event = await server.createEvent();
  const [ana, ben] = [await networker(server, event, 'Ana Díaz'), await networker(server, event, 'Ben Okafor')];
  await ben.ok('PATCH /me', { body: { phone: '+12025550123', socials: [{ network: 'Web', url: 'ben.example.org' }] } });
  return { event, ana, ben };
}
const ask = (from: Person, to: Attendee) =>
  from.call('POST /connections', { body: { eventId: to.registration.eventId, addresseeId: to.id } });
const answer = (person: Person, { id }: { id: string }, status: 'accepted' | 'declined') =>
  person.call('PATCH /connections/:id', { params: { id }, body: { status } });
const listed = async (person: Person, { id }: { id: string }, q = '') =>
  (await person.ok('GET /events/:id/attendees', { params: { id }, query: { q } })).items.map(({ name }) => name);
const inbox = async (person: Person) => (await person.ok('GET /notifications')).items.map(({ body }) => body);

test('the list holds the other checked-in, visible people, found by name and never by e-mail', async () => {
  const { event, ana, ben } = await scene();
  await (await networker(server, event, 'Hidden')).ok('PATCH /me', { body: { networkingVisible: false } });
  const absent = await server.attendee(event, 'Absent');
  await absent.ok('PATCH /me', { body: { networkingVisible: true } });
  expect(await listed(absent, event)).toEqual(['Ana Díaz', 'Ben Okafor']);
  expect(await listed(ben, event, 'DIAZ an')).toEqual(['Ana Díaz']);
  expect(await listed(ben, event, ana.email)).toEqual([]);
  expect((await ask(ana, absent)).body.code).toBe('NOT_AVAILABLE');
  const outsider = await server.signIn();
  const refused = await outsider.call('GET /events/:id/attendees', { params: { id: event.id } });
  expect([refused.body.code, (await ask(outsider, ben)).body.code]).toEqual(['NOT_REGISTERED', 'NOT_REGISTERED']);
});

test('contact details leave the server only while a connection is accepted', async () => {
  const { event, ana, ben } = await scene();
  const card = { params: { id: ben.id }, query: { eventId: event.id } };
  const everything = async () =>
    JSON.stringify([
      await ana.ok('GET /events/:id/attendees', { params: { id: event.id } }),
      await ana.ok('GET /people/:id', card),
      await ana.ok('GET /connections'),
    ]);
  const details = /@example|202 ?555 ?0123|ben\.example/;
  const request = await ask(ana, ben);
  expect([request.status, (await ask(ana, ben)).status]).toEqual([201, 200]);
  expect(JSON.stringify(request.body) + (await everything())).not.toMatch(details);
  expect(await inbox(ben)).toEqual(['Ana Díaz would like to connect with you.']);
  expect(await ben.ok('GET /connections/unread')).toEqual({ count: 1 });

  expect((await answer(ana, request.body, 'accepted')).status).toBe(403);
  expect((await answer(server.organizer, request.body, 'accepted')).status).toBe(404);
  await answer(ben, request.body, 'accepted');
  expect((await ana.ok('GET /people/:id', card)).connection?.person).toMatchObject({
    email: ben.email,
    phone: '+12025550123',
    phoneText: '+1 202 555 0123',
    socials: [{ url: 'https://ben.example.org' }],
  });
  await ben.ok('DELETE /connections/:id', { params: { id: request.body.id } });
  expect(await everything()).not.toMatch(details);
});

test('the list tells a request that was sent from one to answer', async () => {
  const { event, ana, ben } = await scene();
  const row = async (person: Person) =>
    (await person.ok('GET /events/:id/attendees', { params: { id: event.id } })).items[0];
  expect(await row(ben)).toMatchObject({ connectionStatus: null, awaitsAnswer: false });
  const request = await ask(ana, ben);
  expect(await row(ana)).toMatchObject({ connectionStatus: 'pending', awaitsAnswer: false });
  expect(await row(ben)).toMatchObject({ connectionStatus: 'pending', awaitsAnswer: true });
  await answer(ben, request.body, 'accepted');
  expect(await row(ben)).toMatchObject({ connectionStatus: 'accepted', awaitsAnswer: false });
});

test("a person's own number comes spaced for reading, and is saved back unchanged in that form", async () => {
  const { ben } = await scene();
  const { phoneText } = await ben.ok('GET /me');
  expect(await ben.ok('PATCH /me', { body: { phone: phoneText } })).toMatchObject({
    phone: '+12025550123',
    phoneText: '+1 202 555 0123',
  });
});

test('someone who was declined cannot ask again, but can be asked', async () => {
  const { ana, ben } = await scene();
  const request = (await ask(ana, ben)).body;
  await answer(ben, request, 'declined');
  expect((await ana.call('DELETE /connections/:id', { params: { id: request.id } })).body.code).toBe('DECLINED');
  expect((await ask(ana, ben)).body.code).toBe('DECLINED');
  expect((await ben.ok('GET /connections')).items).toEqual([]);
  expect((await ask(ben, ana)).body).toMatchObject({ id: request.id, status: 'pending', requesterId: ben.id });
  expect((await ask(ana, ben)).body.status).toBe('accepted');
});

test('a credential or its short code connects two checked-in people at once, listed or not', async () => {
  const { event, ana, ben } = await scene();
  await ben.ok('PATCH /me', { body: { networkingVisible: false } });
  const use = (person: Person, code: object) =>
    person.call('POST /connections', { body: { eventId: event.id, ...code } });
  const first = await use(ana, { shortCode: ben.registration.shortCode.toLowerCase() });
  expect(first).toMatchObject({ status: 201, body: { status: 'accepted', person: { email: ben.email } } });
  expect(await use(ben, { qrToken: ana.registration.qrToken })).toMatchObject({
    status: 200,
    body: { id: first.body.id },
  });
  expect(await inbox(ben)).toEqual([expect.stringContaining('Ana Díaz scanned your credential')]);

  const [absent, foreign] = [await server.attendee(event), await networker(server, await server.createEvent())];
  const refusal = async (person: Person, { registration }: Attendee) =>
    (await use(person, { qrToken: registration.qrToken })).body.code;
  expect(await refusal(ana, ana)).toBe('OWN_CODE');
  expect(await refusal(ana, absent)).toBe('OTHER_NOT_CHECKED_IN');
  expect(await refusal(absent, ana)).toBe('NOT_CHECKED_IN');
  expect(await refusal(ana, foreign)).toBe('NOT_VALID');
  expect((await use(ana, {})).status).toBe(422);
});

test('a block ends the connection and keeps both apart until it is lifted', async () => {
  const { event, ana, ben } = await scene();
  await connectByScan(ana, ben);
  const params = { personId: ana.id };
  await ben.ok('PUT /me/blocks/:personId', { params });
  expect((await ana.ok('GET /connections')).items).toEqual([]);
  expect([await listed(ana, event), await listed(ben, event)]).toEqual([[], []]);
  expect((await ask(ana, ben)).body.code).toBe('NOT_AVAILABLE');
  await expect(connectByScan(ana, ben)).rejects.toThrow('NOT_AVAILABLE');
  expect((await ben.ok('GET /me/blocks')).items).toEqual([{ id: ana.id, name: 'Ana Díaz' }]);
  await ben.ok('DELETE /me/blocks/:personId', { params });
  expect(await listed(ana, event)).toEqual(['Ben Okafor']);
  expect((await (await server.signIn()).call('PUT /me/blocks/:personId', { params })).status).toBe(404);
});

test('a report reaches the organizers, but not one whom it is about', async () => {
  const { ana, ben } = await scene();
  await server.organizer.ok('POST /organizers', { body: { email: ben.email } });
  const { id } = await ana.ok('POST /reports', { body: { personId: ben.id, reason: ' Spam ' } });
  const open = async (person: Person) => (await person.ok('GET /reports', { query: { status: 'open' } })).items;
  const close = (person: Person) => person.call('PATCH /reports/:id', { params: { id }, body: { status: 'closed' } });
  expect([await open(ben), (await close(ben)).status]).toEqual([[], 404]);
  expect(await open(server.organizer)).toEqual([
    expect.objectContaining({ reason: 'Spam', reported: { id: ben.id, name: ben.name, email: ben.email } }),
  ]);
  expect(await inbox(server.organizer)).toContain('A member has reported someone to the organizers.');
  await close(server.organizer);
  expect(await open(server.organizer)).toEqual([]);
});

test.runIf(hasPostgres)(
  'crossing scans make one connection, and none outlives a block made at the same moment',
  async () => {
    const event = await server.createEvent();
    const round = async () => {
      const [ana, ben] = [await networker(server, event), await networker(server, event)];
      const [first, second] = await Promise.all([connectByScan(ana, ben), connectByScan(ben, ana)]);
      expect(second.id).toBe(first.id);
      await ana.ok('DELETE /connections/:id', { params: { id: first.id } });
      await Promise.allSettled([
        connectByScan(ana, ben),
        ben.ok('PUT /me/blocks/:personId', { params: { personId: ana.id } }),
      ]);
      expect((await ana.ok('GET /connections')).items).toEqual([]);
    };
    await Promise.all(Array.from({ length: 8 }, round));
  },
);
