import { links } from '@event-companion/contract/shared/links';
import type { ReactNode } from 'react';
import { Column } from '@/components/ui/layout';
import { Heading } from '@/components/ui/text';
import { useQuestions } from '@/hooks/use-speakers';
import { AskQuestion } from './ask-question';
import { QuestionList } from './question-list';

export function SessionQuestions({ eventId, sessionId }: { eventId: string; sessionId: string }): ReactNode {
  const questions = useQuestions(eventId, 'sessions', sessionId);
  return (
    <Column gap="sm">
      <Heading variant="label">Questions</Heading>
      <AskQuestion eventId={eventId} sessionId={sessionId} returnTo={links.session(sessionId)} />
      <QuestionList query={questions} />
    </Column>
  );
}
