import type { Event } from '@event-companion/contract';
import { links } from '@event-companion/contract/shared/links';
import { wallClock } from '@event-companion/contract/shared/local-time';
import { type ReactNode, useState } from 'react';
import { DateTimeField } from '@/components/form/date-time-field';
import { FormScreen } from '@/components/form/form-screen';
import { PictureField } from '@/components/form/picture-field';
import { SelectField } from '@/components/form/select-field';
import { TextField } from '@/components/form/text-field';
import { Banner } from '@/components/ui/banner';
import { useSaveEvent, useTimezones } from '@/hooks/use-events';
import { useForm } from '@/hooks/use-form';
import { toast } from '@/stores/toast';
import { goBack, replaceWith } from '@/utils/navigate';

/** Creates an event, or edits the one given. */
export function EventForm({ event }: { event?: Event }): ReactNode {
  const save = useSaveEvent(event?.id);
  const storedEnd = event ? wallClock(event.endsAt, event) : '';
  const form = useForm(
    {
      title: event?.title ?? '',
      description: event?.description ?? '',
      venue: event?.venue ?? '',
      coverUrl: event?.coverUrl ?? null,
      startsAt: event ? wallClock(event.startsAt, event) : '',
      endsAt: storedEnd,
      timezone: event?.timezone ?? new Intl.DateTimeFormat().resolvedOptions().timeZone,
      capacity: String(event?.capacity ?? ''),
      certificateMinSessions: String(event?.certificateMinSessions ?? 0),
    },
    save.error,
  );
  const { values } = form;
  // A start pushes the end ahead of it, but only while it lies there: typing passes through other dates.
  const [chosenEnd = storedEnd, setChosenEnd] = useState<string>();
  const zones = [...new Set([values.timezone, ...(useTimezones().data ?? [])])];

  function submit(): Promise<Event | undefined> {
    if (!event) return save.run(values);
    // In another zone, the times as typed are other instants.
    const { startsAt, endsAt } = values;
    return save.run(form.changes.timezone ? { ...form.changes, startsAt, endsAt } : form.changes);
  }

  function saved({ id }: Event): void {
    toast(event ? 'Event saved' : 'Draft saved');
    if (event) goBack();
    else replaceWith(links.eventConsole(id));
  }

  return (
    <FormScreen
      title={event ? 'Edit event' : 'New event'}
      form={form}
      action={save}
      submitLabel={event ? 'Save' : 'Save draft'}
      onSubmit={submit}
      onSaved={saved}
    >
      {event && event.status !== 'draft' && event.status !== 'cancelled' && (
        <Banner
          tone="tag"
          icon="notifications-outline"
          title="Everyone who is registered is told of a new time or venue."
        />
      )}
      <TextField label="Title" {...form.field('title')} />
      <TextField label="Venue" {...form.field('venue')} />
      <DateTimeField
        label="Starts"
        {...form.field('startsAt')}
        onChange={(startsAt) => form.set({ startsAt, endsAt: chosenEnd < startsAt ? startsAt : chosenEnd })}
      />
      <DateTimeField
        label="Ends"
        {...form.field('endsAt')}
        onChange={(endsAt) => {
          form.set({ endsAt });
          setChosenEnd(endsAt);
        }}
      />
      <SelectField
        label="Time zone"
        hint="Everyone sees the event's times in this zone."
        options={zones.map((value) => ({ value, label: value.replaceAll('_', ' ') }))}
        {...form.field('timezone')}
      />
      <TextField
        label="Capacity"
        kind="number"
        hint="Leave empty for no limit. Lowering it removes nobody."
        {...form.field('capacity')}
      />
      <TextField label="Description" kind="paragraph" {...form.field('description')} />
      <PictureField label="Cover" shape="wide" {...form.field('coverUrl')} />
      <TextField
        label="Sessions needed for a certificate"
        kind="number"
        hint="With 0, checking in is enough."
        {...form.field('certificateMinSessions')}
      />
    </FormScreen>
  );
}
