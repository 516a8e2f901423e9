import type * as Library from 'expo-notifications';
import { Platform } from 'react-native';

type Decision = 'granted' | 'denied';

interface Notice {
  identifier: string;
  content: Library.NotificationContentInput;
  /** As the library hands it to the phone: a date is `{ type: 'date', timestamp }`. */
  trigger: { type: string; timestamp?: number; channelId?: string } | null;
}

const IOS_PENDING_LIMIT = 64;
const DEFAULT_ACTION_IDENTIFIER = 'expo.modules.notifications.actions.DEFAULT';

const real = <Module>(file: string): Module => jest.requireActual(`expo-notifications/build/${file}`);
const { IosAuthorizationStatus } = real<typeof Library>('NotificationPermissions.types');
const { parseTrigger } = real<{ parseTrigger: (trigger: unknown) => Notice['trigger'] }>('scheduleNotificationAsync');

const tapListeners = new Set<(response: Library.NotificationResponse) => void>();
let lastResponse: Library.NotificationResponse | null = null;

const blankPhone = () => ({
  permission: 'undetermined' as Decision | 'undetermined',
  /** What the person answers when the system asks. */
  answer: 'granted' as Decision,
  timesAsked: 0,
  channels: [] as string[],
  /** Waiting for their time, soonest first. */
  scheduled: [] as Notice[],
  /** In the tray, oldest first. */
  shown: [] as Notice[],
});

const without = (notices: Notice[], id: string): Notice[] => notices.filter(({ identifier }) => identifier !== id);
const dueAt = ({ trigger }: Notice): number => trigger?.timestamp ?? Infinity;

function present(notice: Notice): void {
  if (notificationCentre.permission !== 'granted') return;
  notificationCentre.shown = [...without(notificationCentre.shown, notice.identifier), notice];
}

/** The phone's side of expo-notifications, for a test to set and read. It starts afresh after each test. */
export const notificationCentre = {
  ...blankPhone(),
  /** Lets the clock reach a time, so that what is due is shown. */
  reach(time: number): void {
    this.scheduled.filter((notice) => dueAt(notice) <= time).forEach(present);
    this.scheduled = this.scheduled.filter((notice) => dueAt(notice) > time);
  },
  /** Taps a notice. Before the app is opened, this is a cold start. */
  tap(notice: Notice): void {
    const notification = { date: Date.now(), request: notice } as unknown as Library.Notification;
    const response = { actionIdentifier: DEFAULT_ACTION_IDENTIFIER, notification };
    this.shown = without(this.shown, notice.identifier);
    lastResponse = response;
    for (const listener of [...tapListeners]) listener(response);
  },
  reset(): void {
    Object.assign(this, blankPhone());
    lastResponse = null;
  },
};

function permissions() {
  const { permission } = notificationCentre;
  const { NOT_DETERMINED, AUTHORIZED, DENIED } = IosAuthorizationStatus;
  const status = { undetermined: NOT_DETERMINED, granted: AUTHORIZED, denied: DENIED }[permission];
  return {
    status: permission,
    granted: permission === 'granted',
    canAskAgain: permission !== 'denied',
    expires: 'never',
    ...(Platform.OS === 'ios' ? { ios: { status } } : { android: { importance: 3 } }),
  };
}

/** What stands in for the library. Its enums and its reading of triggers are the real ones. */
export const expoNotifications = {
  __esModule: true,
  ...real<object>('Notifications.types'),
  ...real<object>('NotificationChannelManager.types'),
  ...real<object>('NotificationPermissions.types'),
  DEFAULT_ACTION_IDENTIFIER,
  async setNotificationChannelAsync(id: string, channel: object) {
    if (Platform.OS !== 'android') return null;
    if (!notificationCentre.channels.includes(id)) notificationCentre.channels.push(id);
    return { id, ...channel };
  },
  getPermissionsAsync: async () => permissions(),
  async requestPermissionsAsync() {
    // The system asks once, and Android 13 only when the app has a channel.
    const canAsk = Platform.OS === 'ios' || notificationCentre.channels.length > 0;
    if (canAsk && notificationCentre.permission === 'undetermined') {
      notificationCentre.timesAsked += 1;
      notificationCentre.permission = notificationCentre.answer;
    }
    return permissions();
  },
  async scheduleNotificationAsync({ identifier, content, trigger }: Library.NotificationRequestInput) {
    const notice = { identifier: identifier ?? crypto.randomUUID(), content, trigger: parseTrigger(trigger) };
    if (notice.trigger === null || notice.trigger.type === 'channel') present(notice);
    else
      notificationCentre.scheduled = [...without(notificationCentre.scheduled, notice.identifier), notice]
        .sort((a, b) => dueAt(a) - dueAt(b))
        .slice(0, Platform.OS === 'ios' ? IOS_PENDING_LIMIT : undefined);
    return notice.identifier;
  },
  getAllScheduledNotificationsAsync: async () => [...notificationCentre.scheduled],
  async cancelScheduledNotificationAsync(identifier: string) {
    notificationCentre.scheduled = without(notificationCentre.scheduled, identifier);
  },
  cancelAllScheduledNotificationsAsync: async () => void (notificationCentre.scheduled = []),
  async dismissNotificationAsync(identifier: string) {
    notificationCentre.shown = without(notificationCentre.shown, identifier);
  },
  dismissAllNotificationsAsync: async () => void (notificationCentre.shown = []),
  setNotificationHandler: jest.fn(),
  getLastNotificationResponse: () => lastResponse,
  clearLastNotificationResponse: () => void (lastResponse = null),
  addNotificationResponseReceivedListener(listener: (response: Library.NotificationResponse) => void) {
    tapListeners.add(listener);
    return { remove: () => void tapListeners.delete(listener) };
  },
};
