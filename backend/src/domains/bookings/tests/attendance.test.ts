import type { RoomCode } from '@event-companion/contract';
import { formatShortCode } from '@event-companion/contract/shared/codes';
import { expect, test } from 'vitest';
import { serverForFile } from '../../../../testing';
import { pdfPages } from '../../../../testing/pdf-text';
import type { Person } from '../../../../testing/person';
import { Scene } from '../../sessions/tests/scene';
import { agendaOf, bookingOf, cancel, reserve, wait } from './seats';

const server = serverForFile();

async function codeOf({ id }: { id: string }): Promise<RoomCode> {
  return (await server.organizer.ok('GET /sessions/:id/attendance', { params: { id } })).roomCode;
}

async function arrived(scene: Scene, name?: string) {
  const person = await server.attendee(scene, name);
  await server.organizer.ok('POST /checkins', { body: { qrToken: person.registration.qrToken } });
  return person;
}

const scan = async (person: Person, code: string) => (await person.call('POST /attendance', { body: { code } })).body;

test('the room code works for checked-in people from 15 minutes before to 15 after, scanned or typed', async () => {
  const scene = await Scene.open(server, { certificateMinSessions: 4 });
  const talk = await scene.add('Talk', '10:00', '11:00');
  const [ana, ben, cat, outside] = [
    await arrived(scene),
    await arrived(scene),
    await arrived(scene),
    await scene.holder(talk),
  ];
  for (const person of [ana, ben, cat]) await reserve(person, talk);
  const { link, shortCode } = await codeOf(talk);

  server.setTime('2027-03-18T08:44:59Z');
  expect((await scan(ana, link)).message).toBe('The code of Talk works from Thu 18 March, 09:45.');
  server.setTime('2027-03-18T08:45:00Z');
  expect(await scan(ana, link)).toMatchObject({ alreadyAttended: false, attendedCount: 1, certificateMinSessions: 4 });
  expect(await scan(ana, link)).toMatchObject({ alreadyAttended: true, attendedCount: 1 });
  expect((await cancel(ana, await bookingOf(ana, talk))).body.code).toBe('ALREADY_ATTENDED');
  expect((await scan(outside, link)).code).toBe('NOT_CHECKED_IN');
  expect((await scan(await server.signIn(), link)).code).toBe('NOT_REGISTERED');
  expect((await scan(ben, ana.registration.qrToken)).code).toBe('NOT_VALID');

  server.setTime('2027-03-18T10:15:00Z');
  expect((await scan(ben, formatShortCode(shortCode).toLowerCase())).message).toBe('Attendance recorded');
  server.setTime('2027-03-18T10:15:01Z');
  expect((await scan(cat, link)).code).toBe('ROOM_CODE_CLOSED');
  expect(await agendaOf(cat)).toEqual(['Talk: reserved']);
});

test('scanning without a booking enrols first, under the usual checks', async () => {
  const scene = await Scene.open(server);
  const [talk, other] = [
    await scene.add('Talk', '10:00', '11:00', { seats: 1 }),
    await scene.add('Other', '10:00', '11:00'),
  ];
  const [ana, ben, cat] = [await arrived(scene), await arrived(scene), await arrived(scene)];
  await reserve(ana, other);
  const { link } = await codeOf(talk);
  server.setTime('2027-03-18T09:05:00Z');
  expect((await scan(ana, link)).message).toBe('Clashes with Other');
  await scan(ben, link);
  expect(await agendaOf(ben)).toEqual(['Talk: attended']);
  expect((await scan(cat, link)).message).toBe('No seats left.');
});

test('staff mark and unmark at any time, and move someone who sat in another room', async () => {
  const scene = await Scene.open(server);
  const [talk, other] = [await scene.add('Talk', '10:00', '11:00'), await scene.add('Other', '10:00', '11:00')];
  const [staff, ana, ben] = [
    await server.signIn(),
    await scene.holder(talk),
    await server.attendee(scene, 'Ben Okoro'),
  ];
  await server.organizer.ok('POST /events/:id/staff', { params: scene.params, body: { email: staff.email } });
  const elsewhere = (await reserve(ben, other)).body.id;
  const params = await bookingOf(ana, talk);
  server.setTime('2027-03-25T09:00:00Z');

  expect((await ana.call('POST /bookings/:id/attendance', { params })).status).toBe(403);
  expect((await staff.ok('POST /bookings/:id/attendance', { params })).status).toBe('attended');
  expect((await staff.ok('DELETE /bookings/:id/attendance', { params })).status).toBe('reserved');

  const mark = async (code: string, replace?: string[]) =>
    (await staff.call('POST /sessions/:id/attendance', { params: { id: talk.id }, body: { code, replace } })).body;
  const { qrToken, shortCode } = ben.registration;
  expect(await mark(qrToken)).toMatchObject({ code: 'CLASH', clashes: [{ replaceable: elsewhere }] });
  expect(await mark(qrToken, [elsewhere])).toMatchObject({
    name: 'Ben Okoro',
    alreadyAttended: false,
    checkedIn: false,
  });
  expect(await mark(shortCode)).toMatchObject({ alreadyAttended: true });
  expect(await agendaOf(ben)).toEqual(['Talk: attended']);
  const givenUp = await staff.call('POST /bookings/:id/attendance', { params: { id: elsewhere } });
  expect(givenUp.body.code).toBe('BOOKING_CANCELLED');
  const foreign = await server.attendee(
    await server.createEvent({ startsAt: '2027-04-01T09:00', endsAt: '2027-04-01T17:00' }),
  );
  expect((await mark(foreign.registration.qrToken)).code).toBe('NOT_VALID');
});

test('a registrant without a seat is marked by their registration, under the rules of a scan', async () => {
  const scene = await Scene.open(server);
  const [talk, other] = [
    await scene.add('Talk', '10:00', '11:00', { seats: 1 }),
    await scene.add('Other', '10:00', '11:00'),
  ];
  const [ana, ben, gone] = [
    await server.attendee(scene, 'Ana Díaz'),
    await server.attendee(scene),
    await server.attendee(scene),
  ];
  const foreign = await server.attendee(await server.createEvent());
  await reserve(ana, other);
  await gone.ok('DELETE /registrations/:id', { params: { id: gone.registration.id } });
  const mark = (body: { registrationId?: string; code?: string; replace?: string[] }) =>
    server.organizer.call('POST /sessions/:id/attendance', { params: { id: talk.id }, body });
  const named = ({ registration }: typeof ana) => ({ registrationId: registration.id });

  for (const stranger of [gone, foreign]) expect((await mark(named(stranger))).body.code).toBe('NOT_VALID');
  for (const body of [{}, { ...named(ana), code: ben.registration.qrToken }])
    expect((await mark(body)).status).toBe(422);
  expect((await mark(named(ana))).body.code).toBe('CLASH');
  const moved = await mark({ ...named(ana), replace: [(await bookingOf(ana, other)).id] });
  expect(moved.body).toMatchObject({ name: 'Ana Díaz', alreadyAttended: false });
  expect(await agendaOf(ana)).toEqual(['Talk: attended']);
  expect((await mark(named(ben))).body.code).toBe('NO_SEATS');
});

test('demand counts seats, waiting and attendance; the roster is by name and the waiting list by arrival', async () => {
  const scene = await Scene.open(server);
  const talk = await scene.add('Talk', '10:00', '11:00', { seats: 2 });
  await scene.add('Lunch', '13:00', '14:00', { isBreak: true });
  for (const name of ['Zoe Ward', 'Ana Díaz']) await reserve(await server.attendee(scene, name), talk);
  for (const name of ['Yuri Lee', 'Ben Okoro']) await wait(await server.attendee(scene, name), talk);
  const params = { id: talk.id };
  const roster = async (q = '') =>
    (await server.organizer.ok('GET /sessions/:id/roster', { params, query: { q } })).items;
  expect(await roster()).toMatchObject([{ name: 'Ana Díaz' }, { name: 'Zoe Ward' }]);
  for (const { id } of await roster('diaz'))
    await server.organizer.ok('POST /bookings/:id/attendance', { params: { id } });

  expect((await server.organizer.ok('GET /events/:id/attendance', { params: scene.params })).items).toMatchObject([
    { title: 'Talk', seats: 2, reserved: 2, waiting: 2, attended: 1 },
  ]);
  const { waitingList } = await server.organizer.ok('GET /sessions/:id/attendance', { params });
  expect(waitingList.map(({ name }) => name)).toEqual(['Yuri Lee', 'Ben Okoro']);
});

test("a day's posters come room by room, without breaks or cancelled sessions", async () => {
  const scene = await Scene.open(server);
  const first = await scene.add('Opening', '09:00', '10:00', { room: 'Room 2' });
  await scene.add('Dvořák at scale', '11:00', '12:00', { room: 'Hall A' });
  await scene.add('Lunch', '13:00', '14:00', { isBreak: true });
  await scene.change(await scene.add('Dropped', '15:00', '16:00'), { cancelled: true });
  // Still the 18th in UTC.
  await scene.add('Night', '', '', { startsAt: '2027-03-19T00:15', endsAt: '2027-03-19T00:45' });
  const print = (day: string) =>
    server.organizer.call('GET /events/:id/room-codes.pdf', { params: scene.params, query: { day } });

  const pages = await pdfPages((await print('2027-03-18')).bytes);
  expect(pages).toEqual([expect.stringContaining('Dvořák at scale'), expect.stringContaining('09:00–10:00 · Room 2')]);
  expect(pages[1]).toContain(formatShortCode((await codeOf(first)).shortCode));
  const single = await server.organizer.call('GET /sessions/:id/room-code.pdf', { params: { id: first.id } });
  expect(await pdfPages(single.bytes)).toEqual([pages[1]]);
  expect((await print('2027-03-20')).body.code).toBe('NO_SESSIONS');
});
