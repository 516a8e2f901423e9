import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import type { Font } from 'fontkit';
import { shapingFont } from './shape';

const require = createRequire(import.meta.url);

const SCRIPTS = [
  ...['arabic', 'hebrew', 'thaana', 'armenian', 'georgian', 'ethiopic', 'thai', 'lao', 'khmer', 'myanmar'],
  ...['bengali', 'gujarati', 'gurmukhi', 'oriya', 'tamil', 'telugu', 'kannada', 'malayalam', 'sinhala', 'sc', 'kr'],
];

/** In order of preference. Noto Sans itself holds Devanagari, and the Chinese font also the Japanese scripts. */
const FAMILIES = ['noto-sans', ...SCRIPTS.map((script) => `noto-sans-${script}`), 'noto-serif-tibetan'];

/** Fontsource cuts each font into small files by code point, so a name costs a few kilobytes and not a whole font. */
export class Face {
  readonly #path: string;
  readonly #ranges: [first: number, last: number][];
  readonly #fonts = new Map<boolean, Font>();

  constructor(family: string, slice: string, ranges: string) {
    this.#path = `@fontsource/${family}/files/${family}-${slice.replace(/[[\]]/g, '')}`;
    this.#ranges = ranges.split(',').map((range) => {
      const [first = 0, last = first] = range
        .slice('U+'.length)
        .split('-')
        .map((hex) => parseInt(hex, 16));
      return [first, last];
    });
  }

  font(bold: boolean): Font {
    const font =
      this.#fonts.get(bold) ??
      shapingFont(readFileSync(require.resolve(`${this.#path}-${bold ? 700 : 400}-normal.woff`)));
    this.#fonts.set(bold, font);
    return font;
  }

  draws(codePoint: number): boolean {
    const listed = this.#ranges.some(([first, last]) => first <= codePoint && codePoint <= last);
    return listed && this.font(false).hasGlyphForCodePoint(codePoint);
  }
}

const faces = FAMILIES.flatMap((family) =>
  // As in CSS, where the slices come from, the last one listed wins.
  Object.entries(require(`@fontsource/${family}/unicode.json`) as Record<string, string>)
    .reverse()
    .map(([slice, ranges]) => new Face(family, slice, ranges)),
);

/** The first face that draws a whole letter with its marks. */
export function faceFor(grapheme: string): Face | undefined {
  const visible = grapheme.replace(/\p{Default_Ignorable_Code_Point}/gu, '');
  const codePoints = Array.from(visible, (character) => character.codePointAt(0) ?? 0);
  return faces.find((face) => codePoints.every((codePoint) => face.draws(codePoint)));
}

export const LATIN = faceFor('a') as Face;
