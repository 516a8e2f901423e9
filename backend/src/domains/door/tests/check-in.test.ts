import { randomUUID } from 'node:crypto';
import type { Body } from '@event-companion/contract';
import { formatShortCode, SHORT_CODE_ALPHABET } from '@event-companion/contract/shared/codes';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { hasPostgres, serverForFile } from '../../../../testing';
import { eventStaff } from '../../attendees/tables';
import { registrations } from '../../registrations/tables';
import { scans } from '../tables';

const server = serverForFile();
const scan = (event: { id: string }, body: Body<'POST /checkins'>, scanner = server.organizer) =>
  scanner.call('POST /checkins', { body: { eventId: event.id, ...body } });
const logOf = (event: { id: string }) => server.database.db.select().from(scans).where(eq(scans.eventId, event.id));
const notValid = (reason: string) => ({ code: 'NOT_VALID', message: 'Not valid for this event.', reason });

test("a scan checks in once, tells the holder's devices, and a second names the time on the event's clock", async () => {
  const event = await server.createEvent();
  const ana = await server.attendee(event, 'Ana Díaz');
  const { qrToken } = ana.registration;
  const socket = await ana.connect();
  const told = new Promise((resolve) => socket.once('stale', resolve));

  server.setTime('2027-03-18T07:52:00Z');
  expect(await scan(event, { qrToken })).toMatchObject({
    status: 201,
    body: { message: 'Checked in', name: 'Ana Díaz', type: 'general', checkedInAt: '2027-03-18T07:52:00.000Z' },
  });
  expect(await told).toEqual({ paths: ['/me/registrations'] });
  socket.close();

  server.setTime('2027-03-19T09:00:00Z');
  expect(await scan(event, { qrToken })).toMatchObject({
    status: 409,
    body: { code: 'ALREADY_CHECKED_IN', message: 'Already checked in at 08:52.', name: 'Ana Díaz' },
  });
  expect((await ana.ok('GET /me/registrations')).items).toMatchObject([
    { status: 'checked_in', checkedInAt: '2027-03-18T07:52:00.000Z' },
  ]);
});

test('a scan whose reply was lost says "Checked in" again and leaves one record; a new scan does not', async () => {
  const event = await server.createEvent();
  const { qrToken } = (await server.attendee(event)).registration;
  const scanId = randomUUID();
  const first = await scan(event, { qrToken, scanId });
  server.setTime('2027-02-01T09:05:00Z');
  expect(await scan(event, { qrToken, scanId })).toMatchObject({ status: 201, body: first.body });
  expect(await logOf(event)).toHaveLength(1);
  expect((await scan(event, { qrToken, scanId: randomUUID() })).body.code).toBe('ALREADY_CHECKED_IN');
});

test('tampered, cancelled, replaced, foreign and junk codes are not valid, and name nobody', async () => {
  const [event, other] = [await server.createEvent(), await server.createEvent()];
  const [ana, ben, cho] = [await server.attendee(event), await server.attendee(event), await server.attendee(event)];
  const stranger = (await server.attendee(other)).registration;
  await ben.ok('DELETE /registrations/:id', { params: { id: ben.registration.id } });
  await ben.register(event);
  await server.database.db
    .update(registrations)
    .set({ codeVersion: 1 })
    .where(eq(registrations.id, cho.registration.id));
  const token = ana.registration.qrToken;
  const tampered = token.slice(0, 60) + (token[60] === 'A' ? 'B' : 'A') + token.slice(61);

  const cases: [Body<'POST /checkins'>, string][] = [
    [{ qrToken: tampered }, 'unknown'],
    [{ qrToken: `ECR${token.slice(3)}` }, 'unknown'],
    [{ qrToken: 'https://example.org/\0' }, 'unknown'],
    [{ qrToken: '' }, 'unknown'],
    [{ qrToken: ben.registration.qrToken }, 'cancelled'],
    [{ shortCode: ben.registration.shortCode }, 'cancelled'],
    [{ qrToken: cho.registration.qrToken }, 'replaced'],
    [{ qrToken: stranger.qrToken }, 'other_event'],
    [{ shortCode: stranger.shortCode }, 'unknown'],
    [{ registrationId: stranger.id }, 'unknown'],
  ];
  for (const [body, reason] of cases) {
    const answer = await scan(event, body);
    expect([answer.status, answer.body]).toEqual([422, notValid(reason)]);
  }
  expect((await scan(event, { qrToken: token })).status).toBe(201);
  expect((await scan(event, {})).body.fields).toHaveProperty('qrToken');
});

test('nobody is checked in to a cancelled event', async () => {
  const event = await server.createEvent();
  const { qrToken } = (await server.attendee(event)).registration;
  await server.organizer.ok('PATCH /events/:id', { params: { id: event.id }, body: { status: 'cancelled' } });
  expect((await scan(event, { qrToken })).body).toEqual(notValid('not_open'));
});

test('staff check in at their own event only, attendees nowhere, and organizers need not name the event', async () => {
  const [event, other] = [await server.createEvent(), await server.createEvent()];
  const [ana, ben, volunteer] = [await server.attendee(event), await server.attendee(other), await server.signIn()];
  await server.database.db.insert(eventStaff).values({ eventId: event.id, userId: volunteer.id });
  const foreign = { qrToken: ben.registration.qrToken };

  expect((await scan(event, { qrToken: ana.registration.qrToken }, ana)).status).toBe(403);
  expect((await scan(other, foreign, volunteer)).status).toBe(403);
  expect((await volunteer.call('POST /checkins', { body: foreign })).status).toBe(403);
  expect((await scan(event, foreign, volunteer)).status).toBe(422);
  const shortCode = formatShortCode(ana.registration.shortCode).toLowerCase();
  expect((await scan(event, { shortCode }, volunteer)).status).toBe(201);

  expect((await server.organizer.call('POST /checkins', { body: { shortCode } })).body.fields).toHaveProperty(
    'eventId',
  );
  expect((await server.organizer.call('POST /checkins', { body: { qrToken: 'junk' } })).body.code).toBe('NOT_VALID');
  expect((await server.organizer.call('POST /checkins', { body: foreign })).status).toBe(201);
});

test('guessing short codes is slowed, and scanning goes on meanwhile', async () => {
  const event = await server.createEvent();
  const [ana, volunteer] = [await server.attendee(event), await server.signIn()];
  await server.database.db.insert(eventStaff).values({ eventId: event.id, userId: volunteer.id });
  for (const letter of SHORT_CODE_ALPHABET.slice(0, 20)) await scan(event, { shortCode: letter.repeat(8) }, volunteer);
  expect((await scan(event, { shortCode: 'ZZZZZZZZ' }, volunteer)).status).toBe(429);
  expect((await scan(event, { qrToken: ana.registration.qrToken }, volunteer)).status).toBe(201);
});

test('someone seen offline is checked in at the time they were seen, but never before they registered', async () => {
  const event = await server.createEvent();
  server.setTime('2027-03-18T07:00:00Z');
  const [ana, ben] = [await server.attendee(event), await server.attendee(event)];
  server.setTime('2027-03-18T09:00:00Z');
  const seen = async (registrationId: string, minutes: number) =>
    (await scan(event, { registrationId, seenMsAgo: minutes * 60_000 })).body.checkedInAt;
  expect(await seen(ana.registration.id, 45)).toBe('2027-03-18T08:15:00.000Z');
  expect(await seen(ben.registration.id, 600)).toBe('2027-03-18T07:00:00.000Z');
});

test.runIf(hasPostgres)('16 scanners on one code give one "Checked in"', async () => {
  const event = await server.createEvent();
  for (let round = 0; round < 5; round++) {
    const { qrToken } = (await server.attendee(event)).registration;
    const answers = await Promise.all(Array.from({ length: 16 }, () => scan(event, { qrToken, scanId: randomUUID() })));
    expect(answers.map(({ status }) => status).sort()).toEqual([201, ...Array<number>(15).fill(409)]);
  }
});

test.runIf(hasPostgres)('retries that overtake their first try all say "Checked in"', async () => {
  const event = await server.createEvent();
  const body = { qrToken: (await server.attendee(event)).registration.qrToken, scanId: randomUUID() };
  const answers = await Promise.all(Array.from({ length: 8 }, () => scan(event, body)));
  expect(answers.map(({ status }) => status)).toEqual(Array(8).fill(201));
  expect(await logOf(event)).toHaveLength(1);
});

test('withdrawing a scan takes back its own check-in only, and not that of someone who came back', async () => {
  const event = await server.createEvent();
  const withdraw = (scanId: string) =>
    server.organizer.ok('DELETE /events/:id/scans/:scanId', { params: { id: event.id, scanId } });
  const countIn = async () => (await server.organizer.ok('GET /events/:id/door', { params: event })).checkedIn;
  const { qrToken } = (await server.attendee(event)).registration;
  const [turnedAway, letIn, repeat] = [randomUUID(), randomUUID(), randomUUID()];

  await scan(event, { qrToken, scanId: turnedAway });
  await withdraw(turnedAway);
  expect(await countIn()).toBe(0);

  await scan(event, { qrToken, scanId: letIn });
  await withdraw(turnedAway);
  await scan(event, { qrToken, scanId: repeat });
  for (const scanId of [repeat, letIn, randomUUID()]) await withdraw(scanId);
  expect(await countIn()).toBe(1);
});
