import { and, eq, getTableColumns, isNull, type SQL, sql } from 'drizzle-orm';
import { only, prepared } from '../../core/database';
import type { Request, Result } from '../../core/domain';
import { Repeated } from '../../core/replies';
import { consentText } from '../chapter/public';
import { announcePlaces, placesLeft } from '../events/public';
import { events } from '../events/tables';
import { withShortCode } from './draw-code';
import { findRegistration, withType } from './look-up';
import { ownRegistrations, presentOwn } from './own-registrations';
import { announceAttendees, eventFull, isOpen, registrationClosed } from './places';
import { type RegistrationRow, registrations } from './tables';

type Register = 'POST /events/:id/registrations';

/**
 * Takes a place and registers in one statement, so in a rush the event's row is locked for no round trip. A statement
 * that waited for the lock judges the capacity again on the row as it then is.
 */
const takePlace = prepared('take_place', (db) => {
  const { placeholder } = sql;
  const [eventId, userId, now] = [placeholder('eventId'), placeholder('userId'), placeholder('now')];
  const place = db.$with('place').as(
    db
      .update(events)
      .set({ placesTaken: sql`places_taken + 1` })
      .where(
        sql`id = ${eventId} and status = 'published' and ends_at > ${now}
          and (capacity is null or places_taken < capacity)
          and not exists (select from ${registrations} r
            where r.event_id = ${eventId} and r.user_id = ${userId} and r.status <> 'cancelled')`,
      )
      .returning({ id: events.id }),
  );
  const values: Record<keyof RegistrationRow, SQL> = {
    id: sql`gen_random_uuid()`,
    eventId: sql`place.id`,
    userId: sql`${userId}`,
    chosenType: sql`null`,
    status: sql`'registered'`,
    codeVersion: sql`0`,
    shortCode: sql`${placeholder('shortCode')}`,
    consentText: sql`${placeholder('consentText')}`,
    consentAt: sql`${now}`,
    createdAt: sql`${now}`,
    checkedInAt: sql`null`,
  };
  const inOrder = Object.keys(getTableColumns(registrations)).map((name) => values[name as keyof RegistrationRow]);
  return db
    .with(place)
    .insert(registrations)
    .select(sql`select ${sql.join(inOrder, sql`, `)} from place`)
    .returning(withType);
});

/** Someone whom staff registered gives their consent by registering themselves. */
async function registerAgain(request: Request<Register>, existing: RegistrationRow): Promise<Result<Register>> {
  const { db, user, now, services } = request;
  await db
    .update(registrations)
    .set({ consentText: consentText(services.settings), consentAt: now })
    .where(and(eq(registrations.id, existing.id), isNull(registrations.consentAt)));
  const own = await ownRegistrations(request, user.id);
  return new Repeated(only(own.filter(({ eventId }) => eventId === existing.eventId)));
}

export async function register(request: Request<Register>): Promise<Result<Register>> {
  const { db, user, now, services, event } = request;
  if (!isOpen(event, now)) throw registrationClosed();

  if (placesLeft(event) !== 0) {
    const values = {
      eventId: event.id,
      userId: user.id,
      now: now.toISOString(),
      consentText: consentText(services.settings),
    };
    const [made] = await withShortCode((shortCode) => takePlace(db).execute({ ...values, shortCode }));
    if (made) {
      announcePlaces(request, event.id);
      announceAttendees(request, event.id);
      request.markStale([user.id], '/me/registrations');
      return presentOwn(request, made, event);
    }
  }

  const existing = await findRegistration(request, event.id, user.id);
  if (existing) return registerAgain(request, existing);
  // If there was room a moment ago, the event has since filled or closed.
  const latest = placesLeft(event) === 0 ? event : only(await db.select().from(events).where(eq(events.id, event.id)));
  throw isOpen(latest, now) ? eventFull() : registrationClosed();
}
