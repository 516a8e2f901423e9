import type { Connection, Registration } from '@event-companion/contract';
import { eq } from 'drizzle-orm';
import { registrations } from '../src/domains/registrations/tables';
import type { Person } from './person';
import type { TestServer } from './test-server';

export type Attendee = Person & { registration: Registration };

/** Someone new who is checked in and visible in networking. */
export async function networker(server: TestServer, event: { id: string }, name?: string): Promise<Attendee> {
  const person = await server.attendee(event, name);
  await person.ok('PATCH /me', { body: { networkingVisible: true } });
  await server.database.db
    .update(registrations)
    .set({ status: 'checked_in', checkedInAt: server.now })
    .where(eq(registrations.id, person.registration.id));
  return person;
}

/** Connects two checked-in people, as a scan of the second one's credential does. */
export function connectByScan(scanner: Person, { registration }: Attendee): Promise<Connection> {
  return scanner.ok('POST /connections', { body: { eventId: registration.eventId, qrToken: registration.qrToken } });
}
