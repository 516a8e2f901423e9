import { readFile } from 'node:fs/promises';
import type { Page, Route } from '@playwright/test';
import { pdfText } from '../../backend/testing/pdf-text';
import { picture } from '../../backend/testing/picture';
import { addSponsor } from '../../backend/testing/sponsors';
import { asksBeforeClosing, button, expect, LAPTOP, readyForOffline, shown, test } from '../support/fixtures';

type Upload = { name: string; mimeType: string; buffer: Buffer };

async function choose(page: Page, name: string, files: Upload[]) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, name).click()]);
  await chooser.setFiles(files);
}

async function download(page: Page, name: RegExp) {
  const [file] = await Promise.all([page.waitForEvent('download'), button(page, name).click()]);
  return { name: file.suggestedFilename(), bytes: await readFile(await file.path()) };
}

const photo = async (name: string) => ({ name, mimeType: 'image/jpeg', buffer: await picture(600, 400) });

test('an organizer publishes news, resources and photos, and an attendee sees them arrive', async ({
  server,
  open,
}) => {
  const event = await server.createEvent();
  await addSponsor(server, event);
  const [organizer, ana] = await Promise.all([
    open(server.organizer, `/console/events/${event.id}`, { viewport: LAPTOP }),
    open(await server.attendee(event), `/events/${event.id}`),
  ]);
  const visit = (part: string) =>
    Promise.all([
      button(organizer, new RegExp(`^${part},`)).click(),
      ana.getByRole('link', { name: part, exact: true }).click(),
    ]);
  const leave = () => Promise.all([organizer, ana].map((page) => button(page, 'Back').click()));

  await visit('News');
  await expect(shown(ana, 'No news yet')).toBeVisible();
  await button(organizer, 'Write the first post').click();
  await organizer.getByLabel('Text', { exact: true }).fill('Bring your credential.');
  await button(organizer, 'Publish').click();
  await expect(shown(organizer, 'Give the post a title.').first()).toBeVisible();
  await organizer.getByLabel('Title').fill('Doors open at 8');
  await button(organizer, 'Publish').click();
  await expect(shown(ana, 'Bring your credential.')).toBeVisible();
  await expect(ana.getByRole('link', { name: 'Gold sponsor: Nordvek' })).toBeVisible();
  await expect(button(ana, /^(Edit|Delete)/)).toHaveCount(0);
  await button(organizer, 'Edit Doors open at 8').click();
  await organizer.getByLabel('Title').fill('Doors open at 9');
  await button(organizer, 'Save').click();
  await expect(shown(ana, 'Doors open at 9')).toBeVisible();
  await button(organizer, 'Delete Doors open at 9').click();
  await button(organizer, 'Delete post').click();
  await expect(shown(ana, 'No news yet')).toBeVisible();
  await leave();

  await visit('Resources');
  await button(organizer, 'Add the first resource').click();
  await organizer.getByLabel('Title').fill('Handout');
  await organizer.route('**/api/v1/media?*', (route) => route.abort(), { times: 1 });
  await choose(organizer, 'Choose file', [
    { name: 'Guía.txt', mimeType: 'text/plain', buffer: Buffer.from('Welcome') },
  ]);
  await button(organizer, 'Retry upload').click();
  await expect(shown(organizer, 'Guía.txt')).toBeVisible();
  await button(organizer, 'Save').click();
  expect(await download(ana, /^Handout, TXT · 1 KB/)).toEqual({ name: 'Guía.txt', bytes: Buffer.from('Welcome') });
  await button(organizer, 'Edit Handout').click();
  await organizer.getByRole('radio', { name: 'Link' }).click();
  await button(organizer, 'Save').click();
  await expect(organizer.getByLabel('Web address')).toHaveAttribute('aria-invalid', 'true');
  await organizer.getByLabel('Web address').fill('www.example.org/handout');
  await expect(organizer.getByLabel('Web address')).not.toHaveAttribute('aria-invalid', 'true');
  await button(organizer, 'Save').click();
  await expect(button(ana, 'Handout, example.org')).toBeVisible();
  await leave();

  await visit('Gallery');
  // The first photo is stored but the reply is lost, so its retry must not add it twice.
  await organizer.route('**/api/v1/events/*/photos', async (route) => {
    if (route.request().method() !== 'POST') return route.continue();
    await route.fetch();
    await route.abort();
    await organizer.unroute('**/api/v1/events/*/photos');
  });
  const notAPicture = { name: 'notes.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('not a picture') };
  await choose(organizer, 'Add photos', [...(await Promise.all(['a.jpg', 'b.jpg', 'c.jpg'].map(photo))), notAPicture]);
  await expect(shown(organizer, '2 photos were not added')).toBeVisible();
  await button(organizer, 'Retry upload').click();
  await expect(shown(organizer, /^Uploading/)).toBeHidden();
  await expect(shown(organizer, '1 photo was not added')).toBeVisible();
  await expect(shown(organizer, 'notes.jpg')).toBeVisible();
  await button(organizer, 'Discard').click();
  expect((await server.organizer.ok('GET /events/:id/photos', { params: { id: event.id } })).items).toHaveLength(3);

  await choose(organizer, 'Add photos', await Promise.all([...'defghi'].map((letter) => photo(`${letter}.jpg`))));
  await expect(button(ana, /^Open photo/)).toHaveCount(9);
  await button(ana, 'Open photo 7').click();
  const seeing = async (number: number) => {
    await expect(ana.getByRole('img', { name: `Photo ${number}` })).toBeInViewport({ ratio: 0.99 });
    await expect(shown(ana, `${number} of 9`)).toBeVisible();
  };
  await seeing(7);
  await button(ana, 'Next photo').click();
  await seeing(8);
  await ana.keyboard.press('ArrowLeft');
  await seeing(7);
  await ana.mouse.move(195, 400);
  await ana.mouse.wheel(-300, 0);
  await seeing(6);
  await ana.setViewportSize({ width: 700, height: 390 });
  await expect.poll(async () => (await ana.getByRole('img', { name: 'Photo 6' }).boundingBox())?.width).toBe(700);
  await seeing(6);
  await button(ana, 'Close').click();
  await button(organizer, 'Delete photo 1').click();
  await button(organizer, 'Delete photo').click();
  await expect(button(ana, /^Open photo/)).toHaveCount(8);

  expect(await asksBeforeClosing(organizer)).toBe(false);
  const held = new Promise<Route>((resolve) => void organizer.route('**/api/v1/media?*', resolve, { times: 1 }));
  await choose(organizer, 'Add photos', [await photo('j.jpg')]);
  const upload = await held;
  await button(organizer, 'Back').click();
  await expect(button(organizer, 'Photos are still uploading')).toBeVisible();
  expect(await asksBeforeClosing(organizer)).toBe(true);
  await upload.abort();
  await button(organizer, '1 photo was not added. See why').click();
  await expect(button(organizer, 'Retry upload')).toBeVisible();
});

test('acceptance 10: only A, with two sessions, gets a certificate, and a re-run adds none', async ({
  server,
  open,
}) => {
  const event = await server.createEvent({ certificateMinSessions: 2 });
  const params = { id: event.id };
  const [ana, ben] = [await server.attendee(event, 'Ana Dvořák'), await server.attendee(event, 'Ben Berg')];
  server.setTime('2027-03-18T09:05:00Z');
  for (const { registration } of [ana, ben])
    await server.organizer.ok('POST /checkins', { body: { eventId: event.id, qrToken: registration.qrToken } });
  for (const [hour, present] of [
    [10, [ana, ben]],
    [11, [ana]],
  ] as const) {
    const body = {
      title: `Talk at ${hour}`,
      room: 'A',
      startsAt: `2027-03-18T${hour}:00`,
      endsAt: `2027-03-18T${hour}:50`,
    };
    const session = await server.organizer.ok('POST /events/:id/sessions', { params, body });
    server.setTime(session.startsAt);
    for (const { registration } of present)
      await server.organizer.ok('POST /sessions/:id/attendance', {
        params: { id: session.id },
        body: { code: registration.qrToken },
      });
  }
  const [organizer, a] = await Promise.all([
    open(server.organizer, `/console/events/${event.id}/certificates`),
    open(ana, '/certificates', { serviceWorkers: 'allow' }),
  ]);
  await expect(shown(a, 'No certificates yet')).toBeVisible();
  await expect(organizer.getByRole('group', { name: 'To issue: 1' })).toBeVisible();
  await expect(organizer.getByRole('group', { name: 'Too few sessions: 1' })).toBeVisible();
  await button(organizer, 'Issue certificates').click();
  await button(organizer, 'Issue now').click();
  await expect(shown(organizer, '1 certificate issued')).toBeVisible();
  await button(organizer, 'Issue certificates').click();
  await expect(shown(organizer, 'Everyone who qualifies already has one')).toBeVisible();
  await expect(shown(organizer, '1 person checked in but attended fewer than 2 sessions.')).toBeVisible();
  await expect(button(organizer, 'Issue now')).toBeHidden();
  await expect(button(organizer, /^EVT-/)).toHaveCount(1);
  expect((await ben.ok('GET /me/certificates')).items).toEqual([]);
  expect((await ana.ok('GET /me/certificates')).items).toHaveLength(1);

  const opened = await download(a, /^National Congress 2027, .* EVT-2027-000001$/);
  expect(await pdfText(opened.bytes)).toContain('Ana Dvořák');
  await readyForOffline(a);
  await a.context().setOffline(true);
  await a.reload();
  expect(await download(a, /EVT-2027-000001$/)).toEqual(opened);
});
