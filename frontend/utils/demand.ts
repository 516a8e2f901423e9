import type { SessionDemand } from '@event-companion/contract';
import { counted, formatCount } from './format';

/** The people who have a seat or wait for one. */
export function wanted({ reserved, waiting }: SessionDemand): number {
  return reserved + waiting;
}

/** How many more seats would fit everyone in. */
export function shortfall(session: SessionDemand): number {
  return session.cancelled || session.seats === null ? 0 : Math.max(0, wanted(session) - session.seats);
}

/** The smallest session at the very same time with which trading rooms would seat everyone in both. */
export function roomToTrade(session: SessionDemand, all: SessionDemand[]): SessionDemand | undefined {
  return all
    .filter(
      (other) =>
        other.startsAt === session.startsAt &&
        other.endsAt === session.endsAt &&
        other.room !== session.room &&
        !other.cancelled &&
        (other.seats ?? 0) >= wanted(session) &&
        wanted(other) <= (session.seats ?? 0),
    )
    .sort((a, b) => (a.seats ?? 0) - (b.seats ?? 0))[0];
}

/** `40 of 40 seats`, or `12 reserved` without a limit. */
export function seatsTaken({ seats, reserved }: SessionDemand): string {
  return `${formatCount(reserved)} ${seats === null ? 'reserved' : `of ${counted(seats, 'seat')}`}`;
}
