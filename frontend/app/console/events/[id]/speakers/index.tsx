import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { SpeakerList } from '@/components/speakers/speaker-list';
import { OrganizersOnly } from '@/components/shell/organizers-only';

export default function SpeakersConsoleRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <OrganizersOnly>
      <SpeakerList eventId={id} editing />
    </OrganizersOnly>
  );
}
