import type { WaitingPerson } from '@event-companion/contract';
import type { ReactNode } from 'react';
import { RemovablePerson } from '@/components/console/removable-person';
import { Fact } from '@/components/ui/fact';
import { List } from '@/components/ui/list';
import { useAttendeeChange, useWaitingPeople } from '@/hooks/use-attendees';
import { confirm } from '@/stores/confirm';

interface Props {
  eventId: string;
  search: string | undefined;
}

export function WaitingPeople({ eventId, search }: Props): ReactNode {
  const query = useWaitingPeople(eventId, search);
  const remove = useAttendeeChange('DELETE /events/:id/waitlist/:userId', eventId);

  async function askToRemove({ userId, name }: WaitingPerson): Promise<void> {
    const title = `Take ${name} off the waiting list?`;
    if (await confirm({ title, message: 'They lose their turn, and are told.', yes: 'Remove', destructive: true }))
      await remove.run({ params: { id: eventId, userId } });
  }

  return (
    <List
      query={query}
      items={query.data}
      keyExtractor={({ userId }) => userId}
      renderItem={(person) => (
        <RemovablePerson person={person} onRemove={() => askToRemove(person)}>
          <Fact icon="time-outline">
            {person.position === 1 ? 'Next in line' : `Number ${person.position} in line`}
          </Fact>
        </RemovablePerson>
      )}
      empty={{
        icon: 'hourglass-outline',
        title: search ? 'Nobody matches' : 'Nobody is waiting',
        message: 'People can join once the event is full. They move up when someone cancels or you raise the capacity.',
      }}
    />
  );
}
