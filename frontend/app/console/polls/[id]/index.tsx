import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { PollReport } from '@/components/polls/poll-report';
import { OrganizersOnly } from '@/components/shell/organizers-only';

export default function PollReportRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <OrganizersOnly>
      <PollReport id={id} />
    </OrganizersOnly>
  );
}
