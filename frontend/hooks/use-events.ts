import type { Body, Event } from '@event-companion/contract';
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
import { useSignal, useTopic } from './use-live';

export function useEvents(): Loadable<Event[]> {
  return useApiList('GET /events', {}, { saved: 'cache' });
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
  useTopic(`event:${id}`);
  useSignal('event:places', ({ eventId, capacityLeft }) => {
    if (eventId === id) updateReply('GET /events/:id', target, (current) => current && { ...current, capacityLeft });
  });
  return needsListed ? { ...event, data: listed } : event;
}

export function useTimezones(): Loadable<string[]> {
  return useApiList('GET /timezones', {}, { staleTime: Infinity });
}

function remember(event: Event): void {
  updateReply('GET /events/:id', { params: { id: event.id } }, () => event);
}

/** Creates an event, or changes the one with this id. */
export function useSaveEvent(id: string | undefined): Action<Body<'POST /events'>, Event> {
  const save = (body: Body<'POST /events'>): Promise<Event> =>
    id ? api('PATCH /events/:id', { params: { id }, body }) : api('POST /events', { body });
  return useAction(save, { refresh: ['/events'], onSuccess: remember, errors: 'inline' });
}

export function useChangeEvent(): ApiAction<'PATCH /events/:id'> {
  return useApiAction('PATCH /events/:id', { refresh: ['/events'], onSuccess: remember });
}
