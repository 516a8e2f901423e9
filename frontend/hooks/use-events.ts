import type { Body, Event, Reply } from '@event-companion/contract';
import type { InfiniteData } from '@tanstack/react-query';
import { api } from '@/services/api';
import { keyOf, queryClient, updateReply } from '@/services/query-client';
import { takesRegistrations } from '@/utils/event-status';
import {
  type Action,
  type ApiAction,
  type Loadable,
  useAction,
  useApiAction,
  useApiList,
  useApiQuery,
} from './use-api';
import { useSignal, useTopic } from './use-live';
import { useNow } from './use-now';

export function useEvents(): Loadable<Event[]> {
  return useApiList('GET /events', {}, { saved: 'cache' });
}

function setPlacesLeft(id: string, capacityLeft: number | null): void {
  updateReply('GET /events/:id', { params: { id } }, (current) => current && { ...current, capacityLeft });
  queryClient.setQueryData<InfiniteData<Reply<'GET /events'>>>(keyOf('GET /events', {}, 'pages'), (list) => {
    const pages = list?.pages.map((page) => ({
      ...page,
      items: page.items.map((event) => (event.id === id ? { ...event, capacityLeft } : event)),
    }));
    return list && pages && { ...list, pages };
  });
}

/** Follows an event, and keeps its places left up to date wherever they are shown. */
export function useLivePlaces(id: string | undefined): void {
  useTopic(id ? `event:${id}` : undefined);
  useSignal('event:places', ({ eventId, capacityLeft }) => eventId === id && setPlacesLeft(id, capacityLeft));
}

/** One event, kept live. While a screen uses this, it also receives the event's other signals. */
export function useEvent(id: string): Loadable<Event> {
  const target = { params: { id } };
  const event = useApiQuery('GET /events/:id', target, { saved: 'cache' });
  // The list holds the same record, so an event that was only ever listed still opens at once and offline.
  const needsListed = !event.data && !event.error?.isDenial;
  const listed = useApiList(
    'GET /events',
    {},
    { saved: 'cache', enabled: needsListed, staleTime: Infinity },
  ).data?.find((item) => item.id === id);
  useLivePlaces(id);
  return needsListed ? { ...event, data: listed } : event;
}

/** Whether to offer registering, which an event that has ended or was cancelled would refuse. */
export function useTakesRegistrations(id: string): boolean {
  const [event, now] = [useEvent(id).data, useNow()];
  return event !== undefined && takesRegistrations(event, now);
}

export function useTimezones(): Loadable<string[]> {
  return useApiList('GET /timezones', {}, { staleTime: Infinity });
}

function remember(event: Event): void {
  updateReply('GET /events/:id', { params: { id: event.id } }, () => event);
}

/** Creates an event, or changes the one with this id. */
export function useSaveEvent(id: string | undefined): Action<Body<'PATCH /events/:id'>, Event> {
  const save = (body: Body<'PATCH /events/:id'>): Promise<Event> =>
    id
      ? api('PATCH /events/:id', { params: { id }, body })
      : api('POST /events', { body: body as Body<'POST /events'> });
  return useAction(save, { refresh: ['/events'], onSuccess: remember, errors: 'inline' });
}

export function useChangeEvent(): ApiAction<'PATCH /events/:id'> {
  return useApiAction('PATCH /events/:id', { refresh: ['/events'], onSuccess: remember });
}
