import { randomUUID } from 'node:crypto';
import type { Body } from '@event-companion/contract';
import { codeDigest, partOf, stampOf } from '@event-companion/contract/shared/door-list';
import { expect, test } from 'vitest';
import { hasPostgres, serverForFile } from '../../../../testing';
import { pdfPages, pdfText } from '../../../../testing/pdf-text';

const server = serverForFile();

async function door(fields: Parameters<typeof server.createEvent>[0] = {}) {
  const [event, volunteer] = [await server.createEvent(fields), await server.signIn('Vera Volunteer')];
  const params = { id: event.id };
  await server.organizer.ok('POST /events/:id/staff', { params, body: { email: volunteer.email } });
  return {
    event,
    params,
    volunteer,
    admit: (registrationId: string) => volunteer.ok('POST /checkins', { body: { eventId: event.id, registrationId } }),
    walkIn: (body: Body<'POST /events/:id/walk-ins'>, by = volunteer) =>
      by.call('POST /events/:id/walk-ins', { params, body }),
    log: async () => (await server.organizer.ok('GET /events/:id/scans', { params })).items,
  };
}

test('with 7 of 14 scanned, the counter, the lists, the chart and the export all say 7; staff cannot export', async () => {
  const { event, params, volunteer, admit } = await door();
  const people = await Promise.all(Array.from({ length: 14 }, () => server.attendee(event)));
  for (const [index, { registration }] of people.slice(0, 8).entries()) {
    server.setTime(`2027-03-18T08:0${index}:30Z`);
    await admit(registration.id);
    if (index === 7) await volunteer.ok('DELETE /registrations/:id/checkin', { params: { id: registration.id } });
  }

  expect(await volunteer.ok('GET /events/:id/door', { params })).toMatchObject({ registered: 14, checkedIn: 7 });
  const saved = await volunteer.ok('GET /events/:id/door-list', { params });
  expect(saved.people.filter((person) => person[3] !== null)).toHaveLength(7);
  const query = { status: 'checked_in' } as const;
  expect((await volunteer.ok('GET /events/:id/registrations', { params, query })).items).toHaveLength(7);
  const csv = await server.organizer.call('GET /events/:id/registrations.csv', { params });
  expect(csv.bytes.toString().match(/08:0\d|09:0\d/g)).toHaveLength(7);
  expect((await server.organizer.ok('GET /events/:id/arrivals', { params })).periods).toEqual([
    { from: '2027-03-18T08:00:00.000Z', count: 5 },
    { from: '2027-03-18T08:05:00.000Z', count: 2 },
  ]);
  for (const route of ['registrations.csv', 'door-list.pdf', 'scans'] as const)
    expect((await volunteer.call(`GET /events/:id/${route}`, { params })).status).toBe(403);
});

test('an undo is logged once, other doors hear of it, and the person can be checked in again', async () => {
  const { event, volunteer, admit, log } = await door();
  const ana = await server.attendee(event, 'Ana Díaz');
  const params = { id: ana.registration.id };
  const otherDoor = await server.organizer.connect();
  await otherDoor.emitWithAck('follow', `door:${event.id}`);
  const heard = new Promise((resolve) =>
    otherDoor.on('stale', ({ paths }) => paths.includes(`/events/${event.id}/door`) && resolve(true)),
  );
  await admit(params.id);
  expect((await ana.call('DELETE /registrations/:id/checkin', { params })).status).toBe(403);
  await server.organizer.ok('DELETE /registrations/:id/checkin', { params });
  await volunteer.ok('DELETE /registrations/:id/checkin', { params });
  expect((await ana.ok('GET /me/registrations')).items).toMatchObject([{ status: 'registered', checkedInAt: null }]);
  await admit(params.id);
  expect(await log()).toMatchObject([
    { outcome: 'checked_in', name: 'Ana Díaz', scannerName: 'Vera Volunteer', method: 'search' },
    { outcome: 'undone', name: 'Ana Díaz', scannerName: 'Olivia Ortega' },
    { outcome: 'checked_in' },
  ]);
  await heard;
  otherDoor.close();
});

test("a walk-in is registered and checked in; over capacity takes an organizer's logged override", async () => {
  const { event, params, walkIn, log } = await door({ capacity: 2 });
  const ana = await server.attendee(event, 'Ana Díaz');
  const mei = { name: 'Mei Tanaka', email: 'Mei@Example.org', scanId: randomUUID() };
  expect(await walkIn(mei)).toMatchObject({ status: 201, body: { message: 'Checked in', name: 'Mei Tanaka' } });
  expect((await walkIn(mei)).body.message).toBe('Checked in');
  expect((await walkIn({ ...mei, scanId: undefined })).body.code).toBe('ALREADY_CHECKED_IN');
  expect((await walkIn({ name: 'Anna', email: ana.email })).body).toMatchObject({
    registrationId: ana.registration.id,
  });

  const late = { name: 'Lars Late', email: 'lars@example.org' };
  expect((await walkIn(late)).body).toMatchObject({ code: 'EVENT_FULL', message: 'Event is full.' });
  expect((await walkIn({ ...late, overCapacity: true })).status).toBe(403);
  expect((await walkIn({ ...late, overCapacity: true }, server.organizer)).status).toBe(201);
  expect((await log())[0]).toMatchObject({ name: 'Lars Late', method: 'over_capacity', scannerName: 'Olivia Ortega' });
  expect(await server.organizer.ok('GET /events/:id/arrivals', { params })).toMatchObject({
    registered: 3,
    checkedIn: 3,
    walkIns: 2,
    overCapacity: 1,
  });
  expect(Object.keys((await walkIn({ name: ' ', email: 'mei' })).body.fields ?? {})).toEqual(['name', 'email']);
  const claimed = await server.signIn('Mei Tanaka', 'mei@example.org');
  expect((await claimed.ok('GET /me/registrations')).items).toMatchObject([{ status: 'checked_in' }]);
});

test.runIf(hasPostgres)('walk-ins at several doors never pass the capacity', async () => {
  const { walkIn } = await door({ capacity: 3 });
  const answers = await Promise.all(
    Array.from({ length: 12 }, (_, index) => walkIn({ name: 'Guest', email: `guest${index}@example.org` })),
  );
  expect(answers.filter(({ status }) => status === 201)).toHaveLength(3);
});

test('the door list holds digests and no codes, and afterwards sends only the parts that changed', async () => {
  const { event, params, volunteer, admit } = await door();
  const [ana, ben] = [await server.attendee(event, 'Ana Díaz'), await server.attendee(event)];
  await Promise.all(Array.from({ length: 10 }, () => server.attendee(event)));
  const { id, qrToken, shortCode } = ana.registration;
  const whole = await volunteer.call('GET /events/:id/door-list', { params });
  expect(whole.body.people).toHaveLength(12);
  expect(whole.body.people).toContainEqual([
    id,
    'Ana Díaz',
    'general',
    null,
    codeDigest(event.id, qrToken),
    codeDigest(event.id, shortCode),
  ]);
  for (const secret of [qrToken, shortCode, ana.email]) expect(whole.bytes.toString()).not.toContain(secret);
  expect((await ana.call('GET /events/:id/door-list', { params })).status).toBe(403);

  let { stamps } = whole.body;
  async function changes() {
    const reply = await volunteer.ok('GET /events/:id/door-list', { params, query: { stamps } });
    const before = stamps;
    stamps = reply.stamps;
    return {
      people: reply.people,
      touched: (of: string) => stampOf(before, partOf(of)) !== stampOf(stamps, partOf(of)),
    };
  }
  expect((await changes()).people).toEqual([]);
  await admit(id);
  expect(new Set((await changes()).people.map((person) => partOf(person[0])))).toEqual(new Set([partOf(id)]));
  await ana.ok('PATCH /me', { body: { name: 'Ana Díaz Ruiz' } });
  expect((await changes()).people.map((person) => person[1])).toContain('Ana Díaz Ruiz');
  await ben.ok('DELETE /registrations/:id', { params: { id: ben.registration.id } });
  const afterCancelling = await changes();
  expect(afterCancelling.touched(ben.registration.id)).toBe(true);
  expect(afterCancelling.people.map((person) => person[0])).not.toContain(ben.registration.id);
});

test('a deleted account leaves the door list, the log and the printed list, and the totals hold', async () => {
  const { event, params, volunteer, admit, log } = await door();
  const ana = await server.attendee(event, 'Ana Díaz');
  server.setTime('2027-03-18T08:00:00Z');
  await admit(ana.registration.id);
  await ana.ok('DELETE /me');

  expect((await volunteer.ok('GET /events/:id/door-list', { params })).people).toEqual([]);
  expect(await volunteer.ok('GET /events/:id/door', { params })).toMatchObject({ registered: 1, checkedIn: 1 });
  expect(await log()).toMatchObject([{ outcome: 'checked_in', name: null }]);
  expect(await pdfText((await server.organizer.call('GET /events/:id/door-list.pdf', { params })).bytes)).not.toContain(
    'Ana',
  );
  const body = { eventId: event.id, qrToken: ana.registration.qrToken };
  expect((await volunteer.call('POST /checkins', { body })).body.code).toBe('NOT_VALID');
});

test('the printed list has everyone in the order of their names, in any script, over several pages', async () => {
  const { params, walkIn } = await door();
  const names = ['李雷', 'Zoe Dvořák', 'Ángel Nguyễn', ...Array.from({ length: 30 }, (_, index) => `Member ${index}`)];
  await Promise.all(names.map((name, index) => walkIn({ name, email: `printed${index}@example.org` })));
  const pages = await pdfPages((await server.organizer.call('GET /events/:id/door-list.pdf', { params })).bytes);
  expect(pages).toHaveLength(2);
  expect(pages[0]).toMatch(/33 registered.*Ángel Nguyễn.*In at 10:00.*Member 0/s);
  expect(pages[1]).toMatch(/Zoe Dvořák.*李雷/s);
});
