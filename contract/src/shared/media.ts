export const MAX_UPLOAD_BYTES = 25 * 1024 * 1024;

/** Pictures are stored at most this wide or high. */
export const MAX_PICTURE_SIDE = 2048;

export const PICTURE_WIDTHS = [128, 320, 800, 1280];

/** The kept size for a picture shown this many pixels wide; undefined means the full picture. */
export function keptWidth(pixels: number): number | undefined {
  return PICTURE_WIDTHS.find((width) => width >= pixels);
}
