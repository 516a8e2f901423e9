import { eq } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { only } from '../../core/database';
import type { Request, Result } from '../../core/domain';
import { notFound } from '../../core/refusal';
import { lockSeating, sessionRows } from './locks';
import { afterSeatsFreed } from './move-up';
import { checkCancellable } from './reserve-seat';
import { freeSeats } from './seats';
import { type BookingRow, bookings } from './tables';

export async function readBooking({ db }: Context, id: string): Promise<BookingRow> {
  const [booking] = await db.select().from(bookings).where(eq(bookings.id, id));
  if (!booking) throw notFound();
  return booking;
}

/** Cancelling again changes nothing. */
export async function cancelSeat(request: Request<'DELETE /bookings/:id'>): Promise<Result<'DELETE /bookings/:id'>> {
  const { id, eventId, sessionId, userId } = await readBooking(request, request.params.id);
  if (!userId) throw notFound();
  const seating = await lockSeating(request, eventId, userId, [sessionId]);
  checkCancellable(request, await readBooking(request, id), only(await sessionRows(request, [sessionId])));
  await freeSeats(request, eventId, userId, [id]);
  await afterSeatsFreed(request, seating);
  return {};
}
