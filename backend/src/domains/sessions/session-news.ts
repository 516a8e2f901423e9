import { links } from '@event-companion/contract/shared/links';
import { dayAndRange, type EventZone } from '@event-companion/contract/shared/local-time';
import { and, eq, gt, lt, ne, sql } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { zoneOf } from '../../core/zones';
import { bookings } from '../bookings/tables';
import { type EventRow, events } from '../events/tables';
import { type Notice, notifyEach, registrantIds } from '../notifications/public';
import { speakers } from '../speakers/tables';
import { type SessionRow, sessions, sessionSpeakers } from './tables';

export type Slot = Pick<
  SessionRow,
  'id' | 'eventId' | 'title' | 'room' | 'startsAt' | 'endsAt' | 'isBreak' | 'cancelled'
>;

export interface Change {
  before: Slot;
  after: Slot;
}

const isRetimed = ({ before, after }: Change): boolean =>
  +before.startsAt !== +after.startsAt || +before.endsAt !== +after.endsAt;
const isMoved = (change: Change): boolean => isRetimed(change) || change.before.room !== change.after.room;

/** Whether registrants need to hear of it. */
export function isNews(change: Change): boolean {
  return change.before.cancelled !== change.after.cancelled || (!change.after.cancelled && isMoved(change));
}

/** The columns that record a move or a cancellation. */
export function revisionAfter(before: SessionRow, after: Slot, now: Date): Pick<SessionRow, 'revision' | 'movedAt'> {
  const change = { before, after };
  return { revision: before.revision + (isNews(change) ? 1 : 0), movedAt: isMoved(change) ? now : before.movedAt };
}

function clash(a: Slot, b: Slot): boolean {
  const counts = (slot: Slot): boolean => !slot.cancelled && !slot.isBreak;
  return a.id !== b.id && counts(a) && counts(b) && a.startsAt < b.endsAt && b.startsAt < a.endsAt;
}

interface Effect {
  /** The changes to sessions that this person holds or speaks at. */
  own: Change[];
  /** The first overlap that they did not have before: the changed session, then the other. */
  newClash?: [Slot, Slot];
}

/** The sessions of other events during which one of these would now be on. */
function slotsElsewhere({ db }: Context, changes: Change[]): Promise<Slot[]> {
  const from = new Date(Math.min(...changes.map(({ after }) => +after.startsAt)));
  const until = new Date(Math.max(...changes.map(({ after }) => +after.endsAt)));
  const { id, eventId, title, room, startsAt, endsAt, isBreak, cancelled } = sessions;
  const ownEvent = changes[0]?.after.eventId ?? '';
  return db
    .select({ id, eventId, title, room, startsAt, endsAt, isBreak, cancelled })
    .from(sessions)
    .innerJoin(events, eq(events.id, eventId))
    .where(and(ne(eventId, ownEvent), eq(events.status, 'published'), lt(startsAt, until), gt(endsAt, from)));
}

/** What changes do to each person who holds a changed session, by user id. `programme` is the event's sessions. */
export async function effectsOf(context: Context, programme: Slot[], changes: Change[]): Promise<Map<string, Effect>> {
  if (changes.length === 0) return new Map();
  const slots = [...programme, ...(await slotsElsewhere(context, changes))];
  const changed = new Map(changes.map((change) => [change.after.id, change]));
  const all = new Map([...slots.map((slot): [string, Change] => [slot.id, { before: slot, after: slot }]), ...changed]);
  const { rows } = await context.db.execute<{ userId: string; held: string[] }>(sql`
    select user_id as "userId", json_agg(distinct session_id) as held from (
      select user_id, session_id from ${bookings} where status <> 'cancelled'
      union all select s.user_id, link.session_id from ${sessionSpeakers} link join ${speakers} s on s.id = link.speaker_id
    ) holds
    where user_id is not null and session_id = any(${sql.param([...all.keys()])})
    group by user_id having bool_or(session_id = any(${sql.param([...changed.keys()])}))`);

  return new Map(
    rows.map(({ userId, held }) => {
      const own = held.flatMap((id) => changed.get(id) ?? []);
      const others = held.flatMap((id) => all.get(id) ?? []);
      const [newClash] = own.flatMap(({ before, after }) =>
        others
          .filter((other) => clash(after, other.after) && !clash(before, other.before))
          .map((other): [Slot, Slot] => [after, other.after]),
      );
      return [userId, { own, newClash }];
    }),
  );
}

function noticeOf(change: Change, zone: EventZone): Notice {
  const { before, after } = change;
  const target = links.session(after.id);
  const when = dayAndRange(after, zone);
  if (after.cancelled) return { title: `${after.title} is cancelled`, body: `It was planned for ${when}.`, target };
  if (before.cancelled) return { title: `${after.title} is back on`, body: `${when} in ${after.room}.`, target };
  const parts = [isRetimed(change) && `New time: ${when}.`, before.room !== after.room && `New room: ${after.room}.`];
  return { title: `${after.title} has moved`, body: parts.filter(Boolean).join(' '), target };
}

function summaryOf(event: EventRow, changes: Change[], own: Change[]): Notice {
  const named = own
    .slice(0, 3)
    .map(({ after }) => `“${after.title}” ${after.cancelled ? 'is cancelled' : 'has changed'}`);
  const yours = `In your agenda, ${named.join(', ')}${own.length > 3 ? `, and ${own.length - 3} more` : ''}.`;
  return {
    title: `The programme of ${event.title} has changed`,
    body: `${changes.length} sessions moved or were cancelled. ${own.length > 0 ? yours : 'None is in your agenda.'}`,
    target: own.length > 1 ? links.myAgenda : own[0] ? links.session(own[0].after.id) : links.agenda(event.id),
  };
}

/** Sends each registrant one notification, however many sessions changed. */
export async function tellRegistrants(
  context: Context,
  event: EventRow,
  programme: Slot[],
  changes: Change[],
): Promise<void> {
  const news = changes.filter(isNews);
  const [first] = news;
  if (!first) return;
  const effects = await effectsOf(context, programme, news);
  const single = news.length === 1 ? noticeOf(first, zoneOf(event)) : undefined;
  const tell = (userIds: string[], { own, newClash }: Effect): Notice & { userIds: string[] } => {
    const notice = single ?? summaryOf(event, news, own);
    const warning =
      newClash && ` “${newClash[0].title}” now clashes with “${newClash[1].title}”. Choose which to keep.`;
    return { ...notice, userIds, body: notice.body + (warning ?? '') };
  };
  const registrants = new Set(await registrantIds(context, event.id));
  const affected = [...effects].flatMap(([userId, effect]) => (registrants.has(userId) ? tell([userId], effect) : []));
  const others = [...registrants].filter((userId) => !effects.has(userId));
  await notifyEach(context, [...affected, tell(others, { own: [] })]);
  // Their reminders must follow even while no screen of this event is open.
  context.markStale([...effects.keys()], '/me/agenda');
}
