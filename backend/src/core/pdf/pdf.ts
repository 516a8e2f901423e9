import PDFDocument from 'pdfkit';
import { nextTurn } from '../turns';
import QRCode from 'qrcode';
import { pdfColors } from './colors';
import { type Face, LATIN } from './fonts';
import { graphemes, runsOf } from './runs';

/** Lengths are points, from the top left corner. */
export interface TextBox {
  x: number;
  y: number;
  width: number;
  size?: number;
  /** The text shrinks as far as this to fit. It keeps its size unless this is given. */
  minSize?: number;
  /** The most lines to wrap onto; one unless given. What still does not fit ends in an ellipsis. */
  lines?: number;
  bold?: boolean;
  color?: string;
  align?: 'left' | 'center' | 'right';
}

const LINE_HEIGHT = 1.35;
const QUIET_MODULES = 4;
/** Noto draws letters such as ị in two parts, which would then be copied and searched as two characters. */
const WHOLE_LETTERS = { ccmp: false } as unknown as PDFKit.Mixins.OpenTypeFeatures[];

/** A document being drawn. Shapes go straight onto `doc`; all text goes through `text`, which chooses the fonts. */
export class Pdf {
  readonly doc: PDFKit.PDFDocument;
  readonly margin = 48;

  constructor(title: string, landscape: boolean) {
    this.doc = new PDFDocument({ size: 'A4', layout: landscape ? 'landscape' : 'portrait', margin: 0, font: '' });
    this.doc.info.Title = title;
  }

  get width(): number {
    return this.doc.page.width;
  }

  get height(): number {
    return this.doc.page.height;
  }

  /** The `x` and `width` of the space between the margins. */
  get column(): { x: number; width: number } {
    return { x: this.margin, width: this.width - 2 * this.margin };
  }

  /** Starts a page, after letting other requests run. */
  async addPage(): Promise<void> {
    await nextTurn();
    this.doc.addPage();
  }

  /** Draws text in any script, and returns the `y` just below it. */
  text(content: string, box: TextBox): number {
    const { bold = false, align = 'left', color = pdfColors.text } = box;
    const { lines, size } = this.#fit(content, box);
    this.doc.fillColor(color);
    for (const [index, line] of lines.entries()) {
      const spare = align === 'left' ? 0 : box.width - this.#measure(line, bold) * size;
      let x = box.x + (align === 'center' ? spare / 2 : spare);
      const baseline = box.y + (index * LINE_HEIGHT + 1) * size;
      for (const { text, face } of runsOf(line)) {
        const features = face !== LATIN && /^\p{Script=Latin}+$/u.test(text) ? WHOLE_LETTERS : undefined;
        this.#use(face, bold, size).text(text, x, baseline, { lineBreak: false, baseline: 'alphabetic', features });
        x += this.doc.widthOfString(text);
      }
    }
    return box.y + lines.length * LINE_HEIGHT * size;
  }

  /** A vector QR code. `size` includes its white margin. */
  qr(value: string, { x, y, size }: { x: number; y: number; size: number }): void {
    const { modules } = QRCode.create(value, { errorCorrectionLevel: 'M' });
    const side = modules.size + 2 * QUIET_MODULES;
    this.doc.save().translate(x, y);
    this.doc.scale(size / side);
    this.doc.rect(0, 0, side, side).fill(pdfColors.white);
    for (let row = 0; row < modules.size; row++)
      for (let column = 0; column < modules.size; column++)
        if (modules.get(row, column)) this.doc.rect(column + QUIET_MODULES, row + QUIET_MODULES, 1, 1);
    this.doc.fill(pdfColors.black).restore();
  }

  /** The teal band and coral stripe at the top of a page. Returns the `y` just below them. */
  band(title: string, subtitle?: string): number {
    const [height, stripe] = [subtitle ? 84 : 68, 8];
    this.doc.rect(0, 0, this.width, height).fill(pdfColors.teal);
    this.doc.rect(0, height, this.width, stripe).fill(pdfColors.coral);
    const style = { ...this.column, color: pdfColors.white };
    this.text(title, { ...style, y: 21, size: 20, minSize: 11, bold: true });
    if (subtitle) this.text(subtitle, { ...style, y: 50, size: 12, minSize: 8 });
    return height + stripe;
  }

  #use(face: Face, bold: boolean, size: number): PDFKit.PDFDocument {
    // pdfkit takes a parsed font, which saves parsing it for each document; its types do not say so.
    return this.doc.font(face.font(bold) as unknown as Buffer).fontSize(size);
  }

  /** The width of a line at size 1. */
  #measure(line: string, bold: boolean): number {
    return runsOf(line).reduce((sum, { text, face }) => sum + this.#use(face, bold, 1).widthOfString(text), 0);
  }

  #fit(content: string, box: TextBox): { lines: string[]; size: number } {
    const { width, size: fullSize = 11, minSize = fullSize, lines: most = 1, bold = false } = box;
    const paragraphs = (most > 1 ? content.split('\n') : [content]).map((paragraph) =>
      paragraph
        .normalize()
        .replace(/[\s\p{Cc}]+/gu, ' ')
        .trim(),
    );
    const widths = paragraphs.map((paragraph) => this.#measure(paragraph, bold));
    const total = widths.reduce((sum, each) => sum + each);
    // No wrapping can fit a larger size than the one that fills every line to its end.
    const largest = Math.max(minSize, Math.min(fullSize, Math.floor((4 * width * most) / total) / 4));
    for (let size = largest; ; size = Math.max(minSize, size * 0.93)) {
      const fits = (line: string): boolean => this.#measure(line, bold) * size <= width;
      const lines = paragraphs.flatMap((paragraph, index) =>
        (widths[index] ?? 0) * size <= width ? [paragraph] : wrap(paragraph, fits, most + 1),
      );
      if (lines.length <= most) return { lines, size };
      if (size > minSize) continue;
      const rest = graphemes(lines.slice(most - 1, most + 1).join(' '));
      const kept = rest.slice(
        0,
        longestStart(rest, (line) => fits(`${line}…`)),
      );
      return { lines: [...lines.slice(0, most - 1), `${kept.join('').trimEnd()}…`], size };
    }
  }
}

/** How many of the letters fit on a line; one at least. */
function longestStart(letters: string[], fits: (line: string) => boolean): number {
  let [low, high] = [1, letters.length];
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (fits(letters.slice(0, middle).join(''))) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** Breaks at spaces, and between letters where a line has none, as in Chinese. Stops after `limit` lines. */
function wrap(paragraph: string, fits: (line: string) => boolean, limit: number): string[] {
  const lines: string[] = [];
  let rest = graphemes(paragraph);
  while (rest.length > 0 && lines.length < limit) {
    const room = longestStart(rest, fits);
    const space = room < rest.length ? rest.lastIndexOf(' ', room) : -1;
    lines.push(rest.slice(0, space > 0 ? space : room).join(''));
    rest = rest.slice(space > 0 ? space + 1 : room);
  }
  return lines;
}
