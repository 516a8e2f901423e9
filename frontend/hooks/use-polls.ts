import type { Body, OwnRating, Poll, RatedSession, Reply, WrittenAnswers } from '@event-companion/contract';
import { api } from '@/services/api';
import { updateReply } from '@/services/query-client';
import {
  type Action,
  type ApiAction,
  type Loadable,
  useAction,
  useApiAction,
  useApiList,
  useApiQuery,
} from './use-api';
import { useTopic } from './use-live';
import { useNow } from './use-now';

/** The time, often enough for a poll that a speaker opens from the stage. */
export function usePollClock(): number {
  return useNow(2000);
}

export function usePolls(eventId: string | undefined): Loadable<Poll[]> {
  const query = useApiQuery(
    'GET /events/:id/polls',
    { params: { id: eventId ?? '' } },
    { saved: 'cache', enabled: Boolean(eventId) },
  );
  useTopic(eventId ? `event:${eventId}` : undefined);
  return { ...query, data: query.data?.items };
}

/** One poll, kept live. Until the server answers, it comes from its event's saved list. */
export function usePoll(id: string, eventId?: string): Loadable<Poll> {
  const poll = useApiQuery('GET /polls/:id', { params: { id } }, { saved: 'cache', staleTime: 0 });
  const listed = usePolls(poll.data?.eventId ?? eventId).data?.find((each) => each.id === id);
  return poll.data || poll.error?.isDenial ? poll : { ...poll, data: listed };
}

export function usePollResults(id: string): Loadable<Reply<'GET /polls/:id/results'>> {
  return useApiQuery('GET /polls/:id/results', { params: { id } }, { staleTime: 0 });
}

export function useWrittenAnswers(id: string): Loadable<WrittenAnswers[]> {
  return useApiList('GET /polls/:id/written-answers', { params: { id } }, { staleTime: 0 });
}

export type PollFields = Body<'POST /events/:id/polls'>;

/** Creates a poll from all its fields, or gives the one with this id the changed ones. */
export function useSavePoll(
  eventId: string,
  id: string | undefined,
): Action<{ all: PollFields; changed: Partial<PollFields> }, Poll> {
  return useAction(
    ({ all, changed }) =>
      id
        ? api('PATCH /polls/:id', { params: { id }, body: changed })
        : api('POST /events/:id/polls', { params: { id: eventId }, body: all }),
    {
      errors: 'inline',
      refresh: [`/events/${eventId}/polls`, ...(id ? [`/polls/${id}/*`] : [])],
      onSuccess: (poll) => updateReply('GET /polls/:id', { params: { id: poll.id } }, () => poll),
    },
  );
}

export function useDeletePoll(eventId: string): ApiAction<'DELETE /polls/:id'> {
  return useApiAction('DELETE /polls/:id', { refresh: [`/events/${eventId}/polls`] });
}

export function useOwnRating(sessionId: string): Loadable<OwnRating> {
  return useApiQuery('GET /sessions/:id/rating', { params: { id: sessionId } }, { saved: 'cache' });
}

export function useRatedSessions(eventId: string): Loadable<RatedSession[]> {
  const query = useApiQuery('GET /events/:id/ratings', { params: { id: eventId } }, { staleTime: 0 });
  return { ...query, data: query.data?.items };
}
