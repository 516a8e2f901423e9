import type { ImportProblem } from '@event-companion/contract';
import { mapInTurns } from '../../../core/turns';
import type { EventRow } from '../../events/tables';
import type { ImportedSpeakers } from '../../speakers/public';
import type { SessionWithSpeakers } from '../programme';
import { blankSession } from '../save-session';
import type { ProgrammeFile } from './entries';
import { digest, digestsOf, matchSessions, nameKey, type Part, PARTS, type Row } from './match-sessions';

export interface Step {
  before?: SessionWithSpeakers;
  after: SessionWithSpeakers;
  /** The parts that people will see change. */
  changed: Part[];
}

export interface Plan {
  /** One for each row that could be read. */
  steps: Step[];
  /** Sessions from earlier imports that the file lacks, as they would be once cancelled. */
  missing: Step[];
  problems: ImportProblem[];
}

/**
 * A part follows the file when the file has changed it since the last import, so a room corrected in the app survives
 * a revision that did not touch it. A row from our own export is an edit like any made in the app, and always applies.
 */
function partsToTake({ entry, said, session }: Row): Part[] {
  const present = PARTS.filter((part) => said[part] !== undefined);
  if (!session) return present;
  const isExport = entry.sourceId === session.id;
  if (!isExport && !session.imported) return [];
  const now = digestsOf(session);
  const differing = present.filter((part) => said[part] !== now[part]);
  if (isExport) return differing.filter((part) => part !== 'cancelled' || entry.cancelled !== undefined);
  return differing.filter((part) => said[part] !== session.imported?.[part]);
}

function stepFor(row: Row, event: EventRow, speakers: ImportedSpeakers): Step {
  const { entry, said, session: before } = row;
  const after = { ...(before ?? blankSession(event)) };
  const changed = partsToTake(row);
  for (const part of changed) {
    if (part === 'time') Object.assign(after, { startsAt: entry.startsAt, endsAt: entry.endsAt });
    else if (part === 'speakers')
      after.speakers = [...new Set(entry.speakers?.map((named) => speakers.findOrAdd(named)))];
    else if (part === 'cancelled') after.cancelled = entry.cancelled ?? false;
    else Object.assign(after, { [part]: entry[part] });
  }
  if (after.isBreak) after.seats = null;
  if (!before || (before.imported && entry.sourceId !== before.id)) {
    after.imported = { ...before?.imported, ...said };
    after.sourceId = entry.sourceId ?? after.sourceId;
  }
  // A part can differ in writing alone, as when a file spells a known speaker's name in capitals.
  const idsOf = (session: SessionWithSpeakers): string => session.speakers.map(({ id }) => id).join();
  const seen = changed.filter((part) => {
    if (part === 'speakers') return !before || idsOf(before) !== idsOf(after);
    return part !== 'seats' || before?.seats !== after.seats;
  });
  return { before, after, changed: seen };
}

export async function planImport(
  file: ProgrammeFile,
  event: EventRow,
  sessions: SessionWithSpeakers[],
  speakers: ImportedSpeakers,
): Promise<Plan> {
  const rows = await mapInTurns(file.entries, (entry): Row => ({ entry, said: digestsOf(entry) }));
  const unmatched = matchSessions(rows, sessions);
  for (const { entry } of rows) for (const named of entry.speakers ?? []) speakers.update(named);

  const problems = [...file.problems];
  const steps = await mapInTurns(rows, (row) => {
    const { entry, session } = row;
    if (!entry.isBreak || !session?.seatsTaken || !partsToTake(row).includes('isBreak'))
      return [stepFor(row, event, speakers)];
    problems.push({ row: entry.row, message: `People have reserved “${session.title}”, so it cannot become a break.` });
    return [];
  });

  const skipped = new Set(
    file.skipped.flatMap(({ title, sourceId }) => [digest(nameKey(title)), sourceId]).filter(Boolean),
  );
  const isMissing = ({ id, sourceId, imported, cancelled, title }: SessionWithSpeakers): boolean =>
    imported !== null &&
    !cancelled &&
    !imported.cancelled &&
    ![id, sourceId ?? '', imported.name, digest(nameKey(title))].some((key) => skipped.has(key));
  const missing = (file.incomplete || rows.length === 0 ? [] : unmatched.filter(isMissing)).map((before): Step => ({
    before,
    after: { ...before, cancelled: true, imported: { ...before.imported, cancelled: digest('yes') } },
    changed: ['cancelled'],
  }));
  return { steps: steps.flat(), missing, problems: problems.sort((a, b) => a.row - b.row) };
}
