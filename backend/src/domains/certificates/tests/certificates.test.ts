import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { hasPostgres, serverForFile } from '../../../../testing';
import { pdfText } from '../../../../testing/pdf-text';
import type { Person } from '../../../../testing/person';
import { bookings } from '../../bookings/tables';
import { certificates } from '../tables';

const server = serverForFile();
const issue = ({ id }: { id: string }) =>
  server.organizer.ok('POST /events/:id/certificates/issue', { params: { id } });
const held = async (person: Person) => (await person.ok('GET /me/certificates')).items;

async function arrived(event: { id: string }, name?: string) {
  const person = await server.attendee(event, name);
  await server.organizer.ok('POST /checkins', { body: { eventId: event.id, qrToken: person.registration.qrToken } });
  return person;
}

async function crowdedEvent(size: number) {
  const event = await server.createEvent();
  await server.database.db.execute(sql`
    with people as (
      insert into users (email, name, public_search, staff_search, created_at)
      select n || '@example.org', 'Guest ' || n, '', '', now() from generate_series(1, ${size}::int) n returning id)
    insert into registrations (event_id, user_id, status, short_code, created_at)
    select ${event.id}, id, 'checked_in', id::text, now() from people`);
  return event;
}

test('only those checked in with enough attended sessions get one, once, and are told', async () => {
  const event = await server.createEvent({ certificateMinSessions: 1 });
  const params = { id: event.id };
  const [ana, ben, cai] = [await arrived(event, 'Ana'), await arrived(event, 'Ben'), await server.attendee(event)];
  const body = { title: 'Keynote', room: 'A', startsAt: '2027-03-18T10:00', endsAt: '2027-03-18T11:00' };
  const session = await server.organizer.ok('POST /events/:id/sessions', { params, body });
  const booking = (person: Person, status: 'attended' | 'reserved') => ({
    eventId: event.id,
    sessionId: session.id,
    userId: person.id,
    status,
    createdAt: new Date(),
  });
  await server.database.db
    .insert(bookings)
    .values([booking(ana, 'attended'), booking(ben, 'reserved'), booking(cai, 'attended')]);

  expect(await server.organizer.ok('GET /events/:id/certificates/summary', { params })).toEqual({
    issued: 0,
    due: 1,
    tooFewSessions: 1,
  });
  expect([await issue(event), await issue(event)]).toEqual([
    { issued: 1, skipped: 0 },
    { issued: 0, skipped: 1 },
  ]);
  expect([await held(ana), await held(ben), await held(cai)]).toMatchObject([[{ serial: 'EVT-2027-000001' }], [], []]);
  expect((await server.organizer.ok('GET /events/:id/certificates', { params })).items).toMatchObject([
    { name: 'Ana', sessionsAttended: 1, qualifies: true, certificate: { serial: 'EVT-2027-000001' } },
    { name: 'Ben', sessionsAttended: 0, qualifies: false, certificate: null },
  ]);
  expect((await ana.ok('GET /notifications')).items.filter(({ target }) => target === '/certificates')).toHaveLength(1);
});

test("the serial has the year of the event's own clock, and a withdrawn one is not used again", async () => {
  const event = await server.createEvent({ startsAt: '2028-01-01T00:30', endsAt: '2028-01-01T05:00' });
  const ana = await arrived(event);
  await issue(event);
  const [first] = await held(ana);
  expect((await ana.call('DELETE /certificates/:id', { params: { id: first!.id } })).status).toBe(403);
  await server.organizer.ok('DELETE /certificates/:id', { params: { id: first!.id } });
  await issue(event);
  expect(first!.serial).toMatch(/^EVT-2028-\d{6}$/);
  expect(Number((await held(ana))[0]!.serial.slice(-6))).toBe(Number(first!.serial.slice(-6)) + 1);
});

test.each(['Dvořák', 'Nguyễn', '李雷', 'محمد'])(
  'the PDF draws %s, for its owner and organizers alone',
  async (name) => {
    const event = await server.createEvent();
    const owner = await arrived(event, name);
    await issue(event);
    await owner.ok('PATCH /me', { body: { name: 'Someone Else' } });
    const { id, serial } = (await held(owner))[0]!;
    const open = (person: Person) => person.call('GET /certificates/:id/pdf', { params: { id } });
    const text = await pdfText((await open(owner)).bytes);
    expect(text).toContain(`This certifies that ${name} took part in National Congress 2027`);
    expect(text).toContain(serial);
    expect([(await open(server.organizer)).status, (await open(await arrived(event))).status]).toEqual([200, 403]);
  },
);

test.runIf(hasPostgres)('runs at once, for one event and for another, repeat no person and no serial', async () => {
  const [large, small] = [await crowdedEvent(2000), await crowdedEvent(500)];
  const before = await server.database.db.$count(certificates);
  const runs = await Promise.all([large, small, large, small].map(issue));
  expect(runs.map((run) => run.issued).sort((a, b) => a - b)).toEqual([0, 0, 500, 2000]);
  expect(await server.database.db.$count(certificates)).toBe(before + 2500);
});
