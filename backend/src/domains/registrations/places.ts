import type { RegistrationType } from '@event-companion/contract';
import { links } from '@event-companion/contract/shared/links';
import { and, eq, sql } from 'drizzle-orm';
import { isAnyOf } from '../../core/columns';
import type { Context } from '../../core/context';
import { conflict, type Refusal } from '../../core/refusal';
import { newShortCode } from '../../core/signing';
import { WaitingList } from '../../core/waiting-list';
import { countPlaces, lockEvent, placesLeft, statusAt } from '../events/public';
import type { EventRow } from '../events/tables';
import { notify } from '../notifications/public';
import { findRegistration } from './look-up';
import { eventWaitlist, type RegistrationRow, registrations } from './tables';

export const waitlist = new WaitingList(eventWaitlist);

export function isOpen(event: EventRow, now: Date): boolean {
  return ['published', 'live'].includes(statusAt(event, now));
}

export function eventFull(): Refusal {
  return conflict('EVENT_FULL', 'Event is full.');
}

export function registrationClosed(): Refusal {
  return conflict('REGISTRATION_CLOSED', 'Registration is not open for this event.');
}

/** Tells the consoles and doors that show this event's attendees to read them again. */
export function announceAttendees(context: Context, eventId: string): void {
  context.signalSoon(`attendees:${eventId}`, (later) =>
    later.markStale(`door:${eventId}`, `/events/${eventId}/registrations*`, `/events/${eventId}/waitlist`),
  );
}

/** Takes people off the event's waiting list, and returns whether any was on it. The caller holds the event's lock. */
export async function stopWaiting(context: Context, eventId: string, userIds: string[]): Promise<boolean> {
  const ofEvent = eq(eventWaitlist.subjectId, eventId);
  const left = await waitlist.remove(context, and(ofEvent, isAnyOf(eventWaitlist.userId, userIds)));
  if (left.length === 0) return false;
  const staying = await context.db.select({ userId: eventWaitlist.userId }).from(eventWaitlist).where(ofEvent);
  context.markStale(
    [...left, ...staying].map(({ userId }) => userId),
    '/me/waitlist',
  );
  announceAttendees(context, eventId);
  return true;
}

export interface NewRegistration {
  userId: string;
  chosenType?: RegistrationType | null;
  consentText?: string;
  consentAt?: Date;
}

/** Registers people who are not registered. The caller holds the event's lock and has judged its capacity. */
export async function addRegistrations(context: Context, eventId: string, people: NewRegistration[]): Promise<void> {
  if (people.length === 0) return;
  // Whoever draws a short code that is taken draws again.
  for (let left = people; left.length > 0;) {
    const rows = JSON.stringify(left.map((person) => ({ ...person, shortCode: newShortCode() })));
    const added = await context.db.execute<{ user_id: string }>(sql`
      insert into ${registrations} (event_id, user_id, chosen_type, short_code, consent_text, consent_at, created_at)
      select ${eventId}, "userId", "chosenType", "shortCode", "consentText", "consentAt", ${context.now.toISOString()}
      from json_to_recordset(${rows}::text::json)
        as person("userId" uuid, "chosenType" text, "shortCode" text, "consentText" text, "consentAt" timestamptz)
      on conflict (event_id, short_code) do nothing
      returning user_id`);
    const addedIds = new Set(added.rows.map((row) => row.user_id));
    left = left.filter(({ userId }) => !addedIds.has(userId));
  }
  const userIds = people.map(({ userId }) => userId);
  await countPlaces(context, eventId, people.length);
  await stopWaiting(context, eventId, userIds);
  context.markStale(userIds, '/me/registrations');
  announceAttendees(context, eventId);
}

/**
 * Registers someone at staff's request, or finds the registration they have. Refuses with EVENT_FULL unless
 * `overCapacity` allows it; the result says whether that was needed. Call it in a transaction: it locks the event.
 */
export async function registerOnBehalf(
  context: Context,
  eventId: string,
  userId: string,
  { overCapacity = false }: { overCapacity?: boolean } = {},
): Promise<{ registration: RegistrationRow; isNew: boolean; overCapacity: boolean }> {
  const event = await lockEvent(context, eventId);
  if (event.status !== 'published') throw registrationClosed();
  const existing = await findRegistration(context, eventId, userId);
  if (existing) return { registration: existing, isNew: false, overCapacity: false };
  const isFull = placesLeft(event) === 0;
  if (isFull && !overCapacity) throw eventFull();
  await addRegistrations(context, eventId, [{ userId }]);
  const registration = await findRegistration(context, eventId, userId);
  if (!registration) throw new Error('The new registration was not found.');
  return { registration, isNew: true, overCapacity: isFull };
}

/** Tells people whom an organizer registered, once the event is open. */
export async function tellImported(context: Context, event: EventRow, userIds: string[]): Promise<void> {
  if (!isOpen(event, context.now)) return;
  await notify(context, userIds, {
    title: `You are registered for ${event.title}`,
    body: 'An organizer registered you. Your credential is ready.',
    target: links.credential(event.id),
  });
}

/** Sets registrations' types. A null type follows the person's links to the event again. */
export async function chooseTypes(
  context: Context,
  eventId: string,
  choices: { id: string; type: RegistrationType | null }[],
): Promise<void> {
  if (choices.length === 0) return;
  const changed = await context.db.execute<{ user_id: string | null }>(sql`
    update ${registrations} set chosen_type = choice.type
    from json_to_recordset(${JSON.stringify(choices)}::text::json) as choice(id uuid, type text)
    where ${registrations.id} = choice.id and event_id = ${eventId}
    returning user_id`);
  context.markStale(
    changed.rows.flatMap((row) => row.user_id ?? []),
    '/me/registrations',
  );
  announceAttendees(context, eventId);
}
