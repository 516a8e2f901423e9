import { create, type Font } from 'fontkit';
import * as harfBuzz from 'harfbuzzjs';
import { toSfnt } from 'woff2sfnt-sfnt2woff';

const codePointsOf = (text: string): number[] => Array.from(text, (character) => character.codePointAt(0) ?? 0);

/**
 * What each glyph is copied and searched as. A letter's plain glyph stands for that letter, and the first other glyph
 * of a cluster for the letters that are left.
 */
function lettersOf(font: Font, text: string, glyphs: harfBuzz.GlyphInfo[]): number[][] {
  const starts = [...new Set(glyphs.map(({ cluster }) => cluster))].sort((a, b) => a - b);
  const left = new Map(starts.map((start, index) => [start, codePointsOf(text.slice(start, starts[index + 1]))]));
  return glyphs
    .map(({ codepoint: id, cluster }) => {
      const letters = left.get(cluster) ?? [];
      const at = letters.findIndex((letter) => font.glyphForCodePoint(letter).id === id);
      return { letters, own: at < 0 ? undefined : letters.splice(at, 1) };
    })
    .map(({ letters, own }) => own ?? letters.splice(0));
}

/**
 * A font for pdfkit whose glyphs HarfBuzz chooses and places, as it does in browsers and on Android. fontkit's own
 * layout misplaces marks and conjuncts in the scripts of South and Southeast Asia.
 */
export function shapingFont(woff: Buffer): Font {
  const sfnt = toSfnt(woff);
  const font = create(sfnt) as Font;
  const shaper = new harfBuzz.Font(new harfBuzz.Face(new harfBuzz.Blob(sfnt)));
  const buffer = new harfBuzz.Buffer();

  function layout(text: string, features: Record<string, boolean> = {}): object {
    buffer.reset();
    buffer.addText(text);
    buffer.guessSegmentProperties();
    buffer.setFlags(harfBuzz.BufferFlag.REMOVE_DEFAULT_IGNORABLES);
    const switches = Object.entries(features).map(([tag, on]) => new harfBuzz.Feature(tag, Number(on)));
    harfBuzz.shape(shaper, buffer, switches);
    const glyphs = buffer.getGlyphInfos();
    const letters = lettersOf(font, text, glyphs);
    const positions = buffer.getGlyphPositions();
    return {
      glyphs: glyphs.map(({ codepoint: id }, index) => ({
        id,
        advanceWidth: font.getGlyph(id).advanceWidth,
        codePoints: letters[index],
      })),
      positions,
      // Read after pdfkit has scaled the positions in place.
      get advanceWidth() {
        return positions.reduce((sum, { xAdvance }) => sum + xAdvance, 0);
      },
    };
  }
  return Object.assign(font, { layout });
}
