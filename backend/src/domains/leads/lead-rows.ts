import type { LeadContact } from '@event-companion/contract';
import { searchText } from '@event-companion/contract/shared/search';
import { and, eq, type SQL } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { conflict } from '../../core/refusal';
import { representativeIds } from '../sponsors/public';
import { type leadRequests, type LeadRow, leads } from './tables';

export interface Pair {
  sponsorId: string;
  userId: string;
}

export function ofPair(table: typeof leads | typeof leadRequests, { sponsorId, userId }: Pair): SQL | undefined {
  return and(eq(table.sponsorId, sponsorId), eq(table.userId, userId));
}

export async function findLead({ db }: Context, pair: Pair): Promise<LeadRow | undefined> {
  return (await db.select().from(leads).where(ofPair(leads, pair)))[0];
}

export function leadSearch({ name, company, email, phone }: LeadContact, note = ''): string {
  return searchText(name, company, email, phone, note);
}

export async function refuseOwnSponsor(context: Context, { sponsorId, userId }: Pair, message: string): Promise<void> {
  if ((await representativeIds(context, sponsorId)).includes(userId)) throw conflict('OWN_SPONSOR', message);
}

/** Refreshes the workspace of whoever represents the sponsor when the signal goes out. */
export function announceLeads(context: Context, sponsorId: string): void {
  context.signalSoon(`leads:${sponsorId}`, async (later) =>
    later.markStale(
      await representativeIds(later, sponsorId),
      `/sponsors/${sponsorId}/lead*`,
      `/sponsors/${sponsorId}/results`,
    ),
  );
}
