import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Screen } from '@/components/shell/screen';
import { List } from '@/components/ui/list';
import { MenuRow } from '@/components/ui/menu';
import { useApiList } from '@/hooks/use-api';
import { goTo } from '@/utils/navigate';

export default function DemandRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const demand = useApiList('GET /events/:id/attendance', { params: { id } });
  return (
    <Screen title="Session attendance" scroll={false}>
      <List
        query={demand}
        items={demand.data}
        empty={{ icon: 'time-outline', title: 'No sessions yet.' }}
        renderItem={(session) => (
          <MenuRow
            icon="people-outline"
            title={session.title}
            subtitle={`${session.room} · ${session.reserved}${session.seats === null ? '' : ` of ${session.seats}`} reserved · ${session.waiting} waiting · ${session.attended} attended`}
            onPress={() => goTo(`/console/events/${id}/attendance/${session.id}`)}
          />
        )}
      />
    </Screen>
  );
}
