import { and, eq, isNull } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { only } from '../../core/database';
import { type Domain, handle, type Request, type Result } from '../../core/domain';
import { matchesSearch, paging } from '../../core/paging';
import { notFound } from '../../core/refusal';
import { withPhoneText } from '../accounts/public';
import type { UserRow } from '../accounts/tables';
import { askToShare, readRequest } from './ask-to-share';
import { boothLink, boothPoster } from './booth';
import { exportLeads, toVcard } from './export-leads';
import { announceLeads, leadSearch } from './lead-rows';
import { listSharedContacts, shareContact, withdrawContact } from './share-contact';
import { type LeadRow, leads } from './tables';

const PAGE_SIZE = 250;

async function listLeads({
  db,
  params,
  query,
}: Request<'GET /sponsors/:id/leads'>): Promise<Result<'GET /sponsors/:id/leads'>> {
  const { after, orderBy, limit, toPage } = paging([leads.createdAt, leads.id], 'desc', query.cursor, PAGE_SIZE);
  const rated = query.rating === 'unrated' ? isNull(leads.rating) : query.rating && eq(leads.rating, query.rating);
  const rows = await db
    .select()
    .from(leads)
    .where(and(eq(leads.sponsorId, params.id), rated, matchesSearch(leads.search, query.q), after))
    .orderBy(...orderBy)
    .limit(limit);
  return toPage(rows, (row) => [row.createdAt, row.id]);
}

async function loadLead(
  { db, params }: Context & { params: { id: string; leadId: string } },
  lock?: 'lock',
): Promise<LeadRow> {
  const query = db
    .select()
    .from(leads)
    .where(and(eq(leads.id, params.leadId), eq(leads.sponsorId, params.id)));
  const [lead] = await (lock ? query.for('update') : query);
  if (!lead) throw notFound('This person has withdrawn their contact, or the link is wrong.');
  return lead;
}

async function qualifyLead(
  request: Request<'PATCH /sponsors/:id/leads/:leadId'>,
): Promise<Result<'PATCH /sponsors/:id/leads/:leadId'>> {
  const { db, body } = request;
  const lead = await loadLead(request, 'lock');
  announceLeads(request, lead.sponsorId);
  const search = leadSearch(lead, body.note ?? lead.note);
  const changed = only(
    await db
      .update(leads)
      .set({ ...body, search })
      .where(eq(leads.id, lead.id))
      .returning(),
  );
  return withPhoneText(changed);
}

/** The foreign key would remove the leads too, but not from the workspaces that are open. */
async function withdrawEverywhere(context: Context, user: UserRow): Promise<void> {
  const withdrawn = await context.db.delete(leads).where(eq(leads.userId, user.id)).returning();
  for (const lead of withdrawn) announceLeads(context, lead.sponsorId);
}

export const leadsDomain: Domain = {
  beforeAccountDeleted: withdrawEverywhere,
  handlers: [
    handle('POST /sponsors/:id/leads', shareContact),
    handle('DELETE /sponsors/:id/leads/mine', withdrawContact),
    handle('GET /me/shared-contacts', listSharedContacts),
    handle('GET /sponsors/:id/leads', listLeads),
    handle('GET /sponsors/:id/leads.csv', (request) => exportLeads(request, 'csv')),
    handle('GET /sponsors/:id/leads.xlsx', (request) => exportLeads(request, 'xlsx')),
    handle('GET /sponsors/:id/leads/:leadId', (request) => loadLead(request).then(withPhoneText)),
    handle('PATCH /sponsors/:id/leads/:leadId', qualifyLead),
    handle('GET /sponsors/:id/leads/:leadId/vcard', async (request) => toVcard(await loadLead(request))),
    handle('POST /sponsors/:id/lead-requests', askToShare),
    handle('GET /sponsors/:id/lead-requests/:requestId', readRequest),
    handle('GET /sponsors/:id/booth', async (request) => ({ url: boothLink(request) })),
    handle('GET /sponsors/:id/booth.pdf', boothPoster),
  ],
};
