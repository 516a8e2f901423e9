import { and, eq, sql } from 'drizzle-orm';
import { prepared } from '../../core/database';
import { type Domain, handle } from '../../core/domain';
import { wholeList } from '../../core/paging';
import { Repeated } from '../../core/replies';
import { presentEvent } from '../events/public';
import { calendarHandlers } from './calendar-feed';
import { cancelSeat } from './cancel-seat';
import { holdsSeat } from './clashes';
import { demandHandlers } from './demand';
import { attendanceHandlers } from './mark-attendance';
import { personalAgendas } from './personal-agenda';
import { giveUpFutureSeats } from './public';
import { reserveSeat } from './reserve-seat';
import { posterHandlers } from './room-posters';
import { bookings } from './tables';
import { joinLine, leaveLine } from './wait-for-seat';

const ownBookings = prepared('own_bookings', (db) =>
  db
    .select()
    .from(bookings)
    .where(
      and(eq(bookings.userId, sql.placeholder('userId')), eq(bookings.eventId, sql.placeholder('eventId')), holdsSeat),
    )
    .orderBy(bookings.createdAt, bookings.id),
);

export const bookingsDomain: Domain = {
  records: { bookings },
  beforeAccountDeleted: (context, user) => giveUpFutureSeats(context, user.id),
  handlers: [
    handle('POST /sessions/:id/bookings', async (request) => {
      const { event, params, user, body } = request;
      const seat = await reserveSeat(request, { event, sessionId: params.id, userId: user.id, replace: body.replace });
      return seat.isNew ? seat.booking : new Repeated(seat.booking);
    }),
    handle('DELETE /bookings/:id', cancelSeat),
    handle('POST /sessions/:id/waitlist', joinLine),
    handle('DELETE /sessions/:id/waitlist', leaveLine),
    handle('GET /events/:id/bookings/mine', async ({ db, event, user }) =>
      wholeList(await ownBookings(db).execute({ userId: user.id, eventId: event.id })),
    ),
    handle('GET /me/agenda', async (request) => {
      const agendas = await personalAgendas(request, request.user.id);
      return wholeList(agendas.map(({ event, entries }) => ({ event: presentEvent(event, request.now), entries })));
    }),
    ...calendarHandlers,
    ...attendanceHandlers,
    ...demandHandlers,
    ...posterHandlers,
  ],
};
