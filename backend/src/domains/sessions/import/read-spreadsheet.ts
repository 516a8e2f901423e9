import type { Parsed } from '@event-companion/contract';
import { localDay } from '@event-companion/contract/shared/local-time';
import { HOUR_MS } from '../../../core/durations';
import { invalid } from '../../../core/refusal';
import {
  commonSpelling,
  type ImportField,
  keyword,
  oneLine,
  readTable,
  type TableRow,
  words,
} from '../../../core/table-import';
import { toInstant, zoneOf } from '../../../core/zones';
import type { EventRow } from '../../events/tables';
import { type ProgrammeFile, readableText, readEntries, rowProblem } from './entries';
import {
  addDays,
  bothReadings,
  type DateOrder,
  minutesOf,
  orderOf,
  readDay,
  splitRange,
  splitTime,
  type WrittenTime,
} from './written-times';

/** A column serves the first field that names it, so "Start" is the date only beside a column such as "Start time". */
const FIELDS = {
  title: {
    label: 'Title',
    required: true,
    aliases: words(
      'session title, talk title, proposal title, session name, session, talk, name, subject, topic, título, titre, titel',
    ),
  },
  startsAt: {
    label: 'Start time',
    required: true,
    aliases: words(
      'start str, time start, starts at, time, start, starts, session start, begin, from, inicio, hora, début, beginn, start date',
    ),
    looksLike: (cell) => cell.includes(':') && splitTime(cell).clock !== undefined && cell.length < 30,
  },
  endsAt: {
    label: 'End time',
    aliases: words('end str, time end, ends at, end, ends, session end, finish, until, to, fin, ende'),
  },
  date: { label: 'Date', aliases: words('start date, start, fecha, datum, data, day, weekday') },
  endDate: { label: 'End date' },
  duration: { label: 'Duration', aliases: words('length, minutes, duración, durée, dauer') },
  room: { label: 'Room', aliases: words('room name, location, hall, stage, venue, place, where, sala, salle, raum') },
  track: { label: 'Track', aliases: words('stream, theme, category, symposium, ms title') },
  speakers: {
    label: 'Speakers',
    aliases: words(
      'speaker, speaker names, speaker name, presenters, presenter, full name, authors, author, name, ponentes, ponente',
    ),
  },
  description: { label: 'Description', aliases: words('abstract, summary, details, descripción, beschreibung') },
  seats: { label: 'Seats', aliases: words('capacity, places, seat limit, plazas') },
  isBreak: { label: 'Break' },
  cancelled: { label: 'Cancelled', aliases: ['canceled'] },
  id: { label: 'ID', aliases: words('guid, uid, session id, code') },
} satisfies Record<string, ImportField>;

type Field = keyof typeof FIELDS;
type Cells = TableRow<Field>['cells'];

/** An end before its start is on the next day only if that makes a believable session, not a slip of the pen. */
const LONGEST_OVERNIGHT_MS = 12 * HOUR_MS;
/** People leave out the pm of an afternoon's times, which would put their sessions in the night. */
const LAST_UNCLEAR_HOUR = 6;

function writtenTimes(cells: Cells): { start: WrittenTime; end: WrittenTime } {
  const [from, to] = (!cells.endsAt && splitRange(cells.startsAt)) || [cells.startsAt, cells.endsAt];
  const [start, end] = [splitTime(from), splitTime(to)];
  return {
    start: { ...start, date: start.date || splitTime(cells.date).date },
    end: { ...end, date: end.date || splitTime(cells.endDate).date },
  };
}

interface Calendar {
  timezone: string;
  days: string[];
  order: DateOrder | undefined;
  /** A workbook gives midnight as its date alone. */
  dateIsMidnight: boolean;
  /** Some time in the file shows that its hours run to 24. */
  has24Hours: boolean;
}

function readTimes(
  cells: Cells,
  { timezone, days, order, dateIsMidnight, has24Hours }: Calendar,
): { startsAt: Date; endsAt: Date } {
  const { start, end } = writtenTimes(cells);
  function clockOf(time: WrittenTime, cell: string, name: string): string {
    if (!has24Hours && time.bareHour && time.bareHour <= LAST_UNCLEAR_HOUR)
      throw rowProblem(
        `"${cell.slice(0, 40)}" could be at night or in the afternoon. Add am or pm, or write 1:30 pm as 13:30.`,
      );
    if (time.clock) return time.clock;
    if (dateIsMidnight && /^\d{4}-\d\d-\d\d$/.test(cell)) return '00:00:00';
    throw rowProblem(cell ? `"${cell.slice(0, 40)}" is not a time. Write it as 09:30.` : `It has no ${name}.`);
  }
  const at = (day: string, clock: string): Date =>
    clock.startsWith('24:00')
      ? at(addDays(day, 1), `00${clock.slice(2)}`)
      : toInstant(`${day}T${clock}`, timezone, 'row');

  const startClock = clockOf(start, cells.startsAt, 'start time');
  const day = start.date ? readDay(start.date, order, days) : days.length === 1 && days[0];
  if (!day) throw rowProblem('It has no date.');
  const startsAt = at(day, startClock);
  if (!end.clock && !cells.endsAt && cells.duration) {
    return { startsAt, endsAt: new Date(+startsAt + minutesOf(cells.duration, 'h:m:s') * 60_000) };
  }
  const endClock = clockOf(end, cells.endsAt, 'end time or duration');
  const endsAt = at(end.date ? readDay(end.date, order, days) : day, endClock);
  if (end.date || endsAt > startsAt) return { startsAt, endsAt };
  const nextDay = at(addDays(day, 1), endClock);
  return { startsAt, endsAt: +nextDay - +startsAt < LONGEST_OVERNIGHT_MS ? nextDay : endsAt };
}

/** Semicolons and line breaks always part names. Commas and "and" do only between full names, unlike in "Díaz, Ana". */
function speakerNames(cell: string, exported: boolean): string[] {
  const names = cell.split(/[;\n]/).map(oneLine).filter(Boolean);
  if (exported || /[;\n]/.test(cell)) return names;
  const parts = names.flatMap((name) => name.split(/,? (?:and|&|\/|\|) |[,、] ?/));
  const isFullName = (part: string): boolean => /\S \S|\p{Script=Han}{2}/u.test(part);
  return parts.every(isFullName) || parts.filter(isFullName).length > 1 ? parts.filter(Boolean) : names;
}

/** Digits for the seats field, which refuses whatever is left that is not a whole number. */
function seatsOf(cell: string): string {
  const text = cell.normalize('NFKC');
  if (/^([-–—]|n\/?a|unlimited|no limit|∞)$/i.test(text)) return '';
  if (/^[1-9]\d{0,2}[,.' ]\d{3}$/.test(text)) return text.replace(/\D/, '');
  return /^\d+([.,]00?|([.,]\d+)?e\+?\d\d?)$/i.test(text) ? String(Number(text.replace(',', '.'))) : text;
}

function yesOrNo(cell: string, label: string): boolean {
  const word = keyword(cell);
  if (/^(|no?|false|0|nein|non|falso|falsch|faux)$/.test(word)) return false;
  if (/^(y|yes|true|1|x|✓|si|ja|oui|verdadero|wahr|vrai|break|cancell?ed)$/.test(word)) return true;
  throw rowProblem(`${label} is "${cell.slice(0, 40)}". Write yes or no.`);
}

function eventDays(event: EventRow): string[] {
  const zone = zoneOf(event);
  const [days, last] = [[] as string[], localDay(+event.endsAt - 1, zone)];
  for (let day = localDay(event.startsAt, zone); day <= last; day = addDays(day, 1)) days.push(day);
  return days;
}

/** `ownIds` are the event's sessions: a row that names one came from an export, and its text is taken as it is. */
export async function readSpreadsheet(
  bytes: Buffer,
  event: EventRow,
  ownIds: Set<string>,
  options: Parsed<'POST /events/:id/sessions/import', 'body'> & { dryRun?: boolean },
): Promise<ProgrammeFile> {
  const { rows, mapped, problems, layout } = await readTable(bytes, FIELDS, options);
  const days = eventDays(event);
  const times = rows.flatMap(({ cells }) => Object.values(writtenTimes(cells)));
  const { order, unclear } = orderOf(times.map(({ date }) => date));
  const dateQuestion = unclear ? bothReadings(unclear, days) : null;
  const file = { layout, dateQuestion, incomplete: problems.length > 0 };

  if (dateQuestion && !options.dateOrder) {
    const { example, dayFirst, monthFirst } = dateQuestion;
    const message = `Is ${example} ${dayFirst} or ${monthFirst}? Say whether dates are day-first or month-first.`;
    if (!options.dryRun) throw invalid({ dateOrder: message });
    const row = rows.find(({ cells }) => Object.values(cells).some((cell) => cell.includes(example)))?.row ?? 1;
    return { ...file, entries: [], skipped: [], problems: [{ row, message }] };
  }

  const dateIsMidnight =
    bytes.toString('latin1', 0, 2) === 'PK' && rows.some(({ cells }) => splitTime(cells.startsAt).clock);
  const has24Hours =
    rows.some(({ cells }) => ownIds.has(cells.id)) ||
    times.some(({ bareHour = 12 }) => bareHour === 0 || bareHour > 12);
  const calendar = { timezone: event.timezone, days, order: options.dateOrder ?? order, dateIsMidnight, has24Hours };
  const ifMapped = <Value>(field: Field, value: Value): Value | undefined => (mapped.has(field) ? value : undefined);
  function labelsOf(field: 'room' | 'track'): (cells: Cells) => string {
    const spell = commonSpelling(rows.map(({ cells }) => oneLine(cells[field])));
    return (cells) => (ownIds.has(cells.id) ? oneLine(cells[field]) : spell(oneLine(cells[field])));
  }
  const [roomOf, trackOf] = [labelsOf('room'), labelsOf('track')];
  const found = await readEntries(
    rows.map(({ row, cells }) => ({
      row,
      title: oneLine(ownIds.has(cells.id) ? cells.title : readableText(cells.title)),
      sourceId: cells.id || undefined,
      read() {
        const exported = ownIds.has(cells.id);
        const isBreak = ifMapped('isBreak', yesOrNo(cells.isBreak, 'Break'));
        return {
          ...readTimes(cells, calendar),
          room: roomOf(cells) || (mapped.has('room') && !isBreak ? '' : event.venue.slice(0, 160)),
          track: ifMapped('track', trackOf(cells)),
          description: ifMapped('description', exported ? cells.description : readableText(cells.description)),
          seats: ifMapped('seats', seatsOf(cells.seats)),
          speakers: ifMapped(
            'speakers',
            speakerNames(cells.speakers, exported).map((name) => ({ name })),
          ),
          cancelled: ifMapped('cancelled', yesOrNo(cells.cancelled, 'Cancelled')),
          isBreak,
        };
      },
    })),
  );
  return { ...file, ...found, problems: [...problems, ...found.problems] };
}
