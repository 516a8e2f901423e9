import { type EventZone, offsetAt } from '@event-companion/contract/shared/local-time';

/** `1,204` */
export function formatCount(count: number): string {
  return String(count).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** `1 place`, `2 places` */
export function counted(count: number, one: string, many = `${one}s`): string {
  return `${formatCount(count)} ${count === 1 ? one : many}`;
}

export function capitalised(word: string): string {
  return word.charAt(0).toUpperCase() + word.slice(1);
}

/** "Times in Europe/Lisbon", when the device's clock would show the event's start differently. */
export function zoneNote(event: EventZone & { startsAt: string }): string | undefined {
  const sameClock = offsetAt(event.startsAt, event) === -new Date(event.startsAt).getTimezoneOffset();
  return sameClock ? undefined : `Times in ${event.timezone.replaceAll('_', ' ')}`;
}

/** The device's own clock at a time, for the `local-time` helpers, when something belongs to no event. */
export function deviceZone(time: string | number): EventZone {
  const date = new Date(time);
  return { timezone: 'local', utcOffsets: [{ from: date.toISOString(), minutes: -date.getTimezoneOffset() }] };
}

/** `10:00–11:00 · Hall A`, leaving out what is absent. */
export function dotted(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
