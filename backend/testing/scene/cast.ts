import { randomUUID } from 'node:crypto';
import type { Event } from '@event-companion/contract';
import { LOCAL_ORGANIZER } from '../../src/local/stand-in-identity';
import type { Attendee } from '../networking';
import { Person } from '../person';

export const newAddress = (): string => `person.${randomUUID().slice(0, 13)}@example.org`;

export const inHours = (hours: number): string => new Date(Date.now() + hours * 3_600_000).toISOString();

/** Signs in through the stand-in. Without an address it makes someone new. */
async function signIn(server: { url: string }, address = newAddress()): Promise<Person> {
  const { token, user } = await new Person(server).ok('POST /auth/google', { body: { idToken: address } });
  return new Person(server, token, user);
}

/** An event, its organizer, and ways to bring new people to it. */
export interface Cast {
  event: Event;
  organizer: Person;
  /** Someone who is not signed in. */
  stranger: Person;
  newMember(): Promise<Person>;
  newAttendee(): Promise<Attendee>;
  /** Checked in, and visible in networking. */
  newArrival(): Promise<Attendee>;
}

export function eventFields(): { title: string; venue: string; timezone: string; startsAt: string; endsAt: string } {
  return {
    title: 'National Congress',
    venue: 'Riverside Convention Centre',
    timezone: 'Europe/Madrid',
    startsAt: inHours(-6),
    endsAt: inHours(48),
  };
}

export async function assembleCast(server: { url: string }, eventId?: string): Promise<Cast> {
  const organizer = await signIn(server, LOCAL_ORGANIZER);
  const event = await (eventId
    ? organizer.ok('GET /events/:id', { params: { id: eventId } })
    : organizer.ok('POST /events', { body: { ...eventFields(), status: 'published', certificateMinSessions: 1 } }));

  async function newAttendee(): Promise<Attendee> {
    const person = await signIn(server);
    return Object.assign(person, { registration: await person.register(event) });
  }
  async function newArrival(): Promise<Attendee> {
    const person = await newAttendee();
    await person.ok('PATCH /me', { body: { networkingVisible: true, company: 'Altamar', phone: '+34600123456' } });
    await organizer.ok('POST /checkins', { body: { qrToken: person.registration.qrToken } });
    return person;
  }
  return { event, organizer, stranger: new Person(server), newMember: () => signIn(server), newAttendee, newArrival };
}
