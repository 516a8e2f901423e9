import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { PollList } from '@/components/polls/poll-list';
import { OrganizersOnly } from '@/components/shell/organizers-only';

export default function PollsConsoleRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <OrganizersOnly>
      <PollList eventId={id} editing />
    </OrganizersOnly>
  );
}
