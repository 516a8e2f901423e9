import type { Notification } from '@event-companion/contract';
import { isAppPath } from '@event-companion/contract/shared/links';
import { api } from '@/services/api';
import { refresh } from '@/services/query-client';
import { goTo } from '@/utils/navigate';
import { type ApiAction, type Loadable, useApiAction, useApiList } from './use-api';

export function useInbox(): Loadable<Notification[]> {
  return useApiList('GET /notifications', {}, { saved: 'cache' });
}

export function useReadAll(): ApiAction<'POST /notifications/read'> {
  return useApiAction('POST /notifications/read', { refresh: ['/notifications'] });
}

/** Offline, it opens all the same and stays unread. A reminder is not in the inbox, so marking it changes nothing. */
export function openNotification(target: string, id: string): void {
  api('POST /notifications/:id/read', { params: { id } }).then(
    () => refresh('/notifications'),
    () => undefined,
  );
  if (isAppPath(target)) goTo(target);
}

export function useAnnounce(): ApiAction<'POST /events/:id/announcements'> {
  return useApiAction('POST /events/:id/announcements', { errors: 'inline' });
}
