import { expect, test } from 'vitest';
import { serverForFile } from '../../../../testing';

const server = serverForFile();

test('a clash is refused, and a swap hands the old seat to whoever waits for it', async () => {
  const event = await server.createEvent();
  const add = async (title: string, from: string) => {
    const body = { title, room: title, seats: 1, startsAt: `2027-03-18T${from}`, endsAt: '2027-03-18T11:00' };
    return { id: (await server.organizer.ok('POST /events/:id/sessions', { params: { id: event.id }, body })).id };
  };
  const [first, second] = [await add('Keynote', '10:00'), await add('Workshop', '10:30')];
  const [ana, ben] = [await server.attendee(event), await server.attendee(event)];
  const held = await ana.ok('POST /sessions/:id/bookings', { params: first });
  expect((await ana.call('POST /sessions/:id/bookings', { params: second })).body.message).toBe('Clashes with Keynote');
  expect((await ben.call('POST /sessions/:id/bookings', { params: first })).body.message).toBe('No seats left.');
  expect(await ben.ok('POST /sessions/:id/waitlist', { params: first })).toEqual({ position: 1 });
  await ana.ok('POST /sessions/:id/bookings', { params: second, body: { replace: [held.id] } });
  expect((await ben.ok('GET /me/agenda')).items[0]?.entries).toMatchObject([
    { session: first, booking: { status: 'reserved' }, position: null },
  ]);
  const { url } = await ben.ok('GET /me/calendar-feed');
  expect(await (await fetch(url)).text()).toContain('DTSTART:20270318T090000Z');
});
