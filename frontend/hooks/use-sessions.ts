import type { SeatCount, SessionSummary } from '@event-companion/contract';
import { useQuery } from '@tanstack/react-query';
import { updateReply } from '@/services/query-client';
import { findSavedSession, saveDescriptions } from '@/services/saved-programmes';
import { type Loadable, useApiQuery } from './use-api';
import { useSignal, useTopic } from './use-live';

export interface AgendaSession extends SessionSummary {
  /** Null without a seat limit, and until the count is known. */
  seatsLeft: number | null;
  waiting: number;
}

export interface SessionDetail extends AgendaSession {
  description: string;
}

const counted = new WeakMap<SessionSummary, AgendaSession>();

export type SeatCounts = ReadonlyMap<string, SeatCount>;

/** A session whose count is unchanged stays the same object, so its row is not drawn again. */
export function withCount(session: SessionSummary, counts: SeatCounts | undefined): AgendaSession {
  const { seatsLeft = null, waiting = 0 } = counts?.get(session.id) ?? {};
  const known = counted.get(session);
  if (known?.seatsLeft === seatsLeft && known.waiting === waiting) return known;
  const fresh = { ...session, seatsLeft, waiting };
  counted.set(session, fresh);
  return fresh;
}

/** An event's sessions without seat counts, earliest first. Opening it makes every session readable offline. */
export function useProgramme(eventId: string | undefined): Loadable<SessionSummary[]> {
  const id = eventId ?? '';
  const programme = useApiQuery(
    'GET /events/:id/programme',
    { params: { id } },
    { saved: 'cache', enabled: id !== '' },
  );
  const tag = programme.data?.descriptionsTag ?? '';
  useQuery({
    queryKey: ['descriptions', id, tag],
    queryFn: () => saveDescriptions(id, tag),
    enabled: tag !== '',
    staleTime: Infinity,
  });
  useTopic(eventId ? `event:${eventId}` : undefined);
  return { ...programme, data: programme.data?.sessions };
}

/** Live seat counts by session. They travel and are saved apart, so a booking never touches the programme. */
export function useSeatCounts(eventId: string | undefined): Loadable<SeatCounts> {
  const target = { params: { id: eventId ?? '' } };
  const seats = useApiQuery('GET /events/:id/seats', target, {
    saved: 'cache',
    enabled: Boolean(eventId),
    staleTime: 0,
  });
  useSignal('session:seats', (signal) => {
    if (signal.eventId !== eventId) return;
    const fresh = new Map(signal.counts.map((count) => [count.sessionId, count]));
    updateReply(
      'GET /events/:id/seats',
      target,
      (current) => current && { ...current, items: current.items.map((count) => fresh.get(count.sessionId) ?? count) },
    );
  });
  const items = seats.data?.items;
  const data = items && new Map(items.map((count) => [count.sessionId, count]));
  return { ...seats, data };
}

/** The programme with its live seat counts. */
export function useSessions(eventId: string | undefined): Loadable<AgendaSession[]> {
  const programme = useProgramme(eventId);
  const seats = useSeatCounts(eventId);
  const [sessions, counts] = [programme.data, seats.data];
  const data = sessions?.map((session) => withCount(session, counts));
  return {
    data,
    error: programme.error,
    refetch: () => Promise.all([programme.refetch(), seats.refetch()]),
  };
}

/** One session with its description, kept live. Until the server answers, it comes from the saved programme. */
export function useSession(id: string): Loadable<SessionDetail> {
  const { data: answer, error, refetch } = useApiQuery('GET /sessions/:id', { params: { id } });
  const saved = useQuery({ queryKey: ['saved-session', id], queryFn: () => findSavedSession(id), staleTime: 0 });
  const source = error?.isDenial ? undefined : (answer ?? saved.data);
  const agenda = useSessions(source?.eventId);
  const listed = agenda.data?.find((session) => session.id === id);

  if (answer) {
    const seatsLeft = answer.seats === null ? null : (listed?.seatsLeft ?? answer.seatsLeft);
    return { data: { ...answer, seatsLeft, waiting: listed?.waiting ?? 0 }, error, refetch };
  }
  const stillLooking = !error?.isDenial && (saved.isPending || (Boolean(source) && !agenda.data && !agenda.error));
  const data = source && listed ? { ...listed, description: source.description } : undefined;
  return { data, error: stillLooking ? null : error, refetch };
}
