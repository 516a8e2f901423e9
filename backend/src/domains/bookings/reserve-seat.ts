import { and, eq } from 'drizzle-orm';
import { isAnyOf } from '../../core/columns';
import type { Context } from '../../core/context';
import { only } from '../../core/database';
import { conflict, invalid, notFound, type Refusal } from '../../core/refusal';
import type { EventRow } from '../events/tables';
import { notRegistered } from '../registrations/public';
import { seatsLeft } from '../sessions/public';
import type { SessionRow } from '../sessions/tables';
import { clashRefusal, type Commitment, commitmentsDuring } from './clashes';
import { lockPeople, lockSeating, sessionRows } from './locks';
import { afterSeatsFreed } from './move-up';
import { freeSeats, giveSeat, leaveLines, whyNotBookable } from './seats';
import { type BookingRow, bookings } from './tables';

export interface SeatRequest {
  event: EventRow;
  sessionId: string;
  userId: string;
  /** Bookings to give up if the seat can be had. */
  replace?: string[] | undefined;
  /** Staff record who was in the room, which they may do at any time. */
  byStaff?: boolean;
}

export function speakingRefusal(): Refusal {
  return conflict('SPEAKING', 'Speakers need no seat in their own session.');
}

export function checkBookable({ now }: Context, event: EventRow, session: SessionRow, anyTime = false): void {
  const ended = !anyTime && now >= session.endsAt;
  const reason = whyNotBookable(event, session) ?? (ended ? 'This session has ended.' : undefined);
  if (reason) throw conflict('NOT_BOOKABLE', reason);
}

/** A seat can be given up until its session starts, and at any time once the session is cancelled. */
export function checkCancellable({ now }: Context, booking: BookingRow, session: SessionRow, anyTime = false): void {
  if (booking.status === 'attended')
    throw conflict('ALREADY_ATTENDED', `${session.title} is already marked as attended.`);
  if (booking.status === 'reserved' && !anyTime && !session.cancelled && now >= session.startsAt)
    throw conflict('SESSION_STARTED', `${session.title} has started, so its seat can no longer be given up.`);
}

async function readReplaced({ db }: Context, { event, userId, replace = [] }: SeatRequest): Promise<BookingRow[]> {
  const rows = await db
    .select()
    .from(bookings)
    .where(and(isAnyOf(bookings.id, replace), eq(bookings.userId, userId), eq(bookings.eventId, event.id)));
  if (rows.length === new Set(replace).size) return rows;
  throw invalid({ replace: 'Only your own bookings at this event can be given up.' });
}

type Seat = { booking: BookingRow; isNew: boolean };

/** The checks that every way to a seat shares. The person is locked; the session is locked only by the booking itself. */
async function takeSeat(context: Context, request: SeatRequest): Promise<Seat> {
  const { event, sessionId, userId, byStaff } = request;
  // Done first to keep the session's lock short. A refusal rolls it back.
  await leaveLines(context, event.id, userId, [sessionId]);
  const [session] = await sessionRows(context, [sessionId]);
  if (!session) throw notFound();
  checkBookable(context, event, session, true);
  const { own, clashes } = await commitmentsDuring(context, userId, session);
  if (own?.booking) return { booking: own.booking, isNew: false };
  if (own) throw speakingRefusal();
  checkBookable(context, event, session, byStaff);
  if (seatsLeft(session) === 0) throw conflict('NO_SEATS', 'No seats left.');

  const mayGiveUp = ({ session: held, booking, speaking }: Commitment): boolean =>
    held.eventId === event.id &&
    booking?.status === 'reserved' &&
    !speaking &&
    (byStaff || context.now < held.startsAt);
  if (clashes.length > 0) throw clashRefusal(clashes, mayGiveUp);

  const booking = await giveSeat(context, session, userId);
  // The session filled or changed meanwhile, and is judged again as it now is.
  return booking ? { booking, isNew: true } : takeSeat(context, request);
}

/** The old seats are freed first. A refusal then rolls the transaction back, so a failed swap loses nothing. */
async function swapSeats(context: Context, request: SeatRequest): Promise<Seat> {
  const { event, sessionId, userId } = request;
  const oldSessionIds = (await readReplaced(context, request)).map((booking) => booking.sessionId);
  const seating = await lockSeating(context, event.id, userId, [sessionId, ...oldSessionIds]);
  if (!seating.registration) throw notRegistered();

  const replaced = (await readReplaced(context, request)).filter((booking) => booking.sessionId !== sessionId);
  const oldSessions = await sessionRows(context, oldSessionIds);
  for (const booking of replaced) {
    const session = only(oldSessions.filter(({ id }) => id === booking.sessionId));
    checkCancellable(context, booking, session, request.byStaff);
  }
  await freeSeats(
    context,
    event.id,
    userId,
    replaced.map((booking) => booking.id),
  );
  const seat = await takeSeat(context, request);
  await afterSeatsFreed(context, seating);
  return seat;
}

/** Gives a person a seat, or the one that they already have. */
export async function reserveSeat(context: Context, request: SeatRequest): Promise<Seat> {
  if (request.replace?.length) return swapSeats(context, request);
  const [registration] = await lockPeople(context, request.event.id, [request.userId]);
  if (!registration) throw notRegistered();
  return takeSeat(context, request);
}
