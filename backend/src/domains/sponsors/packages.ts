import type { SponsorPackage } from '@event-companion/contract';
import { TIERS } from '@event-companion/contract/shared/sponsorship';
import { and, count, eq } from 'drizzle-orm';
import type { Context } from '../../core/context';
import type { Request, Result } from '../../core/domain';
import { type Page, wholeList } from '../../core/paging';
import { sponsorPackages, sponsors } from './tables';

export async function listPackages({ db }: Context, eventId: string): Promise<Page<SponsorPackage>> {
  const rows = await db
    .select({ offered: sponsorPackages, taken: count(sponsors.id) })
    .from(sponsorPackages)
    .leftJoin(sponsors, and(eq(sponsors.eventId, sponsorPackages.eventId), eq(sponsors.tier, sponsorPackages.tier)))
    .where(eq(sponsorPackages.eventId, eventId))
    .groupBy(sponsorPackages.eventId, sponsorPackages.tier);
  return wholeList(
    rows
      .map(({ offered, taken }) => ({
        ...offered,
        placesLeft: offered.places === null ? null : Math.max(0, offered.places - taken),
      }))
      .sort((a, b) => TIERS.indexOf(a.tier) - TIERS.indexOf(b.tier)),
  );
}

export async function savePackage(
  request: Request<'PUT /events/:id/sponsor-packages'>,
): Promise<Result<'PUT /events/:id/sponsor-packages'>> {
  const { db, event, body } = request;
  const terms = { price: body.price, benefits: body.benefits ?? [], places: body.places ?? null };
  await db
    .insert(sponsorPackages)
    .values({ eventId: event.id, tier: body.tier, ...terms })
    .onConflictDoUpdate({ target: [sponsorPackages.eventId, sponsorPackages.tier], set: terms });
  request.markStale(`event:${event.id}`, `/events/${event.id}/sponsor-packages`);
  return listPackages(request, event.id);
}

export async function removePackage(
  request: Request<'DELETE /events/:id/sponsor-packages'>,
): Promise<Result<'DELETE /events/:id/sponsor-packages'>> {
  const { db, event, query } = request;
  await db
    .delete(sponsorPackages)
    .where(and(eq(sponsorPackages.eventId, event.id), eq(sponsorPackages.tier, query.tier)));
  request.markStale(`event:${event.id}`, `/events/${event.id}/sponsor-packages`);
  return {};
}
