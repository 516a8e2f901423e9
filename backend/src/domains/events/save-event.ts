import { isDeepStrictEqual } from 'node:util';
import { links } from '@event-companion/contract/shared/links';
import { timeSpan } from '@event-companion/contract/shared/local-time';
import { eq } from 'drizzle-orm';
import { only } from '../../core/database';
import type { Request, Result } from '../../core/domain';
import { DAY_MS } from '../../core/durations';
import { conflict, invalid } from '../../core/refusal';
import { checkedZone, toInstant, zoneOf } from '../../core/zones';
import { tellStaffOfPublication } from '../attendees/public';
import { reconsiderPassedOver } from '../bookings/public';
import { removeUnusedMedia } from '../media/public';
import { notify, registrantIds } from '../notifications/public';
import { admitWaiting, tellImported, tellWaitingOfCancellation } from '../registrations/public';
import { tellRepresentativesOfPublication } from '../sponsors/public';
import { lockEvent, presentEvent } from './public';
import { type EventRow, events } from './tables';

const MAX_LENGTH_MS = 366 * DAY_MS;
/** Each credential carries its own copy of these. Whatever is news to registrants is among them. */
const ON_CREDENTIAL = ['title', 'venue', 'startsAt', 'endsAt', 'timezone', 'status'] as const;

type Schedule = Pick<EventRow, 'startsAt' | 'endsAt' | 'timezone'>;

function scheduleFrom(input: { startsAt: string | Date; endsAt: string | Date; timezone: string }): Schedule {
  const timezone = checkedZone(input.timezone);
  const read = (field: 'startsAt' | 'endsAt'): Date => {
    const value = input[field];
    return value instanceof Date ? value : toInstant(value, timezone, field);
  };
  const [startsAt, endsAt] = [read('startsAt'), read('endsAt')];
  if (endsAt <= startsAt) throw invalid({ endsAt: 'The end must come after the start.' });
  if (endsAt.getTime() - startsAt.getTime() > MAX_LENGTH_MS)
    throw invalid({ endsAt: 'An event can last at most a year.' });
  return { startsAt, endsAt, timezone };
}

/** What registrants need to hear about a change, if anything. */
function newsOf(before: EventRow, after: EventRow): { title: string; body: string } | undefined {
  if (before.status === 'draft') return undefined;
  // In another zone, the same clock times are other instants.
  const newZone = before.timezone === after.timezone ? '' : ` (${after.timezone.replaceAll('_', ' ')})`;
  const when = timeSpan(after, zoneOf(after)) + newZone;
  if (after.status === 'cancelled') {
    return before.status === 'cancelled'
      ? undefined
      : { title: `${after.title} is cancelled`, body: 'The event will not take place.' };
  }
  if (before.status === 'cancelled') return { title: `${after.title} is back on`, body: `${when} at ${after.venue}.` };
  const moved = +before.startsAt !== +after.startsAt || +before.endsAt !== +after.endsAt;
  const changes = [moved && `New time: ${when}.`, before.venue !== after.venue && `New venue: ${after.venue}.`].filter(
    Boolean,
  );
  return changes.length > 0 ? { title: `${after.title} has changed`, body: changes.join(' ') } : undefined;
}

export async function createEvent({ db, body, now }: Request<'POST /events'>): Promise<Result<'POST /events'>> {
  return presentEvent(
    only(
      await db
        .insert(events)
        .values({ ...body, ...scheduleFrom(body), createdAt: now })
        .returning(),
    ),
    now,
  );
}

export async function changeEvent(request: Request<'PATCH /events/:id'>): Promise<Result<'PATCH /events/:id'>> {
  const { db, body, params, now } = request;
  const before = await lockEvent(request, params.id);
  if (body.status === 'draft' && before.status !== 'draft') {
    throw conflict('ALREADY_PUBLISHED', 'A published event cannot go back to being a draft. Cancel it instead.');
  }
  if (body.status === 'cancelled' && before.status === 'draft') {
    throw conflict('NOT_PUBLISHED', 'Only organizers can see a draft, so there is nothing to cancel.');
  }
  const changes = { ...body, ...scheduleFrom({ ...before, ...body }) };
  const news = newsOf(before, { ...before, ...changes });
  const revision = before.revision + (news ? 1 : 0);
  const after = only(
    await db
      .update(events)
      .set({ ...changes, revision })
      .where(eq(events.id, params.id))
      .returning(),
  );

  if (after.coverUrl !== before.coverUrl) await removeUnusedMedia(request, before.coverUrl);
  const concernsRegistrants = ON_CREDENTIAL.some((field) => !isDeepStrictEqual(before[field], after[field]));
  const registrants = concernsRegistrants ? await registrantIds(request, params.id) : [];
  if (news) await notify(request, registrants, { ...news, target: links.event(params.id) });
  if (before.status === 'draft' && after.status === 'published') {
    await tellImported(request, after, registrants);
    await tellStaffOfPublication(request, after);
    await tellRepresentativesOfPublication(request, after);
  }
  if (after.status === 'cancelled' && before.status !== 'cancelled') await tellWaitingOfCancellation(request, after);
  if (after.status !== before.status) await reconsiderPassedOver(request);
  const admitted = await admitWaiting(request, after);
  request.markStale(registrants, '/me/registrations');
  request.markStale(`event:${params.id}`, '/events', `/events/${params.id}`);
  return presentEvent({ ...after, placesTaken: after.placesTaken + admitted }, now);
}
