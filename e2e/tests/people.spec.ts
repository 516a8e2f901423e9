import type { Page } from '@playwright/test';
import { messages } from '../../backend/src/domains/chat/tables';
import { connectByScan, networker } from '../../backend/testing/networking';
import { addSponsor } from '../../backend/testing/sponsors';
import { asksBeforeClosing, button, expect, LAPTOP, shown, test } from '../support/fixtures';

const field = (page: Page) => page.getByRole('textbox', { name: 'Message' });
const tab = (page: Page, name: string | RegExp) => page.getByRole('tab', { name });

/** The chat's texts from the top down, without their times. The page holds the newest first. */
const conversation = async (page: Page) =>
  (await page.getByTestId('bubble').allTextContents()).map((text) => text.replace(/\d\d:\d\d$/, '')).reverse();

async function say(page: Page, text: string): Promise<void> {
  await field(page).fill(text);
  await button(page, 'Send').click();
}

test('acceptance 12: someone who deletes their account leaves Networking, connections and sponsor leads', async ({
  server,
  open,
}) => {
  const event = await server.createEvent();
  const [ana, ben] = [await networker(server, event, 'Ana Díaz'), await networker(server, event, 'Ben Okoro')];
  const { params } = await addSponsor(server, event, { repUserIds: [ben.id] });
  await connectByScan(ana, ben);
  await ana.ok('POST /sponsors/:id/leads', { params, body: {} });
  const [a, list, leads] = await Promise.all([
    open(ana, '/profile'),
    open(ben, `/events/${event.id}/networking`),
    open(ben, `/sponsors/${params.id}/leads`),
  ]);
  for (const page of [list, leads]) await expect(shown(page, 'Ana Díaz')).toBeVisible();

  await button(a, 'Delete account').click();
  await button(a, 'Delete my account').click();
  await button(a, 'Delete for good').click();
  await expect(shown(a, 'Your account was deleted')).toBeVisible();
  await expect(a.getByLabel('Or any e-mail address')).toBeVisible();
  await expect.poll(() => a.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/Ana Díaz|auth-token/);

  await expect(shown(list, 'Nobody here yet')).toBeVisible();
  await expect(shown(leads, 'No leads yet')).toBeVisible();
  await tab(list, 'Connections').click();
  await expect(shown(list, 'No connections yet')).toBeVisible();
});

test('two people find each other, connect and chat, until one reports and blocks the other', async ({
  server,
  open,
}) => {
  const event = await server.createEvent();
  const [ana, ben] = [await networker(server, event, 'Ana Díaz'), await networker(server, event, 'Ben Okoro')];
  await networker(server, event, 'Cai Lin');
  const [a, b] = await Promise.all([
    open(ana, `/events/${event.id}/networking`),
    open(ben, `/events/${event.id}/networking`),
  ]);
  await expect(button(a, 'Cai Lin')).toBeVisible();
  await a.getByRole('searchbox').fill('okoro');
  await expect(button(a, 'Cai Lin')).toBeHidden();
  await button(a, 'Ben Okoro').click();
  await button(a, 'Request connection').click();
  await expect(shown(a, 'Request sent')).toBeVisible();
  await expect(shown(a, ben.email)).toHaveCount(0);
  await button(b, 'Ana Díaz, Answer request').click();
  await expect(button(b, 'Accept Ana Díaz')).toBeVisible();
  await tab(b, /Connections/).click();
  await expect(b).toHaveURL('/connections');
  await button(b, 'Accept Ana Díaz').click();
  await expect(shown(a, ben.email)).toBeVisible();

  await button(a, 'Chat').click();
  await say(a, 'Hello');
  await field(a).pressSequentially('Coffee?\n');
  await expect(tab(b, /Connections.*1/)).toBeVisible();
  await button(b, 'Chat with Ana Díaz, 2 unread').click();
  await say(b, 'Gladly');
  for (const page of [a, b]) await expect.poll(() => conversation(page)).toEqual(['Hello', 'Coffee?', 'Gladly']);

  await field(b).fill('Half a thought');
  expect(await asksBeforeClosing(b)).toBe(true);
  await button(b, 'Back').click();
  await button(b, 'Chat with Ana Díaz').click();
  await expect(field(b)).toHaveValue('Half a thought');

  await button(b, 'Contact card').click();
  await button(b, 'Report to the organizers').click();
  await b.getByLabel('What happened?').fill('Sends spam.');
  await button(b, 'Send report').click();
  await button(b, 'Block').click();
  await b.getByRole('dialog').getByRole('button', { name: 'Block', exact: true }).click();
  await expect(shown(b, 'No connections yet')).toBeVisible();
  await expect(shown(a, 'This connection no longer exists.')).toBeVisible();
  await b.goto('/profile/blocked');
  await button(b, 'Unblock Ana Díaz').click();
  await expect(shown(b, 'Nobody is blocked')).toBeVisible();

  const organizer = await open(server.organizer, '/notifications');
  await button(organizer, /^Unread: New report/).click();
  await expect(shown(organizer, 'Sends spam.')).toBeVisible();
  await button(organizer, 'Mark as handled: Ana Díaz').click();
  await expect(shown(organizer, 'No open reports')).toBeVisible();
});

test('a chat loses and repeats nothing when its link breaks in mid-send', async ({ server, open }) => {
  const event = await server.createEvent();
  const [ana, ben] = [await networker(server, event), await networker(server, event)];
  const params = { id: (await connectByScan(ana, ben)).id };
  const page = await open(ana);
  let link: 'up' | 'deaf' | 'mute' | 'down' = 'up';
  let cut = async () => {};
  await page.route('**/socket.io/**', (route) => route.abort());
  await page.routeWebSocket(/socket\.io/, (near) => {
    if (link === 'down') return near.close();
    const far = near.connectToServer();
    near.onMessage((frame) => link !== 'mute' && far.send(frame));
    far.onMessage((frame) => link === 'up' && near.send(frame));
    cut = () => near.close();
  });
  await page.goto(`/chat/${params.id}`);
  const stored = async () => (await ben.ok('GET /connections/:id/messages', { params })).items.map(({ text }) => text);
  await say(page, 'Sent');
  await expect.poll(() => conversation(page)).toEqual(['Sent']);

  link = 'deaf';
  await say(page, 'Receipt lost');
  await expect.poll(stored).toContain('Receipt lost');
  link = 'mute';
  await say(page, 'Never arrived');
  await expect(shown(page, 'Sending…')).toHaveCount(2);
  link = 'down';
  await cut();
  await field(page).fill('Typed meanwhile');
  await expect(button(page, 'Send')).toBeDisabled();
  await expect(button(page, 'Send again').first()).toBeDisabled();
  await ben.ok('POST /connections/:id/messages', { params, body: { text: 'Missed' } });

  link = 'up';
  await expect(shown(page, 'Missed')).toBeVisible();
  await button(page, 'Send again').click();
  await button(page, 'Send').click();
  const everything = ['Sent', 'Receipt lost', 'Missed', 'Never arrived', 'Typed meanwhile'];
  await expect.poll(() => conversation(page)).toEqual(everything);
  expect((await stored()).reverse()).toEqual(everything);
});

test('with room for a keyboard taken, a chat scrolls back through its pages and returns on a send', async ({
  server,
  open,
}) => {
  const event = await server.createEvent();
  const [ana, ben] = [await networker(server, event), await networker(server, event)];
  const sent = { connectionId: (await connectByScan(ana, ben)).id, senderId: ben.id, createdAt: new Date() };
  const history = Array.from({ length: 60 }, (_, index) => ({
    ...sent,
    position: index + 1,
    text: `No. ${index + 1}`,
  }));
  await server.database.db.insert(messages).values(history);
  const page = await open(ana, `/chat/${sent.connectionId}`, { viewport: { width: 320, height: 330 } });
  await expect(shown(page, 'No. 60')).toBeInViewport();
  await shown(page, 'No. 60').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(shown(page, ben.email)).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0], timeout: 30_000 });
  await say(page, 'Caught up');
  await expect(page.getByTestId('bubble').filter({ hasText: 'Caught up' })).toBeInViewport();
  await expect(field(page)).toBeFocused();
});

test('a new organizer sends an announcement, which fills the inbox of someone who refused pushes', async ({
  server,
  open,
}) => {
  const event = await server.createEvent({ title: 'Congress' });
  const [ana, nora] = [await server.attendee(event), await server.signIn('Nora Vik')];
  const [first, second, a] = await Promise.all([
    open(server.organizer, '/console/organizers', { viewport: LAPTOP }),
    open(nora, `/console/events/${event.id}/announce`),
    open(ana, '/', { permissions: [] }),
  ]);
  await expect(shown(second, 'For organizers only')).toBeVisible();
  await first.getByLabel('E-mail address').fill(nora.email);
  await button(first, 'Appoint as organizer').click();
  await second.getByLabel('Title').fill('Lunch');
  await second.getByLabel('Message').fill('On the terrace.');
  await button(second, 'Send to registrants').click();
  await expect(shown(second, 'Sent to 1 person')).toBeVisible();

  await button(a, /^Notifications.*1/).click();
  await expect(shown(a, 'Notifications are off')).toBeVisible();
  await expect(button(a, 'Congress: Lunch')).toHaveCount(0);
  await button(a, 'Unread: Congress: Lunch. On the terrace.').click();
  await expect(a).toHaveURL(`/events/${event.id}`);
  await button(a, 'Back').click();
  await expect(button(a, 'Congress: Lunch. On the terrace.')).toBeVisible();
  await server.organizer.ok('PATCH /events/:id', { params: { id: event.id }, body: { venue: 'Old Mill' } });
  await button(a, 'Mark all as read').click();
  await expect(button(a, 'Congress has changed. New venue: Old Mill.')).toBeVisible();

  await button(first, 'Remove Nora Vik').click();
  await button(first, 'Remove').click();
  await expect(shown(first, 'Nora Vik')).toHaveCount(0);
});
