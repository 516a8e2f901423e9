import { links } from '@event-companion/contract/shared/links';
import { and, eq } from 'drizzle-orm';
import { only } from '../../core/database';
import type { Request, Result } from '../../core/domain';
import { notFound, notValid } from '../../core/refusal';
import { notify } from '../notifications/public';
import { findByCode } from '../registrations/public';
import { loadSponsor } from '../sponsors/public';
import { findLead, ofPair, refuseOwnSponsor } from './lead-rows';
import { leadRequests } from './tables';

/** Nothing about the person is in the reply unless they have shared it. */
export async function askToShare(
  request: Request<'POST /sponsors/:id/lead-requests'>,
): Promise<Result<'POST /sponsors/:id/lead-requests'>> {
  const { db, body, event, user, now } = request;
  const sponsor = await loadSponsor(request, request.params.id, 'hold');
  const userId = (await findByCode(request, event.id, body.code, user.id))?.userId;
  if (!userId) throw notValid();
  const pair = { sponsorId: sponsor.id, userId };
  await refuseOwnSponsor(request, pair, 'This person is on your team.');
  const lead = await findLead(request, pair);
  if (lead) return { outcome: 'already-lead', message: 'Already a lead', requestId: null, lead };

  const [asked] = await db
    .insert(leadRequests)
    .values({ ...pair, createdAt: now })
    .onConflictDoNothing()
    .returning();
  if (!asked) {
    const earlier = only(await db.select().from(leadRequests).where(ofPair(leadRequests, pair)));
    return { outcome: 'already-asked', message: 'Already asked', requestId: earlier.id, lead: null };
  }
  await notify(request, [userId], {
    title: `${sponsor.name} asks for your contact`,
    body: 'They scanned your credential. Nothing is shared unless you agree.',
    target: links.sponsor(sponsor.id),
  });
  request.signal([userId], 'lead:asked', { sponsorId: sponsor.id, sponsorName: sponsor.name });
  request.markStale([userId], '/me/shared-contacts');
  return { outcome: 'asked', message: 'Asked to share', requestId: asked.id, lead: null };
}

export async function readRequest(
  request: Request<'GET /sponsors/:id/lead-requests/:requestId'>,
): Promise<Result<'GET /sponsors/:id/lead-requests/:requestId'>> {
  const { db, params } = request;
  const [asked] = await db
    .select()
    .from(leadRequests)
    .where(and(eq(leadRequests.id, params.requestId), eq(leadRequests.sponsorId, params.id)));
  if (!asked) throw notFound();
  return { id: asked.id, lead: (await findLead(request, asked)) ?? null };
}
