import type { Locator } from '@playwright/test';
import { button, expect, LAPTOP, shown, test } from '../support/fixtures';

/** How far the inner one stays from the nearer side of the outer one. */
async function marginOf(inner: Locator, outer: Locator): Promise<number> {
  const [a, b] = [(await inner.boundingBox())!, (await outer.boundingBox())!];
  return Math.min(a.x - b.x, b.x + b.width - a.x - a.width);
}

test("the browser's Back stays in the app after a page has led to a tab", async ({ server, open }) => {
  await server.createEvent();
  const page = await open(await server.signIn(), '/', { viewport: LAPTOP });
  const card = page.getByRole('link', { name: /^National Congress/ });
  await card.click();
  await button(page, 'Register').click();
  await page.getByRole('checkbox').click();
  await button(page, 'Confirm registration').click();
  await expect(page).toHaveURL(/\/credential/);
  await page.goBack();
  await expect(card).toBeVisible();

  // A form with changes asks first, and then the tab still opens.
  await page.getByRole('tab', { name: 'Profile' }).click();
  await button(page, 'Edit profile').click();
  await page.getByLabel('Company').fill('Helix Rail');
  await page.getByRole('tab', { name: 'Connections' }).click();
  await button(page, 'Keep editing').click();
  await expect(page.getByLabel('Company')).toHaveValue('Helix Rail');
  await page.getByRole('tab', { name: 'Connections' }).click();
  await button(page, 'Discard').click();
  await expect(shown(page, 'No connections yet')).toBeVisible();
});

test('five tabs and a very long word fit the narrowest phone', async ({ server, open }) => {
  const title = 'Projektportfoliomanagementkonferenz';
  await server.createEvent({ title });
  const page = await open(server.organizer, '/', { viewport: { width: 320, height: 640 } });
  const tab = page.getByRole('tab', { selected: true });
  expect(await marginOf(tab.getByText('Events'), tab)).toBeGreaterThan(6);
  await page.getByRole('link', { name: title }).click();
  expect(await marginOf(page.getByRole('heading', { name: title }), page.locator('body'))).toBeGreaterThan(6);
});

test('a seat holder sees the seats left, and a cancelled event offers nothing that it would refuse', async ({
  server,
  open,
}) => {
  const event = await server.createEvent();
  const params = { id: event.id };
  const body = {
    title: 'Keynote',
    room: 'Hall A',
    seats: 30,
    startsAt: '2027-03-18T10:00',
    endsAt: '2027-03-18T11:00',
  };
  const session = await server.organizer.ok('POST /events/:id/sessions', { params, body });
  const page = await open(await server.attendee(event), `/sessions/${session.id}`);
  await button(page, 'Reserve').click();
  await expect(button(page, 'Cancel reservation')).toBeVisible();
  await expect(shown(page, '29 seats left')).toBeVisible();

  await server.organizer.ok('PATCH /events/:id', { params, body: { status: 'cancelled' } });
  await expect(button(page, 'Cancel reservation')).toBeHidden();
  await page.goto(`/events/${event.id}`);
  await expect(shown(page, 'This event was cancelled')).toBeVisible();
  await expect(button(page, 'Become a sponsor')).toBeHidden();
});
