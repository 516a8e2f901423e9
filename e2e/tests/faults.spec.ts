import { formatShortCode } from '@event-companion/contract/shared/codes';
import type { Page, Route } from '@playwright/test';
import { button, expect, shown, test } from '../support/fixtures';

const PORTAL = { contentType: 'text/html', body: '<h1>Venue Wi-Fi</h1>' };

const qrCode = (page: Page) => page.getByRole('img', { name: 'Credential QR code' });

test('a captive portal, a time-out or a 5xx signs nobody out and keeps the credential', async ({ server, open }) => {
  const ana = await server.attendee(await server.createEvent());
  const page = await open(ana, '/credential');
  const code = shown(page, formatShortCode(ana.registration.shortCode));
  await expect(code).toBeVisible();
  // The app's own time-out is the browser's, which the test's clock does not move.
  await page.addInitScript(() => {
    const { set } = Object.getOwnPropertyDescriptor(XMLHttpRequest.prototype, 'timeout')!;
    Object.defineProperty(XMLHttpRequest.prototype, 'timeout', {
      set(ms: number) {
        set!.call(this, sessionStorage.getItem('impatient') ? ms / 30 : ms);
      },
    });
  });

  const refusal = (status: number, code: string) => ({ status, json: { code, message: 'Try again.' } });
  const faults: [string, Parameters<Route['fulfill']>[0], 'offline' | 'online'][] = [
    ['a portal that says 200', { status: 200, ...PORTAL }, 'offline'],
    ['a portal that says 401', { status: 401, ...PORTAL }, 'offline'],
    ['a portal that says 404 in JSON of its own', { status: 404, json: { error: 'Not found' } }, 'offline'],
    ["a proxy's 502", { status: 502, ...PORTAL }, 'offline'],
    ['our 500', refusal(500, 'SERVER_ERROR'), 'online'],
    ['our 503', refusal(503, 'UNAVAILABLE'), 'online'],
    ['no answer', undefined, 'offline'],
  ];
  // Each start reads what the fault before it left on the device.
  for (const [name, answer, countsAs] of faults) {
    await test.step(name, async () => {
      if (!answer) await page.evaluate(() => sessionStorage.setItem('impatient', 'yes'));
      await page.route('**/api/**', (route) => answer && route.fulfill(answer));
      const ended = ['/me', '/me/registrations'].map((path) =>
        page.waitForRequest(`**/api/v1${path}`).then((request) => request.response()),
      );
      await Promise.all([...ended, page.reload()]);
      await expect(shown(page, "You're offline")).toBeVisible({ visible: countsAs === 'offline' });
      await expect(qrCode(page)).toBeVisible();
      await expect(code).toBeVisible();
    });
  }
  await page.evaluate(() => sessionStorage.clear());
  await page.reload();
  await expect(code).toBeVisible();

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await server.organizer.ok('POST /checkins', { body: { qrToken: ana.registration.qrToken } });
  await page.reload();
  await expect(shown(page, 'Checked in at')).toBeVisible();
});

test('a crash in a screen, in a tab or beside the credential leaves the credential within reach', async ({
  server,
  open,
}) => {
  const event = await server.createEvent();
  const page = await open(await server.attendee(event), '/credential');
  await expect(qrCode(page)).toBeVisible();
  const crashed = shown(page, 'This screen could not be shown');
  /** An answer that this release cannot draw, as one from a much later server might be. */
  const spoil = (path: string, json: object) => page.route(`**/api/v1${path}`, (route) => route.fulfill({ json }));
  const unreadable = { ...event, title: { en: event.title } };

  await spoil(`/events/${event.id}`, unreadable);
  await page.goto(`/events/${event.id}`);
  await expect(crashed).toBeVisible();
  await button(page, 'My credential').click();
  await expect(qrCode(page)).toBeVisible();

  await spoil('/events', { items: [unreadable], nextCursor: null });
  await page.goto('/');
  await expect(crashed).toBeVisible();
  await page.getByRole('tab', { name: 'Credential' }).click();
  await expect(qrCode(page)).toBeVisible();

  await spoil('/me/agenda', { items: [{ event, entries: [null] }], nextCursor: null });
  await page.goto('/my-agenda');
  await expect(crashed).toBeVisible();
  await button(page, 'My credential').click();
  await expect(qrCode(page)).toBeVisible();

  // What crashed a screen is saved on the device, so trying again must ask the server anew.
  await page.goto('/');
  await expect(crashed).toBeVisible();
  await page.unrouteAll();
  await button(page, 'Try again').click();
  await expect(page.getByRole('link', { name: /National Congress/ })).toBeVisible();
});
