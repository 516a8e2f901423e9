import type { Connection, ListedAttendee, MemberReport, Reply } from '@event-companion/contract';
import { type ApiAction, type Loadable, useApiAction, useApiList, useApiQuery } from './use-api';
import { useTopic } from './use-live';

/** Everything that shows who is connected with whom. */
const TIES = ['/connections*', '/people/*', '/me/blocks'];

const tiesAt = (eventId: string | undefined): string[] => (eventId ? [...TIES, `/events/${eventId}/attendees`] : TIES);

export function useListedAttendees(eventId: string, q: string): Loadable<ListedAttendee[]> {
  useTopic(`event:${eventId}`);
  const target = { params: { id: eventId }, query: { q } };
  return useApiList('GET /events/:id/attendees', target, { keepPrevious: true, staleTime: 0 });
}

export function usePerson(id: string, eventId: string | undefined): Loadable<Reply<'GET /people/:id'>> {
  return useApiQuery('GET /people/:id', { params: { id }, query: { eventId } }, { saved: 'cache' });
}

export function useConnections(): Loadable<Connection[]> {
  return useApiList('GET /connections', {}, { saved: 'cache' });
}

export function useConnection(id: string): Loadable<Connection> {
  return useApiQuery('GET /connections/:id', { params: { id } }, { saved: 'cache' });
}

export function useRequestConnection(eventId: string): ApiAction<'POST /connections'> {
  return useApiAction('POST /connections', { refresh: tiesAt(eventId) });
}

export function useAnswerRequest(eventId: string): ApiAction<'PATCH /connections/:id'> {
  return useApiAction('PATCH /connections/:id', { refresh: tiesAt(eventId) });
}

export function useEndConnection(eventId: string | undefined): ApiAction<'DELETE /connections/:id'> {
  return useApiAction('DELETE /connections/:id', { refresh: tiesAt(eventId) });
}

export function useBlock(eventId: string | undefined): ApiAction<'PUT /me/blocks/:personId'> {
  return useApiAction('PUT /me/blocks/:personId', { refresh: tiesAt(eventId) });
}

export function useBlockedPeople(): Loadable<Reply<'GET /me/blocks'>['items']> {
  return useApiList('GET /me/blocks', {});
}

export function useUnblock(): ApiAction<'DELETE /me/blocks/:personId'> {
  return useApiAction('DELETE /me/blocks/:personId', { refresh: TIES });
}

export function useSendReport(): ApiAction<'POST /reports'> {
  return useApiAction('POST /reports', { errors: 'inline' });
}

export function useReports(status: MemberReport['status']): Loadable<MemberReport[]> {
  return useApiList('GET /reports', { query: { status } });
}

export function useSettleReport(): ApiAction<'PATCH /reports/:id'> {
  return useApiAction('PATCH /reports/:id', { refresh: ['/reports'] });
}
