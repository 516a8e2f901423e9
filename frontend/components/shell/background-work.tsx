import { type ReactNode, useEffect } from 'react';
import { ShareRequest } from '@/components/leads/share-request';
import { useChatAlerts } from '@/hooks/use-chat-alerts';
import { useCloseGuard } from '@/hooks/use-close-guard';
import { useFocusReturn } from '@/hooks/use-focus-return';
import { useOfflineAgenda } from '@/hooks/use-offline-agenda';
import { useResponseDelivery } from '@/hooks/use-poll-queue';
import { usePushDelivery } from '@/hooks/use-push-delivery';
import { useReminderDelivery } from '@/hooks/use-reminders';
import { useLiveUpdates } from '@/hooks/use-server-link';
import { useTouchDelivery } from '@/hooks/use-sponsor-results';
import { useUploadWatch } from '@/hooks/use-upload-watch';
import { prepareOfflineStart } from '@/services/offline-start';
import { useHasUnsentMessages } from '@/stores/chat-drafts';

/** What runs for as long as someone is signed in. It loads after the first screen has drawn. */
export default function BackgroundWork(): ReactNode {
  useLiveUpdates();
  usePushDelivery();
  useChatAlerts();
  useReminderDelivery();
  useResponseDelivery();
  useTouchDelivery();
  useOfflineAgenda();
  useUploadWatch();
  useCloseGuard(useHasUnsentMessages());
  useFocusReturn();
  useEffect(prepareOfflineStart, []);
  return <ShareRequest />;
}
