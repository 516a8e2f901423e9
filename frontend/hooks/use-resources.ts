import type { Body, Resource } from '@event-companion/contract';
import { api } from '@/services/api';
import { openFile } from '@/services/files';
import { mediaUrl } from '@/services/media-url';
import { openLink } from '@/services/open-link';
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
import { useTopic } from './use-live';

export function useResources(eventId: string): Loadable<Resource[]> {
  useTopic(`event:${eventId}`);
  return useApiList('GET /events/:id/resources', { params: { id: eventId } }, { saved: 'cache' });
}

export function useResource(id: string): Loadable<Resource> {
  return useApiQuery('GET /resources/:id', { params: { id } });
}

export function useOpenResource(): Action<Resource, void> {
  return useAction(({ kind, url, fileName, title }: Resource) =>
    kind === 'link' ? openLink(url) : openFile({ url: mediaUrl(url), name: fileName ?? title }),
  );
}

type Fields = Body<'POST /events/:id/resources'>;

/** Adds a resource, or changes the one with this id. */
export function useSaveResource(eventId: string, id: string | undefined): Action<Fields, Resource> {
  const save = (body: Fields): Promise<Resource> =>
    id
      ? api('PATCH /resources/:id', { params: { id }, body })
      : api('POST /events/:id/resources', { params: { id: eventId }, body });
  return useAction(save, {
    errors: 'inline',
    refresh: [`/events/${eventId}/resources`],
    onSuccess: (resource) => updateReply('GET /resources/:id', { params: { id: resource.id } }, () => resource),
  });
}

export function useDeleteResource(eventId: string): ApiAction<'DELETE /resources/:id'> {
  return useApiAction('DELETE /resources/:id', { refresh: [`/events/${eventId}/resources`] });
}
