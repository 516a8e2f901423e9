import { clockTime, dayAndTime, dayLabel, localDay } from '@event-companion/contract/shared/local-time';
import { deviceZone } from './format';

// Messages and notices belong to no event's zone, so they follow the device's clock.

export function deviceTime(instant: string): string {
  return dayAndTime(instant, deviceZone(instant));
}

export const deviceClock = (instant: string): string => clockTime(instant, deviceZone(instant));

const dayOf = (time: string | number): string => localDay(time, deviceZone(time));

/** `Today`, `Yesterday`, `Thu 18 March`, or with its year when that is another. */
export function deviceDay(instant: string, now: number): string {
  const [day, today] = [dayOf(instant), dayOf(now)];
  const daysAgo = (Date.parse(today) - Date.parse(day)) / 86_400_000;
  return ['Today', 'Yesterday'][daysAgo] ?? dayLabel(day, day.slice(0, 4) === today.slice(0, 4) ? 'medium' : 'long');
}

/** The time of something today, and the day of anything older. */
export function recentTime(instant: string, now: number): string {
  return dayOf(instant) === dayOf(now) ? deviceClock(instant) : deviceDay(instant, now);
}
