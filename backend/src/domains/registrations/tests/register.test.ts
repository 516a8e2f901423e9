import { eq, sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { hasPostgres, serverForFile } from '../../../../testing';
import { registrations } from '../tables';
import { cancel, credentialOf, inbox, register } from './scene';

const server = serverForFile();

test('registering again answers 200 with the same record, and the last place fills the event', async () => {
  const event = await server.createEvent({ capacity: 1 });
  const [ana, ben] = [await server.signIn(), await server.signIn()];
  const [first, again] = [await register(ana, event), await register(ana, event)];
  expect([first.status, again.status]).toEqual([201, 200]);
  expect(again.body).toMatchObject({ id: first.body.id, qrToken: first.body.qrToken, type: 'general' });
  expect(first.body.qrToken).toMatch(/^[A-Z2-7]{83}$/);
  expect(await register(ben, event)).toMatchObject({
    status: 409,
    body: { code: 'EVENT_FULL', message: 'Event is full.' },
  });
});

test('registration needs consent and an event that is published or live', async () => {
  const [event, ana] = [await server.createEvent(), await server.signIn()];
  expect((await ana.call('POST /events/:id/registrations', { params: { id: event.id } })).body.fields).toHaveProperty(
    'consent',
  );
  server.setTime('2027-03-20T00:00:00Z');
  expect((await register(ana, event)).body.code).toBe('REGISTRATION_CLOSED');
});

test("cancelling frees the place, and only one's own can be cancelled", async () => {
  const event = await server.createEvent({ capacity: 1 });
  const [ana, ben] = [await server.attendee(event), await server.signIn()];
  const params = { id: ana.registration.id };
  expect((await ben.call('DELETE /registrations/:id', { params })).status).toBe(403);
  await ana.ok('DELETE /registrations/:id', { params });
  expect((await register(ben, event)).status).toBe(201);
});

test('consent is stored with its wording and time, also when someone whom the door registered gives it later', async () => {
  const [event, ana] = [await server.createEvent(), await server.signIn()];
  await server.organizer.ok('POST /events/:id/walk-ins', {
    params: { id: event.id },
    body: { name: ana.name, email: ana.email },
  });
  expect((await credentialOf(ana, event))?.consentAt).toBeNull();
  const { status, body } = await register(ana, event);
  expect([status, body.consentAt]).toEqual([200, '2027-02-01T09:00:00.000Z']);
  const [stored] = await server.database.db.select().from(registrations).where(eq(registrations.id, body.id));
  expect(stored?.consentText).toBe((await ana.ok('GET /chapter')).consentText);
});

test('cancelling frees the seats and voids the code, and registering again makes a new one', async () => {
  const event = await server.createEvent();
  const [ana, ben] = [await server.attendee(event), await server.attendee(event)];
  const session = await server.organizer.ok('POST /events/:id/sessions', {
    params: { id: event.id },
    body: { title: 'Workshop', room: 'A', seats: 1, startsAt: '2027-03-18T10:00', endsAt: '2027-03-18T11:00' },
  });
  const reserve = { params: { id: session.id }, body: {} };
  await ana.ok('POST /sessions/:id/bookings', reserve);
  expect((await ben.call('POST /sessions/:id/bookings', reserve)).body.code).toBe('NO_SEATS');
  await cancel(ana, ana.registration);
  expect((await ben.call('POST /sessions/:id/bookings', reserve)).status).toBe(201);
  expect(await credentialOf(ana, event)).toMatchObject({ status: 'cancelled' });
  expect(await inbox(ana)).toEqual([]);

  const renewed = await ana.register(event);
  expect((await ana.ok('GET /me/registrations')).items).toMatchObject([{ id: renewed.id, status: 'registered' }]);
  const scan = ({ qrToken }: { qrToken: string }) =>
    server.organizer.call('POST /checkins', { body: { eventId: event.id, qrToken } });
  expect((await scan(ana.registration)).body.message).toBe('Not valid for this event.');
  expect((await scan(renewed)).body.message).toBe('Checked in');
  expect((await cancel(ana, renewed)).body.code).toBe('ALREADY_CHECKED_IN');
});

test('cancelling twice frees one place, and someone whom an organizer cancels is told once', async () => {
  const event = await server.createEvent({ capacity: 2 });
  const [ana] = [await server.attendee(event), await server.attendee(event)];
  const answers = await Promise.all([1, 2].map(() => cancel(server.organizer, ana.registration)));
  expect(answers.map(({ status }) => status)).toEqual([200, 200]);
  expect((await ana.ok('GET /events/:id', { params: { id: event.id } })).capacityLeft).toBe(1);
  expect(await inbox(ana)).toMatchObject([{ title: 'Your registration for National Congress 2027 is cancelled' }]);
});

test('those who follow an event hear its places go and come back', async () => {
  const event = await server.createEvent({ capacity: 3 });
  const socket = await (await server.signIn()).connect();
  await socket.emitWithAck('follow', `event:${event.id}`);
  let left: unknown;
  socket.on('event:places', ({ capacityLeft }) => (left = capacityLeft));
  const ana = await server.attendee(event);
  await expect.poll(() => left, { timeout: 20_000 }).toBe(2);
  await cancel(ana, ana.registration);
  await expect.poll(() => left, { timeout: 20_000 }).toBe(3);
  socket.close();
});

test.runIf(hasPostgres)(
  '200 people racing for 50 places give 50 registrations, and 50 for one place give one',
  async () => {
    const everyone = await Promise.all(Array.from({ length: 200 }, () => server.signIn()));
    await server.database.db.execute(
      sql`create function linger() returns trigger language plpgsql as 'begin perform pg_sleep(0.03); return new; end'`,
    );
    for (const [racers, capacity] of [
      [200, 50],
      [50, 1],
    ] as const) {
      const event = await server.createEvent({ capacity });
      // A slow insert keeps the event locked while others queue behind it, so the last place is always contested.
      await server.database.db.execute(
        sql.raw(
          `create trigger linger_${capacity} before insert on registrations for each row when (new.event_id = '${event.id}') execute function linger()`,
        ),
      );
      const answers = await Promise.all(everyone.slice(0, racers).map((person) => register(person, event)));
      expect(answers.filter((answer) => answer.status === 201)).toHaveLength(capacity);
      expect(answers.filter((answer) => answer.body.code === 'EVENT_FULL')).toHaveLength(racers - capacity);
      expect(await server.database.db.$count(registrations, eq(registrations.eventId, event.id))).toBe(capacity);
    }
  },
);

test.runIf(hasPostgres)("one person's ten taps at once take one place", async () => {
  const [event, ana] = [await server.createEvent({ capacity: 5 }), await server.signIn()];
  const answers = await Promise.all(Array.from({ length: 10 }, () => register(ana, event)));
  expect(answers.map(({ status }) => status).sort()).toEqual([...Array(9).fill(200), 201]);
  expect(new Set(answers.map(({ body }) => body.qrToken)).size).toBe(1);
  expect((await ana.ok('GET /events/:id', { params: { id: event.id } })).capacityLeft).toBe(4);
});
