import type { Arrivals, LoggedScan, RegistrationType, Reply } from '@event-companion/contract';
import { readCode } from '@event-companion/contract/shared/codes';
import { codeDigest } from '@event-companion/contract/shared/door-list';
import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from '@/services/navigation';
import { keyOf, refresh } from '@/services/query-client';
import { type Door, syncDoorList, useSavedDoor } from '@/stores/door';
import { checkInSeen, type ReviewResult } from '@/stores/door-review';
import { undoVerdict } from '@/stores/door-scans';
import { findGuests, searchGuests } from '@/utils/door-list';
import type { DoorVerdict } from '@/utils/door-verdicts';
import {
  type Action,
  type ApiAction,
  type Loadable,
  useAction,
  useApiAction,
  useApiList,
  useApiQuery,
} from './use-api';
import { useDebounced } from './use-debounced';
import { useOnline, useSignal, useTopic } from './use-live';

const SYNC_EVERY_MS = 20_000;
const SEARCH_WAIT_MS = 120;
const MAX_MATCHES = 20;

const doorPaths = (eventId: string): string[] => [`/events/${eventId}/door`, `/events/${eventId}/registrations`];

/** Follows the scans of all doors, and registrations as they come and go. */
function useDoorNews(eventId: string, path: string): void {
  useTopic(`door:${eventId}`);
  useSignal('event:places', (news) => void (news.eventId === eventId && refresh(path)));
}

export function useDoorStatus(id: string): Loadable<Reply<'GET /events/:id/door'>> {
  useDoorNews(id, `/events/${id}/door`);
  return useApiQuery('GET /events/:id/door', { params: { id } }, { staleTime: 0 });
}

/** The saved door list, kept fresh while the screen is open, and those seen while offline. */
export function useDoor(id: string): Door {
  const focused = useIsFocused();
  useQuery({
    queryKey: keyOf('GET /events/:id/door-list', { params: { id } }),
    queryFn: () => syncDoorList(id).then(() => null),
    refetchInterval: focused && SYNC_EVERY_MS,
    staleTime: 0,
  });
  return useSavedDoor(id);
}

export interface Match {
  id: string;
  name: string;
  type: RegistrationType;
  checkedInAt: string | number | null;
  /** The server's search alone knows these. */
  email?: string | null;
  company?: string | null;
  status?: string;
}

export interface DoorSearch {
  matches: Match[];
  /** The server has yet to add those found by e-mail or company. */
  waiting: boolean;
  /** Only the saved names were searched. */
  namesOnly: boolean;
  hasMore: boolean;
}

/** The saved list answers each keystroke at once. The server's fuller answer takes its place when it comes. */
export function useDoorSearch(id: string, text: string): DoorSearch {
  const { list } = useSavedDoor(id);
  const online = useOnline();
  const q = useDebounced(text, SEARCH_WAIT_MS);
  const found = useApiQuery(
    'GET /events/:id/registrations',
    { params: { id }, query: { q } },
    { enabled: online && q !== '', staleTime: 0 },
  );
  const fromServer = online && q === text ? found.data?.items : undefined;
  const read = readCode(text);
  const byCode = read.kind === 'short' ? findGuests(list, { digest: codeDigest(id, read.code) }) : [];
  const byWords: Match[] = fromServer ?? searchGuests(list, text, MAX_MATCHES + 1);
  const matches = [...byCode.filter((guest) => !byWords.some((match) => match.id === guest.id)), ...byWords];
  const namesOnly = !online || (!fromServer && found.error !== null);
  return {
    matches: matches.slice(0, MAX_MATCHES),
    waiting: !namesOnly && !fromServer,
    namesOnly,
    hasMore: matches.length > MAX_MATCHES,
  };
}

export function useUndo(eventId: string, onUndone: () => void): Action<NonNullable<DoorVerdict['undo']>, void> {
  return useAction((undo) => undoVerdict(eventId, undo), { refresh: doorPaths(eventId), onSuccess: onUndone });
}

export function useWalkIn(eventId: string): ApiAction<'POST /events/:id/walk-ins'> {
  return useApiAction('POST /events/:id/walk-ins', {
    errors: 'inline',
    refresh: [...doorPaths(eventId), `/events/${eventId}/door-list`],
  });
}

export function useCheckInSeen(eventId: string): Action<void, ReviewResult> {
  return useAction(() => checkInSeen(eventId), { errors: 'inline', refresh: doorPaths(eventId) });
}

export function useArrivals(id: string): Loadable<Arrivals> {
  useDoorNews(id, `/events/${id}/arrivals`);
  return useApiQuery('GET /events/:id/arrivals', { params: { id } }, { staleTime: 0 });
}

export function useScanLog(id: string, enabled: boolean): Loadable<LoggedScan[]> {
  return useApiList('GET /events/:id/scans', { params: { id } }, { enabled, staleTime: 0 });
}

export function useNotArrived(id: string, enabled: boolean): Loadable<Match[]> {
  return useApiList(
    'GET /events/:id/registrations',
    { params: { id }, query: { status: 'registered' } },
    { enabled, staleTime: 0 },
  );
}
