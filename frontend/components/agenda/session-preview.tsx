import type { EventSummary } from '@event-companion/contract';
import { links } from '@event-companion/contract/shared/links';
import { timeSpan } from '@event-companion/contract/shared/local-time';
import type { ReactNode } from 'react';
import { SeatControl } from '@/components/bookings/seat-control';
import { speakerNames } from '@/components/bookings/session-row';
import { Button } from '@/components/ui/button';
import { Fact } from '@/components/ui/fact';
import { Column } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { type AgendaSession, useSession } from '@/hooks/use-sessions';
import { useIsFocused } from '@/services/navigation';
import { goTo } from '@/utils/navigate';

interface Props {
  session: AgendaSession;
  event: EventSummary;
  onClose: () => void;
}

/** A timetable cell, opened: enough to decide and reserve without losing one's place. */
export function SessionPreview({ session, event, onClose }: Props): ReactNode {
  const description = useSession(session.id).data?.description;
  // It would cover the registration form that a refusal leads to.
  if (!useIsFocused()) return null;

  function openDetail(): void {
    onClose();
    goTo(links.session(session.id));
  }

  return (
    <Sheet title={session.title} onClose={onClose}>
      <Column gap="xs">
        <Fact icon="time-outline">{timeSpan(session, event)}</Fact>
        <Fact icon="location-outline">{session.room}</Fact>
        {session.track ? <Fact icon="albums-outline">{session.track}</Fact> : null}
        {session.speakers.length > 0 && <Fact icon="mic-outline">{speakerNames(session)}</Fact>}
      </Column>
      {description ? <Text numberOfLines={6}>{description}</Text> : null}
      <SeatControl session={session} event={event} />
      <Button look="soft" label="Details and questions" onPress={openDetail} />
    </Sheet>
  );
}
