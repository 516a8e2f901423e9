import type { Request, Result } from '../../core/domain';
import { forbidden } from '../../core/refusal';
import { ensurePerson } from '../accounts/public';
import { registerOnBehalf } from '../registrations/public';
import { checkedIn } from './check-in';
import { type Answer, firstAnswer, recordScan } from './record-scan';

/** Someone who turns out to be registered is simply checked in, and takes no second place. */
export async function admitWalkIn(
  request: Request<'POST /events/:id/walk-ins'>,
): Promise<Result<'POST /events/:id/walk-ins'>> {
  const { event, user, now } = request;
  const { overCapacity, scanId, ...person } = request.body;
  if (overCapacity && user.role !== 'organizer') throw forbidden('Only an organizer can admit someone over capacity.');

  async function admit(): Promise<Answer> {
    const { id: userId } = await ensurePerson(request, person);
    const place = await registerOnBehalf(request, event.id, userId, { overCapacity });
    const method = place.overCapacity ? 'over_capacity' : place.isNew ? 'walk_in' : 'search';
    const holder = { id: place.registration.id };
    return recordScan(request, { eventId: event.id, scannerId: user.id, scanId, method, at: now, holder });
  }
  // The refusal of someone who is already in is thrown after the commit, so that it stays in the log.
  return checkedIn((await firstAnswer(request, event.id, scanId)) ?? (await request.transaction(admit)), event);
}
