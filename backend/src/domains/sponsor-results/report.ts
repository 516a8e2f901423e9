import type { SponsorResults } from '@event-companion/contract';
import { dateRange, dayLabel, localDay } from '@event-companion/contract/shared/local-time';
import {
  COUNTING_RULES,
  logoSize,
  type Measure,
  MEASURE_NAMES,
  MEASURES,
  perPeriod,
  sponsorTitle,
} from '@event-companion/contract/shared/sponsorship';
import { and, eq, isNotNull } from 'drizzle-orm';
import sharp from 'sharp';
import type { Context } from '../../core/context';
import type { Request } from '../../core/domain';
import { makePdf, type Pdf, pdfColors } from '../../core/pdf';
import type { FileReply } from '../../core/replies';
import { zoneOf } from '../../core/zones';
import { findMedia } from '../media/public';
import { isActive } from '../registrations/public';
import { registrations } from '../registrations/tables';
import { loadSponsor, presentPage } from '../sponsors/public';
import type { SponsorRow } from '../sponsors/tables';
import { readResults } from './read-results';

const LOGO_BOX = { width: 140, height: 52 };
const GAP = 8;
/** With more bars than this, there is no room for a figure over each. */
const MOST_FIGURES = 16;

const figure = (value: number): string => value.toLocaleString('en');

/** pdfkit cannot read WebP. */
async function logoAsPng(context: Context, { logoUrl }: SponsorRow): Promise<Buffer | undefined> {
  const upload = logoUrl ? await findMedia(context, logoUrl) : undefined;
  const stored = upload && (await context.services.files.read(upload.name));
  return stored && sharp(stored).resize(600, 600, { fit: 'inside', withoutEnlargement: true }).png().toBuffer();
}

function drawHeading(pdf: Pdf, y: number, sponsor: SponsorRow, logo: Buffer | undefined): number {
  const { x, width } = pdf.column;
  if (logo && sponsor.logoLook) {
    const size = logoSize(sponsor.logoLook.ratio, LOGO_BOX);
    const [left, top] = [x + width - GAP - size.width, y + (LOGO_BOX.height - size.height) / 2];
    if (sponsor.logoLook.needsDarkGround)
      pdf.doc.roundedRect(left - GAP, top - GAP, size.width + 2 * GAP, size.height + 2 * GAP, GAP).fill(pdfColors.teal);
    pdf.doc.image(logo, left, top, size);
  }
  const box = { x, width: logo ? width - LOGO_BOX.width - 3 * GAP : width };
  pdf.text(sponsor.name, { ...box, y, size: 24, minSize: 10, bold: true, color: pdfColors.teal });
  pdf.text(`${sponsorTitle(sponsor.tier)} report`, { ...box, y: y + 34, size: 12, color: pdfColors.muted });
  return y + LOGO_BOX.height + 20;
}

function drawTotals(pdf: Pdf, y: number, { totals }: SponsorResults): number {
  const width = (pdf.column.width - GAP * (MEASURES.length - 1)) / MEASURES.length;
  for (const [index, measure] of MEASURES.entries()) {
    const box = { x: pdf.margin + index * (width + GAP), width, align: 'center', color: pdfColors.teal } as const;
    pdf.doc.roundedRect(box.x, y, width, 62, GAP).fill(pdfColors.mint);
    pdf.text(figure(totals[measure]), { ...box, y: y + 8, size: 22, minSize: 12, bold: true });
    pdf.text(MEASURE_NAMES[measure], { ...box, y: y + 39, size: 10 });
  }
  return y + 62 + 16;
}

function drawChart(pdf: Pdf, y: number, measure: Measure, { days, daysPerPeriod }: SponsorResults): number {
  const { x, width } = pdf.column;
  const [height, base] = [64, y + 98];
  const peak = Math.max(0, ...days.map((period) => period[measure]));
  const small = { x, width, size: 9, color: pdfColors.muted };
  pdf.text(`${MEASURE_NAMES[measure]} ${perPeriod(daysPerPeriod)}`, {
    x,
    width,
    y,
    size: 12,
    bold: true,
    color: pdfColors.teal,
  });
  pdf.text(peak > 0 ? `Peak ${figure(peak)}` : 'None yet', { ...small, y: y + 3, align: 'right' });
  const slot = width / days.length;
  const barWidth = Math.min(48, slot * 0.75);
  const labelEvery = Math.ceil(days.length / 5);
  for (const [index, period] of days.entries()) {
    const middle = x + (index + 0.5) * slot;
    const bar = peak > 0 ? (period[measure] / peak) * height : 0;
    if (bar > 0) pdf.doc.rect(middle - barWidth / 2, base - bar, barWidth, bar).fill(pdfColors.teal);
    if (bar > 0 && days.length <= MOST_FIGURES)
      pdf.text(figure(period[measure]), {
        ...small,
        x: middle - slot / 2,
        width: slot,
        y: base - bar - 13,
        size: 8,
        align: 'center',
      });
    if (index % labelEvery === 0)
      pdf.text(period.label, { ...small, x: middle - 42, width: 84, y: base + 3, size: 8, align: 'center' });
  }
  pdf.doc.rect(x, base, width, 1).fill(pdfColors.hairline);
  return base + 28;
}

export async function makeReport(request: Request<'GET /sponsors/:id/report.pdf'>): Promise<FileReply> {
  const { db, event, now, user, services } = request;
  const sponsor = await loadSponsor(request, request.params.id);
  const results = await readResults(request, event, sponsor.id);
  const { sessions } = await presentPage(request, sponsor, user);
  const registered = and(eq(registrations.eventId, event.id), isActive);
  const audience = await db.$count(registrations, registered);
  const arrived = await db.$count(registrations, and(registered, isNotNull(registrations.checkedInAt)));
  const logo = await logoAsPng(request, sponsor);
  const zone = zoneOf(event);

  return makePdf({ name: `${sponsor.name} sponsor report` }, (pdf) => {
    const { column } = pdf;
    let y = pdf.band(event.title, `${dateRange(event, zone)} · ${event.venue}`) + 24;
    y = drawTotals(pdf, drawHeading(pdf, y, sponsor, logo), results);
    y = pdf.text(`Audience: ${figure(audience)} registered, ${figure(arrived)} checked in.`, { ...column, y });
    if (sessions.length > 0)
      y = pdf.text(`Sponsored sessions: ${sessions.map((session) => session.title).join('; ')}`, {
        ...column,
        y,
        lines: 2,
      });
    y += 16;
    for (const measure of ['seen', 'visits', 'leads'] as const) y = drawChart(pdf, y, measure, results);
    y = pdf.text('How we count', { ...column, y: y + 4, size: 12, bold: true, color: pdfColors.teal }) + 2;
    const note = { ...column, size: 9, color: pdfColors.muted };
    for (const rule of COUNTING_RULES) y = pdf.text(rule, { ...note, y, lines: 2 }) + 2;
    const madeOn = dayLabel(localDay(now, zone), 'long');
    pdf.text(`${services.settings.chapterName} · Counted up to ${madeOn} · Days in ${event.timezone}`, {
      ...note,
      y: pdf.height - 40,
    });
  });
}
