import { z } from 'zod';
import type { EndpointMap } from '../endpoint';
import { clearable, done, email, freeText, id, listOf, mediaUrl, requiredText, socials, socialsOut } from '../fields';
import { sessionSummary } from './sessions';

const speakerSummary = z.object({ id, eventId: id, name: z.string(), photoUrl: z.string().nullable() });
export type SpeakerSummary = z.output<typeof speakerSummary>;

const speaker = speakerSummary.extend({
  bio: z.string(),
  socials: socialsOut,
  /** The linked person. Null for everyone but organizers and that person. */
  userId: id.nullable(),
  email: z.string().nullable(),
  canEdit: z.boolean(),
  sessions: z.array(sessionSummary),
});
export type Speaker = z.output<typeof speaker>;

export const speakerFields = z.object({
  name: requiredText(200, "Enter the speaker's name."),
  bio: freeText(10_000).optional(),
  photoUrl: clearable(mediaUrl),
  socials: socials.optional(),
  /** Links the profile to whoever signs in with this address. */
  email: clearable(email),
  /** The same, for a person whose id is known. */
  userId: clearable(id.toLowerCase()),
});

export const speakerEndpoints = {
  'GET /events/:id/speakers': { summary: 'Speakers by name', access: 'member', output: listOf(speakerSummary) },
  'POST /events/:id/speakers': {
    summary: 'Creates a speaker',
    access: 'organizer',
    body: speakerFields,
    status: 201,
    output: speaker,
  },
  'GET /speakers/:id': { summary: 'One speaker with their sessions', access: 'member', output: speaker },
  'PATCH /speakers/:id': {
    summary: 'Changes a speaker. Speakers may change their own bio, photo and links',
    access: 'owner',
    body: speakerFields.partial(),
    output: speaker,
  },
  'DELETE /speakers/:id': { summary: 'Deletes a speaker. Their sessions stay', access: 'organizer', output: done },
} satisfies EndpointMap;
