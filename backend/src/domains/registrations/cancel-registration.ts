import { eq } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { only } from '../../core/database';
import { conflict } from '../../core/refusal';
import { releaseSeats } from '../bookings/public';
import { countPlaces, lockEvent } from '../events/public';
import { registrations } from './tables';

/** Frees the place and the person's seats, and voids the code. Cancelling again changes nothing. */
export async function cancelRegistration(context: Context, eventId: string, registrationId: string): Promise<void> {
  const { db } = context;
  await lockEvent(context, eventId);
  const { status, userId } = only(
    await db.select().from(registrations).where(eq(registrations.id, registrationId)).for('no key update'),
  );
  if (status === 'cancelled') return;
  if (status === 'checked_in')
    throw conflict('ALREADY_CHECKED_IN', 'A registration cannot be cancelled after check-in.');

  await db.update(registrations).set({ status: 'cancelled' }).where(eq(registrations.id, registrationId));
  await countPlaces(context, eventId, -1);
  if (!userId) return;
  await releaseSeats(context, eventId, userId);
  context.markStale([userId], '/me/registrations');
}
