import type { User } from '@event-companion/contract';
import { and, desc, eq, ne, sql } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';
import type { Context } from '../../core/context';
import { prepared } from '../../core/database';
import { eventStaff } from '../attendees/tables';
import { presentChapter } from '../chapter/public';
import { events } from '../events/tables';
import { speakers } from '../speakers/tables';
import { sponsorReps, sponsors } from '../sponsors/tables';
import { phoneText } from './phone-text';
import type { UserRow } from './tables';

type Kind = User['duties'][number]['kind'];

const dutiesOf = prepared('duties_of_user', (db) => {
  const userId = sql.placeholder('userId');
  const duty = unionAll(
    db
      .select({
        kind: sql<Kind>`'speaker'`.as('kind'),
        eventId: speakers.eventId,
        subjectId: sql<string>`${speakers.id}`.as('subject_id'),
        subjectName: sql<string>`${speakers.name}`.as('subject_name'),
      })
      .from(speakers)
      .where(eq(speakers.userId, userId)),
    db
      .select({
        kind: sql<Kind>`'sponsor'`.as('kind'),
        eventId: sponsors.eventId,
        subjectId: sponsors.id,
        subjectName: sponsors.name,
      })
      .from(sponsorReps)
      .innerJoin(sponsors, eq(sponsors.id, sponsorReps.sponsorId))
      .where(eq(sponsorReps.userId, userId)),
    db
      .select({
        kind: sql<Kind>`'staff'`.as('kind'),
        eventId: eventStaff.eventId,
        subjectId: events.id,
        subjectName: events.title,
      })
      .from(eventStaff)
      .innerJoin(events, eq(events.id, eventStaff.eventId))
      .where(eq(eventStaff.userId, userId)),
  ).as('duty');
  return db
    .select({
      kind: duty.kind,
      eventId: events.id,
      eventTitle: events.title,
      subjectId: duty.subjectId,
      subjectName: duty.subjectName,
    })
    .from(duty)
    .innerJoin(events, and(eq(events.id, duty.eventId), ne(events.status, 'draft')))
    .orderBy(desc(events.startsAt));
});

export async function presentUser({ db, services }: Context, user: UserRow): Promise<User> {
  return {
    ...user,
    phoneText: phoneText(user.phone),
    chapter: presentChapter(services.settings),
    duties: await dutiesOf(db).execute({ userId: user.id }),
  };
}
