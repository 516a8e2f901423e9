import {
  readCode,
  ROOM_CODE_MARGIN_MS,
  SHORT_CODE_ALPHABET,
  SHORT_CODE_LENGTH,
} from '@event-companion/contract/shared/codes';
import { links } from '@event-companion/contract/shared/links';
import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { isActive } from '../registrations/public';
import { registrations } from '../registrations/tables';
import { type SessionRow, sessions } from '../sessions/tables';

/** Derived from the session's id with the chapter's key, so it needs no table and a printed poster stays good. */
function shortCodeOf({ services }: Context, sessionId: string): string {
  const digest = services.signer.mac('room-short-code', sessionId);
  return Array.from(
    { length: SHORT_CODE_LENGTH },
    (_, index) => SHORT_CODE_ALPHABET[digest.readUInt16BE(index * 2) % SHORT_CODE_ALPHABET.length],
  ).join('');
}

export function roomCodeOf(
  context: Context,
  { id, eventId, startsAt, endsAt }: Pick<SessionRow, 'id' | 'eventId' | 'startsAt' | 'endsAt'>,
): { link: string; shortCode: string; opensAt: Date; closesAt: Date } {
  const { settings, signer } = context.services;
  return {
    // A link, so that a phone's own camera app opens it too.
    link: `${settings.publicUrl}${links.scan}?code=${signer.sign('room', { id, eventId, version: 0 })}`,
    shortCode: shortCodeOf(context, id),
    opensAt: new Date(+startsAt - ROOM_CODE_MARGIN_MS),
    closesAt: new Date(+endsAt + ROOM_CODE_MARGIN_MS),
  };
}

/** The id of the session that a scanned or typed room code stands for. A short code is sought in the person's events. */
export async function sessionIdOfCode(
  context: Context,
  text: string,
  userId: string,
  eventId: string | undefined,
): Promise<string | undefined> {
  const { db, services, now } = context;
  const read = readCode(text);
  if (read.kind !== 'short') {
    const signed = services.signer.verify('room', text);
    return signed && (!eventId || signed.eventId === eventId.toLowerCase()) ? signed.id : undefined;
  }
  return services.limits.guess(userId, read.code, async () => {
    const candidates = await db
      .select({ id: sessions.id })
      .from(sessions)
      .innerJoin(registrations, eq(registrations.eventId, sessions.eventId))
      .where(and(eq(registrations.userId, userId), isActive, eventId ? eq(sessions.eventId, eventId) : undefined))
      // Each candidate costs a digest, and the right one is nearly always on now.
      .orderBy(sql`abs(extract(epoch from ${sessions.startsAt} - ${now.toISOString()}::timestamptz))`);
    return candidates.find(({ id }) => shortCodeOf(context, id) === read.code)?.id;
  });
}
