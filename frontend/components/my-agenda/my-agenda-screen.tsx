import { links } from '@event-companion/contract/shared/links';
import type { ReactNode } from 'react';
import { Screen } from '@/components/shell/screen';
import { IconButton } from '@/components/ui/button';
import { Chips } from '@/components/ui/choices';
import { List } from '@/components/ui/list';
import { useMyAgendas } from '@/hooks/use-bookings';
import { useNow } from '@/hooks/use-now';
import { agendasToShow } from '@/utils/day-plan';
import { goTo } from '@/utils/navigate';
import { EventPlan } from './event-plan';

interface Props {
  /** Without it, the event that comes soonest is shown. */
  eventId: string | undefined;
  onEventChange: (eventId: string) => void;
}

export function MyAgendaScreen({ eventId, onEventChange }: Props): ReactNode {
  const query = useMyAgendas();
  const now = useNow();
  const agendas = agendasToShow(query.data ?? [], now);
  const shown = agendas.find(({ event }) => event.id === eventId) ?? agendas[0];
  return (
    <Screen
      kind="tab"
      title="My agenda"
      scroll={false}
      actions={<IconButton icon="alarm-outline" label="Reminders and calendar" onPress={() => goTo(links.calendar)} />}
      pinned={
        shown &&
        agendas.length > 1 && (
          <Chips
            label="Event"
            options={agendas.map(({ event }) => ({ value: event.id, label: event.title }))}
            value={shown.event.id}
            onChange={onEventChange}
          />
        )
      }
    >
      {shown ? (
        <EventPlan key={shown.event.id} agenda={shown} query={query} now={now} />
      ) : (
        <List
          query={query}
          items={[]}
          renderItem={() => null}
          empty={{
            icon: 'time-outline',
            title: 'Nothing planned yet',
            message: 'Register for an event and reserve sessions. Your day then appears here.',
            action: { label: 'See events', onPress: () => goTo(links.events) },
          }}
        />
      )}
    </Screen>
  );
}
