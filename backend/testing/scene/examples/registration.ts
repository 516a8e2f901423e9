import { randomUUID } from 'node:crypto';
import type { Person } from '../../person';
import { eventFields, newAddress } from '../cast';
import { by, type Examples, on } from '../example';
import { about } from '../records';
import type { Scene } from '../scene';

const CONSENT = { body: { consent: true } } as const;

async function newWaiter(scene: Scene): Promise<Person> {
  const person = await scene.newMember();
  await person.ok('POST /events/:id/waitlist', { ...about(scene.fullEvent), ...CONSENT });
  return person;
}

async function ownRegistration(scene: Scene): Promise<{ as: Person; params: { id: string } }> {
  const as = await scene.newAttendee();
  return { as, ...about(as.registration) };
}

export const registrationExamples = {
  'GET /events': by('attendee'),
  'POST /events': ({ organizer, pictureUrl }) => ({
    as: organizer,
    body: { ...eventFields(), description: 'Two days.', capacity: 500, coverUrl: pictureUrl, status: 'draft' },
  }),
  'GET /events/:id': on('event', 'attendee'),
  'PATCH /events/:id': ({ organizer, event }) => ({
    as: organizer,
    ...about(event),
    body: { description: 'Two days of talks and workshops.' },
  }),
  'GET /events/:id/event.ics': on('event', 'attendee'),

  'POST /events/:id/registrations': async (scene) => ({
    as: await scene.newMember(),
    ...about(scene.event),
    ...CONSENT,
  }),
  'GET /me/registrations': by('attendee'),
  'DELETE /registrations/:id': ownRegistration,
  'POST /registrations/:id/code': ownRegistration,
  'PATCH /registrations/:id': ({ organizer, friend }) => ({
    as: organizer,
    ...about(friend.registration),
    body: { type: 'general' },
  }),
  'GET /registrations/:id/credential.pdf': ({ attendee }) => ({ as: attendee, ...about(attendee.registration) }),

  'POST /events/:id/waitlist': async (scene) => ({
    as: await scene.newMember(),
    ...about(scene.fullEvent),
    ...CONSENT,
  }),
  'DELETE /events/:id/waitlist/mine': async (scene) => ({ as: await newWaiter(scene), ...about(scene.fullEvent) }),
  'DELETE /events/:id/waitlist/:userId': async (scene) => ({
    as: scene.organizer,
    params: { id: scene.fullEvent.id, userId: (await newWaiter(scene)).id },
  }),
  'GET /me/waitlist': by('attendee'),
  'GET /events/:id/waitlist': on('fullEvent', 'organizer'),

  'GET /events/:id/registrations': on('event', 'staff'),
  'GET /events/:id/registrations/counts': on('event', 'staff'),
  'GET /events/:id/registrations.csv': on('event', 'organizer'),
  'GET /events/:id/registrations.xlsx': on('event', 'organizer'),
  'POST /events/:id/registrations/import': ({ organizer, event }) => ({
    as: organizer,
    ...about(event),
    body: { mapping: { name: 'Name', email: 'E-mail', company: 2 } },
    file: { name: 'people.csv', content: `Name,E-mail,Company\nInés Mora,${newAddress()},Altamar\n` },
  }),
  'GET /events/:id/staff': on('event', 'organizer'),
  'POST /events/:id/staff': ({ organizer, event }) => ({
    as: organizer,
    ...about(event),
    body: { email: newAddress() },
  }),
  'DELETE /events/:id/staff/:userId': async ({ organizer, event }) => {
    const { userId } = await organizer.ok('POST /events/:id/staff', { ...about(event), body: { email: newAddress() } });
    return { as: organizer, params: { id: event.id, userId } };
  },

  'POST /checkins': async (scene) => ({
    as: scene.staff,
    body: { eventId: scene.event.id, qrToken: (await scene.newAttendee()).registration.qrToken, scanId: randomUUID() },
  }),
  'DELETE /registrations/:id/checkin': async (scene) => ({
    as: scene.staff,
    ...about((await scene.newArrival()).registration),
  }),
  'DELETE /events/:id/scans/:scanId': ({ staff, event }) => ({
    as: staff,
    params: { id: event.id, scanId: randomUUID() },
  }),
  'POST /events/:id/walk-ins': ({ staff, event }) => ({
    as: staff,
    ...about(event),
    body: { name: 'Walter Inn', email: newAddress(), company: 'Altamar', scanId: randomUUID() },
  }),
  'GET /events/:id/door': on('event', 'staff'),
  'GET /events/:id/door-list': on('event', 'staff'),
  'GET /events/:id/door-list.pdf': on('event', 'organizer'),
  'GET /events/:id/scans': on('event', 'organizer'),
  'GET /events/:id/arrivals': on('event', 'organizer'),
} satisfies Partial<Examples>;
