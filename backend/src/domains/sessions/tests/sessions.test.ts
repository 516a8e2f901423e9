import { expect, onTestFinished, test } from 'vitest';
import { hasPostgres, serverForFile } from '../../../../testing';
import { inbox, Scene } from './scene';

const server = serverForFile();

test("times are read in the event's zone, and wrong input is refused by field", async () => {
  const [scene, other] = [await Scene.open(server), await Scene.open(server)];
  const talk = await scene.add('Keynote', '09:00', '10:00', { seats: '40' });
  expect(talk).toMatchObject({ startsAt: '2027-03-18T08:00:00.000Z', seatsLeft: 40, cancelled: false, speakerIds: [] });

  const { organizer } = server;
  const speaker = await organizer.ok('POST /events/:id/speakers', { params: other.params, body: { name: 'Li Lei' } });
  const sponsor = await organizer.ok('POST /events/:id/sponsors', {
    params: other.params,
    body: { name: 'Acme', tier: 'gold' },
  });
  for (const body of [
    { endsAt: '2027-03-18T09:00' },
    { startsAt: '2027-03-28T02:30' },
    { speakerIds: [speaker.id] },
    { sponsorId: sponsor.id },
  ]) {
    expect(Object.keys((await scene.change(talk, body)).body.fields ?? {})).toEqual(Object.keys(body));
  }
  expect(await scene.sessions()).toEqual([talk]);
});

test('a booking changes the seat counts, and neither the programme nor its descriptions', async () => {
  const scene = await Scene.open(server);
  const talk = await scene.add('Keynote', '09:00', '10:00', { seats: 2, description: 'Why plans fail.' });
  const { organizer } = server;
  const { params } = scene;
  const first = await organizer.call('GET /events/:id/programme', { params });
  const headers = { 'if-none-match': first.headers.get('etag') ?? '' };
  expect((await scene.titled('Keynote')).seatsLeft).toBe(2);

  const socket = await organizer.connect();
  await socket.emitWithAck('follow', `event:${scene.id}`);
  const stale: unknown[] = [];
  socket.on('stale', (signal) => stale.push(signal));
  const signal = new Promise((resolve) => socket.once('session:seats', resolve));
  await scene.holder(talk);
  const counts = [{ sessionId: talk.id, seatsLeft: 1, waiting: 0 }];
  expect(await signal).toEqual({ eventId: scene.id, counts });
  socket.close();
  expect(JSON.stringify(stale)).not.toContain('programme');
  expect((await organizer.ok('GET /events/:id/seats', { params })).items).toEqual(counts);
  expect((await scene.titled('Keynote')).seatsLeft).toBe(1);
  expect((await organizer.call('GET /events/:id/programme', { params, headers })).status).toBe(304);

  await scene.change(talk, { room: 'Hall B' });
  const moved = await organizer.ok('GET /events/:id/programme', { params, headers });
  expect(moved).toMatchObject({ sessions: [{ room: 'Hall B' }], descriptionsTag: first.body.descriptionsTag });
  await scene.change(talk, { description: 'Why plans work.' });
  expect((await organizer.ok('GET /events/:id/programme', { params })).descriptionsTag).not.toBe(moved.descriptionsTag);
});

test('a long list is whole and current after a booking, compressed or not', async () => {
  const scene = await Scene.open(server);
  const rows = Array.from({ length: 120 }, (_, index) => `Talk ${index},2027-03-18 09:00,10:00,Room ${1000 + index},5`);
  await scene.import(['Title,Start,End,Room,Seats', ...rows].join('\n'));
  await scene.holder(await scene.titled('Talk 70'));
  const seatsLeft = rows.map((_, index) => (index === 70 ? 4 : 5));
  for (const encoding of ['gzip', 'identity']) {
    const input = { params: scene.params, headers: { 'accept-encoding': encoding } };
    const { body, headers } = await server.organizer.call('GET /events/:id/sessions', input);
    expect(headers.get('content-encoding') ?? 'identity').toBe(encoding);
    expect(body.items.map((session) => session.seatsLeft)).toEqual(seatsLeft);
  }
});

test('the cached programme follows a renamed speaker and a deleted sponsor', async () => {
  const scene = await Scene.open(server);
  const { organizer } = server;
  const speaker = await organizer.ok('POST /events/:id/speakers', { params: scene.params, body: { name: 'Ana Diaz' } });
  const sponsor = await organizer.ok('POST /events/:id/sponsors', {
    params: scene.params,
    body: { name: 'Acme', tier: 'gold' },
  });
  await scene.add('Keynote', '09:00', '10:00', { speakerIds: [speaker.id], sponsorId: sponsor.id });
  await scene.sessions();
  await organizer.ok('PATCH /speakers/:id', { params: { id: speaker.id }, body: { name: 'Ana Díaz' } });
  expect(await scene.sessions()).toMatchObject([{ speakers: [{ name: 'Ana Díaz' }], sponsorId: sponsor.id }]);
  await organizer.ok('DELETE /sponsors/:id', { params: { id: sponsor.id } });
  expect(await scene.sessions()).toMatchObject([{ sponsorId: null }]);
});

test('moving X onto Y while three hold both shows "3" first, then tells those three', async () => {
  const scene = await Scene.open(server);
  const [x, y] = [await scene.add('X', '09:00', '10:00'), await scene.add('Y', '10:00', '11:00')];
  const both = [await scene.holder(x, y), await scene.holder(x, y), await scene.holder(x, y)];
  const others = [await scene.holder(x), await scene.holder()];
  const outsider = await server.signIn();
  const body = { startsAt: '2027-03-18T10:30', endsAt: '2027-03-18T11:30' };

  const impact = await server.organizer.ok('POST /sessions/:id/check', { params: { id: x.id }, body });
  expect(impact).toEqual({ affected: 4, newlyClashing: 3, notified: 5, warnings: [] });
  expect((await scene.titled('X')).movedAt).toBeNull();

  expect((await scene.change(x, body)).body.movedAt).toBe('2027-02-01T09:00:00.000Z');
  const notice = { title: 'X has moved', body: 'New time: Thu 18 March, 10:30–11:30.', target: `/sessions/${x.id}` };
  for (const person of others) expect(await inbox(person)).toMatchObject([notice]);
  for (const person of both)
    expect(await inbox(person)).toMatchObject([{ body: expect.stringContaining('“X” now clashes with “Y”') }]);
  expect(await inbox(outsider)).toEqual([]);

  const again = { params: { id: x.id }, body: { startsAt: '2027-03-18T10:15' } };
  expect((await server.organizer.ok('POST /sessions/:id/check', again)).newlyClashing).toBe(0);
});

test("a move outdates a holder's own agenda, though they are not looking at the event", async () => {
  const scene = await Scene.open(server);
  const talk = await scene.add('Keynote', '09:00', '10:00');
  const socket = await (await scene.holder(talk)).connect();
  const stale: string[] = [];
  socket.on('stale', ({ paths }) => stale.push(...paths));
  await scene.change(talk, { room: 'Auditorium' });
  await expect.poll(() => stale, { timeout: 10_000 }).toContain('/me/agenda');
  socket.close();
});

test('an edit outdates the agendas of only those at the session, and seat counts only with its seats', async () => {
  const scene = await Scene.open(server);
  const [holder, waiter, other] = [await scene.holder(), await scene.holder(), await scene.holder()];
  const talk = await scene.add('Workshop', '09:00', '10:00', { seats: 1 });
  await holder.ok('POST /sessions/:id/bookings', { params: { id: talk.id } });
  await waiter.ok('POST /sessions/:id/waitlist', { params: { id: talk.id } });
  const heard = await Promise.all(
    [holder, waiter, other].map(async (person) => {
      const [socket, stale] = [await person.connect(), [] as string[]];
      onTestFinished(() => void socket.close());
      await socket.emitWithAck('follow', `event:${scene.id}`);
      socket.on('stale', ({ paths }) => stale.push(...paths));
      return stale;
    }),
  );
  await scene.change(talk, { title: 'Clinic' });
  await scene.change(talk, { seats: 2 });
  const seats = `/events/${scene.id}/seats`;
  await expect.poll(() => heard.every((stale) => stale.includes(seats)), { timeout: 10_000 }).toBe(true);
  // Signals keep their order, so what came before the seat counts is all that the new title caused.
  const afterTitle = heard.map((stale) => stale.slice(0, stale.indexOf(seats)));
  expect(afterTitle.map((stale) => stale.includes('/me/agenda'))).toEqual([true, true, false]);
});

test('a cancellation is news, a new title is not, and a reserved session cannot become a break', async () => {
  const scene = await Scene.open(server);
  const talk = await scene.add('Keynote', '09:00', '10:00');
  const person = await scene.holder(talk);
  await scene.change(talk, { title: 'Opening', room: talk.room, startsAt: talk.startsAt });
  expect((await scene.change(talk, { isBreak: true })).body.code).toBe('HAS_BOOKINGS');
  await scene.change(talk, { cancelled: true });
  await scene.change(talk, { cancelled: true });
  expect(await inbox(person)).toMatchObject([{ title: 'Opening is cancelled', target: `/sessions/${talk.id}` }]);
});

test('a double-booked room or speaker and a day outside the event are warned of; touching is not', async () => {
  const scene = await Scene.open(server);
  const { params } = scene;
  const { id } = await server.organizer.ok('POST /events/:id/speakers', { params, body: { name: 'Ana Díaz' } });
  await scene.add('Keynote', '09:00', '10:00', { room: 'Hall A', speakerIds: [id] });
  async function warningsAt(startsAt: string, endsAt: string): Promise<string[]> {
    const body = { title: 'Panel', room: 'Hall A', speakerIds: [id], startsAt, endsAt };
    return (await server.organizer.ok('POST /events/:id/sessions/check', { params, body })).warnings;
  }
  expect(await warningsAt('2027-03-18T09:30', '2027-03-18T10:30')).toEqual([
    'Hall A is double-booked with “Keynote”, 09:00–10:00.',
    'Ana Díaz is double-booked with “Keynote”, 09:00–10:00.',
  ]);
  expect(await warningsAt('2027-03-18T10:00', '2027-03-18T11:00')).toEqual([]);
  expect(await warningsAt('2027-03-20T10:00', '2027-03-20T11:00')).toEqual(["It lies outside the event's dates."]);
});

test('more seats move the waiting list up, and fewer evict nobody', async () => {
  const scene = await Scene.open(server);
  const talk = await scene.add('Workshop', '09:00', '10:00', { seats: 1 });
  await scene.holder(talk);
  const waiting = await scene.holder();
  await waiting.ok('POST /sessions/:id/waitlist', { params: { id: talk.id } });
  expect((await waiting.ok('GET /events/:id/seats', { params: scene.params })).items).toMatchObject([{ waiting: 1 }]);
  expect((await scene.change(talk, { seats: 3 })).body.seatsLeft).toBe(1);
  expect((await scene.change(talk, { seats: 1 })).body.seatsLeft).toBe(0);
  expect((await waiting.ok('GET /events/:id/bookings/mine', { params: scene.params })).items).toHaveLength(1);
});

test.runIf(hasPostgres)('one file imported several times at once adds each session and speaker once', async () => {
  const scene = await Scene.open(server);
  const file = 'Title,Start,End,Room,Speakers\nKeynote,2027-03-18 09:00,10:00,Hall A,Ana Díaz';
  const results = await Promise.all(Array.from({ length: 6 }, () => scene.import(file)));
  expect(results.map(({ added }) => added).sort()).toEqual([0, 0, 0, 0, 0, 1]);
  expect((await server.organizer.ok('GET /events/:id/speakers', { params: scene.params })).items).toHaveLength(1);
});
