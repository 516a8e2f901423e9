import sharp from 'sharp';
import { makePdf, pdfColors } from '../../core/pdf';
import { LATIN } from '../../core/pdf/fonts';
import type { Member } from './people';
import { chance, nth } from './stage';

const PALETTES = [
  { ground: '#10464D', middle: '#2E7775', glow: '#EB8C85', pale: '#FFF3D6' },
  { ground: '#22385A', middle: '#4F74A0', glow: '#F2B75E', pale: '#E9F1FA' },
  { ground: '#4A2D52', middle: '#86648C', glow: '#9BD6CE', pale: '#FBEFF3' },
  { ground: '#57331F', middle: '#B06B3F', glow: '#F6D488', pale: '#FFF6E8' },
];
type Palette = (typeof PALETTES)[number];

const times = (count: number, draw: (index: number) => string): string =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');

const rect = (x: number, y: number, width: number, height: number, fill: string, radius = 0): string =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;

const disc = (x: number, y: number, radius: number, fill: string): string =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;

/** Head and shoulders, from the centre of the head. */
const figure = (x: number, y: number, size: number, clothes: string, skin = clothes): string =>
  rect(x - size * 1.6, y + size * 1.15, size * 3.2, size * 6, clothes, size * 1.4) + disc(x, y, size, skin);

const SKIN = ['#F0C8A4', '#8D5A3B', '#D9A273', '#5E3B28'];

/** Each is drawn on 960 by 600. */
const SCENES = {
  skyline: ({ ground, middle, glow, pale }: Palette, seed: number): string =>
    rect(0, 0, 960, 600, middle) +
    disc(560 + chance(seed) * 240, 250, 110, glow) +
    times(12, (index) => {
      const top = 220 + chance(seed, index) * 170;
      const lit = (pane: number): string =>
        chance(seed, index, pane) < 0.4
          ? rect(index * 80 + 14 + (pane % 3) * 19, top + 18 + Math.floor(pane / 3) * 26, 10, 13, pale)
          : '';
      return rect(index * 80, top, 76, 600, ground) + times(12, lit);
    }) +
    rect(0, 500, 960, 100, ground) +
    times(9, (index) => rect(chance(index, seed) * 860, 520 + index * 8, 100, 3, middle, 2)),
  hall: ({ ground, middle, glow, pale }: Palette, seed: number): string =>
    rect(0, 0, 960, 600, middle) +
    rect(300, 70, 520, 270, pale, 10) +
    times(6, (index) => {
      const height = 40 + index * 20 + chance(seed, index) * 60;
      return rect(350 + index * 72, 305 - height, 48, height, index === 5 ? glow : middle, 4);
    }) +
    figure(180, 230, 24, glow, nth(SKIN, seed)) +
    rect(130, 310, 100, 100, ground, 6) +
    rect(0, 400, 960, 12, pale) +
    times(20, (index) =>
      figure(
        (index % 10) * 100 + (index < 10 ? 10 : 60),
        (index < 10 ? 450 : 530) + chance(index, seed) * 16,
        30,
        ground,
      ),
    ),
  foyer: ({ ground, middle, glow, pale }: Palette, seed: number): string =>
    rect(0, 0, 960, 600, pale) +
    times(4, (index) => rect(60 + index * 225, 60, 165, 420, `${middle}44`, 82)) +
    times(6, (index) =>
      figure(
        110 + index * 148,
        300 + chance(seed, index) * 50,
        38,
        nth([ground, glow, middle], index + seed),
        nth(SKIN, index + seed),
      ),
    ) +
    rect(0, 530, 960, 70, ground),
};
export type Scene = keyof typeof SCENES;

async function upload(by: Member, kind: 'picture' | 'logo', size: [number, number], shapes: string): Promise<string> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size[0]}" height="${size[1]}">${shapes}</svg>`;
  // The server would draw an SVG at its largest size, which is slow.
  const content = await sharp(Buffer.from(svg)).png({ compressionLevel: 1 }).toBuffer();
  return (await by.call('POST /media', { query: { kind }, file: { name: `${kind}.png`, content } })).url;
}

export function uploadScene(by: Member, scene: Scene, seed: number): Promise<string> {
  return upload(by, 'picture', [960, 600], SCENES[scene](nth(PALETTES, seed), seed));
}

export function uploadPortrait(by: Member, seed: number): Promise<string> {
  const { ground, glow } = nth(PALETTES, seed + Math.floor(seed / 4));
  const hair = disc(120, 92, 50, nth(['#3A2A22', '#1E1B1A', '#8A8580'], seed));
  return upload(
    by,
    'picture',
    [240, 240],
    rect(0, 0, 240, 240, glow) + hair + figure(120, 108, 46, ground, nth(SKIN, seed)),
  );
}

/** Each fills 100 by 100. */
const MARKS = {
  peak: '<path d="M0 92 38 8l24 50 12-22 26 56z"/>',
  ring: '<path fill-rule="evenodd" d="M50 2a48 48 0 1 0 .1 0zm0 26a22 22 0 1 1-.1 0z"/>',
  bars: '<path d="M0 8h58v22H0zm20 31h62v22H20zm24 31h56v22H44z"/>',
  leaf: '<path d="M4 96C4 36 36 4 96 4c0 60-32 92-92 92z"/>',
  tiles: '<path d="M2 2h44v44H2zm52 52h44v44H54zM54 2a44 44 0 0 1 44 44H54zM2 54h44v44A44 44 0 0 1 2 54z"/>',
  arrow: '<path d="M0 6h34l36 44-36 44H0l36-44zm48 0h16l36 44-36 44H48l36-44z"/>',
};

export interface Logo {
  mark: keyof typeof MARKS;
  ink: string;
  /** The name goes under the mark, and not beside it. */
  stacked?: boolean;
}

/** The name is drawn as outlines, so the logo needs no font on this machine. */
export function uploadLogo(by: Member, name: string, { mark, ink, stacked }: Logo): Promise<string> {
  const font = LATIN.font(true);
  const scale = 84 / font.unitsPerEm;
  let advance = 0;
  const letters = font.layout(name).glyphs.map((glyph) => {
    const outline = `<path transform="translate(${advance})" d="${font.getGlyph(glyph.id).path.toSVG()}"/>`;
    advance += glyph.advanceWidth;
    return outline;
  });
  const width = Math.ceil(advance * scale);
  const [markAt, nameAt] = stacked ? [`${width / 2 - 90} 10) scale(2`, '10 300'] : ['10 10', '132 90'];
  const shapes = `<g fill="${ink}"><g transform="translate(${markAt})">${MARKS[mark]}</g><g transform="translate(${nameAt}) scale(${scale} ${-scale})">${letters.join('')}</g></g>`;
  return upload(by, 'logo', stacked ? [width + 20, 330] : [width + 142, 120], shapes);
}

export async function uploadLeaflet(by: Member, title: string, paragraphs: string[]): Promise<string> {
  const { bytes } = await makePdf({ name: title }, (pdf) => {
    let y = pdf.band(title) + 36;
    for (const text of paragraphs)
      y = pdf.text(text, { ...pdf.column, y, size: 14, lines: 6, color: pdfColors.teal }) + 16;
  });
  const file = { name: `${title}.pdf`, content: bytes };
  return (await by.call('POST /media', { query: { kind: 'document' }, file })).url;
}
