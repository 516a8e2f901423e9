import { connectByScan } from '../networking';
import { assembleCast, eventFields } from './cast';
import {
  about,
  addNews,
  addPhoto,
  addPicture,
  addPoll,
  addResource,
  addSession,
  addSpeaker,
  addSponsorOf,
  answersTo,
  enquiryFields,
  first,
  issueCertificate,
} from './records';

export type Scene = Awaited<ReturnType<typeof buildScene>>;

/**
 * A real record of every kind, made over HTTP on any `local` server that runs on the real clock. With `eventId` they
 * are added to that event, which must be open for registration and have places to spare.
 */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- `Scene` is read from what it returns.
export async function buildScene(server: { url: string }, eventId?: string) {
  const cast = await assembleCast(server, eventId);
  const { event, organizer } = cast;
  const [attendee, friend, staff, speaker, rep] = await Promise.all([
    cast.newArrival(),
    cast.newArrival(),
    cast.newArrival(),
    cast.newArrival(),
    cast.newArrival(),
  ]);
  await organizer.ok('POST /events/:id/staff', { ...about(event), body: { email: staff.email } });
  const fullEvent = await organizer.ok('POST /events', {
    body: { ...eventFields(), title: 'Chapter dinner', capacity: 0, status: 'published' },
  });
  await attendee.ok('POST /events/:id/waitlist', { ...about(fullEvent), body: { consent: true } });

  const sponsor = await addSponsorOf(cast, rep);
  await organizer.ok('PUT /events/:id/sponsor-packages', { ...about(event), body: { tier: 'gold', price: '€5,000' } });
  const lead = await attendee.ok('POST /sponsors/:id/leads', { ...about(sponsor), body: {} });
  const { requestId } = await rep.ok('POST /sponsors/:id/lead-requests', {
    ...about(sponsor),
    body: { code: friend.registration.qrToken },
  });
  await attendee.ok('POST /sponsor-touches', { body: { touches: [{ sponsorId: sponsor.id, measure: 'visits' }] } });

  const speakerProfile = await addSpeaker(cast, speaker);
  const session = await addSession(cast, 24, {
    seats: 100_000,
    speakerIds: [speakerProfile.id],
    sponsorId: sponsor.id,
  });
  const fullSession = await addSession(cast, 26, { seats: 0 });
  const booking = await attendee.ok('POST /sessions/:id/bookings', { ...about(session), body: {} });
  await attendee.ok('POST /sessions/:id/waitlist', about(fullSession));
  const pastSession = await addSession(cast, -2);
  const attended = [pastSession];
  while (attended.length < event.certificateMinSessions)
    attended.push(await addSession(cast, -2 - 2 * attended.length));
  for (const each of attended)
    for (const { registration } of [attendee, friend])
      await staff.ok('POST /sessions/:id/attendance', { ...about(each), body: { code: registration.qrToken } });
  await attendee.ok('PUT /sessions/:id/rating', { ...about(pastSession), body: { value: 5 } });

  const poll = await addPoll(cast);
  await attendee.ok('POST /polls/:id/responses', { ...about(poll), body: answersTo(poll) });
  const connection = await connectByScan(attendee, friend);
  await friend.ok('POST /connections/:id/messages', { ...about(connection), body: { text: 'Coffee at eleven?' } });
  const nuisance = await cast.newAttendee();
  await attendee.ok('PUT /me/blocks/:personId', { params: { personId: nuisance.id } });
  await attendee.ok('POST /devices', { body: { token: `device-${attendee.id}`, platform: 'ios' } });
  const handout = { name: 'handout.txt', content: 'Notes' };

  return {
    ...cast,
    /** Checked in. The booking, lead, enquiry, question, certificate and connection below are theirs. */
    attendee,
    /** Connected with `attendee`, and asked by the sponsor to share their contact. */
    friend,
    staff,
    /** Linked to `speakerProfile`, and on stage in `session`. */
    speaker,
    /** Represents `sponsor`. */
    rep,
    /** Another event, which has a waiting list and no places. */
    fullEvent,
    sponsor,
    lead,
    leadRequestId: requestId ?? '',
    speakerProfile,
    /** Tomorrow, with seats to spare. */
    session,
    fullSession,
    pastSession,
    /** On for the first two hours of the scene's life. */
    runningSession: await addSession(cast, -0.5, { endsAt: new Date(Date.now() + 2 * 3_600_000).toISOString() }),
    booking,
    poll,
    connection,
    question: await attendee.ok('POST /sessions/:id/questions', { ...about(session), body: { text: 'Any slides?' } }),
    enquiry: await attendee.ok('POST /enquiries', { body: enquiryFields(cast) }),
    report: await attendee.ok('POST /reports', { body: { personId: nuisance.id, reason: 'Sends adverts.' } }),
    news: await addNews(cast),
    resource: await addResource(cast),
    photo: await addPhoto(cast),
    pictureUrl: await addPicture(organizer),
    documentUrl: (await organizer.ok('POST /media', { query: { kind: 'document' }, file: handout })).url,
    certificate: await issueCertificate(cast, attendee),
    notification: first(await attendee.ok('GET /notifications')),
  };
}
