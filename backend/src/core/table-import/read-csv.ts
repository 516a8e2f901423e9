import { Readable } from 'node:stream';
import { MAX_IMPORT_ROWS } from '@event-companion/contract/shared/tables';
import { getBOMEncoding } from '@exodus/bytes/encoding-lite.js';
import { CsvError, parse } from 'csv-parse';
import { nextTurn } from '../turns';
import { cleanCell, type Grid, type Reading, tooManyRows, TOP_ROWS, unreadable } from './grid';

const SEPARATORS = [',', ';', '\t', '|'];

/** Leaves room for a blank line after every row. */
const MAX_LINES = 3 * MAX_IMPORT_ROWS;
const SLICE_BYTES = 2048;

/** The apostrophe that an export puts before a cell that would otherwise run as a formula. */
const FORMULA_GUARD = /^'(?=[=+\-@\t\r＝＋－＠])/;

const NOT_UTF8 =
  'The file is not UTF-8 text, so its accented letters cannot be read safely. In Excel, save it as "CSV UTF-8" or as a workbook (.xlsx).';

/**
 * An upload as text, or a refusal that says how to save it. Excel's plain CSV does not say which code page it is in,
 * and the same byte is ñ in Spain and ń in Poland, so it is refused and not guessed at.
 */
export function decodeText(bytes: Buffer): string {
  try {
    const text = new TextDecoder(getBOMEncoding(bytes) ?? 'utf-8', { fatal: true }).decode(bytes);
    if (!text.includes('\0')) return text;
  } catch {
    // Refused below.
  }
  throw unreadable(NOT_UTF8);
}

/** A little at a time, so that other requests are served between. */
async function* slicesOf(bytes: Buffer): AsyncGenerator<Buffer> {
  for (let at = 0; at < bytes.length; at += SLICE_BYTES) {
    await nextTurn();
    yield bytes.subarray(at, at + SLICE_BYTES);
  }
}

function split(utf8: Buffer, delimiter: string, to: number, forgiving: boolean): Promise<Grid> {
  const parser = parse({
    delimiter,
    to,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    ltrim: delimiter !== '\t',
    skip_records_with_error: forgiving,
    on_record: (cells: string[]) => cells.map((cell) => cleanCell(cell.replace(FORMULA_GUARD, ''))),
  });
  return Readable.from(slicesOf(utf8)).pipe(parser).toArray();
}

async function splitWhole(utf8: Buffer, delimiter: string): Promise<Grid> {
  try {
    const grid = await split(utf8, delimiter, MAX_LINES + 1, false);
    if (grid.length > MAX_LINES) throw tooManyRows();
    return grid;
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw unreadable(`Row ${Number(error.records) + 1} opens a quotation mark (") that is never closed.`);
  }
}

export function csvReadings(bytes: Buffer): Promise<Reading[]> {
  const decoded = decodeText(bytes);
  // Excel takes a first line such as `sep=;` as the separator, and does not count it as a row.
  const [hint = '', named] = /^"?sep=([^"\r\n])"?\r?\n/i.exec(decoded) ?? [];
  const utf8 = Buffer.from(decoded.slice(hint.length));
  return Promise.all(
    (named ? [named] : SEPARATORS).map(async (separator) => ({
      top: await split(utf8, separator, TOP_ROWS, true),
      whole: () => splitWhole(utf8, separator),
    })),
  );
}
