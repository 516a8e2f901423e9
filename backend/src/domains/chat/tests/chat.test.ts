import { randomUUID } from 'node:crypto';
import type { ChatMessage, SendReceipt } from '@event-companion/contract';
import { expect, onTestFinished, test } from 'vitest';
import { hasPostgres, serverForFile } from '../../../../testing';
import { connectByScan, networker } from '../../../../testing/networking';
import type { Person } from '../../../../testing/person';
import { messages } from '../tables';

const server = serverForFile();

async function online(person: Person) {
  const socket = await person.connect();
  onTestFinished(() => void socket.close());
  const heard: ChatMessage[] = [];
  socket.on('message:new', (message: ChatMessage) => heard.push(message));
  const send = (message: unknown): Promise<SendReceipt> => socket.emitWithAck('message:send', message);
  return { socket, heard, send };
}

async function scene() {
  const event = await server.createEvent();
  const [ana, ben] = [await networker(server, event), await networker(server, event)];
  const { id } = await connectByScan(ana, ben);
  return { event, ana, ben, connectionId: id, params: { id } };
}

const history = async (person: Person, id: string) =>
  (await person.ok('GET /connections/:id/messages', { params: { id } })).items;

test('a message is stored before it is delivered, under the sender of the auth token, to its two people only', async () => {
  const { event, ana, ben, connectionId } = await scene();
  const [a, b, other] = [await online(ana), await online(ben), await online(await networker(server, event))];
  const storedOnArrival = new Promise((resolve) =>
    b.socket.once('message:new', () => resolve(history(ben, connectionId))),
  );
  const receipt = await a.send({ connectionId, text: ' Hello ', senderId: ben.id });
  const message = { senderId: ana.id, text: 'Hello', position: 1 };
  expect(receipt).toMatchObject({ message });
  expect(await storedOnArrival).toMatchObject([message]);
  expect(a.heard).toMatchObject([message]);

  // The answer travels behind anything that was sent to this socket before.
  expect(await other.send({ connectionId, text: 'Me too' })).toMatchObject({ status: 404 });
  expect(other.heard).toEqual([]);
  expect((await server.organizer.call('GET /connections/:id/messages', { params: { id: connectionId } })).status).toBe(
    404,
  );
});

test('a message sent again on a new socket is stored and delivered once', async () => {
  const { ana, ben, connectionId } = await scene();
  const outgoing = { connectionId, text: 'Hello', clientId: randomUUID() };
  const [first, second] = [await online(ana), await online(ana)];
  expect(await second.send(outgoing)).toEqual(await first.send(outgoing));
  expect([(await history(ben, connectionId)).length, first.heard.length]).toEqual([1, 1]);
});

test('the connection is checked on every send', async () => {
  const { event, ana, ben, connectionId, params } = await scene();
  const a = await online(ana);
  expect(await a.send({ connectionId, text: 'Hello' })).toHaveProperty('message');
  await ben.ok('DELETE /connections/:id', { params });
  expect(await a.send({ connectionId, text: 'Removed' })).toMatchObject({ status: 404 });

  const { id } = await ana.ok('POST /connections', { body: { eventId: event.id, addresseeId: ben.id } });
  expect(await a.send({ connectionId: id, text: 'Pending' })).toMatchObject({ refusal: { code: 'NOT_CONNECTED' } });
  await ben.ok('PATCH /connections/:id', { params: { id }, body: { status: 'accepted' } });
  expect(await a.send({ connectionId: id, text: 'Accepted' })).toMatchObject({ message: { position: 1 } });
  await ben.ok('PUT /me/blocks/:personId', { params: { personId: ana.id } });
  expect(await a.send({ connectionId: id, text: 'Blocked' })).toMatchObject({ status: 404 });
});

test('what is no message is refused, a flood is slowed, and the rest keep their order', async () => {
  const { ana, ben, connectionId } = await scene();
  const a = await online(ana);
  for (const wrong of [null, 'Hello', { connectionId, text: ' ' }, { connectionId, text: 'x'.repeat(5000) }])
    expect(await a.send(wrong)).toMatchObject({ status: 422 });
  const texts = Array.from({ length: 31 }, (_, index) => String(index));
  const receipts = await Promise.all(texts.map((text) => a.send({ connectionId, text })));
  expect(receipts.at(-1)).toMatchObject({ status: 429 });
  expect((await history(ben, connectionId)).map(({ text }) => text).reverse()).toEqual(texts.slice(0, 30));
});

test('history pages from the newest, and unread marks follow what was read', async () => {
  const { ana, ben, connectionId, params } = await scene();
  const positions = Array.from({ length: 60 }, (_, index) => 60 - index);
  const sent = { connectionId, senderId: ana.id, createdAt: new Date() };
  await server.database.db
    .insert(messages)
    .values(positions.map((position) => ({ ...sent, position, text: `${position}` })));
  const first = await ben.ok('GET /connections/:id/messages', { params });
  await ana.ok('POST /connections/:id/messages', { params, body: { text: 'Between pages' } });
  const second = await ben.ok('GET /connections/:id/messages', { params, query: { cursor: first.nextCursor! } });
  expect([...first.items, ...second.items].map(({ position }) => position)).toEqual(positions);

  const unread = async (person: Person) => [
    (await person.ok('GET /connections/:id', { params })).unread,
    (await person.ok('GET /connections/unread')).count,
  ];
  await ana.ok('POST /connections/:id/read', { params, body: { position: 61 } });
  expect([await unread(ana), await unread(ben)]).toEqual([
    [0, 0],
    [61, 1],
  ]);
  await ben.ok('POST /connections/:id/read', { params, body: { position: 60 } });
  expect(await unread(ben)).toEqual([1, 1]);
  await ben.ok('POST /connections/:id/read', { params, body: { position: 61 } });
  expect(await unread(ben)).toEqual([0, 0]);
});

test.runIf(hasPostgres)('messages that cross get one order, without gaps', async () => {
  const { ana, ben, params } = await scene();
  const senders = Array.from({ length: 16 }, (_, index) => (index % 2 ? ana : ben));
  await Promise.all(
    senders.map((person) => person.ok('POST /connections/:id/messages', { params, body: { text: 'Hi' } })),
  );
  expect((await history(ana, params.id)).map(({ position }) => position)).toEqual(
    senders.map((_, index) => 16 - index),
  );
});
