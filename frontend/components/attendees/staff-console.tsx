import type { StaffMember } from '@event-companion/contract';
import { type ReactNode, useState } from 'react';
import { TextField } from '@/components/form/text-field';
import { Screen } from '@/components/shell/screen';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { List } from '@/components/ui/list';
import { Text } from '@/components/ui/text';
import { useAttendeeChange, useStaff } from '@/hooks/use-attendees';
import { confirm } from '@/stores/confirm';
import { toast } from '@/stores/toast';
import { RemovablePerson } from './removable-person';

function AppointForm({ eventId }: { eventId: string }): ReactNode {
  const [email, setEmail] = useState('');
  const { run, busy, error } = useAttendeeChange('POST /events/:id/staff', eventId, 'inline');

  async function appoint(): Promise<void> {
    const member = await run({ params: { id: eventId }, body: { email } });
    if (!member) return;
    setEmail('');
    toast(`${member.name} can now check people in.`);
  }

  return (
    <Card>
      <Text>Staff can scan, search and mark attendance at this event, and nothing else.</Text>
      <TextField
        kind="email"
        label="E-mail address"
        hint="The address that they sign in with. They need not have signed in yet."
        value={email}
        onChange={setEmail}
        onSubmitEditing={appoint}
        error={error?.fields?.email ?? error?.message}
      />
      <Button label="Appoint as staff" busy={busy} onPress={appoint} />
    </Card>
  );
}

export function StaffConsole({ eventId }: { eventId: string }): ReactNode {
  const staff = useStaff(eventId);
  const remove = useAttendeeChange('DELETE /events/:id/staff/:userId', eventId);

  async function askToRemove({ userId, name }: StaffMember): Promise<void> {
    const message = 'They can no longer check people in. If they are registered, they stay so.';
    if (await confirm({ title: `Remove ${name} from the staff?`, message, yes: 'Remove', destructive: true }))
      await remove.run({ params: { id: eventId, userId } });
  }

  return (
    <Screen title="Staff" column="form" scroll={false}>
      <List
        query={staff}
        items={staff.data}
        keyExtractor={({ userId }) => userId}
        header={<AppointForm eventId={eventId} />}
        renderItem={(member) => (
          <RemovablePerson
            {...member}
            note={member.hasSignedIn ? undefined : 'Has not signed in yet'}
            onRemove={() => askToRemove(member)}
          />
        )}
        empty={{
          icon: 'shield-checkmark-outline',
          title: 'No staff yet',
          message: 'Appoint the volunteers who will work the door. Organizers can always check people in.',
        }}
      />
    </Screen>
  );
}
