import type { LogoLook } from '@event-companion/contract';
import sharp from 'sharp';

const SAMPLE_SIDE = 64;
const PALE = 215;

/** Measures a stored logo once, so that every screen can size it and choose its ground before it has loaded. */
export async function measureLogo(picture: Buffer): Promise<LogoLook> {
  const { width, height } = await sharp(picture).metadata();
  const pixels = await sharp(picture)
    .resize(SAMPLE_SIDE, SAMPLE_SIDE, { fit: 'fill' })
    .toColourspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer();
  let [ink, paleInk] = [0, 0];
  for (let at = 0; at < pixels.length; at += 4) {
    const [red = 0, green = 0, blue = 0, alpha = 0] = pixels.subarray(at, at + 4);
    ink += alpha / 255;
    if (0.2126 * red + 0.7152 * green + 0.0722 * blue > PALE) paleInk += alpha / 255;
  }
  const hasClearGround = ink < 0.98 * SAMPLE_SIDE ** 2;
  return { ratio: width / height, needsDarkGround: hasClearGround && paleInk > ink / 2 };
}
