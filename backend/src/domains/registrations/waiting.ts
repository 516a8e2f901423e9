import { links } from '@event-companion/contract/shared/links';
import { eq } from 'drizzle-orm';
import type { Context } from '../../core/context';
import type { Request, Result } from '../../core/domain';
import { conflict } from '../../core/refusal';
import { Repeated } from '../../core/replies';
import { consentText } from '../chapter/public';
import { lockEvent, placesLeft } from '../events/public';
import type { EventRow } from '../events/tables';
import { notify } from '../notifications/public';
import { findRegistration } from './look-up';
import { addRegistrations, announceAttendees, isOpen, registrationClosed, stopWaiting, waitlist } from './places';
import { eventWaitlist } from './tables';

/**
 * Gives an open event's free places to the people in line, and returns how many got one. Whatever frees a place or
 * opens the event calls it before letting go of the event's lock, so a newcomer never finds a place that is owed.
 */
export async function admitWaiting(context: Context, event: EventRow): Promise<number> {
  if (!isOpen(event, context.now)) return 0;
  const { admitted, affectedIds } = await waitlist.moveUp(context, event.id, placesLeft(event), () => 'admitted');
  const people = admitted.map(({ userId, consentText, createdAt }) => ({ userId, consentText, consentAt: createdAt }));
  await addRegistrations(context, event.id, people);
  await notify(
    context,
    people.map(({ userId }) => userId),
    {
      title: `You have a place at ${event.title}`,
      body: 'A place came free, and you are now registered. Cancel if you can no longer come.',
      target: links.credential(event.id),
    },
  );
  context.markStale(affectedIds, '/me/waitlist');
  return admitted.length;
}

/** They keep their places in line, in case the event is put back on. */
export async function tellWaitingOfCancellation(context: Context, event: EventRow): Promise<void> {
  const line = await context.db.select().from(eventWaitlist).where(eq(eventWaitlist.subjectId, event.id));
  await notify(
    context,
    line.map(({ userId }) => userId),
    {
      title: `${event.title} is cancelled`,
      body: 'The event that you were waiting for will not take place.',
      target: links.event(event.id),
    },
  );
}

export async function joinWaitlist(
  request: Request<'POST /events/:id/waitlist'>,
): Promise<Result<'POST /events/:id/waitlist'>> {
  const { user, now, services } = request;
  const event = await lockEvent(request, request.params.id);
  if (!isOpen(event, now)) throw registrationClosed();
  if (await findRegistration(request, event.id, user.id))
    throw conflict('ALREADY_REGISTERED', 'You are already registered.');
  if (placesLeft(event) !== 0) throw conflict('NOT_FULL', 'A place is free, so you can register now.');

  const consent = { consentText: consentText(services.settings) };
  const { position, isNew } = await waitlist.join(request, event.id, user.id, consent);
  request.markStale([user.id], '/me/waitlist');
  announceAttendees(request, event.id);
  const place = { eventId: event.id, position };
  return isNew ? place : new Repeated(place);
}

/** `by` is whoever asks. Someone whom another takes off the list is told. */
export async function leaveWaitlist(context: Context, eventId: string, userId: string, by: string): Promise<void> {
  const event = await lockEvent(context, eventId);
  if (!(await stopWaiting(context, eventId, [userId])) || by === userId) return;
  await notify(context, [userId], {
    title: `You are off the waiting list for ${event.title}`,
    body: 'An organizer took you off the list.',
    target: links.event(eventId),
  });
}
