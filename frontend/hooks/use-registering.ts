import type { Registration, Reply } from '@event-companion/contract';
import { api } from '@/services/api';
import { ApiError } from '@/services/api-error';
import { updateReply } from '@/services/query-client';
import { type Action, type ApiAction, useAction, useApiAction } from './use-api';

type WaitingPlace = Reply<'POST /events/:id/waitlist'>;
export type Outcome = Registration | WaitingPlace;

/** Why the line turns someone away who can simply have their credential. */
const NO_NEED_TO_WAIT = ['NOT_FULL', 'ALREADY_REGISTERED'];

/** What a place taken or given up changes: the event, and the person's credentials, lines and agenda. */
const affectedBy = (eventId: string): string[] => ['/events', `/events/${eventId}`, '/me/*'];

/** Saved from the very reply, in case the network goes before the list is read again. */
function keep(registration: Registration): void {
  updateReply('GET /me/registrations', {}, (current) => ({
    items: [...(current?.items ?? []).filter(({ eventId }) => eventId !== registration.eventId), registration],
    nextCursor: null,
  }));
}

function keepPlaceInLine(eventId: string, place?: WaitingPlace): void {
  updateReply('GET /me/waitlist', {}, (current) => ({
    items: [...(current?.items ?? []).filter((item) => item.eventId !== eventId), ...(place ? [place] : [])],
    nextCursor: null,
  }));
}

interface Wish {
  consent: boolean;
  /** The person has seen that the event is full, and asks to wait. */
  wait: boolean;
}

async function askForPlace(id: string, { consent, wait }: Wish): Promise<Outcome> {
  // An unticked box is sent too: the server words the refusal.
  const input = { params: { id }, body: { consent: consent as true } };
  if (wait) {
    try {
      return await api('POST /events/:id/waitlist', input);
    } catch (error) {
      if (!(error instanceof ApiError && NO_NEED_TO_WAIT.includes(error.code))) throw error;
    }
  }
  return api('POST /events/:id/registrations', input);
}

/** Registers, or joins the waiting list. Someone who asks to wait just as a place comes free gets the place. */
export function useAskForPlace(eventId: string): Action<Wish, Outcome> {
  return useAction((wish: Wish) => askForPlace(eventId, wish), {
    errors: 'inline',
    refresh: affectedBy(eventId),
    onSuccess: (result) => ('position' in result ? keepPlaceInLine(eventId, result) : keep(result)),
  });
}

export function useLeaveWaitlist(eventId: string): ApiAction<'DELETE /events/:id/waitlist/mine'> {
  return useApiAction('DELETE /events/:id/waitlist/mine', {
    refresh: affectedBy(eventId),
    onSuccess: () => keepPlaceInLine(eventId),
  });
}

export function useCancelRegistration(registration: Registration): ApiAction<'DELETE /registrations/:id'> {
  return useApiAction('DELETE /registrations/:id', {
    refresh: affectedBy(registration.eventId),
    onSuccess: () => keep({ ...registration, status: 'cancelled' }),
  });
}

export function useReplaceCode(): ApiAction<'POST /registrations/:id/code'> {
  return useApiAction('POST /registrations/:id/code', { refresh: ['/me/registrations'], onSuccess: keep });
}
