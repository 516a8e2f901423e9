import { and, eq, ne } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { only } from '../../core/database';
import { conflict } from '../../core/refusal';
import { newShortCode } from '../../core/signing';
import { countPlaces, lockEvent, placesLeft } from '../events/public';
import { type RegistrationRow, registrations } from './tables';

/** Registers someone at staff's request, or finds the registration they have. It locks the event. */
export async function registerOnBehalf(
  context: Context,
  eventId: string,
  userId: string,
  { overCapacity = false }: { overCapacity?: boolean } = {},
): Promise<{ registration: RegistrationRow; isNew: boolean; overCapacity: boolean }> {
  const { db, now } = context;
  const event = await lockEvent(context, eventId);
  if (event.status !== 'published') throw conflict('REGISTRATION_CLOSED', 'Registration is not open for this event.');
  const [existing] = await db
    .select()
    .from(registrations)
    .where(
      and(eq(registrations.eventId, eventId), eq(registrations.userId, userId), ne(registrations.status, 'cancelled')),
    );
  if (existing) return { registration: existing, isNew: false, overCapacity: false };
  const isFull = placesLeft(event) === 0;
  if (isFull && !overCapacity) throw conflict('EVENT_FULL', 'Event is full.');
  const values = { eventId, userId, shortCode: newShortCode(), createdAt: now };
  const registration = only(await db.insert(registrations).values(values).returning());
  await countPlaces(context, eventId, 1);
  return { registration, isNew: true, overCapacity: isFull };
}
