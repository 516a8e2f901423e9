import { dateRange, dayLabel, localDay } from '@event-companion/contract/shared/local-time';
import { makePdf, type Pdf, pdfColors } from '../../core/pdf';
import type { FileReply } from '../../core/replies';
import { zoneOf } from '../../core/zones';
import type { EventRow } from '../events/tables';
import type { CertificateRow } from './tables';

const SEAL_POINTS = 28;

/** A rosette with a tick, centred on the page at this height. */
function drawSeal({ doc, width }: Pdf, y: number): void {
  const edge = Array.from({ length: 2 * SEAL_POINTS }, (_, index) => {
    const [angle, radius] = [(index * Math.PI) / SEAL_POINTS, index % 2 === 0 ? 40 : 36];
    return [radius * Math.cos(angle), radius * Math.sin(angle)];
  });
  doc.save().translate(width / 2, y);
  doc.polygon(...edge).fill(pdfColors.coral);
  doc.circle(0, 0, 30).fill(pdfColors.teal);
  doc.lineWidth(0.75).circle(0, 0, 26).stroke(pdfColors.mint);
  doc.lineWidth(4).lineCap('round').lineJoin('round').path('M -11 1 L -3 9 L 12 -8').stroke(pdfColors.white);
  doc.restore();
}

export function drawCertificate(certificate: CertificateRow, event: EventRow, chapterName: string): Promise<FileReply> {
  const { name, serial, sessionsAttended, issuedAt } = certificate;
  const zone = zoneOf(event);
  return makePdf({ name: `Certificate ${serial}`, landscape: true }, (pdf) => {
    const centred = { x: 80, width: pdf.width - 160, align: 'center' } as const;
    const strong = { ...centred, bold: true, color: pdfColors.teal };
    const quiet = { ...centred, size: 14, color: pdfColors.muted };

    let y = pdf.band(chapterName) + 52;
    y = pdf.text('Certificate of participation', { ...strong, y, size: 34 }) + 26;
    y = pdf.text('This certifies that', { ...quiet, y }) + 10;
    const nameStyle = name.length > 60 ? { size: 22, lines: 2 } : { size: 40 };
    y = pdf.text(name, { ...strong, ...nameStyle, y, minSize: 9, color: pdfColors.text }) + 12;
    pdf.doc.rect(pdf.width / 2 - 60, y, 120, 3).fill(pdfColors.coral);
    y = pdf.text('took part in', { ...quiet, y: y + 22 }) + 10;
    y = pdf.text(event.title, { ...strong, y, size: 24, minSize: 8, lines: 2 }) + 6;
    y = pdf.text(`${dateRange(event, zone)} · ${event.venue}`, { ...quiet, y, minSize: 7, lines: 2 }) + 6;
    if (sessionsAttended > 0) pdf.text(`Sessions attended: ${sessionsAttended}`, { ...quiet, y });

    pdf.doc.rect(0, pdf.height - 56, pdf.width, 56).fill(pdfColors.mint);
    drawSeal(pdf, pdf.height - 56);
    const footer = { ...pdf.column, y: pdf.height - 37, size: 12, color: pdfColors.teal };
    pdf.text(`Issued ${dayLabel(localDay(issuedAt, zone), 'long')}`, footer);
    pdf.text(serial, { ...footer, align: 'right', bold: true });
  });
}
