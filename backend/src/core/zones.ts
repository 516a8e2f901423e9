import type { EventZone } from '@event-companion/contract/shared/local-time';
import { LRUCache } from 'lru-cache';
import { Temporal } from 'temporal-polyfill';
import { invalid } from './refusal';

/** The zone's name in its standard letter case, or a refusal. */
export function checkedZone(name: string): string {
  try {
    if (/^[a-z][\w/+-]*$/i.test(name)) return Temporal.Now.zonedDateTimeISO(name).timeZoneId;
  } catch {
    // Refused below, like any other name that is not a zone.
  }
  throw invalid({ timezone: 'Choose a time zone from the list, such as Europe/Lisbon.' });
}

/**
 * Reads a `timeInput`: an instant as it is, a wall-clock time in `timezone`. A time that the clocks skip is refused
 * under the name `field`. One that they repeat means its first passing.
 */
export function toInstant(input: string, timezone: string, field: string): Date {
  let wall: Temporal.PlainDateTime;
  try {
    if (/(Z|[+-]\d\d:\d\d)$/.test(input)) return new Date(Temporal.Instant.from(input).epochMilliseconds);
    wall = Temporal.PlainDateTime.from(input);
  } catch {
    throw invalid({ [field]: `${input.replace('T', ' ')} is not a real date and time.` });
  }
  const zoned = wall.toZonedDateTime(timezone);
  if (zoned.toPlainDateTime().equals(wall)) return new Date(zoned.epochMilliseconds);
  throw invalid({
    [field]: `${input.slice(11, 16)} does not exist on ${input.slice(0, 10)} in ${timezone}, because the clocks go forward.`,
  });
}

const offsetsByYears = new LRUCache<string, EventZone['utcOffsets']>({ max: 500 });

function offsetsBetween(timezone: string, firstYear: number, lastYear: number): EventZone['utcOffsets'] {
  const offsets: EventZone['utcOffsets'] = [];
  let at: Temporal.ZonedDateTime | null = new Temporal.PlainDate(firstYear, 1, 1).toZonedDateTime(timezone);
  for (; at && at.year <= lastYear; at = at.getTimeZoneTransition('next')) {
    offsets.push({ from: new Date(at.epochMilliseconds).toISOString(), minutes: at.offsetNanoseconds / 60e9 });
  }
  return offsets;
}

/** An event's zone in the form that the `local-time` helpers take, good from the year before it to the year after. */
export function zoneOf({ timezone, startsAt, endsAt }: { timezone: string; startsAt: Date; endsAt: Date }): EventZone {
  const [first, last] = [startsAt.getUTCFullYear() - 1, endsAt.getUTCFullYear() + 1];
  const key = `${timezone} ${first} ${last}`;
  const utcOffsets = offsetsByYears.get(key) ?? offsetsBetween(timezone, first, last);
  offsetsByYears.set(key, utcOffsets);
  return { timezone, utcOffsets };
}
