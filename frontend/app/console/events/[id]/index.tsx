import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { EventConsole } from '@/components/console/event-console';
import { OrganizersOnly } from '@/components/shell/organizers-only';
import { ScreenFor } from '@/components/shell/screen';
import { useMe } from '@/hooks/use-account';
import { useEvent } from '@/hooks/use-events';

export default function EventConsoleRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const event = useEvent(id);
  const isStaff = useMe().duties.some(({ kind, eventId }) => kind === 'staff' && eventId === id);
  const screen = (
    <ScreenFor title="Manage event" query={event}>
      {(data) => <EventConsole event={data} />}
    </ScreenFor>
  );
  return isStaff ? screen : <OrganizersOnly>{screen}</OrganizersOnly>;
}
