import sharp from 'sharp';

/** A plain JPEG to upload. */
export function picture(width = 60, height = 40, background = 'teal'): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 3, background } })
    .jpeg()
    .toBuffer();
}
