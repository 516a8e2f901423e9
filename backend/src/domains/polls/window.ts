import { dayAndTime } from '@event-companion/contract/shared/local-time';
import { conflict } from '../../core/refusal';
import { zoneOf } from '../../core/zones';
import type { EventRow } from '../events/tables';
import type { PollRow } from './tables';

/** Ratings open only after their session has ended, wherever it is moved to. */
export function acceptsFrom({ kind, opensAt }: Pick<PollRow, 'kind' | 'opensAt'>, sessionEndsAt: Date | null): Date {
  return kind === 'rating' && sessionEndsAt && sessionEndsAt > opensAt ? sessionEndsAt : opensAt;
}

/** Refuses an answer outside the window. `subject` starts the message, as "This poll". */
export function checkOpen(subject: string, opensAt: Date, closesAt: Date, event: EventRow, now: Date): void {
  const at = (time: Date): string => dayAndTime(time, zoneOf(event));
  if (now >= closesAt) throw conflict('POLL_CLOSED', `${subject} closed on ${at(closesAt)}.`);
  if (now < opensAt) throw conflict('POLL_NOT_OPEN', `${subject} opens on ${at(opensAt)}.`);
}
