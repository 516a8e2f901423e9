import type { Poll } from '@event-companion/contract';
import { links } from '@event-companion/contract/shared/links';
import type { ReactNode } from 'react';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { colors } from '@/styles/tokens';
import { goTo } from '@/utils/navigate';
import { pollName, type PollPhase } from '@/utils/polls';
import { PollSummary } from './poll-summary';

/** Opens the poll, or with `editing` its results and controls. */
export function PollCard({ poll, phase, editing }: { poll: Poll; phase: PollPhase; editing?: boolean }): ReactNode {
  return (
    <Card
      label={`${pollName(poll)}, ${phase}${poll.myAnswers ? ', answered' : ''}`}
      outlined={phase === 'open'}
      onPress={() => goTo(editing ? links.pollReport(poll.id) : links.poll(poll.id, poll.eventId))}
    >
      <Row>
        <Column grow>
          <PollSummary poll={poll} phase={phase} />
        </Column>
        <Icon name="chevron-forward" color={colors.muted} />
      </Row>
    </Card>
  );
}
