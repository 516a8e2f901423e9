import type { LogoLook, Parsed } from '@event-companion/contract';
import { eq } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { only } from '../../core/database';
import type { Request, Result } from '../../core/domain';
import { forbidden, invalid, notFound } from '../../core/refusal';
import { lockEvent } from '../events/public';
import { findMedia, removeUnusedMedia } from '../media/public';
import { measureLogo } from './logo-look';
import { settlePlacements } from './placements';
import { presentPage } from './present-page';
import { namedRepresentatives, setRepresentatives } from './representatives';
import { type SponsorRow, sponsorReps, sponsors } from './tables';

type Changes = Parsed<'PATCH /sponsors/:id', 'body'>;

export async function readPicture(context: Context, url: string, field: string): Promise<Buffer> {
  const upload = await findMedia(context, url);
  const bytes = upload?.width ? await context.services.files.read(upload.name) : undefined;
  if (!bytes) throw invalid({ [field]: 'Upload a picture first.' });
  return bytes;
}

/** Checks the uploads that are new to the page, and measures a new logo. */
async function checkUploads(
  context: Context,
  changes: Changes,
  before?: SponsorRow,
): Promise<{ logoLook?: LogoLook | null }> {
  const { logoUrl, bannerUrl, brochures = [] } = changes;
  if (bannerUrl && bannerUrl !== before?.bannerUrl) await readPicture(context, bannerUrl, 'bannerUrl');
  for (const [index, { url }] of brochures.entries()) {
    const isNew = !before?.brochures.some((kept) => kept.url === url);
    if (isNew && !(await findMedia(context, url)))
      throw invalid({ [`brochures.${index}.url`]: 'Upload the file first.' });
  }
  if (logoUrl === undefined || logoUrl === before?.logoUrl) return {};
  return { logoLook: logoUrl === null ? null : await measureLogo(await readPicture(context, logoUrl, 'logoUrl')) };
}

function announce(context: Context, { id, eventId }: SponsorRow): void {
  context.markStale(`event:${eventId}`, `/events/${eventId}/sponsor*`, `/sponsors/${id}`);
}

const uploadsOf = ({ logoUrl, bannerUrl, brochures }: SponsorRow): (string | null)[] => [
  logoUrl,
  bannerUrl,
  ...brochures.map(({ url }) => url),
];

export async function createSponsor(
  context: Context,
  eventId: string,
  fields: Parsed<'POST /events/:id/sponsors', 'body'>,
): Promise<SponsorRow> {
  const { repUserIds, repEmails, ...page } = fields;
  const look = await checkUploads(context, fields);
  const event = await lockEvent(context, eventId);
  const sponsor = only(
    await context.db
      .insert(sponsors)
      .values({ ...page, ...look, eventId })
      .returning(),
  );
  const team = await namedRepresentatives(context, { repUserIds, repEmails });
  if (team) await setRepresentatives(context, event, sponsor, team);
  await settlePlacements(context, eventId);
  announce(context, sponsor);
  return sponsor;
}

export async function changeSponsor(request: Request<'PATCH /sponsors/:id'>): Promise<Result<'PATCH /sponsors/:id'>> {
  const { db, body, user, params } = request;
  const { repUserIds, repEmails, ...page } = body;
  const [before] = await db.select().from(sponsors).where(eq(sponsors.id, params.id)).for('no key update');
  if (!before) throw notFound();
  const team = await namedRepresentatives(request, { repUserIds, repEmails });
  const current = (await db.select().from(sponsorReps).where(eq(sponsorReps.sponsorId, before.id))).map(
    (row) => row.userId,
  );
  const changesTeam = team && (team.length !== current.length || team.some((id) => !current.includes(id)));
  if (user.role !== 'organizer' && (changesTeam || (page.tier ?? before.tier) !== before.tier))
    throw forbidden('Only an organizer can change the tier or the representatives.');

  const values = { name: before.name, ...page, ...(await checkUploads(request, body, before)) };
  const sponsor = only(await db.update(sponsors).set(values).where(eq(sponsors.id, before.id)).returning());
  await removeUnusedMedia(request, uploadsOf(before));
  if (changesTeam) await setRepresentatives(request, request.event, sponsor, team);
  if (sponsor.name !== before.name) request.markStale(current, '/me');
  announce(request, sponsor);
  return presentPage(request, sponsor, user);
}

export async function removeSponsor(request: Request<'DELETE /sponsors/:id'>): Promise<Result<'DELETE /sponsors/:id'>> {
  const { db, params } = request;
  const event = await lockEvent(request, request.event.id);
  const [sponsor] = await db.select().from(sponsors).where(eq(sponsors.id, params.id)).for('update');
  if (!sponsor) throw notFound();
  await setRepresentatives(request, event, sponsor, []);
  await db.delete(sponsors).where(eq(sponsors.id, sponsor.id));
  await removeUnusedMedia(request, uploadsOf(sponsor));
  await settlePlacements(request, event.id);
  announce(request, sponsor);
  return {};
}
