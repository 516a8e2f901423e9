import { button, expect, shown, test } from '../support/fixtures';

test('acceptance 4 and 5: a clash and a full session are refused', async ({ server, open }) => {
  const event = await server.createEvent();
  const params = { id: event.id };
  const add = (title: string, from: string, to: string) =>
    server.organizer.ok('POST /events/:id/sessions', {
      params,
      body: { title, room: title, seats: 1, startsAt: `2027-03-18T${from}`, endsAt: `2027-03-18T${to}` },
    });
  await add('Keynote', '10:00', '11:00');
  await add('Workshop', '10:30', '12:00');
  const full = await add('Mentoring', '13:00', '14:00');
  await (await server.attendee(event)).ok('POST /sessions/:id/bookings', { params: { id: full.id } });
  const ana = await server.attendee(event);
  const page = await open(ana, `/events/${event.id}/agenda`);
  await button(page, 'Reserve Keynote').click();
  await expect(button(page, 'Cancel Keynote')).toBeVisible();
  await button(page, 'Reserve Workshop').click();
  await expect(shown(page, 'Clashes with Keynote')).toBeVisible();
  await button(page, 'Keep my seat').click();
  await button(page, 'Reserve Mentoring').click();
  await expect(shown(page, 'No seats left.')).toBeVisible();
  expect((await ana.ok('GET /events/:id/bookings/mine', { params })).items).toHaveLength(1);
});
