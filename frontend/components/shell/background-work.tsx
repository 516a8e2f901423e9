import { type ReactNode, useEffect } from 'react';
import { ShareRequest } from '@/components/leads/share-request';
import { useFocusReturn } from '@/hooks/use-focus-return';
import { useResponseDelivery } from '@/hooks/use-poll-queue';
import { usePushDelivery } from '@/hooks/use-push-delivery';
import { useReminderDelivery } from '@/hooks/use-reminders';
import { useLiveUpdates } from '@/hooks/use-server-link';
import { useTouchDelivery } from '@/hooks/use-sponsor-results';
import { prepareOfflineStart } from '@/services/offline-start';

/** What runs for as long as someone is signed in. It loads after the first screen has drawn. */
export default function BackgroundWork(): ReactNode {
  useLiveUpdates();
  usePushDelivery();
  useReminderDelivery();
  useResponseDelivery();
  useTouchDelivery();
  useFocusReturn();
  useEffect(prepareOfflineStart, []);
  return <ShareRequest />;
}
