import { and, desc, eq, or } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { only } from '../../core/database';
import { type Domain, handle, type Request, type Result } from '../../core/domain';
import { paging, wholeList } from '../../core/paging';
import { Repeated } from '../../core/replies';
import { withPhoneText } from '../accounts/public';
import type { UserRow } from '../accounts/tables';
import { lockEvent } from '../events/public';
import { createSponsor, loadSponsor, presentPage } from '../sponsors/public';
import { announceEnquiry, sendEnquiry } from './send-enquiry';
import { type EnquiryRow, enquiries } from './tables';

async function loadEnquiry({ db }: Context, id: string): Promise<EnquiryRow> {
  return only(await db.select().from(enquiries).where(eq(enquiries.id, id)));
}

async function changeEnquiry(context: Context, id: string, changes: Partial<EnquiryRow>): Promise<EnquiryRow> {
  const enquiry = only(
    await context.db
      .update(enquiries)
      .set({ id, ...changes })
      .where(eq(enquiries.id, id))
      .returning(),
  );
  await announceEnquiry(context, enquiry);
  return enquiry;
}

async function listEnquiries({
  db,
  event,
  query,
}: Request<'GET /events/:id/enquiries'>): Promise<Result<'GET /events/:id/enquiries'>> {
  const { after, orderBy, limit, toPage } = paging([enquiries.createdAt, enquiries.id], 'desc', query.cursor);
  const rows = await db
    .select()
    .from(enquiries)
    .where(and(eq(enquiries.eventId, event.id), query.status && eq(enquiries.status, query.status), after))
    .orderBy(...orderBy)
    .limit(limit);
  return toPage(rows, (row) => [row.createdAt, row.id]);
}

async function listOwn({
  db,
  event,
  user,
}: Request<'GET /events/:id/enquiries/mine'>): Promise<Result<'GET /events/:id/enquiries/mine'>> {
  const own = and(eq(enquiries.eventId, event.id), eq(enquiries.userId, user.id));
  return wholeList(await db.select().from(enquiries).where(own).orderBy(desc(enquiries.createdAt)));
}

async function makeSponsor(
  request: Request<'POST /enquiries/:id/sponsor'>,
): Promise<Result<'POST /enquiries/:id/sponsor'>> {
  const { body, params, user } = request;
  const event = await lockEvent(request, request.event.id);
  const { sponsorId, company, email } = await loadEnquiry(request, params.id);
  if (sponsorId) return new Repeated(await presentPage(request, await loadSponsor(request, sponsorId), user));
  const sponsor = await createSponsor(request, event.id, {
    name: company,
    tier: body.tier,
    repEmails: email ? [email] : [],
  });
  await changeEnquiry(request, params.id, { status: 'closed', sponsorId: sponsor.id });
  return presentPage(request, sponsor, user);
}

/** People sign their messages, so the message goes with the contact details. */
async function wipeContactDetails({ db }: Context, user: UserRow): Promise<void> {
  await db
    .update(enquiries)
    .set({ contactName: '', email: '', phone: null, message: '', fingerprint: null })
    .where(
      or(eq(enquiries.userId, user.id), user.heldEmail === null ? undefined : eq(enquiries.email, user.heldEmail)),
    );
}

export const enquiriesDomain: Domain = {
  records: { enquiries },
  beforeAccountDeleted: wipeContactDetails,
  handlers: [
    handle('POST /enquiries', sendEnquiry),
    handle('GET /events/:id/enquiries/mine', listOwn),
    handle('GET /events/:id/enquiries', listEnquiries),
    handle('GET /enquiries/:id', (request) => loadEnquiry(request, request.params.id).then(withPhoneText)),
    handle('PATCH /enquiries/:id', (request) =>
      changeEnquiry(request, request.params.id, request.body).then(withPhoneText),
    ),
    handle('POST /enquiries/:id/sponsor', makeSponsor),
  ],
};
