import { readdirSync } from 'node:fs';
import { basename } from 'node:path';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { serverForFile } from '../../../../testing';
import { connectByScan, networker } from '../../../../testing/networking';
import type { Person } from '../../../../testing/person';
import { picture } from '../../../../testing/picture';
import { addSponsor } from '../../../../testing/sponsors';

const server = serverForFile();
const rowsOf = async <Row extends Record<string, unknown>>(query: string) =>
  (await server.database.db.execute<Row>(sql.raw(query))).rows as Row[];

/** The tables in which any row holds the text, in any column and letter case. */
async function tablesHolding(text: string) {
  const tables = await rowsOf<{ name: string }>(
    'select tablename as name from pg_tables where schemaname = current_schema()',
  );
  const searches = tables.map(
    ({ name }) => `select '${name}' as name from "${name}" r where r::text ilike '%${text}%'`,
  );
  return (await rowsOf<{ name: string }>(searches.join(' union '))).map(({ name }) => name).sort();
}

const upload = async (person: Person, kind: 'picture' | 'document' = 'picture') =>
  (await person.ok('POST /media', { query: { kind }, file: { name: 'file.jpg', content: await picture(400, 400) } }))
    .url;
const filesOf = (url: string) =>
  readdirSync(server.mediaDir, { recursive: true }).filter((file) => String(file).endsWith(basename(url))).length;

test('every table that refers to a person, or to a row that goes with them, has a deletion rule', async () => {
  const withoutRule = await rowsOf(`
    with recursive emptied(relation) as (
      select 'users'::regclass::oid
      union select conrelid from pg_constraint join emptied on confrelid = relation where confdeltype = 'c')
    select conname from pg_constraint
    join emptied on confrelid = relation
    join pg_attribute on attrelid = conrelid and attnum = conkey[1]
    where not (confdeltype = 'c' or (confdeltype = 'n' and not attnotnull))`);
  const withoutKey = await rowsOf(`
    select relname, attname from pg_attribute join pg_class on pg_class.oid = attrelid
    where relkind = 'r' and relnamespace = current_schema()::regnamespace and attname ~ '(user|person|er|ee)_ids?$'
      and not exists (select from pg_constraint where contype = 'f' and conrelid = attrelid and attnum = any(conkey))`);
  expect({ withoutRule, withoutKey }).toEqual({ withoutRule: [], withoutKey: [] });
});

test('someone who did everything leaves no name, address, phone or id in any table or list, and the totals hold', async () => {
  const { organizer } = server;
  const [event, later, full] = [
    await server.createEvent(),
    await server.createEvent({ capacity: 1 }),
    await server.createEvent({ capacity: 1 }),
  ];
  const inEvent = { params: { id: event.id } };
  const zora = await networker(server, event, 'Zora Quillfeather');
  const [ben, cai] = [await networker(server, event), await networker(server, event)];
  const { name, email } = zora;
  const phone = '+12025550177';
  await zora.ok('PATCH /me', { body: { phone } });
  await zora.ok('POST /devices', { body: { token: 'her-phone', platform: 'ios' } });

  await zora.register(later);
  await ben.ok('POST /events/:id/waitlist', { params: { id: later.id }, body: { consent: true } });
  await ben.register(full);
  await zora.ok('POST /events/:id/waitlist', { params: { id: full.id }, body: { consent: true } });
  await organizer.ok('POST /events/:id/staff', { ...inEvent, body: { email } });
  await zora.ok('POST /checkins', {
    body: { eventId: event.id, qrToken: (await server.attendee(event)).registration.qrToken },
  });

  const programme = `Title,Room,Start,End,Speakers\nKeynote,Hall A,2027-03-18 10:00,2027-03-18 11:00,${name}`;
  await organizer.ok('POST /events/:id/sessions/import', { ...inEvent, file: { name: 'p.csv', content: programme } });
  const [speaker] = (await organizer.ok('GET /events/:id/speakers', inEvent)).items;
  const inSession = { params: { id: (await organizer.ok('GET /events/:id/sessions', inEvent)).items[0]!.id } };
  const booking = await zora.ok('POST /sessions/:id/bookings', { ...inSession, body: {} });
  await organizer.ok('POST /bookings/:id/attendance', { params: { id: booking.id } });
  await organizer.ok('PATCH /speakers/:id', { params: { id: speaker!.id }, body: { email } });
  await zora.ok('POST /sessions/:id/questions', { ...inSession, body: { text: 'Why?' } });
  const question = await ben.ok('POST /sessions/:id/questions', { ...inSession, body: { text: 'How?' } });
  await zora.ok('PUT /questions/:id/answer', { params: { id: question.id }, body: { answer: 'Slowly.' } });

  const sponsor = await addSponsor(server, event);
  await zora.ok('POST /sponsors/:id/leads', { params: sponsor.params, body: {} });
  await addSponsor(server, event, { name: 'Her own', repUserIds: [zora.id] });
  const enquiry = { eventId: event.id, company: 'Helix', contactName: name, email, phone, message: `Yours, ${name}` };
  for (const sender of [zora, ben]) await sender.ok('POST /enquiries', { body: enquiry });

  const chat = { params: { id: (await connectByScan(zora, ben)).id } };
  await zora.ok('POST /connections/:id/messages', { ...chat, body: { text: `Call me on ${phone}` } });
  await ben.ok('POST /connections/:id/messages', { ...chat, body: { text: `Thanks, ${name}` } });
  await zora.ok('POST /connections', { body: { eventId: event.id, addresseeId: cai.id } });
  await cai.ok('POST /reports', { body: { personId: zora.id, reason: `${name} sends spam` } });
  await cai.ok('PUT /me/blocks/:personId', { params: { personId: zora.id } });

  server.setTime('2027-03-18T11:00:00Z');
  await zora.ok('PUT /sessions/:id/rating', { ...inSession, body: { value: 5 } });
  const questions = [{ text: 'Where next?', type: 'single' as const, options: ['Porto', 'Vigo'] }];
  const poll = await organizer.ok('POST /events/:id/polls', {
    ...inEvent,
    body: { kind: 'vote', questions, opensAt: '2027-03-18T10:00', closesAt: '2027-03-18T18:00' },
  });
  const inPoll = { params: { id: poll.id } };
  const answers = [{ questionId: poll.questions[0]!.id, value: 'Vigo' }];
  await zora.ok('POST /polls/:id/responses', { ...inPoll, body: { answers } });
  await organizer.ok('POST /events/:id/certificates/issue', inEvent);

  const totals = async () => [
    await organizer.ok('GET /polls/:id/results', inPoll),
    await rowsOf(`select count(*)::int from registrations where event_id = '${event.id}' and status = 'checked_in'`),
    await rowsOf(
      "select (select count(*)::int from questions) as asked, (select count(*)::int from bookings where status = 'attended') as attended",
    ),
  ];
  const listsNamingHer = async () => {
    const lists = {
      attendees: await organizer.call('GET /events/:id/registrations', inEvent),
      export: await organizer.call('GET /events/:id/registrations.csv', inEvent),
      door: await organizer.call('GET /events/:id/door-list', inEvent),
      programme: await ben.call('GET /events/:id/programme', inEvent),
      networking: await ben.call('GET /events/:id/attendees', inEvent),
      inbox: await ben.call('GET /notifications'),
      leads: await sponsor.rep.call('GET /sponsors/:id/leads.csv', { params: sponsor.params }),
    };
    return Object.entries(lists).flatMap(([list, { bytes }]) =>
      bytes.includes(name) || bytes.includes(email) ? list : [],
    );
  };
  const before = await totals();
  expect(await listsNamingHer()).toEqual(['attendees', 'export', 'door', 'programme', 'networking', 'inbox', 'leads']);
  expect(await tablesHolding('quillfeather')).toEqual(
    expect.arrayContaining(['enquiries', 'member_reports', 'messages', 'notifications', 'speakers', 'users']),
  );
  const sockets = [await zora.connect(), await (await server.signIn(name, email)).connect()];

  await zora.ok('DELETE /me');

  for (const trace of ['quillfeather', email, phone.slice(1), zora.id, 'her-phone'])
    expect({ trace, tables: await tablesHolding(trace) }).toEqual({ trace, tables: [] });
  expect(await listsNamingHer()).toEqual([]);
  expect(await totals()).toEqual(before);
  expect((await ben.ok('GET /me/registrations')).items.map(({ eventId }) => eventId)).toContain(later.id);
  await expect.poll(() => sockets.map(({ connected }) => connected)).toEqual([false, false]);
  expect((await zora.call('GET /me')).status).toBe(401);
  await expect(zora.connect()).rejects.toMatchObject({ data: { code: 'SIGNED_OUT' } });
  expect((await server.stranger.ok('POST /auth/google', { body: { idToken: email } })).firstSignIn).toBe(true);
});

test('a replaced profile photo is removed at once', async () => {
  const ana = await server.signIn();
  const [first, second] = [await upload(ana), await upload(ana)];
  for (const photoUrl of [first, second, second]) await ana.ok('PATCH /me', { body: { photoUrl } });
  await expect.poll(() => [first, second].map(filesOf)).toEqual([0, 1]);
});

test('uploads go with the account in every size, unless the chapter uses them', async () => {
  const event = await server.createEvent();
  const { rep, params } = await addSponsor(server, event);
  const [photo, neverSaved, document] = [await upload(rep), await upload(rep), await upload(rep, 'document')];
  const [banner, brochure] = [await upload(rep), await upload(rep, 'document')];
  const [portrait, someoneElses] = [await upload(server.organizer), await upload(server.organizer)];
  await rep.ok('PATCH /me', { body: { photoUrl: photo } });
  await (await server.signIn()).ok('PATCH /me', { body: { photoUrl: photo } });
  await rep.ok('PATCH /sponsors/:id', {
    params,
    body: { bannerUrl: banner, brochures: [{ title: 'Prices', url: brochure }] },
  });
  await server.organizer.ok('POST /events/:id/speakers', {
    params: { id: event.id },
    body: { name: rep.name, email: rep.email, photoUrl: portrait },
  });
  await fetch(`${server.url}${photo}?w=100`);
  expect(filesOf(photo)).toBe(2);

  await rep.ok('DELETE /me');

  await expect.poll(() => [photo, neverSaved, document, portrait].map(filesOf)).toEqual([0, 0, 0, 0]);
  expect([banner, brochure, someoneElses].map(filesOf)).toEqual([1, 1, 1]);
  expect((await fetch(server.url + photo)).status).toBe(404);
  expect((await fetch(server.url + brochure)).status).toBe(200);
});
