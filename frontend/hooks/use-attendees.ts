import type { Attendee, AttendeeCounts, AttendeeFilter, StaffMember, WaitingPerson } from '@event-companion/contract';
import { type ApiAction, type Loadable, useApiAction, useApiList, useApiQuery } from './use-api';
import { useTopic } from './use-live';

/** What a change to an event's registrations or staff makes stale. */
export function attendeePaths(eventId: string): string[] {
  return ['', '/registrations*', '/waitlist', '/staff'].map((path) => `/events/${eventId}${path}`);
}

/** While a screen uses this, the counts and both lists follow the door live. */
export function useAttendeeCounts(id: string): Loadable<AttendeeCounts> {
  useTopic(`door:${id}`);
  return useApiQuery('GET /events/:id/registrations/counts', { params: { id } }, { staleTime: 0 });
}

export function useAttendees(id: string, query: AttendeeFilter): Loadable<Attendee[]> {
  return useApiList('GET /events/:id/registrations', { params: { id }, query }, { keepPrevious: true, staleTime: 0 });
}

export function useWaitingPeople(id: string, q: string | undefined): Loadable<WaitingPerson[]> {
  return useApiList('GET /events/:id/waitlist', { params: { id }, query: { q } }, { keepPrevious: true, staleTime: 0 });
}

export function useStaff(id: string): Loadable<StaffMember[]> {
  return useApiList('GET /events/:id/staff', { params: { id } });
}

type Change =
  | 'PATCH /registrations/:id'
  | 'DELETE /registrations/:id'
  | 'DELETE /events/:id/waitlist/:userId'
  | 'POST /events/:id/staff'
  | 'DELETE /events/:id/staff/:userId';

/** An organizer's change to who attends an event, or in what role. */
export function useAttendeeChange<R extends Change>(
  route: R,
  eventId: string,
  errors: 'toast' | 'inline' = 'toast',
): ApiAction<R> {
  return useApiAction(route, { refresh: attendeePaths(eventId), errors });
}
