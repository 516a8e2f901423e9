import type { Push } from './push/types';
import type { Reminder } from './reminders';

const TICK_MS = 10_000;

let timer: ReturnType<typeof setInterval> | undefined;
let checkedAt = 0;

/** A page can remind only while it is open. It watches the clock, since a timer stands still while a laptop sleeps. */
export async function setReminders(reminders: Reminder[], raise?: (push: Push) => void): Promise<void> {
  function check(): void {
    const [since, now] = [checkedAt, Date.now()];
    checkedAt = now;
    for (const reminder of reminders)
      if (since < reminder.at && reminder.at <= now && now < reminder.until) raise?.(reminder);
  }
  if (timer === undefined) checkedAt = Date.now();
  else check();
  clearInterval(timer);
  timer = reminders.length > 0 ? setInterval(check, TICK_MS) : undefined;
}
