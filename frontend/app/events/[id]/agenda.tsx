import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { SessionRow } from '@/components/bookings/session-row';
import { Screen, ScreenFor } from '@/components/shell/screen';
import { List } from '@/components/ui/list';
import { useEvent } from '@/hooks/use-events';
import { useSessions } from '@/hooks/use-sessions';

export default function AgendaRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const event = useEvent(id);
  const sessions = useSessions(id);
  return (
    <ScreenFor title="Agenda" query={event}>
      {(zone) => (
        <Screen title="Agenda" scroll={false}>
          <List
            query={sessions}
            items={sessions.data}
            renderItem={(session) => <SessionRow session={session} zone={zone} />}
            empty={{ icon: 'time-outline', title: 'No sessions yet.' }}
          />
        </Screen>
      )}
    </ScreenFor>
  );
}
