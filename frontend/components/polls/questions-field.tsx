import type { Poll, PollQuestion } from '@event-companion/contract';
import type { ReactNode } from 'react';
import { FieldError } from '@/components/form/field-frame';
import { TextField } from '@/components/form/text-field';
import { Button, IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Chips } from '@/components/ui/choices';
import { Column, Row } from '@/components/ui/layout';
import type { NestedState } from '@/hooks/use-form';
import type { PollFields } from '@/hooks/use-polls';

export interface QuestionDraft {
  text: string;
  type: PollQuestion['type'];
  /** One to a line. */
  options: string;
}

export const BLANK_QUESTION: QuestionDraft = { text: '', type: 'single', options: '' };

const TYPES = [
  { value: 'single', label: 'Choice' },
  { value: 'scale', label: '1–5' },
  { value: 'text', label: 'Text' },
] as const;

/** A vote or a rating asks the first question only. The others are kept, in case the kind is switched back. */
function draftsFor(kind: Poll['kind'], drafts: QuestionDraft[]): QuestionDraft[] {
  if (kind === 'survey') return drafts;
  return drafts.slice(0, 1).map((draft) => ({ ...draft, type: kind === 'vote' ? 'single' : 'scale' }));
}

export function questionsToSave(kind: Poll['kind'], drafts: QuestionDraft[]): PollFields['questions'] {
  return draftsFor(kind, drafts).map(({ text, type, options }) => ({
    text,
    type,
    options: type === 'single' ? options.split('\n').filter((line) => line.trim() !== '') : [],
  }));
}

interface Props extends NestedState<QuestionDraft[]> {
  kind: Poll['kind'];
}

export function QuestionsField({ kind, value, onChange, error, errorAt }: Props): ReactNode {
  const isSurvey = kind === 'survey';
  const edit = (index: number, changes: Partial<QuestionDraft>): void =>
    onChange(value.map((draft, at) => (at === index ? { ...draft, ...changes } : draft)));

  return (
    <Column>
      {draftsFor(kind, value).map((draft, index) => {
        const name = isSurvey ? `Question ${index + 1}` : 'Question';
        return (
          <Card key={index}>
            <TextField
              label={name}
              value={draft.text}
              onChange={(text) => edit(index, { text })}
              error={errorAt(index, 'text')}
            />
            {isSurvey && (
              <Row>
                <Column grow>
                  <Chips
                    label={`${name} is answered with`}
                    options={TYPES}
                    value={draft.type}
                    onChange={(type) => edit(index, { type })}
                  />
                </Column>
                {value.length > 1 && (
                  <IconButton
                    icon="trash-outline"
                    label={`Remove question ${index + 1}`}
                    onPress={() => onChange(value.filter((_, at) => at !== index))}
                  />
                )}
              </Row>
            )}
            {draft.type === 'single' && (
              <TextField
                label={isSurvey ? `Options for question ${index + 1}` : 'Options'}
                kind="paragraph"
                hint="One on each line."
                value={draft.options}
                onChange={(options) => edit(index, { options })}
                error={errorAt(index, 'options')}
              />
            )}
          </Card>
        );
      })}
      <FieldError error={error} />
      {isSurvey && (
        <Button look="soft" icon="add" label="Add a question" onPress={() => onChange([...value, BLANK_QUESTION])} />
      )}
    </Column>
  );
}
