import { MAX_IMPORT_ROWS } from '@event-companion/contract/shared/tables';
import { invalid, type Refusal } from '../refusal';

/** Cells as text. A row's place is its number in a spreadsheet, less one, so blank rows are kept. */
export type Grid = string[][];

/** One way to read a file: a sheet of a workbook, or text split at one separator. */
export interface Reading {
  sheet?: string;
  /** Enough rows to find the header in. */
  top: Grid;
  whole: () => Promise<Grid>;
}

export const TOP_ROWS = 100;

export function unreadable(message: string): Refusal {
  return invalid({ file: message });
}

export function tooManyRows(): Refusal {
  return unreadable(`The file has more than ${MAX_IMPORT_ROWS.toLocaleString('en')} rows. Split it into several.`);
}

/** Drops what is invisible in a spreadsheet and would make equal values differ. */
export function cleanCell(text: string): string {
  return text
    .replace(/\r\n?/g, '\n')
    .replace(/[\u00a0\u202f]/g, ' ')
    .replace(/[\u200b\u2060\ufeff]/g, '')
    .normalize()
    .trim();
}

export function oneLine(text: string): string {
  return cleanCell(text).replace(/\s+/g, ' ');
}

export function filledCount(cells: string[]): number {
  return cells.filter(Boolean).length;
}
