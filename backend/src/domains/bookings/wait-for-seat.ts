import type { Request, Result } from '../../core/domain';
import { conflict, notFound } from '../../core/refusal';
import { Repeated } from '../../core/replies';
import { lockEvent } from '../events/public';
import { notRegistered } from '../registrations/public';
import { lockSessions, seatsLeft } from '../sessions/public';
import { commitmentsDuring } from './clashes';
import { lockPeople } from './locks';
import { checkBookable, speakingRefusal } from './reserve-seat';
import { announceLines, leaveLines, waitingList } from './seats';

/** A person may wait while they hold another seat at that time. They are passed over for as long as they keep it. */
export async function joinLine(
  request: Request<'POST /sessions/:id/waitlist'>,
): Promise<Result<'POST /sessions/:id/waitlist'>> {
  const { user, params } = request;
  const event = await lockEvent(request, request.event.id);
  const [registration] = await lockPeople(request, event.id, [user.id]);
  if (!registration) throw notRegistered();
  const [session] = await lockSessions(request, [params.id]);
  if (!session) throw notFound();
  checkBookable(request, event, session);

  const { own } = await commitmentsDuring(request, user.id, session);
  if (own?.booking) throw conflict('ALREADY_RESERVED', 'You already have a seat in this session.');
  if (own) throw speakingRefusal();
  const current = await waitingList.position(request, session.id, user.id);
  if (current !== undefined) return new Repeated({ position: current });
  if (seatsLeft(session) !== 0) throw conflict('SEATS_FREE', 'A seat is free. Reserve it instead.');

  const { position } = await waitingList.join(request, session.id, user.id, {});
  await announceLines(request, event.id, [session.id]);
  return { position };
}

export async function leaveLine(
  request: Request<'DELETE /sessions/:id/waitlist'>,
): Promise<Result<'DELETE /sessions/:id/waitlist'>> {
  const { event, user, params } = request;
  await lockPeople(request, event.id, [user.id]);
  await leaveLines(request, event.id, user.id, [params.id]);
  return {};
}
