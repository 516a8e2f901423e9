import type { ListedPerson, RegistrationType } from '@event-companion/contract';
import { codeDigest, EMPTY_STAMP, PARTS, STAMP_LENGTH } from '@event-companion/contract/shared/door-list';
import { sql } from 'drizzle-orm';
import type { Request, Result } from '../../core/domain';
import { nextTurn } from '../../core/turns';
import { users } from '../accounts/tables';
import { credentialToken, isActive, registrationType } from '../registrations/public';
import { registrations } from '../registrations/tables';

type Row = [
  id: string,
  name: string,
  type: RegistrationType,
  checkedInAt: number | null,
  version: number,
  short: string,
];

/**
 * Stamps are taken from the content itself, so a new name, type or code, a cancellation and a deleted account all show
 * without any writer having to report them. They are salted with a secret, since the content holds short codes.
 */
export async function doorList(
  request: Request<'GET /events/:id/door-list'>,
): Promise<Result<'GET /events/:id/door-list'>> {
  const { db, event, query, services, now } = request;
  const salt = services.signer.mac('door-list', event.id).toString('hex');
  const { rows: parts } = await db.execute<{ part: number; stamp: string; content: string | null }>(sql`
    with parts as materialized (
      select get_byte(uuid_send(${registrations.id}), 0) as part,
        json_agg(json_build_array(${registrations.id}, ${users.name}, ${registrationType},
          (extract(epoch from ${registrations.checkedInAt}) * 1000)::bigint,
          ${registrations.codeVersion}, ${registrations.shortCode}) order by ${registrations.id})::text as content
      from ${registrations} join ${users} on ${users.id} = ${registrations.userId}
      where ${registrations.eventId} = ${event.id} and ${isActive}
      group by 1)
    select part, stamp,
      case when stamp <> substr(${query.stamps ?? ''}, part * ${STAMP_LENGTH} + 1, ${STAMP_LENGTH}) then content end as content
    from parts, left(encode(sha256(convert_to(${salt} || content, 'UTF8')), 'hex'), ${STAMP_LENGTH}) as stamp`);

  const stamps = Array<string>(PARTS).fill(EMPTY_STAMP);
  const people: ListedPerson[] = [];
  for (const { part, stamp, content } of parts) {
    stamps[part] = stamp;
    if (content === null) continue;
    for (const [id, name, type, checkedInAt, codeVersion, shortCode] of JSON.parse(content) as Row[]) {
      const token = credentialToken(request, { id, eventId: event.id, codeVersion });
      people.push([id, name, type, checkedInAt, codeDigest(event.id, token), codeDigest(event.id, shortCode)]);
    }
    // Another door's scan must not wait behind a first download.
    await nextTurn();
  }
  return { savedAt: now, stamps: stamps.join(''), people };
}
