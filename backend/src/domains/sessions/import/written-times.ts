import { dayLabel } from '@event-companion/contract/shared/local-time';
import { fold } from '@event-companion/contract/shared/search';
import { DAY_MS } from '../../../core/durations';
import { rowProblem } from './entries';

export type DateOrder = 'day-first' | 'month-first';

const EXCEL_DAY_ZERO = Date.UTC(1899, 11, 30);
const LANGUAGES = ['en', 'es', 'fr', 'de', 'pt', 'it', 'nl'];

/** Full and short names in each language, to their numbers. Where two languages share one, the earlier wins. */
function namesOf(part: 'month' | 'weekday', dates: Date[]): Map<string, number> {
  return new Map(
    LANGUAGES.toReversed().flatMap((language) =>
      (['short', 'long'] as const).flatMap((length) => {
        const format = new Intl.DateTimeFormat(language, { [part]: length, timeZone: 'UTC' });
        return dates.map((date, index): [string, number] => [fold(format.format(date)).replace('.', ''), index]);
      }),
    ),
  );
}

let names: { months: Map<string, number>; weekdays: Map<string, number> } | undefined;

function knownNames(): NonNullable<typeof names> {
  const series = (length: number, date: (index: number) => number): Date[] =>
    Array.from({ length }, (_, index) => new Date(date(index)));
  return (names ??= {
    months: namesOf(
      'month',
      series(12, (month) => Date.UTC(2023, month, 1)),
    ),
    weekdays: namesOf(
      'weekday',
      series(7, (day) => Date.UTC(2023, 0, day + 1)),
    ),
  });
}

const two = (value: number | string): string => String(value).padStart(2, '0');

const MERIDIEM = String.raw`\s*(?<half>[ap])\.?\s?m\.?`;
const OFFSET = String.raw`\s*(?<offset>z|utc|gmt|(?:utc|gmt)?[+-]\d\d?(?::?\d\d)?)`;
const CLOCK = new RegExp(
  String.raw`(?:^|[\s,]|(?<=\d)t)(?<hour>\d\d?)(?:[:.h](?<minute>\d\d)(?::(?<second>\d\d)(?:[.,]\d+)?)?|(?=\s*(?:[ap]\.?\s?m|h|uhr)))\s*(?:h|uhr)?(?:${MERIDIEM})?(?:${OFFSET})?$`,
  'i',
);

const HALF = String.raw`\s*[ap]\.?m\.?`;
const RANGE = new RegExp(
  String.raw`^(.*\d[:.h]\d\d(?:${HALF})?|(?:.*\s)?\d\d?(?:${HALF}|(?=.*\d${HALF}$)))\s*(?:[-–—]|to)\s*(\d\d?(?:[:.h]\d\d.*|${HALF}))$`,
  'i',
);

export interface WrittenTime {
  /** The date as it was written; empty if the cell has none. */
  date: string;
  /** `09:30:00`, with its offset if it has one. The hour may be 24. */
  clock?: string;
  /** The hour, if neither am, pm nor an offset says which half of the day it is in. */
  bareHour?: number;
}

/** A spreadsheet keeps a time as days since its day zero, which shows when a cell loses its format. */
function fromSerial(days: number): WrittenTime {
  const [date = '', clock = ''] = new Date(EXCEL_DAY_ZERO + Math.round(days * 1440) * 60_000).toISOString().split('T');
  if (Number.isInteger(days)) return { date: days < 1 ? '' : date };
  return { date: days < 1 ? '' : date, clock: clock.slice(0, 8), bareHour: Number(clock.slice(0, 2)) };
}

/** Parts a cell into its date and its time of day. Either may be missing. */
export function splitTime(written: string): WrittenTime {
  const cell = written.normalize('NFKC');
  if (/^([3-7]\d{4}([.,]\d+)?|0[.,]\d{3,})$/.test(cell)) return fromSerial(Number(cell.replace(',', '.')));
  const match = cell.length <= 60 ? CLOCK.exec(cell) : null;
  if (!match) return { date: cell };
  const { hour = '', minute = '00', second = '00', half, offset } = match.groups ?? {};
  const hours = half && Number(hour) <= 12 ? (Number(hour) % 12) + (half.toLowerCase() === 'p' ? 12 : 0) : Number(hour);
  const [, sign = '+', offsetHours = '0', offsetMinutes = '00'] = /([+-])(\d\d?):?(\d\d)?$/.exec(offset ?? '') ?? [];
  return {
    date: cell.slice(0, match.index).replace(/(,|\sat)?\s*$/, ''),
    clock: `${two(hours)}:${minute}:${second}${offset ? `${sign}${two(offsetHours)}:${offsetMinutes}` : ''}`,
    bareHour: half || offset ? undefined : hours,
  };
}

/** The two ends of `09:00–10:30`. A time with a western offset looks the same, so an ISO instant is left whole. */
export function splitRange(cell: string): [string, string] | undefined {
  if (cell.length > 60 || /\dT\d|:\d\d:\d\d-|^\d{4}-.*\d-(0\d|1[0-2]):[03]0$/.test(cell)) return undefined;
  const [, start, to] = RANGE.exec(cell) ?? [];
  if (!start || !to) return undefined;
  const [half] = /[ap]\.?m\.?$/i.exec(to) ?? [];
  if (!half || /m\.?$/i.test(start)) return [start, to];
  // In 2–3 pm the one "pm" serves both, but in 11–1 pm it does not.
  const [shared, other] = [`${start} ${half}`, `${start} ${/^p/i.test(half) ? 'am' : 'pm'}`];
  return [(splitTime(shared).clock ?? '') <= (splitTime(to).clock ?? '') ? shared : other, to];
}

/** Minutes, from `45`, `45 min`, `1:30`, `1h30`, `1.5 hours` or frab's `days:hours:minutes`. */
export function minutesOf(text: string, threeParts: 'h:m:s' | 'd:h:m'): number {
  if (/^\d{1,3}(:\d\d){1,2}$/.test(text)) {
    const [first = 0, second = 0, third] = text.split(':').map(Number);
    return third !== undefined && threeParts === 'd:h:m' ? first * 1440 + second * 60 + third : first * 60 + second;
  }
  const [, hours, minutes] =
    /^(?:(\d{1,3}(?:[.,]\d\d?)?) ?h[a-z]*)? ?(?:(\d{1,5}) ?(?:m[a-z]*\.?|')?)?$/i.exec(text) ?? [];
  if (!hours && !minutes) throw rowProblem(`"${text.slice(0, 40)}" is not a duration. Write it as 45 or 0:45.`);
  return Math.round(Number(hours?.replace(',', '.') ?? 0) * 60) + Number(minutes ?? 0);
}

export function addDays(day: string, days: number): string {
  return new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10);
}

/** The numbers of a date such as 03/04/2027, whose order the date alone may not tell. */
function unordered(date: string): { first: number; second: number; year?: string } | undefined {
  const [, first, second, year] =
    /^(?:\p{L}+\.?,? )?(\d\d?)[./-] ?(\d\d?)(?:[./-] ?(\d\d|\d{4})|\.)?$/u.exec(date) ?? [];
  return first ? { first: Number(first), second: Number(second), year } : undefined;
}

/** The order that a file's own dates prove, or else a date that can be read both ways. */
export function orderOf(dates: string[]): { order?: DateOrder; unclear?: string } {
  const all = dates.flatMap((date) => {
    const numbers = unordered(date);
    return numbers ? { date, ...numbers } : [];
  });
  const dayFirst = all.some(({ first, second }) => first > 12 && first <= 31 && second <= 12);
  const monthFirst = all.some(({ first, second }) => second > 12 && second <= 31 && first <= 12);
  if (dayFirst !== monthFirst) return { order: dayFirst ? 'day-first' : 'month-first' };
  return { unclear: all.find(({ first, second }) => first !== second && first <= 12 && second <= 12)?.date };
}

/** `2027-03-18`. A date without a year, a weekday and "Day 2" are looked up among `eventDays`. */
export function readDay(date: string, order: DateOrder | undefined, eventDays: string[]): string {
  const unreadable = (): Error => rowProblem(`"${date.slice(0, 40)}" is not a date. Write it as 2027-03-18.`);
  function build(year: string | undefined, month: number, day: number): string {
    const rest = `-${two(month)}-${two(day)}`;
    const implied = (eventDays.find((known) => known.endsWith(rest)) ?? eventDays[0])?.slice(0, 4);
    const built = `${year?.padStart(4, '20') ?? implied}${rest}`;
    if (!/^(19[7-9]|2[01]\d)/.test(built) || Number.isNaN(Date.parse(built)) || addDays(built, 0) !== built)
      throw unreadable();
    return built;
  }

  const iso = /^(\d{4})[./年-] ?(\d\d?)[./月-] ?(\d\d?)[日.]?$/.exec(date) ?? /^(\d{4})(\d\d)(\d\d)$/.exec(date);
  if (iso) return build(iso[1], Number(iso[2]), Number(iso[3]));
  const numeric = unordered(date);
  if (numeric) {
    const { first, second, year } = numeric;
    return (order ? order === 'day-first' : second <= 12) ? build(year, second, first) : build(year, first, second);
  }

  const words = fold(date.replaceAll('-', ' ')).match(/\p{L}+/gu) ?? [];
  const numbers = date.match(/\d+/g) ?? [];
  const { months, weekdays } = knownNames();
  const month = words.map((word) => months.get(word)).findLast((found) => found !== undefined);
  const [day, year] = numbers[0]?.length === 4 ? numbers.toReversed() : numbers;
  if (month !== undefined && day && numbers.length <= 2) return build(year, month + 1, Number(day));

  const weekday = numbers.length === 0 ? weekdays.get(words.join('')) : undefined;
  const fitting = /^day ?\d+$/i.test(date)
    ? eventDays.filter((_, index) => index + 1 === Number(day))
    : eventDays.filter((known) => new Date(known).getUTCDay() === weekday);
  if (fitting.length !== 1 || !fitting[0]) throw unreadable();
  return fitting[0];
}

export function bothReadings(
  example: string,
  eventDays: string[],
): { example: string; dayFirst: string; monthFirst: string } {
  const { first = 1, second = 1 } = unordered(example) ?? {};
  const label = (month: number, day: number): string =>
    dayLabel(`${eventDays[0]?.slice(0, 4)}-${two(month)}-${two(day)}`).slice(4);
  return { example, dayFirst: label(second, first), monthFirst: label(first, second) };
}
