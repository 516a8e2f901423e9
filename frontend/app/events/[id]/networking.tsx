import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { AttendeeDirectory } from '@/components/networking/attendee-directory';

export default function NetworkingRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <AttendeeDirectory eventId={id} />;
}
