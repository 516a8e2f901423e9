import { randomUUID } from 'node:crypto';
import { connectByScan } from '../../networking';
import type { Person } from '../../person';
import { by, type Examples, on } from '../example';
import { about, askToConnect } from '../records';
import type { Scene } from '../scene';

async function newConnection(scene: Scene): Promise<{ as: Person; params: { id: string } }> {
  const as = await scene.newArrival();
  return { as, ...about(await connectByScan(as, scene.friend)) };
}

export const networkingExamples = {
  'GET /events/:id/attendees': on('event', 'attendee'),
  'GET /people/:id': ({ attendee, friend, event }) => ({
    as: attendee,
    ...about(friend),
    query: { eventId: event.id },
  }),
  'POST /connections': async (scene) => ({
    as: await scene.newArrival(),
    body: { eventId: scene.event.id, qrToken: scene.friend.registration.qrToken },
  }),
  'GET /connections': by('friend'),
  'GET /connections/unread': by('friend'),
  'GET /connections/:id': on('connection', 'attendee'),
  'PATCH /connections/:id': async (scene) => ({
    as: scene.friend,
    ...about(await askToConnect(scene, await scene.newAttendee(), scene.friend)),
    body: { status: 'accepted' },
  }),
  'DELETE /connections/:id': newConnection,
  'GET /connections/:id/messages': on('connection', 'attendee'),
  'POST /connections/:id/messages': async (scene) => ({
    ...(await newConnection(scene)),
    body: { text: 'Good to meet you.', clientId: randomUUID() },
  }),
  'POST /connections/:id/read': ({ attendee, connection }) => ({
    as: attendee,
    ...about(connection),
    body: { position: 1 },
  }),

  'GET /me/blocks': by('attendee'),
  'PUT /me/blocks/:personId': async (scene) => ({
    as: scene.attendee,
    params: { personId: (await scene.newAttendee()).id },
  }),
  'DELETE /me/blocks/:personId': async (scene) => {
    const params = { personId: (await scene.newAttendee()).id };
    await scene.attendee.ok('PUT /me/blocks/:personId', { params });
    return { as: scene.attendee, params };
  },
  'POST /reports': async (scene) => ({
    as: await scene.newAttendee(),
    body: { personId: scene.friend.id, reason: 'Sends adverts.' },
  }),
  'GET /reports': by('organizer'),
  'PATCH /reports/:id': ({ organizer, report }) => ({ as: organizer, ...about(report), body: { status: 'closed' } }),
} satisfies Partial<Examples>;
