import type { Organizer } from '@event-companion/contract';
import type { ReactNode } from 'react';
import { Screen } from '@/components/shell/screen';
import { Fact } from '@/components/ui/fact';
import { List } from '@/components/ui/list';
import { useMe } from '@/hooks/use-account';
import { useAppointOrganizer, useOrganizers, useRemoveOrganizer } from '@/hooks/use-organizers';
import { confirm } from '@/stores/confirm';
import { AppointForm } from './appoint-form';
import { RemovablePerson } from './removable-person';

export function OrganizerList(): ReactNode {
  const me = useMe();
  const organizers = useOrganizers();
  const appoint = useAppointOrganizer();
  const remove = useRemoveOrganizer();

  async function askToRemove({ id, name }: Organizer): Promise<void> {
    const question =
      me.id === id
        ? { title: 'Step down as an organizer?', message: 'Only another organizer can appoint you again.' }
        : { title: `Remove ${name}?`, message: 'They keep their account as an attendee.' };
    if (await confirm({ ...question, yes: 'Remove', destructive: true })) await remove.run({ params: { id } });
  }

  return (
    <Screen title="Organizers" column="form" scroll={false}>
      <List
        query={organizers}
        items={organizers.data}
        header={
          <AppointForm
            role="organizer"
            rights="An organizer can change every event and sees all attendees."
            action={appoint}
            onAppoint={(email) => appoint.run({ body: { email } })}
          />
        }
        empty={{ icon: 'key-outline', title: 'No organizers' }}
        renderItem={(organizer) =>
          organizer.fromSettings ? (
            <RemovablePerson person={organizer}>
              <Fact icon="lock-closed-outline">Named in the server&apos;s settings</Fact>
            </RemovablePerson>
          ) : (
            <RemovablePerson person={organizer} onRemove={() => askToRemove(organizer)} />
          )
        }
      />
    </Screen>
  );
}
