import { links } from '@event-companion/contract/shared/links';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { only } from '../../core/database';
import type { Request, Result } from '../../core/domain';
import { toE164 } from '../../core/phones';
import { conflict } from '../../core/refusal';
import { Repeated } from '../../core/replies';
import { organizerIds } from '../accounts/public';
import { notify } from '../notifications/public';
import { type EnquiryRow, enquiries } from './tables';

/** Refreshes an enquiry for its sender and the organizers, whose ids it returns. */
export async function announceEnquiry(context: Context, { id, eventId, userId }: EnquiryRow): Promise<string[]> {
  const organizers = await organizerIds(context);
  context.markStale(userId ? [...organizers, userId] : organizers, `/events/${eventId}/enquiries*`, `/enquiries/${id}`);
  return organizers;
}

export async function sendEnquiry(request: Request<'POST /enquiries'>): Promise<Result<'POST /enquiries'>> {
  const { db, body, event, user, services, now } = request;
  if (event.status === 'cancelled') throw conflict('EVENT_CANCELLED', 'This event is cancelled.');
  const sent = {
    ...body,
    eventId: event.id,
    phone: toE164(body.phone ?? null, services.settings.phoneRegion),
    tier: body.tier ?? null,
  };
  const content = [sent.eventId, sent.company, sent.contactName, sent.email, sent.phone, sent.message, sent.tier];
  const fingerprint = services.signer.mac('enquiry', JSON.stringify(content)).toString('base64url');
  const [created] = await db
    .insert(enquiries)
    .values({ ...sent, userId: user.id, fingerprint, createdAt: now })
    .onConflictDoNothing()
    .returning();
  if (!created) {
    const same = and(eq(enquiries.userId, user.id), eq(enquiries.fingerprint, fingerprint));
    return new Repeated(only(await db.select().from(enquiries).where(same)));
  }
  await services.limits.spend('outreach', user.id);
  await notify(request, await announceEnquiry(request, created), {
    title: 'New sponsorship enquiry',
    body: `${created.company} asks about sponsoring ${event.title}.`,
    target: links.enquiry(created.id),
    aboutUserId: user.id,
  });
  return created;
}
