import { wallClock } from '@event-companion/contract/shared/local-time';
import { LEAD_SOURCES } from '@event-companion/contract/shared/sponsorship';
import type { TableFormat } from '@event-companion/contract/shared/tables';
import { desc, eq } from 'drizzle-orm';
import { escape, foldLines } from 'ical-generator';
import type { Request } from '../../core/domain';
import type { FileReply } from '../../core/replies';
import { exportTable } from '../../core/table-export';
import { zoneOf } from '../../core/zones';
import { loadSponsor } from '../sponsors/public';
import { type LeadRow, leads } from './tables';

export async function exportLeads(
  request: Request<'GET /sponsors/:id/leads.csv'>,
  format: TableFormat,
): Promise<FileReply> {
  const { db, event } = request;
  const sponsor = await loadSponsor(request, request.params.id);
  const zone = zoneOf(event);
  return exportTable({
    name: `${sponsor.name} leads`,
    format,
    rows: await db
      .select()
      .from(leads)
      .where(eq(leads.sponsorId, sponsor.id))
      .orderBy(desc(leads.createdAt), desc(leads.id)),
    columns: [
      { header: 'name', value: (lead) => lead.name },
      { header: 'company', value: (lead) => lead.company },
      { header: 'email', value: (lead) => lead.email },
      { header: 'phone', value: (lead) => lead.phone },
      { header: 'rating', value: (lead) => lead.rating },
      { header: 'note', value: (lead) => lead.note },
      { header: 'source', value: (lead) => LEAD_SOURCES[lead.source] },
      { header: `shared (${event.timezone})`, value: (lead) => wallClock(lead.createdAt, zone).replace('T', ' ') },
    ],
  });
}

/** vCard 3.0, which escapes and folds as iCalendar does. The name is not split, and the private note stays out. */
export function toVcard({ name, company, email, phone }: LeadRow): FileReply {
  const text = (value: string): string => escape(value, false);
  const lines = [
    'BEGIN:VCARD',
    'VERSION:3.0',
    `N:;${text(name)};;;`,
    `FN:${text(name)}`,
    company && `ORG:${text(company)}`,
    `EMAIL;TYPE=INTERNET:${text(email)}`,
    phone && `TEL:${phone}`,
    'END:VCARD',
  ];
  return {
    bytes: `${foldLines(lines.filter(Boolean).join('\r\n'))}\r\n`,
    type: 'text/vcard; charset=utf-8',
    name: `${name}.vcf`,
  };
}
