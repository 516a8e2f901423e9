import type { Poll } from '@event-companion/contract';
import { links } from '@event-companion/contract/shared/links';
import type { ReactNode } from 'react';
import { ItemControls } from '@/components/console/item-controls';
import { Screen, ScreenFor } from '@/components/shell/screen';
import { Card } from '@/components/ui/card';
import { Fact } from '@/components/ui/fact';
import { Column } from '@/components/ui/layout';
import { List } from '@/components/ui/list';
import { Heading, Text } from '@/components/ui/text';
import { useDeletePoll, usePoll, usePollClock, useWrittenAnswers } from '@/hooks/use-polls';
import { goBack } from '@/utils/navigate';
import { phaseOf, pollName } from '@/utils/polls';
import { PollResults } from './poll-results';
import { PollSummary } from './poll-summary';

function Overview({ poll }: { poll: Poll }): ReactNode {
  const now = usePollClock();
  const remove = useDeletePoll(poll.eventId);
  async function deleteAndLeave(): Promise<unknown> {
    const deleted = await remove.run({ params: { id: poll.id } });
    if (deleted) goBack();
    return deleted;
  }
  return (
    <>
      <Column gap="sm">
        <PollSummary poll={poll} phase={phaseOf(poll, now)} asTitle />
        <Fact icon={poll.showResults ? 'eye-outline' : 'eye-off-outline'}>
          {poll.showResults ? 'Attendees see the totals' : 'Only organizers see the results'}
        </Fact>
      </Column>
      <ItemControls
        noun="poll"
        name={pollName(poll)}
        editPath={`${links.pollReport(poll.id)}/edit`}
        loss="The poll and all its responses go for good."
        deleting={remove.busy}
        onDelete={deleteAndLeave}
      />
      <PollResults id={poll.id} />
    </>
  );
}

function WithWrittenAnswers({ poll }: { poll: Poll }): ReactNode {
  const query = useWrittenAnswers(poll.id);
  return (
    <List
      query={query}
      items={query.data}
      header={
        <>
          <Overview poll={poll} />
          <Heading>Written answers</Heading>
        </>
      }
      renderItem={({ answers }) => (
        <Card>
          {answers.map(({ question, text }, index) => (
            <Column key={index} gap="none">
              <Text variant="secondary">{question}</Text>
              <Text selectable>{text}</Text>
            </Column>
          ))}
        </Card>
      )}
      empty={{ icon: 'create-outline', title: 'None yet', message: 'They appear here without names.' }}
    />
  );
}

/** The organizer's view of a poll: its controls, and its results as they come in. */
export function PollReport({ id }: { id: string }): ReactNode {
  return (
    <ScreenFor title="Poll results" query={usePoll(id)}>
      {(poll) => {
        const asksForText = poll.questions.some(({ type }) => type === 'text');
        return (
          <Screen title="Poll results" scroll={!asksForText}>
            {asksForText ? <WithWrittenAnswers poll={poll} /> : <Overview poll={poll} />}
          </Screen>
        );
      }}
    </ScreenFor>
  );
}
