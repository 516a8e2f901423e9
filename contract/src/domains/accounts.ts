import { z } from 'zod';
import type { EndpointMap } from '../endpoint';
import { clearable, done, email, freeText, id, listOf, mediaUrl, requiredText, socials, socialsOut } from '../fields';
import { chapter } from './chapter';

const user = z.object({
  id,
  authSubject: z.string().nullable(),
  name: z.string(),
  email: z.string(),
  phone: z.string().nullable(),
  /** The same number, spaced for reading. */
  phoneText: z.string().nullable(),
  company: z.string().nullable(),
  title: z.string().nullable(),
  photoUrl: z.string().nullable(),
  socials: socialsOut,
  networkingVisible: z.boolean(),
  role: z.enum(['attendee', 'organizer']),
  /** False until the person first saves their profile. */
  profileComplete: z.boolean(),
  /** What this person does beyond attending, which decides what their console holds. */
  duties: z.array(
    z.object({
      kind: z.enum(['staff', 'speaker', 'sponsor']),
      eventId: id,
      eventTitle: z.string(),
      /** The speaker or sponsor; for staff, the event. */
      subjectId: id,
      subjectName: z.string(),
    }),
  ),
  /** Sent along, so that the app starts with one call fewer. */
  chapter,
});
export type User = z.output<typeof user>;

const organizer = z.object({
  id,
  name: z.string(),
  email: z.string(),
  hasSignedIn: z.boolean(),
  /** Named in the server's ORGANIZER_EMAILS, and so not removable in the app. */
  fromSettings: z.boolean(),
});
export type Organizer = z.output<typeof organizer>;

export const accountEndpoints = {
  'POST /auth/google': {
    summary: 'Trades a Google ID token for an auth token',
    access: 'public',
    body: z.object({ idToken: requiredText(8000) }),
    output: z.object({ token: z.string(), firstSignIn: z.boolean(), user }),
  },
  'POST /auth/sign-out': { summary: 'Ends the auth token in use', access: 'member', output: done },
  'GET /me': { summary: 'The signed-in person', access: 'member', output: user },
  'PATCH /me': {
    summary: 'Changes the profile',
    access: 'member',
    body: z.object({
      name: requiredText(120, 'Enter your name.').optional(),
      title: clearable(freeText(120)),
      company: clearable(freeText(120)),
      phone: clearable(freeText(40)),
      photoUrl: clearable(mediaUrl),
      socials: socials.optional(),
      networkingVisible: z.boolean().optional(),
    }),
    output: user,
  },
  'DELETE /me': { summary: "Deletes the caller's account. Refusal: LAST_ORGANIZER", access: 'member', output: done },
  'GET /organizers': { summary: "The chapter's organizers", access: 'organizer', output: listOf(organizer) },
  'POST /organizers': {
    summary: 'Appoints an organizer, who need not have signed in yet',
    access: 'organizer',
    body: z.object({ email }),
    status: 201,
    output: organizer,
  },
  'DELETE /organizers/:id': {
    summary: 'Makes an organizer an attendee again. Refusals: LAST_ORGANIZER, NAMED_IN_SETTINGS',
    access: 'organizer',
    output: done,
  },
} satisfies EndpointMap;
