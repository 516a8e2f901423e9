import type { EventSummary } from '@event-companion/contract';
import { type ReactNode, useState } from 'react';
import { Badge, type BadgeProps } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { useOwnAgenda } from '@/hooks/use-bookings';
import { useNow } from '@/hooks/use-now';
import { useSeat } from '@/hooks/use-seat';
import type { SeatSession } from '@/utils/own-agenda';
import { type SeatStatus, seatStatus } from '@/utils/seat-status';
import { GiveUpSheet, RefusalSheet } from './seat-sheets';

interface Props {
  session: SeatSession;
  event: EventSummary;
}

const CANCEL = { short: 'Cancel', long: 'Cancel reservation' };
const REMOVE = { short: 'Remove', long: 'Remove from my agenda' };
const LEAVE = { short: 'Leave list', long: 'Leave the waiting list' };

/** The one button that changes where the person stands with a session, and the sheets that it can lead to. */
export function SeatButton({
  session,
  event,
  status: { offer, verb, entry },
  large,
}: Props & { status: SeatStatus; large?: boolean }): ReactNode {
  const seat = useSeat();
  const [asking, setAsking] = useState(false);
  const full = session.seatsLeft === 0 && !session.cancelled;

  function cancel(): void {
    if (entry?.booking) void seat.change({ kind: 'cancel', session, bookingId: entry.booking.id });
  }

  function press(): void {
    if (offer === 'reserve' || offer === 'leave') void seat.change({ kind: offer, session });
    else if (full) setAsking(true);
    else cancel();
  }

  const label =
    offer &&
    {
      reserve: { short: verb, long: verb },
      cancel: session.cancelled ? REMOVE : CANCEL,
      leave: LEAVE,
    }[offer];
  return (
    <>
      {label && (
        <Button
          large={large}
          look={offer === 'reserve' && !full ? 'main' : 'secondary'}
          label={large ? label.long : label.short}
          spokenLabel={large ? undefined : `${label.short} ${session.title}`}
          busy={Boolean(seat.pending)}
          onPress={press}
        />
      )}
      {seat.refusal && <RefusalSheet refusal={seat.refusal} seat={seat} event={event} verb={verb} />}
      {asking && (
        <GiveUpSheet
          title={session.title}
          answer={(giveUp) => {
            setAsking(false);
            if (giveUp) cancel();
          }}
        />
      )}
    </>
  );
}

function timingBadge(session: SeatSession, now: number, upNext?: boolean): BadgeProps[] {
  if (now >= Date.parse(session.endsAt)) return session.isBreak ? [] : [{ tone: 'neutral', label: 'Ended' }];
  if (now >= Date.parse(session.startsAt)) return [{ icon: 'radio-button-on', label: 'Now' }];
  return upNext ? [{ label: 'Up next' }] : [];
}

interface BadgesProps {
  session: SeatSession;
  status: SeatStatus;
  now: number;
  upNext?: boolean;
  grow?: boolean;
}

export function SeatBadges({ session, status, now, upNext, grow }: BadgesProps): ReactNode {
  return (
    <Row wrap grow={grow} gap="xs">
      {[...status.badges, ...(status.cancelled ? [] : timingBadge(session, now, upNext))].map((badge) => (
        <Badge key={badge.label} {...badge} />
      ))}
    </Row>
  );
}

/** Where the person stands with a session, beside the button that changes it. */
export function SeatControl({ session, event, upNext }: Props & { upNext?: boolean }): ReactNode {
  const now = useNow();
  const status = seatStatus(session, event, useOwnAgenda(), now);
  return (
    <Row>
      <SeatBadges grow session={session} status={status} now={now} upNext={upNext} />
      <SeatButton session={session} event={event} status={status} />
    </Row>
  );
}
