import type { AttendeeFilter } from '@event-companion/contract';
import { formatShortCode } from '@event-companion/contract/shared/codes';
import { parse } from 'csv-parse/sync';
import { strFromU8, unzipSync } from 'fflate';
import { readSheet } from 'read-excel-file/node';
import { expect, test } from 'vitest';
import { serverForFile } from '../../../../testing';
import { pdfText } from '../../../../testing/pdf-text';

const server = serverForFile();

async function openEvent(capacity?: number) {
  const { organizer } = server;
  const params = { id: (await server.createEvent({ capacity })).id };
  const list = async (query?: AttendeeFilter) =>
    (await organizer.ok('GET /events/:id/registrations', { params, query })).items;
  return {
    organizer,
    params,
    list,
    names: async (query?: AttendeeFilter) => (await list(query)).map(({ name }) => name),
    counts: () => organizer.ok('GET /events/:id/registrations/counts', { params }),
    load: (content: string | Buffer) =>
      organizer.ok('POST /events/:id/registrations/import', { params, file: { name: 'list', content } }),
    checkIn: (registrationId: string) =>
      organizer.ok('POST /checkins', { body: { eventId: params.id, registrationId } }),
    exported: async (format: 'csv' | 'xlsx', query?: AttendeeFilter) =>
      (await organizer.call(`GET /events/:id/registrations.${format}`, { params, query })).bytes,
  };
}

const csvRows = (bytes: Buffer) => parse<Record<string, string>>(bytes, { bom: true, columns: true });
const crowd = (name: string, size: number) =>
  `Name,E-mail\n${Array.from({ length: size }, (_, row) => `${name},${name}${row}@example.org`).join('\n')}`;

test('search forgives marks, case and word order, and combines with status and type', async () => {
  const { params, organizer, names, load, checkIn } = await openEvent();
  const ana = await server.attendee(params, 'Ana Díaz');
  await load('Name,E-mail,Company,Type\nØrjan Díaz,od@vik.example,Solmar,Speaker\nBo Berg,bo@example.org,100% Rail,');
  await checkIn(ana.registration.id);

  expect(await names()).toEqual(['Ana Díaz', 'Bo Berg', 'Ørjan Díaz']);
  for (const q of ['DIAZ orjan', 'solmar', 'vik.example']) expect(await names({ q })).toEqual(['Ørjan Díaz']);
  expect(await names({ q: '%' })).toEqual(['Bo Berg']);
  expect(await names({ q: 'diaz', status: 'checked_in' })).toEqual(['Ana Díaz']);
  expect(await names({ status: 'registered', type: 'general' })).toEqual(['Bo Berg']);
  const { bytes } = await organizer.call('GET /events/:id/registrations', { params });
  for (const code of [ana.registration.qrToken, ana.registration.shortCode]) expect(String(bytes)).not.toContain(code);
});

test('pages hold everyone once, also people of one name', async () => {
  const { params, organizer, load } = await openEvent();
  await load(crowd('smith', 60));
  const first = await organizer.ok('GET /events/:id/registrations', { params });
  const second = await organizer.ok('GET /events/:id/registrations', { params, query: { cursor: first.nextCursor! } });
  expect([first.items.length, second.items.length, second.nextCursor]).toEqual([50, 10, null]);
  expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(60);
});

test('with 7 of 14 scanned, the counter, the list and the export all say 7', async () => {
  const { list, counts, load, checkIn, exported } = await openEvent();
  await load(crowd('jones', 14));
  for (const { id } of (await list()).slice(0, 7)) await checkIn(id);
  expect(await counts()).toMatchObject({ checkedIn: 7, expected: 7 });
  expect(await list({ status: 'checked_in' })).toHaveLength(7);
  expect(csvRows(await exported('csv')).filter(({ Status }) => Status === 'Checked in')).toHaveLength(7);
  const times = csvRows(await exported('csv', { status: 'checked_in' })).map(
    (row) => row['Check-in time (Europe/Madrid)'],
  );
  expect(times).toEqual(Array(7).fill('2027-02-01 10:00'));
});

test("an export keeps every letter, a formula as text and a phone's plus, and imports back unchanged", async () => {
  const { params, load, exported } = await openEvent();
  const li = await server.attendee(params, '李雷');
  await li.ok('PATCH /me', { body: { company: '=1+1', title: '@chief\u001b', phone: '+34 612 345 678' } });
  const [csv, xlsx] = [await exported('csv'), await exported('xlsx')];

  expect([...csv.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(csvRows(csv)).toMatchObject([{ Name: '李雷', Company: "'=1+1", Phone: "'+34612345678" }]);
  expect((await readSheet(xlsx))[1]?.slice(0, 5)).toEqual(['李雷', li.email, '=1+1', '@chief', '+34612345678']);
  const xml = Object.values(unzipSync(xlsx))
    .map((part) => strFromU8(part))
    .join();
  for (const unwanted of ['<f>', '\u001b']) expect(xml).not.toContain(unwanted);
  for (const file of [csv, xlsx]) expect(await load(file)).toMatchObject({ added: 0, unchanged: 1, problems: [] });
});

test('a deleted account is in no list or export, and the totals hold', async () => {
  const { params, names, counts, checkIn, exported } = await openEvent();
  const gone = await server.attendee(params, 'Gone Person');
  await checkIn(gone.registration.id);
  await gone.ok('DELETE /me');
  expect(await names()).toEqual([]);
  expect(await counts()).toMatchObject({ checkedIn: 1, anonymous: 1 });
  expect(csvRows(await exported('csv'))).toMatchObject([
    { Name: 'Deleted account', 'E-mail': '', Status: 'Checked in' },
  ]);
});

test("an organizer's cancellation moves the waiting list up, and lists the person as cancelled until they return", async () => {
  const { params, organizer, names, counts } = await openEvent(1);
  const ana = await server.attendee(params, 'Ana');
  const [bo, cy] = [await server.signIn('Bo'), await server.signIn('Cy')];
  for (const person of [bo, cy]) await person.ok('POST /events/:id/waitlist', { params, body: { consent: true } });
  const waiting = await organizer.ok('GET /events/:id/waitlist', { params, query: { q: 'cy' } });
  expect(waiting.items).toMatchObject([{ name: 'Cy', position: 2 }]);

  await organizer.ok('DELETE /registrations/:id', { params: { id: ana.registration.id } });
  expect([await names(), await names({ status: 'cancelled' })]).toEqual([['Bo'], ['Ana']]);
  expect(await counts()).toMatchObject({ expected: 1, cancelled: 1, waiting: 1 });

  await organizer.ok('PATCH /events/:id', { params, body: { capacity: 5 } });
  await ana.register(params);
  expect(await counts()).toMatchObject({ expected: 3, cancelled: 0, waiting: 0 });
});

test('a chosen type overrides the link, gives no rights, and shows on the printed credential', async () => {
  const { params, organizer, list } = await openEvent();
  const ana = await server.attendee(params, 'Ana Díaz');
  const own = { params: { id: ana.registration.id } };
  expect((await ana.call('PATCH /registrations/:id', { ...own, body: { type: 'staff' } })).status).toBe(403);
  await organizer.ok('PATCH /registrations/:id', { ...own, body: { type: 'staff' } });
  expect((await ana.call('GET /events/:id/registrations', { params })).status).toBe(403);

  await organizer.ok('POST /events/:id/speakers', { params, body: { name: 'Ana', email: ana.email } });
  const printed = await pdfText((await organizer.call('GET /registrations/:id/credential.pdf', own)).bytes);
  for (const text of ['Ana Díaz', 'Staff', formatShortCode(ana.registration.shortCode)])
    expect(printed).toContain(text);
  await organizer.ok('PATCH /registrations/:id', { ...own, body: { type: null } });
  expect(await list()).toMatchObject([{ type: 'speaker', chosenType: null }]);
});

test('staff appointed by e-mail may search their own event but not export it, until they are removed', async () => {
  const { params, organizer } = await openEvent();
  const appoint = (email: string) => organizer.call('POST /events/:id/staff', { params, body: { email } });
  expect((await appoint('sam@example,org')).body.fields).toHaveProperty('email');
  expect([(await appoint('Sam@Example.org')).status, (await appoint('sam@example.org')).status]).toEqual([201, 200]);
  expect((await organizer.ok('GET /events/:id/staff', { params })).items).toMatchObject([{ hasSignedIn: false }]);

  const sam = await server.signIn('Sam', 'sam@example.org');
  const search = async (at: { id: string }) => (await sam.call('GET /events/:id/registrations', { params: at })).status;
  expect((await sam.register(params)).type).toBe('staff');
  expect([await search(params), await search((await openEvent()).params)]).toEqual([200, 403]);
  for (const format of ['csv', 'xlsx'] as const)
    expect((await sam.call(`GET /events/:id/registrations.${format}`, { params })).status).toBe(403);

  await organizer.ok('DELETE /events/:id/staff/:userId', { params: { ...params, userId: sam.id } });
  expect(await search(params)).toBe(403);
  expect((await sam.ok('GET /me/registrations')).items).toMatchObject([{ type: 'general' }]);
});
