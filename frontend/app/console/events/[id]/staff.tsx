import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StaffConsole } from '@/components/attendees/staff-console';
import { OrganizersOnly } from '@/components/shell/organizers-only';

export default function StaffRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <OrganizersOnly>
      <StaffConsole eventId={id} />
    </OrganizersOnly>
  );
}
