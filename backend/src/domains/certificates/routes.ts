import { API_PREFIX, pathOf } from '@event-companion/contract/shared/paths';
import { desc, eq } from 'drizzle-orm';
import { type Domain, handle, type Request, type Result } from '../../core/domain';
import { wholeList } from '../../core/paging';
import { notFound } from '../../core/refusal';
import { presentEvent } from '../events/public';
import { events } from '../events/tables';
import { listCandidates, summarise } from './candidates';
import { drawCertificate } from './draw-certificate';
import { issueCertificates } from './issue';
import { certificates } from './tables';

async function ownCertificates({
  db,
  now,
  user,
}: Request<'GET /me/certificates'>): Promise<Result<'GET /me/certificates'>> {
  const rows = await db
    .select({ certificate: certificates, event: events })
    .from(certificates)
    .innerJoin(events, eq(events.id, certificates.eventId))
    .where(eq(certificates.userId, user.id))
    .orderBy(desc(certificates.issuedAt), desc(certificates.serial));
  return wholeList(
    rows.map(({ certificate, event }) => ({
      ...certificate,
      pdfUrl: API_PREFIX + pathOf('GET /certificates/:id/pdf', { id: certificate.id }),
      event: presentEvent(event, now),
    })),
  );
}

async function sendPdf({
  db,
  event,
  params,
  services,
}: Request<'GET /certificates/:id/pdf'>): Promise<Result<'GET /certificates/:id/pdf'>> {
  const [certificate] = await db.select().from(certificates).where(eq(certificates.id, params.id));
  if (!certificate) throw notFound();
  return drawCertificate(certificate, event, services.settings.chapterName);
}

async function withdraw(request: Request<'DELETE /certificates/:id'>): Promise<Result<'DELETE /certificates/:id'>> {
  const [gone] = await request.db.delete(certificates).where(eq(certificates.id, request.params.id)).returning();
  if (gone) request.markStale([gone.userId], '/me/certificates');
  return {};
}

export const certificatesDomain: Domain = {
  records: { certificates },
  handlers: [
    handle('GET /me/certificates', ownCertificates),
    handle('GET /certificates/:id/pdf', sendPdf),
    handle('DELETE /certificates/:id', withdraw),
    handle('GET /events/:id/certificates', listCandidates),
    handle('GET /events/:id/certificates/summary', summarise),
    handle('POST /events/:id/certificates/issue', issueCertificates),
  ],
};
