import { z } from 'zod';
import type { EndpointMap } from '../endpoint';
import {
  clearable,
  done,
  email,
  freeText,
  id,
  instant,
  listOf,
  mediaUrl,
  requiredText,
  webLink,
  wholeNumber,
} from '../fields';
import { MAX_BROCHURES, MAX_SPONSOR_LINKS, TIERS } from '../shared/sponsorship';

export const tier = z.enum(TIERS, 'Choose platinum, gold, silver or partner.');

const logoLook = z.object({
  /** Width over height. */
  ratio: z.number(),
  /** Pale ink on a clear ground, which white would hide. */
  needsDarkGround: z.boolean(),
});
export type LogoLook = z.output<typeof logoLook>;

const brochure = z.object({ title: z.string(), url: z.string() });
export type Brochure = z.output<typeof brochure>;

export const sponsorBrand = z.object({
  id,
  eventId: id,
  name: z.string(),
  tier,
  logoUrl: z.string().nullable(),
  logoLook: logoLook.nullable(),
});
export type SponsorBrand = z.output<typeof sponsorBrand>;

const sponsor = sponsorBrand.extend({
  bannerUrl: z.string().nullable(),
  tagline: z.string().nullable(),
  description: z.string(),
  links: z.array(z.string()),
  booth: z.string().nullable(),
  offer: z.string().nullable(),
  offerUrl: z.string().nullable(),
  brochures: z.array(brochure),
  /** Sent to organizers and to the sponsor's own representatives only. */
  repUserIds: z.array(id).optional(),
});
export type Sponsor = z.output<typeof sponsor>;

export const sponsorPage = sponsor.extend({
  /** Sent along with `repUserIds`. */
  representatives: z.array(z.object({ id, name: z.string(), email: z.string(), hasSignedIn: z.boolean() })).optional(),
  sessions: z.array(z.object({ id, title: z.string(), room: z.string(), startsAt: instant, endsAt: instant })),
  can: z.object({ edit: z.boolean(), seeLeads: z.boolean() }),
});
export type SponsorPage = z.output<typeof sponsorPage>;

const MAX_REPS = 50;
const tooManyReps = `Name at most ${MAX_REPS} representatives.`;

const sponsorFields = z.object({
  name: requiredText(120, "Enter the sponsor's name."),
  tier,
  logoUrl: clearable(mediaUrl),
  bannerUrl: clearable(mediaUrl),
  tagline: clearable(freeText(120)),
  description: freeText(5000).optional(),
  links: z.array(webLink).max(MAX_SPONSOR_LINKS, `Add at most ${MAX_SPONSOR_LINKS} links.`).optional(),
  booth: clearable(freeText(40)),
  offer: clearable(freeText(120)),
  offerUrl: clearable(webLink),
  brochures: z
    .array(z.object({ title: requiredText(120, 'Give the brochure a title.'), url: mediaUrl }))
    .max(MAX_BROCHURES, `Add at most ${MAX_BROCHURES} brochures.`)
    .optional(),
  /** With either of these two, the representatives become exactly the people that they name together. */
  repUserIds: z.array(id).max(MAX_REPS, tooManyReps).optional(),
  repEmails: z.array(email).max(MAX_REPS, tooManyReps).optional(),
});

const sponsorPackage = z.object({
  tier,
  price: z.string(),
  benefits: z.array(z.string()),
  places: z.int().nullable(),
  placesLeft: z.int().nullable(),
});
export type SponsorPackage = z.output<typeof sponsorPackage>;

const placements = z.object({ on: z.boolean('Choose on or off.') });

export const sponsorEndpoints = {
  'GET /events/:id/sponsors': {
    summary: "An event's sponsors, by tier and name",
    access: 'member',
    output: listOf(sponsor),
  },
  'POST /events/:id/sponsors': {
    summary: 'Adds a sponsor',
    access: 'organizer',
    body: sponsorFields,
    status: 201,
    output: sponsorPage,
  },
  'GET /sponsors/:id': { summary: "A sponsor's page", access: 'member', output: sponsorPage },
  'PATCH /sponsors/:id': {
    summary: "Changes a sponsor's page. Only organizers may change its tier or representatives",
    access: 'sponsor-team',
    body: sponsorFields.partial(),
    output: sponsorPage,
  },
  'DELETE /sponsors/:id': { summary: 'Removes a sponsor with its leads and counts', access: 'organizer', output: done },
  'GET /logo-look': {
    summary: 'How an uploaded picture would be shown as a logo',
    access: 'member',
    query: z.object({ url: mediaUrl }),
    output: logoLook,
  },
  'GET /events/:id/sponsor-packages': {
    summary: 'The packages on offer, with the places left',
    access: 'member',
    output: listOf(sponsorPackage),
  },
  'PUT /events/:id/sponsor-packages': {
    summary: "Describes one tier's package",
    access: 'organizer',
    body: z.object({
      tier,
      price: requiredText(60, 'Enter a price, or words such as "On request".'),
      benefits: z.array(requiredText(200)).max(20, 'List at most 20 benefits.').optional(),
      places: clearable(wholeNumber(0, 1000)),
    }),
    output: listOf(sponsorPackage),
  },
  'DELETE /events/:id/sponsor-packages': {
    summary: "Stops offering one tier's package. Its sponsors stay",
    access: 'organizer',
    query: z.object({ tier }),
    output: done,
  },
  'GET /events/:id/placements': {
    summary: 'Whether placements are turned on',
    access: 'organizer',
    output: placements,
  },
  'PUT /events/:id/placements': {
    summary: 'Turns placements on or off',
    access: 'organizer',
    body: placements,
    output: placements,
  },
} satisfies EndpointMap;
