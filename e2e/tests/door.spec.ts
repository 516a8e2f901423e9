import type { Page } from '@playwright/test';
import { test } from '../support/camera';
import { button, expect, LAPTOP, PHONE, readyForOffline, shown } from '../support/fixtures';

const doorOf = (event: { id: string }) => `/console/events/${event.id}/check-in`;
const verdict = (page: Page) => page.getByTestId('verdict');
const box = (page: Page) => page.getByRole('searchbox', { name: 'Name, e-mail, company or code' });

async function credentialScreen(page: Page): Promise<Buffer> {
  await expect(page.getByRole('img', { name: 'Credential QR code' })).toBeVisible();
  return page.screenshot();
}

/** As a hand scanner does. */
async function typeCode(page: Page, code: string): Promise<void> {
  await box(page).fill(code);
  await box(page).press('Enter');
}

test("acceptance 3: the organizer's camera reads A's credential screen twice", async ({ server, open, camera }) => {
  const event = await server.createEvent();
  server.setTime('2027-03-18T07:52:00Z');
  const a = await open(await server.attendee(event, 'Ana Díaz'), '/credential');
  const door = await open(server.organizer, doorOf(event), { browser: camera.browser });
  const picture = await credentialScreen(a);

  await camera.show(picture);
  await expect(verdict(door)).toHaveText('Checked inAna Díaz · General');
  await expect(shown(door, '1 of 1 in')).toBeVisible();
  await expect(shown(a, 'Checked in at 08:52')).toBeVisible();

  // Ana takes her phone away, and shows it again a minute later.
  await door.clock.fastForward('01:00');
  await expect(verdict(door)).toContainText('Already checked in at 08:52.');
});

test('a queue passes one open scanner, through junk and codes of other kinds, with no tap', async ({
  server,
  open,
  camera,
}) => {
  const [event, other] = [await server.createEvent(), await server.createEvent()];
  const token = async (name: string, at = event) => (await server.attendee(at, name)).registration.qrToken;
  const [ana, soren, mei] = [await token('Ana Díaz'), await token('Søren Holm'), await token('Mei Tanaka')];
  server.setTime('2027-03-18T08:00:00Z');
  await server.organizer.ok('POST /checkins', { body: { qrToken: mei } });
  server.setTime('2027-03-19T08:00:00Z');
  const door = await open(server.organizer, doorOf(event), { browser: camera.browser });

  for (const [code, answer] of [
    ['https://example.org/menu', /^Not valid for this event\.This code did not come from this app/],
    [ana, /^Checked inAna Díaz/],
    [await token('Otto Other', other), /^Not valid for this event\.Another event/],
    [`https://example.org/scan?code=ECR${'A'.repeat(80)}`, /^This code is for a room/],
    [mei, /^Already checked in at 09:00\.Mei Tanaka · GeneralOn Thu 18 March\. Welcome back!/],
    [soren, /^Checked inSøren Holm/],
  ] as const) {
    await camera.showCode(code);
    await expect(verdict(door)).toHaveText(answer);
  }
  await button(door, 'Undo').click();
  await expect(shown(door, '2 of 3 in')).toBeVisible();
  const { items } = await server.organizer.ok('GET /events/:id/scans', { params: { id: event.id } });
  expect(items.map(({ outcome }) => outcome).join()).toBe(
    'undone,checked_in,already_in,other_event,checked_in,checked_in',
  );
});

test('with no camera, one box and walk-ins do it all, and the console follows', async ({ server, open }) => {
  const event = await server.createEvent({ capacity: 4 });
  const [ana, ben, cho] = [
    await server.attendee(event, 'Ana Díaz'),
    await server.attendee(event, 'Ben Okoro'),
    await server.attendee(event, 'Cho Min'),
  ];
  await server.attendee(event, 'Margaret Absent');
  const volunteer = await server.signIn('Vera Volunteer');
  await server.organizer.ok('POST /events/:id/staff', { params: { id: event.id }, body: { email: volunteer.email } });
  const door = await open(volunteer, doorOf(event));
  const desk = await open(server.organizer, doorOf(event), { viewport: LAPTOP });
  await expect(shown(door, 'The camera is off')).toBeVisible();

  await box(door).fill('DIAZ ana');
  await expect(shown(door, ana.email)).toBeVisible();
  await button(door, 'Check in Ana Díaz').click();
  await expect(verdict(door)).toContainText('Checked inAna Díaz');
  await box(door).fill('margaret');
  await expect(button(door, 'Check in Margaret Absent')).toBeVisible();
  await box(door).press('Enter');
  await expect(box(door)).toHaveValue('margaret');
  await typeCode(door, cho.registration.shortCode.toLowerCase());
  await expect(verdict(door)).toContainText('Checked inCho Min');

  // The server checks Ben in, and its reply is lost.
  await door.route('**/checkins', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await typeCode(door, ben.registration.qrToken);
  await expect(verdict(door)).toContainText('Checked inBen Okoro');
  await expect(shown(desk, '3 of 4 in')).toBeVisible();
  await expect(desk.getByRole('group', { name: 'Ben Okoro' })).toHaveCount(1);

  await box(desk).fill('Lars Late');
  await button(desk, 'Add a walk-in').click();
  await desk.getByLabel('E-mail', { exact: true }).fill('lars@example.org');
  await button(desk, 'Register and check in').click();
  await button(desk, 'Admit over capacity').click();
  await expect(verdict(desk)).toContainText('Checked inLars Late');

  await server.organizer.ok('DELETE /events/:id/staff/:userId', { params: { id: event.id, userId: volunteer.id } });
  await expect(shown(door, 'You are not allowed to do that.')).toBeVisible();
  await door.goto(`/console/events/${event.id}`);
  await expect(shown(door, 'For organizers only')).toBeVisible();

  await desk.goto(`/console/events/${event.id}/arrivals`);
  await expect(desk.getByRole('img', { name: 'Arrivals per 5 minutes. 10:00: 4' })).toBeVisible();
  await expect(desk.getByRole('group', { name: 'Lars Late' })).toContainText(/over capacity.*by Olivia Ortega/);
  await desk.getByRole('radio', { name: 'Not arrived' }).click();
  await expect(shown(desk, 'Margaret Absent')).toBeVisible();

  await desk.setViewportSize(PHONE);
  await desk.addStyleTag({ content: '[role=group] [dir] { font-size: 24px }' });
  const tile = desk.getByRole('group', { name: /^Registered/ });
  const [frame, label] = [await tile.boundingBox(), await tile.getByText('Registered').boundingBox()];
  expect(label!.width, 'a tile grows with large text').toBeLessThan(frame!.width);
  expect(label!.height).toBeLessThan(20);
});

test('when the network fails the saved list answers, survives a restart and is checked in with one tap', async ({
  server,
  open,
}) => {
  const event = await server.createEvent();
  const [ana, ben, cho] = [
    await server.attendee(event, 'Ana Díaz'),
    await server.attendee(event, 'Ben Okoro'),
    await server.attendee(event, 'Cho Min'),
  ];
  await server.attendee(event, 'Søren Holm');
  const door = await open(server.organizer, doorOf(event), { serviceWorkers: 'allow' });
  await expect(shown(door, '4 names saved at 10:00. Works offline.')).toBeVisible();
  await readyForOffline(door);

  // The server takes Ana's scan and never answers.
  await door.context().route('**/checkins', (route) => void route.fetch(), { times: 1 });
  await typeCode(door, ana.registration.qrToken);
  await expect(verdict(door)).toContainText("On the listAna Díaz · GeneralYou're offline");

  await door.context().setOffline(true);
  await door.reload();
  const late = await server.attendee(event, 'Lars Late');
  await cho.ok('DELETE /registrations/:id', { params: { id: cho.registration.id } });
  for (const [code, answer] of [
    [ben.registration.shortCode, 'On the listBen Okoro'],
    [ben.registration.qrToken, 'Already seen at 10:0'],
    [cho.registration.qrToken, 'On the listCho Min'],
    [late.registration.qrToken, 'Not on the list saved at 10:00'],
  ] as const) {
    await typeCode(door, code);
    await expect(verdict(door)).toContainText(answer);
  }
  await box(door).fill('soren');
  await button(door, 'Check in Søren Holm').click();
  await expect(verdict(door)).toContainText('On the listSøren Holm');
  await door.goto('/profile');
  await button(door, /^Sign out/).click();
  await expect(door.getByRole('dialog')).toContainText('5 people seen at the door while offline');
  await button(door, 'Stay signed in').click();
  await door.goto(doorOf(event));
  await expect(shown(door, 'Seen while offline: 5')).toBeVisible();

  await door.context().setOffline(false);
  await expect(shown(door, '1 of 4 in')).toBeVisible();
  await button(door, 'Review').click();
  await button(door, 'Check in 5 people').click();
  await expect(shown(door, '4 checked in, 1 not valid')).toBeVisible();
  await expect(shown(door, '4 of 4 in')).toBeVisible();
});

test("acceptance 8: A scans B's credential, and they are connected with the chat open", async ({
  server,
  open,
  camera,
}) => {
  const event = await server.createEvent();
  server.setTime('2027-03-18T09:00:00Z');
  const [ana, ben] = [await server.attendee(event, 'Ana Díaz'), await server.attendee(event, 'Ben Okoro')];
  for (const { registration } of [ana, ben])
    await server.organizer.ok('POST /checkins', { body: { qrToken: registration.qrToken } });

  const b = await open(ben, '/credential');
  const a = await open(ana, '/scan', { browser: camera.browser });
  await camera.show(await credentialScreen(b));
  await expect(a).toHaveURL(/\/chat\//);
  await expect(a.getByRole('heading', { name: 'Ben Okoro' })).toBeVisible();
  for (const [one, other] of [
    [ana, ben],
    [ben, ana],
  ] as const)
    expect((await one.ok('GET /connections')).items).toMatchObject([
      { status: 'accepted', person: { email: other.email } },
    ]);
  await a.goto(`/people/${ben.id}`);
  await expect(shown(a, ben.email)).toBeVisible();
});

test("a room's or a booth's link acts at once, a person's waits for a tap, and typed codes work", async ({
  server,
  open,
}) => {
  const event = await server.createEvent();
  const { organizer } = server;
  const params = { id: event.id };
  const session = await organizer.ok('POST /events/:id/sessions', {
    params,
    body: { title: 'Opening keynote', room: 'Hall A', startsAt: '2027-03-18T10:00', endsAt: '2027-03-18T11:00' },
  });
  const sponsor = await organizer.ok('POST /events/:id/sponsors', { params, body: { name: 'Nordvek', tier: 'gold' } });
  const { roomCode } = await organizer.ok('GET /sessions/:id/attendance', { params: { id: session.id } });
  const booth = await organizer.ok('GET /sponsors/:id/booth', { params: { id: sponsor.id } });
  server.setTime('2027-03-18T09:05:00Z');
  const [ana, ben] = [await server.attendee(event), await server.attendee(event)];
  for (const { registration } of [ana, ben])
    await organizer.ok('POST /checkins', { body: { qrToken: registration.qrToken } });

  const page = await open(ana, roomCode.link);
  await expect(verdict(page)).toContainText('Attendance recordedOpening keynote');
  async function enter(code: string): Promise<void> {
    await page.getByLabel('Or type the code').fill(code);
    await button(page, 'Use code').click();
  }
  await enter(roomCode.shortCode);
  await expect(verdict(page)).toContainText('Already marked as attended');
  await enter(booth.url);
  await expect(page).toHaveURL(booth.url);

  await page.goto(`/scan?code=${ben.registration.qrToken}`);
  await expect(button(page, 'Use this code')).toBeVisible();
  expect((await ana.ok('GET /connections')).items).toEqual([]);
  await enter(ben.registration.shortCode);
  await expect(page).toHaveURL(/\/chat\//);
});
