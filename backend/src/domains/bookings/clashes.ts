import type { Clash } from '@event-companion/contract';
import { and, eq, gt, lt, or, type Placeholder, type SQL, sql } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { prepared } from '../../core/database';
import { conflict, type Refusal } from '../../core/refusal';
import { events } from '../events/tables';
import { type SessionRow, sessions, sessionSpeakers } from '../sessions/tables';
import { speakers } from '../speakers/tables';
import { type BookingRow, bookings } from './tables';

export const holdsSeat = sql`${bookings.status} <> 'cancelled'`;

type UserId = string | Placeholder;

export function talksOf(userId: UserId): SQL {
  return sql`select link.session_id from ${sessionSpeakers} link join ${speakers} speaker on speaker.id = link.speaker_id
    where speaker.user_id = ${userId}`;
}

export function seatsOf(userId: UserId): SQL {
  return sql`select held.session_id from ${bookings} held where held.user_id = ${userId} and held.status <> 'cancelled'`;
}

/** A session that a person is to be at, in the audience or on the stage. */
export interface Commitment {
  session: Pick<SessionRow, 'id' | 'eventId' | 'title' | 'startsAt' | 'endsAt'>;
  booking: BookingRow | null;
  speaking: boolean;
}

const overlapping = prepared('overlapping_commitments', (db) => {
  const userId = sql.placeholder('userId');
  const { id, eventId, title, startsAt, endsAt } = sessions;
  const overlaps = and(
    lt(startsAt, sql`${sql.placeholder('endsAt')}`),
    gt(endsAt, sql`${sql.placeholder('startsAt')}`),
    eq(sessions.cancelled, false),
    eq(sessions.isBreak, false),
    eq(events.status, 'published'),
  );
  return db
    .select({
      session: { id, eventId, title, startsAt, endsAt },
      booking: bookings,
      speaking: sql<boolean>`${id} in (${talksOf(userId)})`,
    })
    .from(sessions)
    .innerJoin(events, eq(events.id, eventId))
    .leftJoin(bookings, and(eq(bookings.sessionId, id), eq(bookings.userId, userId), holdsSeat))
    .where(
      and(sql`${id} in (${seatsOf(userId)} union ${talksOf(userId)})`, or(eq(id, sql.placeholder('id')), overlaps)),
    )
    .orderBy(startsAt, title);
});

/** What a person has in this session itself, and what they have at the same time, at any event. */
export async function commitmentsDuring(
  { db }: Context,
  userId: string,
  session: SessionRow,
): Promise<{ own: Commitment | undefined; clashes: Commitment[] }> {
  const rows = await overlapping(db).execute({
    userId,
    id: session.id,
    startsAt: session.startsAt.toISOString(),
    endsAt: session.endsAt.toISOString(),
  });
  return {
    own: rows.find((row) => row.session.id === session.id),
    clashes: rows.filter((row) => row.session.id !== session.id),
  };
}

const titleList = new Intl.ListFormat('en-GB');

export function clashRefusal(commitments: Commitment[], mayGiveUp: (commitment: Commitment) => boolean): Refusal {
  const clashes = commitments.map((commitment): Clash => {
    const { session, booking, speaking } = commitment;
    return {
      sessionId: session.id,
      title: session.title,
      startsAt: session.startsAt.toISOString(),
      endsAt: session.endsAt.toISOString(),
      speaking,
      replaceable: booking && mayGiveUp(commitment) ? booking.id : null,
    };
  });
  return conflict('CLASH', `Clashes with ${titleList.format(clashes.map((clash) => clash.title))}`, { clashes });
}
