import { buffer } from 'node:stream/consumers';
import type { FileReply } from '../replies';
import { pdfColors } from './colors';
import type { Pdf } from './pdf';

export type { Pdf, TextBox } from './pdf';
export { pdfColors };

/** Draws an A4 document, whose first page is already there. `name` is the file's, without `.pdf`. */
export async function makePdf(
  { name, landscape = false }: { name: string; landscape?: boolean },
  draw: (pdf: Pdf) => void | Promise<void>,
): Promise<FileReply> {
  // pdfkit and the fonts are slow to load, and a server may run for days without them.
  const { Pdf } = await import('./pdf');
  const pdf = new Pdf(name, landscape);
  const bytes = buffer(pdf.doc);
  await draw(pdf);
  pdf.doc.end();
  return { bytes: await bytes, type: 'application/pdf', name: `${name}.pdf` };
}

export interface Poster {
  /** In the band: usually the event's title, over its dates or venue. */
  heading: string;
  subheading?: string;
  title: string;
  subtitle?: string;
  qr: string;
  /** What to type when the QR cannot be scanned, written as it should be shown. */
  shortCode?: string;
  note?: string;
}

/** Fills the current page with one large QR code. */
export function drawPoster(pdf: Pdf, poster: Poster): void {
  const centred = { ...pdf.column, align: 'center' } as const;
  const strong = { ...centred, bold: true, color: pdfColors.teal };
  const size = 380;
  let y = pdf.band(poster.heading, poster.subheading) + 36;
  y = pdf.text(poster.title, { ...strong, y, size: 32, minSize: 14, lines: 2 }) + 4;
  if (poster.subtitle) y = pdf.text(poster.subtitle, { ...centred, y, size: 16, minSize: 10, lines: 2 });
  y = Math.max(y + 4, 220);
  pdf.qr(poster.qr, { x: (pdf.width - size) / 2, y, size });
  y += size;
  if (poster.shortCode) y = pdf.text(poster.shortCode, { ...strong, y, size: 30, minSize: 12 }) + 12;
  if (poster.note) pdf.text(poster.note, { ...centred, y, size: 13, minSize: 9, lines: 4, color: pdfColors.muted });
}

/** A document of one poster. For several, call `drawPoster` and `addPage` inside `makePdf`. */
export function posterPdf(name: string, poster: Poster): Promise<FileReply> {
  return makePdf({ name }, (pdf) => drawPoster(pdf, poster));
}
