import type { AgendaEntry, PersonalAgenda } from '@event-companion/contract';
import { type EventZone, localDay } from '@event-companion/contract/shared/local-time';
import { clashesWith, freeBetween, overlaps, type OwnAgenda, type SeatSession, type Span } from './own-agenda';

/** Less than this is the walk to the next room. */
const LEAST_GAP_MS = 15 * 60_000;

export interface Gap extends Span {
  /** Where in the day it lies: before the first seat, between two, after the last, or with none at all. */
  place: 'before' | 'between' | 'after' | 'whole';
  /** What could be reserved in it without a refusal. */
  fits: SeatSession[];
  breaks: string[];
}

export type Stop = { kind: 'session'; entry: AgendaEntry; session: SeatSession } | { kind: 'gap'; gap: Gap };

export function spanOf(stop: Stop): Span {
  return stop.kind === 'gap' ? stop.gap : stop.session;
}

function freeSpans(held: Span[], programme: SeatSession[]): Omit<Gap, 'fits' | 'breaks'>[] {
  const times = [...held, ...programme].flatMap(({ startsAt, endsAt }) => [startsAt, endsAt]).sort();
  const [opens, closes] = [times[0], times.at(-1)];
  if (!opens || !closes) return [];
  const spans: Omit<Gap, 'fits' | 'breaks'>[] = [];
  let free = opens;
  for (const { startsAt, endsAt } of held) {
    if (free < startsAt) spans.push({ startsAt: free, endsAt: startsAt, place: free === opens ? 'before' : 'between' });
    if (free < endsAt) free = endsAt;
  }
  if (free < closes) spans.push({ startsAt: free, endsAt: closes, place: held.length > 0 ? 'after' : 'whole' });
  return spans;
}

/** One day in order: the person's entries, and the free time still ahead. Both lists are that day's, earliest first. */
export function planDay(entries: AgendaEntry[], programme: SeatSession[], own: OwnAgenda, now: number): Stop[] {
  const listed = new Map(programme.map((session) => [session.id, session]));
  // The personal agenda is read again sooner than the programme, which only adds speakers and seats.
  const sessions = entries.map((entry): Stop => ({
    kind: 'session',
    entry,
    session: { ...listed.get(entry.session.id), ...entry.session },
  }));
  const held = entries.filter((entry) => own.commitments.includes(entry)).map(({ session }) => session);
  const breaks = programme.filter(({ isBreak, cancelled }) => isBreak && !cancelled);
  const gaps = freeSpans(held, programme).flatMap((span): Stop[] => {
    const fits = freeBetween(programme, span, own, now);
    const isLong = Date.parse(span.endsAt) - Math.max(now, Date.parse(span.startsAt)) >= LEAST_GAP_MS;
    if (fits.length === 0 && !(isLong && span.place === 'between')) return [];
    const titles = breaks.filter((pause) => overlaps(pause, span)).map(({ title }) => title);
    return [{ kind: 'gap', gap: { ...span, fits, breaks: [...new Set(titles)] } }];
  });
  return [...sessions, ...gaps].sort((a, b) => Date.parse(spanOf(a).startsAt) - Date.parse(spanOf(b).startsAt));
}

/** The day of the session that the person is in, or else today, the day of their next session, or of their first. */
export function dayToShow(days: string[], entries: AgendaEntry[], zone: EventZone, now: number): string | undefined {
  const today = localDay(now, zone);
  const next = entries.find(({ session }) => !session.cancelled && now < Date.parse(session.endsAt));
  if (days.includes(today) && !(next && Date.parse(next.session.startsAt) <= now)) return today;
  const shown = next ?? (days.some((day) => day > today) ? undefined : entries[0]);
  return shown ? localDay(shown.session.startsAt, zone) : (days.find((day) => day > today) ?? days[0]);
}

export function isAhead({ event }: PersonalAgenda, now: number): boolean {
  return event.status !== 'cancelled' && now < Date.parse(event.endsAt);
}

/** Current and coming events, soonest first, then past and cancelled ones in which the person had sessions. */
export function agendasToShow(agendas: PersonalAgenda[], now: number): PersonalAgenda[] {
  const behind = agendas.filter((agenda) => !isAhead(agenda, now) && agenda.entries.length > 0);
  return [...agendas.filter((agenda) => isAhead(agenda, now)), ...behind.reverse()];
}

export interface Upset {
  session: AgendaEntry['session'];
  text: string;
}

/** What the person has to settle in the sessions still ahead: each cancellation, and each clash once. */
export function upsetsOf(entries: AgendaEntry[], own: OwnAgenda, now: number): Upset[] {
  const ahead = entries.filter(({ session, position }) => !position && now < Date.parse(session.endsAt));
  return ahead.flatMap(({ session }, index) => {
    if (session.cancelled) return { session, text: `${session.title} is cancelled.` };
    return clashesWith(session, own)
      .filter((other) => now < Date.parse(other.session.endsAt) && !ahead.slice(0, index).includes(other))
      .map((other) => ({ session, text: `${session.title} now clashes with ${other.session.title}.` }));
  });
}
