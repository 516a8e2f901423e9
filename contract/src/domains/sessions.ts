import { z } from 'zod';
import type { EndpointMap } from '../endpoint';
import { clearable, freeText, id, instant, listOf, requiredText, timeInput, wholeNumber } from '../fields';
import { importBody, importQuery, importResult } from '../imports';
import { MAX_IMPORT_BYTES } from '../shared/tables';

export const sessionSummary = z.object({
  id,
  eventId: id,
  title: z.string(),
  room: z.string(),
  track: z.string().nullable(),
  startsAt: instant,
  endsAt: instant,
  seats: z.int().nullable(),
  isBreak: z.boolean(),
  cancelled: z.boolean(),
  sponsorId: id.nullable(),
  /** When the time or room last changed. */
  movedAt: instant.nullable(),
  speakers: z.array(z.object({ id, name: z.string() })),
});
export type SessionSummary = z.output<typeof sessionSummary>;

const session = sessionSummary.extend({
  description: z.string(),
  speakerIds: z.array(id),
  /** Null without a seat limit. */
  seatsLeft: z.int().nullable(),
});
export type Session = z.output<typeof session>;

const seatCount = z.object({ sessionId: id, seatsLeft: z.int().nullable(), waiting: z.int() });
export type SeatCount = z.output<typeof seatCount>;

export const sessionFields = z.object({
  title: requiredText(300, 'Give the session a title.'),
  description: freeText(20_000).optional(),
  room: requiredText(160, 'Name the room.'),
  track: clearable(freeText(160)),
  startsAt: timeInput,
  endsAt: timeInput,
  seats: clearable(wholeNumber(0, 1_000_000)),
  speakerIds: z.array(id.toLowerCase()).max(50, 'Choose at most 50 speakers.').optional(),
  isBreak: z.boolean().optional(),
  sponsorId: clearable(id.toLowerCase()),
});

const sessionChanges = sessionFields.partial().extend({ cancelled: z.boolean().optional() });

const sessionImpact = z.object({
  /** Double-booked rooms and speakers, and times outside the event. None of them stops a save. */
  warnings: z.array(z.string()),
  /** How many registrants the change would notify. */
  notified: z.int(),
  /** How many people hold a seat in a session that would move, be cancelled or come back. */
  affected: z.int(),
  /** How many people would have an overlap that they do not have now. */
  newlyClashing: z.int(),
});
export type SessionImpact = z.output<typeof sessionImpact>;

const programmeImportBody = importBody.extend({
  /** How to read 03/04/2027. Needed only when no date in the file settles it. */
  dateOrder: z.enum(['day-first', 'month-first'], 'Choose day-first or month-first.').optional(),
  /** Whether sessions from earlier imports that this file lacks are cancelled. True unless given. */
  cancelMissing: z.union([z.boolean(), z.stringbool()], 'Use true or false.').optional(),
});
export type ProgrammeImportAnswers = Omit<z.output<typeof programmeImportBody>, 'mapping'>;

const programmeImport = importResult.extend({
  /** Set when the file's dates can be read two ways. */
  dateQuestion: z.object({ example: z.string(), dayFirst: z.string(), monthFirst: z.string() }).nullable(),
  /** Sessions from earlier imports that the file lacks. */
  missing: z.int(),
  newSpeakers: z.int(),
  ...sessionImpact.omit({ affected: true }).shape,
});
export type ProgrammeImport = z.output<typeof programmeImport>;

export const sessionEndpoints = {
  'GET /events/:id/sessions': {
    summary: 'Every session in full, earliest first. Answers 304 when unchanged',
    access: 'member',
    output: listOf(session),
  },
  'GET /events/:id/programme': {
    summary: 'Every session without its description or seat count, so a booking never changes it. Answers 304',
    access: 'member',
    output: z.object({ sessions: z.array(sessionSummary), descriptionsTag: z.string() }),
  },
  'GET /events/:id/programme/descriptions': {
    summary: "Descriptions by session id. They change only when the programme's descriptionsTag does",
    access: 'member',
    output: z.object({ descriptions: z.record(z.string(), z.string()) }),
  },
  'GET /events/:id/seats': {
    summary: 'Seats left and people waiting, for each session with a seat limit',
    access: 'member',
    output: listOf(seatCount),
  },
  'POST /events/:id/sessions': {
    summary: 'Creates a session',
    access: 'organizer',
    body: sessionFields,
    status: 201,
    output: session,
  },
  'POST /events/:id/sessions/check': {
    summary: 'The warnings that a new session would get. Saves nothing',
    access: 'organizer',
    body: sessionFields,
    output: sessionImpact,
  },
  'POST /events/:id/sessions/import': {
    summary: 'Imports a programme, or its next revision, from CSV, XLSX or a frab/pretalx schedule in XML or JSON',
    access: 'organizer',
    uploadLimit: MAX_IMPORT_BYTES,
    query: importQuery,
    body: programmeImportBody,
    output: programmeImport,
  },
  'GET /events/:id/sessions.csv': {
    summary: 'The programme as CSV that imports back',
    access: 'organizer',
    output: 'file',
  },
  'GET /events/:id/sessions.xlsx': {
    summary: 'The programme as a workbook that imports back',
    access: 'organizer',
    output: 'file',
  },
  'GET /sessions/:id': { summary: 'One session', access: 'member', output: session },
  'PATCH /sessions/:id': {
    summary: 'Changes, cancels or restores a session. HAS_BOOKINGS if a reserved one would become a break',
    access: 'organizer',
    body: sessionChanges,
    output: session,
  },
  'POST /sessions/:id/check': {
    summary: 'Whom a change would affect, and its warnings. Saves nothing',
    access: 'organizer',
    body: sessionChanges,
    output: sessionImpact,
  },
} satisfies EndpointMap;

export interface SessionSignals {
  'session:seats': { eventId: string; counts: SeatCount[] };
}
