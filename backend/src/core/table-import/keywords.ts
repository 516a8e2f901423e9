import { fold } from '@event-companion/contract/shared/search';

/** A list of known words, written as one text. */
export const words = (list: string): string[] => list.split(', ');

/** A cell that holds one of a few known words, without what typing adds: `General.` and `ＧＥＮＥＲＡＬ` are `general`. */
export function keyword(cell: string): string {
  return fold(cell)
    .replace(/\s+/g, ' ')
    .replace(/ ?[.,;!。]$/, '');
}

/** For a column of labels, such as rooms: gives each the spelling that the column uses most, or else first. */
export function commonSpelling(column: string[]): (cell: string) => string {
  // Unlike in `keyword`, accents and hyphens count: they can be all that tells two labels apart.
  const keyOf = (cell: string): string => cell.normalize('NFKC').toLowerCase().replace(/\.$/, '');
  const uses = new Map<string, number>();
  for (const cell of column) uses.set(cell, (uses.get(cell) ?? 0) + 1);
  const spellings = new Map<string, string>();
  for (const [cell] of [...uses].sort((a, b) => b[1] - a[1])) {
    if (!spellings.has(keyOf(cell))) spellings.set(keyOf(cell), cell);
  }
  return (cell) => spellings.get(keyOf(cell)) ?? cell;
}
