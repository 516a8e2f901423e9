import { id, type Route } from '@event-companion/contract';
import { readCode } from '@event-companion/contract/shared/codes';
import { beforeAll, expect, test } from 'vitest';
import { serverForFile } from '../../testing';
import { audienceOf } from '../../testing/audiences';
import { buildScene, exampleFor, ROUTES, type Scene } from '../../testing/scene';
import { placesOf, valueAt, withValue } from '../../testing/scene/inputs';
import { about, addSponsorOf } from '../../testing/scene/records';

const server = serverForFile({ realClock: true });
let ours: Scene;
let theirs: Scene;

beforeAll(async () => {
  ours = await buildScene(server);
  theirs = await buildScene(server);
});

/** Places where something from another event is rightly taken. The tests below show that it does no harm. */
const TAKEN: Partial<Record<Route, string>> = {
  'POST /events/:id/speakers': 'body.userId',
  'POST /enquiries': 'body.eventId',
  'POST /sponsor-touches': 'body.touches.0.sponsorId',
  'GET /people/:id': 'query.eventId',
  'DELETE /me/blocks/:personId': 'params.personId',
  'DELETE /events/:id/staff/:userId': 'params.userId',
  'DELETE /events/:id/waitlist/:userId': 'params.userId',
};

const namesRecord = (value: unknown) =>
  typeof value === 'string' &&
  (id.safeParse(value).success || (value.length > 8 && readCode(value).kind !== 'unknown'));

test('each id or code in a request is refused when it comes from another event', async () => {
  const taken: string[] = [];
  let tried = 0;
  for (const route of ROUTES) {
    const example = await exampleFor(ours, route);
    // Organizers and all members act across events, so for them the path may name any event's record.
    const pathIsFree = example.as === ours.organizer || audienceOf(route).includes('unregistered member');
    const places = placesOf(example).filter((place) => {
      const name = place.join('.');
      if (name === TAKEN[route] || (name === 'params.id' && pathIsFree)) return false;
      return namesRecord(valueAt(example, place)) && !/(scan|client)Id$/.test(name);
    });
    const foreign = places.length > 0 && (await exampleFor(theirs, route));
    for (const place of places) {
      const { status } = await example.as.call(route, withValue(example, place, valueAt(foreign, place)));
      if (status < 400 || status >= 500) taken.push(`${route} ${place.join('.')}: ${status}`);
      tried++;
    }
  }
  expect(taken).toEqual([]);
  expect(tried).toBeGreaterThan(60);
});

test('the other ways to name a person are held to the event too', async () => {
  const { registration } = await theirs.newArrival();
  const eventId = ours.event.id;
  for (const holder of [{ registrationId: registration.id }, { shortCode: registration.shortCode }])
    expect((await ours.staff.call('POST /checkins', { body: { eventId, ...holder } })).body.code).toBe('NOT_VALID');
  expect((await ours.staff.call('POST /checkins', { body: { qrToken: registration.qrToken } })).status).toBe(403);

  const connect = async (body: object) =>
    (await ours.attendee.call('POST /connections', { body: { eventId, ...body } })).body.code;
  expect(await connect({ shortCode: registration.shortCode })).toBe('NOT_VALID');
  expect(await connect({ addresseeId: registration.userId })).toBe('NOT_AVAILABLE');
  const card = { ...about(theirs.friend), query: { eventId: theirs.event.id } };
  expect((await ours.attendee.call('GET /people/:id', card)).body.code).toBe('NOT_REGISTERED');
});

test("a swap cannot give up someone else's seat", async () => {
  const person = await ours.newAttendee();
  for (const { booking } of [ours, theirs]) {
    const replace = [booking.id];
    const own = await person.call('POST /sessions/:id/bookings', { ...about(ours.runningSession), body: { replace } });
    const byStaff = await ours.staff.call('POST /sessions/:id/attendance', {
      ...about(ours.runningSession),
      body: { code: person.registration.qrToken, replace },
    });
    expect([own, byStaff]).toMatchObject([{ status: 422 }, { status: 422 }]);
  }
});

test("a representative cannot reach a rival's lead or request through their own sponsor", async () => {
  const rival = await ours.newMember();
  const { id } = await addSponsorOf(ours, rival);
  for (const route of ROUTES.filter((each) => /:(leadId|requestId)/.test(each))) {
    const example = withValue(await exampleFor(ours, route), ['params', 'id'], id);
    expect((await rival.call(route, example)).status, route).toBe(404);
  }
});

test('nobody links themselves or others to more than they were given', async () => {
  const { rep, speaker, staff, friend, sponsor, speakerProfile, event } = ours;
  const walkIn = { name: 'Walter Inn', email: 'walter@example.org', overCapacity: true };
  const answers = [
    await rep.call('PATCH /sponsors/:id', { ...about(sponsor), body: { repUserIds: [rep.id, friend.id] } }),
    await rep.call('PATCH /sponsors/:id', { ...about(sponsor), body: { repEmails: [friend.email] } }),
    await rep.call('PATCH /sponsors/:id', { ...about(sponsor), body: { tier: 'platinum' } }),
    await speaker.call('PATCH /speakers/:id', { ...about(speakerProfile), body: { userId: friend.id } }),
    await speaker.call('PATCH /speakers/:id', { ...about(speakerProfile), body: { email: friend.email } }),
    await staff.call('POST /events/:id/walk-ins', { ...about(event), body: walkIn }),
  ];
  expect(answers.map(({ status }) => status)).toEqual(answers.map(() => 403));
  const promoted = await friend.ok('PATCH /me', { body: { role: 'organizer', email: 'else@example.org' } as object });
  expect(promoted).toMatchObject({ role: 'attendee', email: friend.email });
});

test("requests that answer 200 for someone else's record leave it alone", async () => {
  const { attendee, organizer, staff, event, fullEvent } = await buildScene(server);
  const state = () =>
    Promise.all([
      attendee.ok('GET /notifications'),
      attendee.ok('GET /me/blocks'),
      attendee.ok('GET /me/waitlist'),
      organizer.ok('GET /events/:id/staff', about(event)),
    ]);
  const before = await state();
  await ours.attendee.ok('POST /notifications/:id/read', about(before[0].items[0]!));
  await ours.attendee.ok('DELETE /me/blocks/:personId', { params: { personId: before[1].items[0]!.id } });
  await organizer.ok('DELETE /events/:id/waitlist/:userId', { params: { id: event.id, userId: attendee.id } });
  await organizer.ok('DELETE /events/:id/staff/:userId', { params: { id: fullEvent.id, userId: staff.id } });
  expect(await state()).toEqual(before);
});

test("naming the chapter's picture as one's photo does not let one delete it", async () => {
  const person = await ours.newMember();
  for (const photoUrl of [ours.photo.url, ours.documentUrl]) {
    await person.call('PATCH /me', { body: { photoUrl } });
    await person.ok('PATCH /me', { body: { photoUrl: null } });
  }
  await person.call('PATCH /me', { body: { photoUrl: ours.pictureUrl } });
  await person.ok('DELETE /me');
  for (const url of [ours.photo.url, ours.documentUrl, ours.pictureUrl])
    expect((await fetch(server.url + url)).status).toBe(200);
});
