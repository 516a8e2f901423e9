import type { Registration } from '@event-companion/contract';
import { updateReply } from '@/services/query-client';
import { type ApiAction, type Loadable, useApiAction, useApiQuery } from './use-api';

/** The person's credentials. They are kept with no expiry, so that they show after a cold start with no network. */
export function useMyRegistrations(): Loadable<Registration[]> {
  const query = useApiQuery('GET /me/registrations', {}, { saved: 'keep' });
  return { ...query, data: query.data?.items };
}

/** The person's registration for an event, unless they have none or cancelled it. */
export function useMyRegistration(eventId: string): Registration | undefined {
  return useMyRegistrations().data?.find(
    (registration) => registration.eventId === eventId && registration.status !== 'cancelled',
  );
}

export function useRegister(eventId: string): ApiAction<'POST /events/:id/registrations'> {
  return useApiAction('POST /events/:id/registrations', {
    errors: 'inline',
    refresh: ['/me/registrations', '/events', `/events/${eventId}`],
    // Saved from this very reply, in case the network goes before the list is read again.
    onSuccess: (registration) =>
      updateReply('GET /me/registrations', {}, (current) => ({
        items: [...(current?.items ?? []).filter((item) => item.eventId !== eventId), registration],
        nextCursor: null,
      })),
  });
}
