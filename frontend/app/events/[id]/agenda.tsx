import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { AgendaScreen } from '@/components/agenda/agenda-screen';
import { ScreenFor } from '@/components/shell/screen';
import { useEvent } from '@/hooks/use-events';

export default function AgendaRoute(): ReactNode {
  const event = useEvent(useLocalSearchParams<{ id: string }>().id);
  return (
    <ScreenFor title="Agenda" query={event}>
      {(data) => <AgendaScreen key={data.id} event={data} />}
    </ScreenFor>
  );
}
