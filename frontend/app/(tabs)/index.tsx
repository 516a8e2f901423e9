import { links } from '@event-companion/contract/shared/links';
import { type ReactNode, useState } from 'react';
import { EventCard } from '@/components/events/event-card';
import { Screen } from '@/components/shell/screen';
import { Button } from '@/components/ui/button';
import { Segmented } from '@/components/ui/choices';
import { List } from '@/components/ui/list';
import { useMe } from '@/hooks/use-account';
import { useEvents } from '@/hooks/use-events';
import { useNow } from '@/hooks/use-now';
import { goTo } from '@/utils/navigate';

const PERIODS = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
] as const;

export default function EventsRoute(): ReactNode {
  const { chapter, role } = useMe();
  const events = useEvents();
  const now = useNow();
  const [period, setPeriod] = useState<'upcoming' | 'past'>('upcoming');
  const inPeriod = events.data?.filter((event) => Date.parse(event.endsAt) > now === (period === 'upcoming'));
  const action = role === 'organizer' ? { label: 'New event', onPress: () => goTo('/console/events/new') } : undefined;

  return (
    <Screen kind="tab" title={chapter.name} scroll={false}>
      <List
        query={events}
        items={period === 'upcoming' ? inPeriod && [...inPeriod].reverse() : inPeriod}
        renderItem={(event) => <EventCard event={event} now={now} />}
        initialNumToRender={3}
        header={<Segmented label="Which events" options={PERIODS} value={period} onChange={setPeriod} />}
        footer={
          <Button look="quiet" icon="newspaper-outline" label="Chapter news" onPress={() => goTo(links.chapterNews)} />
        }
        empty={
          period === 'upcoming'
            ? {
                icon: 'calendar-outline',
                title: 'No events scheduled yet.',
                message: 'They appear here as soon as the chapter publishes them.',
                action,
              }
            : { icon: 'calendar-outline', title: 'No past events.' }
        }
      />
    </Screen>
  );
}
