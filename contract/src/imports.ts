import { z } from 'zod';
import { freeText } from './fields';
import { MAX_IMPORT_COLUMNS } from './shared/tables';

export const importQuery = z.object({
  dryRun: z
    .union([z.boolean(), z.stringbool()], 'Use true or false.')
    .optional()
    .meta({ description: 'Previews the import and changes nothing.' }),
});

const MAPPING_HELP = 'Send the mapping as JSON such as {"email": "Work e-mail"}.';

const columnMapping = z.record(
  freeText(40),
  z.union([z.int().min(0).max(MAX_IMPORT_COLUMNS), freeText(200), z.null()], MAPPING_HELP),
  MAPPING_HELP,
);

/** For each field, its column's header or position from 0. A field that is null or left out is not read. */
export type ColumnMapping = z.output<typeof columnMapping>;

/** The fields of a multipart form are text, so a structured one comes as JSON. */
function jsonField<Out, In>(schema: z.ZodType<Out, In>): z.ZodType<Out, In | string> {
  return z.preprocess((value: In | string) => {
    try {
      return typeof value === 'string' ? (JSON.parse(value) as In) : value;
    } catch {
      return value;
    }
  }, schema) as z.ZodType<Out, In | string>;
}

/** Extend it with an importer's own questions. */
export const importBody = z.object({ mapping: jsonField(columnMapping).optional() });

const tableLayout = z.object({
  /** Null when the file has no header. */
  headerRow: z.int().nullable(),
  /** The sheet that was read, when a workbook has several with content. */
  sheet: z.string().nullable(),
  columns: z.array(z.object({ name: z.string(), example: z.string() })),
  fields: z.array(z.object({ key: z.string(), label: z.string(), required: z.boolean(), column: z.int().nullable() })),
});
export type TableLayout = z.output<typeof tableLayout>;

const importProblem = z.object({ row: z.int(), message: z.string() });
export type ImportProblem = z.output<typeof importProblem>;

const importChange = z.object({
  kind: z.enum(['added', 'updated', 'cancelled']),
  title: z.string(),
  detail: z.string(),
});
export type ImportChange = z.output<typeof importChange>;

export const importResult = z.object({
  added: z.int(),
  updated: z.int(),
  unchanged: z.int(),
  cancelled: z.int(),
  problems: z.array(importProblem),
  /** What changes, for the preview. A long list may be cut short; the counts are always whole. */
  changes: z.array(importChange),
  /** How the columns were read. Null for a file that is not a table. */
  layout: tableLayout.nullable(),
});
export type ImportResult = z.output<typeof importResult>;
