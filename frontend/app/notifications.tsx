import type { ReactNode } from 'react';
import { Inbox } from '@/components/notifications/inbox';

export default function NotificationsRoute(): ReactNode {
  return <Inbox />;
}
