import { readFile } from 'node:fs/promises';
import { Scene } from '../../backend/src/domains/sessions/tests/scene';
import { test } from '../support/camera';
import { button, expect, LAPTOP, readyForOffline, shown } from '../support/fixtures';

test("My agenda keeps the event's clock abroad: a gap is filled, changes show, it reminds and reads offline", async ({
  server,
  open,
}) => {
  const scene = await Scene.open(server, { certificateMinSessions: 4 });
  const [keynote, closing] = [
    await scene.add('Keynote', '10:00', '11:00'),
    await scene.add('Closing', '14:00', '15:00'),
  ];
  await scene.add('Fits', '11:00', '12:00');
  await scene.add('Overlaps', '13:30', '14:30');
  const full = await scene.add('Full', '12:00', '13:00', { seats: 0 });
  const friday = await scene.add('Friday', '', '', { startsAt: '2027-03-19T09:00', endsAt: '2027-03-19T10:00' });
  const ana = await scene.holder(keynote, closing, friday);
  await ana.ok('POST /sessions/:id/waitlist', { params: { id: full.id } });
  server.setTime('2027-03-18T08:30:00Z');
  const page = await open(ana, '/my-agenda', { timezoneId: 'America/Los_Angeles', serviceWorkers: 'allow' });
  const rows = page.getByRole('link', { name: /\d\d:\d\d–/ });

  await expect(rows).toHaveText([/^Keynote10:00–11:00/, /^Full12:00/, /^Closing14:00/]);
  await expect(shown(page, 'Waiting, number 1')).toBeVisible();
  await expect(shown(page, '0 of 4 sessions attended')).toBeVisible();
  await button(page, 'Free 11:00–14:00, 1 session fits').click();
  await button(page, 'Enrol Fits').click();
  await expect(shown(page, 'Free 12:00–14:00')).toBeVisible();

  await scene.change(closing, { startsAt: '2027-03-18T11:30', endsAt: '2027-03-18T12:30' });
  await scene.change(friday, { cancelled: true });
  await expect(shown(page, /^Fits now clashes with Closing\.\sFriday is cancelled\.$/)).toBeVisible();
  await expect(shown(page, /^Moved$/)).toHaveCount(1);
  await button(page, 'Cancel Fits').click();
  await button(page, 'Show Fri 19').click();
  await button(page, 'Remove Friday').click();
  await expect(shown(page, 'Your plan has changed')).toBeHidden();

  await button(page, 'Reminders and calendar').click();
  const address = page.getByTestId('feed-address');
  const old = await address.innerText();
  const downloading = page.waitForEvent('download');
  await button(page, 'Download .ics').click();
  expect((await readFile(await (await downloading).path(), 'utf8')).match(/SUMMARY:\w+/g)).toEqual([
    'SUMMARY:Keynote',
    'SUMMARY:Closing',
  ]);
  await button(page, 'Replace the address').click();
  await button(page, 'Replace').click();
  await expect(address).not.toHaveText(old);
  expect([(await fetch(old)).status, (await fetch(await address.innerText())).status]).toEqual([404, 200]);

  await readyForOffline(page);
  await page.context().setOffline(true);
  await page.goto('/my-agenda');
  await expect(rows).toHaveText([/^Keynote/, /^Closing11:30/, /^Full/]);
  await expect(shown(page, 'Free from 12:30')).toBeVisible();
  await page.getByRole('tab', { name: 'Credential' }).click();
  await expect(button(page, 'Next session: Keynote, 10:00–11:00 · Keynote room')).toBeVisible();
  await page.clock.fastForward('20:00');
  await shown(page, 'Starts at 10:00 in Keynote room.').click();
  await expect(page).toHaveURL(`/sessions/${keynote.id}`);
});

test('attendance is recorded from the projected room code, by typing it, by a tick and by a credential', async ({
  server,
  open,
  camera,
}) => {
  const scene = await Scene.open(server, { certificateMinSessions: 2 });
  const talk = await scene.add('Risk workshop', '10:00', '11:00', { room: 'Room 2', seats: 4 });
  const other = await scene.add('Keynote', '10:00', '11:00', { room: 'Hall A', seats: 200 });
  async function arrive(name: string, session?: { id: string }) {
    const person = await server.attendee(scene, name);
    await server.organizer.ok('POST /checkins', { body: { qrToken: person.registration.qrToken } });
    if (session) await person.ok('POST /sessions/:id/bookings', { params: { id: session.id } });
    return person;
  }
  const [ana, ben] = [await arrive('Ana Díaz', talk), await arrive('Ben Okoro', talk)];
  await arrive('Mei Tanaka', talk);
  await arrive('Zoe Ward', talk);
  const [soren, yuri] = [await arrive('Søren Holm', other), await arrive('Yuri Lee')];
  server.setTime('2027-03-18T08:50:00Z');
  const staff = await open(server.organizer, `/console/events/${scene.id}/attendance`, {
    viewport: LAPTOP,
    browser: camera.browser,
  });
  await expect(shown(staff, '4 of 4 seats')).toBeVisible();
  await yuri.ok('POST /sessions/:id/waitlist', { params: { id: talk.id } });
  await staff.getByRole('radio', { name: 'Bigger room needed · 1' }).click();
  await expect(shown(staff, 'Could trade with Hall A: 1 of its 200 seats')).toBeVisible();
  await button(staff, /^Risk workshop.*Needs 5 seats$/).click();
  await staff.getByRole('radio', { name: 'Waiting · 1' }).click();
  await expect(shown(staff, 'Yuri Lee')).toBeVisible();
  await scene.change(talk, { seats: 6 });
  await expect(staff.getByRole('checkbox', { name: 'Yuri Lee' })).toBeVisible();

  await button(staff, 'Room code').click();
  const projected = await staff.getByRole('img', { name: 'Room QR code' }).screenshot({ animations: 'disabled' });
  const shortCode = await shown(staff, /^\w{4}-\w{4}$/).innerText();
  const phone = await open(ana, '/my-agenda', { browser: camera.browser });
  await button(phone, 'Scan room code').click();
  await camera.show(projected);
  await expect(phone.getByTestId('verdict')).toHaveText('Attendance recordedRisk workshop1 of 2 sessions attended.');
  await camera.showNothing();
  await button(phone, 'Back').click();
  await expect(shown(phone, /^1 of 2 sessions attended$/)).toBeVisible();

  const typist = await open(ben, '/scan');
  await typist.getByLabel('Or type the code').fill(shortCode.toLowerCase());
  await button(typist, 'Use code').click();
  await expect(staff.getByRole('dialog').getByText('2 attended')).toBeVisible();
  await button(staff, 'Close').click();
  await staff.getByRole('checkbox', { name: 'Mei Tanaka' }).click();
  await expect(staff.getByRole('checkbox', { checked: true })).toHaveText([/Ana Díaz/, /Ben Okoro/, /Mei Tanaka/]);

  await button(staff, 'Scan credentials').click();
  await camera.showCode(soren.registration.qrToken);
  await expect(staff.getByTestId('verdict')).toContainText('Clashes with Keynote');
  await button(staff, 'Move here').click();
  await expect(staff.getByTestId('verdict')).toHaveText('AttendedSøren Holm');
  await expect(shown(staff, '4 attended')).toBeVisible();
  await button(staff, 'Undo').click();
  await expect(shown(staff, '3 attended')).toBeVisible();

  // Someone with no seat and a dead phone.
  await arrive('Zoe Adler');
  await button(staff, 'Back').click();
  await staff.getByRole('searchbox').fill('zoe');
  await expect(button(staff, /^Mark attended: /)).toHaveCount(1);
  await scene.change(talk, { seats: 7 });
  await button(staff, 'Mark attended: Zoe Adler').click();
  await expect(staff.getByTestId('verdict')).toHaveText('AttendedZoe Adler');
  await expect(staff.getByRole('checkbox', { name: 'Zoe Adler' })).toBeChecked();
  await expect(button(staff, /^Mark attended: /)).toHaveCount(0);
});
