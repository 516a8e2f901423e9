import { z } from 'zod';
import type { EndpointMap } from '../endpoint';
import { done, id, instant, listOf } from '../fields';
import { eventSummary } from './events';

export const registrationType = z.enum(['general', 'speaker', 'sponsor', 'staff']);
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
const registration = registrationFacts.extend({ qrToken: z.string(), shortCode: z.string(), event: eventSummary });
export type Registration = z.output<typeof registration>;

const consent = z.object({ consent: z.literal(true, 'Tick the box to agree.') });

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
} satisfies EndpointMap;
