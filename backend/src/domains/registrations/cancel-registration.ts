import { links } from '@event-companion/contract/shared/links';
import { and, eq, gt } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { only } from '../../core/database';
import { conflict } from '../../core/refusal';
import type { UserRow } from '../accounts/tables';
import { giveUpSeats } from '../bookings/public';
import { countPlaces, lockEvent } from '../events/public';
import { type EventRow, events } from '../events/tables';
import { notify } from '../notifications/public';
import { findRegistration } from './look-up';
import { announceAttendees, stopWaiting } from './places';
import { eventWaitlist, type RegistrationRow, registrations } from './tables';
import { admitWaiting } from './waiting';

async function lockRegistration({ db }: Context, id: string): Promise<RegistrationRow> {
  return only(await db.select().from(registrations).where(eq(registrations.id, id)).for('no key update'));
}

/** Voids the code, and passes the place and the person's seats on. The caller holds the locks of both rows. */
async function freePlace(context: Context, event: EventRow, { id, userId }: RegistrationRow): Promise<void> {
  await context.db.update(registrations).set({ status: 'cancelled' }).where(eq(registrations.id, id));
  await countPlaces(context, event.id, -1);
  await admitWaiting(context, { ...event, placesTaken: event.placesTaken - 1 });
  announceAttendees(context, event.id);
  if (!userId) return;
  await giveUpSeats(context, event.id, userId);
  context.markStale([userId], '/me/registrations');
}

/** Cancelling again changes nothing. Someone whose registration another person cancels is told. */
export async function cancelRegistration(context: Context, eventId: string, id: string, by: string): Promise<void> {
  const event = await lockEvent(context, eventId);
  const registration = await lockRegistration(context, id);
  if (registration.status === 'cancelled') return;
  if (registration.status === 'checked_in')
    throw conflict('ALREADY_CHECKED_IN', 'A registration cannot be cancelled after check-in.');

  await freePlace(context, event, registration);
  if (!registration.userId || registration.userId === by || event.status === 'draft') return;
  await notify(context, [registration.userId], {
    title: `Your registration for ${event.title} is cancelled`,
    body: 'An organizer cancelled it. Your credential no longer works.',
    target: links.event(event.id),
  });
}

/** Frees what a leaving person holds at events that are not over. Attendance stays, without their name. */
export async function giveUpPlaces(context: Context, user: UserRow): Promise<void> {
  const { db, now } = context;
  const held = await db
    .select({ eventId: registrations.eventId })
    .from(registrations)
    .innerJoin(events, eq(events.id, registrations.eventId))
    .where(and(eq(registrations.userId, user.id), gt(events.endsAt, now)))
    .union(
      db.select({ eventId: eventWaitlist.subjectId }).from(eventWaitlist).where(eq(eventWaitlist.userId, user.id)),
    );

  for (const eventId of held.map((row) => row.eventId).sort()) {
    const event = await lockEvent(context, eventId);
    await stopWaiting(context, eventId, [user.id]);
    announceAttendees(context, eventId);
    const found = await findRegistration(context, eventId, user.id);
    const registration = found && (await lockRegistration(context, found.id));
    if (registration?.status === 'registered') await freePlace(context, event, registration);
  }
}
