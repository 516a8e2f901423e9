import { eq } from 'drizzle-orm';
import type { Context } from '../../core/context';
import type { Request, Result } from '../../core/domain';
import { lockEvent, setHasPlacements } from '../events/public';
import { placementsOff, sponsors } from './tables';

export async function placementsAreOn({ db }: Context, eventId: string): Promise<boolean> {
  return (await db.$count(placementsOff, eq(placementsOff.eventId, eventId))) === 0;
}

/** Follows any change to the switch or to the number of sponsors. The caller holds the event's lock. */
export async function settlePlacements(context: Context, eventId: string): Promise<void> {
  const hasSponsors = (await context.db.$count(sponsors, eq(sponsors.eventId, eventId))) > 0;
  await setHasPlacements(context, eventId, hasSponsors && (await placementsAreOn(context, eventId)));
}

export async function switchPlacements(
  request: Request<'PUT /events/:id/placements'>,
): Promise<Result<'PUT /events/:id/placements'>> {
  const { db, body } = request;
  const { id: eventId } = await lockEvent(request, request.event.id);
  if (body.on) await db.delete(placementsOff).where(eq(placementsOff.eventId, eventId));
  else await db.insert(placementsOff).values({ eventId }).onConflictDoNothing();
  await settlePlacements(request, eventId);
  return body;
}
