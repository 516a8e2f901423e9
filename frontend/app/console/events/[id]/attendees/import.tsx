import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { AttendeeImportScreen } from '@/components/attendees/attendee-import';
import { OrganizersOnly } from '@/components/shell/organizers-only';

export default function ImportAttendeesRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <OrganizersOnly>
      <AttendeeImportScreen eventId={id} />
    </OrganizersOnly>
  );
}
