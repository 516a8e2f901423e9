import type { Unparsed } from '@event-companion/contract';
import { and, eq, type SQL, sql } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { only } from '../../core/database';
import { handle } from '../../core/domain';
import { matchesSearch, paging, wholeList } from '../../core/paging';
import { users } from '../accounts/tables';
import { sessions } from '../sessions/tables';
import { holdsSeat } from './clashes';
import { roomCodeOf } from './room-code';
import { bookings, sessionWaitlist } from './tables';

type Demand = Unparsed<'GET /sessions/:id/attendance', 'output'>['session'];

function demandOf({ db }: Context, which: SQL | undefined): Promise<Demand[]> {
  const { id, eventId, title, room, track, startsAt, endsAt, cancelled, seats } = sessions;
  return db
    .select({
      ...{ id, eventId, title, room, track, startsAt, endsAt, cancelled, seats },
      reserved: sessions.seatsTaken,
      waiting: sql<number>`(select count(*)::int from ${sessionWaitlist} w where w.subject_id = ${sessions}.id)`,
      // The first condition is that of the partial index.
      attended: sql<number>`(select count(*)::int from ${bookings} b
        where b.session_id = ${sessions}.id and b.status <> 'cancelled' and b.status = 'attended')`,
    })
    .from(sessions)
    .where(which)
    .orderBy(startsAt, room, id);
}

export const demandHandlers = [
  handle('GET /events/:id/attendance', async (request) =>
    wholeList(await demandOf(request, and(eq(sessions.eventId, request.event.id), eq(sessions.isBreak, false)))),
  ),

  handle('GET /sessions/:id/attendance', async (request) => {
    const session = only(await demandOf(request, eq(sessions.id, request.params.id)));
    const waitingList = await request.db
      .select({ name: users.name, company: users.company })
      .from(sessionWaitlist)
      .innerJoin(users, eq(users.id, sessionWaitlist.userId))
      .where(eq(sessionWaitlist.subjectId, session.id))
      .orderBy(sessionWaitlist.ticket);
    return { session, waitingList, roomCode: roomCodeOf(request, session) };
  }),

  handle('GET /sessions/:id/roster', async ({ db, params, query }) => {
    const page = paging([users.publicSearch, bookings.id], 'asc', query.cursor);
    const rows = await db
      .select({
        id: bookings.id,
        userId: users.id,
        status: bookings.status,
        name: users.name,
        company: users.company,
        sortKey: users.publicSearch,
      })
      .from(bookings)
      .innerJoin(users, eq(users.id, bookings.userId))
      .where(and(eq(bookings.sessionId, params.id), holdsSeat, matchesSearch(users.staffSearch, query.q), page.after))
      .orderBy(...page.orderBy)
      .limit(page.limit);
    return page.toPage(rows, (row) => [row.sortKey, row.id]);
  }),
];
