import { z } from 'zod';
import type { EndpointMap } from '../endpoint';
import { done, id, listOf } from '../fields';
import { sponsorBrand } from './sponsors';

const counts = z.object({ seen: z.int(), visits: z.int(), linkTaps: z.int(), offerTaps: z.int(), leads: z.int() });
export type SponsorCounts = z.output<typeof counts>;

const periods = z.array(counts.extend({ label: z.string() }));

const results = z.object({
  totals: counts,
  /** From the first count to the last, in the event's zone. A long run is drawn with several days to a period. */
  days: periods,
  daysPerPeriod: z.int(),
  /** The latest day with a lead, hour by hour. */
  leadsByHour: z
    .object({ day: z.string(), hours: z.array(z.object({ label: z.string(), value: z.int() })) })
    .nullable(),
});
export type SponsorResults = z.output<typeof results>;

const touch = z.object({ sponsorId: id, measure: z.enum(['seen', 'visits', 'linkTaps', 'offerTaps']) });
export type SponsorTouch = z.output<typeof touch>;

const comparison = sponsorBrand.extend({ totals: counts });
export type SponsorComparison = z.output<typeof comparison>;

export const sponsorResultEndpoints = {
  'POST /sponsor-touches': {
    summary:
      'Counts a batch of sightings, visits and taps. Each counts once per person, sponsor and day, so a batch may be sent again',
    access: 'member',
    body: z.object({ touches: z.array(touch).max(200, 'Send at most 200 at a time.') }),
    output: done,
  },
  'GET /sponsors/:id/results': {
    summary: "A sponsor's counts, in total and over time",
    access: 'sponsor-team',
    output: results,
  },
  'GET /sponsors/:id/report.pdf': {
    summary: "A sponsor's one-page report. It names nobody",
    access: 'sponsor-team',
    output: 'file',
  },
  'GET /events/:id/sponsor-results': {
    summary: "Every sponsor's totals",
    access: 'organizer',
    output: listOf(comparison),
  },
} satisfies EndpointMap;
