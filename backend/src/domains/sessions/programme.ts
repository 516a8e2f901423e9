import { endpoints } from '@event-companion/contract';
import { asc, eq, getTableColumns, type SQL, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { inBatches } from '../../core/columns';
import type { Context } from '../../core/context';
import { only, prepared } from '../../core/database';
import { Piece, Serialised } from '../../core/replies';
import { sharedRead } from '../../core/shared-read';
import { events } from '../events/tables';
import { speakers } from '../speakers/tables';
import { seatsLeft } from './seat-counts';
import { programmeVersions, type SessionRow, sessions, sessionSpeakers } from './tables';

export type SessionWithSpeakers = SessionRow & { speakers: { id: string; name: string }[] };

/** Earliest first. */
export function readSessions({ db }: Context, condition: SQL | undefined): Promise<SessionWithSpeakers[]> {
  const named = sql<SessionWithSpeakers['speakers']>`(
    select coalesce(json_agg(json_build_object('id', s.id, 'name', s.name) order by link.position), '[]')
    from ${sessionSpeakers} link join ${speakers} s on s.id = link.speaker_id where link.session_id = ${sessions}.id)`;
  return db
    .select({ ...getTableColumns(sessions), speakers: named })
    .from(sessions)
    .where(condition)
    .orderBy(asc(sessions.startsAt), asc(sessions.room), asc(sessions.id));
}

export function presentSession(
  session: SessionWithSpeakers,
): SessionWithSpeakers & { speakerIds: string[]; seatsLeft: number | null } {
  return { ...session, speakerIds: session.speakers.map(({ id }) => id), seatsLeft: seatsLeft(session) };
}

const SESSIONS_PER_PIECE = 50;
const [LIST_START, LIST_END] = [new Piece('{"items":['), new Piece('],"nextCursor":null}')];

/** One version of an event's programme. Each reply is serialised when first asked for. */
class Programme {
  /** Their `seatsTaken` is out of date, since a booking does not make a new version. */
  readonly sessions: SessionWithSpeakers[];
  #outline?: Serialised<'GET /events/:id/programme'>;
  #descriptions?: Serialised<'GET /events/:id/programme/descriptions'>;
  #full?: { taken: string; reply: Serialised<'GET /events/:id/sessions'> };
  readonly #pieces: { taken: string; piece: Piece }[] = [];

  constructor(rows: SessionWithSpeakers[]) {
    this.sessions = rows;
  }

  get outline(): Serialised<'GET /events/:id/programme'> {
    return (this.#outline ??= new Serialised('GET /events/:id/programme', {
      sessions: this.sessions,
      descriptionsTag: this.descriptions.etag,
    }));
  }

  get descriptions(): Serialised<'GET /events/:id/programme/descriptions'> {
    // In order of id, so that moving a session does not change the tag.
    return (this.#descriptions ??= new Serialised('GET /events/:id/programme/descriptions', {
      descriptions: Object.fromEntries(
        this.sessions
          .filter((session) => session.description)
          .sort((a, b) => (a.id < b.id ? -1 : 1))
          .map((session) => [session.id, session.description]),
      ),
    }));
  }

  /** `taken` is JSON: the seats taken by session id. */
  full(taken: string): Serialised<'GET /events/:id/sessions'> {
    if (this.#full?.taken !== taken) {
      const counts = JSON.parse(taken) as Record<string, number>;
      const pieces = inBatches(this.sessions, SESSIONS_PER_PIECE).map((batch, index) =>
        this.#piece(batch, index, counts),
      );
      const reply = new Serialised('GET /events/:id/sessions', [LIST_START, ...pieces, LIST_END]);
      this.#full = { taken, reply };
    }
    return this.#full.reply;
  }

  /** A booking has only its own session's piece serialised and compressed again. */
  #piece(batch: SessionWithSpeakers[], index: number, counts: Record<string, number>): Piece {
    const taken = batch.map(({ id }) => counts[id] ?? 0).join();
    const known = this.#pieces[index];
    if (known?.taken === taken) return known.piece;
    const { items } = endpoints['GET /events/:id/sessions'].output.parse({
      items: batch.map((session) => presentSession({ ...session, seatsTaken: counts[session.id] ?? 0 })),
      nextCursor: null,
    });
    const piece = new Piece((index > 0 ? ',' : '') + JSON.stringify(items).slice(1, -1));
    this.#pieces[index] = { taken, piece };
    return piece;
  }
}

// Deleting a sponsor clears it from its sessions without a new version, which the count of sponsored ones shows.
const stamp = sql<string>`concat((select version from ${programmeVersions} v where v.event_id = ${events}.id), ' ',
  (select count(*) from ${sessions} s where s.event_id = ${events}.id and s.sponsor_id is not null))`;
const taken = sql<string>`(select coalesce(json_object_agg(s.id, s.seats_taken order by s.id), '{}')::text
  from ${sessions} s where s.event_id = ${events}.id and s.seats is not null and s.seats_taken > 0)`;
const isEvent = eq(events.id, sql.placeholder('eventId'));
const stampOf = prepared('programme_stamp', (db) => db.select({ stamp }).from(events).where(isEvent));
const stampAndSeatsOf = prepared('programme_seats', (db) => db.select({ stamp, taken }).from(events).where(isEvent));

const currentStamp = sharedRead(async (db, eventId) => only(await stampOf(db).execute({ eventId })).stamp);
const currentSeats = sharedRead(async (db, eventId) => only(await stampAndSeatsOf(db).execute({ eventId })));

const cached = new LRUCache<string, { stamp: string; programme: Promise<Programme> }>({ max: 20 });

/** Requests that arrive while a version is being read share that one read. */
function programmeAt(context: Context, eventId: string, current: string): Promise<Programme> {
  const known = cached.get(eventId);
  if (known?.stamp === current) return known.programme;
  const programme = readSessions(context, eq(sessions.eventId, eventId)).then((rows) => new Programme(rows));
  cached.set(eventId, { stamp: current, programme });
  programme.catch(() => cached.delete(eventId));
  return programme;
}

/** Not for use in a transaction that changes the programme, whose version could yet be rolled back. */
export async function readProgramme(context: Context, eventId: string): Promise<Programme> {
  return programmeAt(context, eventId, await currentStamp(context.db, eventId));
}

export async function readFullSessions(
  context: Context,
  eventId: string,
): Promise<Serialised<'GET /events/:id/sessions'>> {
  const current = await currentSeats(context.db, eventId);
  return (await programmeAt(context, eventId, current.stamp)).full(current.taken);
}
