import type { Organizer } from '@event-companion/contract';
import { type ApiAction, type Loadable, useApiAction, useApiList } from './use-api';

export function useOrganizers(): Loadable<Organizer[]> {
  return useApiList('GET /organizers', {});
}

export function useAppointOrganizer(): ApiAction<'POST /organizers'> {
  return useApiAction('POST /organizers', { errors: 'inline', refresh: ['/organizers'] });
}

export function useRemoveOrganizer(): ApiAction<'DELETE /organizers/:id'> {
  return useApiAction('DELETE /organizers/:id', { refresh: ['/organizers', '/me'] });
}
