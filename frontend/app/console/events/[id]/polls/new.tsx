import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { PollForm } from '@/components/polls/poll-form';
import { OrganizersOnly } from '@/components/shell/organizers-only';

export default function NewPollRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <OrganizersOnly>
      <PollForm eventId={id} />
    </OrganizersOnly>
  );
}
