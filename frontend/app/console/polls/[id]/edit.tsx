import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { PollEditor } from '@/components/polls/poll-form';
import { OrganizersOnly } from '@/components/shell/organizers-only';

export default function EditPollRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <OrganizersOnly>
      <PollEditor id={id} />
    </OrganizersOnly>
  );
}
