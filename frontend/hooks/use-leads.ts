import type { Lead, LeadScan, Query, SharedContact } from '@event-companion/contract';
import { api, type CallInput } from '@/services/api';
import { updateReply } from '@/services/query-client';
import { type ApiAction, type Loadable, useAction, useApiAction, useApiList, useApiQuery } from './use-api';

const SHARED = '/me/shared-contacts';

export function useSharedContacts(): Loadable<SharedContact[]> {
  const query = useApiQuery('GET /me/shared-contacts', {}, { saved: 'cache' });
  return { ...query, data: query.data?.items };
}

export function useShareContact(): ApiAction<'POST /sponsors/:id/leads'> {
  return useApiAction('POST /sponsors/:id/leads', { errors: 'inline', refresh: [SHARED] });
}

export function useWithdrawContact(errors?: 'inline'): ApiAction<'DELETE /sponsors/:id/leads/mine'> {
  return useApiAction('DELETE /sponsors/:id/leads/mine', { errors, refresh: [SHARED] });
}

/** Never saved on the device, where a withdrawn lead or a removed representative could not be reached. */
export function useLeads(sponsorId: string, query: Query<'GET /sponsors/:id/leads'>): Loadable<Lead[]> {
  return useApiList('GET /sponsors/:id/leads', { params: { id: sponsorId }, query }, { keepPrevious: true });
}

export function useLead(sponsorId: string, leadId: string): Loadable<Lead> {
  return useApiQuery('GET /sponsors/:id/leads/:leadId', { params: { id: sponsorId, leadId } });
}

/** Whether a lead that is on show has since been taken back. */
export function useLeadWithdrawn(sponsorId: string, leadId: string | undefined): boolean {
  const params = { id: sponsorId, leadId: leadId ?? '' };
  return useApiQuery('GET /sponsors/:id/leads/:leadId', { params }, { enabled: Boolean(leadId) }).error?.status === 404;
}

export function useQualifyLead(sponsorId: string): ApiAction<'PATCH /sponsors/:id/leads/:leadId'> {
  return useApiAction('PATCH /sponsors/:id/leads/:leadId', {
    errors: 'inline',
    refresh: [`/sponsors/${sponsorId}/leads`],
    onSuccess: (lead) =>
      updateReply('GET /sponsors/:id/leads/:leadId', { params: { id: sponsorId, leadId: lead.id } }, () => lead),
  });
}

export function useAskToShare(
  onAnswer: (scan: LeadScan) => void,
  onRefusal: (error: Error) => void,
): ApiAction<'POST /sponsors/:id/lead-requests'> {
  const ask = (input: CallInput<'POST /sponsors/:id/lead-requests'>): Promise<LeadScan> =>
    api('POST /sponsors/:id/lead-requests', input).catch((error: Error) => {
      onRefusal(error);
      throw error;
    });
  return useAction(ask, { errors: 'inline', onSuccess: onAnswer });
}

/** The lead that a request becomes, as soon as the person agrees. */
export function useRequestedLead(sponsorId: string, requestId: string | null | undefined): Lead | undefined {
  const params = { id: sponsorId, requestId: requestId ?? '' };
  return (
    useApiQuery('GET /sponsors/:id/lead-requests/:requestId', { params }, { enabled: Boolean(requestId) }).data?.lead ??
    undefined
  );
}

export function useBoothLink(id: string): Loadable<{ url: string }> {
  return useApiQuery('GET /sponsors/:id/booth', { params: { id } }, { saved: 'cache' });
}
