import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { RatedSessions } from '@/components/polls/rated-sessions';
import { OrganizersOnly } from '@/components/shell/organizers-only';

export default function SessionRatingsRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <OrganizersOnly>
      <RatedSessions eventId={id} />
    </OrganizersOnly>
  );
}
