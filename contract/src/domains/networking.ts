import { z } from 'zod';
import type { EndpointMap } from '../endpoint';
import { done, id, instant, listOf, pageQuery, requiredText, searchQuery, socialsOut } from '../fields';

const personId = id.transform((value) => value.toLowerCase());

const personCard = z.object({
  id,
  name: z.string(),
  title: z.string().nullable(),
  company: z.string().nullable(),
  photoUrl: z.string().nullable(),
});
export type PersonCard = z.output<typeof personCard>;

const connectionStatus = z.enum(['pending', 'accepted', 'declined']);

const connection = z.object({
  id,
  eventId: id,
  requesterId: id,
  addresseeId: id,
  status: connectionStatus,
  createdAt: instant,
  /** The latest request, answer or message. */
  activeAt: instant,
  /** The other person. Their contact details are present only once the connection is accepted. */
  person: personCard.extend({
    email: z.string().optional(),
    phone: z.string().nullable().optional(),
    phoneText: z.string().nullable().optional(),
    socials: socialsOut.optional(),
  }),
  /** Messages that the caller has not read. */
  unread: z.int(),
  lastMessage: z.object({ senderId: id, text: z.string() }).nullable(),
});
export type Connection = z.output<typeof connection>;

const listedAttendee = personCard.extend({
  connectionStatus: connectionStatus.nullable(),
  /** The pending request is theirs, and the caller's to answer. */
  awaitsAnswer: z.boolean(),
});
export type ListedAttendee = z.output<typeof listedAttendee>;

const reportParty = z.object({ id, name: z.string(), email: z.string() });
const reportStatus = z.enum(['open', 'closed'], 'Choose open or closed.');

const memberReport = z.object({
  id,
  reporter: reportParty,
  reported: reportParty,
  reason: z.string(),
  status: reportStatus,
  createdAt: instant,
});
export type MemberReport = z.output<typeof memberReport>;

export const networkingEndpoints = {
  'GET /events/:id/attendees': {
    summary: 'The other checked-in people who chose to be visible. Refusal: NOT_REGISTERED',
    access: 'member',
    query: searchQuery,
    output: listOf(listedAttendee),
  },
  'GET /people/:id': {
    summary: 'The card of someone who is connected with the caller, or listed at the event',
    access: 'member',
    query: z.object({ eventId: id.optional() }),
    output: z.object({ person: personCard, connection: connection.nullable() }),
  },
  'POST /connections': {
    summary:
      'Connects at once with the holder of a credential, or asks a listed person. Refusals: NOT_VALID, OWN_CODE, NOT_CHECKED_IN, OTHER_NOT_CHECKED_IN, NOT_REGISTERED, NOT_AVAILABLE, DECLINED',
    access: 'member',
    body: z.object({
      eventId: id,
      qrToken: requiredText(2000).optional(),
      shortCode: requiredText(40, 'Enter the code.').optional(),
      addresseeId: personId.optional(),
    }),
    status: 201,
    output: connection,
  },
  'GET /connections': {
    summary: "The caller's connections and open requests, latest activity first",
    access: 'member',
    query: pageQuery,
    output: listOf(connection),
  },
  'GET /connections/unread': {
    summary: 'How many chats hold unread messages, plus the requests that wait for an answer',
    access: 'member',
    output: z.object({ count: z.int() }),
  },
  'GET /connections/:id': { summary: "One of the caller's connections", access: 'member', output: connection },
  'PATCH /connections/:id': {
    summary: 'Answers a request made to the caller. Refusal: ALREADY_ANSWERED',
    access: 'member',
    body: z.object({ status: z.enum(['accepted', 'declined'], 'Choose accepted or declined.') }),
    output: connection,
  },
  'DELETE /connections/:id': {
    summary: 'Removes a connection and its messages for both people, or withdraws a request. Refusal: DECLINED',
    access: 'member',
    output: done,
  },
  'GET /me/blocks': {
    summary: 'The people whom the caller has blocked',
    access: 'member',
    query: pageQuery,
    output: listOf(personCard.pick({ id: true, name: true })),
  },
  'PUT /me/blocks/:personId': {
    summary: 'Blocks someone: ends the connection, and hides each from the other',
    access: 'member',
    output: done,
  },
  'DELETE /me/blocks/:personId': { summary: 'Lifts a block', access: 'member', output: done },
  'POST /reports': {
    summary: 'Reports someone to the organizers',
    access: 'member',
    body: z.object({ personId, reason: requiredText(2000, 'Say what happened.') }),
    status: 201,
    output: z.object({ id }),
  },
  'GET /reports': {
    summary: 'Reports from members, newest first',
    access: 'organizer',
    query: pageQuery.extend({ status: reportStatus.optional() }),
    output: listOf(memberReport),
  },
  'PATCH /reports/:id': {
    summary: 'Closes or reopens a report',
    access: 'organizer',
    body: z.object({ status: reportStatus }),
    output: done,
  },
} satisfies EndpointMap;
