import { button, expect, LAPTOP, shown, signInAs, test } from '../support/fixtures';

test('acceptance 1: the first sign-in opens Profile setup, then an empty Events tab', async ({ open }) => {
  const page = await open();
  await button(page, 'Attendee').click();
  await expect(page.getByRole('heading', { name: 'Profile setup' })).toBeVisible();
  await page.getByLabel('Name').fill('Ana Díaz');
  await page.getByLabel('Phone').fill('12345');
  await button(page, 'Save').click();
  await expect(shown(page, 'Start with the country code').first()).toBeVisible();
  await expect(page.getByLabel('Name')).toHaveValue('Ana Díaz');
  await page.getByLabel('Phone').fill('+1 202 555 0123');
  await button(page, 'Save').click();
  await expect(shown(page, 'No events scheduled yet.')).toBeVisible();
});

test('an organizer drafts and publishes an event, and only then do attendees see it', async ({ server, open }) => {
  const page = await open(server.organizer, '/', { viewport: LAPTOP });
  await page.getByRole('tab', { name: 'Console' }).click();
  await button(page, 'New event').click();
  await page.getByLabel('Title').fill('Risk Management Evening');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await page.getByLabel('Venue').fill('Chapter House');
  await page.getByLabel('Ends').fill('2027-04-22T21:00');
  // A start that passes the end while it is typed leaves the end as it was chosen.
  await page.getByLabel('Starts').fill('2027-04-28T18:30');
  await page.getByLabel('Starts').fill('2027-04-22T18:30');
  await button(page, /^Time zone/).click();
  await page.getByRole('searchbox').fill('lisbon');
  await page.getByRole('radio', { name: 'Europe/Lisbon' }).click();
  await button(page, 'Save draft').click();
  await expect(shown(page, 'Only organizers can see this draft')).toBeVisible();

  const ana = await open(await server.signIn());
  await expect(shown(ana, 'No events scheduled yet.')).toBeVisible();
  await button(page, 'Publish').click();
  await expect(shown(page, 'Event published')).toBeVisible();
  await ana.reload();
  await ana.getByRole('link', { name: /Risk Management Evening/ }).click();
  await expect(shown(ana, 'Thu 22 April 2027, 18:30–21:00')).toBeVisible();
  await expect(shown(ana, 'Times in Europe/Lisbon')).toBeVisible();
});

test('a link opened while signed out lands on its target after sign-in and profile setup', async ({ server, open }) => {
  const event = await server.createEvent({ capacity: 500 });
  const page = await open(undefined, `/events/${event.id}`);
  await signInAs(page, 'newcomer@example.org');
  await button(page, 'Save').click();
  await expect(shown(page, '500 of 500 places left')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByRole('radio', { name: 'Upcoming' })).toBeVisible();
});

test('a 401 returns to Sign-in; a captive portal or a server error does not', async ({ server, open }) => {
  await server.createEvent();
  const page = await open(await server.signIn());
  const card = page.getByRole('link', { name: /National Congress/ });
  await expect(card).toBeVisible();
  for (const [status, contentType, body, notice] of [
    [401, 'text/html', '<h1>Venue Wi-Fi</h1>', "You're offline"],
    [200, 'text/html', '<h1>Venue Wi-Fi</h1>', "You're offline"],
    [500, 'application/json', '{"code":"SERVER_ERROR","message":"Something went wrong."}', 'This may be out of date'],
  ] as const) {
    await page.route('**/api/**', (route) => route.fulfill({ status, contentType, body }));
    await page.reload();
    await expect(shown(page, notice)).toBeVisible();
    await expect(card).toBeVisible();
  }
  await page.unrouteAll();
  server.setTime('2027-06-01T09:00:00Z');
  await page.reload();
  await expect(button(page, 'Attendee')).toBeVisible();
  await expect.poll(() => page.evaluate(() => localStorage.length)).toBe(0);
});
