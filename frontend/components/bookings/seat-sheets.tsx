import type { Clash, EventSummary } from '@event-companion/contract';
import { links } from '@event-companion/contract/shared/links';
import { clockRange } from '@event-companion/contract/shared/local-time';
import { usePathname } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { Banner, ErrorBanner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { FactTile } from '@/components/ui/fact';
import { Column, Row } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/sheet';
import { Heading, Text } from '@/components/ui/text';
import { useOwnAgenda } from '@/hooks/use-bookings';
import { useNow } from '@/hooks/use-now';
import type { Seat, SeatRefusal } from '@/hooks/use-seat';
import { useSessions } from '@/hooks/use-sessions';
import { colors } from '@/styles/tokens';
import { counted, dotted } from '@/utils/format';
import { goTo } from '@/utils/navigate';
import { clashesWith, freeBetween } from '@/utils/own-agenda';
import { seatsBadge, type SeatStatus } from '@/utils/seat-status';

interface Props {
  refusal: SeatRefusal;
  seat: Seat;
  event: EventSummary;
  verb: SeatStatus['verb'];
}

const ALTERNATIVES_AT_ONCE = 4;

function whyNoSwap(fixed: Clash, now: number): string {
  if (fixed.speaking) return `You are speaking at ${fixed.title}, so it cannot be swapped.`;
  if (now >= Date.parse(fixed.startsAt)) return `${fixed.title} has started, so its seat can no longer be given up.`;
  return `${fixed.title} cannot be swapped from here. Find it in My agenda.`;
}

function ClashChoice({ refusal: { session, error }, seat, event }: Props): ReactNode {
  const now = useNow();
  const clashes = error.body.clashes as Clash[];
  const fixed = clashes.find((clash) => !clash.replaceable);
  const replace = clashes.flatMap((clash) => clash.replaceable ?? []);
  const seats = clashes.length > 1 ? 'seats' : 'seat';
  return (
    <>
      {clashes.map((clash) => (
        <FactTile
          key={clash.sessionId}
          label={dotted(clash.speaking ? 'You speak' : 'You have', clockRange(clash, event))}
          value={clash.title}
        />
      ))}
      <FactTile
        label={dotted('You chose', clockRange(session, event), seatsBadge(session)?.label)}
        value={session.title}
        accent={colors.coral}
      />
      <Text variant="secondary">
        {fixed ? whyNoSwap(fixed, now) : `You keep your current ${seats} unless the new one is yours.`}
      </Text>
      {!fixed && (
        <Button
          large
          icon="swap-horizontal"
          label="Swap"
          busy={Boolean(seat.pending)}
          onPress={() => seat.change({ kind: 'reserve', session, replace })}
        />
      )}
      <Button large look="secondary" label={fixed ? 'OK' : `Keep my ${seats}`} onPress={seat.dismiss} />
    </>
  );
}

function Alternatives({ refusal: { session }, seat, event, verb }: Props): ReactNode {
  const [limit, setLimit] = useState(ALTERNATIVES_AT_ONCE);
  const sessions = useSessions(event.id).data;
  const own = useOwnAgenda();
  const now = useNow();
  if (!sessions) return null;
  const distance = (startsAt: string): number => Math.abs(Date.parse(startsAt) - Date.parse(session.startsAt));
  const free = freeBetween(sessions, session, own, now)
    .filter(({ id }) => id !== session.id)
    .sort((a, b) => distance(a.startsAt) - distance(b.startsAt));
  if (free.length === 0) return <Text variant="secondary">Nothing else is free at that time.</Text>;
  return (
    <Column gap="sm">
      <Heading variant="label" level={3}>
        Free at that time
      </Heading>
      {free.slice(0, limit).map((other) => (
        <Card key={other.id}>
          <Row>
            <Column gap="none" grow>
              <Text variant="strong" numberOfLines={3}>
                {other.title}
              </Text>
              <Text variant="secondary">{dotted(clockRange(other, event), other.room, seatsBadge(other)?.label)}</Text>
            </Column>
            <Button
              look="secondary"
              label={verb}
              spokenLabel={`${verb} ${other.title} instead`}
              busy={seat.pending?.session.id === other.id}
              onPress={() => seat.change({ kind: 'reserve', session: other })}
            />
          </Row>
        </Card>
      ))}
      {free.length > limit && (
        <Button look="quiet" label={`Show ${free.length - limit} more`} onPress={() => setLimit(Infinity)} />
      )}
    </Column>
  );
}

function FullChoice(props: Props): ReactNode {
  const { refusal, seat, event } = props;
  const { session } = refusal;
  const own = useOwnAgenda();
  const position = own.bySession.get(session.id)?.position;
  const waiting = useSessions(event.id).data?.find(({ id }) => id === session.id)?.waiting ?? 0;
  const held = clashesWith(session, own).map((entry) => entry.session.title);
  const promise =
    held.length > 0
      ? `You are passed over for as long as you keep ${held.join(' and ')}.`
      : 'When your turn comes, the seat is yours and you are notified, unless you then hold another at that time.';
  const ahead = waiting > 0 ? `${counted(waiting, 'person is', 'people are')} waiting.` : 'You would be first in line.';
  return (
    <>
      <FactTile label={dotted(clockRange(session, event), session.room)} value={session.title} accent={colors.coral} />
      {position ? (
        <>
          <Banner
            tone="positive"
            icon="hourglass-outline"
            title={`You are number ${position} on the waiting list`}
            message={promise}
          />
          <Button large look="secondary" label="Done" onPress={seat.dismiss} />
        </>
      ) : (
        <>
          <Text variant="secondary">{`${ahead} ${promise}`}</Text>
          <Button
            large
            label="Join the waiting list"
            busy={seat.pending?.kind === 'wait'}
            onPress={() => seat.change({ kind: 'wait', session })}
          />
        </>
      )}
      <Alternatives {...props} />
    </>
  );
}

function RegisterChoice({ refusal: { session }, seat, event }: Props): ReactNode {
  const here = usePathname();
  function register(): void {
    seat.dismiss();
    goTo(links.register(event.id, here));
  }
  return (
    <>
      <Text>{`Seats are for people registered for ${event.title}. Afterwards you come back here for ${session.title}.`}</Text>
      <Button large label="Register" onPress={register} />
      <Button large look="secondary" label="Not now" onPress={seat.dismiss} />
    </>
  );
}

/** A refusal in the server's words, and the way on from it. One sheet serves them all, as one can lead to another. */
export function RefusalSheet(props: Props): ReactNode {
  const { code, message } = props.refusal.error;
  return (
    <Sheet title={message} onClose={props.seat.dismiss}>
      <ErrorBanner error={props.seat.problem} />
      {code === 'CLASH' && <ClashChoice {...props} />}
      {code === 'NO_SEATS' && <FullChoice {...props} />}
      {code === 'NOT_REGISTERED' && <RegisterChoice {...props} />}
    </Sheet>
  );
}

/** Asked only when the seat could not simply be taken again. It is not `confirm`, since a row may stand in a sheet. */
export function GiveUpSheet({ title, answer }: { title: string; answer: (giveUp: boolean) => void }): ReactNode {
  return (
    <Sheet title="Give up your seat?" onClose={() => answer(false)}>
      <Text>{`${title} is full, so you may not get a seat again.`}</Text>
      <Button large look="destructive" label="Give up my seat" onPress={() => answer(true)} />
      <Button large look="secondary" label="Keep my seat" onPress={() => answer(false)} />
    </Sheet>
  );
}
