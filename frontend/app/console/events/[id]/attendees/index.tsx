import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { AttendeesConsole } from '@/components/attendees/attendees-console';
import { OrganizersOnly } from '@/components/shell/organizers-only';
import { ScreenFor } from '@/components/shell/screen';
import { useEvent } from '@/hooks/use-events';

export default function AttendeesRoute(): ReactNode {
  const event = useEvent(useLocalSearchParams<{ id: string }>().id);
  return (
    <OrganizersOnly>
      <ScreenFor title="Attendees" query={event}>
        {(data) => <AttendeesConsole event={data} />}
      </ScreenFor>
    </OrganizersOnly>
  );
}
