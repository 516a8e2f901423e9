import { SHORT_CODE_ALPHABET } from '@event-companion/contract/shared/codes';
import { expect, test } from 'vitest';
import { serverForFile } from '../../../testing';
import type { Person } from '../../../testing/person';
import { Limits } from '../limits';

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
