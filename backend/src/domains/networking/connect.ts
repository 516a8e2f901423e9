import { links } from '@event-companion/contract/shared/links';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { only } from '../../core/database';
import type { Caller, Request, Result } from '../../core/domain';
import { conflict, forbidden, invalid, notValid, type Refusal } from '../../core/refusal';
import { Repeated } from '../../core/replies';
import { notify } from '../notifications/public';
import { findByCode, findRegistration } from '../registrations/public';
import { findListed } from './directory';
import { announceTies, endConnection, eitherBlocks, lockPair } from './pairs';
import { bothPeople, ownConnection } from './public';
import { presentConnection } from './read-connections';
import { type ConnectionRow, connections } from './tables';

type Connecting = Request<'POST /connections'>;

/** The same for someone hidden, absent or blocking, so that a block is not given away. */
const notAvailable = (): Refusal => conflict('NOT_AVAILABLE', 'You cannot connect with this person.');
const declined = (): Refusal => conflict('DECLINED', 'Your request was declined.');

const NEWS = {
  requested: { title: 'Connection request', says: 'would like to connect with you.' },
  accepted: { title: 'Request accepted', says: 'accepted your request. You can now chat.' },
  scanned: { title: 'New connection', says: 'scanned your credential, and can now see your contact details.' },
};

async function tell(
  context: Context,
  connection: ConnectionRow,
  actor: Caller,
  news: keyof typeof NEWS,
): Promise<void> {
  const { title, says } = NEWS[news];
  const others = bothPeople(connection).filter((id) => id !== actor.id);
  const target = links.person(actor.id);
  await notify(context, others, { title, body: `${actor.name} ${says}`, target, aboutUserId: actor.id });
}

async function holderOf(request: Connecting, code: string): Promise<string> {
  const { event, user } = request;
  if ((await findRegistration(request, event.id, user.id))?.status !== 'checked_in')
    throw conflict('NOT_CHECKED_IN', 'Check in at the event before you connect with others.');
  const found = await findByCode(request, event.id, code, user.id);
  if (!found?.userId) throw notValid();
  if (found.userId === user.id) throw conflict('OWN_CODE', 'That is your own credential.');
  if (found.status !== 'checked_in') throw conflict('OTHER_NOT_CHECKED_IN', 'This person has not checked in yet.');
  return found.userId;
}

export async function connect(request: Connecting): Promise<Result<'POST /connections'>> {
  const { db, body, event, now, user } = request;
  const code = body.qrToken ?? body.shortCode;
  const otherId = code === undefined ? body.addresseeId : await holderOf(request, code);
  if (!otherId) throw invalid({ addresseeId: 'Scan a credential or choose a person.' });

  const existing = await lockPair(request, user.id, otherId);
  const wasAsked = existing?.status === 'pending' && existing.addresseeId === user.id;
  const status = code !== undefined || wasAsked ? 'accepted' : 'pending';
  if (existing && (existing.status === 'accepted' || existing.status === status))
    return new Repeated(await presentConnection(request, user.id, existing.id));

  if (status === 'pending') {
    if (!(await findListed(request, event.id, user, otherId))) throw notAvailable();
    if (existing?.requesterId === user.id) throw declined();
    await request.services.limits.spend('outreach', user.id);
  } else {
    const { rows } = await db.execute(sql`select where ${eitherBlocks(user.id, otherId)}`);
    if (rows.length > 0) throw notAvailable();
  }

  const fresh = { eventId: event.id, requesterId: user.id, addresseeId: otherId, createdAt: now };
  const state = { status, activeAt: now } as const;
  const connection = only(
    existing
      ? await db
          .update(connections)
          .set({ ...(!wasAsked && fresh), ...state })
          .where(eq(connections.id, existing.id))
          .returning()
      : await db
          .insert(connections)
          .values({ ...fresh, ...state })
          .returning(),
  );
  await tell(request, connection, user, wasAsked ? 'accepted' : status === 'pending' ? 'requested' : 'scanned');
  announceTies(request, bothPeople(connection), event.id);
  return presentConnection(request, user.id, connection.id);
}

export async function answerRequest(
  request: Request<'PATCH /connections/:id'>,
): Promise<Result<'PATCH /connections/:id'>> {
  const { db, body, now, params, user } = request;
  const connection = await ownConnection(request, params.id, user.id, 'no key update');
  if (connection.addresseeId !== user.id) throw forbidden('Only the person who was asked can answer.');
  if (connection.status !== body.status) {
    if (connection.status !== 'pending') throw conflict('ALREADY_ANSWERED', 'This request was already answered.');
    await db.update(connections).set({ status: body.status, activeAt: now }).where(eq(connections.id, connection.id));
    if (body.status === 'accepted') await tell(request, connection, user, 'accepted');
    announceTies(request, bothPeople(connection), connection.eventId);
  }
  return presentConnection(request, user.id, connection.id);
}

export async function removeConnection(
  request: Request<'DELETE /connections/:id'>,
): Promise<Result<'DELETE /connections/:id'>> {
  const { params, user } = request;
  const connection = await ownConnection(request, params.id, user.id, 'no key update');
  // The row is what stops them from asking again.
  if (connection.status === 'declined' && connection.requesterId === user.id) throw declined();
  await endConnection(request, connection);
  return {};
}
