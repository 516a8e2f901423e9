import type { ListedAttendee } from '@event-companion/contract';
import { links } from '@event-companion/contract/shared/links';
import { type ReactNode, useState } from 'react';
import { SearchField } from '@/components/form/search-field';
import { Screen } from '@/components/shell/screen';
import { Badge, type BadgeProps } from '@/components/ui/badge';
import { Banner } from '@/components/ui/banner';
import { Button, IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { List } from '@/components/ui/list';
import { Empty } from '@/components/ui/states';
import { useMe } from '@/hooks/use-account';
import { useDebounced } from '@/hooks/use-debounced';
import { useTakesRegistrations } from '@/hooks/use-events';
import { useListedAttendees } from '@/hooks/use-networking';
import { goTo } from '@/utils/navigate';
import { PersonLine } from './person-line';

const BADGES: Record<string, BadgeProps | undefined> = {
  accepted: { label: 'Connected', tone: 'positive' },
  pending: { label: 'Request sent', tone: 'neutral' },
};
const TO_ANSWER: BadgeProps = { label: 'Answer request', tone: 'warning' };

function AttendeeRow({ person, eventId }: { person: ListedAttendee; eventId: string }): ReactNode {
  const badge = person.awaitsAnswer ? TO_ANSWER : BADGES[person.connectionStatus ?? ''];
  return (
    <Card
      label={badge ? `${person.name}, ${badge.label}` : person.name}
      onPress={() => goTo(links.person(person.id, eventId))}
    >
      <PersonLine person={person}>{badge && <Badge {...badge} />}</PersonLine>
    </Card>
  );
}

export function AttendeeDirectory({ eventId }: { eventId: string }): ReactNode {
  const { networkingVisible } = useMe();
  const [search, setSearch] = useState('');
  const q = useDebounced(search.trim());
  const open = useTakesRegistrations(eventId);
  const people = useListedAttendees(eventId, q);
  if (people.error?.code === 'NOT_REGISTERED')
    return (
      <Screen title="Networking">
        <Empty
          icon="people-outline"
          title={people.error.message}
          message="Networking is for the people who take part."
          action={
            open
              ? { label: 'Register', onPress: () => goTo(links.register(eventId, links.networking(eventId))) }
              : undefined
          }
        />
      </Screen>
    );
  return (
    <Screen
      title="Networking"
      scroll={false}
      actions={<IconButton icon="scan-outline" label="Scan to connect" onPress={() => goTo(links.scan)} />}
      pinned={<SearchField label="Search by name or company" value={search} onChange={setSearch} />}
    >
      <List
        query={people}
        items={people.data}
        header={
          !networkingVisible &&
          !q && (
            <Banner
              tone="tag"
              icon="eye-off-outline"
              title="Others cannot find you here"
              message="Turn on networking in your profile to be listed once you have checked in."
            >
              <Button look="secondary" label="Edit profile" onPress={() => goTo('/profile/edit')} />
            </Banner>
          )
        }
        empty={{
          icon: 'people-outline',
          title: q ? 'Nobody matches' : 'Nobody here yet',
          message: 'People appear once they have checked in and chosen to be visible.',
        }}
        renderItem={(person) => <AttendeeRow person={person} eventId={eventId} />}
      />
    </Screen>
  );
}
