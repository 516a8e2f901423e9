import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { SessionsConsole } from '@/components/sessions/sessions-console';
import { OrganizersOnly } from '@/components/shell/organizers-only';
import { ScreenFor } from '@/components/shell/screen';
import { useEvent } from '@/hooks/use-events';

export default function SessionsConsoleRoute(): ReactNode {
  const event = useEvent(useLocalSearchParams<{ id: string }>().id);
  return (
    <OrganizersOnly>
      <ScreenFor title="Sessions" query={event}>
        {(data) => <SessionsConsole event={data} />}
      </ScreenFor>
    </OrganizersOnly>
  );
}
