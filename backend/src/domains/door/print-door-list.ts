import { clockTime, dayAndTime } from '@event-companion/contract/shared/local-time';
import { and, eq } from 'drizzle-orm';
import type { Request } from '../../core/domain';
import { makePdf, pdfColors } from '../../core/pdf';
import type { FileReply } from '../../core/replies';
import { zoneOf } from '../../core/zones';
import { users } from '../accounts/tables';
import { isActive, registrationType } from '../registrations/public';
import { registrations } from '../registrations/tables';

const ROWS_PER_PAGE = 31;
const ROW_HEIGHT = 22;
const byName = new Intl.Collator('en', { sensitivity: 'base' }).compare;

/** The last resort: a list to tick with a pen. It holds no codes and no e-mail addresses, since paper gets left about. */
export async function printDoorList({ db, event, now }: Request<'GET /events/:id/door-list.pdf'>): Promise<FileReply> {
  const people = await db
    .select({
      name: users.name,
      company: users.company,
      type: registrationType,
      checkedInAt: registrations.checkedInAt,
    })
    .from(registrations)
    .innerJoin(users, eq(users.id, registrations.userId))
    .where(and(eq(registrations.eventId, event.id), isActive));
  people.sort((a, b) => byName(a.name, b.name));
  const zone = zoneOf(event);
  const pages = Math.max(1, Math.ceil(people.length / ROWS_PER_PAGE));

  return makePdf({ name: `Door list, ${event.title}` }, async (pdf) => {
    const { x, width } = pdf.column;
    const quiet = { size: 9, minSize: 7, color: pdfColors.muted };
    for (let page = 0; page < pages; page++) {
      if (page > 0) await pdf.addPage();
      const about = `Door list as of ${dayAndTime(now, zone)} · ${people.length} registered · Page ${page + 1} of ${pages}`;
      let y = pdf.band(event.title, about) + 20;
      if (people.length === 0) pdf.text('Nobody has registered yet.', { x, y, width });
      for (const { name, company, type, checkedInAt } of people.slice(
        page * ROWS_PER_PAGE,
        (page + 1) * ROWS_PER_PAGE,
      )) {
        pdf.doc
          .lineWidth(0.8)
          .rect(x, y + 2, 12, 12)
          .stroke(pdfColors.text);
        if (checkedInAt)
          pdf.doc.polygon([x + 2, y + 8], [x + 5, y + 12], [x + 11, y + 3], [x + 5, y + 9]).fill(pdfColors.text);
        pdf.text(name, { x: x + 22, y, width: 215, minSize: 7, bold: true });
        if (company) pdf.text(company, { ...quiet, x: x + 245, y: y + 2, width: 145 });
        if (type !== 'general') pdf.text(type, { ...quiet, x: x + 398, y: y + 2, width: 45 });
        if (checkedInAt)
          pdf.text(`In at ${clockTime(checkedInAt, zone)}`, { ...quiet, x: x + 448, y: y + 2, width: 52 });
        y += ROW_HEIGHT;
        pdf.doc
          .moveTo(x, y - 3)
          .lineTo(x + width, y - 3)
          .stroke(pdfColors.hairline);
      }
    }
  });
}
