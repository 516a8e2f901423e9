import { createHash } from 'node:crypto';
import { cleanCell, oneLine } from '../../../core/table-import';
import type { SessionWithSpeakers } from '../programme';
import { type Entry } from './entries';

export const PARTS = [
  'title',
  'time',
  'room',
  'track',
  'speakers',
  'description',
  'seats',
  'isBreak',
  'cancelled',
] as const;
export type Part = (typeof PARTS)[number];

/** A short fingerprint of each part that a session or an entry has. `name` is the title in any letter case. */
export type Digests = Partial<Record<Part | 'name', string>>;

/** Characters that a workbook cannot hold. */
const UNWRITABLE = /(?![\t\n])[\p{Cc}\p{Noncharacter_Code_Point}\ufffd]/gu;

export const digest = (value: string): string =>
  value && createHash('sha1').update(value.replace(UNWRITABLE, '').trim()).digest('base64url').slice(0, 11);

export const nameKey = (name: string): string => oneLine(name).toLowerCase();

/** Differences that a trip through a spreadsheet makes, in spacing and fractions of a second, do not count. */
export function digestsOf(session: Entry | SessionWithSpeakers): Digests {
  const { title, room, track, speakers, description, seats, isBreak, cancelled } = session;
  const texts: Record<keyof Digests, string | undefined> = {
    name: nameKey(title),
    title: oneLine(title),
    time: [session.startsAt, session.endsAt].map((time) => Math.floor(+time / 1000)).join(),
    room: oneLine(room),
    track: track === undefined ? undefined : oneLine(track ?? ''),
    speakers: speakers?.flatMap(({ name }) => name.split(/[;\n]/).map(oneLine).filter(Boolean)).join(';'),
    description: description && cleanCell(description),
    seats: seats === undefined ? undefined : String(seats ?? ''),
    isBreak: isBreak === undefined ? undefined : isBreak ? 'yes' : '',
    cancelled: cancelled ? 'yes' : '',
  };
  return Object.fromEntries(
    Object.entries(texts).flatMap(([part, text]) => (text === undefined ? [] : [[part, digest(text)]])),
  );
}

export interface Row {
  entry: Entry;
  said: Digests;
  session?: SessionWithSpeakers;
}

/** What shows a row without an ID to be a known session, surest first. The last two find one that was retitled. */
const LIKENESSES: (keyof Digests)[][] = [
  ['name', 'time', 'room'],
  ['name', 'speakers', 'time'],
  ['name', 'speakers', 'room'],
  ['name', 'speakers'],
  ['name', 'time'],
  ['name', 'room'],
  ['name'],
  ['speakers', 'description'],
  ['speakers', 'time', 'room'],
];

/** Gives each row the session that it stands for, if any, and returns the sessions that no row does. */
export function matchSessions(rows: Row[], sessions: SessionWithSpeakers[]): SessionWithSpeakers[] {
  // One that is still on is a better match than its cancelled twin.
  const free = new Set(sessions.toSorted((a, b) => Number(a.cancelled) - Number(b.cancelled)));
  const byTime = rows.toSorted((a, b) => +a.entry.startsAt - +b.entry.startsAt);

  function pair(
    keyOfRow: (row: Row) => string | undefined,
    keyOf: (session: SessionWithSpeakers) => string | null | undefined,
  ): void {
    const candidates = new Map<string, SessionWithSpeakers[]>();
    for (const session of free) {
      const key = keyOf(session);
      if (key && !candidates.get(key)?.push(session)) candidates.set(key, [session]);
    }
    for (const row of byTime.filter(({ session }) => !session)) {
      const id = row.entry.sourceId;
      row.session = candidates
        .get(keyOfRow(row) ?? '')
        ?.find(
          (session) => free.has(session) && (!id || !session.sourceId || [session.id, session.sourceId].includes(id)),
        );
      if (row.session) free.delete(row.session);
    }
  }

  pair(
    ({ entry }) => entry.sourceId,
    (session) => session.id,
  );
  pair(
    ({ entry }) => entry.sourceId,
    (session) => session.sourceId,
  );
  for (const [rank, parts] of LIKENESSES.entries()) {
    const keyOf = (digests: Digests | null): string | undefined =>
      parts.every((part) => digests?.[part]) ? parts.map((part) => digests?.[part]).join() : undefined;
    pair(
      ({ said }) => keyOf(said),
      (session) => keyOf(session.imported),
    );
    // A row that repeats a session as it now stands, even a hand-made one, must not add it a second time.
    if (rank === 0)
      pair(
        ({ said }) => keyOf(said),
        (session) => keyOf(digestsOf(session)),
      );
  }
  return [...free];
}
