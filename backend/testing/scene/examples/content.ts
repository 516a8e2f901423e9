import { by, type Examples, on } from '../example';
import {
  about,
  addNews,
  addPhoto,
  addPicture,
  addPoll,
  addResource,
  answersTo,
  issueCertificate,
  LINK,
  NEWS,
  pollFields,
} from '../records';

export const contentExamples = {
  'GET /news': by('attendee'),
  'POST /news': ({ organizer, pictureUrl }) => ({ as: organizer, body: { ...NEWS, imageUrl: pictureUrl } }),
  'GET /events/:id/news': on('event', 'attendee'),
  'POST /events/:id/news': ({ organizer, event }) => ({ as: organizer, ...about(event), body: NEWS }),
  'GET /news/:id': on('news', 'organizer'),
  'PATCH /news/:id': ({ organizer, news }) => ({ as: organizer, ...about(news), body: NEWS }),
  'DELETE /news/:id': async (scene) => ({ as: scene.organizer, ...about(await addNews(scene)) }),

  'GET /events/:id/resources': on('event', 'attendee'),
  'POST /events/:id/resources': ({ organizer, event, documentUrl }) => ({
    as: organizer,
    ...about(event),
    body: { title: 'Handout', kind: 'file', url: documentUrl },
  }),
  'GET /resources/:id': on('resource', 'attendee'),
  'PATCH /resources/:id': ({ organizer, resource }) => ({ as: organizer, ...about(resource), body: LINK }),
  'DELETE /resources/:id': async (scene) => ({ as: scene.organizer, ...about(await addResource(scene)) }),

  'GET /events/:id/photos': on('event', 'attendee'),
  'POST /events/:id/photos': async ({ organizer, event }) => ({
    as: organizer,
    ...about(event),
    body: { url: await addPicture(organizer) },
  }),
  'DELETE /photos/:id': async (scene) => ({ as: scene.organizer, ...about(await addPhoto(scene)) }),

  'GET /events/:id/polls': on('event', 'attendee'),
  'POST /events/:id/polls': ({ organizer, event, session }) => ({
    as: organizer,
    ...about(event),
    body: { ...pollFields(), sessionId: session.id },
  }),
  'GET /polls/:id': on('poll', 'attendee'),
  'PATCH /polls/:id': async (scene) => ({
    as: scene.organizer,
    ...about(await addPoll(scene)),
    body: { ...pollFields(), sessionId: scene.session.id },
  }),
  'DELETE /polls/:id': async (scene) => ({ as: scene.organizer, ...about(await addPoll(scene)) }),
  'POST /polls/:id/responses': async (scene) => ({
    as: await scene.newAttendee(),
    ...about(scene.poll),
    body: answersTo(scene.poll),
  }),
  'GET /polls/:id/results': on('poll', 'attendee'),
  'GET /polls/:id/written-answers': on('poll', 'organizer'),
  'GET /sessions/:id/rating': on('pastSession', 'attendee'),
  'PUT /sessions/:id/rating': ({ attendee, pastSession }) => ({
    as: attendee,
    ...about(pastSession),
    body: { value: 4 },
  }),
  'GET /events/:id/ratings': on('event', 'organizer'),

  'GET /me/certificates': by('attendee'),
  'GET /certificates/:id/pdf': on('certificate', 'attendee'),
  'DELETE /certificates/:id': async (scene) => ({
    as: scene.organizer,
    ...about(await issueCertificate(scene, scene.friend)),
  }),
  'GET /events/:id/certificates': on('event', 'organizer'),
  'GET /events/:id/certificates/summary': on('event', 'organizer'),
  'POST /events/:id/certificates/issue': on('event', 'organizer'),
} satisfies Partial<Examples>;
