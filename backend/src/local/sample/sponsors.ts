import type { Body } from '@event-companion/contract';
import { type Logo, uploadLeaflet, uploadLogo, uploadScene } from './artwork';
import type { Congress } from './congress';
import { nth } from './stage';

type Entry = Body<'POST /events/:id/sponsors'> & { logo: Logo };

// prettier-ignore
const SPONSORS = {
  nordvek: { name: 'Nordvek', tier: 'platinum', booth: 'Booth A1', logo: { mark: 'peak', ink: '#23408E' }, tagline: 'Schedules that survive the site', offer: 'Three months free for chapter members', description: 'Nordvek makes planning software for rail, energy and construction. Visit the booth with your own schedule and leave with a free health check.' },
  planora: { name: 'Planora', tier: 'gold', booth: 'Booth A2', logo: { mark: 'bars', ink: '#B23A6B' }, tagline: 'Your whole portfolio on one page', offer: '20% off the first year', description: 'Planora ranks projects by value and capacity, so that a board can decide in one meeting.' },
  arcline: { name: 'Arcline Academy', tier: 'gold', booth: 'Booth B1', logo: { mark: 'ring', ink: '#C2571A' }, tagline: 'Exam preparation in eight evenings', offer: 'A free mock exam', description: 'Small classes, taught by people who still run projects.' },
  fernhill: { name: 'Fernhill', tier: 'silver', booth: 'Booth B2', logo: { mark: 'leaf', ink: '#2F7A3D', stacked: true }, tagline: 'Carbon budgets for capital projects', description: 'Fernhill measures the carbon of a design while it can still change.' },
  quadrel: { name: 'Quadrel', tier: 'silver', booth: 'Booth B3', logo: { mark: 'tiles', ink: '#5B3FA8' }, tagline: 'Interim project leaders within a week', description: 'A bench of two hundred senior project and programme managers.' },
  waypost: { name: 'Waypost', tier: 'partner', logo: { mark: 'arrow', ink: '#0E7490' }, tagline: 'The weekly read for project people', description: 'Case studies and job offers, every Thursday.' },
  university: { name: 'Riverside University', tier: 'partner', logo: { mark: 'ring', ink: '#7A1F2B' }, description: "Home of the part-time master's degree in major programme management." },
} satisfies Record<string, Entry>;

export type SponsorKey = keyof typeof SPONSORS;
export type SponsorIds = Record<SponsorKey, string>;

// prettier-ignore
const PACKAGES: Body<'PUT /events/:id/sponsor-packages'>[] = [
  { tier: 'platinum', price: '€12,000', places: 1, benefits: ['Your name on the opening keynote', 'The booth by the entrance', 'Eight passes'] },
  { tier: 'gold', price: '€6,000', places: 4, benefits: ['A sponsored session', 'A booth in the atrium', 'Four passes'] },
  { tier: 'silver', price: '€2,500', places: 6, benefits: ['A table in the atrium', 'Two passes'] },
  { tier: 'partner', price: 'On request', benefits: ['Your logo and page in the app'] },
];

export async function signSponsors({ stage, params, organizer, sponsor, members }: Congress): Promise<SponsorIds> {
  stage.on(-42);
  for (const body of PACKAGES) await organizer.call('PUT /events/:id/sponsor-packages', { params, body });
  const title = 'The schedule health check';
  const [url, bannerUrl] = await Promise.all([
    uploadLeaflet(organizer, title, [SPONSORS.nordvek.description, 'It takes twenty minutes, at booth A1.']),
    uploadScene(organizer, 'skyline', 5),
  ]);
  const extras: Record<string, Partial<Entry>> = {
    nordvek: { bannerUrl, brochures: [{ title, url }], repUserIds: [sponsor.id] },
    planora: { repUserIds: [nth(members, 22).id] },
  };
  const signed = Object.entries<Entry>(SPONSORS).map(async ([key, { logo, ...fields }]) => {
    const site = `https://${key}.example.org`;
    const logoUrl = await uploadLogo(organizer, fields.name, logo);
    const body = { ...fields, ...extras[key], logoUrl, links: [site], offerUrl: fields.offer && `${site}/offer` };
    return [key, (await organizer.call('POST /events/:id/sponsors', { params, body })).id];
  });
  return Object.fromEntries(await Promise.all(signed));
}
