import type { SessionBooking } from '@event-companion/contract';
import { localDay } from '@event-companion/contract/shared/local-time';
import type { Person } from '../../person';
import { inHours } from '../cast';
import { by, type Example, type Examples, on } from '../example';
import { about, addSpeaker, sessionFields } from '../records';
import type { Scene } from '../scene';

async function newBooking(scene: Scene): Promise<{ holder: Person; booking: SessionBooking }> {
  const holder = await scene.newAttendee();
  return { holder, booking: await holder.ok('POST /sessions/:id/bookings', { ...about(scene.session), body: {} }) };
}

const linksOf = ({ speakerProfile, sponsor }: Scene): { speakerIds: string[]; sponsorId: string } => ({
  speakerIds: [speakerProfile.id],
  sponsorId: sponsor.id,
});

const newSession = (scene: Scene): Example<'POST /events/:id/sessions'> => ({
  as: scene.organizer,
  ...about(scene.event),
  body: { ...sessionFields(30), seats: 40, ...linksOf(scene) },
});

const changedSession = (scene: Scene): Example<'PATCH /sessions/:id'> => ({
  as: scene.organizer,
  ...about(scene.session),
  body: { description: 'A talk, with time for questions.', ...linksOf(scene) },
});

export const programmeExamples = {
  'GET /events/:id/sessions': on('event', 'attendee'),
  'GET /events/:id/programme': on('event', 'attendee'),
  'GET /events/:id/programme/descriptions': on('event', 'attendee'),
  'GET /events/:id/seats': on('event', 'attendee'),
  'GET /events/:id/sessions.csv': on('event', 'organizer'),
  'GET /events/:id/sessions.xlsx': on('event', 'organizer'),
  'POST /events/:id/sessions': newSession,
  'POST /events/:id/sessions/check': newSession,
  'POST /events/:id/sessions/import': ({ organizer, event }) => ({
    as: organizer,
    ...about(event),
    body: { cancelMissing: false },
    file: {
      name: 'programme.csv',
      content: `Title,Room,Start,End,Speakers\nClosing words,Hall B,${inHours(40)},${inHours(41)},Tom Berg\n`,
    },
  }),
  'GET /sessions/:id': on('session', 'attendee'),
  'PATCH /sessions/:id': changedSession,
  'POST /sessions/:id/check': changedSession,

  'GET /events/:id/speakers': on('event', 'attendee'),
  'POST /events/:id/speakers': async (scene) => ({
    as: scene.organizer,
    ...about(scene.event),
    body: {
      name: 'Tom Berg',
      bio: 'Builds bridges.',
      photoUrl: scene.pictureUrl,
      userId: (await scene.newMember()).id,
    },
  }),
  'GET /speakers/:id': on('speakerProfile', 'attendee'),
  'PATCH /speakers/:id': ({ speaker, speakerProfile }) => ({
    as: speaker,
    ...about(speakerProfile),
    body: { bio: 'Leads large programmes.', socials: [{ network: 'Website', url: 'https://example.org/sara' }] },
  }),
  'DELETE /speakers/:id': async (scene) => ({ as: scene.organizer, ...about(await addSpeaker(scene)) }),
  'GET /sessions/:id/questions': on('session', 'attendee'),
  'GET /speakers/:id/questions': on('speakerProfile', 'speaker'),
  'POST /sessions/:id/questions': async (scene) => ({
    as: await scene.newAttendee(),
    ...about(scene.session),
    body: { text: 'What would you do differently?' },
  }),
  'PUT /questions/:id/answer': ({ speaker, question }) => ({
    as: speaker,
    ...about(question),
    body: { answer: 'Yes.' },
  }),
  'PATCH /questions/:id': ({ organizer, question }) => ({ as: organizer, ...about(question), body: { hidden: false } }),

  'POST /sessions/:id/bookings': async (scene) => ({
    as: await scene.newAttendee(),
    ...about(scene.session),
    body: {},
  }),
  'GET /events/:id/bookings/mine': on('event', 'attendee'),
  'DELETE /bookings/:id': async (scene) => {
    const { holder, booking } = await newBooking(scene);
    return { as: holder, ...about(booking) };
  },
  'POST /sessions/:id/waitlist': async (scene) => ({ as: await scene.newAttendee(), ...about(scene.fullSession) }),
  'DELETE /sessions/:id/waitlist': async (scene) => {
    const as = await scene.newAttendee();
    await as.ok('POST /sessions/:id/waitlist', about(scene.fullSession));
    return { as, ...about(scene.fullSession) };
  },
  'GET /me/agenda': by('attendee'),
  'GET /me/agenda.ics': by('attendee'),
  'GET /me/calendar-feed': by('attendee'),
  'DELETE /me/calendar-feed': by('friend'),
  'GET /calendars/:secret/agenda.ics': async ({ stranger, attendee }) => ({
    as: stranger,
    params: { secret: (await attendee.ok('GET /me/calendar-feed')).url.split('/').at(-2) ?? '' },
  }),

  'POST /attendance': async (scene) => {
    const { roomCode } = await scene.staff.ok('GET /sessions/:id/attendance', about(scene.runningSession));
    return { as: await scene.newArrival(), body: { eventId: scene.event.id, code: roomCode.link } };
  },
  'POST /bookings/:id/attendance': async (scene) => ({ as: scene.staff, ...about((await newBooking(scene)).booking) }),
  'DELETE /bookings/:id/attendance': async (scene) => ({
    as: scene.staff,
    ...about(await scene.staff.ok('POST /bookings/:id/attendance', about((await newBooking(scene)).booking))),
  }),
  'POST /sessions/:id/attendance': async (scene) => ({
    as: scene.staff,
    ...about(scene.runningSession),
    body: { code: (await scene.newAttendee()).registration.qrToken },
  }),
  'GET /events/:id/attendance': on('event', 'staff'),
  'GET /sessions/:id/attendance': on('session', 'staff'),
  'GET /sessions/:id/roster': on('session', 'staff'),
  'GET /events/:id/room-codes.pdf': ({ staff, event, runningSession }) => ({
    as: staff,
    ...about(event),
    query: { day: localDay(runningSession.startsAt, event) },
  }),
  'GET /sessions/:id/room-code.pdf': on('session', 'staff'),
} satisfies Partial<Examples>;
