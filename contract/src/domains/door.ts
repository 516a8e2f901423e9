import { z } from 'zod';
import type { EndpointMap } from '../endpoint';
import { clearable, done, email, freeText, id, instant, listOf, pageQuery, requiredText } from '../fields';
import { PARTS, STAMP_LENGTH } from '../shared/door-list';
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

const scan = z.object({
  id: z.int(),
  at: instant,
  outcome: scanOutcome,
  method: scanMethod.nullable(),
  /** Null for a code that named nobody, and for a deleted account. */
  name: z.string().nullable(),
  type: registrationType.nullable(),
  checkedInAt: instant.nullable(),
  scannerName: z.string().nullable(),
});
export type LoggedScan = z.output<typeof scan>;

const counts = z.object({ registered: z.int(), checkedIn: z.int() });

const arrivals = counts.extend({
  walkIns: z.int(),
  overCapacity: z.int(),
  /** Check-ins in each five minutes that had any, oldest first. */
  periods: z.array(z.object({ from: instant, count: z.int() })),
});
export type Arrivals = z.output<typeof arrivals>;

/** A row, since 10,000 of them are kept on a phone: id, name, type, check-in time in ms, and the two codes' digests. */
const listedPerson = z.tuple([z.string(), z.string(), registrationType, z.number().nullable(), z.string(), z.string()]);
export type ListedPerson = z.output<typeof listedPerson>;

const doorList = z.object({ savedAt: instant, stamps: z.string(), people: z.array(listedPerson) });
export type DoorList = z.output<typeof doorList>;

export const doorEndpoints = {
  'POST /checkins': {
    summary:
      'Checks a person in. A repeated scanId gets its first answer. Refusals: ALREADY_CHECKED_IN (with the fields of a success), NOT_VALID (with a reason)',
    access: 'staff',
    body: checkInRequest,
    status: 201,
    output: checkIn,
  },
  'DELETE /registrations/:id/checkin': {
    summary: 'Takes a check-in back, and logs that',
    access: 'staff',
    output: done,
  },
  'DELETE /events/:id/scans/:scanId': {
    summary:
      'For a scan that got no answer: takes back the check-in that it made, if any, unless the person was scanned since',
    access: 'staff',
    output: done,
  },
  'POST /events/:id/walk-ins': {
    summary:
      'Registers a person and checks them in. Only an organizer may send overCapacity. Refusals: EVENT_FULL, REGISTRATION_CLOSED, ALREADY_CHECKED_IN',
    access: 'staff',
    body: z.object({
      name: requiredText(120, 'Enter their name.'),
      email,
      company: clearable(freeText(120)),
      overCapacity: z.boolean().optional(),
      scanId: id.optional(),
    }),
    status: 201,
    output: checkIn,
  },
  'GET /events/:id/door': {
    summary: 'How many are in, and the latest scans at all doors',
    access: 'staff',
    output: counts.extend({ latest: z.array(scan) }),
  },
  'GET /events/:id/door-list': {
    summary: 'Names and digests of codes, for a door that is offline. With `stamps`, only the parts that have changed',
    access: 'staff',
    query: z.object({
      stamps: z
        .string()
        .regex(new RegExp(`^[0-9a-f]{${PARTS * STAMP_LENGTH}}$`), 'Send the stamps of an earlier reply.')
        .optional(),
    }),
    output: doorList,
  },
  'GET /events/:id/door-list.pdf': { summary: 'The door list to tick on paper', access: 'organizer', output: 'file' },
  'GET /events/:id/scans': {
    summary: 'Who scanned whom and when, latest first',
    access: 'organizer',
    query: pageQuery,
    output: listOf(scan),
  },
  'GET /events/:id/arrivals': { summary: 'Check-ins over time', access: 'organizer', output: arrivals },
} satisfies EndpointMap;
