import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { EventForm } from '@/components/events/event-form';
import { OrganizersOnly } from '@/components/shell/organizers-only';
import { ScreenFor } from '@/components/shell/screen';
import { useEvent } from '@/hooks/use-events';

export default function EditEventRoute(): ReactNode {
  const event = useEvent(useLocalSearchParams<{ id: string }>().id);
  return (
    <OrganizersOnly>
      <ScreenFor title="Edit event" query={event}>
        {(data) => <EventForm event={data} />}
      </ScreenFor>
    </OrganizersOnly>
  );
}
