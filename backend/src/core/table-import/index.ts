import type { ColumnMapping, ImportProblem, TableLayout } from '@event-companion/contract';
import { MAX_IMPORT_COLUMNS, MAX_IMPORT_ROWS } from '@event-companion/contract/shared/tables';
import { fileTypeFromBuffer } from 'file-type';
import { invalid } from '../refusal';
import { forEachInTurns } from '../turns';
import { chosenColumns, commonWidth, findHeader, guessColumns, type ImportField } from './find-columns';
import { filledCount, type Reading, tooManyRows, TOP_ROWS, unreadable } from './grid';
import { csvReadings } from './read-csv';
import { xlsxReadings } from './read-xlsx';

export type { ImportField } from './find-columns';
export { cleanCell, oneLine, unreadable } from './grid';
export { commonSpelling, keyword, words } from './keywords';
export { decodeText } from './read-csv';

export interface TableRow<Field extends string> {
  /** The number that a spreadsheet shows beside the row. */
  row: number;
  /**
   * Trimmed text; empty for a blank cell or a field with no column. A workbook's date and time cells read
   * `2027-03-18`, `09:30` or `2027-03-18 09:30`, with seconds only if there are any. Midnight reads as the date alone.
   */
  cells: Record<Field, string>;
}

export interface Table<Field extends string> {
  rows: TableRow<Field>[];
  /** The fields that have a column. */
  mapped: Set<Field>;
  /** Rows that were left out of `rows`, and in a preview the required fields that have no column. */
  problems: ImportProblem[];
  layout: TableLayout;
}

async function readingsOf(bytes: Buffer): Promise<Reading[]> {
  const kind = (await fileTypeFromBuffer(bytes).catch(() => undefined))?.ext;
  if (kind === 'xlsx' || kind === 'xlsm' || kind === 'zip') return xlsxReadings(bytes);
  if (kind === 'cfb')
    throw unreadable('This is an old (.xls) or password-protected workbook. Save it as .xlsx without a password.');
  if (kind && ['ods', 'pdf', 'docx', 'png', 'jpg'].includes(kind))
    throw unreadable(`This is a .${kind} file. Save the table as .xlsx or "CSV UTF-8".`);
  return csvReadings(bytes);
}

/** A, B, … Z, AA */
function columnLetters(index: number): string {
  return (index >= 26 ? columnLetters(Math.floor(index / 26) - 1) : '') + String.fromCharCode(65 + (index % 26));
}

/**
 * Reads a CSV or XLSX file into rows by field. The separator, the sheet and the header are those that name the most
 * fields. A required field without a column is a refusal, except in a preview, where the person can still choose one.
 */
export async function readTable<Field extends string>(
  bytes: Buffer,
  fields: Record<Field, ImportField>,
  { mapping, dryRun }: { mapping?: ColumnMapping; dryRun?: boolean } = {},
): Promise<Table<Field>> {
  const judged = [];
  for (const reading of await readingsOf(bytes)) {
    const top = reading.top.map((cells) => cells.slice(0, MAX_IMPORT_COLUMNS));
    const header = await findHeader(top, fields, mapping);
    judged.push({ ...reading, ...header, width: reading.sheet ? 0 : commonWidth(top) });
  }
  const [best] = judged.sort((a, b) => b.named - a.named || b.width - a.width);
  const grid = (await best?.whole()) ?? [];
  if (!best || !grid.some(filledCount)) throw unreadable('The file has no rows.');

  const titles = grid[best.index] ?? [];
  const repeatsHeader = (cells: string[]): boolean => cells.every((cell, column) => cell === (titles[column] ?? ''));
  const body = grid
    .map((cells, index) => ({ row: index + 1, cells }))
    .slice(best.index + 1)
    .filter(({ cells }) => filledCount(cells) > 0 && !repeatsHeader(cells));
  if (body.length > MAX_IMPORT_ROWS) throw tooManyRows();

  const sample = body.slice(0, TOP_ROWS).map(({ cells }) => cells);
  const width = Math.max(titles.length, sample.length > 2 || titles.length === 0 ? commonWidth(sample) : 0);
  const header = Array.from({ length: Math.min(width, MAX_IMPORT_COLUMNS) }, (_, column) => titles[column] ?? '');
  const positions = mapping ? chosenColumns(header, mapping, fields) : guessColumns(header, sample, fields);
  const entries = Object.entries<ImportField>(fields);
  const layout: TableLayout = {
    headerRow: best.index < 0 ? null : best.index + 1,
    sheet: best.sheet ?? null,
    columns: header.map((name, column) => ({
      name: name.slice(0, 80) || `Column ${columnLetters(column)}`,
      example: sample.find((cells) => cells[column])?.[column]?.slice(0, 80) ?? '',
    })),
    fields: entries.map(([key, { label, required = false }]) => ({
      key,
      label,
      required,
      column: positions.get(key) ?? null,
    })),
  };
  const table: Table<Field> = { rows: [], mapped: new Set(positions.keys()) as Set<Field>, problems: [], layout };

  const missing = layout.fields.filter(({ required, column }) => required && column === null);
  if (missing.length > 0) {
    const message = `No column was found for ${missing.map(({ label }) => `"${label}"`).join(' or ')}. Choose the column, or name it so in the header.`;
    if (!dryRun) throw invalid({ mapping: message });
    return { ...table, problems: [{ row: layout.headerRow ?? 1, message }] };
  }

  await forEachInTurns(body, ({ row, cells }) => {
    if (filledCount(cells.slice(width)) > 0) {
      const message =
        'This row has more cells than the header. Put quotation marks around text that holds the separator.';
      table.problems.push({ row, message });
    } else {
      const values = entries.map(([field]) => [field, cells[positions.get(field) ?? -1] ?? '']);
      table.rows.push({ row, cells: Object.fromEntries(values) as Record<Field, string> });
    }
  });
  return table;
}
