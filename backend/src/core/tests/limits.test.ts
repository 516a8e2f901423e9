import { request } from 'node:http';
import { SHORT_CODE_ALPHABET } from '@event-companion/contract/shared/codes';
import { eq } from 'drizzle-orm';
import { expect, onTestFinished, test, vi } from 'vitest';
import { serverForFile } from '../../../testing';
import type { Person } from '../../../testing/person';
import { media } from '../../domains/media/tables';
import { Limits } from '../limits';
import { unavailable } from '../refusal';

const server = serverForFile();

async function statusesOf(tries: number, attempt: (index: number) => Promise<{ status: number }>) {
  const answers = await Promise.all(Array.from({ length: tries }, (_, index) => attempt(index)));
  return answers.map((answer) => answer.status);
}
const count = (statuses: number[], wanted: number) => statuses.filter((status) => status === wanted).length;

test('guessing and floods stop the one person, and not their neighbour at the same address', async () => {
  const event = await server.createEvent();
  const [flooder, neighbour] = [await server.attendee(event), await server.attendee(event)];
  const guess = (person: Person, index: number) =>
    person.call('POST /attendance', { body: { code: SHORT_CODE_ALPHABET[index]!.repeat(8) } });
  const enquiry = { eventId: event.id, company: 'Acme', contactName: 'Ana', email: 'ana@example.org' };
  const enquire = (person: Person, index: number) =>
    person.call('POST /enquiries', { body: { ...enquiry, message: `Offer ${index}` } });

  expect(count(await statusesOf(24, (index) => guess(flooder, index)), 429)).toBe(4);
  expect(count(await statusesOf(34, (index) => enquire(flooder, index)), 429)).toBe(4);
  for (const { registration } of [flooder, neighbour])
    await server.organizer.ok('POST /checkins', { body: { eventId: event.id, qrToken: registration.qrToken } });
  const { id } = await flooder.ok('POST /connections', {
    body: { eventId: event.id, qrToken: neighbour.registration.qrToken },
  });
  const chat = (person: Person) =>
    person.call('POST /connections/:id/messages', { params: { id }, body: { text: 'Hi' } });
  expect(count(await statusesOf(34, () => chat(flooder)), 429)).toBe(4);
  expect((await chat(neighbour)).status).toBe(201);
  expect((await guess(flooder, 0)).body.message).toBe('Too many tries. Try again in 10 minutes.');
  expect((await guess(neighbour, 0)).status).toBe(422);
  expect((await enquire(neighbour, 0)).status).toBe(201);
});

test('a code tried as a room and then as a person costs one try if wrong, and none if right or unanswered', async () => {
  const limits = new Limits();
  const guess = (code: string, found?: string) => limits.guess('ana', code, async () => found);
  for (let index = 0; index < 50; index++) {
    await guess(`right-${index}`);
    await guess(`right-${index}`, 'a person');
    await expect(limits.guess('ana', 'any', () => Promise.reject(new Error('Outage')))).rejects.toThrow('Outage');
  }
  for (let index = 0; index < 20; index++) {
    // A code known to be right earns nothing back for other misses.
    await guess('known', 'a person');
    await guess(`wrong-${index}`);
    await guess(`wrong-${index}`);
  }
  await expect(guess('known', 'a person')).rejects.toMatchObject({ status: 429 });
});

/** So that a slow machine does not reach the next minute's allowance. */
function stopTheClock() {
  vi.useFakeTimers({ toFake: ['Date', 'setTimeout'] });
  onTestFinished(() => void vi.useRealTimers());
}

test('a flood of refused calls closes that route to that address alone', async () => {
  stopTheClock();
  const call = (url: string, remoteAddress: string, forwardedFor = '') =>
    server.app
      .inject({ url: `/api/v1${url}`, remoteAddress, headers: forwardedFor ? { 'x-forwarded-for': forwardedFor } : {} })
      .then(({ statusCode }) => statusCode);
  const [flooder, proxy] = ['203.0.113.7', '127.0.0.1'];
  let refused = 0;
  while (refused < 7000 && (await call('/media/none', proxy, flooder)) === 404) refused++;
  expect(refused).toBe(6000);

  expect(await call('/media/none', flooder, '203.0.113.8')).toBe(429);
  expect(await call('/media/none', proxy, '203.0.113.8')).toBe(404);
  expect(await call('/chapter', flooder)).toBe(200);
});

test('2,000 people at one address may each call a public route every second, through an outage too', async () => {
  stopTheClock();
  const limits = new Limits();
  const call = () => limits.publicCall('GET /chapter', 'venue', () => Promise.reject(outage)).catch((error) => error);
  const outage = unavailable();
  let answered = 0;
  while (answered < 130_000 && (await call()) === outage) answered++;
  expect(answered).toBe(2000 * 60);
});

const NOTE = { query: { kind: 'document' }, file: { name: 'note.txt', content: 'A note' } } as const;

test('a person has six uploads under way at most, and one that breaks off gives its place back', async () => {
  const [person, neighbour] = [await server.signIn(), await server.signIn()];
  const headers = { authorization: `Bearer ${person.token}`, 'content-type': 'multipart/form-data; boundary=edge' };
  const answers: number[] = [];
  const stalled = Array.from({ length: 7 }, () => {
    const call = request(`${server.url}/api/v1/media`, { method: 'POST', headers }, ({ statusCode = 0 }) =>
      answers.push(statusCode),
    );
    call
      .on('error', () => undefined)
      .write('--edge\r\ncontent-disposition: form-data; name="file"; filename="a"\r\n\r\nx');
    return call;
  });
  await expect.poll(() => answers, { timeout: 10_000 }).toEqual([429]);
  expect((await person.call('POST /media', NOTE)).body.message).toContain('Too many uploads at once');
  await neighbour.ok('POST /media', NOTE);

  for (const call of stalled) call.destroy();
  const sixAtOnce = () => statusesOf(6, () => person.call('POST /media', NOTE));
  await expect.poll(sixAtOnce, { timeout: 10_000 }).toEqual(Array(6).fill(201));
});

test('a member stores 250 MB a day, and an organizer any amount', async () => {
  const member = await server.signIn();
  for (const person of [member, server.organizer]) {
    await person.ok('POST /media', NOTE);
    const nearlyAll = 250 * 1024 * 1024 - NOTE.file.content.length;
    await server.database.db.update(media).set({ sizeBytes: nearlyAll }).where(eq(media.uploaderId, person.id));
    await person.ok('POST /media', NOTE);
  }
  expect(await member.call('POST /media', NOTE)).toMatchObject({
    status: 429,
    body: { message: expect.stringContaining('250 MB') },
  });
  await server.organizer.ok('POST /media', NOTE);
  server.setTime('2027-02-02T09:01:00Z');
  await member.ok('POST /media', NOTE);
});
