import { z } from 'zod';
import type { EndpointMap } from '../endpoint';
import { id, instant } from '../fields';
import { registrationType } from './registrations';

const MONTH_MS = 30 * 24 * 3_600_000;

const scanned = z.string('Send the code as text.').max(8000, 'That is too long to be a code.');

const checkInRequest = z
  .object({
    /** The scanner's event. An organizer may leave it out beside a `qrToken`, which names its own. */
    eventId: id.optional(),
    qrToken: scanned.optional(),
    shortCode: scanned.optional(),
    registrationId: id.optional(),
    scanId: id.optional(),
    /** How long ago the person was seen at a door that was offline. An age holds even if the device's clock is wrong. */
    seenMsAgo: z.int().min(0).max(MONTH_MS).optional(),
  })
  .refine((body) => [body.qrToken, body.shortCode, body.registrationId].some((value) => value !== undefined), {
    path: ['qrToken'],
    error: 'Send a qrToken, a shortCode or a registrationId.',
  });

const checkIn = z.object({
  message: z.string(),
  registrationId: id,
  name: z.string(),
  type: registrationType,
  checkedInAt: instant,
});
export type CheckIn = z.output<typeof checkIn>;

export const scanOutcome = z.enum([
  'checked_in',
  'already_in',
  'undone',
  'unknown',
  'other_event',
  'cancelled',
  'replaced',
  'not_open',
]);
export type ScanOutcome = z.output<typeof scanOutcome>;

export const scanMethod = z.enum(['qr', 'short_code', 'search', 'offline', 'walk_in', 'over_capacity']);
export type ScanMethod = z.output<typeof scanMethod>;

export const doorEndpoints = {
  'POST /checkins': {
    summary:
      'Checks a person in. A repeated scanId gets its first answer. Refusals: ALREADY_CHECKED_IN (with the fields of a success), NOT_VALID (with a reason)',
    access: 'staff',
    body: checkInRequest,
    status: 201,
    output: checkIn,
  },
} satisfies EndpointMap;
