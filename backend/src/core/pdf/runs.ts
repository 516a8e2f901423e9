import bidiFactory from 'bidi-js';
import { type Face, faceFor, LATIN } from './fonts';

const bidi = bidiFactory();
const segmenter = new Intl.Segmenter('en', { granularity: 'grapheme' });

/** Text that one font draws in one direction. */
export interface Run {
  text: string;
  face: Face;
}

interface LevelledRun extends Run {
  /** The Unicode embedding level: odd is right to left. */
  level: number;
  joins: boolean;
}

export function graphemes(text: string): string[] {
  return Array.from(segmenter.segment(text), ({ segment }) => segment);
}

/** A letter whose marks no single font holds is drawn piece by piece. What no font holds shows as a replacement sign. */
function drawable(grapheme: string): Run[] {
  const face = faceFor(grapheme);
  if (face) return [{ text: grapheme, face }];
  const characters = [...grapheme];
  return characters.length > 1 ? characters.flatMap(drawable) : [{ text: '\uFFFD', face: LATIN }];
}

/** Rule L2 of the Unicode bidirectional algorithm, over whole runs. */
function visualOrder(runs: LevelledRun[], level = 0): LevelledRun[] {
  const groups: LevelledRun[][] = [];
  for (const run of runs) {
    const group = groups.at(-1);
    if (run.level > level && group?.[0] && group[0].level > level) group.push(run);
    else groups.push([run]);
  }
  if (level % 2 === 1) groups.reverse();
  return groups.flatMap((group) => (group[0]?.level === level ? group : visualOrder(group, level + 1)));
}

/**
 * One line as runs from left to right. The font engine joins and reverses a run of Arabic or Hebrew letters itself,
 * but would reverse Arabic digits too and leaves punctuation as it is, so each of those is a run of its own.
 */
export function runsOf(line: string): Run[] {
  if (/^[ -~À-ÿ]*$/.test(line)) return [{ text: line, face: LATIN }];
  const { levels } = bidi.getEmbeddingLevels(line);
  const runs: LevelledRun[] = [];
  for (const { segment, index } of segmenter.segment(line)) {
    const level = levels[index] ?? 0;
    const backwards = level % 2 === 1;
    const joins = backwards ? /^\p{L}/u.test(segment) : !/\p{Script=Arabic}/u.test(segment);
    for (const { text, face } of drawable((backwards && bidi.getMirroredCharacter(segment)) || segment)) {
      const last = runs.at(-1);
      if (joins && last?.joins && last.face === face && last.level === level) last.text += text;
      else runs.push({ text, face, level, joins });
    }
  }
  return visualOrder(runs);
}
