import type { Organizer } from '@event-companion/contract';
import { type ReactNode, useState } from 'react';
import { TextField } from '@/components/form/text-field';
import { PersonLine } from '@/components/networking/person-line';
import { Screen } from '@/components/shell/screen';
import { Button, IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Fact } from '@/components/ui/fact';
import { List } from '@/components/ui/list';
import { useMe } from '@/hooks/use-account';
import { useAppointOrganizer, useOrganizers, useRemoveOrganizer } from '@/hooks/use-organizers';
import { confirm } from '@/stores/confirm';
import { toast } from '@/stores/toast';
import { colors } from '@/styles/tokens';

function Appointment(): ReactNode {
  const [email, setEmail] = useState('');
  const { run, busy, error } = useAppointOrganizer();
  async function appoint(): Promise<void> {
    const organizer = await run({ body: { email } });
    if (!organizer) return;
    setEmail('');
    toast(`${organizer.email} is an organizer`);
  }
  return (
    <Card>
      <TextField
        kind="email"
        label="E-mail address"
        hint="An organizer can change every event and sees all attendees. They need not have signed in yet."
        value={email}
        onChange={setEmail}
        onSubmitEditing={appoint}
        error={error?.fields.email ?? error?.message}
      />
      <Button label="Appoint organizer" busy={busy} onPress={appoint} />
    </Card>
  );
}

function OrganizerRow({ organizer }: { organizer: Organizer }): ReactNode {
  const { id, name, email, hasSignedIn, fromSettings } = organizer;
  const { run, busy } = useRemoveOrganizer();
  const question =
    useMe().id === id
      ? { title: 'Step down as an organizer?', message: 'Only another organizer can appoint you again.' }
      : { title: `Remove ${name}?`, message: 'They keep their account as an attendee.' };
  async function askToRemove(): Promise<void> {
    if (await confirm({ ...question, yes: 'Remove', destructive: true })) await run({ params: { id } });
  }
  return (
    <Card>
      <PersonLine person={organizer} detail={email}>
        {!fromSettings && (
          <IconButton
            icon="person-remove-outline"
            label={`Remove ${name}`}
            color={colors.danger}
            disabled={busy}
            onPress={askToRemove}
          />
        )}
      </PersonLine>
      {!hasSignedIn && <Fact icon="time-outline">Has not signed in yet</Fact>}
      {fromSettings && <Fact icon="lock-closed-outline">Named in the server&apos;s settings</Fact>}
    </Card>
  );
}

export function OrganizerList(): ReactNode {
  const organizers = useOrganizers();
  return (
    <Screen title="Organizers" column="form" scroll={false}>
      <List
        query={organizers}
        items={organizers.data}
        header={<Appointment />}
        empty={{ icon: 'key-outline', title: 'No organizers' }}
        renderItem={(organizer) => <OrganizerRow organizer={organizer} />}
      />
    </Screen>
  );
}
