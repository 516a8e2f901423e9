import { z } from 'zod';
import type { EndpointMap } from '../endpoint';
import {
  clearable,
  freeText,
  id,
  instant,
  listOf,
  mediaUrl,
  pageQuery,
  requiredText,
  timeInput,
  wholeNumber,
} from '../fields';

export const eventSummary = z.object({
  id,
  title: z.string(),
  venue: z.string(),
  startsAt: instant,
  endsAt: instant,
  timezone: z.string(),
  utcOffsets: z.array(z.object({ from: z.string(), minutes: z.number() })),
  status: z.enum(['draft', 'published', 'live', 'ended', 'cancelled']),
});
export type EventSummary = z.output<typeof eventSummary>;

const event = eventSummary.extend({
  description: z.string(),
  capacity: z.int().nullable(),
  capacityLeft: z.int().nullable(),
  coverUrl: z.string().nullable(),
  certificateMinSessions: z.int(),
  /** Known with the event, so that a screen keeps room for a sponsor's placement before the sponsors have loaded. */
  hasPlacements: z.boolean(),
});
export type Event = z.output<typeof event>;

const eventFields = z.object({
  title: requiredText(160, 'Give the event a title.'),
  description: freeText(10_000).optional(),
  venue: requiredText(200, 'Say where it takes place.'),
  startsAt: timeInput,
  endsAt: timeInput,
  timezone: requiredText(64, 'Choose a time zone.'),
  capacity: clearable(wholeNumber(0, 1_000_000)),
  status: z
    .enum(['draft', 'published', 'cancelled'], 'Choose draft, published or cancelled. Live and ended follow the clock.')
    .optional(),
  coverUrl: clearable(mediaUrl),
  certificateMinSessions: wholeNumber(0, 1000).optional(),
});

export const eventEndpoints = {
  'GET /events': {
    summary: 'Events, latest first. Drafts are listed for organizers only',
    access: 'member',
    query: pageQuery,
    output: listOf(event),
  },
  'POST /events': { summary: 'Creates an event', access: 'organizer', body: eventFields, status: 201, output: event },
  'GET /events/:id': { summary: 'One event', access: 'member', output: event },
  'PATCH /events/:id': {
    summary: 'Changes, publishes or cancels an event',
    access: 'organizer',
    body: eventFields.partial(),
    output: event,
  },
} satisfies EndpointMap;

export interface EventSignals {
  'event:places': { eventId: string; capacityLeft: number | null };
}
