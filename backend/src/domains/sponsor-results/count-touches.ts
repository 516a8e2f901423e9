import { localDay } from '@event-companion/contract/shared/local-time';
import { and, eq, ne, notExists } from 'drizzle-orm';
import { isAnyOf } from '../../core/columns';
import type { Request, Result } from '../../core/domain';
import { zoneOf } from '../../core/zones';
import { events } from '../events/tables';
import { sponsorReps, sponsors } from '../sponsors/tables';
import { sponsorTouches } from './tables';

/** Touches of a sponsor that is gone, in a draft or the caller's own are dropped: the rest of the batch still counts. */
export async function countTouches({
  db,
  body,
  user,
  now,
  services,
}: Request<'POST /sponsor-touches'>): Promise<Result<'POST /sponsor-touches'>> {
  const represents = db
    .select()
    .from(sponsorReps)
    .where(and(eq(sponsorReps.sponsorId, sponsors.id), eq(sponsorReps.userId, user.id)));
  const countable = await db
    .select({ sponsorId: sponsors.id, timezone: events.timezone, startsAt: events.startsAt, endsAt: events.endsAt })
    .from(sponsors)
    .innerJoin(events, eq(events.id, sponsors.eventId))
    .where(
      and(
        isAnyOf(
          sponsors.id,
          body.touches.map((touch) => touch.sponsorId),
        ),
        ne(events.status, 'draft'),
        notExists(represents),
      ),
    )
    .for('key share', { of: sponsors });
  const rows = countable.flatMap(({ sponsorId, ...event }) => {
    const day = localDay(now, zoneOf(event));
    return body.touches
      .filter((touch) => touch.sponsorId.toLowerCase() === sponsorId)
      .map(({ measure }) => {
        const token = services.signer
          .mac('sponsor-touch', [user.id, sponsorId, day, measure].join())
          .toString('base64url');
        return { sponsorId, day, measure, token };
      });
  });
  if (rows.length > 0) await db.insert(sponsorTouches).values(rows).onConflictDoNothing();
  return {};
}
