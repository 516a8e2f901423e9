import { expect, test } from 'vitest';
import { serverForFile } from '../../../../testing';
import type { Person } from '../../../../testing/person';
import { inbox, Scene } from '../../sessions/tests/scene';
import { agendaOf, bookingOf, cancel, entriesOf, reserve, wait } from './seats';

const server = serverForFile();

test('a seat needs a registration, and asking twice gives the same one', async () => {
  const scene = await Scene.open(server);
  const talk = await scene.add('Talk', '10:00', '11:00', { seats: 1 });
  expect((await reserve(await server.signIn(), talk)).body.code).toBe('NOT_REGISTERED');
  const [ana, ben] = [await scene.holder(), await scene.holder()];
  const [first, again] = [await reserve(ana, talk), await reserve(ana, talk)];
  expect([first.status, again.status, again.body.id]).toEqual([201, 200, first.body.id]);
  expect(await reserve(ben, talk)).toMatchObject({
    status: 409,
    body: { code: 'NO_SEATS', message: 'No seats left.' },
  });
  expect((await cancel(ben, first.body)).status).toBe(403);
});

test('a clash names every session in the way; touching ones, breaks and cancelled ones are not', async () => {
  const scene = await Scene.open(server);
  const [a, b] = [await scene.add('A', '10:00', '11:00'), await scene.add('B', '11:00', '12:00')];
  const [long, lunch] = [
    await scene.add('Long', '10:30', '11:30'),
    await scene.add('Lunch', '10:00', '12:00', { isBreak: true }),
  ];
  const ana = await scene.holder(a, b);
  expect((await reserve(ana, long)).body).toMatchObject({
    code: 'CLASH',
    message: 'Clashes with A and B',
    clashes: [{ replaceable: (await bookingOf(ana, a)).id }, { replaceable: (await bookingOf(ana, b)).id }],
  });
  expect((await reserve(ana, lunch)).body.code).toBe('NOT_BOOKABLE');
  await scene.change(a, { cancelled: true });
  expect((await reserve(ana, long)).body.message).toBe('Clashes with B');
});

test('a session from 23:00 to 00:30 is listed once, lasts 90 minutes and clashes with one at 00:15', async () => {
  const scene = await Scene.open(server);
  const late = await scene.add('Late', '23:00', '', { endsAt: '2027-03-19T00:30' });
  const night = await scene.add('Night', '', '', { startsAt: '2027-03-19T00:15', endsAt: '2027-03-19T01:00' });
  const ana = await scene.holder(late);
  expect((await reserve(ana, night)).body.message).toBe('Clashes with Late');
  expect(await entriesOf(ana)).toMatchObject([
    { session: { startsAt: '2027-03-18T22:00:00.000Z', endsAt: '2027-03-18T23:30:00.000Z' } },
  ]);
});

test('sessions of two events clash by their instants, whatever their zones', async () => {
  const [madrid, lisbon] = [await Scene.open(server), await Scene.open(server, { timezone: 'Europe/Lisbon' })];
  const ana = await madrid.holder(await madrid.add('Madrid', '10:00', '11:00'));
  await ana.register(lisbon);
  expect((await reserve(ana, await lisbon.add('Early', '09:00', '10:00'))).body).toMatchObject({
    clashes: [{ title: 'Madrid', replaceable: null }],
  });
  expect((await reserve(ana, await lisbon.add('Later', '10:00', '11:00'))).status).toBe(201);
});

type Elsewhere = { ana: Person; other: Scene; held: { id: string } };
test.each<[string, (elsewhere: Elsewhere) => Promise<unknown>]>([
  ['they give that seat up', async ({ ana, held }) => cancel(ana, await bookingOf(ana, held))],
  [
    'they cancel that registration',
    async ({ ana, other }) => ana.ok('DELETE /registrations/:id', { params: { id: (await ana.register(other)).id } }),
  ],
  ['that session is cancelled', ({ other, held }) => other.change(held, { cancelled: true })],
  [
    'that event is cancelled',
    ({ other }) => server.organizer.ok('PATCH /events/:id', { params: other.params, body: { status: 'cancelled' } }),
  ],
])('someone passed over for a seat at another event moves up when %s', async (_, endClash) => {
  const [scene, other] = [await Scene.open(server), await Scene.open(server)];
  const [wanted, held] = [
    await scene.add('Wanted', '10:00', '11:00', { seats: 1 }),
    await other.add('Held', '10:30', '11:30'),
  ];
  const [ben, ana] = [await scene.holder(wanted), await other.holder(held)];
  await ana.register(scene);
  await wait(ana, wanted);
  await cancel(ben, await bookingOf(ben, wanted));
  expect(await agendaOf(ana)).toContain('Wanted: waiting 1');

  await endClash({ ana, other, held });
  await expect.poll(() => agendaOf(ana), { timeout: 15_000 }).toContain('Wanted: reserved');
  expect((await inbox(ana)).map(({ title }) => title)).toContain('You have a seat');
});

test('a seat given up while the event was cancelled goes to the line once it is back on', async () => {
  const scene = await Scene.open(server);
  const talk = await scene.add('Talk', '10:00', '11:00', { seats: 1 });
  const [ben, ana] = [await scene.holder(talk), await scene.holder()];
  await wait(ana, talk);
  await server.organizer.ok('PATCH /events/:id', { params: scene.params, body: { status: 'cancelled' } });
  await cancel(ben, await bookingOf(ben, talk));
  await server.organizer.ok('PATCH /events/:id', { params: scene.params, body: { status: 'published' } });
  await expect.poll(() => agendaOf(ana), { timeout: 15_000 }).toEqual(['Talk: reserved']);
});

test('moving a session onto a seat at another event is counted first, and its holder is told', async () => {
  const [scene, other] = [await Scene.open(server), await Scene.open(server)];
  const talk = await scene.add('Talk', '09:00', '10:00');
  const ana = await scene.holder(talk);
  await ana.register(other);
  await reserve(ana, await other.add('Elsewhere', '11:00', '12:00'));
  const body = { startsAt: '2027-03-18T11:30', endsAt: '2027-03-18T12:30' };
  expect(await server.organizer.ok('POST /sessions/:id/check', { params: { id: talk.id }, body })).toMatchObject({
    newlyClashing: 1,
  });
  await scene.change(talk, body);
  expect((await inbox(ana))[0]?.body).toContain('“Talk” now clashes with “Elsewhere”');
});

test('a talk in a draft event clashes with nothing, so its title stays unseen', async () => {
  const [scene, draft] = [await Scene.open(server), await Scene.open(server, { status: 'draft' })];
  const mei = await scene.holder();
  const body = { name: 'Mei Tanaka', email: mei.email };
  const speaker = await server.organizer.ok('POST /events/:id/speakers', { params: draft.params, body });
  await draft.add('Secret', '10:00', '11:00', { speakerIds: [speaker.id] });
  expect((await reserve(mei, await scene.add('Talk', '10:00', '11:00'))).status).toBe(201);
});

test("a speaker's own session is in their agenda, takes no seat and counts for clashes", async () => {
  const scene = await Scene.open(server);
  const mei = await scene.holder();
  const speaker = await server.organizer.ok('POST /events/:id/speakers', {
    params: scene.params,
    body: { name: 'Mei Tanaka', email: mei.email },
  });
  const own = await scene.add('Own', '10:00', '11:00', { seats: 1, speakerIds: [speaker.id] });
  expect(await agendaOf(mei)).toEqual(['Own: speaking']);
  expect((await reserve(mei, own)).body.code).toBe('SPEAKING');
  expect((await reserve(mei, await scene.add('Other', '10:30', '11:30'))).body).toMatchObject({
    clashes: [{ title: 'Own', speaking: true, replaceable: null }],
  });
  expect((await scene.titled('Own')).seatsLeft).toBe(1);
});

test('cancelling stops at the start, and enrolling at the end', async () => {
  const scene = await Scene.open(server);
  const talk = await scene.add('Talk', '10:00', '11:00');
  const [ana, ben, cat] = [await scene.holder(talk), await scene.holder(talk), await scene.holder()];
  server.setTime('2027-03-18T08:59:59Z');
  expect((await cancel(ana, await bookingOf(ana, talk))).status).toBe(200);
  server.setTime('2027-03-18T09:00:00Z');
  expect((await cancel(ben, await bookingOf(ben, talk))).body.code).toBe('SESSION_STARTED');
  expect((await reserve(ana, talk)).status).toBe(201);
  server.setTime('2027-03-18T10:00:00Z');
  expect((await reserve(cat, talk)).body.message).toBe('This session has ended.');
});

test('a failed swap loses nothing, and one that succeeds hands the old seat on', async () => {
  const scene = await Scene.open(server);
  const old = await scene.add('Old', '10:00', '11:00', { seats: 1 });
  const full = await scene.add('Full', '10:00', '11:00', { seats: 0 });
  const free = await scene.add('Free', '10:30', '11:30');
  const [ana, ben] = [await scene.holder(old), await scene.holder()];
  const held = await bookingOf(ana, old);
  await wait(ben, old);
  expect((await reserve(ana, full, held)).body.code).toBe('NO_SEATS');
  expect((await reserve(ben, free, held)).status).toBe(422);
  expect([await agendaOf(ana), await agendaOf(ben), await inbox(ben)]).toEqual([
    ['Old: reserved'],
    ['Old: waiting 1'],
    [],
  ]);
  expect((await reserve(ana, free, held)).status).toBe(201);
  expect([await agendaOf(ana), await agendaOf(ben)]).toEqual([['Free: reserved'], ['Old: reserved']]);
});

test('a freed seat goes to the first in line without a clash, who is told; the other keeps their place', async () => {
  const scene = await Scene.open(server);
  const [talk, other] = [
    await scene.add('Talk', '10:00', '11:00', { seats: 1 }),
    await scene.add('Other', '10:30', '11:30'),
  ];
  const [ana, ben, cat, dan] = [
    await scene.holder(talk),
    await scene.holder(),
    await scene.holder(),
    await scene.holder(),
  ];
  expect((await wait(ben, other)).body.code).toBe('SEATS_FREE');
  expect((await wait(ana, talk)).body.code).toBe('ALREADY_RESERVED');
  const positions = [];
  for (const person of [ben, cat, dan, ben]) positions.push((await wait(person, talk)).body.position);
  expect(positions).toEqual([1, 2, 3, 1]);
  await reserve(ben, other);

  await cancel(ana, await bookingOf(ana, talk));
  expect(await agendaOf(cat)).toEqual(['Talk: reserved']);
  expect(await inbox(cat)).toMatchObject([{ title: 'You have a seat', target: `/sessions/${talk.id}` }]);
  expect([await agendaOf(ben), await inbox(ben)]).toEqual([['Talk: waiting 1', 'Other: reserved'], []]);
  expect(await agendaOf(dan)).toEqual(['Talk: waiting 2']);

  // With only Ben in line the seat stays free, and becomes his once his clash is gone.
  await dan.ok('DELETE /sessions/:id/waitlist', { params: { id: talk.id } });
  await cancel(cat, await bookingOf(cat, talk));
  expect((await scene.titled('Talk')).seatsLeft).toBe(1);
  await cancel(ben, await bookingOf(ben, other));
  expect(await agendaOf(ben)).toEqual(['Talk: reserved']);
});

test('a moved session is flagged only for those who reserved before, and a cancelled one closes its list', async () => {
  const scene = await Scene.open(server);
  const talk = await scene.add('Talk', '10:00', '11:00', { seats: 2 });
  const ana = await scene.holder(talk);
  server.setTime('2027-02-02T09:00:00Z');
  await scene.change(talk, { room: 'Hall B' });
  server.setTime('2027-02-03T09:00:00Z');
  const [ben, cat] = [await scene.holder(talk), await scene.holder()];
  expect([await entriesOf(ana), await entriesOf(ben)]).toMatchObject([[{ moved: true }], [{ moved: false }]]);
  await wait(cat, talk);
  await scene.change(talk, { cancelled: true });
  expect([await entriesOf(ana), await entriesOf(cat)]).toMatchObject([[{ session: { cancelled: true } }], []]);
});

test('cancelling a registration frees its seats and waiting places', async () => {
  const scene = await Scene.open(server);
  const [talk, full] = [
    await scene.add('Talk', '10:00', '11:00', { seats: 1 }),
    await scene.add('Full', '12:00', '13:00', { seats: 0 }),
  ];
  const [ana, ben] = [await server.attendee(scene), await scene.holder()];
  await reserve(ana, talk);
  for (const [person, session] of [
    [ana, full],
    [ben, full],
    [ben, talk],
  ] as const)
    await wait(person, session);
  await ana.ok('DELETE /registrations/:id', { params: { id: ana.registration.id } });
  expect(await agendaOf(ben)).toEqual(['Talk: reserved', 'Full: waiting 1']);
});

test('deleting an account frees future seats, and leaves past attendance in the totals without a name', async () => {
  const scene = await Scene.open(server);
  const [past, future] = [
    await scene.add('Past', '10:00', '11:00'),
    await scene.add('Future', '15:00', '16:00', { seats: 1 }),
  ];
  const [ana, ben] = [await server.attendee(scene), await scene.holder()];
  await reserve(ana, future);
  await wait(ben, future);
  server.setTime('2027-03-18T11:00:00Z');
  const { qrToken } = ana.registration;
  await server.organizer.ok('POST /checkins', { body: { qrToken } });
  await server.organizer.ok('POST /sessions/:id/attendance', { params: { id: past.id }, body: { code: qrToken } });

  await ana.ok('DELETE /me');
  expect(await agendaOf(ben)).toEqual(['Future: reserved']);
  expect((await server.organizer.ok('GET /events/:id/attendance', { params: scene.params })).items).toMatchObject([
    { reserved: 1, attended: 1 },
    { reserved: 1, waiting: 0 },
  ]);
  expect((await server.organizer.ok('GET /sessions/:id/roster', { params: { id: past.id } })).items).toEqual([]);
});
