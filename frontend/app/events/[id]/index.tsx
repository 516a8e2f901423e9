import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { EventDetail } from '@/components/events/event-detail';
import { ScreenFor } from '@/components/shell/screen';
import { useEvent } from '@/hooks/use-events';

export default function EventRoute(): ReactNode {
  const event = useEvent(useLocalSearchParams<{ id: string }>().id);
  return (
    <ScreenFor title="Event" query={event}>
      {(data) => <EventDetail event={data} />}
    </ScreenFor>
  );
}
