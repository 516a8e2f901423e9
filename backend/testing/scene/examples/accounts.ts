import { randomUUID } from 'node:crypto';
import { PHONE_RETURN_URL } from '@event-companion/contract/shared/sign-in';
import { picture } from '../../picture';
import { newAddress } from '../cast';
import { by, type Examples, on } from '../example';
import { about, addPicture } from '../records';

export const accountExamples = {
  'GET /health': by('stranger'),
  'GET /chapter': by('stranger'),
  'GET /openapi.json': by('stranger'),
  'GET /timezones': by('attendee'),

  'GET /auth/google/start': ({ stranger }) => ({
    as: stranger,
    needsGoogle: true,
    query: { redirect_uri: PHONE_RETURN_URL, state: 'state-of-the-app', code_challenge: 'c'.repeat(43) },
  }),
  'GET /auth/google/callback': ({ stranger }) => ({
    as: stranger,
    needsGoogle: true,
    query: { state: 'sealed-state', code: 'code-from-google' },
  }),
  'POST /auth/google/token': ({ stranger }) => ({
    as: stranger,
    needsGoogle: true,
    body: { code: 'sealed-code', verifier: 'v'.repeat(43) },
  }),
  'POST /auth/google': ({ stranger }) => ({ as: stranger, body: { idToken: newAddress() } }),
  'POST /auth/sign-out': async (scene) => ({ as: await scene.newMember() }),

  'GET /me': by('attendee'),
  'PATCH /me': async (scene) => {
    const as = await scene.newAttendee();
    const work = { title: 'Director', company: 'Altamar', phone: '+34600123456' };
    const socials = [{ network: 'Website', url: 'https://example.org/ana' }];
    return {
      as,
      body: { name: 'Ana Díaz', ...work, socials, photoUrl: await addPicture(as), networkingVisible: true },
    };
  },
  'DELETE /me': async (scene) => ({ as: await scene.newArrival() }),

  'GET /organizers': by('organizer'),
  'POST /organizers': ({ organizer }) => ({ as: organizer, body: { email: newAddress() } }),
  'DELETE /organizers/:id': async ({ organizer }) => ({
    as: organizer,
    ...about(await organizer.ok('POST /organizers', { body: { email: newAddress() } })),
  }),

  'POST /media': async (scene) => ({
    as: await scene.newMember(),
    query: { kind: 'picture' },
    file: { name: 'portrait.jpg', content: await picture(400, 300) },
  }),
  'GET /media/:name': ({ stranger, pictureUrl }) => ({
    as: stranger,
    params: { name: pictureUrl.slice(pictureUrl.lastIndexOf('/') + 1) },
    query: { w: 320 },
  }),

  'GET /notifications': by('attendee'),
  'POST /notifications/:id/read': on('notification', 'attendee'),
  'POST /notifications/read': by('friend'),
  'POST /devices': ({ attendee }) => ({ as: attendee, body: { token: `device-${randomUUID()}`, platform: 'android' } }),
  'DELETE /devices': by('attendee'),
  'POST /events/:id/announcements': ({ organizer, event }) => ({
    as: organizer,
    ...about(event),
    body: { title: 'Lunch', body: 'Lunch is served on the terrace.' },
  }),
} satisfies Partial<Examples>;
