import type { ColumnMapping } from '@event-companion/contract';
import { fold } from '@event-companion/contract/shared/search';
import { invalid } from '../refusal';
import { mapInTurns } from '../turns';
import { filledCount, type Grid } from './grid';

export interface ImportField {
  label: string;
  /** Other headers that mean this field, best first. Case, accents, spaces and punctuation do not count. */
  aliases?: string[];
  required?: boolean;
  /** Recognises the field's values, to find its column when no header names it. */
  looksLike?: (cell: string) => boolean;
}

type Fields = Record<string, ImportField>;

/** Column positions by field. */
export type Positions = Map<string, number>;

const headerKey = (text: string): string => fold(text).replace(/[^\p{L}\p{N}]/gu, '');

/** `E-mail (required)` names the same field as `E-mail`, unless another header is just that. */
function namedColumns(header: string[], fields: Fields): Positions {
  const positions: Positions = new Map();
  for (const keys of [header.map(headerKey), header.map((cell) => headerKey(cell.replace(/[([].*/s, '')))]) {
    for (const [field, { label, aliases = [] }] of Object.entries(fields)) {
      const taken = [...positions.values()];
      const column = [label, ...aliases, field]
        .map((name) => keys.indexOf(headerKey(name)))
        .find((index) => index >= 0 && !taken.includes(index));
      if (column !== undefined && !positions.has(field)) positions.set(field, column);
    }
  }
  return positions;
}

export function commonWidth(grid: Grid): number {
  const counts = new Map<number, number>();
  for (const cells of grid) if (filledCount(cells)) counts.set(cells.length, (counts.get(cells.length) ?? 0) + 1);
  return [...counts].sort((a, b) => b[1] - a[1] || a[0] - b[0])[0]?.[0] ?? 0;
}

export interface Header {
  /** The header's place in the grid; -1 when the file starts with data. */
  index: number;
  /** How many fields it names. */
  named: number;
}

/** The row that names the most fields. Where none names any, the first of the fullest rows above the data. */
export async function findHeader(top: Grid, fields: Fields, mapping: ColumnMapping = {}): Promise<Header> {
  const asked = Object.values(mapping).flatMap((column) => (typeof column === 'string' ? headerKey(column) : []));
  const isData = (cells: string[]): boolean =>
    Object.values(fields).some(({ looksLike }) => looksLike && cells.some(looksLike));
  const scores = await mapInTurns(top, (cells) =>
    isData(cells)
      ? 0
      : namedColumns(cells, fields).size + cells.filter((cell) => cell && asked.includes(headerKey(cell))).length,
  );
  const named = Math.max(0, ...scores);
  if (named > 0) return { index: scores.indexOf(named), named };
  const firstData = top.findIndex(isData);
  const filled = (firstData < 0 ? top : top.slice(0, firstData)).map(filledCount);
  return { index: filled.indexOf(Math.max(1, ...filled)), named };
}

export function guessColumns(header: string[], sample: Grid, fields: Fields): Positions {
  const positions = namedColumns(header, fields);
  for (const [field, { looksLike }] of Object.entries(fields)) {
    if (!looksLike || positions.has(field)) continue;
    const fitting = header
      .map((_, column) => column)
      .filter((column) => sample.filter((cells) => looksLike(cells[column] ?? '')).length > sample.length / 2);
    // Between two columns that both fit, the person chooses.
    if (fitting.length === 1 && fitting[0] !== undefined) positions.set(field, fitting[0]);
  }
  return positions;
}

export function chosenColumns(header: string[], mapping: ColumnMapping, fields: Fields): Positions {
  const positions: Positions = new Map();
  for (const [field, chosen] of Object.entries(mapping)) {
    if (!Object.hasOwn(fields, field))
      throw invalid({ mapping: `"${field}" is not a field. The fields are ${Object.keys(fields).join(', ')}.` });
    if (chosen === null || chosen === '') continue;
    const column = typeof chosen === 'number' ? chosen : header.map(headerKey).indexOf(headerKey(chosen));
    if (header[column] === undefined) throw invalid({ mapping: `The file has no column "${chosen}".` });
    positions.set(field, column);
  }
  return positions;
}
