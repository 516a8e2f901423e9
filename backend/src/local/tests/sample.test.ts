import { readdirSync } from 'node:fs';
import { Temporal } from 'temporal-polyfill';
import { expect, test } from 'vitest';
import { serverForFile } from '../../../testing';
import { workspaceForFile } from '../../../testing/command';
import { Person } from '../../../testing/person';
import { daytimeZone } from '../sample/daytime-zone';

const server = serverForFile();
const workspace = workspaceForFile();

test.each(['--data-dir', '--database-url'])('the sample is never put into what %s names', async (flag) => {
  const { code, output } = await workspace.run(['local', '--sample', flag, 'kept']);
  expect(output).toContain(`'--sample' cannot be used with option '${flag}`);
  expect([code, readdirSync(workspace.directory)]).toEqual([1, []]);
});

test('it is the middle of the day at the congress, whatever the hour at home', () => {
  for (const day of ['2027-01-15', '2027-07-15']) {
    for (let minutes = 0; minutes < 24 * 60; minutes += 30) {
      const now = Temporal.Instant.from(`${day}T00:00Z`).add({ minutes });
      const { hour } = now.toZonedDateTimeISO(daytimeZone(new Date(now.epochMilliseconds), 'Europe/Madrid'));
      expect([10, 11, 12, 13, 14, 15]).toContain(hour);
    }
  }
  expect(daytimeZone(new Date('2027-01-15T11:00Z'), 'Europe/Madrid')).toBe('Europe/Madrid');
});

test('the sample is live in the middle of the night, and each one-tap person has their role', async () => {
  const now = '2027-03-28T00:30:00.000Z';
  server.setTime(now);
  const sample = await server.fillSample();
  const params = { id: sample.eventId };
  expect(server.now).toEqual(new Date(now));

  const people = [];
  for (const role of ['attendee', 'organizer', 'staff', 'speaker', 'sponsor']) {
    people.push(await server.stranger.ok('POST /auth/google', { body: { idToken: `${role}@example.org` } }));
  }
  expect(people.map(({ user }) => [user.role, user.profileComplete, ...user.duties.map(({ kind }) => kind)])).toEqual([
    ['attendee', true],
    ['organizer', true],
    ['attendee', true, 'staff'],
    ['attendee', true, 'speaker'],
    ['attendee', true, 'sponsor'],
  ]);

  const ana = new Person(server, people[0]?.token);
  const statuses = (await server.organizer.ok('GET /events')).items.map(({ status }) => status);
  expect(statuses).toEqual(['draft', 'published', 'published', 'live', 'ended']);
  const { items: sessions } = await ana.ok('GET /events/:id/sessions', { params });
  const phases = sessions.map(({ startsAt, endsAt }) => (endsAt <= now ? 'ended' : startsAt <= now ? 'on' : 'to come'));
  expect(new Set(phases)).toEqual(new Set(['ended', 'on', 'to come']));
  expect(sessions.find(({ id }) => id === sample.fullSessionId)?.seatsLeft).toBe(0);
  expect((await ana.ok('GET /me/certificates')).items).toHaveLength(1);
  const { checkedIn, expected } = await server.organizer.ok('GET /events/:id/registrations/counts', { params });
  expect([checkedIn > 60, expected > 30, checkedIn + expected > 100]).toEqual([true, true, true]);
}, 120_000);
