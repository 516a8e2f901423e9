import type { Poll } from '@event-companion/contract';
import { dayAndTime, type EventZone } from '@event-companion/contract/shared/local-time';

export type PollPhase = 'open' | 'upcoming' | 'closed';

export function pollName({ title, questions }: Poll): string {
  return title ?? questions[0]?.text ?? 'Poll';
}

export function phaseOf({ acceptsFrom, closesAt }: Poll, now: number): PollPhase {
  if (now >= Date.parse(closesAt)) return 'closed';
  return now < Date.parse(acceptsFrom) ? 'upcoming' : 'open';
}

const PHASE_ORDER: PollPhase[] = ['open', 'upcoming', 'closed'];

/** What can be answered now comes first. */
export function byPhase(polls: Poll[], now: number): Poll[] {
  return PHASE_ORDER.flatMap((phase) => polls.filter((poll) => phaseOf(poll, now) === phase));
}

/** `Closes Thu 18 March, 17:00` */
export function windowNote(poll: Poll, phase: PollPhase, zone: EventZone): string {
  if (phase === 'upcoming') return `Opens ${dayAndTime(poll.acceptsFrom, zone)}`;
  return `${phase === 'open' ? 'Closes' : 'Closed'} ${dayAndTime(poll.closesAt, zone)}`;
}
