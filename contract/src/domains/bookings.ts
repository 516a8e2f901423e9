import { z } from 'zod';
import type { EndpointMap } from '../endpoint';
import { done, id, instant, listOf, requiredText, searchQuery } from '../fields';
import { eventSummary } from './events';

const booking = z.object({
  id,
  sessionId: id,
  userId: id.nullable(),
  status: z.enum(['reserved', 'attended', 'cancelled']),
  createdAt: instant,
});
export type SessionBooking = z.output<typeof booking>;

/** What the `clashes` of a CLASH refusal hold. */
export interface Clash {
  sessionId: string;
  title: string;
  startsAt: string;
  endsAt: string;
  speaking: boolean;
  /** The booking to name in `replace`. Null when it cannot be given up. */
  replaceable: string | null;
}

const replace = z
  .array(
    id.transform((value) => value.toLowerCase()),
    'List the bookings to give up.',
  )
  .max(100, 'Give up at most 100 bookings at once.')
  .optional();

const sessionOutline = z.object({
  id,
  eventId: id,
  title: z.string(),
  room: z.string(),
  track: z.string().nullable(),
  startsAt: instant,
  endsAt: instant,
  cancelled: z.boolean(),
});

/** A session that the person holds a seat in, waits for or speaks at. */
const agendaEntry = z.object({
  session: sessionOutline,
  booking: booking.pick({ id: true, status: true }).nullable(),
  speaking: z.boolean(),
  /** Their place on the waiting list. 1 is next. */
  position: z.int().nullable(),
  /** The time or room changed after they reserved. */
  moved: z.boolean(),
});
export type AgendaEntry = z.output<typeof agendaEntry>;

const personalAgenda = z.object({
  event: eventSummary.extend({ certificateMinSessions: z.int() }),
  entries: z.array(agendaEntry),
});
export type PersonalAgenda = z.output<typeof personalAgenda>;

const demand = sessionOutline.extend({
  seats: z.int().nullable(),
  /** Seats taken, those who attended included. */
  reserved: z.int(),
  waiting: z.int(),
  attended: z.int(),
});
export type SessionDemand = z.output<typeof demand>;

const person = z.object({ name: z.string(), company: z.string().nullable() });
const rosterEntry = person.extend({ id, userId: id, status: booking.shape.status });
export type RosterEntry = z.output<typeof rosterEntry>;

const roomCode = z.object({ link: z.string(), shortCode: z.string(), opensAt: instant, closesAt: instant });
export type RoomCode = z.output<typeof roomCode>;

const code = requiredText(2000, 'Scan or type a code.');
const feed = z.object({ url: z.string() });

export const bookingEndpoints = {
  'POST /sessions/:id/bookings': {
    summary:
      'Reserves a seat, giving up the bookings in `replace` only if it succeeds. Refusals: NOT_REGISTERED, NO_SEATS, CLASH (with `clashes`), NOT_BOOKABLE, SPEAKING, SESSION_STARTED',
    access: 'member',
    body: z.object({ replace }),
    status: 201,
    output: booking,
  },
  'GET /events/:id/bookings/mine': {
    summary: "The caller's bookings that are not cancelled",
    access: 'member',
    output: listOf(booking),
  },
  'DELETE /bookings/:id': {
    summary: 'Gives up a seat. Refusals: SESSION_STARTED, ALREADY_ATTENDED',
    access: 'owner',
    output: done,
  },
  'POST /sessions/:id/waitlist': {
    summary:
      "Joins a full session's waiting list. Refusals: NOT_REGISTERED, NOT_BOOKABLE, SPEAKING, ALREADY_RESERVED, SEATS_FREE",
    access: 'member',
    status: 201,
    output: z.object({ position: z.int() }),
  },
  'DELETE /sessions/:id/waitlist': { summary: "Leaves a session's waiting list", access: 'member', output: done },
  'GET /me/agenda': {
    summary: "The caller's seats, waiting places and talks, for each event that they are registered for or speak at",
    access: 'member',
    output: listOf(personalAgenda),
  },

  'GET /me/agenda.ics': { summary: "The caller's sessions as an iCalendar file", access: 'member', output: 'file' },
  'GET /me/calendar-feed': {
    summary: "The private address of the caller's iCalendar feed",
    access: 'member',
    output: feed,
  },
  'DELETE /me/calendar-feed': {
    summary: "Revokes the feed's address. The next one asked for is new",
    access: 'member',
    output: done,
  },
  'GET /calendars/:secret/agenda.ics': {
    summary: 'An iCalendar feed. Its address is its only protection',
    access: 'public',
    output: 'file',
  },

  'POST /attendance': {
    summary:
      "Marks the caller attended by a room's scanned or typed code, enrolling them first if need be. Refusals: NOT_VALID, NOT_CHECKED_IN, ROOM_CODE_CLOSED, and those of reserving",
    access: 'member',
    body: z.object({ eventId: id.optional(), code }),
    output: z.object({
      message: z.string(),
      session: sessionOutline,
      alreadyAttended: z.boolean(),
      attendedCount: z.int(),
      certificateMinSessions: z.int(),
    }),
  },
  'POST /bookings/:id/attendance': {
    summary: 'Marks a booking attended. Refusals: BOOKING_CANCELLED, NOT_BOOKABLE',
    access: 'staff',
    output: booking,
  },
  'DELETE /bookings/:id/attendance': {
    summary: 'Takes back a mark of attendance. Refusal: BOOKING_CANCELLED',
    access: 'staff',
    output: booking,
  },
  'POST /sessions/:id/attendance': {
    summary:
      "Marks a registrant attended, by their credential's code or their registrationId, enrolling them first if need be. Refusals: NOT_VALID, NO_SEATS, CLASH, NOT_BOOKABLE, SPEAKING",
    access: 'staff',
    body: z
      .object({ code: code.optional(), registrationId: id.optional(), replace })
      .refine((body) => (body.code === undefined) !== (body.registrationId === undefined), {
        path: ['code'],
        error: 'Send either a code or a registrationId.',
      }),
    output: z.object({
      name: z.string(),
      bookingId: id,
      alreadyAttended: z.boolean(),
      /** Whether they passed the entrance, without which they get no certificate. */
      checkedIn: z.boolean(),
    }),
  },
  'GET /events/:id/attendance': {
    summary: 'Reserved, waiting and attended against seats, for each session',
    access: 'staff',
    output: listOf(demand),
  },
  'GET /sessions/:id/attendance': {
    summary: "A session's counts, its waiting list in order and its room code",
    access: 'staff',
    output: z.object({ session: demand, waitingList: z.array(person), roomCode }),
  },
  'GET /sessions/:id/roster': {
    summary: 'The people with a seat, by name',
    access: 'staff',
    query: searchQuery,
    output: listOf(rosterEntry),
  },
  'GET /events/:id/room-codes.pdf': {
    summary: "The posters of one day's sessions, room by room. Refusal: NO_SESSIONS",
    access: 'staff',
    query: z.object({ day: z.iso.date('Give the day as 2027-03-18.') }),
    output: 'file',
  },
  'GET /sessions/:id/room-code.pdf': { summary: 'The room code as a poster', access: 'staff', output: 'file' },
} satisfies EndpointMap;
