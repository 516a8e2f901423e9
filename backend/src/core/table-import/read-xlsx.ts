import { unzipSync, zipSync } from 'fflate';
import type { Sheet } from 'read-excel-file/node';
import { onOwnThread } from '../own-thread';
import { Refusal } from '../refusal';
import { forEachInTurns, mapInTurns } from '../turns';
import { cleanCell, filledCount, type Grid, type Reading, TOP_ROWS, unreadable } from './grid';

const MAX_UNPACKED_MB = 50;
const MAX_CELLS = 5_000_000;
const EXCEL_ROWS = 1_048_576;
const PLACED_TAG = /<[^<>]*?\sr\s*=\s*["']([A-Z]*)(\d+)["'][^<>]*>/g;
const READ_WORKBOOK = '(read, bytes) => read(Buffer.from(bytes))';

/** The reader fills in every cell up to the furthest one, so a single far-off value could use all memory. */
async function cellsSpanned(xml: string): Promise<number> {
  let [rows, columns, lastRow] = [0, 0, 0];
  await forEachInTurns(xml.matchAll(PLACED_TAG), ([tag, letters = '', digits]) => {
    lastRow = Math.max(lastRow, Number(digits));
    if (tag.endsWith('/>') || !letters) return;
    const column = [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0);
    [rows, columns] = [Math.max(rows, Number(digits)), Math.max(columns, column)];
  });
  return lastRow > EXCEL_ROWS ? Infinity : lastRow + rows * columns;
}

/** The workbook packed anew from parts of known size, since the reader unpacks without a limit. */
async function bounded(bytes: Buffer): Promise<Uint8Array> {
  let unpacked = 0;
  const parts = unzipSync(bytes, {
    filter({ name, size, originalSize }) {
      if (!/\.(xml|rels)$/.test(name)) return false;
      unpacked += Math.max(size, originalSize);
      if (unpacked <= MAX_UNPACKED_MB * 1024 * 1024) return true;
      throw unreadable(`The workbook unpacks to more than ${MAX_UNPACKED_MB} MB. Save the sheet alone, or as CSV.`);
    },
  });
  let cells = 0;
  for (const part of Object.values(parts)) cells += await cellsSpanned(Buffer.from(part).toString());
  if (cells > MAX_CELLS)
    throw unreadable('The workbook has values far below or beside its table. Copy the table to a new workbook.');
  return zipSync(parts, { level: 0 });
}

/** A spreadsheet's dates have no zone, and a time alone is kept as a fraction of its day zero, in 1899 or 1904. */
function dateText(date: Date): string {
  if (Number.isNaN(date.getTime())) return '#DATE!';
  const [day = '', clock = ''] = new Date(Math.round(date.getTime() / 1000) * 1000).toISOString().split('T');
  const time = clock.slice(0, 8).replace(/:00$/, '');
  if (day < '1905') return time;
  return time === '00:00' ? day : `${day} ${time}`;
}

function cellText(value: unknown): string {
  return value instanceof Date ? dateText(value) : cleanCell(String(value ?? ''));
}

export async function xlsxReadings(bytes: Buffer): Promise<Reading[]> {
  try {
    const sheets: { sheet: string; grid: Grid }[] = [];
    for (const { sheet, data } of await onOwnThread<Sheet[]>(
      'read-excel-file/node',
      READ_WORKBOOK,
      await bounded(bytes),
    )) {
      const grid = await mapInTurns(data, (cells) => cells.map(cellText));
      if (grid.some(filledCount)) sheets.push({ sheet, grid });
    }
    return sheets.map(({ sheet, grid }) => ({
      sheet: sheets.length > 1 ? sheet : undefined,
      top: grid.slice(0, TOP_ROWS),
      whole: async () => grid,
    }));
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw unreadable('The file is damaged, or is not an Excel workbook. Save it again as .xlsx or "CSV UTF-8".');
  }
}
