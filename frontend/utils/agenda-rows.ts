import { clockTime, dayLabel, type EventZone, offsetAt } from '@event-companion/contract/shared/local-time';
import { groupInOrder, inNameOrder, type Slot } from './programme-index';

export type Grouping = 'track' | 'time' | 'day';

export type AgendaRow = { key: string } & (
  { kind: 'heading'; title: string } | { kind: 'session'; slot: Slot } | { kind: 'sponsor'; turn: number }
);

const SESSIONS_PER_PLACEMENT = 5;

interface Group {
  key: string;
  title: string;
  slots: Slot[];
}

function byTrack(slots: Slot[]): Group[] {
  const groups = groupInOrder(slots, ({ session }) => (session.isBreak ? null : (session.track ?? '')));
  const names = inNameOrder([...groups.keys()].filter((name) => name !== null));
  return [
    ...names.map((name) => ({ key: `track ${name}`, title: name || 'General', slots: groups.get(name) ?? [] })),
    { key: 'breaks', title: 'Breaks', slots: groups.get(null) ?? [] },
  ].filter((group) => group.slots.length > 0);
}

/** By instant and not by label, since an hour comes twice when the clocks go back. */
function byTime(slots: Slot[], zone: EventZone): Group[] {
  let offsetBefore: number | undefined;
  return [...groupInOrder(slots, ({ start }) => start)].map(([start, together]) => {
    const offset = offsetAt(start, zone);
    const change = offset - (offsetBefore ?? offset);
    offsetBefore = offset;
    const note = change === 0 ? '' : `, after the clocks go ${change > 0 ? 'forward' : 'back'}`;
    return { key: `time ${start}`, title: clockTime(start, zone) + note, slots: together };
  });
}

function byDay(slots: Slot[]): Group[] {
  return [...groupInOrder(slots, ({ day }) => day)].map(([day, ofDay]) => ({
    key: `day ${day}`,
    title: dayLabel(day),
    slots: ofDay,
  }));
}

/** Headings and sessions as one list. A sponsor's placement follows every fifth session, or ends a shorter list. */
export function agendaRows(slots: Slot[], grouping: Grouping, zone: EventZone, placements: boolean): AgendaRow[] {
  const rows: AgendaRow[] = [];
  const every = Math.min(SESSIONS_PER_PLACEMENT, slots.length);
  let listed = 0;
  for (const group of { track: byTrack, time: byTime, day: byDay }[grouping](slots, zone)) {
    rows.push({ kind: 'heading', key: group.key, title: group.title });
    for (const slot of group.slots) {
      rows.push({ kind: 'session', key: slot.session.id, slot });
      listed += 1;
      if (placements && listed % every === 0)
        rows.push({ kind: 'sponsor', key: `sponsor ${listed}`, turn: listed / every - 1 });
    }
  }
  return rows;
}
