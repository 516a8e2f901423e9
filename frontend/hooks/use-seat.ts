import type { AgendaEntry } from '@event-companion/contract';
import { useState } from 'react';
import { api } from '@/services/api';
import { ApiError } from '@/services/api-error';
import { updateReply } from '@/services/query-client';
import { toast, toastProblem } from '@/stores/toast';
import type { SeatSession } from '@/utils/own-agenda';
import { useAction } from './use-api';

export type SeatChange = { session: SeatSession } & (
  { kind: 'reserve'; replace?: string[] } | { kind: 'cancel'; bookingId: string } | { kind: 'wait' } | { kind: 'leave' }
);

export interface SeatRefusal {
  session: SeatSession;
  error: ApiError;
}

/** The refusals that have a way forward. Any other is a toast. */
const WAYS_FORWARD = ['CLASH', 'NO_SEATS', 'NOT_REGISTERED'];

/** Writes the server's answer into the personal agenda, so that the button changes at once and the seat is saved. */
function record(
  { id, eventId, title, room, track, startsAt, endsAt, cancelled }: SeatSession,
  standing: Pick<AgendaEntry, 'booking' | 'position'> | null,
  givenUp: string[] = [],
): void {
  const session = { id, eventId, title, room, track, startsAt, endsAt, cancelled };
  const changed = (entries: AgendaEntry[]): AgendaEntry[] =>
    entries
      .filter((entry) => entry.session.id !== id && !givenUp.includes(entry.booking?.id ?? ''))
      .concat(standing ? { session, speaking: false, moved: false, ...standing } : [])
      .sort((a, b) => Date.parse(a.session.startsAt) - Date.parse(b.session.startsAt));
  updateReply(
    'GET /me/agenda',
    {},
    (current) =>
      current && {
        ...current,
        items: current.items.map((own) => (own.event.id === eventId ? { ...own, entries: changed(own.entries) } : own)),
      },
  );
}

async function send(change: SeatChange): Promise<void> {
  const { session } = change;
  const params = { id: session.id };
  switch (change.kind) {
    case 'reserve': {
      const { replace } = change;
      const { id, status } = await api('POST /sessions/:id/bookings', { params, body: { replace } });
      return record(session, { booking: { id, status }, position: null }, replace);
    }
    case 'wait': {
      const { position } = await api('POST /sessions/:id/waitlist', { params });
      return record(session, { booking: null, position });
    }
    case 'cancel':
      await api('DELETE /bookings/:id', { params: { id: change.bookingId } });
      return record(session, null);
    case 'leave':
      await api('DELETE /sessions/:id/waitlist', { params });
      return record(session, null);
  }
}

/** A seat may come free between the refusal and the tap on the waiting list. It is what the person wanted. */
async function perform(change: SeatChange): Promise<SeatChange> {
  try {
    await send(change);
    return change;
  } catch (error) {
    if (!(error instanceof ApiError && error.code === 'SEATS_FREE')) throw error;
    return perform({ kind: 'reserve', session: change.session });
  }
}

export interface Seat {
  change: (change: SeatChange) => Promise<void>;
  /** The change that is on its way to the server. */
  pending: SeatChange | undefined;
  refusal: SeatRefusal | undefined;
  /** A failure while a refusal is on show. In a browser, a toast would be hidden behind its sheet. */
  problem: ApiError | undefined;
  dismiss: () => void;
}

/** Reserving, swapping, waiting and cancelling, and the refusal that the person has yet to answer. */
export function useSeat(): Seat {
  const [pending, setPending] = useState<SeatChange>();
  const [refusal, setRefusal] = useState<SeatRefusal>();
  const [problem, setProblem] = useState<ApiError>();

  function refused(session: SeatSession, error: ApiError): undefined {
    if (WAYS_FORWARD.includes(error.code)) setRefusal({ session, error });
    else if (refusal) setProblem(error);
    else toastProblem(error);
  }

  const { run } = useAction(
    (change: SeatChange) => perform(change).catch((error: ApiError) => refused(change.session, error)),
    { refresh: ['/me/agenda'] },
  );

  function dismiss(): void {
    setRefusal(undefined);
    setProblem(undefined);
  }

  async function change(wanted: SeatChange): Promise<void> {
    if (pending) return;
    setPending(wanted);
    setProblem(undefined);
    const done = await run(wanted);
    setPending(undefined);
    if (!refusal || done?.kind !== 'reserve') return;
    dismiss();
    toast(`You have a seat in ${done.session.title}`);
  }

  return { change, pending, refusal, problem, dismiss };
}
