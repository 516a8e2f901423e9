import { TIERS } from '@event-companion/contract/shared/sponsorship';
import { eq } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { notFound } from '../../core/refusal';
import { type SponsorRow, sponsorReps, sponsors } from './tables';

export { createSponsor } from './save-sponsor';
export { tellRepresentativesOfPublication } from './representatives';
export { presentPage } from './present-page';

/** With `hold`, the sponsor cannot be removed until the transaction ends, so rows that refer to it can be added. */
export async function loadSponsor({ db }: Context, id: string, hold?: 'hold'): Promise<SponsorRow> {
  const query = db.select().from(sponsors).where(eq(sponsors.id, id));
  const [sponsor] = await (hold ? query.for('key share') : query);
  if (!sponsor) throw notFound();
  return sponsor;
}

/** By tier, then name. */
export async function sponsorsOf({ db }: Context, eventId: string): Promise<SponsorRow[]> {
  const rows = await db.select().from(sponsors).where(eq(sponsors.eventId, eventId)).orderBy(sponsors.id);
  return rows.sort((a, b) => TIERS.indexOf(a.tier) - TIERS.indexOf(b.tier) || a.name.localeCompare(b.name, 'en'));
}

export async function representativeIds({ db }: Context, sponsorId: string): Promise<string[]> {
  const rows = await db.select().from(sponsorReps).where(eq(sponsorReps.sponsorId, sponsorId));
  return rows.map((row) => row.userId);
}
