import type { ReactNode } from 'react';
import { useMyAgendas } from '@/hooks/use-bookings';
import { useNow } from '@/hooks/use-now';
import { SessionRow } from './session-row';

/** The first of the person's sessions at this event that has not ended. */
export function NextSession({ eventId }: { eventId: string }): ReactNode {
  const now = useNow();
  const agenda = useMyAgendas().data?.find(({ event }) => event.id === eventId);
  const next = agenda?.entries.find(
    ({ session, booking, speaking }) => (booking || speaking) && !session.cancelled && now < Date.parse(session.endsAt),
  );
  return agenda && next ? <SessionRow session={next.session} event={agenda.event} /> : null;
}
