import type { NotificationResponse } from 'expo-notifications';
import { Linking } from 'react-native';
import { loadLibrary } from './load-library';
import type { SystemNotices } from './types';

const CHANNEL = 'updates';

/** Android 13 asks for permission only once a channel exists. */
async function load(): Promise<typeof import('expo-notifications')> {
  const library = await loadLibrary();
  await library.setNotificationChannelAsync(CHANNEL, {
    name: 'Event updates',
    importance: library.AndroidImportance.HIGH,
  });
  return library;
}

export const systemNotices: SystemNotices = {
  async permission() {
    const library = await load();
    const { granted, canAskAgain, ios } = await library.getPermissionsAsync();
    if (granted || ios?.status === library.IosAuthorizationStatus.PROVISIONAL) return 'granted';
    return canAskAgain ? 'undetermined' : 'denied';
  },
  ask: async () => (await load()).requestPermissionsAsync(),
  openSettings: () => Linking.openSettings(),
  async show({ id, title, body, target }) {
    await (
      await load()
    ).scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: { target } },
      trigger: { channelId: CHANNEL },
    });
  },
  clear: async () => (await load()).dismissAllNotificationsAsync(),
  async onTap(handler) {
    const library = await load();
    library.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    function open(response: NotificationResponse | null): void {
      if (!response) return;
      library.clearLastNotificationResponse();
      const { content, identifier } = response.notification.request;
      if (typeof content.data?.target === 'string') handler(content.data.target, identifier);
    }
    open(library.getLastNotificationResponse());
    const subscription = library.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },
};
