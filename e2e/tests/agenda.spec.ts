import type { Page } from '@playwright/test';
import { Scene } from '../../backend/src/domains/sessions/tests/scene';
import type { Person } from '../../backend/testing/person';
import { button, expect, LAPTOP, PHONE, readyForOffline, shown, signInAs, test } from '../support/fixtures';

const agendaOf = (scene: Scene) => `/events/${scene.id}/agenda`;
const link = (page: Page, title: string) => page.getByRole('link', { name: new RegExp(`^${title},`) });
const row = (page: Page, title: string) => link(page, title).locator('..');
const chip = (page: Page, name: string | RegExp) => page.getByRole('checkbox', { name });
const radio = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });
const groups = (page: Page) => page.getByRole('heading', { level: 2 });

async function seatsOf(person: Person): Promise<string[]> {
  const { items } = await person.ok('GET /me/agenda');
  return items.flatMap(({ entries }) => entries.filter(({ booking }) => booking).map(({ session }) => session.title));
}

test('acceptance 4: an overlapping session is refused, and Swap gives up every clash', async ({ server, open }) => {
  const scene = await Scene.open(server);
  await scene.add('Keynote', '10:00', '11:00');
  const workshop = await scene.add('Workshop', '10:30', '12:00', { seats: 1 });
  await scene.add('Panel', '11:00', '12:00');
  const ana = await scene.holder();
  const page = await open(ana, agendaOf(scene));

  await button(page, 'Reserve Keynote').click();
  await expect(row(page, 'Workshop')).toContainText('Clashes');
  await expect(row(page, 'Panel')).not.toContainText('Clashes');
  await button(page, 'Reserve Workshop').click();
  await expect(page.getByRole('heading', { name: 'Clashes with Keynote', exact: true })).toBeVisible();
  await button(page, 'Keep my seat').click();
  expect(await seatsOf(ana)).toEqual(['Keynote']);

  await button(page, 'Reserve Panel').click();
  await expect(row(page, 'Panel')).toContainText('Reserved');
  await button(page, 'Reserve Workshop').click();
  await expect(page.getByRole('heading', { name: 'Clashes with Keynote and Panel' })).toBeVisible();
  await scene.holder(workshop);
  await button(page, 'Swap').click();
  await expect(shown(page, 'You are passed over for as long as you keep Keynote and Panel.')).toBeVisible();
  expect(await seatsOf(ana)).toEqual(['Keynote', 'Panel']);
  await button(page, 'Close').click();

  await scene.change(workshop, { seats: 2 });
  await button(page, 'Reserve Workshop').click();
  await button(page, 'Swap').click();
  await expect(button(page, 'Cancel Workshop')).toBeVisible();
  await expect(button(page, 'Reserve Keynote')).toBeVisible();
  expect(await seatsOf(ana)).toEqual(['Workshop']);

  server.setTime('2027-02-01T10:00:00Z');
  await scene.change(workshop, { room: 'Roof' });
  await expect(row(page, 'Workshop')).toContainText(/Roof.*Moved/);
});

test('acceptance 5: a full session is refused, and its waiting list moves up', async ({ server, open }) => {
  const scene = await Scene.open(server);
  await scene.add('Mentoring', '13:00', '14:00', { seats: 1 });
  await scene.add('Clinic', '13:30', '14:30');
  await scene.add('Closing', '14:00', '15:00');
  const [ana, bo] = [await scene.holder(), await scene.holder()];
  const [a, b] = await Promise.all([open(ana, agendaOf(scene)), open(bo, agendaOf(scene))]);
  await expect(row(b, 'Mentoring')).toContainText('1 seat left');

  await button(a, 'Reserve Mentoring').click();
  await expect(row(b, 'Mentoring')).toContainText('Full');
  await button(b, 'Reserve Mentoring').click();
  await expect(b.getByRole('heading', { name: 'No seats left.' })).toBeVisible();
  expect(await seatsOf(bo)).toEqual([]);
  await expect(button(b, /instead$/)).toHaveCount(1);
  await button(b, 'Join the waiting list').click();
  await expect(shown(b, 'You are number 1 on the waiting list')).toBeVisible();
  await button(b, 'Reserve Clinic instead').click();
  await expect(row(b, 'Mentoring')).toContainText('Waiting, number 1');
  await button(b, 'Cancel Clinic').click();
  await expect(button(b, 'Reserve Clinic')).toBeVisible();

  await button(a, 'Cancel Mentoring').click();
  await button(a, 'Give up my seat').click();
  await expect(row(b, 'Mentoring')).toContainText('Reserved');
  await expect(row(a, 'Mentoring')).toContainText('Full');

  const fetched: string[] = [];
  a.on('request', (request) => fetched.push(request.url()));
  await (await scene.holder()).ok('POST /sessions/:id/waitlist', { params: await scene.titled('Mentoring') });
  await expect(row(a, 'Mentoring')).toContainText('Full · 1 waiting');
  expect(fetched.filter((url) => /\/(programme|sessions|seats)\b/.test(url))).toEqual([]);
});

test('acceptance 11: a change of room is pushed, opens Session detail and stays in the inbox', async ({
  server,
  open,
}) => {
  const scene = await Scene.open(server);
  const keynote = await scene.add('Keynote', '10:00', '11:00', { room: 'Hall A' });
  const page = await open(undefined, '/', { permissions: ['notifications'] });
  const ready = Promise.all([page.waitForResponse('**/devices'), page.waitForResponse('**/notifications')]);
  await signInAs(page, (await scene.holder()).email);
  await ready;

  await scene.change(keynote, { room: 'Auditorium' });
  await button(page, 'Keynote has moved').click();
  await expect(page).toHaveURL(`/sessions/${keynote.id}`);
  await expect(shown(page, 'This session has moved')).toBeVisible();
  await expect(shown(page, /^Auditorium$/)).toBeVisible();
  await page.goto('/notifications');
  await expect(shown(page, 'Keynote has moved')).toBeVisible();
});

test('a visitor in another zone finds a session, registers and comes back to reserve it', async ({ server, open }) => {
  const scene = await Scene.open(server, { startsAt: '2027-03-27T09:00', endsAt: '2027-03-28T17:00' });
  const at = (day: number, from: string, to: string) => ({
    startsAt: `2027-03-${day}T${from}`,
    endsAt: `2027-03-${to < from ? day + 1 : day}T${to}`,
  });
  const params = scene.params;
  const speaker = await server.organizer.ok('POST /events/:id/speakers', { params, body: { name: 'Søren Holm' } });
  const sponsor = await server.organizer.ok('POST /events/:id/sponsors', {
    params,
    body: { name: 'Nordvek', tier: 'gold' },
  });
  await scene.add('Opening', '', '', { ...at(27, '09:00', '10:00'), track: 'Risk' });
  await scene.add('Late show', '', '', { ...at(27, '23:00', '00:30'), track: 'Delivery' });
  await scene.add('Rescue', '', '', { ...at(28, '09:00', '10:00'), speakerIds: [speaker.id], sponsorId: sponsor.id });
  const ana = await server.signIn();
  const page = await open(ana, agendaOf(scene), { timezoneId: 'Asia/Tokyo' });

  await expect(shown(page, 'Times in Europe/Madrid')).toBeVisible();
  await expect(groups(page)).toHaveText(['Delivery', 'Risk']);
  await expect(page.getByTestId('sponsor-slot')).toContainText('Nordvek');
  await radio(page, 'By time').click();
  await expect(groups(page)).toHaveText(['09:00', '23:00']);
  await chip(page, 'Delivery').click();
  await expect(groups(page)).toHaveText(['23:00']);
  await expect(link(page, 'Late show')).toContainText('23:00–00:30');
  await chip(page, 'All').click();
  await radio(page, 'Sun 28').click();
  await expect(groups(page)).toHaveText(['09:00']);
  await expect(link(page, 'Late show')).toBeHidden();
  await radio(page, 'Sat 27').click();

  await button(page, 'Search').click();
  await page.getByRole('searchbox').fill('soren');
  await expect(groups(page)).toHaveText(['Sun 28 March']);
  await button(page, 'Reserve Rescue').click();
  await button(page, 'Register').click();
  await page.getByRole('checkbox').last().click();
  await button(page, 'Confirm registration').click();
  await expect(page.getByRole('searchbox')).toHaveValue('soren');
  await link(page, 'Rescue').click();
  await expect(button(page, 'Sponsored by Nordvek')).toBeVisible();
  await expect(shown(page, '09:00–10:00 · 60 min')).toBeVisible();
  await button(page, 'Reserve').click();
  await expect(button(page, 'Cancel reservation')).toBeVisible();
  expect(await seatsOf(ana)).toEqual(['Rescue']);
});

test('during the event it opens on today, and the timetable draws only what is in view', async ({ server, open }) => {
  const scene = await Scene.open(server);
  const lines = ['Title,Date,Start,End,Room', 'Welcome,2027-03-18,09:00,10:00,Room 1'];
  for (let room = 1; room <= 20; room++)
    for (let hour = 10; hour < 20; hour++)
      lines.push(`Talk ${room}-${hour},2027-03-19,${hour}:00,${hour}:50,Room ${room}`);
  await scene.import(lines.join('\n'));
  const ana = await scene.holder();
  server.setTime('2027-03-19T12:20:00+01:00');
  const page = await open(ana, agendaOf(scene), { viewport: LAPTOP });
  const cell = (name: string) => button(page, new RegExp(`^Talk ${name} ·`));

  await expect(radio(page, 'Fri 19')).toBeChecked();
  await expect(page.getByTestId('now-line')).toBeInViewport();
  const [line, running] = [await page.getByTestId('now-line').boundingBox(), await cell('1-12').boundingBox()];
  expect((line!.y - running!.y) / running!.height).toBeCloseTo(0.4, 1);
  expect(await button(page, /^Talk /).count()).toBeLessThan(60);

  await cell('1-12').focus();
  for (const key of [...Array<string>(9).fill('Right'), ...Array<string>(6).fill('Down')])
    await page.keyboard.press(`Arrow${key}`);
  await expect(cell('10-18')).toBeFocused();
  await expect(cell('10-18')).toBeInViewport({ ratio: 0.9 });
  await expect(cell('1-12')).toHaveCount(0);
  for (const label of ['Room 10', '18:00']) await expect(page.getByText(label, { exact: true })).toBeInViewport();
  await page.keyboard.press('Enter');
  await button(page, 'Enrol Talk 10-18').click();
  await expect(button(page, 'Cancel Talk 10-18')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(cell('10-18')).toContainText('Reserved');
  await expect(cell('10-18')).toBeFocused();

  // Scrolled half under the hours and the rooms, a cell keeps its title in view.
  await page.getByTestId('timetable').evaluate((pane) => pane.scrollTo(100, 50));
  const [title, pane] = [
    await page.getByText('Talk 1-10').boundingBox(),
    await page.getByTestId('timetable').boundingBox(),
  ];
  expect(title!.x - pane!.x).toBeGreaterThan(62);
  expect(title!.y - pane!.y).toBeGreaterThan(42);

  await page.setViewportSize(PHONE);
  await expect(row(page, 'Talk \\d+-12').first()).toContainText('Now');
  expect(await page.getByRole('link', { name: /^Talk / }).count()).toBeLessThan(40);
  await button(page, 'Show 40 earlier sessions').click();
  await expect(row(page, 'Talk \\d+-10').first()).toContainText('Ended');
  await button(page, 'Search').click();
  await page.getByRole('searchbox').fill('talk 20-13');
  await expect(row(page, 'Talk 20-13')).toContainText('Up next');
  await page.getByRole('searchbox').fill('talk 20-12');
  await link(page, 'Talk 20-12').click();
  await button(page, 'Scan or type the room code').click();
  await expect(page).toHaveURL('/scan');
});

test('the agenda, Mine and a session never opened are readable offline', async ({ server, open }) => {
  const scene = await Scene.open(server);
  await scene.add('Keynote', '10:00', '11:00', { description: 'Why plans fail.' });
  await scene.add('Panel', '11:00', '12:00');
  const page = await open(await scene.holder(), agendaOf(scene), { serviceWorkers: 'allow' });
  await button(page, 'Reserve Keynote').click();
  await expect(button(page, 'Cancel Keynote')).toBeVisible();
  await readyForOffline(page);
  await page.waitForFunction(() => Object.values(localStorage).join().includes('Why plans fail.'));

  await page.context().setOffline(true);
  await page.reload();
  await button(page, 'Reserve Panel').click();
  await expect(button(page, "You're offline")).toBeVisible();
  await chip(page, 'Mine · 1').click();
  await expect(link(page, 'Panel')).toBeHidden();
  await link(page, 'Keynote').click();
  await expect(shown(page, 'Why plans fail.')).toBeVisible();
  await expect(button(page, 'Cancel reservation')).toBeVisible();
});

test('on a wide screen the chips wrap, so a mouse reaches every track', async ({ server, open }) => {
  const scene = await Scene.open(server);
  const tracks = [...'ABCDEFGH'].map((letter) => `Leading projects and programmes, ${letter}`);
  for (const track of tracks) await scene.add(track, '10:00', '11:00', { track, room: track });
  const page = await open(await scene.holder(), agendaOf(scene), { viewport: LAPTOP });
  for (const track of tracks) await expect(chip(page, track)).toBeInViewport({ ratio: 1 });
});
