import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { PollPage } from '@/components/polls/poll-page';
import { ScreenFor } from '@/components/shell/screen';
import { usePoll } from '@/hooks/use-polls';

export default function PollRoute(): ReactNode {
  const { id, event } = useLocalSearchParams<{ id: string; event?: string }>();
  return (
    <ScreenFor title="Poll" query={usePoll(id, event)}>
      {(poll) => <PollPage poll={poll} />}
    </ScreenFor>
  );
}
