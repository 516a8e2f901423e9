import { only } from '../../core/database';
import type { Request, Result } from '../../core/domain';
import { conflict } from '../../core/refusal';
import { Repeated } from '../../core/replies';
import { newShortCode } from '../../core/signing';
import { consentText } from '../chapter/public';
import { countPlaces, lockEvent, placesLeft, statusAt } from '../events/public';
import { type OwnRegistration, ownRegistrations } from './own-registrations';
import { findRegistration } from './public';
import { registrations } from './tables';

export async function register(
  request: Request<'POST /events/:id/registrations'>,
): Promise<Result<'POST /events/:id/registrations'>> {
  const { db, user, now, services } = request;
  const event = await lockEvent(request, request.params.id);
  const own = async (): Promise<OwnRegistration> =>
    only((await ownRegistrations(request, user.id)).filter(({ eventId }) => eventId === event.id));

  if (!['published', 'live'].includes(statusAt(event, now)))
    throw conflict('REGISTRATION_CLOSED', 'Registration is not open for this event.');
  if (await findRegistration(request, event.id, user.id)) return new Repeated(await own());
  if (placesLeft(event) === 0) throw conflict('EVENT_FULL', 'Event is full.');

  const consent = { consentText: consentText(services.settings), consentAt: now };
  await db
    .insert(registrations)
    .values({ eventId: event.id, userId: user.id, shortCode: newShortCode(), createdAt: now, ...consent });
  await countPlaces(request, event.id, 1);
  request.markStale([user.id], '/me/registrations');
  return own();
}
