import type { Question } from '@event-companion/contract';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { TextField } from '@/components/form/text-field';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { NotLoaded } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import type { Loadable } from '@/hooks/use-api';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { useAnswerQuestion, useHideQuestion } from '@/hooks/use-speakers';
import { confirmDiscard } from '@/stores/confirm';
import { colors, radius, space } from '@/styles/tokens';

function AnswerForm({ question, onClose }: { question: Question; onClose: () => void }): ReactNode {
  const save = useAnswerQuestion(question.sessionId);
  const [answer, setAnswer] = useState(question.answer ?? '');
  const unsent = answer.trim() !== (question.answer ?? '');
  const mayDiscard = (): boolean | Promise<boolean> => !unsent || confirmDiscard('answer');
  useLeaveGuard(unsent, mayDiscard);

  async function send(): Promise<void> {
    if (await save.run({ params: { id: question.id }, body: { answer } })) onClose();
  }

  function change(typed: string): void {
    setAnswer(typed);
    if (save.error) save.reset();
  }

  return (
    <>
      <TextField
        label="Your answer"
        kind="paragraph"
        autoFocus
        error={save.error?.message}
        value={answer}
        onChange={change}
      />
      <Row wrap>
        <Button grow look="quiet" label="Cancel" onPress={async () => (await mayDiscard()) && onClose()} />
        <Button grow label="Send answer" busy={save.busy} onPress={send} />
      </Row>
    </>
  );
}

function QuestionCard({ question, namesSession }: { question: Question; namesSession?: boolean }): ReactNode {
  const { id, text, answer, askerName, sessionTitle, hidden, canAnswer, canHide } = question;
  const hide = useHideQuestion(question.sessionId);
  const [answering, setAnswering] = useState(false);
  const [answerLabel, hideLabel] = [answer ? 'Edit answer' : 'Answer', hidden ? 'Show' : 'Hide'];
  return (
    <Card>
      <Column gap="none">
        <Text variant="strong">{text}</Text>
        <Text variant="secondary">
          {askerName ?? 'Anonymous'}
          {namesSession ? ` · ${sessionTitle}` : ''}
        </Text>
      </Column>
      {answer && !answering ? (
        <Column gap="none" style={styles.answer}>
          <Text variant="label">Answer</Text>
          <Text>{answer}</Text>
        </Column>
      ) : null}
      {answering && <AnswerForm question={question} onClose={() => setAnswering(false)} />}
      {canAnswer && !answering && (
        <Row wrap>
          <Button
            look="soft"
            label={answerLabel}
            spokenLabel={`${answerLabel}: ${text}`}
            onPress={() => setAnswering(true)}
          />
          {canHide && (
            <Button
              look="quiet"
              label={hideLabel}
              spokenLabel={`${hideLabel}: ${text}`}
              busy={hide.busy}
              onPress={() => hide.run({ params: { id }, body: { hidden: !hidden } })}
            />
          )}
          {hidden && <Badge tone="warning" icon="eye-off-outline" label="Hidden" />}
        </Row>
      )}
    </Card>
  );
}

/** Part of a scrolling page, so it grows a page at a time on request. */
export function QuestionList({
  query,
  namesSession,
}: {
  query: Loadable<Question[]>;
  namesSession?: boolean;
}): ReactNode {
  if (!query.data && query.error?.isOffline)
    return <Text variant="secondary">Questions load when you are back online.</Text>;
  if (!query.data) return <NotLoaded query={query} />;
  return (
    <>
      {query.data.length === 0 && <Text variant="secondary">No questions yet.</Text>}
      {query.data.map((question) => (
        <QuestionCard key={question.id} question={question} namesSession={namesSession} />
      ))}
      {query.loadMore && <Button look="quiet" label="Show earlier questions" onPress={query.loadMore} />}
    </>
  );
}

const styles = StyleSheet.create({
  answer: { backgroundColor: colors.mint, borderRadius: radius.tile, padding: space.md },
});
