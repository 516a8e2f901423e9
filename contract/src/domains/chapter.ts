import { z } from 'zod';
import type { EndpointMap } from '../endpoint';
import { listOf } from '../fields';

export const chapter = z.object({
  name: z.string(),
  phoneRegion: z.string().nullable(),
  signIn: z.enum(['google', 'stand-in']),
  /** Where links that people share should point. */
  publicUrl: z.string(),
  consentText: z.string(),
});
export type Chapter = z.output<typeof chapter>;

export const chapterEndpoints = {
  'GET /health': {
    summary: 'Answers 200 once the server is ready, and 503 while its database does not answer',
    access: 'public',
    output: z.object({ status: z.literal('ok') }),
  },
  'GET /chapter': { summary: "The chapter's public settings", access: 'public', output: chapter },
  'GET /timezones': { summary: 'The time zones an event may use', access: 'member', output: listOf(z.string()) },
  'GET /openapi.json': { summary: 'This API as an OpenAPI document', access: 'public', output: z.looseObject({}) },
} satisfies EndpointMap;
