import type { TableFormat } from '@event-companion/contract/shared/tables';
import { stringify } from 'csv-stringify/sync';
import writeXlsxFile from 'write-excel-file/node';
import type { FileReply } from './replies';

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

/** The BOM makes Excel read UTF-8. A cell that would run as a formula gets an apostrophe, which the import takes off. */
function toCsv(headers: string[], body: Value[][]): string {
  return stringify([headers, ...body], { bom: true, escape_formulas: true, quoted: true, record_delimiter: 'windows' });
}

/** Text cells are typed and formatted as text, so a spreadsheet neither runs them nor reads them as numbers. */
function toXlsx(headers: string[], body: Value[][]): Promise<Buffer> {
  const widthOf = (header: string, index: number): number =>
    body.reduce((widest, values) => Math.max(widest, String(values[index] ?? '').length), header.length);
  return writeXlsxFile(
    [
      headers.map((value) => ({ value, type: String, fontWeight: 'bold' as const })),
      ...body.map((values) =>
        values.map((value) => (typeof value === 'string' ? { value, type: String, format: '@' } : (value ?? null))),
      ),
    ],
    {
      stickyRowsCount: 1,
      columns: headers.map((header, index) => ({ width: Math.min(50, widthOf(header, index) + 2) })),
    },
  ).toBuffer();
}

export async function exportTable<Row>({ name, format, columns, rows }: TableExport<Row>): Promise<FileReply> {
  const headers = columns.map((column) => column.header);
  const body = rows.map((row) => columns.map((column) => column.value(row)));
  const bytes = format === 'csv' ? toCsv(headers, body) : await toXlsx(headers, body);
  return { bytes, type: TYPES[format], name: `${name}.${format}` };
}
