import type { Poll, PollAnswer } from '@event-companion/contract';
import { links } from '@event-companion/contract/shared/links';
import { type ReactNode, useState } from 'react';
import { Screen } from '@/components/shell/screen';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/layout';
import { Spinner } from '@/components/ui/states';
import { Heading, Text } from '@/components/ui/text';
import { useTakesRegistrations } from '@/hooks/use-events';
import { useOnline } from '@/hooks/use-live';
import { useQueuedResponse } from '@/hooks/use-poll-queue';
import { usePollClock } from '@/hooks/use-polls';
import { useMyRegistration, useMyRegistrations } from '@/hooks/use-registrations';
import { capitalised } from '@/utils/format';
import { goTo } from '@/utils/navigate';
import { phaseOf } from '@/utils/polls';
import { AnswerForm } from './answer-form';
import { PollResults } from './poll-results';
import { PollSummary } from './poll-summary';
import { QueueNotice } from './queue-notice';

function OwnAnswers({
  poll,
  answers,
  children,
}: {
  poll: Poll;
  answers: PollAnswer[];
  children: ReactNode;
}): ReactNode {
  return (
    <Card>
      <Heading variant="label">Your response</Heading>
      {poll.questions.map(({ id, text, type }) => {
        const value = answers.find(({ questionId }) => questionId === id)?.value;
        return value === undefined ? null : (
          <Column key={id} gap="none">
            {poll.questions.length > 1 && <Text variant="secondary">{text}</Text>}
            <Text variant="strong">{type === 'scale' ? `${value} of 5` : value}</Text>
          </Column>
        );
      })}
      {children}
    </Card>
  );
}

function RegisterFirst({ poll: { id, eventId } }: { poll: Poll }): ReactNode {
  const { data, error } = useMyRegistrations();
  const open = useTakesRegistrations(eventId);
  if (!data && !error) return <Spinner />;
  return (
    <Banner
      tone="tag"
      icon="ticket-outline"
      title="For registered attendees"
      message={open ? 'Register for the event to answer.' : 'Only people who registered for the event can answer.'}
    >
      {open && (
        <Button look="secondary" label="Register" onPress={() => goTo(links.register(eventId, links.poll(id)))} />
      )}
    </Banner>
  );
}

/** The questions until the person has answered; then their response, and the results if they may see them. */
export function PollPage({ poll }: { poll: Poll }): ReactNode {
  const phase = phaseOf(poll, usePollClock());
  const online = useOnline();
  const isRegistered = useMyRegistration(poll.eventId) !== undefined;
  const queued = useQueuedResponse(poll.id);
  const [changing, setChanging] = useState(false);
  const unsent = queued?.kind === 'poll' ? queued.answers : undefined;
  const answers = queued?.refusal ? poll.myAnswers : (unsent ?? poll.myAnswers);
  const canAnswer = phase === 'open' && isRegistered;
  const resultsShow = poll.canSeeResults || (poll.showResults && phase === 'closed');
  const head = (
    <>
      <PollSummary poll={poll} phase={phase} asTitle />
      <QueueNotice queued={queued} />
    </>
  );

  if (canAnswer && (changing || !answers))
    return (
      <AnswerForm
        key={poll.questions[0]?.id}
        poll={poll}
        given={unsent ?? answers ?? []}
        onDone={() => setChanging(false)}
      >
        {head}
      </AnswerForm>
    );

  return (
    <Screen title={capitalised(poll.kind)} column="form">
      {head}
      {phase === 'open' && !isRegistered && <RegisterFirst poll={poll} />}
      {answers && (
        <OwnAnswers poll={poll} answers={answers}>
          {canAnswer && <Button look="secondary" label="Change my response" onPress={() => setChanging(true)} />}
        </OwnAnswers>
      )}
      {phase === 'upcoming' && <Text variant="secondary">The questions appear here when it opens.</Text>}
      {phase !== 'upcoming' &&
        resultsShow &&
        (online ? (
          <PollResults id={poll.id} />
        ) : (
          <Text variant="secondary">The results show when you are back online.</Text>
        ))}
      {!poll.showResults && <Text variant="secondary">Only the organizers see the results.</Text>}
    </Screen>
  );
}
