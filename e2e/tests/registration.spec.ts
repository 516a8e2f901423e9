import { readFile } from 'node:fs/promises';
import { formatShortCode } from '@event-companion/contract/shared/codes';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { pdfText } from '../../backend/testing/pdf-text';
import type { Person } from '../../backend/testing/person';
import { test } from '../support/camera';
import { button, expect, LAPTOP, readyForOffline, shown, signInAs } from '../support/fixtures';

const qrCode = (page: Page) => page.getByRole('img', { name: 'Credential QR code' });

async function shortCodeOf(person: Person): Promise<string> {
  return formatShortCode((await person.ok('GET /me/registrations')).items[0]?.shortCode ?? '');
}

async function download(page: Page, label: string): Promise<Buffer> {
  const [file] = await Promise.all([page.waitForEvent('download'), button(page, label).click()]);
  return readFile(await file.path());
}

test('acceptance 2: A takes the only place in three taps; B is told the event is full, waits and moves up', async ({
  server,
  open,
}) => {
  const event = await server.createEvent({ capacity: 1 });
  const b = await open(await server.signIn(), `/events/${event.id}`);
  await expect(shown(b, '1 of 1 place left')).toBeVisible();
  const a = await open(await server.signIn(), `/events/${event.id}`);
  await button(a, 'Register').click();
  await a.getByRole('checkbox').click();
  await button(a, 'Confirm registration').click();
  await expect(qrCode(a)).toBeVisible();

  await expect(shown(b, '0 of 1 place left')).toBeVisible();
  await button(b, 'Register').click();
  await expect(shown(b, 'Event is full.')).toBeVisible();
  const ahead = await server.signIn();
  await ahead.ok('POST /events/:id/waitlist', { params: { id: event.id }, body: { consent: true } });
  await b.getByRole('checkbox').click();
  await button(b, 'Join the waiting list').click();
  const place = (page: Page) => page.getByRole('main').getByRole('status');
  await expect(place(b)).toContainText('You are number 2 on the waiting list');
  await ahead.ok('DELETE /events/:id/waitlist/mine', { params: { id: event.id } });
  await expect(place(b)).toContainText('You are number 1 on the waiting list');

  await button(a, 'Cancel registration').click();
  await button(a, 'Give up my place').click();
  await expect(shown(a, 'This registration was cancelled')).toBeVisible();
  await expect(qrCode(a)).toBeHidden();
  await button(b, 'My credential').click();
  await expect(qrCode(b)).toBeVisible();

  // A cannot take the place back, but may wait, and stop waiting.
  await button(a, 'Register again').click();
  await a.getByRole('checkbox').click();
  await button(a, 'Join the waiting list').click();
  await expect(place(a)).toContainText('You are number 1 on the waiting list');
  await button(a, 'Leave the waiting list').click();
  await button(a, 'Leave').click();
  await expect(button(a, 'Register again')).toBeVisible();
});

test('a member fixes their details in place, and keeps, shares, replaces and renews the credential', async ({
  server,
  open,
}) => {
  const event = await server.createEvent();
  const ana = await server.signIn('Ana Diaz');
  const page = await open(ana, `/events/${event.id}`, {
    viewport: LAPTOP,
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await button(page, 'Share this event').click();
  await expect(shown(page, 'Link copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(`${server.url}/events/${event.id}`);
  expect((await download(page, 'Add to calendar')).toString()).toContain('DTSTART:20270318T080000Z');

  await button(page, 'Register').click();
  await button(page, 'Edit your details').click();
  await page.getByLabel('Name').fill('Ana Díaz');
  await page.getByLabel('Phone').fill('12');
  await button(page, 'Confirm registration').click();
  await expect(shown(page, 'Start with the country code').first()).toBeVisible();
  await page.getByLabel('Phone').fill('');
  await button(page, 'Confirm registration').click();
  await expect(shown(page, 'Tick the box to agree.').first()).toBeVisible();
  await page.getByRole('checkbox').click();
  await button(page, 'Confirm registration').click();
  await expect(page.getByRole('heading', { name: 'Ana Díaz' })).toBeVisible();

  const first = await shortCodeOf(ana);
  await expect(shown(page, first)).toBeVisible();
  expect(await pdfText(await download(page, 'Save as PDF'))).toContain(first);
  await button(page, 'My code was exposed').click();
  await button(page, 'Make a new code').click();
  await expect(shown(page, first)).toBeHidden();
  await expect(shown(page, await shortCodeOf(ana))).toBeVisible();

  await button(page, 'Cancel registration').click();
  await button(page, 'Give up my place').click();
  await button(page, 'Register again').click();
  await page.getByRole('checkbox').click();
  await button(page, 'Confirm registration').click();
  await expect(qrCode(page)).toBeVisible();

  await server.organizer.ok('PATCH /events/:id', { params: { id: event.id }, body: { status: 'cancelled' } });
  await expect(shown(page, 'This event was cancelled')).toBeVisible();
  await expect(qrCode(page)).toBeHidden();
});

test('acceptance 7: loaded afresh offline, the credential shows the next event and switches to another', async ({
  server,
  open,
}) => {
  const later = await server.createEvent({
    title: 'Summer Forum',
    startsAt: '2027-07-01T09:00',
    endsAt: '2027-07-01T17:00',
  });
  const ana = await server.attendee(later);
  const next = await ana.register(await server.createEvent());
  await server.createEvent({ title: 'Risk Evening', description: 'Drinks follow.' });
  const page = await open(undefined, '/', { serviceWorkers: 'allow' });
  // The first try at saving the app loses a file on the way.
  await page.context().route('**/zxing_reader.wasm*', (route) => route.abort(), { times: 1 });
  await signInAs(page, ana.email);
  await expect(page.getByRole('link', { name: /Risk Evening/ })).toBeVisible();
  await page.getByRole('tab', { name: 'Credential' }).click();
  await expect(shown(page, 'Saved on this device. Works offline.')).toBeVisible({ timeout: 60_000 });
  await readyForOffline(page);
  await page.context().setOffline(true);
  await page.reload();
  await expect(shown(page, "You're offline")).toBeVisible();
  await expect(qrCode(page)).toBeVisible();
  await expect(shown(page, formatShortCode(next.shortCode))).toBeVisible();

  await button(page, /switch event$/).click();
  await page.getByRole('radio', { name: /Summer Forum/ }).click();
  await expect(shown(page, formatShortCode(ana.registration.shortCode))).toBeVisible();

  // An event that was only ever listed still reads, and registering for it is refused, not queued.
  await page.getByRole('tab', { name: 'Events' }).click();
  await page.getByRole('link', { name: /Risk Evening/ }).click();
  await expect(shown(page, 'Drinks follow.')).toBeVisible();
  await button(page, 'Register').click();
  await page.getByRole('checkbox').click();
  await button(page, 'Confirm registration').click();
  await expect(page.getByRole('alert')).toHaveText("You're offline");
  await page.context().setOffline(false);
  await expect(shown(page, 'Showing what is saved')).toBeHidden();
  expect((await ana.ok('GET /me/registrations')).items).toHaveLength(2);
});

test('a screenshot of the credential that is 200 pixels wide is read at the door', async ({ server, open, camera }) => {
  const event = await server.createEvent();
  const page = await open(await server.attendee(event, 'Ana Díaz'), '/credential');
  await expect(qrCode(page)).toBeVisible();
  const small = await sharp(await page.screenshot())
    .resize({ width: 200 })
    .jpeg({ quality: 70 })
    .toBuffer();
  await camera.show(small);
  const door = await open(server.organizer, `/console/events/${event.id}/check-in`, { browser: camera.browser });
  await expect(door.getByTestId('verdict')).toHaveText('Checked inAna Díaz · General');
});

test('a photo that fails to upload keeps the form, and a retry sends it', async ({ server, open }) => {
  const ana = await server.signIn();
  const page = await open(ana, '/profile/edit');
  await page.getByLabel('Company').fill('Helix Rail');
  await page.route('**/api/v1/media?*', (route) => route.abort(), { times: 1 });
  const buffer = await sharp({ create: { width: 64, height: 64, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Choose photo').click()]);
  await chooser.setFiles({ name: 'ana.png', mimeType: 'image/png', buffer });
  await expect(shown(page, "The upload failed. You're offline")).toBeVisible();
  await button(page, 'Retry upload').click();
  await expect(page.getByRole('img', { name: 'The chosen photo' })).toBeVisible();
  await button(page, 'Save').click();
  await expect(shown(page, 'Profile saved')).toBeVisible();
  expect(await ana.ok('GET /me')).toMatchObject({
    company: 'Helix Rail',
    photoUrl: expect.stringContaining('/media/'),
  });
});
