import type { Event, Session } from '@event-companion/contract';
import { links } from '@event-companion/contract/shared/links';
import { wallClock } from '@event-companion/contract/shared/local-time';
import { type ReactNode, useState } from 'react';
import { CheckField } from '@/components/form/check-field';
import { DateTimeField } from '@/components/form/date-time-field';
import { FormScreen } from '@/components/form/form-screen';
import { SelectField } from '@/components/form/select-field';
import { TextField } from '@/components/form/text-field';
import { Banner, ErrorBanner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { MenuGroup, MenuRow } from '@/components/ui/menu';
import { useForm } from '@/hooks/use-form';
import { useSaveSession } from '@/hooks/use-session-editing';
import { useProgramme } from '@/hooks/use-sessions';
import { useSponsors } from '@/hooks/use-sponsors';
import { toast } from '@/stores/toast';
import { goBack, goTo } from '@/utils/navigate';
import { SpeakersField } from './speakers-field';
import { SuggestingField } from './suggesting-field';

const HOUR_MS = 3_600_000;

/** Moving the start keeps the length. Wall-clock times are counted as if in UTC, where every day is alike. */
function endAfter(startsAt: string, previous: { startsAt: string; endsAt: string }): string {
  const length = Date.parse(`${previous.endsAt}Z`) - Date.parse(`${previous.startsAt}Z`);
  const end = new Date(Date.parse(`${startsAt}Z`) + (length > 0 && length < 31 * 24 * HOUR_MS ? length : HOUR_MS));
  return Number.isNaN(end.getTime()) ? previous.endsAt : end.toISOString().slice(0, 16);
}

function SessionActions({ session }: { session: Session }): ReactNode {
  const { id, eventId, cancelled } = session;
  const save = useSaveSession(eventId, id);

  async function setCancelled(next: boolean): Promise<void> {
    if (await save.run({ cancelled: next })) toast(next ? 'Session cancelled' : 'Session is back on');
  }

  return (
    <>
      <ErrorBanner error={save.error} />
      {cancelled ? (
        <Banner title="This session is cancelled" message="Reservations are kept, in case it comes back.">
          <Button look="secondary" label="Put it back on" busy={save.busy} onPress={() => setCancelled(false)} />
        </Banner>
      ) : null}
      <MenuGroup>
        <MenuRow icon="eye-outline" title="See it as attendees do" onPress={() => goTo(links.session(id))} />
        <MenuRow icon="copy-outline" title="Duplicate" onPress={() => goTo(links.newSession(eventId, id))} />
        {!cancelled && (
          <MenuRow
            destructive
            icon="close-circle-outline"
            title="Cancel this session"
            busy={save.busy}
            onPress={() => setCancelled(true)}
          />
        )}
      </MenuGroup>
    </>
  );
}

interface Props {
  event: Event;
  session?: Session;
  /** Makes a new session that starts out like `session`. */
  copy?: boolean;
}

export function SessionForm({ event, session, copy }: Props): ReactNode {
  const editing = copy ? undefined : session;
  const save = useSaveSession(event.id, editing?.id);
  const programme = useProgramme(event.id).data ?? [];
  const sponsors = useSponsors(event.id).data ?? [];
  const form = useForm(
    {
      title: session?.title ?? '',
      isBreak: session?.isBreak ?? false,
      startsAt: wallClock(session?.startsAt ?? event.startsAt, event),
      endsAt: wallClock(session?.endsAt ?? Date.parse(event.startsAt) + HOUR_MS, event),
      room: session?.room ?? '',
      track: session?.track ?? '',
      speakerIds: session?.speakers.map(({ id }) => id) ?? [],
      seats: String(session?.seats ?? ''),
      sponsorId: session?.sponsorId ?? '',
      description: session?.description ?? '',
    },
    save.error,
  );
  const { values } = form;
  // A browser reports an empty start between the digits of a typed one, from which no length can be told.
  const [lastStart, setLastStart] = useState(values.startsAt);

  function moveStart(startsAt: string): void {
    const from = values.startsAt || lastStart;
    form.set({ startsAt, endsAt: endAfter(startsAt, { startsAt: from, endsAt: values.endsAt }) });
    setLastStart(from);
  }

  function saved(): void {
    toast(editing ? 'Session saved' : 'Session added');
    goBack();
  }

  return (
    <FormScreen
      title={editing ? 'Edit session' : copy ? 'Duplicate session' : 'New session'}
      form={form}
      action={save}
      onSubmit={() => save.run(editing ? form.changes : values)}
      onSaved={saved}
    >
      <TextField label="Title" {...form.field('title')} />
      <CheckField
        role="switch"
        label="Break"
        hint="A break cannot be reserved and clashes with nothing."
        {...form.field('isBreak')}
      />
      <DateTimeField
        label="Starts"
        hint={`Times are in ${event.timezone.replaceAll('_', ' ')}.`}
        {...form.field('startsAt')}
        onChange={moveStart}
      />
      <DateTimeField label="Ends" {...form.field('endsAt')} />
      <SuggestingField label="Room" used={programme.map(({ room }) => room)} {...form.field('room')} />
      {!values.isBreak && (
        <>
          <SuggestingField
            label="Track"
            used={programme.flatMap(({ track }) => track ?? [])}
            {...form.field('track')}
          />
          <SpeakersField eventId={event.id} known={session?.speakers ?? []} {...form.field('speakerIds')} />
          <TextField
            label="Seats"
            kind="number"
            hint="Leave empty for no limit. Lowering it removes nobody."
            {...form.field('seats')}
          />
        </>
      )}
      {sponsors.length > 0 && (
        <SelectField
          label="Sponsored by"
          options={[
            { value: '', label: 'No sponsor' },
            ...sponsors.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          {...form.field('sponsorId')}
        />
      )}
      <TextField label="Description" kind="paragraph" {...form.field('description')} />
      {editing && <SessionActions session={editing} />}
    </FormScreen>
  );
}
