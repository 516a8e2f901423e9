import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { PersonScreen } from '@/components/networking/person-screen';
import { ScreenFor } from '@/components/shell/screen';
import { useApiQuery } from '@/hooks/use-api';

export default function PersonRoute(): ReactNode {
  const { id, event } = useLocalSearchParams<{ id: string; event?: string }>();
  const card = useApiQuery('GET /people/:id', { params: { id }, query: { eventId: event } }, { saved: 'cache' });
  return (
    <ScreenFor title="Attendee" query={card}>
      {(data) => <PersonScreen {...data} eventId={event} />}
    </ScreenFor>
  );
}
