import type { Enquiry, WorkedEnquiry } from '@event-companion/contract';
import { updateReply } from '@/services/query-client';
import { type ApiAction, type Loadable, useApiAction, useApiList, useApiQuery } from './use-api';

export function useOwnEnquiries(eventId: string): Loadable<Enquiry[]> {
  return useApiList('GET /events/:id/enquiries/mine', { params: { id: eventId } });
}

export function useSendEnquiry(eventId: string): ApiAction<'POST /enquiries'> {
  return useApiAction('POST /enquiries', { errors: 'inline', refresh: [`/events/${eventId}/enquiries*`] });
}

export function useEnquiries(eventId: string, status: Enquiry['status'] | undefined): Loadable<WorkedEnquiry[]> {
  return useApiList('GET /events/:id/enquiries', { params: { id: eventId }, query: { status } });
}

export function useEnquiry(id: string): Loadable<WorkedEnquiry> {
  return useApiQuery('GET /enquiries/:id', { params: { id } });
}

export function useChangeEnquiry({ eventId }: Enquiry): ApiAction<'PATCH /enquiries/:id'> {
  return useApiAction('PATCH /enquiries/:id', {
    errors: 'inline',
    refresh: [`/events/${eventId}/enquiries*`],
    onSuccess: (enquiry) => updateReply('GET /enquiries/:id', { params: { id: enquiry.id } }, () => enquiry),
  });
}

export function useMakeSponsor({ id, eventId }: Enquiry): ApiAction<'POST /enquiries/:id/sponsor'> {
  return useApiAction('POST /enquiries/:id/sponsor', {
    errors: 'inline',
    refresh: [`/enquiries/${id}`, `/events/${eventId}*`],
  });
}
