import { clockTime } from '@event-companion/contract/shared/local-time';
import { expect, test } from 'vitest';
import { serverForFile } from '../../../../testing';
import type { Person } from '../../../../testing/person';
import { Scene } from '../../sessions/tests/scene';
import { wait } from './seats';

const server = serverForFile();

/** The properties of each VEVENT. */
function eventsIn(text: string): Record<string, string>[] {
  const [, ...blocks] = text.replace(/\r\n /g, '').split('BEGIN:VEVENT\r\n');
  return blocks.map((block) => Object.fromEntries(block.split('\r\n').map((line) => line.split(/:(.*)/))));
}

const download = async (person: Person) => (await person.call('GET /me/agenda.ics')).bytes.toString();

test('a workshop that runs twice has two UIDs; the run that moves keeps its own, with a higher SEQUENCE', async () => {
  const scene = await Scene.open(server);
  const [morning, evening] = [
    await scene.add('Workshop', '10:00', '11:00'),
    await scene.add('Workshop', '16:00', '17:00'),
  ];
  const ana = await scene.holder(morning, evening);
  const before = eventsIn(await download(ana));
  expect(new Set(before.map(({ UID }) => UID)).size).toBe(2);

  await scene.change(evening, { startsAt: '2027-03-18T17:00', endsAt: '2027-03-18T18:00' });
  expect(eventsIn(await download(ana))).toMatchObject([
    { UID: before[0]?.UID, SEQUENCE: '0', DTSTART: '20270318T090000Z' },
    { UID: before[1]?.UID, SEQUENCE: '1', DTSTART: '20270318T160000Z' },
  ]);
  await scene.change(morning, { cancelled: true });
  expect(eventsIn(await download(ana))).toMatchObject([
    { SEQUENCE: '1', STATUS: 'CANCELLED' },
    { STATUS: 'CONFIRMED' },
  ]);
});

test('in March, 6 April 09:00 in Vienna is 09:00 in the agenda and 07:00 UTC in the calendar', async () => {
  server.setTime('2027-03-10T09:00:00Z');
  const day = { startsAt: '2027-04-06T09:00', endsAt: '2027-04-06T10:00' };
  const scene = await Scene.open(server, { timezone: 'Europe/Vienna', ...day, startsAt: '2027-03-27T09:00' });
  const winter = await scene.add('Winter', '', '', { startsAt: '2027-03-27T09:00', endsAt: '2027-03-27T10:00' });
  const ana = await scene.holder(winter, await scene.add('Summer', '', '', day));
  const { items } = await ana.ok('GET /me/agenda');
  const shown = items.flatMap(({ event, entries }) => entries.map(({ session }) => clockTime(session.startsAt, event)));
  expect(shown).toEqual(['09:00', '09:00']);
  expect(eventsIn(await download(ana))).toMatchObject([
    { DTSTART: '20270327T080000Z' },
    { DTSTART: '20270406T070000Z' },
  ]);
});

test('text is escaped and folded at 75 octets, and waiting places are left out', async () => {
  const scene = await Scene.open(server);
  const title = `Risk; cost, and ${'李雷🎤'.repeat(20)}`;
  const ana = await scene.holder(await scene.add(title, '10:00', '11:00', { description: 'One\nBEGIN:VALARM' }));
  expect((await wait(ana, await scene.add('Full', '12:00', '13:00', { seats: 0 }))).status).toBe(201);
  const text = await download(ana);
  expect(text).toMatch(/END:VCALENDAR\r\n$/);
  expect(Math.max(...text.split('\r\n').map((line) => Buffer.byteLength(line)))).toBeLessThanOrEqual(75);
  expect(eventsIn(text)).toMatchObject([
    { SUMMARY: title.replace(/[;,]/g, '\\$&'), DESCRIPTION: 'National Congress 2027\\n\\nOne\\nBEGIN:VALARM' },
  ]);
});

test("the feed needs no sign-in, is its owner's alone, and ends when replaced or with the account", async () => {
  const scene = await Scene.open(server);
  const ana = await scene.holder(await scene.add('Hers', '10:00', '11:00'));
  await scene.holder(await scene.add('His', '10:00', '11:00'));
  const { url } = await ana.ok('GET /me/calendar-feed');
  expect(await ana.ok('GET /me/calendar-feed')).toEqual({ url });
  const feed = await fetch(url);
  expect(feed.headers.get('content-type')).toBe('text/calendar; charset=utf-8');
  expect(eventsIn(await feed.text())).toMatchObject([{ SUMMARY: 'Hers' }]);

  await ana.ok('DELETE /me/calendar-feed');
  const next = await ana.ok('GET /me/calendar-feed');
  expect([(await fetch(url)).status, (await fetch(next.url)).status]).toEqual([404, 200]);
  await ana.ok('DELETE /me');
  expect((await fetch(next.url)).status).toBe(404);
});
