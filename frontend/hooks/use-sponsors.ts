import type { Body, LogoLook, Sponsor, SponsorPackage, SponsorPage } from '@event-companion/contract';
import { api } from '@/services/api';
import { updateReply } from '@/services/query-client';
import { type Action, type ApiAction, type Loadable, useAction, useApiAction, useApiQuery } from './use-api';
import { useTopic } from './use-live';

const listsOf = (eventId: string): string[] => [`/events/${eventId}/sponsor*`, `/events/${eventId}`, '/events'];

export function useSponsors(eventId: string, staleTime?: number): Loadable<Sponsor[]> {
  const query = useApiQuery('GET /events/:id/sponsors', { params: { id: eventId } }, { saved: 'cache', staleTime });
  return { ...query, data: query.data?.items };
}

export function useSponsor(id: string): Loadable<SponsorPage> {
  const query = useApiQuery('GET /sponsors/:id', { params: { id } }, { saved: 'cache' });
  useTopic(query.data && `event:${query.data.eventId}`);
  return query;
}

type SponsorFields = Body<'PATCH /sponsors/:id'>;

/** Adds a sponsor to the event, or changes the one with this id. */
export function useSaveSponsor(eventId: string, id: string | undefined): Action<SponsorFields, SponsorPage> {
  const save = (body: SponsorFields): Promise<SponsorPage> =>
    id
      ? api('PATCH /sponsors/:id', { params: { id }, body })
      : api('POST /events/:id/sponsors', { params: { id: eventId }, body: body as Body<'POST /events/:id/sponsors'> });
  return useAction(save, {
    errors: 'inline',
    refresh: listsOf(eventId),
    onSuccess: (page) => updateReply('GET /sponsors/:id', { params: { id: page.id } }, () => page),
  });
}

export function useRemoveSponsor(eventId: string): ApiAction<'DELETE /sponsors/:id'> {
  return useApiAction('DELETE /sponsors/:id', { refresh: listsOf(eventId) });
}

export function usePackages(eventId: string): Loadable<SponsorPackage[]> {
  const query = useApiQuery('GET /events/:id/sponsor-packages', { params: { id: eventId } }, { saved: 'cache' });
  return { ...query, data: query.data?.items };
}

export function useSavePackage(eventId: string): ApiAction<'PUT /events/:id/sponsor-packages'> {
  return useApiAction('PUT /events/:id/sponsor-packages', {
    errors: 'inline',
    onSuccess: (list) => updateReply('GET /events/:id/sponsor-packages', { params: { id: eventId } }, () => list),
  });
}

export function useRemovePackage(eventId: string): ApiAction<'DELETE /events/:id/sponsor-packages'> {
  return useApiAction('DELETE /events/:id/sponsor-packages', { refresh: [`/events/${eventId}/sponsor-packages`] });
}

export function usePlacementSwitch(eventId: string): {
  setting: Loadable<{ on: boolean }>;
  turn: (on: boolean) => void;
} {
  const target = { params: { id: eventId } };
  const { run } = useApiAction('PUT /events/:id/placements', {
    refresh: listsOf(eventId),
    onSuccess: (setting) => updateReply('GET /events/:id/placements', target, () => setting),
  });
  return {
    setting: useApiQuery('GET /events/:id/placements', target),
    turn: (on) => void run({ ...target, body: { on } }),
  };
}

/** How an uploaded logo will be shown, for the preview of a page that is not saved yet. */
export function useLogoLook(url: string | null): LogoLook | null {
  return (
    useApiQuery('GET /logo-look', { query: { url: url ?? '' } }, { enabled: url !== null, staleTime: Infinity }).data ??
    null
  );
}
