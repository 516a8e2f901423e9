import type { RegistrationType, Unparsed } from '@event-companion/contract';
import { and, desc, eq, sql } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { prepared } from '../../core/database';
import { presentEvent } from '../events/public';
import { type EventRow, events } from '../events/tables';
import { credentialToken, isActive, registrationType } from './look-up';
import { type RegistrationRow, registrations } from './tables';

export type OwnRegistration = Unparsed<'POST /events/:id/registrations', 'output'>;

export function presentOwn(
  context: Context,
  registration: RegistrationRow & { type: RegistrationType },
  event: EventRow,
): OwnRegistration {
  return { ...registration, qrToken: credentialToken(context, registration), event: presentEvent(event, context.now) };
}

const latestPerEvent = prepared('own_registrations', (db) =>
  db
    .selectDistinctOn([registrations.eventId], { registration: registrations, type: registrationType, event: events })
    .from(registrations)
    .innerJoin(events, eq(events.id, registrations.eventId))
    .where(and(eq(registrations.userId, sql.placeholder('userId')), sql`${events.status} <> 'draft'`))
    .orderBy(registrations.eventId, desc(isActive), desc(registrations.createdAt)),
);

/** A cancelled one is listed too, until it is replaced, so that the credential can say what happened. */
export async function ownRegistrations(context: Context, userId: string): Promise<OwnRegistration[]> {
  const rows = await latestPerEvent(context.db).execute({ userId });
  return rows
    .map(({ registration, type, event }) => presentOwn(context, { ...registration, type }, event))
    .sort((a, b) => +a.event.startsAt - +b.event.startsAt);
}
