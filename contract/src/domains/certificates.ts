import { z } from 'zod';
import type { EndpointMap } from '../endpoint';
import { done, id, instant, listOf, searchQuery } from '../fields';
import { eventSummary } from './events';

const certificate = z.object({
  id,
  eventId: id,
  userId: id,
  serial: z.string(),
  pdfUrl: z.string(),
  issuedAt: instant,
  event: eventSummary,
});
export type Certificate = z.output<typeof certificate>;

const candidate = z.object({
  userId: id,
  name: z.string(),
  sessionsAttended: z.int(),
  qualifies: z.boolean(),
  certificate: z.object({ id, serial: z.string() }).nullable(),
});
export type CertificateCandidate = z.output<typeof candidate>;

const summary = z.object({ issued: z.int(), due: z.int(), tooFewSessions: z.int() });
export type CertificateSummary = z.output<typeof summary>;

export const certificateEndpoints = {
  'GET /me/certificates': {
    summary: "The caller's certificates, latest first",
    access: 'member',
    output: listOf(certificate),
  },
  'GET /certificates/:id/pdf': { summary: 'A certificate as a PDF', access: 'owner', output: 'file' },
  'DELETE /certificates/:id': {
    summary: 'Withdraws a certificate. Its serial is never used again',
    access: 'organizer',
    output: done,
  },
  'GET /events/:id/certificates': {
    summary: 'Everyone checked in or holding a certificate, by name, and whether they qualify',
    access: 'organizer',
    query: searchQuery,
    output: listOf(candidate),
  },
  'GET /events/:id/certificates/summary': {
    summary: 'How many certificates are issued, are due, and are out of reach for too few sessions',
    access: 'organizer',
    output: summary,
  },
  'POST /events/:id/certificates/issue': {
    summary: 'Issues a certificate to everyone who qualifies and tells them. Those who have one count as skipped',
    access: 'organizer',
    output: z.object({ issued: z.int(), skipped: z.int() }),
  },
} satisfies EndpointMap;
