import type { Event, SessionSummary } from '@event-companion/contract';
import { searchWords } from '@event-companion/contract/shared/search';
import { useState } from 'react';
import { indexProgramme, matches, openingDay, type ProgrammeIndex, type Slot } from '@/utils/programme-index';
import type { Loadable } from './use-api';
import { useMyAgendas, useOwnAgenda } from './use-bookings';
import { type SeatCounts, useProgramme, useSeatCounts } from './use-sessions';

export interface AgendaFilter {
  day: string;
  mine: boolean;
  track: string | undefined;
  /** Looks through every day. */
  search: string;
}

export interface Agenda {
  event: Event;
  query: Loadable<unknown>;
  programme: ProgrammeIndex;
  counts: SeatCounts | undefined;
  filter: AgendaFilter;
  narrow: (change: Partial<AgendaFilter>) => void;
  searching: boolean;
  /** What passes the filter on any day, and on the one that is shown. */
  found: Slot[];
  slots: Slot[];
  mineCount: number;
  /** Changes when the person asks for another selection, and not when the programme changes under them. */
  selection: string;
  openedAt: number;
}

const NONE: SessionSummary[] = [];

function select(
  slots: Slot[],
  track: string | undefined,
  search: string,
  among?: ReadonlyMap<string, unknown>,
): Slot[] {
  const words = searchWords(search);
  return slots.filter(
    ({ session }) =>
      (!among || among.has(session.id)) &&
      (track === undefined || session.track === track) &&
      (words.length === 0 || matches(session, words)),
  );
}

/** An event's programme, as far as the person has narrowed it. */
export function useAgenda(event: Event): Agenda {
  const sessions = useProgramme(event.id);
  const seats = useSeatCounts(event.id);
  const mineQuery = useMyAgendas();
  const { bySession } = useOwnAgenda();
  const [openedAt] = useState(Date.now);
  const [chosen, setChosen] = useState<Partial<AgendaFilter>>({});
  const { mine = false, track, search = '' } = chosen;

  const programme = indexProgramme(sessions.data ?? NONE, event);
  const day =
    chosen.day && programme.days.has(chosen.day) ? chosen.day : (openingDay(programme, event, openedAt) ?? '');
  const searching = searchWords(search).length > 0;
  const found = select(programme.slots, track, search, mine ? bySession : undefined);
  const slots = searching ? found : found.filter((slot) => slot.day === day);
  const inScope = searching ? programme.slots : (programme.days.get(day) ?? []);

  return {
    event,
    query: { ...sessions, refetch: () => Promise.all([sessions.refetch(), seats.refetch(), mineQuery.refetch()]) },
    programme,
    counts: seats.data,
    filter: { day, mine, track, search },
    narrow: (change) => setChosen((current) => ({ ...current, ...change })),
    searching,
    found,
    slots,
    mineCount: inScope.filter(({ session }) => bySession.has(session.id)).length,
    selection: JSON.stringify([day, mine, track, search]),
    openedAt,
  };
}
