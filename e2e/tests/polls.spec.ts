import type { Page } from '@playwright/test';
import { button, expect, LAPTOP, readyForOffline, shown, test } from '../support/fixtures';

const radio = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });
const talk = { title: 'Keynote', room: 'Hall A', startsAt: '2027-03-18T10:00', endsAt: '2027-03-18T11:00' };

test('acceptance 6: the rating is hidden at 10:50, and at 11:01 is accepted once and editable', async ({
  server,
  open,
}) => {
  const event = await server.createEvent();
  const params = { id: event.id };
  const session = await server.organizer.ok('POST /events/:id/sessions', { params, body: talk });
  const ana = await server.attendee(event);
  server.setTime('2027-03-18T10:50:00+01:00');
  const page = await open(ana, `/sessions/${session.id}`);
  await expect(button(page, 'Ask a question')).toBeVisible();
  await expect(shown(page, 'Rate this session')).toBeHidden();

  server.setTime('2027-03-18T11:01:00+01:00');
  await page.clock.setSystemTime(server.now!);
  for (const stars of [4, 2]) {
    await radio(page, `${stars} stars`).click();
    await expect(shown(page, `You gave it ${stars} of 5`)).toBeVisible();
    expect((await server.organizer.ok('GET /events/:id/ratings', { params })).items).toMatchObject([
      { count: 1, average: stars },
    ]);
  }
  // With everything loaded, only the time can be what hides it.
  await page.clock.setSystemTime('2027-03-18T10:50:00+01:00');
  await expect(shown(page, 'Rate this session')).toBeHidden();

  const organizer = await open(server.organizer, `/console/events/${event.id}/polls`);
  await button(organizer, /^Session ratings/).click();
  await expect(shown(organizer, 'Average 2.0 of 5 · 1 answer')).toBeVisible();
});

test("a survey goes from the organizer's form to a session's page to its results", async ({ server, open }) => {
  const event = await server.createEvent();
  const session = await server.organizer.ok('POST /events/:id/sessions', { params: { id: event.id }, body: talk });
  const [organizer, ana] = await Promise.all([
    open(server.organizer, `/console/events/${event.id}/polls`, { viewport: LAPTOP }),
    open(await server.attendee(event, 'Ana Díaz'), `/sessions/${session.id}`),
  ]);
  await button(organizer, 'Create the first poll').click();
  await radio(organizer, 'Survey').click();
  await organizer.getByLabel('Title').fill('Your day');
  await organizer.getByLabel('Question 1', { exact: true }).fill('Which track?');
  await organizer.getByLabel('Options for question 1').fill('Agile');
  await button(organizer, 'Add a question').click();
  await organizer.getByLabel('Question 2', { exact: true }).fill('Anything else?');
  await radio(organizer, 'Text').last().click();
  await button(organizer, /^Session:/).click();
  await organizer.getByRole('radio', { name: /^Keynote/ }).click();
  await organizer.getByLabel('Opens').fill('2027-02-01T08:00');
  await button(organizer, 'Save').click();
  await expect(shown(organizer, 'Offer at least two options.').first()).toBeVisible();
  await organizer.getByLabel('Options for question 1').fill('Agile\n\nRisk\n');
  await button(organizer, 'Save').click();
  await button(organizer, 'Your day, open').click();

  await button(ana, 'Your day, open').click();
  await ana.getByLabel('Anything else?').fill('More coffee');
  await button(ana, 'Submit').click();
  await expect(shown(ana, 'Choose one of the options.')).toBeVisible();
  await radio(ana, 'Agile').click();
  await button(ana, 'Submit').click();
  await expect(ana.getByRole('group', { name: 'Agile: 100% (1)' })).toBeVisible();
  await button(ana, 'Change my response').click();
  await radio(ana, 'Risk').click();
  await button(ana, 'Submit').click();
  for (const page of [ana, organizer]) await expect(page.getByRole('group', { name: 'Risk: 100% (1)' })).toBeVisible();
  await expect(shown(organizer, 'More coffee')).toBeVisible();
  await expect(shown(organizer, 'Ana Díaz')).toHaveCount(0);

  await button(organizer, 'Edit Your day').click();
  await expect(shown(organizer, 'People have answered')).toBeVisible();
  await organizer.getByRole('switch', { name: 'Show results' }).click();
  await button(organizer, 'Save').click();
  await expect(shown(ana, 'Only the organizers see the results.')).toBeVisible();
  await expect(shown(ana, /^Results/)).toBeHidden();
  await button(organizer, 'Delete Your day').click();
  await button(organizer, 'Delete poll').click();
  await expect(shown(organizer, 'No polls yet')).toBeVisible();
});

test('responses made offline survive a restart, go once on reconnect, and a late one is reported', async ({
  server,
  open,
}) => {
  const event = await server.createEvent();
  const vote = (text: string, closesAt: string) =>
    server.organizer.ok('POST /events/:id/polls', {
      params: { id: event.id },
      body: {
        kind: 'vote',
        questions: [{ text, type: 'single', options: ['Yes', 'No'] }],
        opensAt: '2027-02-01T08:00',
        closesAt,
      },
    });
  const [dinner, lunch] = [await vote('Dinner?', '2027-02-01T20:00'), await vote('Lunch?', '2027-02-01T12:00')];
  const ana = await server.attendee(event);
  const page = await open(ana, `/events/${event.id}/polls`, { serviceWorkers: 'allow' });
  await expect(button(page, 'Lunch?, open')).toBeVisible();
  await readyForOffline(page);
  await page.context().setOffline(true);

  for (const name of ['Dinner?', 'Lunch?']) {
    await button(page, `${name}, open`).click();
    await radio(page, 'Yes').click();
    await button(page, 'Submit').click();
    await expect(shown(page, 'Waiting to be sent')).toBeVisible();
    await button(page, 'Back').click();
  }
  await page.reload();
  await expect(shown(page, 'Not sent yet')).toHaveCount(2);

  await page.goto('/profile');
  await button(page, /^Sign out/).click();
  await expect(page.getByRole('dialog')).toContainText('2 poll responses or ratings');
  await button(page, 'Stay signed in').click();
  await page.goto(`/events/${event.id}/polls`);
  await expect(shown(page, 'Not sent yet')).toHaveCount(2);

  const posted: string[] = [];
  page.on('response', (response) => void (response.url().endsWith('/responses') && posted.push(response.url())));
  server.setTime('2027-02-01T13:00:00+01:00');
  await page.clock.setSystemTime(server.now!);
  await page.context().setOffline(false);
  await expect(shown(page, 'Your answer to “Lunch?” arrived too late')).toBeVisible();
  await page.reload();
  await expect(button(page, 'Dinner?, open, answered')).toBeVisible();
  await button(page, 'Lunch?, closed').click();
  await expect(shown(page, 'This poll closed on Mon 1 February, 12:00.')).toBeVisible();
  await button(page, 'Got it').click();
  await expect(shown(page, 'Not counted')).toBeHidden();
  expect(posted).toEqual([expect.stringContaining(dinner.id), expect.stringContaining(lunch.id)]);
  expect((await server.organizer.ok('GET /polls/:id/results', { params: { id: lunch.id } })).responseCount).toBe(0);
});
