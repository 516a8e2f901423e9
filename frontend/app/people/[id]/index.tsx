import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { PersonScreen } from '@/components/networking/person-screen';
import { ScreenFor } from '@/components/shell/screen';
import { usePerson } from '@/hooks/use-networking';

export default function PersonRoute(): ReactNode {
  const { id, event } = useLocalSearchParams<{ id: string; event?: string }>();
  const card = usePerson(id, event);
  return (
    <ScreenFor title="Attendee" query={card}>
      {(data) => <PersonScreen {...data} listedAt={event} />}
    </ScreenFor>
  );
}
