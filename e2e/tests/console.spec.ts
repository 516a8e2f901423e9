import { button, expect, LAPTOP, shown, test } from '../support/fixtures';

test('an organizer works a form and the console by keyboard', async ({ server, open }) => {
  const { id } = await server.createEvent();
  const page = await open(server.organizer, `/console/events/${id}`, { viewport: LAPTOP });
  const { keyboard } = page;
  await button(page, /^Sessions,/).press('Enter');
  await button(page, 'New session').press('Enter');
  await expect(shown(page, 'National Congress 2027')).toBeVisible();

  const title = page.getByLabel('Title', { exact: true });
  await page.getByLabel('Room', { exact: true }).fill('Atrium');
  await page.getByLabel('Seats').press('Enter');
  await expect(title).toBeFocused();
  await expect(title).toHaveAttribute('aria-invalid', 'true');
  await keyboard.type('Coffee');
  await expect(page.getByRole('alert')).toHaveCount(0);
  await keyboard.press('Tab');
  await keyboard.press('Space');
  await expect(page.getByRole('switch', { name: 'Break' })).toBeChecked();

  await page.getByLabel('Ends').fill('2027-03-18T09:20');
  await page.getByLabel('Starts').fill('');
  await page.getByLabel('Starts').fill('2027-03-18T11:00');
  await expect(page.getByLabel('Ends'), 'retyping the start keeps the length').toHaveValue('2027-03-18T11:20');
  await page.addStyleTag({ content: '[type=datetime-local] { font-size: 32px !important; max-width: 358px }' });
  expect((await page.getByLabel('Ends').boundingBox())!.height, 'large text wraps').toBeGreaterThan(80);

  const asked = page.waitForEvent('dialog');
  await page.evaluate(() => void setTimeout(() => location.reload()));
  await (await asked).dismiss();
  await title.press('Enter');
  await expect(button(page, /^Edit Coffee/)).toBeVisible();
  await expect(button(page, 'New session')).toBeFocused();

  await button(page, 'Export').press('Enter');
  await expect(button(page, 'Close')).toBeFocused();
  await keyboard.press('Escape');
  await expect(button(page, 'Export')).toBeFocused();
  await button(page, 'Back').press('Enter');
  await expect(button(page, /^Sessions,/)).toBeFocused();
});

test('Back from a reloaded tool leads up through the console, which lists the next event first', async ({
  server,
  open,
}) => {
  const { id } = await server.createEvent({ title: 'Next', status: 'draft' });
  await server.createEvent({ title: 'Later', startsAt: '2027-06-01T09:00', endsAt: '2027-06-01T17:00' });
  await server.createEvent({ title: 'Over', startsAt: '2027-01-01T09:00', endsAt: '2027-01-01T17:00' });
  const page = await open(server.organizer, `/console/events/${id}/check-in`);
  await expect(shown(page, 'This event is a draft')).toBeVisible();
  await page.reload();
  await button(page, 'Back').click();
  await expect(page.getByRole('heading', { name: 'Manage event' })).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, /^(Manage|Organizers)/)).toHaveText([/Next/, /Later/, /Organizers/, /Over/]);
});

test('the desk keeps the cursor in its box, for a hand scanner', async ({ server, open }) => {
  const event = await server.createEvent();
  await server.attendee(event, 'Ana Díaz');
  const desk = await open(server.organizer, `/console/events/${event.id}/check-in`, { viewport: LAPTOP });
  const box = desk.getByRole('searchbox');
  await box.fill('ana');
  await button(desk, 'Check in Ana Díaz').click();
  await expect(desk.getByTestId('verdict')).toContainText('Ana Díaz');
  await expect(box).toBeFocused();

  await box.fill('Lars Late');
  await button(desk, 'Add a walk-in').click();
  await desk.getByLabel('E-mail', { exact: true }).fill('lars@example.org');
  await desk.keyboard.press('Enter');
  await expect(desk.getByTestId('verdict')).toContainText('Lars Late');
  await expect(box).toBeFocused();

  // A search is left in the box, and a click takes the cursor away.
  const { registration } = await server.attendee(event, 'Ben Okoro');
  const addresses: string[] = [];
  desk.on('request', (request) => addresses.push(request.url()));
  await box.fill('nobody');
  await desk.getByRole('heading', { name: 'Check-in' }).click();
  await desk.keyboard.type(`${registration.qrToken}\n`);
  await expect(desk.getByTestId('verdict')).toContainText('Checked inBen Okoro');
  expect(addresses.join()).not.toContain(registration.qrToken.slice(0, 20));
});
