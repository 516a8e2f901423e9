import type { Poll } from '@event-companion/contract';
import type { ReactNode } from 'react';
import { Badge, type BadgeProps } from '@/components/ui/badge';
import { Fact } from '@/components/ui/fact';
import { Column, Row } from '@/components/ui/layout';
import { Heading, Text } from '@/components/ui/text';
import { useEvent } from '@/hooks/use-events';
import { useQueuedResponse } from '@/hooks/use-poll-queue';
import { capitalised, counted, deviceZone } from '@/utils/format';
import { pollName, type PollPhase, windowNote } from '@/utils/polls';

const PHASES: Record<PollPhase, BadgeProps> = {
  open: { label: 'Open', tone: 'positive' },
  upcoming: { label: 'Not open yet', tone: 'neutral' },
  closed: { label: 'Closed', tone: 'neutral' },
};

function OwnStanding({ poll }: { poll: Poll }): ReactNode {
  const queued = useQueuedResponse(poll.id);
  if (queued?.refusal) return <Badge label="Not counted" tone="alert" icon="alert-circle-outline" />;
  if (queued) return <Badge label="Not sent yet" tone="warning" icon="cloud-offline-outline" />;
  return poll.myAnswers && <Badge label="Answered" icon="checkmark" />;
}

/** What a poll is and where it stands: in a list's card, or with `asTitle` at the top of its own screen. */
export function PollSummary({ poll, phase, asTitle }: { poll: Poll; phase: PollPhase; asTitle?: boolean }): ReactNode {
  const zone = useEvent(poll.eventId).data ?? deviceZone(poll.closesAt);
  return (
    <Column gap="sm">
      <Row wrap>
        <Badge label={capitalised(poll.kind)} />
        <Badge {...PHASES[phase]} />
        <OwnStanding poll={poll} />
      </Row>
      {asTitle ? <Heading variant="title">{pollName(poll)}</Heading> : <Text variant="strong">{pollName(poll)}</Text>}
      {poll.sessionTitle ? <Fact icon="mic-outline">{poll.sessionTitle}</Fact> : null}
      <Fact icon="time-outline">{windowNote(poll, phase, zone)}</Fact>
      {!asTitle && poll.responseCount !== null && (
        <Fact icon="people-outline">{counted(poll.responseCount, 'response')}</Fact>
      )}
    </Column>
  );
}
