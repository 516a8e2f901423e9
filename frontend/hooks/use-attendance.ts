import type { Attendee, Clash, Event, Reply, RosterEntry, SessionDemand } from '@event-companion/contract';
import type { InfiniteData } from '@tanstack/react-query';
import { api } from '@/services/api';
import { ApiError } from '@/services/api-error';
import { useIsFocused } from '@/services/navigation';
import { queryClient, refresh } from '@/services/query-client';
import { type Verdict, wrongKind } from '@/utils/verdict';
import { type Action, type Loadable, useAction, useApiList, useApiQuery } from './use-api';
import { useEvent } from './use-events';
import { useTopic } from './use-live';
import { useVerdict, type Verdicts } from './use-verdict';

/** Every session's counts, kept live. The list can be long, so it rests while another screen covers it. */
export function useDemand(eventId: string): Loadable<SessionDemand[]> {
  useTopic(`door:${eventId}`);
  return useApiList(
    'GET /events/:id/attendance',
    { params: { id: eventId } },
    { enabled: useIsFocused(), staleTime: 0 },
  );
}

/** One session as its room's staff see it. */
export type Room = Reply<'GET /sessions/:id/attendance'> & { event: Event };

export function useRoom(eventId: string, sessionId: string): Loadable<Room> {
  const event = useEvent(eventId);
  const room = useApiQuery('GET /sessions/:id/attendance', { params: { id: sessionId } }, { staleTime: 0 });
  useTopic(`door:${eventId}`);
  return {
    data: room.data && event.data && { ...room.data, event: event.data },
    error: room.error ?? event.error,
    refetch: () => Promise.all([room.refetch(), event.refetch()]),
  };
}

export function useRoster(sessionId: string, q: string): Loadable<RosterEntry[]> {
  const target = { params: { id: sessionId }, query: { q: q || undefined } };
  return useApiList('GET /sessions/:id/roster', target, { keepPrevious: true, staleTime: 0 });
}

/** Those whom the same search finds among the event's registrants. Known once the whole of `roster` is read. */
export function useWithoutSeat(eventId: string, q: string, roster: Loadable<RosterEntry[]>): Attendee[] {
  const target = { params: { id: eventId }, query: { q } };
  const found = useApiQuery('GET /events/:id/registrations', target, { enabled: q !== '', staleTime: 0 });
  if (!q || !found.data || !roster.data || roster.loadMore) return [];
  const seated = new Set<string | null>(roster.data.map(({ userId }) => userId));
  return found.data.items.filter(({ userId }) => !seated.has(userId));
}

const pathsOf = (sessionId: string): string[] => [`/sessions/${sessionId}/attendance`, `/sessions/${sessionId}/roster`];

function setAttended(id: string, attended: boolean): Promise<Reply<'POST /bookings/:id/attendance'>> {
  return api(attended ? 'POST /bookings/:id/attendance' : 'DELETE /bookings/:id/attendance', { params: { id } });
}

/** Ticks or unticks one booking. The row takes the server's answer, without waiting for the roster to be read again. */
export function useMark(sessionId: string, bookingId: string): Action<boolean, unknown> {
  return useAction((attended: boolean) => setAttended(bookingId, attended), {
    refresh: pathsOf(sessionId),
    onSuccess: ({ status }) =>
      queryClient.setQueriesData<InfiniteData<Reply<'GET /sessions/:id/roster'>>>(
        { queryKey: [`/sessions/${sessionId}/roster`] },
        (roster) =>
          roster && {
            ...roster,
            pages: roster.pages.map((page) => ({
              ...page,
              items: page.items.map((entry) => (entry.id === bookingId ? { ...entry, status } : entry)),
            })),
          },
      ),
  });
}

interface RoomVerdict extends Verdict {
  /** What one tap can do about it. */
  remedy?: { label: string; perform: () => Promise<RoomVerdict> };
}

function explain(error: unknown, retry: (replace: string[]) => Promise<RoomVerdict>): RoomVerdict {
  if (!(error instanceof ApiError)) throw error;
  const refused = { kind: 'refused', title: error.message } as const;
  if (error.isOffline) return { ...refused, note: 'Nothing was recorded. You can tick the roster later.' };
  if (error.code === 'NO_SEATS') return { ...refused, note: 'They have no seat here. An organizer can add seats.' };
  if (error.code !== 'CLASH') return refused;
  const clashes = error.body.clashes as Clash[];
  const replace = clashes.flatMap(({ replaceable }) => replaceable ?? []);
  if (replace.length < clashes.length) return refused;
  return {
    ...refused,
    kind: 'repeat',
    note: 'Moving them gives that seat up.',
    remedy: { label: 'Move here', perform: () => retry(replace) },
  };
}

type Registrant = { code: string } | { registrationId: string };

async function markRegistrant(sessionId: string, who: Registrant, replace?: string[]): Promise<RoomVerdict> {
  try {
    const target = { params: { id: sessionId }, body: { ...who, replace } };
    const { name, bookingId, alreadyAttended, checkedIn } = await api('POST /sessions/:id/attendance', target);
    const about = { detail: name, note: checkedIn ? undefined : 'Not checked in at the entrance yet.' };
    if (alreadyAttended) return { kind: 'welcome', title: 'Already marked', ...about };
    const undo = (): Promise<RoomVerdict> =>
      setAttended(bookingId, false).then(() => ({ kind: 'repeat', title: 'Mark removed', detail: name }));
    return { kind: 'accepted', title: 'Attended', ...about, remedy: { label: 'Undo', perform: undo } };
  } catch (error) {
    return explain(error, (given) => markRegistrant(sessionId, who, given));
  }
}

/** Marks people as attending a session, by their credential or by name, and gives a seat to those without. */
export function useRoomMarks(sessionId: string): Pick<Verdicts<RoomVerdict>, 'verdict' | 'busy'> & {
  /** Resolves to whether the code was good. */
  scan: (text: string) => Promise<boolean>;
  pick: (person: Attendee) => Promise<boolean>;
  action: { label: string; onPress: () => unknown } | undefined;
} {
  const { verdict, busy, decide } = useVerdict<RoomVerdict>();
  async function show(judge: () => Promise<RoomVerdict>): Promise<boolean> {
    const decided = await decide(judge);
    void refresh(...pathsOf(sessionId));
    return decided?.kind !== 'refused';
  }
  const remedy = verdict?.remedy;
  return {
    verdict,
    busy,
    scan: (text) => show(async () => wrongKind(text, 'credential') ?? markRegistrant(sessionId, { code: text })),
    pick: ({ id, name }) =>
      show(async () => ({ detail: name, ...(await markRegistrant(sessionId, { registrationId: id })) })),
    action: remedy && { label: remedy.label, onPress: () => show(remedy.perform) },
  };
}
