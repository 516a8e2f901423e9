import { Socket as ServerSocket } from 'socket.io';
import type { Socket } from 'socket.io-client';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { serverForFile } from '../../testing';
import { type Role, ROLES } from '../../testing/audiences';
import { SOCKET_EVENTS } from '../../testing/scene/socket-events';
import { Person } from '../../testing/person';
import { buildScene, type Scene } from '../../testing/scene';
import { eventFields } from '../../testing/scene/cast';
import { about } from '../../testing/scene/records';
import { castRoles } from '../../testing/scene/roles';

const server = serverForFile({ realClock: true });
const MEMBERS = ROLES.filter((role) => role !== 'signed out');
const sockets = new Map<Role | 'friend', Socket>();
let scene: Scene;

beforeAll(async () => {
  scene = await buildScene(server);
  const people = await castRoles(scene);
  for (const role of MEMBERS) sockets.set(role, await people[role].connect());
  sockets.set('friend', await scene.friend.connect());
});
afterAll(() => sockets.forEach((socket) => socket.close()));

async function whoMay(attempt: (socket: Socket) => Promise<unknown>) {
  const allowed = [];
  for (const [role, socket] of sockets) if (await attempt(socket)) allowed.push(role);
  return allowed;
}
const whoMayFollow = (topic: string) => whoMay((socket) => socket.emitWithAck('follow', topic));

test('the server listens for no event that these tests leave out', async () => {
  const listen = vi.spyOn(ServerSocket.prototype, 'on');
  (await scene.attendee.connect()).close();
  const names = listen.mock.calls.map(([name]) => name).filter((name) => name !== 'error');
  listen.mockRestore();
  expect(names.sort()).toEqual(Object.keys(SOCKET_EVENTS).sort());
});

test('a socket needs a good auth token', async () => {
  const left = await scene.newMember();
  await left.ok('POST /auth/sign-out');
  for (const token of ['', 'made-up', left.token, scene.attendee.registration.qrToken])
    await expect(new Person(server, token).connect()).rejects.toMatchObject({ data: { code: 'SIGNED_OUT' } });
});

test('members follow an event, its staff its door, organizers a draft, and nobody a person', async () => {
  const draft = await scene.organizer.ok('POST /events', { body: eventFields() });
  expect(await whoMayFollow(`event:${scene.event.id}`)).toEqual([...MEMBERS, 'friend']);
  expect(await whoMayFollow(`door:${scene.event.id}`)).toEqual(['organizer', 'staff']);
  expect(await whoMayFollow(`door:${scene.fullEvent.id}`)).toEqual(['organizer']);
  expect(await whoMayFollow(`event:${draft.id}`)).toEqual(['organizer']);
  expect(await whoMayFollow(`user:${scene.attendee.id}`)).toEqual([]);
});

test('only its two people write in a chat or hear it, whatever the others follow', async () => {
  const heard: string[] = [];
  for (const [role, socket] of sockets) {
    await socket.emitWithAck('follow', `event:${scene.event.id}`);
    socket.on('message:new', () => heard.push(role));
  }
  const message = SOCKET_EVENTS['message:send'](scene);
  expect(await whoMay(async (socket) => (await socket.emitWithAck('message:send', message)).message)).toEqual([
    'friend',
  ]);
  // An acknowledgement arrives after all that was sent to its socket before it.
  await whoMayFollow('nothing');
  expect(heard).toEqual(['friend']);
});

test("unfollowing a topic ends its signals, and cannot end a person's own", async () => {
  const { staff, organizer, event } = scene;
  const socket = await staff.connect();
  sockets.set('staff', socket);
  const stale: string[] = [];
  socket.on('stale', ({ paths }) => stale.push(...paths));
  await socket.emitWithAck('follow', `event:${event.id}`);
  for (const topic of [`event:${event.id}`, `user:${staff.id}`]) socket.emit('unfollow', topic);
  await socket.emitWithAck('follow', 'nothing');

  await organizer.ok('DELETE /photos/:id', about(scene.photo));
  await staff.ok('POST /notifications/read');
  await expect.poll(() => stale).toContain('/notifications');
  expect(stale).not.toContain(`/events/${event.id}/photos`);
});
