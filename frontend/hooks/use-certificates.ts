import type { Certificate, CertificateCandidate, CertificateSummary } from '@event-companion/contract';
import { api, routeUrl } from '@/services/api';
import { openFile } from '@/services/files';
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

export function useMyCertificates(): Loadable<Certificate[]> {
  const query = useApiQuery('GET /me/certificates', {}, { saved: 'keep' });
  return { ...query, data: query.data?.items };
}

/** Opens the PDF. With `keep` it stays on the device, and opens offline from then on. */
export function useOpenCertificate({ keep = false } = {}): Action<{ id: string; serial: string }, void> {
  return useAction(({ id, serial }: { id: string; serial: string }) =>
    openFile({
      url: routeUrl('GET /certificates/:id/pdf', { params: { id } }),
      name: `Certificate ${serial}.pdf`,
      keepAs: keep ? `certificate-${id}` : undefined,
    }),
  );
}

export function useCandidates(eventId: string, search: string): Loadable<CertificateCandidate[]> {
  const target = { params: { id: eventId }, query: { q: search || undefined } };
  return useApiList('GET /events/:id/certificates', target, { staleTime: 0, keepPrevious: true });
}

export function useCertificateSummary(eventId: string): Loadable<CertificateSummary> {
  return useApiQuery('GET /events/:id/certificates/summary', { params: { id: eventId } }, { staleTime: 0 });
}

/** The summary as it is now, since people may have arrived while the screen was open. */
export function useRecount(eventId: string): Action<void, CertificateSummary> {
  const target = { params: { id: eventId } };
  return useAction(() => api('GET /events/:id/certificates/summary', target), {
    onSuccess: (counts) => updateReply('GET /events/:id/certificates/summary', target, () => counts),
  });
}

export function useIssueCertificates(eventId: string): ApiAction<'POST /events/:id/certificates/issue'> {
  return useApiAction('POST /events/:id/certificates/issue', { refresh: [`/events/${eventId}/certificates*`] });
}

export function useWithdrawCertificate(eventId: string): ApiAction<'DELETE /certificates/:id'> {
  return useApiAction('DELETE /certificates/:id', { refresh: [`/events/${eventId}/certificates*`] });
}
