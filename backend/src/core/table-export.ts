import type { TableFormat } from '@event-companion/contract/shared/tables';
import { stringify } from 'csv-stringify/sync';
import type { Row as SheetRow } from 'write-excel-file/node';
import { inBatches } from './columns';
import { onOwnThread } from './own-thread';
import type { FileReply } from './replies';
import { mapInTurns } from './turns';

type Value = string | number | null | undefined;

export interface ExportColumn<Row> {
  header: string;
  value: (row: Row) => Value;
}

interface TableExport<Row> {
  /** The file's name, without an extension. */
  name: string;
  format: TableFormat;
  columns: ExportColumn<Row>[];
  rows: readonly Row[];
}

const TYPES: Record<TableFormat, string> = {
  csv: 'text/csv; charset=utf-8',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

const CSV_OPTIONS = { escape_formulas: true, quoted: true, record_delimiter: 'windows' };

/** The BOM makes Excel read UTF-8. A cell that would run as a formula gets an apostrophe, which the import takes off. */
async function toCsv(headers: string[], body: Value[][]): Promise<string> {
  const parts = await mapInTurns(inBatches([headers, ...body], 50), (rows) => stringify(rows, CSV_OPTIONS));
  return `\uFEFF${parts.join('')}`;
}

const WRITE_WORKBOOK = '(write, { rows, options }) => write(rows.map((row) => JSON.parse(row)), options).toBuffer()';

/** Text cells are formatted as text, so a spreadsheet neither runs them nor reads them as numbers. */
async function toXlsx(headers: string[], body: Value[][]): Promise<Buffer> {
  const widthOf = (header: string, index: number): number =>
    body.reduce((widest, values) => Math.max(widest, String(values[index] ?? '').length), header.length);
  const cellsOf = (values: Value[]): SheetRow =>
    values.map((value) => (typeof value === 'number' ? value : value ? { value, format: '@' } : null));
  const heading: SheetRow = headers.map((value) => ({ value, fontWeight: 'bold' }));
  const sheet = {
    rows: [JSON.stringify(heading), ...(await mapInTurns(body, (values) => JSON.stringify(cellsOf(values))))],
    options: {
      stickyRowsCount: 1,
      columns: await mapInTurns(headers, (header, index) => ({ width: Math.min(50, widthOf(header, index) + 2) })),
    },
  };
  return Buffer.from(await onOwnThread<Uint8Array>('write-excel-file/node', WRITE_WORKBOOK, sheet));
}

export async function exportTable<Row>({ name, format, columns, rows }: TableExport<Row>): Promise<FileReply> {
  const headers = columns.map((column) => column.header);
  const body = await mapInTurns(rows, (row) => columns.map((column) => column.value(row)));
  const bytes = await (format === 'csv' ? toCsv(headers, body) : toXlsx(headers, body));
  return { bytes, type: TYPES[format], name: `${name}.${format}` };
}
