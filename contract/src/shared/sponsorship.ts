/** Highest first. */
export const TIERS = ['platinum', 'gold', 'silver', 'partner'] as const;
export type Tier = (typeof TIERS)[number];

export const TIER_NAMES: Record<Tier, string> = {
  platinum: 'Platinum',
  gold: 'Gold',
  silver: 'Silver',
  partner: 'Partner',
};

const TIER_WEIGHTS: Record<Tier, number> = { platinum: 8, gold: 4, silver: 2, partner: 1 };

export const MAX_SPONSOR_LINKS = 8;
export const MAX_BROCHURES = 8;

export function sponsorTitle(tier: Tier): string {
  return tier === 'partner' ? 'Event partner' : `${TIER_NAMES[tier]} sponsor`;
}

/** FNV-1a, as a fraction of one. */
function fractionOf(seed: string): number {
  let hash = 0x811c9dc5;
  for (let at = 0; at < seed.length; at++) hash = Math.imul(hash ^ seed.charCodeAt(at), 0x01000193);
  return (Math.imul(hash ^ (hash >>> 15), 0x85ebca6b) >>> 0) / 2 ** 32;
}

const GOLDEN_STEP = (Math.sqrt(5) - 1) / 2;

/**
 * The sponsor for a screen's nth placement. Sponsors hold arcs of a circle by weight. The seed picks where a screen
 * starts, and golden-ratio steps from there spread even a short list's turns evenly.
 */
export function sponsorForTurn<S extends { tier: Tier }>(
  sponsors: readonly S[],
  seed: string,
  turn: number,
): S | undefined {
  const total = sponsors.reduce((sum, { tier }) => sum + TIER_WEIGHTS[tier], 0);
  let left = ((fractionOf(seed) + turn * GOLDEN_STEP) % 1) * total;
  return sponsors.find(({ tier }) => (left -= TIER_WEIGHTS[tier]) < 0);
}

export interface Size {
  width: number;
  height: number;
}

/** Logos up to this many times wider than high get the same area. Wider ones fill the box's width. */
const EVEN_UP_TO = 6;

/** A logo's size in a box, uncropped. Equal area is what makes a long wordmark and a square mark weigh the same. */
export function logoSize(ratio: number, box: Size): Size {
  const area = Math.min(box.height ** 2, box.width ** 2 / EVEN_UP_TO);
  const width = Math.min(Math.sqrt(area * ratio), box.width, box.height * ratio);
  return { width, height: width / ratio };
}

/** The room for a logo on the Sponsors screen of a phone 390 wide. */
export const LOGO_BOXES: Record<Tier, Size> = {
  platinum: { width: 280, height: 84 },
  gold: { width: 152, height: 62 },
  silver: { width: 98, height: 42 },
  partner: { width: 72, height: 32 },
};

export const MEASURES = ['seen', 'visits', 'linkTaps', 'offerTaps', 'leads'] as const;
export type Measure = (typeof MEASURES)[number];

export const MEASURE_NAMES: Record<Measure, string> = {
  seen: 'Seen',
  visits: 'Page visits',
  linkTaps: 'Link taps',
  offerTaps: 'Offer taps',
  leads: 'Leads',
};

export const SEEN_RULE = 'Seen means that a placement was at least half visible for a second, once per person and day.';

export const COUNTING_RULES = [
  SEEN_RULE,
  'Page visits, link taps (brochures included) and offer taps also count once per person and day.',
  "A sponsor's own representatives are never counted, and no count says who looked.",
  'Leads are people who shared their contact and have not withdrawn it or deleted their account.',
];

/** How a chart's periods are named: `by day`, or `per 3 days`. */
export function perPeriod(days: number): string {
  return days === 1 ? 'by day' : `per ${days} days`;
}

export const LEAD_SOURCES = { page: 'Sponsor page', booth: 'Booth code', scan: 'Credential scan' } as const;
