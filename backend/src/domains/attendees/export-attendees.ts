import { wallClock } from '@event-companion/contract/shared/local-time';
import { TYPE_LABELS } from '@event-companion/contract/shared/registration-types';
import type { TableFormat } from '@event-companion/contract/shared/tables';
import { eq } from 'drizzle-orm';
import type { Request } from '../../core/domain';
import type { FileReply } from '../../core/replies';
import { exportTable } from '../../core/table-export';
import { zoneOf } from '../../core/zones';
import { users } from '../accounts/tables';
import { registrationType } from '../registrations/public';
import { registrations } from '../registrations/tables';
import { matching, personColumns } from './list';

const STATUS_LABELS = { registered: 'Registered', checked_in: 'Checked in', cancelled: 'Cancelled' };

export async function exportAttendees(
  { db, event, query }: Request<`GET /events/:id/registrations.${TableFormat}`>,
  format: TableFormat,
): Promise<FileReply> {
  const rows = await db
    .select({
      ...personColumns,
      title: users.title,
      phone: users.phone,
      type: registrationType,
      status: registrations.status,
      createdAt: registrations.createdAt,
      checkedInAt: registrations.checkedInAt,
      consentAt: registrations.consentAt,
    })
    .from(registrations)
    .leftJoin(users, eq(users.id, registrations.userId))
    .where(matching(event.id, query))
    .orderBy(users.publicSearch, registrations.id);
  const zone = zoneOf(event);
  const local = (time: Date | null): string | null => time && wallClock(time, zone).replace('T', ' ');
  return exportTable({
    name: `Attendees ${event.title}`,
    format,
    rows,
    columns: [
      { header: 'Name', value: (row) => row.name ?? 'Deleted account' },
      { header: 'E-mail', value: (row) => row.email },
      { header: 'Company', value: (row) => row.company },
      { header: 'Job title', value: (row) => row.title },
      { header: 'Phone', value: (row) => row.phone },
      { header: 'Type', value: (row) => TYPE_LABELS[row.type] },
      { header: 'Status', value: (row) => STATUS_LABELS[row.status] },
      { header: `Registration time (${event.timezone})`, value: (row) => local(row.createdAt) },
      { header: `Check-in time (${event.timezone})`, value: (row) => local(row.checkedInAt) },
      { header: `Consent time (${event.timezone})`, value: (row) => local(row.consentAt) },
    ],
  });
}
