import { randomUUID } from 'node:crypto';
import { and, desc, eq, isNull } from 'drizzle-orm';
import { only } from '../../core/database';
import type { Request, Result } from '../../core/domain';
import { wholeList } from '../../core/paging';
import { Repeated } from '../../core/replies';
import { withPhoneText } from '../accounts/public';
import { events } from '../events/tables';
import { loadSponsor } from '../sponsors/public';
import { sponsors } from '../sponsors/tables';
import { announceLeads, leadSearch, ofPair, refuseOwnSponsor } from './lead-rows';
import { leadRequests, leads } from './tables';

const SHARED = '/me/shared-contacts';

export async function shareContact(
  request: Request<'POST /sponsors/:id/leads'>,
): Promise<Result<'POST /sponsors/:id/leads'>> {
  const { db, user, body, now, services } = request;
  const sponsor = await loadSponsor(request, request.params.id, 'hold');
  const pair = { sponsorId: sponsor.id, userId: user.id };
  await refuseOwnSponsor(request, pair, 'You represent this sponsor, so you cannot be one of its leads.');
  const answered = await db
    .update(leadRequests)
    .set({ answeredAt: now })
    .where(and(ofPair(leadRequests, pair), isNull(leadRequests.answeredAt)))
    .returning();
  const atBooth = services.signer.verify('booth', body.code ?? '')?.id === sponsor.id;
  const source = answered.length > 0 ? 'scan' : atBooth ? 'booth' : 'page';
  const contact = { name: user.name, company: user.company, email: user.email, phone: user.phone };
  const id = randomUUID();
  // One statement either makes the lead or locks the one that is there, so no withdrawal can slip in between.
  const lead = only(
    await db
      .insert(leads)
      .values({ id, ...pair, ...contact, source, search: leadSearch(contact), createdAt: now })
      .onConflictDoUpdate({ target: [leads.userId, leads.sponsorId], set: contact })
      .returning(),
  );
  announceLeads(request, sponsor.id);
  request.markStale([user.id], SHARED);
  if (lead.id === id) return lead;
  await db
    .update(leads)
    .set({ search: leadSearch(lead, lead.note) })
    .where(eq(leads.id, lead.id));
  return new Repeated(lead);
}

export async function withdrawContact(
  request: Request<'DELETE /sponsors/:id/leads/mine'>,
): Promise<Result<'DELETE /sponsors/:id/leads/mine'>> {
  const { db, user, now } = request;
  const sponsor = await loadSponsor(request, request.params.id, 'hold');
  const pair = { sponsorId: sponsor.id, userId: user.id };
  await db
    .insert(leadRequests)
    .values({ ...pair, createdAt: now, answeredAt: now })
    .onConflictDoUpdate({ target: [leadRequests.userId, leadRequests.sponsorId], set: { answeredAt: now } });
  const withdrawn = await db.delete(leads).where(ofPair(leads, pair)).returning();
  if (withdrawn.length > 0) announceLeads(request, sponsor.id);
  request.markStale([user.id], SHARED);
  return {};
}

export async function listSharedContacts({
  db,
  user,
}: Request<'GET /me/shared-contacts'>): Promise<Result<'GET /me/shared-contacts'>> {
  const about = { sponsor: sponsors, eventTitle: events.title };
  const shared = await db
    .select({ ...about, shared: leads, since: leads.createdAt })
    .from(leads)
    .innerJoin(sponsors, eq(sponsors.id, leads.sponsorId))
    .innerJoin(events, eq(events.id, sponsors.eventId))
    .where(eq(leads.userId, user.id))
    .orderBy(desc(leads.createdAt));
  const asked = await db
    .select({ ...about, since: leadRequests.createdAt })
    .from(leadRequests)
    .innerJoin(sponsors, eq(sponsors.id, leadRequests.sponsorId))
    .innerJoin(events, eq(events.id, sponsors.eventId))
    .where(and(eq(leadRequests.userId, user.id), isNull(leadRequests.answeredAt)))
    .orderBy(desc(leadRequests.createdAt));
  const waiting = asked.filter(({ sponsor }) => !shared.some((row) => row.sponsor.id === sponsor.id));
  return wholeList([
    ...waiting.map((row) => ({ ...row, shared: null })),
    ...shared.map((row) => ({ ...row, shared: withPhoneText(row.shared) })),
  ]);
}
