import { Scene } from '../../backend/src/domains/sessions/tests/scene';
import { asksBeforeClosing, button, expect, LAPTOP, shown, test } from '../support/fixtures';

test('an organizer imports a programme, sees whom a move affects, duplicates and cancels', async ({ server, open }) => {
  const scene = await Scene.open(server, { startsAt: '2027-04-03T09:00', endsAt: '2027-04-04T18:00' });
  const page = await open(server.organizer, `/console/events/${scene.id}/sessions`, {
    viewport: LAPTOP,
    timezoneId: 'Asia/Tokyo',
  });
  await button(page, 'Import').click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').click();
  const rows = [
    'Title;Date;Start;End;Room;Speaker',
    'Keynote;03/04/2027;09:00;10:00;Hall A;Ana Díaz',
    'Panel;03/04/2027;10:00;11:00;Hall A;',
    ';03/04/2027;11:00;12:00;Hall A;',
  ];
  await (await chooser).setFiles({ name: 'programme.csv', mimeType: 'text/csv', buffer: Buffer.from(rows.join('\n')) });
  await page.getByRole('radio', { name: '3 April' }).click();
  await expect(shown(page, 'It has no title.')).toBeVisible();
  await button(page, 'Apply 2 changes').click();
  await button(page, 'Done').click();

  const sessions = await scene.sessions();
  for (let count = 0; count < 3; count++) await scene.holder(...sessions);
  await button(page, /^Edit Keynote, 09:00–10:00/).click();
  await page.getByLabel('Starts').fill('2027-04-03T10:30');
  await button(page, 'Save').click();
  await expect(shown(page, '3 people will now have a clash.')).toBeVisible();
  await expect(shown(page, 'Hall A is double-booked with “Panel”')).toBeVisible();
  expect((await scene.titled('Keynote')).movedAt).toBeNull();
  await button(page, 'Save and notify').click();
  await expect(page.getByRole('radio', { name: '2 to check' })).toBeVisible();

  await button(page, /^Edit Keynote, 10:30–11:30/).click();
  await button(page, 'Duplicate').click();
  await expect(page.getByRole('heading', { name: 'Duplicate session' })).toBeVisible();
  await page.getByLabel('Starts').filter({ visible: true }).fill('2027-04-04T09:00');
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Edit session' })).toBeVisible();
  await button(page, 'Cancel this session').click();
  await button(page, 'Cancel session').click();
  await expect(button(page, 'Put it back on')).toBeVisible();
  expect(await scene.sessions()).toMatchObject([
    { title: 'Panel' },
    { title: 'Keynote', cancelled: true },
    { title: 'Keynote', cancelled: false, startsAt: '2027-04-04T07:00:00.000Z', speakers: [{ name: 'Ana Díaz' }] },
  ]);
});

test('an attendee asks a speaker, who edits their bio and answers', async ({ server, open }) => {
  const scene = await Scene.open(server);
  const ana = await server.signIn('Ana Díaz');
  const { id } = await server.organizer.ok('POST /events/:id/speakers', {
    params: scene.params,
    body: { name: 'Ana Díaz', email: ana.email },
  });
  await scene.add('Keynote', '09:00', '10:00', { speakerIds: [id] });

  const asker = await open(await scene.holder(), `/events/${scene.id}/speakers`);
  await asker.getByRole('searchbox').fill('diaz');
  await button(asker, 'Ana Díaz').click();
  await button(asker, 'Ask a question').click();
  await asker.getByLabel('Your question').fill('x'.repeat(301));
  await button(asker, 'Close').click();
  await asker.goBack();
  await button(asker, 'Keep editing').click();
  await expect(asker).toHaveURL(`/speakers/${id}`);
  await button(asker, 'Ask a question').click();
  await expect(asker.getByRole('dialog').getByLabel('Your question')).toBeInViewport({ ratio: 1 });
  await button(asker, 'Send question').click();
  await expect(shown(asker, 'Use at most 300 characters.')).toBeVisible();
  await asker.getByLabel('Your question').fill('Is <b>risk</b> optional?');
  await button(asker, 'Send question').click();

  const speaker = await open(ana, `/speakers/${id}`);
  await button(speaker, 'Answer: Is <b>risk</b> optional?').click();
  await speaker.getByLabel('Your answer').fill('Never.');
  expect(await asksBeforeClosing(speaker)).toBe(true);
  for (const way of ['Back', 'Cancel']) {
    await button(speaker, way).click();
    await button(speaker, 'Keep editing').click();
  }
  await button(speaker, 'Send answer').click();
  await expect(shown(asker, 'Never.')).toBeVisible();
  await button(speaker, 'Edit profile').click();
  await speaker.getByLabel('Bio').fill('Twenty years of railways.');
  await button(speaker, 'Save').click();
  await expect(shown(asker, 'Twenty years of railways.')).toBeVisible();

  await button(asker, 'Ask a question').click();
  await asker.getByLabel('Your question').fill('And');
  await asker.goBack();
  await button(asker, 'Discard').click();
  await expect(asker.getByRole('searchbox')).toBeVisible();
  await expect(asker).toHaveURL(`/events/${scene.id}/speakers`);
});
