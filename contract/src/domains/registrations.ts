import { z } from 'zod';
import type { EndpointMap } from '../endpoint';
import { done, id, instant, listOf } from '../fields';
import { eventSummary } from './events';

export const registrationType = z.enum(
  ['general', 'speaker', 'sponsor', 'staff'],
  'Choose general, speaker, sponsor or staff.',
);
export type RegistrationType = z.output<typeof registrationType>;

export const registrationFacts = z.object({
  id,
  eventId: id,
  userId: id.nullable(),
  type: registrationType,
  status: z.enum(['registered', 'checked_in', 'cancelled']),
  createdAt: instant,
  checkedInAt: instant.nullable(),
});

/** A person's own registration, with all that the credential shows, so that it stands alone offline. */
const registration = registrationFacts.extend({
  qrToken: z.string(),
  shortCode: z.string(),
  /** Null for someone whom staff registered, until they agree by registering themselves. */
  consentAt: instant.nullable(),
  event: eventSummary,
});
export type Registration = z.output<typeof registration>;

const consent = z.object({ consent: z.literal(true, 'Tick the box to agree.') });

/** 1 is next in line. */
const waitingPlace = z.object({ eventId: id, position: z.int() });

export const registrationEndpoints = {
  'POST /events/:id/registrations': {
    summary: 'Registers the caller. Refusals: EVENT_FULL, REGISTRATION_CLOSED',
    access: 'member',
    body: consent,
    status: 201,
    output: registration,
  },
  'GET /me/registrations': {
    summary: "The caller's latest registration for each event",
    access: 'member',
    output: listOf(registration),
  },
  'DELETE /registrations/:id': {
    summary: 'Cancels a registration. Refusal: ALREADY_CHECKED_IN',
    access: 'owner',
    output: done,
  },
  'PATCH /registrations/:id': {
    summary: "Sets the type. With null, it follows the person's links to the event again",
    access: 'organizer',
    body: z.object({ type: registrationType.nullable() }),
    output: done,
  },
  'POST /registrations/:id/code': {
    summary: 'Voids the QR code and the short code, and makes new ones. Refusal: REGISTRATION_CANCELLED',
    access: 'owner',
    output: registration,
  },
  'GET /registrations/:id/credential.pdf': {
    summary: 'The credential on an A4 page. Refusal: REGISTRATION_CANCELLED',
    access: 'owner',
    output: 'file',
  },
  'GET /events/:id/event.ics': { summary: 'The event as a calendar entry', access: 'member', output: 'file' },
  'POST /events/:id/waitlist': {
    summary: "Joins a full event's waiting list. Refusals: NOT_FULL, ALREADY_REGISTERED, REGISTRATION_CLOSED",
    access: 'member',
    body: consent,
    status: 201,
    output: waitingPlace,
  },
  'DELETE /events/:id/waitlist/mine': { summary: 'Leaves the waiting list', access: 'member', output: done },
  'DELETE /events/:id/waitlist/:userId': {
    summary: 'Takes a person off the waiting list, and tells them',
    access: 'organizer',
    output: done,
  },
  'GET /me/waitlist': {
    summary: "The caller's places on events' waiting lists",
    access: 'member',
    output: listOf(waitingPlace),
  },
} satisfies EndpointMap;
