import type { Event, EventSummary, Registration } from '@event-companion/contract';

const FEW_PLACES = 10;

/** The status now. A saved event may be days old, and live and ended follow the clock. */
export function statusNow(event: EventSummary, now: number): EventSummary['status'] {
  if (event.status === 'draft' || event.status === 'cancelled') return event.status;
  if (now >= Date.parse(event.endsAt)) return 'ended';
  return now >= Date.parse(event.startsAt) ? 'live' : 'published';
}

export function takesRegistrations(event: EventSummary, now: number): boolean {
  return ['published', 'live'].includes(statusNow(event, now));
}

/** An upcoming event with few places left, or none. */
export function isFillingUp(event: Event, now: number): boolean {
  return statusNow(event, now) === 'published' && event.capacityLeft !== null && event.capacityLeft <= FEW_PLACES;
}

/** Whether the code would get its holder in. */
export function isUsable({ status, event }: Registration): boolean {
  return status !== 'cancelled' && event.status !== 'cancelled';
}

/** Credentials by how soon they are needed: current and coming events, then cancelled ones, then the past, latest first. */
export function byUrgency(registrations: Registration[], now: number): Registration[] {
  const byStart = [...registrations].sort((a, b) => a.event.startsAt.localeCompare(b.event.startsAt));
  const ahead = byStart.filter(({ event }) => now < Date.parse(event.endsAt));
  const past = byStart.filter((registration) => !ahead.includes(registration)).reverse();
  return [...ahead.filter(isUsable), ...ahead.filter((registration) => !isUsable(registration)), ...past];
}
