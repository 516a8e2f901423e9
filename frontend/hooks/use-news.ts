import type { Body, NewsPost } from '@event-companion/contract';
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
import { useTopic } from './use-live';

const feedPath = (eventId: string | null): string => (eventId ? `/events/${eventId}/news` : '/news');

/** An event's news, or with null the chapter's own. */
export function useNews(eventId: string | null): Loadable<NewsPost[]> {
  useTopic(eventId ? `event:${eventId}` : undefined);
  const ofEvent = useApiList(
    'GET /events/:id/news',
    { params: { id: eventId ?? '' } },
    { saved: 'cache', enabled: eventId !== null },
  );
  const ofChapter = useApiList('GET /news', {}, { saved: 'cache', enabled: eventId === null });
  return eventId ? ofEvent : ofChapter;
}

export function usePost(id: string): Loadable<NewsPost> {
  return useApiQuery('GET /news/:id', { params: { id } });
}

/** Publishes a post, or changes the one with this id. */
export function useSavePost(eventId: string | null, id: string | undefined): Action<Body<'PATCH /news/:id'>, NewsPost> {
  function save(changes: Body<'PATCH /news/:id'>): Promise<NewsPost> {
    if (id) return api('PATCH /news/:id', { params: { id }, body: changes });
    const body = { title: '', body: '', ...changes };
    return eventId ? api('POST /events/:id/news', { params: { id: eventId }, body }) : api('POST /news', { body });
  }
  return useAction(save, {
    errors: 'inline',
    refresh: [feedPath(eventId)],
    onSuccess: (post) => updateReply('GET /news/:id', { params: { id: post.id } }, () => post),
  });
}

export function useDeletePost(eventId: string | null): ApiAction<'DELETE /news/:id'> {
  return useApiAction('DELETE /news/:id', { refresh: [feedPath(eventId)] });
}
