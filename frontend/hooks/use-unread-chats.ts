import { useUnread } from '@/stores/unread';

export function useUnreadChats(): number {
  return useUnread((unread) => unread.chats);
}
