import type { Body } from '@event-companion/contract';
import { type Scene, uploadScene } from './artwork';
import { register } from './congress';
import type { Cast } from './people';
import type { Stage } from './stage';

type Fields = Omit<Body<'POST /events'>, 'timezone' | 'startsAt' | 'endsAt'>;

export interface OtherEvents {
  /** Ended, with certificates issued. */
  pastEventId: string;
  /** Open, and none of the one-tap people is registered. */
  upcomingEventId: string;
  /** No places left, with a waiting list. */
  fullEventId: string;
  draftEventId: string;
}

export async function holdOtherEvents(stage: Stage, cast: Cast): Promise<OtherEvents> {
  const { organizer, attendee, staff, speaker, sponsor, members } = cast;

  async function create(day: number, fields: Fields, cover?: [Scene, number]): Promise<{ id: string }> {
    const times = { timezone: stage.timezone, startsAt: stage.wall(day, '18:00'), endsAt: stage.wall(day, '21:00') };
    const coverUrl = cover && (await uploadScene(organizer, ...cover));
    const { id } = await organizer.call('POST /events', {
      body: { status: 'published', ...times, ...fields, coverUrl },
    });
    return { id };
  }

  stage.on(-74);
  const past = await create(
    -56,
    {
      title: 'Evening talk: lessons from the river bridge',
      venue: 'Riverside University, Lecture Hall 2',
      description: 'The client, the designer and the builder each tell their side of the same project.',
      certificateMinSessions: 0,
    },
    ['hall', 2],
  );
  for (const [index, member] of [attendee, organizer, staff, speaker, sponsor, ...members.slice(0, 2)].entries()) {
    stage.on(-70 + index);
    const { qrToken } = await register(member, past);
    stage.on(-56, '17:35', index * 4);
    await organizer.call('POST /checkins', { body: { qrToken } });
  }
  stage.on(-55);
  await organizer.call('POST /events/:id/certificates/issue', { params: past });

  stage.on(-14);
  const upcoming = await create(
    23,
    {
      title: "Members' evening: careers in project leadership",
      venue: 'The Old Customs House',
      description: 'Four short career stories, then drinks with the mentors of this year’s scheme.',
      capacity: 80,
    },
    ['foyer', 3],
  );
  const full = await create(37, {
    title: 'Masterclass: negotiating a change request',
    venue: 'Chapter office',
    description: 'One table, one real case and an evening of practice.',
    capacity: 6,
  });
  for (const [index, member] of members.slice(0, 9).entries()) {
    stage.on(index - 13);
    if (index % 2 === 0) await register(member, upcoming);
    if (index < 6) await register(member, full);
    else await member.call('POST /events/:id/waitlist', { params: full, body: { consent: true } });
  }
  const draft = await create(96, {
    title: 'Annual general meeting and awards dinner',
    venue: 'Hotel Miramar',
    status: 'draft',
  });
  return { pastEventId: past.id, upcomingEventId: upcoming.id, fullEventId: full.id, draftEventId: draft.id };
}
