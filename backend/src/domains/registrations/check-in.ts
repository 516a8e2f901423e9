import { and, eq, type SQL, sql } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { type RegistrationRow, registrations } from './tables';

/**
 * The write of a check-in, as a step of the door's single statement. `admitted` selects an `id` and an `at` for
 * registrations that the statement has locked and found registered.
 */
export function admitting(admitted: SQL): SQL {
  return sql`update ${registrations} set status = 'checked_in', checked_in_at = admitted.at
    from (${admitted}) admitted where ${registrations}.id = admitted.id`;
}

/** Takes a check-in back. Resolves to undefined if the person was not checked in. */
export async function revertCheckIn({ db }: Context, registrationId: string): Promise<RegistrationRow | undefined> {
  const [reverted] = await db
    .update(registrations)
    .set({ status: 'registered', checkedInAt: null })
    .where(and(eq(registrations.id, registrationId), eq(registrations.status, 'checked_in')))
    .returning();
  return reverted;
}
