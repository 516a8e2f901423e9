import { dayAndTime } from '@event-companion/contract/shared/local-time';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { only } from '../../core/database';
import { handle, type Request, type Result } from '../../core/domain';
import { conflict, notValid } from '../../core/refusal';
import { zoneOf } from '../../core/zones';
import { users } from '../accounts/tables';
import { events } from '../events/tables';
import { findByCode, findRegistration, isActive, notRegistered } from '../registrations/public';
import { type RegistrationRow, registrations } from '../registrations/tables';
import { sessions } from '../sessions/tables';
import { readBooking } from './cancel-seat';
import { holdsSeat } from './clashes';
import { lockPeople, sessionRows } from './locks';
import { checkBookable, reserveSeat, type SeatRequest } from './reserve-seat';
import { roomCodeOf, sessionIdOfCode } from './room-code';
import { markAgendasStale, markRostersStale } from './seats';
import { type BookingRow, bookings } from './tables';

async function setStatus(context: Context, id: string, status: 'reserved' | 'attended'): Promise<BookingRow> {
  const [booking] = await context.db
    .update(bookings)
    .set({ status })
    .where(and(eq(bookings.id, id), holdsSeat))
    .returning();
  if (!booking) throw conflict('BOOKING_CANCELLED', 'This seat was given up.');
  const { eventId, sessionId, userId } = booking;
  if (userId) markAgendasStale(context, eventId, [userId]);
  markRostersStale(context, eventId, [sessionId]);
  return booking;
}

/** Enrols the person if they have no seat, and marks them. */
async function attend(
  context: Context,
  request: SeatRequest,
): Promise<{ bookingId: string; alreadyAttended: boolean }> {
  const { booking } = await reserveSeat(context, request);
  const alreadyAttended = booking.status === 'attended';
  if (!alreadyAttended) await setStatus(context, booking.id, 'attended');
  return { bookingId: booking.id, alreadyAttended };
}

async function attendByRoomCode(request: Request<'POST /attendance'>): Promise<Result<'POST /attendance'>> {
  const { db, user, body, now } = request;
  const sessionId = await sessionIdOfCode(request, body.code, user.id, body.eventId);
  if (!sessionId) throw notValid();
  const [found] = await db
    .select({ session: sessions, event: events })
    .from(sessions)
    .innerJoin(events, eq(events.id, sessions.eventId))
    .where(eq(sessions.id, sessionId));
  if (!found || found.event.status === 'draft') throw notValid();
  const { session, event } = found;

  const registration = await findRegistration(request, event.id, user.id);
  if (!registration) throw notRegistered();
  if (registration.status !== 'checked_in') throw conflict('NOT_CHECKED_IN', 'Check in at the entrance first.');
  const { opensAt, closesAt } = roomCodeOf(request, session);
  if (now < opensAt)
    throw conflict(
      'ROOM_CODE_CLOSED',
      `The code of ${session.title} works from ${dayAndTime(opensAt, zoneOf(event))}.`,
    );
  if (now > closesAt)
    throw conflict('ROOM_CODE_CLOSED', `${session.title} is over. Ask an organizer to mark your attendance.`);

  const { alreadyAttended } = await attend(request, { event, sessionId, userId: user.id });
  const attended = and(eq(bookings.userId, user.id), eq(bookings.eventId, event.id), eq(bookings.status, 'attended'));
  return {
    message: alreadyAttended ? 'Already marked as attended' : 'Attendance recorded',
    session,
    alreadyAttended,
    attendedCount: await db.$count(bookings, attended),
    certificateMinSessions: event.certificateMinSessions,
  };
}

/** The person's lock keeps the mark from crossing a cancellation or a swap of theirs. */
async function lockBooking(context: Context, id: string): Promise<BookingRow> {
  const booking = await readBooking(context, id);
  if (booking.userId) await lockPeople(context, booking.eventId, [booking.userId]);
  return booking;
}

async function findRegistrant(request: Request<'POST /sessions/:id/attendance'>): Promise<RegistrationRow | undefined> {
  const { db, event, body, user } = request;
  if (!body.registrationId) return findByCode(request, event.id, body.code ?? '', user.id);
  const [registration] = await db
    .select()
    .from(registrations)
    .where(and(eq(registrations.id, body.registrationId), eq(registrations.eventId, event.id), isActive));
  return registration;
}

export const attendanceHandlers = [
  handle('POST /attendance', attendByRoomCode),

  handle('POST /bookings/:id/attendance', async (request) => {
    const { id, sessionId } = await lockBooking(request, request.params.id);
    checkBookable(request, request.event, only(await sessionRows(request, [sessionId])), true);
    return setStatus(request, id, 'attended');
  }),

  handle('DELETE /bookings/:id/attendance', async (request) =>
    setStatus(request, (await lockBooking(request, request.params.id)).id, 'reserved'),
  ),

  handle('POST /sessions/:id/attendance', async (request) => {
    const { event, body, params } = request;
    const registration = await findRegistrant(request);
    const userId = registration?.userId;
    if (!userId) throw notValid();
    const seat = { event, sessionId: params.id, userId, replace: body.replace, byStaff: true };
    const marked = await attend(request, seat);
    const { name } = only(await request.db.select({ name: users.name }).from(users).where(eq(users.id, userId)));
    return { ...marked, name, checkedIn: registration.status === 'checked_in' };
  }),
];
