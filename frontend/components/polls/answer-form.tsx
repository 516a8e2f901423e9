import type { Poll, PollAnswer, PollQuestion } from '@event-companion/contract';
import { type ReactNode, useState } from 'react';
import { FormScreen } from '@/components/form/form-screen';
import { useForm } from '@/hooks/use-form';
import { useSubmitResponse } from '@/hooks/use-poll-queue';
import { toast } from '@/stores/toast';
import { capitalised } from '@/utils/format';
import { pollName } from '@/utils/polls';
import { AnswerField } from './answer-field';

/** A response that is queued offline is not seen by the server until it is too late to ask again. */
const UNANSWERED: Partial<Record<PollQuestion['type'], string>> = {
  single: 'Choose one of the options.',
  scale: 'Choose from 1 to 5.',
};

interface Props {
  poll: Poll;
  /** The answers to start from. */
  given: PollAnswer[];
  onDone: () => void;
  /** Shown above the questions. */
  children: ReactNode;
}

export function AnswerForm({ poll, given, onDone, children }: Props): ReactNode {
  const submit = useSubmitResponse();
  // A new one for each try, so that each leads to the first gap.
  const [gaps, setGaps] = useState<Error>();
  // Kept, so that dismissing a refused response does not empty the form that it filled.
  const [start] = useState<Record<string, PollAnswer['value']>>(() =>
    Object.fromEntries(
      poll.questions.map(({ id }) => [id, given.find(({ questionId }) => questionId === id)?.value ?? '']),
    ),
  );
  const form = useForm(start, submit.error);
  const answers = poll.questions.flatMap(({ id }) => {
    const typed = form.values[id] ?? '';
    const value = typeof typed === 'string' ? typed.trim() : typed;
    return value === '' ? [] : [{ questionId: id, value }];
  });
  const missing = ({ id, type }: PollQuestion): string | undefined => (form.values[id] ? undefined : UNANSWERED[type]);
  const incomplete = answers.length === 0 || poll.questions.some(missing);

  async function send(): Promise<'sent' | 'queued' | undefined> {
    setGaps(incomplete ? new Error('An answer is missing.') : undefined);
    if (incomplete) return undefined;
    return submit.run({ kind: 'poll', id: poll.id, eventId: poll.eventId, name: pollName(poll), answers });
  }

  return (
    <FormScreen
      title={capitalised(poll.kind)}
      submitLabel="Submit"
      form={form}
      action={{ busy: submit.busy, error: gaps && incomplete ? gaps : submit.error }}
      onSubmit={send}
      onSaved={(outcome) => {
        if (outcome === 'sent') toast('Response saved');
        onDone();
      }}
    >
      {children}
      {poll.questions.map((question) => {
        const field = form.field(question.id);
        return (
          <AnswerField
            key={question.id}
            question={question}
            labelled={poll.questions.length > 1 || poll.title !== null}
            {...field}
            error={(gaps && missing(question)) || field.error}
          />
        );
      })}
    </FormScreen>
  );
}
