import type { Event, Poll } from '@event-companion/contract';
import { dayAndTime, wallClock } from '@event-companion/contract/shared/local-time';
import { type ReactNode, useState } from 'react';
import { CheckField } from '@/components/form/check-field';
import { DateTimeField } from '@/components/form/date-time-field';
import { FormScreen } from '@/components/form/form-screen';
import { SelectField } from '@/components/form/select-field';
import { TextField } from '@/components/form/text-field';
import { ScreenFor } from '@/components/shell/screen';
import { Banner } from '@/components/ui/banner';
import { Chips } from '@/components/ui/choices';
import { useEvent } from '@/hooks/use-events';
import { useForm } from '@/hooks/use-form';
import { usePoll, useSavePoll } from '@/hooks/use-polls';
import { useProgramme } from '@/hooks/use-sessions';
import { toast } from '@/stores/toast';
import { zoneNote } from '@/utils/format';
import { goBack } from '@/utils/navigate';
import { BLANK_QUESTION, QuestionsField, questionsToSave } from './questions-field';

const KINDS = [
  { value: 'vote', label: 'Vote' },
  { value: 'rating', label: 'Rating' },
  { value: 'survey', label: 'Survey' },
] as const;

const DAY_MS = 24 * 3_600_000;

function PollFieldsForm({ event, poll }: { event: Event; poll?: Poll }): ReactNode {
  const save = useSavePoll(event.id, poll?.id);
  const [now] = useState(Date.now);
  const sessions = useProgramme(event.id).data ?? [];
  const form = useForm(
    {
      kind: poll?.kind ?? 'vote',
      title: poll?.title ?? '',
      questions: poll?.questions.map(({ text, type, options }) => ({ text, type, options: options.join('\n') })) ?? [
        BLANK_QUESTION,
      ],
      sessionId: poll?.sessionId ?? '',
      opensAt: wallClock(poll?.opensAt ?? now, event),
      closesAt: wallClock(poll?.closesAt ?? Math.max(now, Date.parse(event.endsAt)) + DAY_MS, event),
      showResults: poll?.showResults ?? true,
    },
    save.error,
  );
  const { kind, title } = form.values;
  const sessionOptions = sessions
    .filter(({ id, isBreak, cancelled }) => id === poll?.sessionId || !(isBreak || cancelled))
    .map((session) => ({ value: session.id, label: `${session.title} · ${dayAndTime(session.startsAt, event)}` }));

  function submit(): Promise<Poll | undefined> {
    const questions = questionsToSave(kind, form.values.questions);
    const reworded = form.changes.kind ?? form.changes.questions;
    return save.run({
      all: { ...form.values, questions },
      changed: { ...form.changes, questions: reworded && questions },
    });
  }

  return (
    <FormScreen
      title={poll ? 'Edit poll' : 'New poll'}
      form={form}
      action={save}
      onSubmit={submit}
      onSaved={() => {
        toast(poll ? 'Poll saved' : 'Poll created');
        goBack();
      }}
    >
      {!poll?.responseCount && <Chips label="Kind" options={KINDS} {...form.field('kind')} />}
      {(kind === 'survey' || title !== '' || form.changes.title !== undefined) && (
        <TextField label="Title" hint="Optional. Without one, the first question names it." {...form.field('title')} />
      )}
      {poll?.responseCount && !form.changes.questions && !form.changes.kind ? (
        <Banner
          tone="tag"
          icon="lock-closed-outline"
          title="People have answered"
          message="The questions can no longer change. The rest can."
        />
      ) : (
        <QuestionsField kind={kind} {...form.nested('questions')} />
      )}
      <SelectField
        label="Session"
        hint={
          kind === 'rating'
            ? 'A rating of a session waits for that session to end.'
            : "While it is open, it also shows on that session's page."
        }
        options={[{ value: '', label: 'The whole event' }, ...sessionOptions]}
        {...form.field('sessionId')}
      />
      <DateTimeField label="Opens" hint={zoneNote(event)} {...form.field('opensAt')} />
      <DateTimeField label="Closes" {...form.field('closesAt')} />
      <CheckField
        role="switch"
        label="Show results"
        hint="Attendees see the totals once they have answered or the poll has closed."
        {...form.field('showResults')}
      />
    </FormScreen>
  );
}

/** Creates a poll, or edits the one given, in its event's time zone. */
export function PollForm({ eventId, poll }: { eventId: string; poll?: Poll }): ReactNode {
  return (
    <ScreenFor title={poll ? 'Edit poll' : 'New poll'} query={useEvent(eventId)}>
      {(event) => <PollFieldsForm event={event} poll={poll} />}
    </ScreenFor>
  );
}

export function PollEditor({ id }: { id: string }): ReactNode {
  return (
    <ScreenFor title="Edit poll" query={usePoll(id)}>
      {(poll) => <PollForm eventId={poll.eventId} poll={poll} />}
    </ScreenFor>
  );
}
