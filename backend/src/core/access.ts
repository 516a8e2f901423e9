import { type Access, id as uuid } from '@event-companion/contract';
import { eq, sql } from 'drizzle-orm';
import { eventStaff } from '../domains/attendees/tables';
import { type EventRow, events } from '../domains/events/tables';
import { sponsorReps } from '../domains/sponsors/tables';
import { type Db, prepared } from './database';
import type { Caller, EventRecords } from './domain';
import { forbidden, notFound } from './refusal';

/** Finds the event behind a record, and refuses a caller who may not see it or lacks the access. */
export type Gate = (db: Db, caller: Caller | undefined, recordId: string) => Promise<EventRow>;

/** `records` is left out for the events themselves. */
export function gateFor(access: Access, segment: string, records?: EventRecords): Gate {
  const [id, userId] = [sql.placeholder('id'), sql.placeholder('userId')];
  const represents = sql<boolean>`exists (select from ${sponsorReps} r where r.sponsor_id = ${id} and r.user_id = ${userId})`;
  const granted = {
    public: sql<boolean>`true`,
    member: sql<boolean>`true`,
    organizer: sql<boolean>`false`,
    staff: sql<boolean>`exists (select from ${eventStaff} s where s.event_id = ${events}.id and s.user_id = ${userId})`,
    owner: records?.userId ? sql<boolean>`coalesce(${records.userId} = ${userId}, false)` : sql<boolean>`false`,
    'sponsor-team': represents,
    representative: represents,
  }[access];

  const query = prepared(`gate_${segment}_${access}`, (db) => {
    const select = db.select({ event: events, granted }).from(events);
    return records
      ? select.innerJoin(records, eq(records.eventId, events.id)).where(eq(records.id, id))
      : select.where(eq(events.id, id));
  });

  return async (db, caller, recordId) => {
    const [found] = uuid.safeParse(recordId).success
      ? await query(db).execute({ id: recordId, userId: caller?.id ?? null })
      : [];
    const isOrganizer = caller?.role === 'organizer';
    if (!found || (found.event.status === 'draft' && !isOrganizer)) throw notFound();
    if (!found.granted && !(isOrganizer && access !== 'representative')) throw forbidden();
    return found.event;
  };
}
