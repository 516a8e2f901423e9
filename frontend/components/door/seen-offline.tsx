import type { Event } from '@event-companion/contract';
import { type ReactNode, useState } from 'react';
import { Badge } from '@/components/ui/badge';
import { Banner, ErrorBanner } from '@/components/ui/banner';
import { Button, IconButton } from '@/components/ui/button';
import { Column } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useCheckInSeen } from '@/hooks/use-door';
import { useOnline } from '@/hooks/use-live';
import { useNow } from '@/hooks/use-now';
import type { Door } from '@/stores/door';
import { type ReviewResult, withdrawSighting } from '@/stores/door-review';
import { toast } from '@/stores/toast';
import { awaitsCheckIn, findGuests, type Sighting } from '@/utils/door-list';
import { clockOrDay } from '@/utils/door-verdicts';
import { capitalised, counted, formatCount } from '@/utils/format';
import { DoorRow } from './door-row';

const PAGE = 30;

interface Props {
  event: Event;
  door: Door;
}

/** The newest first, after any that were turned down. */
export function SeenRows({ event, door, limit, removable }: Props & { limit: number; removable?: boolean }): ReactNode {
  const now = useNow();
  const order = (a: Sighting, b: Sighting): number =>
    Number(b.refused ?? 0) - Number(a.refused ?? 0) || b.seenAt - a.seenAt;
  const rows = [...door.seen].sort(order).slice(0, limit);
  const unnamed = door.list ? 'Not on the list' : 'Name not known offline';
  return (
    <Column gap="none">
      {rows.map(({ scanId, seenAt, registrationId, digest, refused, withdrawn }) => {
        const [guest] = findGuests(door.list, registrationId ? { registrationId } : { digest });
        const title = guest?.name ?? unnamed;
        return (
          <DoorRow
            key={scanId}
            title={title}
            facts={[guest && capitalised(guest.type), `Seen at ${clockOrDay(seenAt, event, now)}`]}
          >
            {refused && <Badge tone="alert" label="Not valid" />}
            {withdrawn && <Badge tone="warning" label="Turned away" />}
            {removable && !withdrawn && (
              <IconButton
                icon="trash-outline"
                label={`Remove: ${title}`}
                onPress={() => withdrawSighting(event.id, scanId)}
              />
            )}
          </DoorRow>
        );
      })}
    </Column>
  );
}

function summary({ checkedIn, already, refused }: ReviewResult): string {
  const others = [already > 0 && `${already} already in`, refused > 0 && `${refused} not valid`];
  return [`${formatCount(checkedIn)} checked in`, ...others].filter(Boolean).join(', ');
}

export function SeenBanner({ door, onReview }: { door: Door; onReview: () => void }): ReactNode {
  const online = useOnline();
  if (door.seen.length === 0) return null;
  const waiting = door.seen.some(({ refused }) => !refused);
  const due = door.seen.some(awaitsCheckIn)
    ? 'They are not checked in until you review them.'
    : 'They were turned away, but may count as checked in until you review them.';
  const advice = online ? due : 'Kept on this device until you are back online.';
  return (
    <Banner
      icon="cloud-offline-outline"
      tone={online ? 'warning' : 'tag'}
      title={`Seen while offline: ${formatCount(door.seen.length)}`}
      message={waiting ? advice : 'These could not be checked in.'}
    >
      <Button look={online ? 'main' : 'secondary'} label="Review" onPress={onReview} />
    </Banner>
  );
}

export function SeenSheet({ event, door, onClose }: Props & { onClose: () => void }): ReactNode {
  const send = useCheckInSeen(event.id);
  const [limit, setLimit] = useState(PAGE);
  const [result, setResult] = useState<ReviewResult>();
  const waiting = door.seen.filter(awaitsCheckIn).length;
  const withdrawn = door.seen.filter((sighting) => sighting.withdrawn).length;

  async function checkInAll(): Promise<void> {
    const totals = await send.run();
    if (!totals || totals.refused > 0) return setResult(totals);
    toast(waiting > 0 ? summary(totals) : 'Taken back');
    onClose();
  }

  return (
    <Sheet title="Seen while offline" onClose={onClose}>
      {result && (
        <Banner title={summary(result)} message="A code that is not valid was cancelled, replaced or never issued." />
      )}
      {waiting + withdrawn > 0 && (
        <>
          <Text variant="secondary">
            {waiting > 0
              ? 'Remove anyone you turned away. The rest are checked in at the time you saw them.'
              : 'Their scans may have reached the server before the network went.'}
          </Text>
          <ErrorBanner error={send.error} />
          <Button
            large
            label={
              waiting > 0
                ? `Check in ${counted(waiting, 'person', 'people')}`
                : `Take back ${counted(withdrawn, 'scan')}`
            }
            busy={send.busy}
            onPress={checkInAll}
          />
        </>
      )}
      {door.seen.length === 0 && <Text>Nobody is left to review.</Text>}
      <SeenRows event={event} door={door} limit={limit} removable={!send.busy} />
      {door.seen.length > limit && <Button look="quiet" label="Show more" onPress={() => setLimit(limit + PAGE)} />}
    </Sheet>
  );
}
