import type { AgendaEntry, Clash } from '@event-companion/contract';
import { links } from '@event-companion/contract/shared/links';
import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/sheet';
import { useApiAction } from '@/hooks/use-api';
import { useMyAgendas } from '@/hooks/use-bookings';
import { useNow } from '@/hooks/use-now';
import { counted } from '@/utils/format';
import { goTo } from '@/utils/navigate';

export type SeatSession = AgendaEntry['session'] & { isBreak?: boolean; seatsLeft?: number | null };

/** Where the person stands with a session, the button that changes it, and the way on from a refusal. */
export function SeatControl({ session }: { session: SeatSession }): ReactNode {
  const now = useNow();
  const entry = useMyAgendas()
    .data?.flatMap(({ entries }) => entries)
    .find((own) => own.session.id === session.id);
  const refresh = ['/me/agenda'];
  const reserve = useApiAction('POST /sessions/:id/bookings', { refresh, errors: 'inline' });
  const cancel = useApiAction('DELETE /bookings/:id', { refresh });
  const join = useApiAction('POST /sessions/:id/waitlist', { refresh });
  const leave = useApiAction('DELETE /sessions/:id/waitlist', { refresh });
  const { id, title, seatsLeft, cancelled } = session;
  const params = { id };
  const booking = entry?.booking;
  const refusal = reserve.error;
  const clashes = (refusal?.body.clashes ?? []) as Clash[];
  const replace = clashes.flatMap((clash) => clash.replaceable ?? []);
  const canReserve = !entry && !cancelled && !session.isBreak && now < Date.parse(session.endsAt);
  const closing = (next: () => unknown) => () => {
    reserve.reset();
    next();
  };
  return (
    <Row wrap>
      <Row wrap grow>
        {cancelled && <Badge tone="alert" label="Cancelled" />}
        {entry?.speaking && <Badge label="Speaking" />}
        {entry?.moved && <Badge tone="warning" label="Moved" />}
        {booking && (
          <Badge tone="positive" icon="checkmark" label={booking.status === 'attended' ? 'Attended' : 'Reserved'} />
        )}
        {entry?.position ? <Badge tone="warning" label={`Waiting, number ${entry.position}`} /> : null}
        {typeof seatsLeft === 'number' && (
          <Badge tone={seatsLeft ? 'tag' : 'alert'} label={seatsLeft ? `${counted(seatsLeft, 'seat')} left` : 'Full'} />
        )}
      </Row>
      {canReserve && (
        <Button
          label="Reserve"
          spokenLabel={`Reserve ${title}`}
          busy={reserve.busy}
          onPress={() => reserve.run({ params, body: {} })}
        />
      )}
      {booking?.status === 'reserved' && (cancelled || now < Date.parse(session.startsAt)) && (
        <Button
          look="secondary"
          label="Cancel"
          spokenLabel={`Cancel ${title}`}
          busy={cancel.busy}
          onPress={() => cancel.run({ params: { id: booking.id } })}
        />
      )}
      {entry?.position ? (
        <Button look="secondary" label="Leave list" busy={leave.busy} onPress={() => leave.run({ params })} />
      ) : null}
      {refusal && (
        <Sheet title={refusal.message} onClose={reserve.reset}>
          {replace.length > 0 && replace.length === clashes.length && (
            <Button large label="Swap" onPress={() => reserve.run({ params, body: { replace } })} />
          )}
          {refusal.code === 'NO_SEATS' && (
            <Button large label="Join the waiting list" onPress={closing(() => join.run({ params }))} />
          )}
          {refusal.code === 'NOT_REGISTERED' && (
            <Button
              large
              label="Register"
              onPress={closing(() => goTo(links.register(session.eventId, links.session(id))))}
            />
          )}
          <Button large look="secondary" label="Not now" onPress={reserve.reset} />
        </Sheet>
      )}
    </Row>
  );
}
