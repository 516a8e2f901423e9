import { type ImportProblem, type ProgrammeImport, sessionFields, speakerFields } from '@event-companion/contract';
import { MAX_IMPORT_ROWS } from '@event-companion/contract/shared/tables';
import { compile } from 'html-to-text';
import { z } from 'zod';
import { invalid, parseInput, Refusal } from '../../../core/refusal';
import { cleanCell } from '../../../core/table-import';
import { mapInTurns } from '../../../core/turns';
import { checkLength } from '../save-session';

const sourceId = speakerFields.shape.name.optional();

/** A file obeys the same rules as the forms. */
const entryFields = sessionFields.omit({ speakerIds: true, sponsorId: true }).extend({
  sourceId,
  startsAt: z.date(),
  endsAt: z.date(),
  cancelled: z.boolean().optional(),
  speakers: z
    .array(speakerFields.pick({ name: true, bio: true }).extend({ sourceId }))
    .max(50, 'A session can have at most 50 speakers.')
    .optional(),
});

/** One session as a file has it. A field that is undefined is one that the file does not speak of. */
export type Entry = z.output<typeof entryFields> & { row: number };

interface Identity {
  row: number;
  title: string;
  sourceId?: string;
}

export interface Source extends Identity {
  /** Throws a refusal whose message becomes this row's problem. */
  read: () => Omit<z.input<typeof entryFields>, 'title' | 'sourceId'>;
}

export interface ProgrammeFile extends Pick<ProgrammeImport, 'layout' | 'dateQuestion'> {
  entries: Entry[];
  problems: ImportProblem[];
  /** Rows with a problem. The sessions that they stand for are left as they are. */
  skipped: Identity[];
  /** Some rows could not even be identified, so a session that seems to be missing may not be. */
  incomplete: boolean;
  /** The zone that the file names, if any. */
  timezone?: string;
}

export const rowProblem = (message: string): Refusal => invalid({ row: message });

const HTML =
  /<\/(p|div|span|a|b|i|u|em|strong|li|ul|ol|h[1-6]|code|pre|table|blockquote|sub|sup|script)>|<(p|br|hr|li)\s*\/?>|&(amp|nbsp|quot|lt|gt|#\d+);/i;

const htmlToText = compile({
  wordwrap: false,
  limits: { maxDepth: 50, maxInputLength: 200_000 },
  selectors: [
    { selector: 'a', options: { hideLinkHrefIfSameAsText: true, linkBrackets: ['(', ')'] } },
    { selector: 'ul', options: { itemPrefix: '• ' } },
    ...['img', 'script', 'style'].map((selector) => ({ selector, format: 'skip' })),
    ...['hr', 'tr'].map((selector) => ({ selector, format: 'block' })),
    ...['td', 'th'].map((selector) => ({ selector, format: 'inlineSurround', options: { prefix: '', suffix: ' ' } })),
    ...[1, 2, 3, 4, 5, 6].map((level) => ({ selector: `h${level}`, options: { uppercase: false } })),
  ],
});

/** HTML becomes text. Text that only holds a `<`, as mathematics does, stays as it is. */
export function readableText(text: string): string {
  if (!HTML.test(text)) return cleanCell(text);
  const hasBlocks = /<(p|br|div|li)\b/i.test(text);
  return cleanCell(htmlToText(hasBlocks ? text : text.replaceAll('\n', '<br>')));
}

function problemText({ body }: Refusal): string {
  const explained = Object.entries(body.fields ?? {}).map(([field, message]) =>
    /^(row|startsAt|endsAt)$/.test(field)
      ? message
      : `${field.replace(/\..*/, '').replace('sourceId', 'ID')}: ${message}`,
  );
  return explained.map((text) => text.charAt(0).toUpperCase() + text.slice(1)).join(' ');
}

/** Reads and checks each session of a file. One that cannot be read becomes a problem, and the others go on. */
export async function readEntries(sources: Source[]): Promise<Pick<ProgrammeFile, 'entries' | 'problems' | 'skipped'>> {
  if (sources.length > MAX_IMPORT_ROWS) throw invalid({ file: `The file has more than ${MAX_IMPORT_ROWS} sessions.` });
  const found: Pick<ProgrammeFile, 'entries' | 'problems' | 'skipped'> = { entries: [], problems: [], skipped: [] };
  const firstRows = new Map<string, number>();
  await mapInTurns(sources, ({ read, row, ...identity }) => {
    try {
      if (!identity.title) throw rowProblem('It has no title.');
      const entry = parseInput(entryFields, { ...identity, ...read() });
      checkLength(entry);
      const key = entry.sourceId ?? JSON.stringify([entry.title, entry.startsAt, entry.room]);
      const first = firstRows.get(key);
      if (first)
        throw rowProblem(entry.sourceId ? `Row ${first} has the same ID, ${key}.` : `It repeats row ${first}.`);
      firstRows.set(key, row);
      found.entries.push({ ...entry, row });
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      const named = identity.title && `“${identity.title.slice(0, 60)}”: `;
      found.problems.push({ row, message: named + problemText(error) });
      found.skipped.push({ row, ...identity });
    }
  });
  return found;
}
