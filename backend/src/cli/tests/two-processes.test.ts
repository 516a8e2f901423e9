import { renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Event } from '@event-companion/contract';
import { SHORT_CODE_ALPHABET } from '@event-companion/contract/shared/codes';
import type { Socket } from 'socket.io-client';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { type ServerProcess, TOMORROW, workspaceForFile } from '../../../testing/command';
import { createDatabase, hasPostgres } from '../../../testing/databases';
import { Person } from '../../../testing/person';
import { startPostgres, type ThrowawayPostgres } from '../../../testing/throwaway-postgres';
import { openPostgres } from '../../adapters/postgres-database';

const workspace = workspaceForFile();
const PATIENTLY = { timeout: 30_000 };

// Processes rarely start closely enough together to collide, so this race is run between pools.
test.runIf(hasPostgres)('servers that start together on an empty database take turns to migrate it', async () => {
  const url = await createDatabase();
  const opened = await Promise.allSettled(Array.from({ length: 4 }, async () => (await openPostgres(url)).close()));
  expect(opened.filter(({ status }) => status === 'rejected')).toEqual([]);
});

describe.runIf(hasPostgres)('two processes on one PostgreSQL and one media directory', () => {
  let postgres: ThrowawayPostgres;
  let one: ServerProcess;
  let two: ServerProcess;
  let event: Event;

  beforeAll(async () => {
    postgres = await startPostgres(['fsync=off']);
    const start = () => workspace.start(['local', '--data-dir', 'shared', '--database-url', postgres.url]);
    [one, two] = await Promise.all([start(), start()]);
    event = await one.createEvent(TOMORROW);
  });
  afterAll(() => postgres.remove());

  const onTwo = (person: Person) => new Person(two, person.token);
  const next = (socket: Socket, name: string) => new Promise((resolve) => socket.once(name, resolve));
  const checkIn = (qrToken: string) => two.organizer.ok('POST /checkins', { body: { eventId: event.id, qrToken } });

  async function connected(person: Person) {
    const socket = await person.connect();
    onTestFinished(() => void socket.close());
    return socket;
  }

  test('a credential from one is good at the other, and chat crosses both ways', async () => {
    const [ana, ben] = [await one.attendee(event), await one.attendee(event)];
    for (const person of [ana, ben]) await checkIn(person.registration.qrToken);
    const body = { eventId: event.id, qrToken: ben.registration.qrToken };
    const { id: connectionId } = await ana.ok('POST /connections', { body });
    const [anaSocket, benSocket] = [await connected(ana), await connected(onTwo(ben))];

    // The second is too large for NOTIFY, and goes through the attachments table.
    for (const [from, to, text] of [
      [anaSocket, benSocket, 'Coffee?'],
      [benSocket, anaSocket, '\u0001'.repeat(1900)],
    ] as const) {
      const heard: unknown[] = [];
      to.on('message:new', (message) => heard.push(message));
      await from.emitWithAck('message:send', { connectionId, text });
      await expect.poll(() => heard, PATIENTLY).toContainEqual(expect.objectContaining({ text }));
    }
  });

  test('live seat counts cross, and a cached programme follows a change made in the other', async () => {
    const params = { id: event.id };
    const body = { ...TOMORROW, title: 'Keynote', room: 'Hall', seats: 10 };
    const session = await one.organizer.ok('POST /events/:id/sessions', { params, body });
    const titles = async () =>
      (await two.organizer.ok('GET /events/:id/sessions', { params })).items.map((s) => s.title);
    expect(await titles()).toEqual(['Keynote']);
    await one.organizer.ok('PATCH /sessions/:id', { params: { id: session.id }, body: { title: 'Opening' } });
    expect(await titles()).toEqual(['Opening']);

    const socket = await connected(two.organizer);
    const counts: unknown[] = [];
    socket.on('session:seats', (signal) => counts.push(...signal.counts));
    await socket.emitWithAck('follow', `event:${event.id}`);
    await (await one.attendee(event)).ok('POST /sessions/:id/bookings', { params: { id: session.id }, body: {} });
    await expect.poll(() => counts, PATIENTLY).toContainEqual({ sessionId: session.id, seatsLeft: 9, waiting: 0 });
  });

  test('signing out in one ends the token and its socket in the other', async () => {
    const member = await one.signIn();
    const dropped = next(await connected(onTwo(member)), 'disconnect');
    await member.ok('POST /auth/sign-out');
    expect(await dropped).toBe('io server disconnect');
    expect((await onTwo(member).call('GET /me')).status).toBe(401);
  });

  test('wrong codes count in both, and a code found at its second try counts in neither', async () => {
    const [guesser, friend] = [await one.attendee(event), await one.attendee(event)];
    for (const person of [guesser, friend]) await checkIn(person.registration.qrToken);
    const guess = async (person: Person, code: string) =>
      (await person.call('POST /attendance', { body: { code } })).status;
    const wrong = [...SHORT_CODE_ALPHABET].map((letter) => letter.repeat(8));
    const { shortCode } = friend.registration;
    await guess(guesser, shortCode);
    await guesser.ok('POST /connections', { body: { eventId: event.id, shortCode } });
    for (const code of wrong.slice(0, 19)) await guess(guesser, code);

    // Signals cross in order, so once this one has, the other process has heard of every guess.
    const socket = await connected(onTwo(guesser));
    const crossed = new Promise((resolve) => socket.on('stale', ({ paths }) => paths.includes('/me') && resolve(true)));
    await guesser.ok('PATCH /me', { body: { title: 'Director' } });
    await crossed;
    expect([await guess(onTwo(guesser), wrong[19]!), await guess(onTwo(guesser), wrong[20]!)]).toEqual([422, 429]);
  });

  test('while media storage fails, files are a 503 and the rest works; afterwards both serve them', async () => {
    const upload = () =>
      one.organizer.call('POST /media', { query: { kind: 'document' }, file: { name: 'a.txt', content: 'Agenda' } });
    const { url } = (await upload()).body;
    const media = join(workspace.directory, 'shared/media');
    renameSync(media, `${media}-away`);
    writeFileSync(media, '');
    expect(await upload()).toMatchObject({ status: 503, body: { message: expect.stringContaining('File storage') } });
    expect((await fetch(two.url + url)).status).toBe(503);
    await checkIn((await one.attendee(event)).registration.qrToken);

    rmSync(media);
    renameSync(`${media}-away`, media);
    expect((await upload()).status).toBe(201);
    expect(await (await fetch(two.url + url)).text()).toBe('Agenda');
  });

  test('a PostgreSQL restart in a rush gives only 503s, signs nobody out, and signals cross again', async () => {
    const member = await one.signIn();
    const toldToReconnect = next(await connected(onTwo(member)), 'disconnect');
    const health = async () => (await one.stranger.call('GET /health')).status;
    const save = async () => (await member.call('PATCH /me', { body: { title: 'Director' } })).status;
    const statuses = new Set<number>();
    let rushing = true;
    const rush = Array.from({ length: 8 }, async () => {
      while (rushing) statuses.add(await save());
    });

    await expect.poll(() => statuses.has(200), PATIENTLY).toBe(true);
    postgres.stop();
    await expect.poll(health, PATIENTLY).toBe(503);
    expect((await member.call('GET /me')).body.code).toBe('UNAVAILABLE');
    postgres.start();
    await expect.poll(health, PATIENTLY).toBe(200);
    rushing = false;
    await Promise.all(rush);
    expect([...statuses].sort()).toEqual([200, 503]);

    expect(await toldToReconnect).toBe('transport close');
    const socket = await connected(onTwo(member));
    let heard = false;
    socket.on('stale', () => (heard = true));
    await expect.poll(async () => (await save()) === 200 && heard, PATIENTLY).toBe(true);
    expect(one.command.output).not.toMatch(/Director|@example/);
    expect(await Promise.all([one.command.stop(), two.command.stop()])).toEqual([0, 0]);
  });
});
