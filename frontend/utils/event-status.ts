import type { EventSummary } from '@event-companion/contract';

/** The status now. A saved event may be days old, and live and ended follow the clock. */
export function statusNow(event: EventSummary, now: number): EventSummary['status'] {
  if (event.status === 'draft' || event.status === 'cancelled') return event.status;
  if (now >= Date.parse(event.endsAt)) return 'ended';
  return now >= Date.parse(event.startsAt) ? 'live' : 'published';
}

export function takesRegistrations(event: EventSummary, now: number): boolean {
  return ['published', 'live'].includes(statusNow(event, now));
}
