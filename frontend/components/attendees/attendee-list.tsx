import type { Attendee, AttendeeFilter, Event } from '@event-companion/contract';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { List } from '@/components/ui/list';
import type { EmptyProps } from '@/components/ui/states';
import { useAttendeeChange, useAttendees } from '@/hooks/use-attendees';
import { useNow } from '@/hooks/use-now';
import { confirm } from '@/stores/confirm';
import { toast } from '@/stores/toast';
import { space } from '@/styles/tokens';
import { AttendeeCard, AttendeeLine } from './attendee-row';
import { AttendeeSheet } from './attendee-sheet';

interface Props {
  event: Event;
  filter: AttendeeFilter;
  asTable: boolean;
  header: ReactNode;
  footer: ReactNode;
  empty: EmptyProps;
}

export function AttendeeList({ event, filter, asTable, ...parts }: Props): ReactNode {
  const query = useAttendees(event.id, filter);
  const cancel = useAttendeeChange('DELETE /registrations/:id', event.id);
  const now = useNow();
  const [opened, setOpened] = useState<Attendee>();
  const Item = asTable ? AttendeeLine : AttendeeCard;

  async function askToCancel({ id, name }: Attendee): Promise<void> {
    setOpened(undefined);
    const agreed = await confirm({
      title: `Cancel the registration of ${name}?`,
      message: 'Their credential stops working, and their place and seats go to whoever waits. They are told.',
      yes: 'Cancel registration',
      no: 'Keep it',
      destructive: true,
    });
    if (agreed && (await cancel.run({ params: { id } }))) toast(`The registration of ${name} is cancelled.`);
  }

  return (
    <>
      <List
        {...parts}
        query={query}
        items={query.data}
        initialNumToRender={20}
        contentContainerStyle={asTable ? styles.table : styles.cards}
        renderItem={(attendee) => (
          <Item attendee={attendee} event={event} now={now} onPress={() => setOpened(attendee)} />
        )}
      />
      {opened && (
        <AttendeeSheet
          attendee={query.data?.find(({ id }) => id === opened.id) ?? opened}
          event={event}
          onClose={() => setOpened(undefined)}
          onCancel={() => askToCancel(opened)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ table: { gap: 0, paddingTop: 0 }, cards: { gap: space.sm } });
