import { dateRange, dayLabel, localDay } from '@event-companion/contract/shared/local-time';
import { makePdf, pdfColors } from '../../core/pdf';
import type { FileReply } from '../../core/replies';
import { zoneOf } from '../../core/zones';
import type { EventRow } from '../events/tables';
import type { CertificateRow } from './tables';

export function drawCertificate(certificate: CertificateRow, event: EventRow, chapterName: string): Promise<FileReply> {
  const { name, serial, sessionsAttended, issuedAt } = certificate;
  const zone = zoneOf(event);
  return makePdf({ name: `Certificate ${serial}`, landscape: true }, (pdf) => {
    const centred = { x: 80, width: pdf.width - 160, align: 'center' } as const;
    const strong = { ...centred, bold: true, color: pdfColors.teal };
    const quiet = { ...centred, size: 14, color: pdfColors.muted };

    let y = pdf.band(chapterName) + 44;
    y = pdf.text('Certificate of participation', { ...strong, y, size: 34 }) + 22;
    y = pdf.text('This certifies that', { ...quiet, y }) + 6;
    const nameStyle = name.length > 60 ? { size: 22, lines: 2 } : { size: 40 };
    y = pdf.text(name, { ...strong, ...nameStyle, y, minSize: 9, color: pdfColors.text }) + 8;
    pdf.doc.rect(pdf.width / 2 - 60, y, 120, 3).fill(pdfColors.coral);
    y = pdf.text('took part in', { ...quiet, y: y + 18 }) + 6;
    y = pdf.text(event.title, { ...strong, y, size: 24, minSize: 8, lines: 2 }) + 6;
    y = pdf.text(`${dateRange(event, zone)} · ${event.venue}`, { ...quiet, y, minSize: 7, lines: 2 }) + 6;
    if (sessionsAttended > 0) pdf.text(`Sessions attended: ${sessionsAttended}`, { ...quiet, y });

    pdf.doc.rect(0, pdf.height - 56, pdf.width, 56).fill(pdfColors.mint);
    const footer = { ...pdf.column, y: pdf.height - 37, size: 12, color: pdfColors.teal };
    pdf.text(`Issued ${dayLabel(localDay(issuedAt, zone), 'long')}`, footer);
    pdf.text(serial, { ...footer, align: 'right', bold: true });
  });
}
