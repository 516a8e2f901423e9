import { useQueries } from '@tanstack/react-query';
import { saveAgenda } from '@/services/saved-programmes';
import { isAhead } from '@/utils/day-plan';
import { useMyAgendas } from './use-bookings';
import { useDebounced } from './use-debounced';
import { useOnline } from './use-live';
import { useNow } from './use-now';

/** The event that is on and the one after it, or the next two. */
const MOST_EVENTS = 2;
const IDLE_MS = 3000;
const FRESH_MS = 3_600_000;

/**
 * Puts the agendas of the person's events on the device before they are opened. It follows no topic and its key is no
 * API path, so no signal makes it read. An old copy is renewed when the app returns to the front or to the network.
 */
export function useOfflineAgenda(): void {
  const [agendas, now, online] = [useMyAgendas().data ?? [], useNow(FRESH_MS), useOnline()];
  const wanted = agendas
    .filter((agenda) => isAhead(agenda, now))
    .slice(0, MOST_EVENTS)
    .map(({ event }) => event.id);
  const idle = useDebounced(wanted.join(), IDLE_MS, '') === wanted.join();
  useQueries({
    queries: wanted.map((eventId) => ({
      queryKey: ['offline-agenda', eventId],
      queryFn: () => saveAgenda(eventId),
      enabled: idle && online,
      staleTime: FRESH_MS,
      refetchOnReconnect: true,
      // A socket that connects meanwhile cancels the reads under way.
      retry: 1,
    })),
  });
}
