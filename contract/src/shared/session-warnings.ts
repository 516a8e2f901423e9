import { clockRange, type EventZone, localDay } from './local-time';

interface Span {
  startsAt: string | Date;
  endsAt: string | Date;
}

export interface Placed extends Span {
  id: string;
  title: string;
  room: string;
  isBreak: boolean;
  cancelled: boolean;
  speakers: { id: string; name: string }[];
}

/** What an organizer should look at again, by session id: a room or speaker in two places, or a day outside the event. */
export function sessionWarnings(sessions: Placed[], event: Span & EventZone): Map<string, string[]> {
  const warnings = new Map<string, string[]>();
  const warn = ({ id }: Placed, text: string): void => {
    const known = warnings.get(id) ?? [];
    if (known.length < 5) warnings.set(id, [...known, text]);
  };
  const [firstDay, lastDay] = [localDay(event.startsAt, event), localDay(event.endsAt, event)];
  const inOrder = sessions
    .filter((session) => !session.cancelled)
    .map((session) => ({ session, start: +new Date(session.startsAt), end: +new Date(session.endsAt) }))
    .sort((a, b) => a.start - b.start);

  // For each room and speaker, the session so far that holds it longest.
  const holders = new Map<string, (typeof inOrder)[number]>();
  for (const entry of inOrder) {
    const { session } = entry;
    const day = localDay(session.startsAt, event);
    if (day < firstDay || day > lastDay) warn(session, "It lies outside the event's dates.");
    if (session.isBreak) continue;
    for (const { id, name } of [{ id: session.room.toLowerCase(), name: session.room }, ...session.speakers]) {
      const holder = holders.get(id);
      if (holder && holder.end > entry.start) {
        const twice = (other: Placed): string =>
          `${name} is double-booked with “${other.title}”, ${clockRange(other, event)}.`;
        warn(session, twice(holder.session));
        warn(holder.session, twice(session));
      }
      if (!holder || entry.end > holder.end) holders.set(id, entry);
    }
  }
  return warnings;
}
