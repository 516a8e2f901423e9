import { links } from '@event-companion/contract/shared/links';
import { timeSpan } from '@event-companion/contract/shared/local-time';
import type { ReactNode } from 'react';
import { SessionPolls } from '@/components/polls/session-polls';
import { SessionRating } from '@/components/polls/session-rating';
import { Screen } from '@/components/shell/screen';
import { SessionQuestions } from '@/components/speakers/session-questions';
import { SponsoredBy } from '@/components/sponsors/sponsored-by';
import { FactTile } from '@/components/ui/fact';
import { MenuGroup, MenuRow } from '@/components/ui/menu';
import { Heading, Text } from '@/components/ui/text';
import { useEvent } from '@/hooks/use-events';
import type { SessionDetail } from '@/hooks/use-sessions';
import { zoneNote } from '@/utils/format';
import { goTo } from '@/utils/navigate';
import { SeatControl } from './seat-control';

export function SessionPage({ session }: { session: SessionDetail }): ReactNode {
  const { id, eventId } = session;
  const event = useEvent(eventId).data;
  return (
    <Screen title="Session">
      <Heading variant="title">{session.title}</Heading>
      {event && <FactTile label={zoneNote(event) ?? 'Time'} value={timeSpan(session, event)} />}
      <FactTile label="Room" value={session.room} />
      {event && <SeatControl session={session} event={event} />}
      {session.sponsorId && <SponsoredBy eventId={eventId} sponsorId={session.sponsorId} />}
      {session.description ? <Text>{session.description}</Text> : null}
      <MenuGroup title="Speakers">
        {session.speakers.map((speaker) => (
          <MenuRow
            key={speaker.id}
            icon="mic-outline"
            title={speaker.name}
            onPress={() => goTo(links.speaker(speaker.id))}
          />
        ))}
      </MenuGroup>
      {!session.isBreak && !session.cancelled && (
        <>
          <SessionRating eventId={eventId} sessionId={id} endsAt={session.endsAt} />
          <SessionPolls eventId={eventId} sessionId={id} />
          <SessionQuestions eventId={eventId} sessionId={id} />
        </>
      )}
    </Screen>
  );
}
