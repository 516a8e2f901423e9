import type { StaffMember } from '@event-companion/contract';
import type { ReactNode } from 'react';
import { AppointForm } from '@/components/console/appoint-form';
import { RemovablePerson } from '@/components/console/removable-person';
import { Screen } from '@/components/shell/screen';
import { List } from '@/components/ui/list';
import { useAttendeeChange, useStaff } from '@/hooks/use-attendees';
import { confirm } from '@/stores/confirm';

export function StaffConsole({ eventId }: { eventId: string }): ReactNode {
  const staff = useStaff(eventId);
  const appoint = useAttendeeChange('POST /events/:id/staff', eventId, 'inline');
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
        header={
          <AppointForm
            role="staff"
            rights="Staff can scan, search and mark attendance at this event, and nothing else."
            action={appoint}
            onAppoint={(email) => appoint.run({ params: { id: eventId }, body: { email } })}
          />
        }
        renderItem={(member) => <RemovablePerson person={member} onRemove={() => askToRemove(member)} />}
        empty={{
          icon: 'shield-checkmark-outline',
          title: 'No staff yet',
          message: 'Appoint the volunteers who will work the door. Organizers can always check people in.',
        }}
      />
    </Screen>
  );
}
