import type { ChatMessage } from '@event-companion/contract';
import { links } from '@event-companion/contract/shared/links';
import { focusManager } from '@tanstack/react-query';
import { usePathname } from 'expo-router';
import { use, useEffect, useEffectEvent } from 'react';
import { systemNotices } from '@/services/push/system-notices';
import { queryClient } from '@/services/query-client';
import { replyRead } from '@/services/reads';
import { useAccount } from '@/stores/account';
import { toastPush } from '@/stores/toast';
import { goTo } from '@/utils/navigate';
import { ChatLink } from './use-chat';
import { usePushPermission } from './use-push-permission';

async function senderName(id: string): Promise<string> {
  const read = replyRead('GET /connections/:id', { params: { id } }, { saved: 'cache', staleTime: Infinity });
  return queryClient.fetchQuery(read).then(
    ({ person }) => person.name,
    () => 'New message',
  );
}

/** Tells of a message whose chat is not in front of the person. Nothing goes to the inbox. */
export function useChatAlerts(): void {
  const transport = use(ChatLink);
  const path = usePathname();
  const { permission } = usePushPermission();

  const alert = useEffectEvent(async ({ connectionId, senderId, text }: ChatMessage): Promise<void> => {
    const [target, inFront, me] = [links.chat(connectionId), focusManager.isFocused(), useAccount.getState().user?.id];
    if (senderId === me || (inFront ? path === target : permission !== 'granted')) return;
    // Under the chat's id, its newest message takes the place of the one before.
    const push = { id: connectionId, title: await senderName(connectionId), body: text, target };
    if (useAccount.getState().user?.id !== me) return;
    if (inFront) toastPush(push, () => goTo(target));
    else await systemNotices.show(push).catch(() => undefined);
  });

  useEffect(() => transport.onMessage((message) => void alert(message)), [transport]);
}
