import type { SessionSummary } from '@event-companion/contract';
import { type EventZone, localDay } from '@event-companion/contract/shared/local-time';
import { fold, hasWords, searchText } from '@event-companion/contract/shared/search';
import { categoryColors, colors } from '@/styles/tokens';

/** A session with what the agenda sorts, groups and draws it by. */
export interface Slot {
  session: SessionSummary;
  start: number;
  end: number;
  /** The day that it starts on, by the event's clock. */
  day: string;
  color: string;
}

export interface Track {
  name: string;
  color: string;
  days: string[];
}

export interface ProgrammeIndex {
  /** Earliest first, as are the days and their slots. */
  slots: Slot[];
  days: Map<string, Slot[]>;
  tracks: Track[];
}

export function groupInOrder<Item, Key>(items: readonly Item[], keyOf: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Distinct names as people order them: Room 2 before Room 10. */
export function inNameOrder(names: Iterable<string>): string[] {
  return [...new Set(names)]
    .map((name) => ({ name, key: fold(name).replace(/\d+/g, (digits) => digits.padStart(8, '0')) }))
    .sort((a, b) => (a.key < b.key ? -1 : 1))
    .map(({ name }) => name);
}

function build(sessions: SessionSummary[], zone: EventZone): ProgrammeIndex {
  const names = inNameOrder(sessions.flatMap(({ track }) => track || []));
  const tracks = new Map<string | null, Track>(
    names.map((name, index) => [name, { name, color: categoryColors[index % categoryColors.length]!, days: [] }]),
  );
  const slots: Slot[] = [];
  for (const [startsAt, together] of groupInOrder(sessions, (session) => session.startsAt)) {
    const [start, day] = [Date.parse(startsAt), localDay(startsAt, zone)];
    for (const session of together) {
      const track = tracks.get(session.track);
      if (track && !track.days.includes(day)) track.days.push(day);
      slots.push({ session, start, end: Date.parse(session.endsAt), day, color: track?.color ?? colors.teal });
    }
  }
  return { slots, days: groupInOrder(slots, ({ day }) => day), tracks: [...tracks.values()] };
}

const indexes = new WeakMap<SessionSummary[], { offsets: EventZone['utcOffsets']; index: ProgrammeIndex }>();

/** Takes sessions earliest first. Worked out once for each programme, so that a filter or a day is only a look-up. */
export function indexProgramme(sessions: SessionSummary[], zone: EventZone): ProgrammeIndex {
  const known = indexes.get(sessions);
  if (known?.offsets === zone.utcOffsets) return known.index;
  const index = build(sessions, zone);
  indexes.set(sessions, { offsets: zone.utcOffsets, index });
  return index;
}

const searchable = new WeakMap<SessionSummary, string>();

/** Folding waits for the first search, which most visits never make. */
export function matches(session: SessionSummary, words: string[]): boolean {
  const { title, room, track, speakers } = session;
  const text = searchable.get(session) ?? searchText(title, room, track, ...speakers.map(({ name }) => name));
  searchable.set(session, text);
  return hasWords(text, words);
}

/** The first day with a session still to end, but not tomorrow before today is over. Afterwards, the first day. */
export function openingDay({ slots, days }: ProgrammeIndex, zone: EventZone, now: number): string | undefined {
  const today = localDay(now, zone);
  if (slots.some(({ day, start, end }) => day === today && start <= now && now < end)) return today;
  const yesterdayRunsOn = slots.find(({ start, end }) => start <= now && now < end && end - start < 12 * 3_600_000);
  if (yesterdayRunsOn) return yesterdayRunsOn.day;
  return [...days.keys()].find((day) => day >= today) ?? slots[0]?.day;
}

const SOON_MS = 60 * 60_000;

/** The ids of what comes next today: whatever starts first, and each room's next session if it is within the hour. */
export function upNext({ days }: ProgrammeIndex, zone: EventZone, now: number): Set<string> {
  const coming = (days.get(localDay(now, zone)) ?? []).filter(
    ({ session, start }) => start > now && !session.cancelled,
  );
  const horizon = Math.max(coming[0]?.start ?? 0, now + SOON_MS);
  const soon = coming.filter(({ start }) => start <= horizon);
  return new Set([...groupInOrder(soon, ({ session }) => session.room).values()].map(([first]) => first!.session.id));
}
