import type { Parsed, Unparsed } from '@event-companion/contract';
import { fold } from '@event-companion/contract/shared/search';
import { and, eq, ne, sql } from 'drizzle-orm';
import type { Context } from '../../core/context';
import type { Caller, Request, Result } from '../../core/domain';
import { wholeList } from '../../core/paging';
import { forbidden, invalid, notFound } from '../../core/refusal';
import { ensurePerson } from '../accounts/public';
import { type UserRow, users } from '../accounts/tables';
import { reconsiderPassedOver } from '../bookings/public';
import type { EventRow } from '../events/tables';
import { removeUnusedMedia } from '../media/public';
import { readSessions, reviseProgramme } from '../sessions/public';
import { sessions, sessionSpeakers } from '../sessions/tables';
import { type SpeakerRow, speakers } from './tables';

type Edit = Context & { event: EventRow; body: Parsed<'PATCH /speakers/:id', 'body'> };

export async function listSpeakers({
  db,
  event,
}: Request<'GET /events/:id/speakers'>): Promise<Result<'GET /events/:id/speakers'>> {
  const rows = await db
    .select({ id: speakers.id, eventId: speakers.eventId, name: speakers.name, photoUrl: speakers.photoUrl })
    .from(speakers)
    .where(eq(speakers.eventId, event.id));
  const keyed = rows.map((row) => ({ ...row, order: `${fold(row.name)} ${row.id}` }));
  return wholeList(keyed.sort((a, b) => (a.order < b.order ? -1 : 1)));
}

async function findSpeaker({ db }: Context, id: string): Promise<SpeakerRow & { email: string | null }> {
  const [found] = await db
    .select({ speaker: speakers, email: users.email })
    .from(speakers)
    .leftJoin(users, eq(users.id, speakers.userId))
    .where(eq(speakers.id, id));
  if (!found) throw notFound();
  return { ...found.speaker, email: found.email };
}

export async function presentSpeaker(
  request: Context & { user: Caller },
  id: string,
): Promise<Unparsed<'GET /speakers/:id', 'output'>> {
  const speaker = await findSpeaker(request, id);
  const canEdit = request.user.role === 'organizer' || request.user.id === speaker.userId;
  const speaksAt = sql`${sessions.id} in (select session_id from ${sessionSpeakers} where speaker_id = ${id})`;
  return {
    ...speaker,
    ...(!canEdit && { userId: null, email: null }),
    canEdit,
    sessions: await readSessions(request, speaksAt),
  };
}

/** The person whom the request links the profile to: null to unlink, undefined to leave it. */
async function linkedPerson(request: Edit, speaker: { id?: string; name: string }): Promise<string | null | undefined> {
  const { db, body, event } = request;
  const field = body.email === undefined ? 'userId' : 'email';
  const userId = body.email ? (await ensurePerson(request, { email: body.email, name: speaker.name })).id : body[field];
  if (!userId) return userId;
  if ((await db.$count(users, eq(users.id, userId))) === 0) throw invalid({ userId: 'Nobody has that id.' });
  const [twin] = await db
    .select({ name: speakers.name })
    .from(speakers)
    .where(
      and(
        eq(speakers.eventId, event.id),
        eq(speakers.userId, userId),
        speaker.id ? ne(speakers.id, speaker.id) : undefined,
      ),
    );
  if (twin) throw invalid({ [field]: `This person is already linked to the speaker ${twin.name}.` });
  return userId;
}

/** A link decides a person's console and registration type. */
function announceLinks(context: Context, userIds: (string | null | undefined)[]): void {
  context.markStale(
    userIds.flatMap((userId) => userId ?? []),
    '/me',
    '/me/registrations',
    '/me/agenda',
  );
}

export async function createSpeaker(
  request: Request<'POST /events/:id/speakers'>,
): Promise<Result<'POST /events/:id/speakers'>> {
  const { db, body, event } = request;
  await reviseProgramme(request, event.id);
  const userId = await linkedPerson(request, body);
  const id = crypto.randomUUID();
  await db.insert(speakers).values({ ...body, id, eventId: event.id, userId, bioEdited: Boolean(body.bio) });
  announceLinks(request, [userId]);
  return presentSpeaker(request, id);
}

export async function changeSpeaker(request: Request<'PATCH /speakers/:id'>): Promise<Result<'PATCH /speakers/:id'>> {
  const { db, body, event, params, user } = request;
  const { name, bio, photoUrl, socials } = body;
  const changesIdentity = [name, body.email, body.userId].some((value) => value !== undefined);
  if (changesIdentity && user.role !== 'organizer') throw forbidden('Only organizers can change the name or the link.');
  if (changesIdentity) await reviseProgramme(request, event.id);

  const before = await findSpeaker(request, params.id);
  const userId = await linkedPerson(request, { id: before.id, name: name ?? before.name });
  const bioEdited = before.bioEdited || (bio !== undefined && bio !== before.bio);
  await db.update(speakers).set({ name, bio, photoUrl, socials, userId, bioEdited }).where(eq(speakers.id, params.id));
  if (photoUrl !== undefined) await removeUnusedMedia(request, before.photoUrl);
  if (changesIdentity) {
    announceLinks(request, [before.userId, userId]);
    await reconsiderPassedOver(request);
  }
  request.markStale(`event:${event.id}`, `/speakers/${params.id}`, `/events/${event.id}/speakers`);
  return presentSpeaker(request, params.id);
}

export async function deleteSpeaker(request: Request<'DELETE /speakers/:id'>): Promise<Result<'DELETE /speakers/:id'>> {
  await reviseProgramme(request, request.event.id);
  const gone = await request.db.delete(speakers).where(eq(speakers.id, request.params.id)).returning();
  announceLinks(
    request,
    gone.map((speaker) => speaker.userId),
  );
  await removeUnusedMedia(
    request,
    gone.map((speaker) => speaker.photoUrl),
  );
  await reconsiderPassedOver(request);
  return {};
}

/** A linked profile holds the person's name, photo and own words, so it goes with their account. Its sessions stay. */
export async function removeOwnProfiles(context: Context, user: UserRow): Promise<void> {
  const { db } = context;
  const own = await db.select().from(speakers).where(eq(speakers.userId, user.id)).orderBy(speakers.eventId);
  for (const { eventId } of own) await reviseProgramme(context, eventId);
  await db.delete(speakers).where(eq(speakers.userId, user.id));
  await removeUnusedMedia(
    context,
    own.flatMap(({ photoUrl }) => photoUrl ?? []),
  );
}
