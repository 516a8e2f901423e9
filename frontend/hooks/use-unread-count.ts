import { useUnread } from '@/stores/unread';

export function useUnreadCount(): number {
  return useUnread((unread) => unread.notifications);
}
