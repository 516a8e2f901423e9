import type { AgendaEntry } from '@event-companion/contract';
import type { Answer, Person } from '../../../../testing/person';

type Known = { id: string };

export function reserve(
  person: Person,
  { id }: Known,
  ...replace: Known[]
): Promise<Answer<'POST /sessions/:id/bookings'>> {
  const body = { replace: replace.map((booking) => booking.id) };
  return person.call('POST /sessions/:id/bookings', { params: { id }, body });
}

export function cancel(person: Person, { id }: Known): Promise<Answer<'DELETE /bookings/:id'>> {
  return person.call('DELETE /bookings/:id', { params: { id } });
}

export function wait(person: Person, { id }: Known): Promise<Answer<'POST /sessions/:id/waitlist'>> {
  return person.call('POST /sessions/:id/waitlist', { params: { id } });
}

export async function entriesOf(person: Person): Promise<AgendaEntry[]> {
  return (await person.ok('GET /me/agenda')).items.flatMap(({ entries }) => entries);
}

/** A person's agenda in words, as `Keynote: reserved` or `Workshop: waiting 2`. */
export async function agendaOf(person: Person): Promise<string[]> {
  return (await entriesOf(person)).map(
    ({ session, booking, speaking, position }) =>
      `${session.title}: ${booking?.status ?? (speaking ? 'speaking' : `waiting ${position}`)}`,
  );
}

export async function bookingOf(person: Person, { id }: Known): Promise<Known> {
  const booking = (await entriesOf(person)).find(({ session }) => session.id === id)?.booking;
  if (!booking) throw new Error(`${person.name} has no seat in that session.`);
  return { id: booking.id };
}
