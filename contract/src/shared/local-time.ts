/**
 * Times as an event's own clock shows them. Hermes's time-zone support cannot be relied on, so the server sends each
 * event's UTC offsets and everything here is plain arithmetic on them.
 */
export interface EventZone {
  timezone: string;
  /** Minutes east of UTC from each instant on, oldest first. The first also covers all earlier times. */
  utcOffsets: { from: string; minutes: number }[];
}

type Time = string | number | Date;

const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
const MONTHS = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];

export function offsetAt(time: Time, zone: EventZone): number {
  const at = new Date(time).getTime();
  let minutes = zone.utcOffsets[0]?.minutes ?? 0;
  for (const offset of zone.utcOffsets) if (Date.parse(offset.from) <= at) minutes = offset.minutes;
  return minutes;
}

/** `2027-03-18T09:00` */
export function wallClock(time: Time, zone: EventZone): string {
  return new Date(new Date(time).getTime() + offsetAt(time, zone) * 60_000).toISOString().slice(0, 16);
}

/** `09:00` */
export function clockTime(time: Time, zone: EventZone): string {
  return wallClock(time, zone).slice(11);
}

/** `2027-03-18` */
export function localDay(time: Time, zone: EventZone): string {
  return wallClock(time, zone).slice(0, 10);
}

function dayParts(day: string): { weekday: string; date: number; month: string; year: number } {
  const date = new Date(`${day}T00:00:00Z`);
  return {
    weekday: WEEKDAYS[date.getUTCDay()] ?? '',
    date: date.getUTCDate(),
    month: MONTHS[date.getUTCMonth()] ?? '',
    year: date.getUTCFullYear(),
  };
}

/** A `2027-03-18` day as `Thu 18`, `Thu 18 March` or `Thu 18 March 2027`. */
export function dayLabel(day: string, length: 'short' | 'medium' | 'long' = 'medium'): string {
  const { weekday, date, month, year } = dayParts(day);
  return [weekday, date, month, year].slice(0, { short: 2, medium: 3, long: 4 }[length]).join(' ');
}

/** `Thu 18 March, 09:00` */
export function dayAndTime(time: Time, zone: EventZone): string {
  return `${dayLabel(localDay(time, zone))}, ${clockTime(time, zone)}`;
}

interface Span {
  startsAt: Time;
  endsAt: Time;
}

/** `10:00–11:00` */
export function clockRange(span: Span, zone: EventZone): string {
  return `${clockTime(span.startsAt, zone)}–${clockTime(span.endsAt, zone)}`;
}

/** `Thu 18 March, 10:00–11:00` */
export function dayAndRange(span: Span, zone: EventZone): string {
  return `${dayLabel(localDay(span.startsAt, zone))}, ${clockRange(span, zone)}`;
}

/** `18–19 March 2027`, or `Thu 22 April 2027` for a single day. */
export function dateRange(span: Span, zone: EventZone): string {
  const [firstDay, lastDay] = [localDay(span.startsAt, zone), localDay(span.endsAt, zone)];
  if (firstDay === lastDay) return dayLabel(firstDay, 'long');
  const [first, last] = [dayParts(firstDay), dayParts(lastDay)];
  const end = `${last.date} ${last.month} ${last.year}`;
  if (first.year !== last.year) return `${first.date} ${first.month} ${first.year} – ${end}`;
  return first.month === last.month ? `${first.date}–${end}` : `${first.date} ${first.month} – ${end}`;
}

/** `Thu 18 March 09:00 – Fri 19 March 2027 17:00`, or `Thu 22 April 2027, 18:30–21:00` within a day. */
export function timeSpan(span: Span, zone: EventZone): string {
  const [first, last] = [localDay(span.startsAt, zone), localDay(span.endsAt, zone)];
  if (first === last) return `${dayLabel(first, 'long')}, ${clockRange(span, zone)}`;
  return `${dayLabel(first)} ${clockTime(span.startsAt, zone)} – ${dayLabel(last, 'long')} ${clockTime(span.endsAt, zone)}`;
}
