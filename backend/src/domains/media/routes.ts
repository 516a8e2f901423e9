import { randomUUID } from 'node:crypto';
import { extname } from 'node:path';
import { mediaUrl } from '@event-companion/contract';
import { keptWidth } from '@event-companion/contract/shared/media';
import { fileTypeFromBuffer } from 'file-type';
import { type Domain, handle, type Request, type Result, type Upload } from '../../core/domain';
import { notFound } from '../../core/refusal';
import { checkAllowance } from './allowance';
import { shrink, toStoredPicture } from './pictures';
import { findMedia, sizedName, urlOf } from './public';
import { media } from './tables';

interface Stored {
  bytes: Buffer;
  extension: string;
  type: string;
  downloadName: string | null;
  width: number | null;
  height: number | null;
}

/** A document is kept as it came. It is only ever sent as a download, so it cannot run as a page. */
async function asDocument({ name, bytes }: Upload): Promise<Stored> {
  const sniffed = await fileTypeFromBuffer(bytes).catch(() => undefined);
  const extension = /^\.([a-z0-9]{2,5})$/.exec(extname(name).toLowerCase())?.[1] ?? 'bin';
  const type = sniffed && !sniffed.mime.endsWith('/xml') ? sniffed.mime : 'application/octet-stream';
  const downloadName = name.replace(/\p{Cc}/gu, '').slice(-200) || `file.${extension}`;
  return { bytes, extension, type, downloadName, width: null, height: null };
}

async function storeUpload(request: Request<'POST /media'>): Promise<Result<'POST /media'>> {
  const { db, now, query, upload, user, services } = request;
  await services.limits.spend('upload', user.id);
  const kind =
    query.kind ??
    ((await fileTypeFromBuffer(upload.bytes).catch(() => undefined))?.ext === 'pdf' ? 'document' : 'picture');
  const { bytes, extension, ...facts }: Stored =
    kind === 'document'
      ? await asDocument(upload)
      : { ...(await toStoredPicture(upload.bytes, kind)), extension: 'webp', type: 'image/webp', downloadName: null };
  await checkAllowance(request, user, bytes.length);
  const name = `${randomUUID()}.${extension}`;
  await services.files.write(name, bytes);
  try {
    await db.insert(media).values({ ...facts, name, uploaderId: user.id, sizeBytes: bytes.length, createdAt: now });
  } catch (error) {
    // Nothing would ever remove a file that has no row, as when the account was deleted during the upload.
    await services.files.remove(name);
    throw error;
  }
  return { ...facts, url: urlOf(name), sizeBytes: bytes.length };
}

async function sendMedia(request: Request<'GET /media/:name'>): Promise<Result<'GET /media/:name'>> {
  const { files } = request.services;
  const url = urlOf(request.params.name);
  const row = mediaUrl.safeParse(url).success ? await findMedia(request, url) : undefined;
  if (!row) throw notFound();
  const width = request.query.w && row.width ? keptWidth(request.query.w) : undefined;
  const reply = { type: row.type, name: row.downloadName ?? undefined, immutable: true };

  const kept = await files.read(width ? sizedName(row.name, width) : row.name);
  if (kept) return { ...reply, bytes: kept };
  const full = width && (await files.read(row.name));
  if (!full) throw notFound();
  const bytes = await shrink(full, width);
  await files.write(sizedName(row.name, width), bytes);
  return { ...reply, bytes };
}

export const mediaDomain: Domain = {
  handlers: [handle('POST /media', storeUpload, { inTransaction: false }), handle('GET /media/:name', sendMedia)],
};
