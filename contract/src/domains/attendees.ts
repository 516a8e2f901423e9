import { z } from 'zod';
import type { EndpointMap } from '../endpoint';
import { done, email, id, instant, listOf, pageQuery, searchQuery } from '../fields';
import { importBody, importQuery, importResult } from '../imports';
import { MAX_IMPORT_BYTES } from '../shared/tables';
import { registrationFacts, registrationType } from './registrations';

const person = { name: z.string(), email: z.string(), company: z.string().nullable() };

/** What staff may know of a registration. It holds neither code, so a list cannot be used to get in. */
const attendee = registrationFacts.extend({
  ...person,
  title: z.string().nullable(),
  /** The type that an organizer chose, if any. */
  chosenType: registrationType.nullable(),
  hasSignedIn: z.boolean(),
});
export type Attendee = z.output<typeof attendee>;

const attendeeFilter = searchQuery.omit({ cursor: true }).extend({
  status: registrationFacts.shape.status.optional().meta({ description: 'Without it, all that are not cancelled.' }),
  type: registrationType.optional(),
});
export type AttendeeFilter = z.output<typeof attendeeFilter>;

const attendeeCounts = z.object({
  /** Registered and not yet checked in. */
  expected: z.int(),
  checkedIn: z.int(),
  cancelled: z.int(),
  waiting: z.int(),
  /** Of `expected` and `checkedIn`, those whose account is deleted. They are in no list. */
  anonymous: z.int(),
});
export type AttendeeCounts = z.output<typeof attendeeCounts>;

const waitingPerson = z.object({ ...person, userId: id, position: z.int(), createdAt: instant });
export type WaitingPerson = z.output<typeof waitingPerson>;

const staffMember = z.object({ ...person, userId: id, hasSignedIn: z.boolean() });
export type StaffMember = z.output<typeof staffMember>;

const exported = { access: 'organizer', query: attendeeFilter, output: 'file' } as const;

export const attendeeEndpoints = {
  'GET /events/:id/registrations': {
    summary: 'Registrations by name. `q` searches names, e-mail addresses and companies',
    access: 'staff',
    query: attendeeFilter.extend(pageQuery.shape),
    output: listOf(attendee),
  },
  'GET /events/:id/registrations/counts': {
    summary: 'How many are expected, checked in, cancelled and waiting',
    access: 'staff',
    output: attendeeCounts,
  },
  'GET /events/:id/registrations.csv': { summary: 'The attendee list as CSV', ...exported },
  'GET /events/:id/registrations.xlsx': { summary: 'The attendee list as a workbook', ...exported },
  'POST /events/:id/registrations/import': {
    summary: 'Registers the people in a CSV or XLSX file. Refusal: REGISTRATION_CLOSED',
    access: 'organizer',
    uploadLimit: MAX_IMPORT_BYTES,
    query: importQuery,
    body: importBody,
    output: importResult,
  },
  'GET /events/:id/waitlist': {
    summary: 'The waiting list, in order',
    access: 'organizer',
    query: searchQuery,
    output: listOf(waitingPerson),
  },
  'GET /events/:id/staff': { summary: "The event's staff", access: 'organizer', output: listOf(staffMember) },
  'POST /events/:id/staff': {
    summary: 'Appoints staff by e-mail address',
    access: 'organizer',
    body: z.object({ email }),
    status: 201,
    output: staffMember,
  },
  'DELETE /events/:id/staff/:userId': { summary: 'Removes someone from the staff', access: 'organizer', output: done },
} satisfies EndpointMap;
