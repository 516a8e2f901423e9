import type { Arrivals } from '@event-companion/contract';
import { type EventZone, wallClock } from '@event-companion/contract/shared/local-time';

const STEPS_IN_MINUTES = [5, 10, 15, 30];
const MOST_BARS = 48;

interface ArrivalDay {
  /** `2027-03-18` */
  day: string;
  stepMinutes: number;
  bars: { label: string; value: number }[];
}

const twoDigits = (value: number): string => String(value).padStart(2, '0');

/** Arrivals by day on the event's clock, from each day's first to its last, in the finest step that fits a chart. */
export function arrivalDays(periods: Arrivals['periods'], zone: EventZone): ArrivalDay[] {
  const days = new Map<string, { minute: number; count: number }[]>();
  for (const { from, count } of periods) {
    const [day = '', hours, minutes] = wallClock(from, zone).split(/[T:]/);
    days.set(day, [...(days.get(day) ?? []), { minute: Number(hours) * 60 + Number(minutes), count }]);
  }
  return [...days].map(([day, counts]) => {
    const minutes = counts.map(({ minute }) => minute);
    const [first, last] = [Math.min(...minutes), Math.max(...minutes)];
    const barsAt = (step: number): number => Math.floor(last / step) - Math.floor(first / step) + 1;
    const stepMinutes = STEPS_IN_MINUTES.find((step) => barsAt(step) <= MOST_BARS) ?? 60;
    const bars = Array.from({ length: barsAt(stepMinutes) }, (_, index) => {
      const start = (Math.floor(first / stepMinutes) + index) * stepMinutes;
      const within = counts.filter(({ minute }) => minute >= start && minute < start + stepMinutes);
      return {
        label: `${twoDigits(Math.floor(start / 60))}:${twoDigits(start % 60)}`,
        value: within.reduce((sum, { count }) => sum + count, 0),
      };
    });
    return { day, stepMinutes, bars };
  });
}
