import { Temporal } from 'temporal-polyfill';

/** Never more than four hours apart, so it is always the middle of the day in one of them. */
const AROUND_THE_WORLD = [
  'Europe/Lisbon',
  'Europe/Athens',
  'Asia/Dubai',
  'Asia/Kolkata',
  'Asia/Singapore',
  'Australia/Sydney',
  'Pacific/Auckland',
  'Pacific/Honolulu',
  'America/Vancouver',
  'America/Mexico_City',
  'America/Toronto',
  'America/Sao_Paulo',
];

/**
 * Where the congress is held, so that it keeps office hours and is still in full swing now: at home between 10:00 and
 * 16:00, and otherwise in a zone where it is those hours, on the same date if there is one.
 */
export function daytimeZone(now: Date, home: string): string {
  const instant = Temporal.Instant.fromEpochMilliseconds(+now);
  const candidates = [home, ...AROUND_THE_WORLD]
    .map((zone) => instant.toZonedDateTimeISO(zone))
    .filter(({ hour }) => hour >= 10 && hour < 16);
  const { day } = instant.toZonedDateTimeISO(home);
  return (candidates.find((there) => there.day === day) ?? candidates[0])?.timeZoneId ?? home;
}
