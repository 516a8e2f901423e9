import { useEffect, useState } from 'react';
import { AppState, Platform } from 'react-native';
import { onSignal } from '@/services/live';
import { deviceToken } from '@/services/push/device-token';
import { InboxGateway } from '@/services/push/inbox-gateway';
import { systemNotices } from '@/services/push/system-notices';
import type { Push } from '@/services/push/types';
import { onSignOut } from '@/stores/account';
import { toastPush } from '@/stores/toast';
import { useUnread } from '@/stores/unread';
import { useApiQuery } from './use-api';
import { openNotification } from './use-notifications';
import { usePushPermission } from './use-push-permission';

const ignore = (): undefined => undefined;

onSignOut(() => systemNotices.clear());

/** A phone shows its own banner over the open app too. A browser's would appear far from the page being read. */
export function raise(push: Push): void {
  const inApp = (): void => toastPush(push, () => openNotification(push.target, push.id));
  if (Platform.OS === 'web' && AppState.currentState === 'active') inApp();
  else systemNotices.show(push).catch(inApp);
}

/** Keeps the badges, raises pushes and opens tapped ones. It calls the API only once the socket has connected. */
export function usePushDelivery(): void {
  const [gateway] = useState(() => new InboxGateway());
  const [connects, setConnects] = useState(0);
  const { permission } = usePushPermission();
  const inbox = useApiQuery('GET /notifications', {}, { enabled: connects > 0 }).data;
  const chats = useApiQuery('GET /connections/unread', {}, { enabled: connects > 0 }).data?.count ?? 0;

  useEffect(() => onSignal('connection', ({ connected }) => connected && setConnects((count) => count + 1)), []);
  useEffect(() => useUnread.setState({ notifications: inbox?.unread ?? 0, chats }), [inbox, chats]);
  useEffect(() => gateway.onReceive(raise), [gateway]);
  // What fails here is tried again at the next connect.
  useEffect(() => {
    if (connects === 0) return;
    if (permission === 'granted')
      deviceToken()
        .then((token) => gateway.register(token))
        .catch(ignore);
    else if (permission === 'denied') gateway.unregister().catch(ignore);
  }, [connects, gateway, permission]);
  useEffect(() => inbox && gateway.feed(inbox.items, permission === 'granted'), [gateway, inbox, permission]);
  useEffect(() => {
    const listening = systemNotices.onTap(openNotification).catch(ignore);
    return () => void listening.then((stop) => stop?.());
  }, []);
}
