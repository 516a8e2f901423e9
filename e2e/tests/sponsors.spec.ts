import { readFile } from 'node:fs/promises';
import { addSponsor } from '../../backend/testing/sponsors';
import { button, expect, LAPTOP, shown, test } from '../support/fixtures';

test('acceptance 9: A taps "Share my contact" twice, and the representative sees one lead', async ({
  server,
  open,
}) => {
  const event = await server.createEvent();
  const { rep, sponsor } = await addSponsor(server, event);
  const ana = await server.attendee(event, '<b>Ana</b>');
  const [a, workspace] = await Promise.all([
    open(ana, `/events/${event.id}/sponsors`),
    open(rep, `/sponsors/${sponsor.id}/leads`),
  ]);
  await expect(shown(workspace, 'No leads yet')).toBeVisible();
  await button(a, 'Nordvek, Gold sponsor').click();
  for (let time = 0; time < 2; time++) {
    await button(a, 'Share my contact').click();
    await expect(shown(a, ana.email)).toBeVisible();
    await button(a, 'Share these details').click();
    await expect(button(a, 'Share these details')).toBeHidden();
  }
  await expect(shown(workspace, '<b>Ana</b>')).toHaveCount(1);
  await expect(workspace.getByRole('group', { name: 'Leads: 1' })).toBeVisible();

  await button(a, 'Withdraw from Nordvek').click();
  await button(a, 'Withdraw my contact').click();
  await expect(shown(workspace, 'No leads yet')).toBeVisible();
  await server.organizer.ok('PATCH /sponsors/:id', { params: { id: sponsor.id }, body: { repUserIds: [] } });
  await expect(shown(workspace, "For this sponsor's representatives")).toBeVisible();
});

test('a company goes from enquiry to report', async ({ server, open }) => {
  const event = await server.createEvent();
  const [nora, ana] = [await server.signIn('Nora Vik'), await server.attendee(event, 'Ana Díaz')];
  const [organizer, company] = await Promise.all([
    open(server.organizer, `/console/events/${event.id}/sponsors`, { viewport: LAPTOP }),
    open(nora, `/events/${event.id}/become-a-sponsor`),
  ]);
  await button(organizer, 'Gold, Not offered').click();
  await organizer.getByLabel('Price').fill('€4,000');
  await organizer.getByLabel('Places').fill('2');
  await button(organizer, 'Save').click();

  await expect(shown(company, '2 places left')).toBeVisible();
  await company.getByLabel('Company').fill('Nordvek');
  await company.getByRole('radio', { name: 'Gold' }).click();
  await company.getByLabel('Message').fill('We would like a booth.');
  await button(company, 'Send enquiry').click();
  await expect(shown(company, 'The organizers have been told')).toBeVisible();

  await organizer.goto(`/console/events/${event.id}/enquiries`);
  await button(organizer, 'Nordvek, new').click();
  await organizer.getByLabel('Notes').fill('Wants a corner booth');
  await button(organizer, 'Make sponsor').click();
  await button(organizer, 'Create sponsor page').click();
  await expect(shown(company, 'Now a sponsor')).toBeVisible();
  await expect
    .poll(async () => (await server.organizer.ok('GET /events/:id/enquiries', { params: { id: event.id } })).items)
    .toMatchObject([{ status: 'closed', notes: 'Wants a corner booth' }]);

  await company.getByRole('tab', { name: 'Console' }).click();
  await button(company, /Nordvek: leads and page/).click();
  await button(company, 'Edit page').click();
  await company.getByLabel('Offer', { exact: true }).fill('Free portfolio review');
  await company.getByRole('radio', { name: 'Preview' }).click();
  await expect(shown(company, 'Free portfolio review')).toBeVisible();
  await button(company, 'Save').click();
  await button(company, 'Scan').click();

  const visitor = await open(ana, `/events/${event.id}`);
  const placement = visitor.getByRole('link', { name: 'Gold sponsor: Nordvek. Free portfolio review' });
  const counted = visitor.waitForResponse('**/sponsor-touches');
  await placement.evaluate((slot) => slot.scrollIntoView());
  await counted;

  await company.getByLabel('Or type the code').fill(ana.registration.shortCode);
  await button(company, 'Ask to share').click();
  await expect(company.getByTestId('verdict')).toContainText('Asked to share');
  await expect(shown(company, 'Ana Díaz')).toHaveCount(0);
  await button(visitor, 'Share these details').click();
  await expect(company.getByTestId('verdict')).toContainText('New leadAna Díaz');

  await button(company, 'Open').click();
  await company.getByRole('radio', { name: 'Hot' }).click();
  await company.getByLabel('Private note').fill('Wants a demo');
  await button(company, 'Save').click();
  await expect(button(company, 'Ana Díaz, Hot')).toBeVisible();
  await button(company, 'Back').click();
  const download = async (name: string | RegExp) => {
    const [file] = await Promise.all([company.waitForEvent('download'), button(company, name).click()]);
    return readFile(await file.path(), 'utf8');
  };
  await button(company, 'Export').click();
  expect(await download(/^CSV/)).toContain(`"${ana.email}"`);
  await button(company, 'Results and report').click();
  await expect(company.getByRole('img', { name: 'Seen by day. Mon 1 February: 1' })).toBeVisible();
  expect(await download('PDF report')).toMatch(/^%PDF/);
});

test('a booth link waits behind sign-in and opens ready to share', async ({ server, open }) => {
  const { rep, params } = await addSponsor(server, await server.createEvent());
  const page = await open(await server.signIn(), (await rep.ok('GET /sponsors/:id/booth', { params })).url);
  await button(page, 'Share these details').click();
  await expect(shown(page, 'You shared your contact')).toBeVisible();
  expect((await rep.ok('GET /sponsors/:id/leads', { params })).items).toMatchObject([{ source: 'booth' }]);
});

test('a placement keeps its room while the sponsors load', async ({ server, open }) => {
  const event = await server.createEvent();
  await addSponsor(server, event);
  const page = await open(await server.signIn());
  let release = () => {};
  const held = new Promise<void>((resolve) => (release = resolve));
  await page.route('**/api/v1/events/*/sponsors', (route) => held.then(() => route.continue()));
  await page.goto(`/events/${event.id}`);
  const slot = page.getByTestId('sponsor-slot');
  await expect(slot).toHaveText('Our sponsors');
  const before = await slot.boundingBox();
  release();
  await expect(slot).toContainText('Nordvek');
  expect((await slot.boundingBox())?.height).toBe(before?.height);
});
