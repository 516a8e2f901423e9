import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { PollList } from '@/components/polls/poll-list';

export default function PollsRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PollList eventId={id} />;
}
