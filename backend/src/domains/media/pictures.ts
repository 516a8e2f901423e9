import { MAX_PICTURE_SIDE } from '@event-companion/contract/shared/media';
import sharp from 'sharp';
import { invalid, Refusal, tooLarge } from '../../core/refusal';

const MAX_MEGAPIXELS = 110;
const LOGO_SIDE = 1000;

// Each picture is worked on once, so the cache would only hold memory.
sharp.cache(false);

export interface Picture {
  bytes: Buffer;
  width: number;
  height: number;
}

async function convert(upload: Buffer, kind: 'picture' | 'logo'): Promise<Picture> {
  const { format, width, height, hasAlpha } = await sharp(upload, { limitInputPixels: false }).metadata();
  if (width * height > MAX_MEGAPIXELS * 1e6) throw tooLarge(`The picture has more than ${MAX_MEGAPIXELS} megapixels.`);
  const side = kind === 'logo' ? LOGO_SIDE : MAX_PICTURE_SIDE;
  const density = format === 'svg' ? Math.min(100_000, Math.max(1, (72 * side) / Math.max(width, height))) : undefined;
  const upright = sharp(upload, { density }).timeout({ seconds: 20 }).autoOrient();
  // Only blank margins are cut: a logo on a coloured ground keeps all of it.
  const blank = hasAlpha ? 'transparent' : 'white';
  const { data, info } = await (kind === 'logo' ? upright.trim({ background: blank }) : upright)
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .webp({ quality: kind === 'logo' ? 92 : 82 })
    .toBuffer({ resolveWithObject: true });
  return { bytes: data, width: info.width, height: info.height };
}

/** Any picture, SVG included, as upright WebP pixels with no metadata, and so no location. Its type is read from its bytes. */
export async function toStoredPicture(upload: Buffer, kind: 'picture' | 'logo'): Promise<Picture> {
  try {
    return await convert(upload, kind);
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw invalid({ file: 'That file is not a picture we can read. Use JPEG, PNG, WebP, GIF or SVG.' });
  }
}

export function shrink(picture: Buffer, width: number): Promise<Buffer> {
  return sharp(picture).resize({ width, withoutEnlargement: true }).webp({ quality: 80 }).toBuffer();
}
