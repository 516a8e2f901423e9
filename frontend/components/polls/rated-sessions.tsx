import type { ReactNode } from 'react';
import { Screen } from '@/components/shell/screen';
import { List } from '@/components/ui/list';
import { useRatedSessions } from '@/hooks/use-polls';
import { TallyCard } from './tally-card';

export function RatedSessions({ eventId }: { eventId: string }): ReactNode {
  const query = useRatedSessions(eventId);
  return (
    <Screen title="Session ratings" scroll={false}>
      <List
        query={query}
        items={query.data}
        keyExtractor={({ sessionId }) => sessionId}
        renderItem={(session) => <TallyCard title={session.title} tally={session} />}
        empty={{
          icon: 'star-outline',
          title: 'No ratings yet',
          message: 'Attendees can rate a session once it has ended. The best rated come first here.',
        }}
      />
    </Screen>
  );
}
