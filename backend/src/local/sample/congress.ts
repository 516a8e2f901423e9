import type { Registration } from '@event-companion/contract';
import { uploadScene } from './artwork';
import { type Cast, type Member, membershipList } from './people';
import { chance, nth, type Stage } from './stage';

/** What every part of the congress's story starts from. */
export interface Congress extends Cast {
  stage: Stage;
  /** Names the event in a call. */
  params: { id: string };
}

/** Each signed-in person's own registration. */
export type Credentials = Map<Member, Registration>;

export async function announceCongress(stage: Stage, cast: Cast): Promise<Congress> {
  const { organizer, staff, members } = cast;
  stage.on(-45);
  const { id } = await organizer.call('POST /events', {
    body: {
      title: `National Congress ${stage.year}`,
      description:
        'Two days on delivering projects when the plan no longer holds: keynotes, case studies and hands-on workshops in three tracks.\n\nLunch and coffee are included. Workshops have few seats, so reserve early. Attend two sessions to earn a certificate.',
      venue: 'Riverside Convention Centre',
      timezone: stage.timezone,
      startsAt: stage.wall(0, '08:00'),
      endsAt: stage.wall(1, '17:00'),
      capacity: 160,
      certificateMinSessions: 2,
      status: 'published',
      coverUrl: await uploadScene(organizer, 'skyline', 0),
    },
  });
  const params = { id };
  for (const email of [staff.email, nth(members, 16).email, 'door.volunteer@example.org'])
    await organizer.call('POST /events/:id/staff', { params, body: { email } });
  await organizer.call('POST /organizers', { body: { email: 'treasurer@example.org' } });
  return { ...cast, stage, params };
}

export function register(member: Member, params: { id: string }): Promise<Registration> {
  return member.call('POST /events/:id/registrations', { params, body: { consent: true } });
}

export async function registerEveryone(congress: Congress): Promise<Credentials> {
  const { stage, params, organizer, attendee, staff, speaker, sponsor, members } = congress;
  const credentials: Credentials = new Map();
  for (const [index, member] of [organizer, attendee, staff, speaker, sponsor, ...members].entries()) {
    stage.on(-35 + Math.floor(index / 2), '09:00', index * 17);
    credentials.set(member, await register(member, params));
  }
  for (const [day, first] of [
    [-28, 0],
    [-12, 48],
  ] as const) {
    stage.on(day, '16:20');
    await organizer.call('POST /events/:id/registrations/import', { params, file: membershipList(first, 48) });
  }
  return credentials;
}

async function expectedWithoutApp({ organizer, params }: Congress): Promise<string[]> {
  const ids: string[] = [];
  let cursor: string | undefined = '';
  while (cursor !== undefined) {
    const query: { cursor?: string } = cursor ? { cursor } : {};
    const page = await organizer.call('GET /events/:id/registrations', { params, query });
    ids.push(...page.items.filter(({ hasSignedIn }) => !hasSignedIn).map(({ id }) => id));
    cursor = page.nextCursor ?? undefined;
  }
  return ids;
}

/** Most arrive in the rush before the keynote and a few late. About a third are still expected. */
export async function openTheDoor(congress: Congress, credentials: Credentials): Promise<void> {
  const { stage, params, organizer, staff } = congress;
  const eventId = params.id;
  const listed = await expectedWithoutApp(congress);
  stage.on(-3);
  for (const id of listed.filter((_, index) => index % 32 === 7))
    await organizer.call('DELETE /registrations/:id', { params: { id } });

  const arrivals = [
    ...[...credentials.values()].map(({ qrToken }, index) => ({ code: { qrToken }, minute: index * 1.7 })),
    ...listed
      .filter((_, index) => index % 2 === 0)
      .map((registrationId, index) => ({
        code: { registrationId },
        minute: index % 6 === 5 ? 65 + chance(index) * 50 : 15 + (chance(index, 1) + chance(index, 2)) * 25,
      })),
  ].sort((a, b) => a.minute - b.minute);
  for (const [index, { code, minute }] of arrivals.entries()) {
    stage.on(0, '08:00', minute);
    await nth([staff, staff, organizer], index).call('POST /checkins', { body: { eventId, ...code } });
  }
  stage.minutesAgo(3);
  const walkIn = { name: 'Grace Adeyemi', email: 'grace.adeyemi@example.org', company: 'Solmar Energy' };
  await staff.call('POST /events/:id/walk-ins', { params, body: walkIn });
}
