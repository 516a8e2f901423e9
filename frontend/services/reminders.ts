import type { NotificationRequest } from 'expo-notifications';
import { takeTurns } from '@/utils/take-turns';
import { loadLibrary } from './push/load-library';
import { systemNotices } from './push/system-notices';
import type { Push } from './push/types';

export interface Reminder extends Push {
  /** When to show it, in milliseconds. */
  at: number;
  /** After this it is of no use. */
  until: number;
}

const CHANNEL = 'reminders';
const PREFIX = 'reminder:';
/** iOS keeps 64 pending notifications and drops the rest without a word. Later ones are added as these pass. */
const MOST_PENDING = 50;
/** iOS refuses a time that has passed when the call reaches it. */
const LEAST_NOTICE_MS = 2000;

/** iOS reports a pending trigger as an interval, so the time is also kept in the notification's data. */
function isCurrent({ content }: NotificationRequest, { title, body, at }: Reminder): boolean {
  return content.title === title && content.body === body && content.data?.at === String(at);
}

async function reconcile(reminders: Reminder[]): Promise<void> {
  const library = await loadLibrary();
  const allowed = reminders.length > 0 && (await systemNotices.permission()) === 'granted';
  const soonest = allowed ? reminders.slice(0, MOST_PENDING) : [];
  const missing = new Map(soonest.map((reminder) => [PREFIX + reminder.id, reminder]));

  for (const pending of await library.getAllScheduledNotificationsAsync()) {
    const wanted = missing.get(pending.identifier);
    // Also one that is overdue: Android's inexact alarm may be about to show it.
    if (wanted && isCurrent(pending, wanted)) missing.delete(pending.identifier);
    else if (pending.identifier.startsWith(PREFIX)) await library.cancelScheduledNotificationAsync(pending.identifier);
  }
  if (missing.size === 0) return;

  await library.setNotificationChannelAsync(CHANNEL, {
    name: 'Session reminders',
    importance: library.AndroidImportance.HIGH,
  });
  for (const [identifier, { title, body, target, at }] of missing) {
    if (at < Date.now() + LEAST_NOTICE_MS) continue;
    await library.scheduleNotificationAsync({
      identifier,
      content: { title, body, sound: true, data: { target, at: String(at) } },
      trigger: { type: library.SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL },
    });
  }
}

const inTurn = takeTurns();

/**
 * Makes these, soonest first, the only reminders that the system holds. Calls take turns, so that the last one decides.
 * `_raise` is for the web, which has no scheduler.
 */
export function setReminders(reminders: Reminder[], _raise?: (push: Push) => void): Promise<void> {
  return inTurn(() => reconcile(reminders));
}
