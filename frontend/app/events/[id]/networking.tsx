import { links } from '@event-companion/contract/shared/links';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { SearchField } from '@/components/form/search-field';
import { PersonLine } from '@/components/networking/person-line';
import { Screen } from '@/components/shell/screen';
import { Banner } from '@/components/ui/banner';
import { Button, IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { List } from '@/components/ui/list';
import { Empty } from '@/components/ui/states';
import { useMe } from '@/hooks/use-account';
import { useApiList } from '@/hooks/use-api';
import { useDebounced } from '@/hooks/use-debounced';
import { useTopic } from '@/hooks/use-live';
import { goTo } from '@/utils/navigate';

const BADGES = { accepted: 'Connected', pending: 'Pending', declined: undefined };

export default function NetworkingRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { networkingVisible } = useMe();
  const [search, setSearch] = useState('');
  const q = useDebounced(search.trim());
  const people = useApiList(
    'GET /events/:id/attendees',
    { params: { id }, query: { q } },
    { keepPrevious: true, staleTime: 0 },
  );
  useTopic(`event:${id}`);
  if (people.error?.code === 'NOT_REGISTERED')
    return (
      <Screen title="Networking">
        <Empty
          icon="people-outline"
          title={people.error.message}
          message="Networking is for the people who take part."
          action={{ label: 'Register', onPress: () => goTo(links.register(id)) }}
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
          !networkingVisible && (
            <Banner tone="tag" icon="eye-off-outline" title="Others cannot find you here">
              <Button look="secondary" label="Edit profile" onPress={() => goTo('/profile/edit')} />
            </Banner>
          )
        }
        empty={{
          icon: 'people-outline',
          title: q ? 'Nobody matches' : 'Nobody here yet',
          message: 'People appear once they have checked in and chosen to be visible.',
        }}
        renderItem={(person) => (
          <Card label={person.name} onPress={() => goTo(links.person(person.id, id))}>
            <PersonLine person={person} badge={person.connectionStatus ? BADGES[person.connectionStatus] : undefined} />
          </Card>
        )}
      />
    </Screen>
  );
}
