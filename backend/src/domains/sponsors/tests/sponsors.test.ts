import { LOGO_BOXES, logoSize, sponsorForTurn, type Tier, TIERS } from '@event-companion/contract/shared/sponsorship';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { serverForFile } from '../../../../testing';
import { addSponsor, uploadLogo } from '../../../../testing/sponsors';

const server = serverForFile();

test('attendees get sponsors by tier, and never learn who represents one', async () => {
  const [event, ana] = [await server.createEvent(), await server.signIn()];
  const { rep, params } = await addSponsor(server, event, { name: 'Alpha', tier: 'partner' });
  await addSponsor(server, event, { name: 'Zeta', tier: 'platinum' });
  const list = await ana.ok('GET /events/:id/sponsors', { params: { id: event.id } });
  expect(list.items.map((sponsor) => sponsor.name)).toEqual(['Zeta', 'Alpha']);
  expect(JSON.stringify([list, await ana.ok('GET /sponsors/:id', { params })])).not.toContain(rep.id);
  expect((await rep.ok('GET /sponsors/:id', { params })).repUserIds).toEqual([rep.id]);
});

test('a representative edits the page, but not its tier or team, and links are http(s) only', async () => {
  const { rep, params } = await addSponsor(server, await server.createEvent());
  const change = (body: object) => rep.call('PATCH /sponsors/:id', { params, body });
  expect((await change({ links: ['nordvek.example'], tier: 'gold' })).body.links).toEqual(['https://nordvek.example']);
  expect((await change({ tier: 'platinum' })).status).toBe(403);
  expect((await change({ repEmails: [rep.email, 'friend@example.org'] })).status).toBe(403);
  const refused = await change({ links: ['javascript:alert(1)'], offerUrl: 'ftp://a.example' });
  expect(Object.keys(refused.body.fields ?? {})).toEqual(['links.0', 'offerUrl']);
});

test('an SVG logo is measured, and a white one gets a dark ground', async () => {
  const { rep, params } = await addSponsor(server, await server.createEvent());
  const lookOf = async (logoUrl: string | null) =>
    (await rep.ok('PATCH /sponsors/:id', { params, body: { logoUrl } })).logoLook;
  expect(await lookOf(await uploadLogo(rep, 500, 50))).toEqual({
    ratio: expect.closeTo(10, 0),
    needsDarkGround: false,
  });
  expect(await lookOf(await uploadLogo(rep, 80, 80, '#fff'))).toEqual({
    ratio: expect.closeTo(1, 1),
    needsDarkGround: true,
  });
  expect(await lookOf(null)).toBeNull();
});

test('a 10:1 logo and a square one weigh alike, fit their box, and outsize the tier below', () => {
  const areas = TIERS.map((tier) =>
    [10, 1].map((ratio) => {
      const { width, height } = logoSize(ratio, LOGO_BOXES[tier]);
      expect(width).toBeLessThanOrEqual(LOGO_BOXES[tier].width);
      expect(height).toBeLessThanOrEqual(LOGO_BOXES[tier].height);
      return width * height;
    }),
  );
  for (const [index, pair] of areas.entries()) {
    expect(Math.max(...pair) / Math.min(...pair)).toBeLessThan(1.7);
    expect(Math.min(...pair)).toBeGreaterThan(Math.max(0, ...(areas[index + 1] ?? [])));
  }
});

test.each([
  ['many screens', (draw: number, seeds: string[]) => [seeds[draw] ?? '', 0] as const],
  ['one long list', (draw: number) => ['agenda', draw] as const],
])('over %s each sponsor gets turns by its weight', (_, turnOf) => {
  const tiers: Tier[] = ['platinum', 'gold', 'gold', 'silver', 'partner', 'partner'];
  const sponsors = tiers.map((tier) => ({ tier, turns: 0 }));
  const seeds = fc.sample(fc.uuid(), { seed: 5, numRuns: 20_000, unbiased: true });
  for (const draw of seeds.keys()) sponsorForTurn(sponsors, ...turnOf(draw, seeds))!.turns++;
  for (const [index, weight] of [8, 4, 4, 2, 1, 1].entries())
    expect(Math.abs(sponsors[index]!.turns / (1000 * weight) - 1)).toBeLessThan(0.1);
});

test('placements follow the sponsors and the switch, and a package counts its places', async () => {
  const { organizer } = server;
  const event = await server.createEvent();
  const at = { params: { id: event.id } };
  const shown = async () => (await organizer.ok('GET /events/:id', at)).hasPlacements;
  const { params } = await addSponsor(server, event);
  expect([event.hasPlacements, await shown()]).toEqual([false, true]);
  const offered = await organizer.ok('PUT /events/:id/sponsor-packages', {
    ...at,
    body: { tier: 'gold', price: '€4,000', places: 3 },
  });
  expect(offered.items).toMatchObject([{ placesLeft: 2 }]);
  await organizer.ok('PUT /events/:id/placements', { ...at, body: { on: false } });
  expect(await shown()).toBe(false);
  await organizer.ok('PUT /events/:id/placements', { ...at, body: { on: true } });
  expect(await shown()).toBe(true);
  await organizer.ok('DELETE /sponsors/:id', { params });
  expect(await shown()).toBe(false);
});

test('a representative named in a draft hears of it when it is published, and once', async () => {
  const draft = await server.createEvent({ status: 'draft' });
  const { rep, sponsor } = await addSponsor(server, draft);
  const inbox = async () => (await rep.ok('GET /notifications')).items;
  const publish = () => server.organizer.ok('PATCH /events/:id', { params: draft, body: { status: 'published' } });
  expect(await inbox()).toEqual([]);
  await publish();
  await publish();
  expect(await inbox()).toMatchObject([{ title: 'You represent Nordvek', target: `/sponsors/${sponsor.id}/leads` }]);
});
