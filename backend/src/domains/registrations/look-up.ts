import type { RegistrationType } from '@event-companion/contract';
import { readCode } from '@event-companion/contract/shared/codes';
import { and, eq, getTableColumns, ne, type SQL, sql } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { prepared } from '../../core/database';
import { conflict, type Refusal } from '../../core/refusal';
import { eventStaff } from '../attendees/tables';
import { speakers } from '../speakers/tables';
import { sponsorReps, sponsors } from '../sponsors/tables';
import { type RegistrationRow, registrations } from './tables';

export const isActive = ne(registrations.status, 'cancelled');

/** A registration's type, to select beside `registrations`. It is worked out on reading, so it never lags a link. */
export const registrationType = sql<RegistrationType>`coalesce(${registrations}.chosen_type, case
  when exists (select from ${speakers} s where s.event_id = ${registrations}.event_id and s.user_id = ${registrations}.user_id) then 'speaker'
  when exists (select from ${sponsorReps} r join ${sponsors} s on s.id = r.sponsor_id
    where s.event_id = ${registrations}.event_id and r.user_id = ${registrations}.user_id) then 'sponsor'
  when exists (select from ${eventStaff} s where s.event_id = ${registrations}.event_id and s.user_id = ${registrations}.user_id) then 'staff'
  else 'general' end)`;

export const withType = { ...getTableColumns(registrations), type: registrationType };

const activeRegistration = prepared('active_registration', (db) =>
  db
    .select()
    .from(registrations)
    .where(
      and(
        eq(registrations.eventId, sql.placeholder('eventId')),
        eq(registrations.userId, sql.placeholder('userId')),
        isActive,
      ),
    ),
);

export async function findRegistration(
  { db }: Context,
  eventId: string,
  userId: string,
): Promise<RegistrationRow | undefined> {
  return (await activeRegistration(db).execute({ eventId, userId }))[0];
}

export function notRegistered(): Refusal {
  return conflict('NOT_REGISTERED', 'Register for the event first.');
}

export function credentialToken(
  { services }: Context,
  registration: Pick<RegistrationRow, 'id' | 'eventId' | 'codeVersion'>,
): string {
  return services.signer.sign('credential', {
    id: registration.id,
    eventId: registration.eventId,
    version: registration.codeVersion,
  });
}

/**
 * The active registration that a scanned credential or a typed short code stands for at this event. Tampered, replaced,
 * cancelled and foreign codes find nothing. Wrong short codes count against `askerId`'s guesses.
 */
export async function findByCode(
  context: Context,
  eventId: string,
  text: string,
  askerId: string,
): Promise<RegistrationRow | undefined> {
  const { db, services } = context;
  const find = async (condition: SQL | undefined): Promise<RegistrationRow | undefined> =>
    (
      await db
        .select()
        .from(registrations)
        .where(and(eq(registrations.eventId, eventId), isActive, condition))
    )[0];
  const read = readCode(text);
  if (read.kind === 'short')
    return services.limits.guess(askerId, read.code, () => find(eq(registrations.shortCode, read.code)));
  const signed = services.signer.verify('credential', text);
  return signed && find(and(eq(registrations.id, signed.id), eq(registrations.codeVersion, signed.version)));
}
