import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { EventConsole } from '@/components/console/event-console';
import { ScreenFor } from '@/components/shell/screen';
import { useEvent } from '@/hooks/use-events';

export default function EventConsoleRoute(): ReactNode {
  const event = useEvent(useLocalSearchParams<{ id: string }>().id);
  return (
    <ScreenFor title="Manage event" query={event}>
      {(data) => <EventConsole event={data} />}
    </ScreenFor>
  );
}
