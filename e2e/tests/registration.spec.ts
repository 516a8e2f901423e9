import { button, expect, readyForOffline, shown, test } from '../support/fixtures';

test('acceptance 2: A takes the only place and gets a QR code; B is told the event is full', async ({
  server,
  open,
}) => {
  const event = await server.createEvent({ capacity: 1 });
  const [a, b] = [
    await open(await server.signIn(), `/events/${event.id}`),
    await open(await server.signIn(), `/events/${event.id}`),
  ];
  for (const [page, outcome] of [
    [a, a.getByRole('img', { name: 'Credential QR code' })],
    [b, shown(b, 'Event is full.')],
  ] as const) {
    await button(page, 'Register').click();
    await page.getByRole('checkbox').click();
    await button(page, 'Confirm registration').click();
    await expect(outcome).toBeVisible();
  }
});

test('acceptance 7: the credential shows when the page is loaded afresh offline', async ({ server, open }) => {
  const page = await open(await server.attendee(await server.createEvent()), '/', { serviceWorkers: 'allow' });
  await page.getByRole('tab', { name: 'Credential' }).click();
  await expect(page.getByRole('img', { name: 'Credential QR code' })).toBeVisible();
  await readyForOffline(page);
  await page.context().setOffline(true);
  await page.reload();
  await expect(shown(page, "You're offline")).toBeVisible();
  await expect(page.getByRole('img', { name: 'Credential QR code' })).toBeVisible();
});
