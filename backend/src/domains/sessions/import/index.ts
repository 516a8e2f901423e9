import type { ProgrammeImport } from '@event-companion/contract';
import { eq, sql } from 'drizzle-orm';
import { inBatches, isAnyOf } from '../../../core/columns';
import type { Context } from '../../../core/context';
import type { Request } from '../../../core/domain';
import { mapInTurns } from '../../../core/turns';
import { zoneOf } from '../../../core/zones';
import { afterSessionsChanged, lockProgramme } from '../../bookings/public';
import { registrantIds } from '../../notifications/public';
import { ImportedSpeakers } from '../../speakers/public';
import { readProgramme, readSessions } from '../programme';
import { lockSessions, reviseProgramme } from '../public';
import { effectsOf, isNews, revisionAfter, tellRegistrants } from '../session-news';
import { sessions, sessionSpeakers } from '../tables';
import type { ProgrammeFile } from './entries';
import { planImport, type Step } from './plan-import';
import { isSchedule, readSchedule } from './read-schedule';
import { readSpreadsheet } from './read-spreadsheet';
import { changeOf, warningsOf } from './report-import';

type ImportRequest = Request<'POST /events/:id/sessions/import'>;

const MAX_LISTED = 2000;
const KIND_ORDER = ['cancelled', 'updated', 'added'];

function needsWriting({ before, after, changed }: Step): boolean {
  const noted = Object.entries(after.imported ?? {}).some(([part, value]) => before?.imported?.[part] !== value);
  return changed.length > 0 || noted || before?.sourceId !== after.sourceId;
}

async function writeSteps({ db, now }: Context, steps: Step[]): Promise<void> {
  const rows = steps.map(({ before, after }) => ({
    ...after,
    ...(before && revisionAfter(before, after, now)),
    speakers: undefined,
  }));
  await db.execute(sql`
    insert into ${sessions} (id, event_id, title, description, room, track, starts_at, ends_at, seats, is_break,
      cancelled, revision, moved_at, source_id, imported)
    select * from json_to_recordset(${JSON.stringify(rows)}::text::json) as session(id uuid, "eventId" uuid,
      title text, description text, room text, track text, "startsAt" timestamptz, "endsAt" timestamptz, seats int,
      "isBreak" boolean, cancelled boolean, revision int, "movedAt" timestamptz, "sourceId" text, imported jsonb)
    on conflict (id) do update set (title, description, room, track, starts_at, ends_at, seats, is_break, cancelled,
      revision, moved_at, source_id, imported) = (excluded.title, excluded.description, excluded.room, excluded.track,
      excluded.starts_at, excluded.ends_at, excluded.seats, excluded.is_break, excluded.cancelled, excluded.revision,
      excluded.moved_at, excluded.source_id, excluded.imported)`);

  const recast = steps.filter(({ changed }) => changed.includes('speakers')).map(({ after }) => after);
  const links = recast.flatMap((session) =>
    session.speakers.map(({ id }, position) => ({ session: session.id, speaker: id, position })),
  );
  await db.delete(sessionSpeakers).where(
    isAnyOf(
      sessionSpeakers.sessionId,
      recast.map(({ id }) => id),
    ),
  );
  await db.execute(sql`
    insert into ${sessionSpeakers} (session_id, speaker_id, position)
    select * from json_to_recordset(${JSON.stringify(links)}::text::json) as link(session uuid, speaker uuid, position int)`);
}

/** The preview and the import itself run the same code, so the one cannot promise what the other would not do. */
async function run(request: ImportRequest, file: ProgrammeFile, apply: boolean): Promise<ProgrammeImport> {
  const { db, event, body } = request;
  const ofEvent = eq(sessions.eventId, event.id);
  if (apply) {
    await lockProgramme(request, event.id);
    await reviseProgramme(request, event.id);
    await lockSessions(
      request,
      (await db.select({ id: sessions.id }).from(sessions).where(ofEvent)).map(({ id }) => id),
    );
  }
  const current = await readSessions(request, ofEvent);
  const speakers = await ImportedSpeakers.read(request, event.id, apply);
  const plan = await planImport(file, event, current, speakers);
  const steps = [...plan.steps, ...(body.cancelMissing === false ? [] : plan.missing)];
  const programme = [
    ...new Map([...current, ...steps.map(({ after }) => after)].map((session) => [session.id, session])).values(),
  ];
  const news = steps.flatMap(({ before, after }) => (before ? { before, after } : [])).filter(isNews);

  if (apply) {
    await speakers.save(request);
    for (const batch of inBatches(steps.filter(needsWriting), 300)) await writeSteps(request, batch);
    await tellRegistrants(request, event, programme, news);
    await afterSessionsChanged(request, event.id);
  }

  const zone = zoneOf(event);
  const changes = (await mapInTurns(steps, (step) => changeOf(step, zone, speakers.revised))).flat();
  const count = (kind: string): number => changes.filter((change) => change.kind === kind).length;
  const effects = [...(await effectsOf(request, programme, news)).values()];
  return {
    added: count('added'),
    updated: count('updated'),
    cancelled: count('cancelled'),
    unchanged: steps.length - changes.length,
    problems: plan.problems,
    changes: changes.sort((a, b) => KIND_ORDER.indexOf(a.kind) - KIND_ORDER.indexOf(b.kind)).slice(0, MAX_LISTED),
    layout: file.layout,
    dateQuestion: file.dateQuestion,
    missing: plan.missing.length,
    newSpeakers: speakers.added,
    warnings: warningsOf(file, event, programme),
    notified: news.length > 0 ? (await registrantIds(request, event.id)).length : 0,
    newlyClashing: effects.filter((effect) => effect.newClash).length,
  };
}

async function readFile(request: ImportRequest): Promise<ProgrammeFile> {
  const { upload, event, body, query } = request;
  if (isSchedule(upload.bytes)) return readSchedule(upload.bytes, event.timezone);
  const ownIds = new Set((await readProgramme(request, event.id)).sessions.map(({ id }) => id));
  return readSpreadsheet(upload.bytes, event, ownIds, { ...body, ...query });
}

export async function importProgramme(request: ImportRequest): Promise<ProgrammeImport> {
  const file = await readFile(request);
  return request.query.dryRun ? run(request, file, false) : request.transaction(() => run(request, file, true));
}
