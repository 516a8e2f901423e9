import { randomUUID } from 'node:crypto';
import type { Parsed, SessionImpact } from '@event-companion/contract';
import { sessionWarnings } from '@event-companion/contract/shared/session-warnings';
import { and, eq } from 'drizzle-orm';
import { isAnyOf } from '../../core/columns';
import type { Context } from '../../core/context';
import { only } from '../../core/database';
import type { Request, Result } from '../../core/domain';
import { DAY_MS } from '../../core/durations';
import { conflict, invalid } from '../../core/refusal';
import { toInstant, zoneOf } from '../../core/zones';
import { afterSessionsChanged, lockProgramme, peopleAt } from '../bookings/public';
import type { EventRow } from '../events/tables';
import { registrantIds } from '../notifications/public';
import { speakers } from '../speakers/tables';
import { sponsors } from '../sponsors/tables';
import { presentSession, readProgramme, readSessions, type SessionWithSpeakers } from './programme';
import { lockSessions, reviseProgramme } from './public';
import { effectsOf, isNews, revisionAfter, tellRegistrants } from './session-news';
import { sessions, sessionSpeakers } from './tables';

const MAX_LENGTH_MS = 31 * DAY_MS;

type Edit = Context & { event: EventRow; body: Parsed<'PATCH /sessions/:id', 'body'> };

export function blankSession(event: EventRow): SessionWithSpeakers {
  return {
    id: randomUUID(),
    eventId: event.id,
    title: '',
    description: '',
    room: '',
    track: null,
    startsAt: event.startsAt,
    endsAt: event.endsAt,
    seats: null,
    seatsTaken: 0,
    isBreak: false,
    cancelled: false,
    sponsorId: null,
    revision: 0,
    movedAt: null,
    sourceId: null,
    imported: null,
    speakers: [],
  };
}

export function checkLength({ startsAt, endsAt }: { startsAt: Date; endsAt: Date }): void {
  if (endsAt <= startsAt) throw invalid({ endsAt: 'The end must come after the start.' });
  if (+endsAt - +startsAt > MAX_LENGTH_MS) throw invalid({ endsAt: 'A session can last at most 31 days.' });
}

async function chosenSpeakers({ db, event }: Edit, ids: string[]): Promise<SessionWithSpeakers['speakers']> {
  const found = await db
    .select({ id: speakers.id, name: speakers.name })
    .from(speakers)
    .where(and(eq(speakers.eventId, event.id), isAnyOf(speakers.id, ids)));
  return [...new Set(ids)].map((id) => {
    const speaker = found.find((candidate) => candidate.id === id);
    if (!speaker) throw invalid({ speakerIds: "Choose among this event's speakers." });
    return speaker;
  });
}

/** The session as the request would leave it, or a refusal. */
async function edited(request: Edit, before: SessionWithSpeakers): Promise<SessionWithSpeakers> {
  const { db, event } = request;
  const { speakerIds, startsAt, endsAt, ...plain } = request.body;
  const after = {
    ...before,
    ...plain,
    startsAt: startsAt ? toInstant(startsAt, event.timezone, 'startsAt') : before.startsAt,
    endsAt: endsAt ? toInstant(endsAt, event.timezone, 'endsAt') : before.endsAt,
    speakers: speakerIds ? await chosenSpeakers(request, speakerIds) : before.speakers,
  };
  checkLength(after);
  if (plain.sponsorId) {
    const ours = and(eq(sponsors.id, plain.sponsorId), eq(sponsors.eventId, event.id));
    const [sponsor] = await db.select({ id: sponsors.id }).from(sponsors).where(ours).for('key share');
    if (!sponsor) throw invalid({ sponsorId: "Choose among this event's sponsors." });
  }
  if (after.isBreak && !before.isBreak && before.seatsTaken > 0) {
    throw conflict(
      'HAS_BOOKINGS',
      'People have reserved this session, so it cannot become a break. Cancel it instead.',
    );
  }
  return after.isBreak ? { ...after, seats: null } : after;
}

async function linkSpeakers({ db }: Context, session: SessionWithSpeakers): Promise<void> {
  await db.delete(sessionSpeakers).where(eq(sessionSpeakers.sessionId, session.id));
  const rows = session.speakers.map(({ id }, position) => ({ sessionId: session.id, speakerId: id, position }));
  if (rows.length > 0) await db.insert(sessionSpeakers).values(rows);
}

export async function createSession(
  request: Request<'POST /events/:id/sessions'>,
): Promise<Result<'POST /events/:id/sessions'>> {
  await reviseProgramme(request, request.event.id);
  const session = await edited(request, blankSession(request.event));
  await request.db.insert(sessions).values(session);
  await linkSpeakers(request, session);
  const onStage = await request.db
    .select({ userId: speakers.userId })
    .from(speakers)
    .where(isAnyOf(speakers.id, request.body.speakerIds ?? []));
  request.markStale(
    onStage.flatMap(({ userId }) => userId ?? []),
    '/me/agenda',
  );
  return presentSession(session);
}

export async function readSession(context: Context, id: string): Promise<SessionWithSpeakers> {
  return only(await readSessions(context, eq(sessions.id, id)));
}

export async function changeSession(request: Request<'PATCH /sessions/:id'>): Promise<Result<'PATCH /sessions/:id'>> {
  const { db, event, params, now } = request;
  await lockProgramme(request, event.id);
  await reviseProgramme(request, event.id, { sparing: true });
  await lockSessions(request, [params.id]);
  const before = await readSession(request, params.id);
  const after = await edited(request, before);
  await db
    .update(sessions)
    .set({ ...after, ...revisionAfter(before, after, now) })
    .where(eq(sessions.id, params.id));
  // Read before new speakers are linked too, so that those taken off the session are among them.
  const concerned = await peopleAt(request, params.id);
  if (request.body.speakerIds) {
    await linkSpeakers(request, after);
    concerned.push(...(await peopleAt(request, params.id)));
  }
  if (after.seats !== before.seats || after.cancelled !== before.cancelled)
    request.markStale(`event:${event.id}`, `/events/${event.id}/seats`);

  if (isNews({ before, after })) {
    await tellRegistrants(request, event, await readSessions(request, eq(sessions.eventId, event.id)), [
      { before, after },
    ]);
  }
  await afterSessionsChanged(request, event.id, concerned);
  return presentSession(await readSession(request, params.id));
}

/** What saving would do. Without `before`, the session is new. */
export async function impactOf(request: Edit, before?: SessionWithSpeakers): Promise<SessionImpact> {
  const { event } = request;
  const after = await edited(request, before ?? blankSession(event));
  const others = (await readProgramme(request, event.id)).sessions.filter(({ id }) => id !== after.id);
  const overlapping = others.filter((other) => other.startsAt < after.endsAt && after.startsAt < other.endsAt);
  // One neighbour at a time, so that this session hears of each of them and not only of the longest.
  const found = [[], ...overlapping.map((other) => [other])].flatMap(
    (neighbour) => sessionWarnings([after, ...neighbour], { ...event, ...zoneOf(event) }).get(after.id) ?? [],
  );
  const warnings = [...new Set(found)].slice(0, 10);
  if (after.seats !== null && after.seats !== before?.seats && after.seats < after.seatsTaken) {
    warnings.push(`${after.seatsTaken} seats are already taken. Nobody loses theirs.`);
  }
  if (!before || !isNews({ before, after })) return { warnings, notified: 0, affected: 0, newlyClashing: 0 };

  const effects = await effectsOf(request, others, [{ before, after }]);
  return {
    warnings,
    notified: (await registrantIds(request, event.id)).length,
    affected: before.seatsTaken,
    newlyClashing: [...effects.values()].filter((effect) => effect.newClash).length,
  };
}
