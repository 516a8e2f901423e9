import { isAppPath } from '@event-companion/contract/shared/links';
import { useEffect, useState } from 'react';
import { randomUUID } from 'expo-crypto';
import { AppState } from 'react-native';
import { useApiQuery } from '@/hooks/use-api';
import { api } from '@/services/api';
import { onSignal } from '@/services/live';
import { InboxGateway } from '@/services/push/inbox-gateway';
import { systemNotices } from '@/services/push/system-notices';
import type { Push } from '@/services/push/types';
import { toast } from '@/stores/toast';
import { useUnread } from '@/stores/unread';
import { goTo } from '@/utils/navigate';
import { usePushPermission } from './use-push-permission';

const ignore = (): undefined => undefined;

/** A reminder's id is not in the inbox, and marking it changes nothing. */
export function openNotification(target: string, id: string): void {
  api('POST /notifications/:id/read', { params: { id } }).catch(ignore);
  if (isAppPath(target)) goTo(target);
}

function raise(push: Push): void {
  const inApp = (): void => toast(push.title, () => openNotification(push.target, push.id));
  if (AppState.currentState === 'background') systemNotices.show(push).catch(inApp);
  else inApp();
}

/** Keeps the badges, raises pushes and opens tapped ones. It calls the API only once the socket has connected. */
export function usePushDelivery(): void {
  const [gateway] = useState(() => new InboxGateway());
  const [token] = useState(randomUUID);
  const [enabled, setEnabled] = useState(false);
  const { permission } = usePushPermission();
  const inbox = useApiQuery('GET /notifications', {}, { enabled }).data;
  const chats = useApiQuery('GET /connections/unread', {}, { enabled }).data?.count ?? 0;

  useEffect(() => onSignal('connection', () => setEnabled(true)), []);
  useEffect(() => useUnread.setState({ notifications: inbox?.unread ?? 0, chats }), [inbox, chats]);
  useEffect(() => gateway.onReceive(raise), [gateway]);
  useEffect(() => {
    if (enabled) (permission === 'granted' ? gateway.register(token) : gateway.unregister()).catch(ignore);
  }, [enabled, gateway, permission, token]);
  useEffect(() => inbox && gateway.feed(inbox.items), [gateway, inbox]);
  useEffect(() => {
    const listening = systemNotices.onTap(openNotification).catch(ignore);
    return () => void listening.then((stop) => stop?.());
  }, []);
}
