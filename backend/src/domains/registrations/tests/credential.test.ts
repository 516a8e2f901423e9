import { formatShortCode } from '@event-companion/contract/shared/codes';
import { expect, test } from 'vitest';
import { serverForFile } from '../../../../testing';
import { pdfPages, pdfText } from '../../../../testing/pdf-text';
import { cancel, credentialOf } from './scene';

const server = serverForFile();

test('a new code voids the old QR and short code, and keeps the place and a check-in', async () => {
  const event = await server.createEvent();
  const [ana, ben] = [await server.attendee(event), await server.attendee(event)];
  const old = ana.registration;
  const params = { id: old.id };
  const scan = async (code: object) =>
    (await server.organizer.call('POST /checkins', { body: { eventId: event.id, ...code } })).body.message;
  expect((await ben.call('POST /registrations/:id/code', { params })).status).toBe(403);

  const fresh = await ana.ok('POST /registrations/:id/code', { params });
  expect(await credentialOf(ana, event)).toEqual(fresh);
  expect(await scan({ qrToken: old.qrToken })).toBe('Not valid for this event.');
  expect(await scan({ shortCode: old.shortCode })).toBe('Not valid for this event.');
  expect(await scan({ qrToken: fresh.qrToken })).toBe('Checked in');

  const third = await ana.ok('POST /registrations/:id/code', { params });
  expect(await scan({ shortCode: third.shortCode })).toBe('Already checked in at 10:00.');
});

test('the PDF is one page for its owner and organizers, with the name in any script', async () => {
  const event = await server.createEvent();
  const ana = await server.attendee(event, 'Nguyễn Dvořák 李雷');
  const params = { id: ana.registration.id };
  for (const reader of [ana, server.organizer]) {
    const { bytes, headers } = await reader.call('GET /registrations/:id/credential.pdf', { params });
    expect(headers.get('content-type')).toBe('application/pdf');
    expect(await pdfPages(bytes)).toHaveLength(1);
    const text = await pdfText(bytes);
    for (const part of [
      event.title,
      event.venue,
      '18 March 09:00',
      ana.name,
      formatShortCode(ana.registration.shortCode),
    ])
      expect(text).toContain(part);
  }
  expect((await (await server.attendee(event)).call('GET /registrations/:id/credential.pdf', { params })).status).toBe(
    403,
  );
});

test('a cancelled registration has no PDF and gets no new code', async () => {
  const ana = await server.attendee(await server.createEvent());
  await cancel(ana, ana.registration);
  for (const route of ['GET /registrations/:id/credential.pdf', 'POST /registrations/:id/code'] as const)
    expect((await ana.call(route, { params: { id: ana.registration.id } })).body.code).toBe('REGISTRATION_CANCELLED');
});

test("an event's calendar entry keeps its UID, and its SEQUENCE rises when it moves or is cancelled", async () => {
  const event = await server.createEvent({ title: 'Risk, reward; more' });
  const [ana, params] = [await server.signIn(), { id: event.id }];
  const lines = async () => (await ana.call('GET /events/:id/event.ics', { params })).bytes.toString().split('\r\n');
  const uid = `UID:${event.id}@event-companion`;
  expect(await lines()).toEqual(
    expect.arrayContaining([
      uid,
      'SEQUENCE:0',
      'DTSTART:20270318T080000Z',
      'SUMMARY:Risk\\, reward\\; more',
      'STATUS:CONFIRMED',
    ]),
  );
  await server.organizer.ok('PATCH /events/:id', { params, body: { startsAt: '2027-03-18T10:00' } });
  expect(await lines()).toEqual(expect.arrayContaining([uid, 'SEQUENCE:1', 'DTSTART:20270318T090000Z']));
  await server.organizer.ok('PATCH /events/:id', { params, body: { status: 'cancelled' } });
  expect(await lines()).toEqual(expect.arrayContaining([uid, 'SEQUENCE:2', 'STATUS:CANCELLED']));
});
