import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { SpeakerForm } from '@/components/speakers/speaker-form';
import { OrganizersOnly } from '@/components/shell/organizers-only';

export default function NewSpeakerRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <OrganizersOnly>
      <SpeakerForm eventId={id} />
    </OrganizersOnly>
  );
}
